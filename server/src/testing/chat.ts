import { randomUUID } from 'node:crypto';
import {
  chatEvents,
  chatRoutes,
  type Message,
  type MessagePage,
  type MessageRange,
  type Outgoing,
  type RoomPage,
} from '@hanin/contract/chat';
import type { Ack } from '@hanin/contract/events';
import type { MeetupDetail } from '@hanin/contract/meetups';
import { HOUR, wallClock } from '@hanin/contract/time';
import { hostMeetup, joinMeetup } from './meetups';
import type { TestMember, TestServer } from './test-server';
import type { TestSocket } from './test-socket';

/** A connected member. */
export interface Chatter extends TestMember {
  socket: TestSocket;
  send(outgoing: Partial<Outgoing>): Promise<Ack<typeof chatEvents.send>>;
  /** Throws if it is refused. */
  say(to: Partial<Outgoing>, text: string): Promise<Message>;
  /** The texts that have come live. */
  heard(): Promise<string[]>;
  history(roomId: string, query?: Partial<MessageRange>): Promise<MessagePage>;
  rooms(): Promise<RoomPage>;
}

export const texts = (messages: { text: string | null }[]): string[] => messages.flatMap(({ text }) => text ?? []);

export async function chatter(server: TestServer, fields?: Parameters<TestServer['member']>[0]): Promise<Chatter> {
  const member = await server.member(fields);
  const socket = await member.connect();
  const send: Chatter['send'] = (outgoing) => socket.emit(chatEvents.send, { clientId: randomUUID(), ...outgoing });
  return {
    ...member,
    socket,
    send,
    async say(to, text) {
      const ack = await send({ ...to, text });
      if ('error' in ack) throw new Error(ack.error.code);
      return ack.message;
    },
    heard: async () => texts(await socket.received(chatEvents.arrived)),
    history: (id, query = {}) => member.call(chatRoutes.messages, { params: { id }, query }),
    rooms: () => member.call(chatRoutes.rooms, { query: {} }),
  };
}

type Group = Record<'host' | 'ann' | 'ben', Chatter> & { meetup: MeetupDetail; roomId: string };

/** A meetup in Berlin that starts in an hour, with its host and two members connected. */
export async function groupOfThree(server: TestServer): Promise<Group> {
  const [host, ann, ben] = await Promise.all([chatter(server), chatter(server), chatter(server)]);
  const startLocal = wallClock(server.ctx.clock.now().getTime() + HOUR, 'Europe/Berlin');
  const meetup = await hostMeetup(host, { startLocal, capacity: 10 });
  for (const member of [ann, ben]) await joinMeetup(member, meetup);
  return { host, ann, ben, meetup, roomId: meetup.chatId ?? '' };
}
