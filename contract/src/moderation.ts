import * as z from 'zod';
import { CASE_ACTIONS, CASE_STATES } from './case-rules';
import { CONTENT_KINDS, SnapshotLine, TARGET_TYPES, type ContentType } from './content';
import { defineErrors } from './errors';
import { ACCOUNT_STATES } from './members';
import { IdParams, pageOf, paging, route } from './route';
import { REPORT_REASONS, SANCTIONS, SharedSession, TargetInRoom } from './safety';
import { text } from './text';
import { HOUR, Instant } from './time';

/** Cases should be decided within this time. */
export const DECISION_AIM = 24 * HOUR;

export const MESSAGE_TO_MEMBER_LIMIT = { max: 200 } as const;
export const NOTE_LIMIT = { max: 500, multiline: true } as const;

const Reason = z.enum(REPORT_REASONS);

export const Decision = z.object({
  action: z.enum(CASE_ACTIONS),
  reason: Reason,
  /** For other moderators. */
  note: text(NOTE_LIMIT).optional(),
  /** For the member concerned. */
  message: text(MESSAGE_TO_MEMBER_LIMIT).optional(),
  /** Whether a suspension or a ban also hides the item. `hidesByDefault` gives the default. */
  hideItem: z.boolean().optional(),
  /** Whether hiding a profile also replaces its nickname. It does by default. */
  replaceNickname: z.boolean().optional(),
  /** Closes the member's other open cases with the same decision. */
  closeOthers: z.boolean().optional(),
  /** The case's `version` and its `current.fingerprint`, as the moderator saw them. */
  version: z.int32().optional(),
  fingerprint: z.string().max(100).optional(),
});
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
  screenshotUrls: z.array(z.string()),
  session: SharedSession.nullable(),
  /** A moderator opened the case with this snapshot. It is no member's report. */
  isOpening: z.boolean(),
  createdAt: Instant,
});
export type CaseReport = z.output<typeof CaseReport>;

const CaseSummary = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  title: z.string().nullable(),
  state: z.enum(CASE_STATES),
  /** The gravest reason reported, and after a decision the moderator's. */
  reason: Reason,
  action: z.enum(SANCTIONS).nullable(),
  queuedAt: Instant,
});
export type CaseSummary = z.output<typeof CaseSummary>;

export const Case = CaseSummary.extend({
  targetId: z.string(),
  autoHidden: z.boolean(),
  appeal: z.string().nullable(),
  reports: z.array(CaseReport),
});
export type Case = z.output<typeof Case>;

export const Account = z.object({
  id: z.string(),
  nickname: z.string().nullable(),
  accountState: z.enum(ACCOUNT_STATES),
  createdAt: Instant,
});
export type Account = z.output<typeof Account>;

const Author = Account.extend({ blockedBy: z.number() });

export const CaseFile = Case.extend({
  /** Rises with each decision, each appeal, and each report that reopens the case or makes it graver. */
  version: z.number(),
  link: z.string().nullable(),
  hidesItem: z.boolean(),
  message: z.string().nullable(),
  /** The case whose decision closed this one too. That is the one to change. */
  closedWithId: z.string().nullable(),
  /** The item as it is now, or null if it is gone. `isChanged` says that it differs from a report's snapshot. */
  current: z
    .object({ text: z.string(), photoUrls: z.array(z.string()), fingerprint: z.string(), isChanged: z.boolean() })
    .nullable(),
  author: Author,
  pastCases: z.array(CaseSummary),
  otherOpenCases: z.number(),
  reports: z.array(
    CaseReport.extend({
      reporter: z.object({ nickname: z.string().nullable(), upheld: z.number(), dismissed: z.number() }),
    }),
  ),
  log: z.array(
    z.object({
      id: z.string(),
      moderator: z.string().nullable(),
      byOperator: z.boolean(),
      /** The moderator had reported or opened the case themselves. */
      wasReporter: z.boolean(),
      action: z.enum(CASE_ACTIONS),
      reason: Reason,
      note: z.string().nullable(),
      message: z.string().nullable(),
      createdAt: Instant,
    }),
  ),
  /** You reported or opened it. */
  isOwn: z.boolean(),
  /** The first other case in your queue. */
  nextCaseId: z.string().nullable(),
});
export type CaseFile = z.output<typeof CaseFile>;

export const MemberFile = Author.extend({
  suspendedUntil: Instant.nullable(),
  formerNicknames: z.array(z.string()),
  caseCount: z.number(),
  sanctionCount: z.number(),
  /** The latest cases about the member, and the latest of what they have published. */
  cases: z.array(CaseSummary),
  content: z.array(
    z.object({
      type: z.enum(Object.keys(CONTENT_KINDS) as ContentType[]),
      id: z.string(),
      title: z.string(),
      link: z.string(),
      at: Instant,
    }),
  ),
});

export const QUEUES = ['waiting', 'appeals', 'closed'] as const;

export const moderationErrors = defineErrors({
  case_decided: {
    status: 409,
    ko: '그사이에 이 건의 상태가 바뀌었어요.',
    en: 'This case has changed in the meantime.',
  },
  item_changed: {
    status: 409,
    ko: '그사이에 작성자가 내용을 고쳤어요. 지금 내용을 읽고 다시 결정해 주세요.',
    en: 'The author has just changed the item. Read it as it is now, and decide again.',
  },
  own_case: {
    status: 403,
    ko: '나에 대한 신고는 다른 운영팀이 처리해야 해요.',
    en: 'Another moderator must decide a case about you.',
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
  open: route({
    method: 'POST',
    path: '/moderation/cases',
    access,
    summary: "Open an item's case, or get the one that it has. The item must be one that you could report",
    body: TargetInRoom,
    response: CaseFile,
  }),
  waiting: route({
    method: 'GET',
    path: '/moderation/waiting',
    access,
    summary: 'How many cases wait for you, up to 1,000',
    response: z.object({ count: z.number() }),
  }),
  findMembers: route({
    method: 'GET',
    path: '/moderation/members',
    access,
    summary: 'Up to 20 members whose present or recent nickname holds `q`, closest first',
    query: z.object({ q: text({ min: 1, max: 40 }) }),
    response: pageOf(Account),
  }),
  member: route({
    method: 'GET',
    path: '/moderation/members/:id',
    access,
    summary: "A member's account, cases and recent public content",
    params: IdParams,
    response: MemberFile,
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
    summary: 'Decide a case, or raise, lower or reverse its decision',
    params: IdParams,
    body: Decision,
    response: CaseFile,
  }),
};
