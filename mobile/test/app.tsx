import { requestFor } from '@hanin/contract/client';
import { authRoutes } from '@hanin/contract/auth';
import { beforeEach, jest } from '@jest/globals';
import { act, configure } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
// Loaded before the router's helper fakes the timers, which the socket would otherwise keep.
import '@/services/socket';
import { SERVER_URL } from '@/services/server-url';
import { saveToken } from '@/services/token-store';

configure({ asyncUtilTimeout: 20_000 });
// A real server updates screens when it likes, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

/** Another member, who uses the server directly. */
export async function sampleMember(name: string) {
  const send = async (route, input, token?: string) => {
    const { path, ...options } = requestFor(route, input, { token });
    const response = await fetch(SERVER_URL + path, options);
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return response.json();
  };
  const { token, user } = await send(authRoutes.signIn, {
    body: { email: `${name}@sample.example`, password: process.env.DEMO_PASSWORD },
  });
  return { token, user, call: (route, input = {}) => send(route, input, token) };
}

/** Renders the whole app, with the token in the phone's keychain. */
export async function launchApp(token: string | null, initialUrl = '/') {
  await saveToken(token);
  const app = renderRouter('./app', { initialUrl });
  // The router's helper fakes the timers, and real sockets need real ones.
  jest.useRealTimers();
  return app;
}

export const visit = (href: string) => act(async () => router.push(href));
