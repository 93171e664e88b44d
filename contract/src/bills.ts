import * as z from 'zod';
import { defineErrors } from './errors';
import { MemberCard } from './members';
import { Message, SHARE_STATES } from './messages';
import { decimalsOf, MAX_PRICE_LENGTH } from './prices';
import { Id, IdParams, retryId, route } from './route';
import { text } from './text';
import { Instant } from './time';

export const BILL_NOTE_LIMIT = { max: 300, multiline: true } as const;
/** Above any session's record, which can hold leavers as well as its 50 seats. */
const MOST_SHARES = 100;

export const NewBill = z.object({
  ...retryId,
  roomId: Id,
  /** The default is the latest started session on whose record you are. */
  sessionId: Id.optional(),
  /** A number, or the text that was typed; see `readPrice`. */
  amount: z.union([z.number(), z.string().max(MAX_PRICE_LENGTH)]),
  /** ISO 4217. */
  currency: z.string().length(3).toUpperCase(),
  /** Who shares the bill, with or without you. The default is those who came. */
  userIds: z.array(Id).min(1).max(MOST_SHARES).optional(),
  note: text(BILL_NOTE_LIMIT).optional(),
});
export type NewBill = z.output<typeof NewBill>;

/** Equal shares that add up to the amount exactly. The first few are larger by one of the currency's smallest unit. */
export function splitAmount(amount: number, currency: string, people: number): number[] {
  const scale = 10 ** decimalsOf(currency);
  const units = Math.round(amount * scale);
  const remainder = units % people;
  const each = (units - remainder) / people;
  return Array.from({ length: people }, (_, index) => (each + Number(index < remainder)) / scale);
}

export const BillableSession = z.object({
  id: z.string(),
  startAt: Instant,
  people: z.array(
    z.object({
      userId: z.string(),
      /** Null if you have blocked the member, or their account is gone. */
      member: MemberCard.nullable(),
      came: z.boolean(),
      /** A member who has left the chat can have a share, but will not see the bill. */
      inRoom: z.boolean(),
    }),
  ),
});
export type BillableSession = z.output<typeof BillableSession>;

export const billErrors = defineErrors({
  no_started_session: {
    status: 409,
    ko: '정산은 내가 참석한 모임이 시작된 뒤에 할 수 있어요.',
    en: 'You can split a bill once a session that you attend has started.',
  },
  not_on_record: {
    status: 422,
    ko: '그날 참석 명단에 있는 회원에게만 정산을 요청할 수 있어요.',
    en: "Only members on that session's record can be billed.",
  },
  nobody_to_bill: { status: 422, ko: '함께 나눌 사람을 골라 주세요.', en: 'Choose someone to share it with.' },
  amount_too_small: { status: 422, ko: '나누기에는 금액이 너무 적어요.', en: 'That amount is too small to split.' },
  share_confirmed: { status: 409, ko: '이미 입금이 확인됐어요.', en: 'This share has been confirmed already.' },
});

export const billRoutes = {
  sessions: route({
    method: 'GET',
    path: '/rooms/:id/billable-sessions',
    access: 'read',
    summary: "The group's latest started sessions on whose record you are, latest first",
    params: IdParams,
    response: z.object({ items: z.array(BillableSession) }),
  }),
  create: route({
    method: 'POST',
    path: '/bills',
    access: 'write',
    summary: "Split a bill among members on a started session's record",
    body: NewBill,
    response: Message,
    status: 201,
  }),
  mark: route({
    method: 'PUT',
    path: '/bills/:id/shares/:userId',
    access: 'write',
    summary: "Mark your share as sent, or confirm one as the collector. A bill's id is that of its message",
    params: IdParams.extend({ userId: Id }),
    body: z.object({ state: z.enum(SHARE_STATES) }),
    response: Message,
  }),
};
