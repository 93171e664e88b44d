import * as z from 'zod';
import { defineErrors } from './errors';
import { clientEvent, serverEvent } from './events';
import { MemberCard } from './members';
import { Done, Id, IdParams, pageOf, paging, route } from './route';
import { text } from './text';
import { Instant } from './time';

export const ROOM_KINDS = ['group', 'direct'] as const;
export const MESSAGE_LIMIT = { min: 1, max: 2000, multiline: true } as const;

const MAX_SEQ = 2 ** 31 - 1;
const Seq = z.number().int().min(0).max(MAX_SEQ);
const SeqInQuery = z.coerce.number<number>().pipe(Seq);

export const Message = z.object({
  id: z.string(),
  roomId: z.string(),
  /** Counts up within the room in commit order. */
  seq: z.number(),
  clientId: z.string(),
  /** On a system line, the member that the line is about. */
  senderId: z.string().nullable(),
  sender: MemberCard.nullable(),
  text: z.string().nullable(),
  /** A system line in each language. `{name}` stands for the sender's nickname. */
  system: z.object({ ko: z.string(), en: z.string() }).nullable(),
  createdAt: Instant,
});
export type Message = z.output<typeof Message>;

export const Room = z.object({
  id: z.string(),
  kind: z.enum(ROOM_KINDS),
  title: z.string(),
  meetupId: z.string().nullable(),
  memberCount: z.number(),
  unread: z.number(),
  lastMessage: Message.nullable(),
  lastMessageAt: Instant,
});
export type Room = z.output<typeof Room>;

export const MessagePage = pageOf(Message).extend({
  /** Nothing that you may see is missing between the start of this page and this seq. */
  throughSeq: z.number(),
});
export type MessagePage = z.output<typeof MessagePage>;

export const chatErrors = defineErrors({
  not_in_room: { status: 404, ko: '참여 중인 채팅방이 아니에요.', en: 'You are not in this chat.' },
});

export const chatRoutes = {
  rooms: route({
    method: 'GET',
    path: '/rooms',
    access: 'read',
    summary: 'Your rooms, most recently active first',
    query: z.object(paging),
    response: pageOf(Room).extend({ totalUnread: z.number() }),
  }),
  room: route({
    method: 'GET',
    path: '/rooms/:id',
    access: 'read',
    summary: 'One of your rooms',
    params: IdParams,
    response: Room,
  }),
  messages: route({
    method: 'GET',
    path: '/rooms/:id/messages',
    access: 'read',
    summary: 'Messages in seq order: those after a seq, those before one, or the latest',
    params: IdParams,
    query: z.object({ limit: paging.limit, after: SeqInQuery.optional(), before: SeqInQuery.optional() }),
    response: MessagePage,
  }),
};

const InRoom = z.object({ roomId: Id });
const ReadMark = InRoom.extend({ seq: Seq });

export const Outgoing = InRoom.extend({ clientId: Id, text: text(MESSAGE_LIMIT) });
export type Outgoing = z.output<typeof Outgoing>;

export const chatEvents = {
  send: clientEvent({ name: 'message:send', access: 'write', payload: Outgoing, ack: z.object({ message: Message }) }),
  markRead: clientEvent({ name: 'read', access: 'read', payload: ReadMark, ack: Done }),
  enter: clientEvent({ name: 'room:join', access: 'read', payload: InRoom, ack: Done }),
  exit: clientEvent({ name: 'room:leave', access: 'read', payload: InRoom, ack: Done }),
  arrived: serverEvent({ name: 'message:new', payload: Message }),
  wasRead: serverEvent({ name: 'read', payload: ReadMark.extend({ userId: z.string() }) }),
};
