import * as z from 'zod';
import { defineErrors } from './errors';
import { clientEvent, serverEvent } from './events';
import { PhotoUrl } from './media';
import { CATEGORIES } from './meetups';
import { MemberCard } from './members';
import { Message, Subject } from './messages';
import { Done, Id, IdParams, pageOf, paging, route } from './route';
import { countCharacters, text, withoutInvisible } from './text';
import { DAY, Instant } from './time';
import { problem, REQUIRED } from './validation';

export { Message, Subject, type SubjectCard } from './messages';

export const ROOM_KINDS = ['group', 'direct', 'lounge'] as const;
export const MESSAGE_LIMIT = { max: 2000, multiline: true } as const;
export const LOUNGE_CAPACITY = 1000;
export const NEW_CHATS = { max: 20, withinMs: DAY } as const;
export const DELETE_WITHIN_MS = DAY;
/** A room's unread count stops here, so that a neglected room costs no more to list. */
export const UNREAD_CAP = 1000;
export const ALBUM_LIMIT = 10;
export const MENTIONS_LIMIT = 50;
/** The most that a page's `changed` holds. When it is full, earlier messages may have changed too. */
export const CHANGES_LIMIT = 500;

/** `groups` includes lounges. `requests` are direct rooms that a stranger started and you have not answered. */
export const ROOM_FILTERS = ['groups', 'direct', 'unread', 'requests'] as const;
export type RoomFilter = (typeof ROOM_FILTERS)[number];

/** The lists in a room's menu. */
export const SHARED_KINDS = ['photos', 'links', 'notices', 'polls', 'bills'] as const;
export type SharedKind = (typeof SHARED_KINDS)[number];

/** Who may start a direct chat with a member. */
export const CHAT_POLICIES = ['everyone', 'meetups', 'nobody'] as const;
export const ChatSettings = z.object({ acceptFrom: z.enum(CHAT_POLICIES) });
export type ChatSettings = z.output<typeof ChatSettings>;

const Seq = z.int32().min(0);
const SeqInQuery = z.coerce.number<number>().pipe(Seq);

export const Room = z.object({
  id: z.string(),
  kind: z.enum(ROOM_KINDS),
  /** Empty for a direct room, which goes by its `peer`. */
  title: z.string(),
  meetupId: z.string().nullable(),
  regionId: z.string().nullable(),
  /** What a meetup's chat shows as its picture: the first photo, or else the category's drawing. */
  cover: z.object({ id: z.string(), category: z.enum(CATEGORIES), photoUrls: z.array(z.string()) }).nullable(),
  peer: MemberCard.nullable(),
  /** A stranger started this direct room, and you have not answered. */
  isRequest: z.boolean(),
  /** The other member of a direct room was banned, which closes it. */
  peerBanned: z.boolean(),
  /** After a ban for a scam or harassment: until when `GET /rooms/:id/saved` gives the conversation. */
  savableUntil: Instant.nullable(),
  notice: z.string().nullable(),
  /** The message that posted the notice, if you may read it. */
  noticeSeq: z.number().nullable(),
  muted: z.boolean(),
  pinned: z.boolean(),
  memberCount: z.number(),
  unread: z.number(),
  /** How many of the unread messages mention you, and the first of them. */
  unreadMentions: z.number(),
  mentionSeq: z.number().nullable(),
  lastSeq: z.number(),
  readSeq: z.number(),
  lastMessage: Message.nullable(),
  lastMessageAt: Instant,
});
export type Room = z.output<typeof Room>;

/** A member has yet to read the messages after `readSeq`, and those of yours in `skippedSeqs`. */
export const Reader = z.object({
  userId: z.string(),
  readSeq: z.number(),
  skippedSeqs: z.array(z.number()).optional(),
});
export type Reader = z.output<typeof Reader>;

export const RoomDetail = Room.extend({
  /** Empty in a lounge. */
  readers: z.array(Reader),
  organisers: z.array(z.object({ userId: z.string(), role: z.enum(['host', 'cohost']) })),
  /** Present in a direct room that the other member started, until you reply. */
  stranger: z.object({ memberSince: Instant, sharedMeetups: z.array(z.string()) }).nullable(),
});
export type RoomDetail = z.output<typeof RoomDetail>;

/** The two counts are over all your rooms, whatever the filter. A muted room adds only its mentions to `totalUnread`. */
export const RoomPage = pageOf(Room).extend({ totalUnread: z.number(), requestCount: z.number() });
export type RoomPage = z.output<typeof RoomPage>;

export const MessageRange = z.object({
  limit: paging.limit,
  after: SeqInQuery.optional(),
  before: SeqInQuery.optional(),
  /** Up to `limit` messages from this seq on, with at least half as many before it. */
  around: SeqInQuery.optional(),
  /** As `around`, at the first unread message after both this seq and your read mark. Without one, the latest page. */
  unreadAfter: SeqInQuery.optional(),
  /** With `after`: the `revision` of an earlier page, which makes `changed` hold exactly what has changed since. */
  changedAfter: SeqInQuery.optional(),
});
export type MessageRange = z.output<typeof MessageRange>;

export const MessagePage = pageOf(Message).extend({
  /** Nothing that you may see is missing between the start of this page and this seq. */
  throughSeq: z.number(),
  /** With `after`: earlier messages that have changed since that seq, latest first. */
  changed: z.array(Message),
  /** The page reflects every change in the room up to this number. */
  revision: z.number(),
  /** Without `after`: there are messages before this page. */
  hasOlder: z.boolean(),
  readSeq: z.number(),
  /** With `unreadAfter`: the message that it found. */
  firstUnreadSeq: z.number().nullable(),
  /** With `after`, `around` or `unreadAfter`: how many unread messages follow the page, up to `UNREAD_CAP`. */
  unreadBeyond: z.number(),
});
export type MessagePage = z.output<typeof MessagePage>;

export const FoundMessage = Message.extend({
  room: Room.pick({ kind: true, title: true, regionId: true, peer: true }),
});
export type FoundMessage = z.output<typeof FoundMessage>;

const Emoji = z
  .string()
  .max(20)
  .refine(
    (value) =>
      countCharacters(value) === 1 && /^(\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}])|\u20e3$/u.test(value),
    problem({ ko: '이모지 하나만 보내 주세요.', en: 'Give a single emoji.' }),
  );

export const chatErrors = defineErrors({
  not_in_room: { status: 404, ko: '참여 중인 채팅방이 아니에요.', en: 'You are not in this chat.' },
  room_full: { status: 409, ko: '채팅방이 가득 찼어요.', en: 'This chat is full.' },
  not_a_lounge: {
    status: 422,
    ko: '모임에서 나가면 채팅방에서도 나가게 돼요.',
    en: 'Only a lounge can be left this way. To leave a meetup chat, leave the meetup.',
  },
  chat_with_self: { status: 422, ko: '나에게는 메시지를 보낼 수 없어요.', en: 'You cannot message yourself.' },
  recipient_gone: { status: 404, ko: '찾을 수 없는 회원이에요.', en: 'This member is no longer here.' },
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
  message_gone: { status: 409, ko: '삭제되었거나 가려진 메시지예요.', en: 'This message was deleted or hidden.' },
  groups_only: { status: 422, ko: '모임 채팅방에서만 쓸 수 있어요.', en: "This works only in a meetup's chat." },
  hosts_only: { status: 403, ko: '호스트와 운영진만 할 수 있어요.', en: 'Only the host and co-hosts can do this.' },
  hosts_message: {
    status: 403,
    ko: '호스트의 메시지는 가릴 수 없어요.',
    en: "A co-host cannot take down the host's message.",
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
    summary: 'Your rooms: pinned ones first, then the most recently active',
    query: z.object({ ...paging, filter: z.enum(ROOM_FILTERS).optional() }),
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
    summary: 'Messages in seq order: after, before or around a seq, around the first unread one, or the latest',
    query: MessageRange,
    response: MessagePage,
  }),
  shared: route({
    ...onRoom,
    method: 'GET',
    path: '/rooms/:id/shared',
    summary: "The messages that hold a room's photos, links, notices, polls or bills, latest first",
    query: z.object({ ...paging, kind: z.enum(SHARED_KINDS).default('photos') }),
    response: pageOf(Message),
  }),
  search: route({
    method: 'GET',
    path: '/messages',
    access: 'read',
    summary: 'Messages that you can read and that hold every word of q, latest first',
    query: z.object({ ...paging, q: text({ max: 100 }).optional(), roomId: Id.optional() }),
    response: pageOf(FoundMessage),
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
  pin: route({
    ...onRoom,
    method: 'PUT',
    path: '/rooms/:id/pin',
    summary: 'Keep a room at the top of your list, or stop doing so',
    body: z.object({ pinned: z.boolean() }),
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
  takeDown: route({
    method: 'POST',
    path: '/messages/:id/takedown',
    access: 'write',
    summary: 'Hide a message from your group, as its host or a co-host. It can still be reported',
    params: IdParams,
    response: Message,
  }),
  react: route({
    method: 'PUT',
    path: '/messages/:id/reaction',
    access: 'write',
    summary: 'Set your one reaction to a message, or remove it with null',
    params: IdParams,
    body: z.object({ emoji: Emoji.nullable() }),
    response: Message,
  }),
  reactions: route({
    method: 'GET',
    path: '/messages/:id/reactions',
    access: 'read',
    summary: 'Who reacted to a message, and how',
    params: IdParams,
    query: z.object(paging),
    response: pageOf(MemberCard.extend({ emoji: z.string() })),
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
    photoUrls: z.array(PhotoUrl).max(ALBUM_LIMIT).optional(),
    /** Ids of those who are not in the room are dropped, and so are all in a direct room. */
    mentions: z.array(Id).max(MENTIONS_LIMIT).optional(),
    /** For the host and co-hosts. */
    mentionsEveryone: z.boolean().optional(),
    replyToSeq: Seq.optional(),
    about: Subject.optional(),
  })
  .refine(({ roomId, toUserId }) => !roomId !== !toUserId, {
    ...problem({ ko: 'roomId와 toUserId 중 하나만 보내 주세요.', en: 'Give either roomId or toUserId.' }),
    path: ['roomId'],
  })
  .refine(({ photoUrl, photoUrls }) => !photoUrl || !photoUrls?.length || photoUrls.includes(photoUrl), {
    ...problem({ ko: 'photoUrl과 photoUrls 중 하나만 보내 주세요.', en: 'Give either photoUrl or photoUrls.' }),
    path: ['photoUrls'],
  })
  .refine(
    ({ text = '', photoUrl, photoUrls }) => !!photoUrl || !!photoUrls?.length || withoutInvisible(text).trim() !== '',
    {
      ...problem(REQUIRED),
      path: ['text'],
    },
  );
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
