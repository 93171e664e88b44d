import * as z from 'zod';
import { typesWith } from './content';
import { MemberCard } from './members';
import { Id } from './route';
import { Instant } from './time';

/** `deleted` is by its sender and final. `hidden` is by moderation, which can undo it, or by a host. */
export const MESSAGE_STATES = ['shown', 'deleted', 'hidden'] as const;

/** An ordinary message has no kind. `joined` and `left` are system lines. */
export const MESSAGE_KINDS = ['poll', 'bill', 'notice', 'joined', 'left'] as const;

/** A member marks their share `sent`, and the collector marks it `confirmed`. */
export const SHARE_STATES = ['owed', 'sent', 'confirmed'] as const;

/** What a direct chat is about. */
export const Subject = z.object({ type: z.enum(typesWith('chatCard')), id: Id });
export type Subject = z.output<typeof Subject>;
export const SubjectCard = z.object({ type: Subject.shape.type, title: z.string(), link: z.string() });
export type SubjectCard = z.output<typeof SubjectCard>;

/** A poll's question is the text of its message. */
export const Poll = z.object({
  choices: z.array(z.object({ text: z.string(), count: z.number(), mine: z.boolean() })),
  multiple: z.boolean(),
  closesAt: Instant.nullable(),
  closed: z.boolean(),
  voterCount: z.number(),
});
export type Poll = z.output<typeof Poll>;

export const Share = z.object({
  userId: z.string(),
  /** Null if you have blocked the member, or their account is gone. */
  member: MemberCard.nullable(),
  amount: z.number(),
  state: z.enum(SHARE_STATES),
});
export type Share = z.output<typeof Share>;

/** The sender of a bill's message collects the money, and its text says how to pay. */
export const Bill = z.object({ amount: z.number(), currency: z.string(), shares: z.array(Share) });
export type Bill = z.output<typeof Bill>;

export const Message = z.object({
  id: z.string(),
  roomId: z.string(),
  /** Counts up within the room in commit order. */
  seq: z.number(),
  /** Zero until the message changes. Of two copies, the one with the higher revision is the later. */
  revision: z.number(),
  clientId: z.string(),
  /** On a system line, the member that the line is about. */
  senderId: z.string().nullable(),
  sender: MemberCard.nullable(),
  kind: z.enum(MESSAGE_KINDS).optional(),
  state: z.enum(MESSAGE_STATES),
  /** Present if a host or co-host hid it. */
  takenDown: z.boolean().optional(),
  text: z.string().nullable(),
  /** The first of `photoUrls`. */
  photoUrl: z.string().nullable(),
  /** These are signed, and expire. */
  photoUrls: z.array(z.string()),
  mentions: z.array(z.string()),
  mentionsEveryone: z.boolean().optional(),
  /** A reply copies nothing, so it can show no one a message that is closed to them. */
  replyToSeq: z.number().nullable(),
  about: SubjectCard.nullable(),
  reactions: z.array(z.object({ emoji: z.string(), count: z.number(), mine: z.boolean() })),
  poll: Poll.optional(),
  bill: Bill.optional(),
  /** A system line in each language. `{name}` stands for the sender's nickname. */
  system: z.object({ ko: z.string(), en: z.string() }).nullable(),
  createdAt: Instant,
});
export type Message = z.output<typeof Message>;

/** Whether a message raises a member's unread count until they have read it. */
export function countsAsUnread(message: Pick<Message, 'system' | 'state' | 'senderId'>, readerId: string): boolean {
  return !message.system && message.state === 'shown' && message.senderId !== readerId;
}

export function mentionsMember(message: Pick<Message, 'mentions' | 'mentionsEveryone'>, userId: string): boolean {
  return !!message.mentionsEveryone || message.mentions.includes(userId);
}
