/** The web app talks to the server that served it, except under the Expo dev server. */
export const SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
