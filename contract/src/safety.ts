import * as z from 'zod';
import { TARGET_TYPES } from './content';
import { defineErrors } from './errors';
import type { Localized } from './language';
import { Done, Id, IdParams, pageOf, paging, retryId, route } from './route';
import { text } from './text';
import { Instant } from './time';

export const REPORT_REASONS = ['harassment', 'spam', 'scam', 'inappropriate', 'underage', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const SANCTIONS = ['hide', 'suspend', 'ban'] as const;

export const SAFETY_LIMITS = {
  detail: { max: 500, multiline: true },
  appeal: { min: 1, max: 500, multiline: true },
  reportsPerDay: 50,
  reportsToHide: 3,
  suspensionDays: 7,
  evidenceDays: 90,
} as const;

export const REASON_NAMES: Record<ReportReason, Localized> = {
  harassment: { ko: '괴롭힘', en: 'Harassment' },
  spam: { ko: '스팸', en: 'Spam' },
  scam: { ko: '사기', en: 'Scam' },
  inappropriate: { ko: '부적절한 내용', en: 'Inappropriate content' },
  underage: { ko: '미성년자', en: 'Underage' },
  other: { ko: '기타', en: 'Other' },
};

const Target = z.object({ targetType: z.enum(TARGET_TYPES), targetId: Id });

export const NewReport = Target.extend({
  ...retryId,
  reason: z.enum(REPORT_REASONS),
  detail: text(SAFETY_LIMITS.detail).optional(),
  /** When a member is reported from a chat: its recent messages between the two go along. */
  roomId: Id.optional(),
});
export type NewReport = z.output<typeof NewReport>;

export const Report = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: Instant,
});
export type Report = z.output<typeof Report>;

/** A decision as the member concerned sees it. It never says who reported. */
export const Sanction = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  action: z.enum(SANCTIONS),
  reason: z.enum(REPORT_REASONS),
  state: z.enum(['standing', 'appealed', 'upheld', 'reversed']),
  suspendedUntil: Instant.nullable(),
  decidedAt: Instant,
});
export type Sanction = z.output<typeof Sanction>;

export const safetyErrors = defineErrors({
  own_content: {
    status: 422,
    ko: '나 자신이나 내가 쓴 내용은 신고할 수 없어요.',
    en: 'You cannot report yourself or what you wrote.',
  },
  report_limit: {
    status: 429,
    ko: '신고는 24시간에 {count}건까지 할 수 있어요.',
    en: 'You can send {count} reports in 24 hours.',
  },
  already_appealed: {
    status: 409,
    ko: '이의 신청은 한 번만 할 수 있어요.',
    en: 'A decision can be appealed only once.',
  },
  filtered_word: { status: 422, ko: '쓸 수 없는 표현이 있어요: {word}', en: 'This word is not allowed: {word}' },
});

export const safetyRoutes = {
  report: route({
    method: 'POST',
    path: '/reports',
    access: 'read',
    summary: 'Report an item. A repeat gives the first report',
    body: NewReport,
    response: Report,
    status: 201,
  }),
  subject: route({
    method: 'GET',
    path: '/reports/subject',
    access: 'read',
    summary: 'What you are about to report, as far as you may still see it',
    query: Target,
    response: z.object({ authorId: z.string(), nickname: z.string().nullable(), excerpt: z.string().nullable() }),
  }),
  myReports: route({
    method: 'GET',
    path: '/reports',
    access: 'read',
    summary: 'Your reports and their outcomes, newest first',
    query: z.object(paging),
    response: pageOf(Report),
  }),
  mySanctions: route({
    method: 'GET',
    path: '/sanctions',
    access: 'account',
    summary: 'Decisions about you, newest first',
    query: z.object(paging),
    response: pageOf(Sanction),
  }),
  appeal: route({
    method: 'POST',
    path: '/sanctions/:id/appeal',
    access: 'account',
    summary: 'Appeal a decision, once',
    params: IdParams,
    body: z.object({ text: text(SAFETY_LIMITS.appeal) }),
    response: Done,
  }),
};
