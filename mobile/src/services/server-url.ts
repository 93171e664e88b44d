/** The server's address, from mobile/.env. Only a development build can do without it (see metro.config.js). */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:3000').replace(/\/$/, '');
