import * as z from 'zod';
import { defineErrors } from './errors';
import { MemberCard } from './members';
import { Message } from './messages';
import { Id, IdParams, pageOf, paging, retryId, route } from './route';
import { foldText, text } from './text';
import { problem } from './validation';

export const POLL_LIMITS = {
  question: { min: 1, max: 100 },
  choice: { min: 1, max: 50 },
  choices: { min: 2, max: 10 },
} as const;

const Choices = z
  .array(text(POLL_LIMITS.choice))
  .min(POLL_LIMITS.choices.min)
  .max(POLL_LIMITS.choices.max)
  .refine(
    (choices) => new Set(choices.map(foldText)).size === choices.length,
    problem({ ko: '같은 항목이 두 번 있어요.', en: 'Two of the choices are the same.' }),
  );

export const NewPoll = z.object({
  ...retryId,
  roomId: Id,
  question: text(POLL_LIMITS.question),
  choices: Choices,
  multiple: z.boolean().default(false),
  closesAt: z.iso.datetime({ offset: true }).nullish(),
});
export type NewPoll = z.output<typeof NewPoll>;

export const pollErrors = defineErrors({
  poll_closed: { status: 409, ko: '마감된 투표예요.', en: 'This poll is closed.' },
  deadline_passed: { status: 422, ko: '마감 시간이 이미 지났어요.', en: 'That deadline has passed.' },
  one_choice_only: { status: 422, ko: '하나만 고를 수 있는 투표예요.', en: 'This poll takes only one choice.' },
  unknown_choice: { status: 422, ko: '이 투표에 없는 항목이에요.', en: 'This poll has no such choice.' },
});

/** A poll's id is that of its message. */
const onPoll = { access: 'write', params: IdParams, response: Message } as const;

export const pollRoutes = {
  create: route({
    method: 'POST',
    path: '/polls',
    access: 'write',
    summary: "Post a poll in a meetup's chat",
    body: NewPoll,
    response: Message,
    status: 201,
  }),
  vote: route({
    ...onPoll,
    method: 'PUT',
    path: '/polls/:id/vote',
    summary: 'Set your vote, by the positions of the choices from 0. An empty list takes it back',
    body: z.object({ choices: z.array(z.int().min(0)).max(POLL_LIMITS.choices.max) }),
  }),
  close: route({
    ...onPoll,
    method: 'POST',
    path: '/polls/:id/close',
    summary: 'Close a poll now, as its author, the host or a co-host',
  }),
  voters: route({
    ...onPoll,
    method: 'GET',
    path: '/polls/:id/votes',
    access: 'read',
    summary: 'Who voted for what',
    query: z.object(paging),
    response: pageOf(MemberCard.extend({ choices: z.array(z.number()) })),
  }),
};
