import * as z from 'zod';
import { TARGET_TYPES } from './content';
import { defineErrors } from './errors';
import type { Localized } from './language';
import { PhotoUrl } from './media';
import { Done, Id, IdParams, pageOf, paging, retryId, route } from './route';
import { text } from './text';
import { Instant } from './time';

export const REPORT_REASONS = ['harassment', 'spam', 'scam', 'inappropriate', 'underage', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const SANCTIONS = ['hide', 'suspend', 'ban'] as const;
export type SanctionAction = (typeof SANCTIONS)[number];

export const SAFETY_LIMITS = {
  detail: { max: 500, multiline: true },
  appeal: { min: 1, max: 500, multiline: true },
  screenshots: 3,
  reportsPerDay: 50,
  reportsToHide: 3,
  suspensionDays: 7,
  evidenceDays: 90,
  /** A ban for a scam warns those whom the member reached within this many days. */
  warningDays: 30,
  bansPerAnswer: 200,
} as const;

/** The Korean foreign ministry's consular call centre, which answers at all hours. */
export const CONSULAR_PHONE = '+82-2-3210-0404';

export const REASON_NAMES: Record<ReportReason, Localized> = {
  harassment: { ko: '괴롭힘', en: 'Harassment' },
  spam: { ko: '스팸', en: 'Spam' },
  scam: { ko: '사기', en: 'Scam' },
  inappropriate: { ko: '부적절한 내용', en: 'Inappropriate content' },
  underage: { ko: '미성년자', en: 'Underage' },
  other: { ko: '기타', en: 'Other' },
};

const Target = z.object({ targetType: z.enum(TARGET_TYPES), targetId: Id });

export const TargetInRoom = Target.extend({
  /** When a member or a meetup is reported from a chat, whose recent messages then go along. */
  roomId: Id.optional(),
});
export type TargetInRoom = z.output<typeof TargetInRoom>;

export const NewReport = TargetInRoom.extend({
  ...retryId,
  reason: z.enum(REPORT_REASONS),
  detail: text(SAFETY_LIMITS.detail).optional(),
  /** Screenshots, which only moderators see. */
  photoUrls: z.array(PhotoUrl).max(SAFETY_LIMITS.screenshots).optional(),
  /** In a report about a member: the session at which it happened. */
  sessionId: Id.nullish(),
});
export type NewReport = z.output<typeof NewReport>;

export const SharedSession = z.object({ id: z.string(), title: z.string(), at: Instant });

const ReportSubject = z.object({
  authorId: z.string(),
  nickname: z.string().nullable(),
  excerpt: z.string().nullable(),
});

export const HeldSubject = ReportSubject.extend({
  /** You have blocked the author. */
  isBlocked: z.boolean(),
  /** For a member: the latest sessions at which you both were. */
  sessions: z.array(SharedSession),
  /** The group chats that you may want to leave because of this. */
  rooms: z.array(z.object({ id: z.string(), title: z.string(), meetupId: z.string().nullable() })),
});
export type HeldSubject = z.output<typeof HeldSubject>;

export const Report = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  /** The author's nickname and the item's title. Both are null once the author is banned or has left. */
  nickname: z.string().nullable(),
  title: z.string().nullable(),
  reason: z.enum(REPORT_REASONS),
  detail: z.string().nullable(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  /** What was done, if the state is `actioned`. */
  action: z.enum(SANCTIONS).nullable(),
  /** Your room with the author, while a ban lets you save that conversation. */
  savedRoomId: z.string().nullable(),
  createdAt: Instant,
});
export type Report = z.output<typeof Report>;

/** A decision as the member concerned sees it. It never says who reported. */
export const Sanction = z.object({
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  /** The item's title when it was reported, and the app path that opens it. */
  title: z.string().nullable(),
  link: z.string().nullable(),
  action: z.enum(SANCTIONS),
  hidesItem: z.boolean(),
  replacesNickname: z.boolean(),
  reason: z.enum(REPORT_REASONS),
  /** What the moderator wrote to the member. */
  message: z.string().nullable(),
  /** It was decided about a deleted account that had the same email or social identity. */
  isInherited: z.boolean(),
  state: z.enum(['standing', 'appealed', 'upheld', 'reversed']),
  suspendedUntil: Instant.nullable(),
  decidedAt: Instant,
});
export type Sanction = z.output<typeof Sanction>;

const SavedLine = z.object({
  id: z.string(),
  isOwn: z.boolean(),
  text: z.string().nullable(),
  photoUrls: z.array(z.string()),
  sentAt: Instant,
});
export type SavedLine = z.output<typeof SavedLine>;

export const SavedPage = pageOf(SavedLine).extend({
  member: z.object({ id: z.string(), nickname: z.string().nullable() }),
  savableUntil: Instant,
});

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
  unshared_session: {
    status: 422,
    ko: '그 회원과 함께 참석한 모임만 고를 수 있어요.',
    en: 'Choose a session at which you both were.',
  },
  nothing_saved: {
    status: 404,
    ko: '저장할 수 있는 대화가 없거나, 저장 기간이 지났어요.',
    en: 'There is no conversation to save, or the time for saving it is over.',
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
    summary: 'Report an item, or add to your report of it. A repeat with nothing new gives the earlier report',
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
    response: ReportSubject,
  }),
  holdSubject: route({
    method: 'POST',
    path: '/reports/subject',
    access: 'read',
    summary: 'Start a report. The item is held as it is now for an hour, so that deleting it stops nothing',
    body: TargetInRoom,
    response: HeldSubject,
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
  recentBans: route({
    method: 'GET',
    path: '/sanctions/bans',
    access: 'read',
    summary: 'The members whose content an app must drop from what it has saved',
    query: z.object({ since: z.iso.datetime().optional() }),
    response: z.object({ memberIds: z.array(z.string()), through: Instant }),
  }),
  savedConversation: route({
    method: 'GET',
    path: '/rooms/:id/saved',
    access: 'read',
    summary: 'Your one-to-one conversation with a member who was banned for a scam or harassment, oldest first',
    params: IdParams,
    query: z.object(paging),
    response: SavedPage,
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
