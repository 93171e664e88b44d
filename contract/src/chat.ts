import * as z from 'zod';
import { typesWith } from './content';
import { defineErrors } from './errors';
import { clientEvent, serverEvent } from './events';
import { PhotoUrl } from './media';
import { MemberCard } from './members';
import { Done, Id, IdParams, pageOf, paging, route } from './route';
import { text, withoutInvisible } from './text';
import { DAY, Instant } from './time';
import { problem, REQUIRED } from './validation';

export const ROOM_KINDS = ['group', 'direct', 'lounge'] as const;
export const MESSAGE_LIMIT = { max: 2000, multiline: true } as const;
export const LOUNGE_CAPACITY = 1000;
export const NEW_CHATS = { max: 20, withinMs: DAY } as const;
export const DELETE_WITHIN_MS = DAY;
/** A room's unread count stops here, so that a neglected room costs no more to list. */
export const UNREAD_CAP = 1000;

/** `deleted` is by its sender and final. `hidden` is by moderation and can be undone. */
export const MESSAGE_STATES = ['shown', 'deleted', 'hidden'] as const;

/** Who may start a direct chat with a member. */
export const CHAT_POLICIES = ['everyone', 'meetups', 'nobody'] as const;
export const ChatSettings = z.object({ acceptFrom: z.enum(CHAT_POLICIES) });
export type ChatSettings = z.output<typeof ChatSettings>;

const Seq = z.int32().min(0);
const SeqInQuery = z.coerce.number<number>().pipe(Seq);

/** What a direct chat is about. */
export const Subject = z.object({ type: z.enum(typesWith('chatCard')), id: Id });
export type Subject = z.output<typeof Subject>;
export const SubjectCard = z.object({ type: Subject.shape.type, title: z.string(), link: z.string() });
export type SubjectCard = z.output<typeof SubjectCard>;

export const Message = z.object({
  id: z.string(),
  roomId: z.string(),
  /** Counts up within the room in commit order. */
  seq: z.number(),
  clientId: z.string(),
  /** On a system line, the member that the line is about. */
  senderId: z.string().nullable(),
  sender: MemberCard.nullable(),
  state: z.enum(MESSAGE_STATES),
  text: z.string().nullable(),
  /** Signed, and expires. */
  photoUrl: z.string().nullable(),
  /** A reply copies nothing, so it can show no one a message that is closed to them. */
  replyToSeq: z.number().nullable(),
  about: SubjectCard.nullable(),
  /** A system line in each language. `{name}` stands for the sender's nickname. */
  system: z.object({ ko: z.string(), en: z.string() }).nullable(),
  createdAt: Instant,
});
export type Message = z.output<typeof Message>;

export const Room = z.object({
  id: z.string(),
  kind: z.enum(ROOM_KINDS),
  /** Empty for a direct room, which goes by its `peer`. */
  title: z.string(),
  meetupId: z.string().nullable(),
  regionId: z.string().nullable(),
  peer: MemberCard.nullable(),
  /** The other member of a direct room was banned, which closes it. */
  peerBanned: z.boolean(),
  /** After a ban for a scam or harassment: until when `GET /rooms/:id/saved` gives the conversation. */
  savableUntil: Instant.nullable(),
  notice: z.string().nullable(),
  muted: z.boolean(),
  memberCount: z.number(),
  unread: z.number(),
  lastSeq: z.number(),
  readSeq: z.number(),
  lastMessage: Message.nullable(),
  lastMessageAt: Instant,
});
export type Room = z.output<typeof Room>;

/** A member has yet to read the messages after `readSeq`. */
export const Reader = z.object({ userId: z.string(), readSeq: z.number() });
export type Reader = z.output<typeof Reader>;

export const RoomDetail = Room.extend({
  /** Empty in a lounge. */
  readers: z.array(Reader),
  /** Present in a direct room that the other member started, until you reply. */
  stranger: z.object({ memberSince: Instant, sharedMeetups: z.array(z.string()) }).nullable(),
});
export type RoomDetail = z.output<typeof RoomDetail>;

export const RoomPage = pageOf(Room).extend({ totalUnread: z.number() });
export type RoomPage = z.output<typeof RoomPage>;

export const MessagePage = pageOf(Message).extend({
  /** Nothing that you may see is missing between the start of this page and this seq. */
  throughSeq: z.number(),
  /** With `after`: earlier messages that were deleted, hidden or restored since that seq. */
  changed: z.array(Message),
});
export type MessagePage = z.output<typeof MessagePage>;

export const chatErrors = defineErrors({
  not_in_room: { status: 404, ko: '참여 중인 채팅방이 아니에요.', en: 'You are not in this chat.' },
  room_full: { status: 409, ko: '채팅방이 가득 찼어요.', en: 'This chat is full.' },
  not_a_lounge: {
    status: 422,
    ko: '모임에서 나가면 채팅방에서도 나가게 돼요.',
    en: 'Only a lounge can be left this way. To leave a meetup chat, leave the meetup.',
  },
  chat_with_self: { status: 422, ko: '나에게는 메시지를 보낼 수 없어요.', en: 'You cannot message yourself.' },
  recipient_gone: { status: 404, ko: '지금은 없는 회원이에요.', en: 'This member is no longer here.' },
  blocked_by_you: {
    status: 403,
    ko: '내가 차단한 회원이에요. 차단을 풀면 대화할 수 있어요.',
    en: 'You blocked this member. Unblock them to chat.',
  },
  chat_not_accepted: {
    status: 403,
    ko: '이 회원은 새 대화를 받지 않아요.',
    en: 'This member is not taking new chats.',
  },
  chat_under_review: {
    status: 403,
    ko: '내 프로필이 가려져 있는 동안에는 새 대화를 시작할 수 없어요.',
    en: 'You cannot start new chats while your profile is hidden.',
  },
  too_many_new_chats: {
    status: 422,
    ko: `새 대화는 24시간에 ${NEW_CHATS.max}개까지 시작할 수 있어요.`,
    en: `You can start ${NEW_CHATS.max} new chats in 24 hours.`,
  },
  too_late_to_delete: {
    status: 422,
    ko: '보낸 지 24시간이 지난 메시지는 삭제할 수 없어요.',
    en: 'A message can be deleted only within 24 hours.',
  },
});

const onRoom = { access: 'read', params: IdParams, response: Done } as const;

export const chatRoutes = {
  rooms: route({
    method: 'GET',
    path: '/rooms',
    access: 'read',
    summary: 'Your rooms, most recently active first',
    query: z.object(paging),
    response: RoomPage,
  }),
  room: route({ ...onRoom, method: 'GET', path: '/rooms/:id', summary: 'One of your rooms', response: RoomDetail }),
  roomWith: route({
    method: 'GET',
    path: '/rooms/with/:userId',
    access: 'read',
    summary: 'Your direct room with a member. Without one, says why a first message would be refused',
    params: z.object({ userId: Id }),
    response: z.object({ peer: MemberCard, roomId: z.string().nullable(), obstacle: z.string().nullable() }),
  }),
  messages: route({
    ...onRoom,
    method: 'GET',
    path: '/rooms/:id/messages',
    summary: 'Messages in seq order: those after a seq, those before one, or the latest',
    query: z.object({ limit: paging.limit, after: SeqInQuery.optional(), before: SeqInQuery.optional() }),
    response: MessagePage,
  }),
  members: route({
    ...onRoom,
    method: 'GET',
    path: '/rooms/:id/members',
    summary: 'The members of one of your rooms, in order of joining',
    query: z.object(paging),
    response: pageOf(MemberCard),
  }),
  mute: route({
    ...onRoom,
    method: 'PUT',
    path: '/rooms/:id/mute',
    summary: "Turn a room's notifications off or on",
    body: z.object({ muted: z.boolean() }),
  }),
  hide: route({
    ...onRoom,
    method: 'POST',
    path: '/rooms/:id/hide',
    summary: 'Take a room off your list until its next message',
  }),
  leave: route({ ...onRoom, method: 'POST', path: '/rooms/:id/leave', summary: 'Leave a lounge' }),
  deleteMessage: route({
    method: 'DELETE',
    path: '/messages/:id',
    access: 'read',
    summary: 'Delete your message for everyone, within 24 hours',
    params: IdParams,
    response: Message,
  }),
  settings: route({
    method: 'GET',
    path: '/chat-settings',
    access: 'read',
    summary: 'Who may start a chat with you',
    response: ChatSettings,
  }),
  saveSettings: route({
    method: 'PUT',
    path: '/chat-settings',
    access: 'read',
    summary: 'Choose who may start a chat with you',
    body: ChatSettings,
    response: ChatSettings,
  }),
};

const InRoom = z.object({ roomId: Id });
const ReadMark = InRoom.extend({ seq: Seq });

export const Outgoing = z
  .object({
    clientId: Id,
    roomId: Id.optional(),
    toUserId: Id.optional(),
    text: text(MESSAGE_LIMIT).optional(),
    photoUrl: PhotoUrl.optional(),
    replyToSeq: Seq.optional(),
    about: Subject.optional(),
  })
  .refine(({ roomId, toUserId }) => !roomId !== !toUserId, {
    ...problem({ ko: 'roomId와 toUserId 중 하나만 보내 주세요.', en: 'Give either roomId or toUserId.' }),
    path: ['roomId'],
  })
  .refine(({ text = '', photoUrl }) => !!photoUrl || withoutInvisible(text).trim() !== '', {
    ...problem(REQUIRED),
    path: ['text'],
  });
export type Outgoing = z.output<typeof Outgoing>;

export const chatEvents = {
  send: clientEvent({ name: 'message:send', access: 'write', payload: Outgoing, ack: z.object({ message: Message }) }),
  markRead: clientEvent({ name: 'read', access: 'read', payload: ReadMark, ack: Done }),
  type: clientEvent({ name: 'typing', access: 'write', payload: InRoom, ack: Done }),
  enter: clientEvent({ name: 'room:join', access: 'read', payload: InRoom, ack: Done }),
  exit: clientEvent({ name: 'room:leave', access: 'read', payload: InRoom, ack: Done }),
  arrived: serverEvent({ name: 'message:new', payload: Message }),
  changed: serverEvent({ name: 'message:changed', payload: Message }),
  wasRead: serverEvent({ name: 'read', payload: ReadMark.extend({ userId: z.string() }) }),
  typing: serverEvent({ name: 'typing', payload: InRoom }),
  /** Many of the room's messages may have changed, so its latest page has to be fetched again. */
  outdated: serverEvent({ name: 'room:outdated', payload: InRoom }),
  /** You are no longer in this room. */
  closed: serverEvent({ name: 'room:closed', payload: InRoom }),
};
