import * as z from 'zod';
import { SnapshotLine, TARGET_TYPES } from './content';
import { defineErrors } from './errors';
import { ACCOUNT_STATES } from './members';
import { IdParams, pageOf, paging, route } from './route';
import { REPORT_REASONS, SANCTIONS } from './safety';
import { text } from './text';
import { HOUR, Instant } from './time';

/** Cases should be decided within this time. */
export const DECISION_AIM = 24 * HOUR;

export const CASE_STATES = ['open', 'dismissed', 'actioned', 'appealed', 'upheld', 'reversed'] as const;
export type CaseState = (typeof CASE_STATES)[number];
export const CASE_ACTIONS = ['dismiss', ...SANCTIONS, 'uphold', 'reverse'] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];

/** What a moderator can do in each state, and where it leads. */
export const TRANSITIONS: Record<CaseState, Partial<Record<CaseAction, CaseState>>> = {
  open: { dismiss: 'dismissed', hide: 'actioned', suspend: 'actioned', ban: 'actioned' },
  dismissed: { reverse: 'open' },
  actioned: { reverse: 'reversed' },
  appealed: { uphold: 'upheld', reverse: 'reversed' },
  upheld: { reverse: 'reversed' },
  reversed: {},
};

export const NOTE_LIMIT = { max: 500, multiline: true } as const;

const Reason = z.enum(REPORT_REASONS);

export const Decision = z.object({ action: z.enum(CASE_ACTIONS), reason: Reason, note: text(NOTE_LIMIT).optional() });
export type Decision = z.output<typeof Decision>;

export const CaseReport = z.object({
  id: z.string(),
  reason: Reason,
  detail: z.string().nullable(),
  /** The item's text when it was reported. Null once the evidence is purged. */
  snapshot: z.string().nullable(),
  authorNickname: z.string().nullable(),
  photoUrls: z.array(z.string()),
  conversation: z.array(SnapshotLine),
  createdAt: Instant,
});
export type CaseReport = z.output<typeof CaseReport>;

export const Case = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  state: z.enum(CASE_STATES),
  /** The gravest reason reported, and after a decision the moderator's. */
  reason: Reason,
  action: z.enum(SANCTIONS).nullable(),
  autoHidden: z.boolean(),
  appeal: z.string().nullable(),
  queuedAt: Instant,
  reports: z.array(CaseReport),
});
export type Case = z.output<typeof Case>;

export const CaseFile = Case.extend({
  author: z.object({
    id: z.string(),
    nickname: z.string().nullable(),
    accountState: z.enum(ACCOUNT_STATES),
    blockedBy: z.number(),
  }),
  pastCases: z.array(
    Case.pick({ id: true, targetType: true, state: true, reason: true, action: true, queuedAt: true }),
  ),
  reports: z.array(
    CaseReport.extend({
      reporter: z.object({ nickname: z.string().nullable(), upheld: z.number(), dismissed: z.number() }),
    }),
  ),
  log: z.array(
    z.object({
      id: z.string(),
      moderator: z.string().nullable(),
      action: z.enum(CASE_ACTIONS),
      reason: Reason,
      note: z.string().nullable(),
      createdAt: Instant,
    }),
  ),
  /** You reported it, so another moderator must decide. */
  isOwn: z.boolean(),
});
export type CaseFile = z.output<typeof CaseFile>;

export const QUEUES = ['waiting', 'appeals', 'closed'] as const;

export const moderationErrors = defineErrors({
  case_decided: {
    status: 409,
    ko: '그 사이에 이 건의 상태가 바뀌었어요.',
    en: 'This case has changed in the meantime.',
  },
  own_case: {
    status: 403,
    ko: '내가 관련된 건은 다른 운영진이 처리해야 해요.',
    en: 'Another moderator must decide a case that involves you.',
  },
});

const access = 'moderator';

export const moderationRoutes = {
  queue: route({
    method: 'GET',
    path: '/moderation/cases',
    access,
    summary: 'Waiting cases: underage, then harassment and scams, then the oldest. Closed ones: newest first',
    query: z.object({
      ...paging,
      queue: z.enum(QUEUES).default('waiting'),
      reason: Reason.optional(),
      targetType: z.enum(TARGET_TYPES).optional(),
    }),
    response: pageOf(Case),
  }),
  file: route({
    method: 'GET',
    path: '/moderation/cases/:id',
    access,
    summary: 'One case with its background',
    params: IdParams,
    response: CaseFile,
  }),
  decide: route({
    method: 'POST',
    path: '/moderation/cases/:id/actions',
    access,
    summary: 'Decide a case, or reverse a decision',
    params: IdParams,
    body: Decision,
    response: CaseFile,
  }),
};
