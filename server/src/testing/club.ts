import { chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { meetups, sessions } from '../modules/meetups/tables';
import { serverForFile } from './suite';
import type { TestMember, TestServer } from './test-server';

/** A Wednesday. The meetups of `hostMeetup` start on the Saturday after it. */
const START = '2027-01-06T09:00Z';
const YEAR_END = '2027-12-31T09:00Z';

interface ClubServer extends TestServer {
  /** New members whose sign-ins last all year. Call it first in a test, because it resets the clock. */
  people(count: number): Promise<TestMember[]>;
}

/** A server for a file whose tests each run a group through several weeks, from the same day. */
export async function clubServer(): Promise<ClubServer> {
  const server = await serverForFile();
  return {
    ...server,
    async people(count) {
      // Earlier tests' groups would otherwise keep every sweep busy.
      await server.ctx.db.update(meetups).set({ phase: 'ended' });
      await server.ctx.db.update(sessions).set({ remindAt: null });
      server.setTime(YEAR_END);
      const members = await Promise.all(Array.from({ length: count }, () => server.member()));
      server.setTime(START);
      await server.advance(0);
      return members;
    },
  };
}

export function pageOf(member: Pick<TestMember, 'call'>, { id }: { id: string }): Promise<MeetupDetail> {
  return member.call(meetupRoutes.detail, { params: { id } });
}

export async function isInChat(member: Pick<TestMember, 'call'>, { id }: { id: string }): Promise<boolean> {
  return (await member.call(chatRoutes.rooms, { query: {} })).items.some(({ meetupId }) => meetupId === id);
}
