import { randomUUID } from 'node:crypto';
import { requestFor } from '@hanin/contract/client';
import { authRoutes } from '@hanin/contract/auth';
import { meetupRoutes } from '@hanin/contract/meetups';
import { addDays, localDay } from '@hanin/contract/time';
import { beforeEach, jest } from '@jest/globals';
import { act, configure, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { addressOf } from '@/navigation/addresses';
import { currentTarget, openLink } from '@/navigation/navigate';
import { SERVER_URL } from '@/services/server-url';
import { saveToken } from '@/services/token-store';
import { App } from '@/shell/App';
// The entry file also defines the background check.
import '../index';

configure({ asyncUtilTimeout: 20_000 });
// A real server updates screens when it likes, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

async function send(route, input, token?: string) {
  const { path, ...options } = requestFor(route, input, { token });
  const response = await fetch(SERVER_URL + path, options);
  if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
  return response.json();
}

async function member(route, body) {
  const { token, user } = await send(route, { body: { password: process.env.DEMO_PASSWORD, ...body } });
  return { token, user, call: (route, input = {}) => send(route, input, token) };
}

/** Another member, who uses the server directly. */
export const sampleMember = (name: string) => member(authRoutes.signIn, { email: `${name}@sample.example` });

/** A member of a test's own, for what would disturb the tests that share the sample members. */
export function newMember(fields = {}) {
  const nickname = `m${randomUUID().slice(0, 8)}`;
  return member(authRoutes.signUp, {
    email: `${nickname}@sample.example`,
    nickname,
    birthDate: '1990-01-01',
    homeRegionId: 'de-berlin',
    currentRegionId: 'de-berlin',
    status: 'resident',
    acceptTerms: true,
    ...fields,
  });
}

/** A meetup three days from now. */
export const newMeetup = (host) =>
  host.call(meetupRoutes.create, {
    body: {
      type: 'oneOff',
      category: 'food',
      title: '사흘 뒤의 저녁 번개',
      regionId: 'de-berlin',
      startLocal: `${addDays(localDay(Date.now(), 'UTC'), 3)}T19:00`,
      durationMin: 60,
      capacity: 4,
      autoAccept: true,
      placeName: '역 앞',
      lat: 52.5,
      lng: 13.4,
    },
  });

/** Renders the whole app, with the token in the phone's keychain. */
export async function launchApp(token: string | null, initialUrl = '/') {
  await saveToken(token);
  jest.mocked(getLinkingURL).mockReturnValue(`hanin:/${initialUrl}`);
  return render(<App />);
}

export const visit = (href: string) => act(async () => openLink(href));

/** The address of the screen in front. */
export const currentAddress = () => addressOf(currentTarget());
