import { expect, vi, type TestContext } from 'vitest';
import { joinMeetup } from '../../src/testing/meetups';
import { Chatter, history, written } from './chatter';
import { hostSoon, signUp, type Member } from './installation';

export interface BusyRoom {
  host: Member;
  members: Member[];
  chatters: Chatter[];
  /** Resolves once each chatter has had this many more messages acknowledged. */
  progress(messages: number): Promise<void>;
  /** Stops the talk. What is stored must be what was acknowledged, once each, and everyone must have it. */
  expectNothingLost(reader?: Member): Promise<void>;
}

export function eventually(check: () => unknown): Promise<unknown> {
  return vi.waitFor(check, { timeout: 40_000, interval: 20 });
}

/** A meetup whose members, spread over the servers, chat without a pause. */
export async function busyRoom(
  onTestFinished: TestContext['onTestFinished'],
  urls: string[],
  size = 4,
): Promise<BusyRoom> {
  const host = await signUp({ url: urls[0] ?? '' });
  const meetup = await hostSoon(host);
  const roomId = meetup.chatId ?? '';
  const members = [host];
  while (members.length < size) {
    const member = await signUp({ url: urls[members.length % urls.length] ?? '' });
    await joinMeetup(member, meetup);
    members.push(member);
  }
  const chatters = members.map(
    ({ token, url }) => new Chatter(token, roomId, [url, ...urls.filter((other) => other !== url)]),
  );
  onTestFinished(() => chatters.forEach((chatter) => chatter.close()));
  for (const chatter of chatters) chatter.talk();

  return {
    host,
    members,
    chatters,
    async progress(messages) {
      const goals = chatters.map((chatter) => ({ chatter, goal: chatter.acknowledged.length + messages }));
      await eventually(() =>
        expect(goals.every(({ chatter, goal }) => chatter.acknowledged.length >= goal)).toBe(true),
      );
    },
    async expectNothingLost(reader = host) {
      await Promise.all(chatters.map((chatter) => chatter.hush()));
      const stored = written(await history(reader, roomId));
      expect(stored).toEqual(written(chatters.flatMap((chatter) => chatter.acknowledged)));
      for (const chatter of chatters) await eventually(() => expect(written(chatter.seen.values())).toEqual(stored));
    },
  };
}
