/** The server's address, fixed when the phone app is built. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000').replace(/\/$/, '');
