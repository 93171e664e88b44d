import { CONTENT_KINDS } from '@hanin/contract/content';
import { fill, type Localized } from '@hanin/contract/language';
import { REASON_NAMES, SAFETY_LIMITS } from '@hanin/contract/safety';
import { effectsOf } from '@hanin/contract/sanction-effects';
import { and, eq, ne, not } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { users } from '../members/tables';
import { notify } from '../notifications/notify';
import { itemForAuthor } from './cases';
import { reports, type CaseRow } from './tables';

const DECISIONS_PAGE = '/settings/decisions';

/** `{item}` is the kind of item with its title. */
const TO_AUTHOR = {
  review: {
    ko: '내 {item}에 신고가 들어와서, 검토하는 동안 잠시 가렸어요.',
    en: '{item}: hidden while we review reports about it.',
  },
  restored: {
    ko: '내 {item}에 문제가 없다고 확인되어 다시 공개했어요.',
    en: '{item}: we found no problem, and it is visible again.',
  },
  hide: {
    ko: '내 {item}에서 가이드라인 위반({reason})이 확인되어 숨겼어요.',
    en: '{item}: hidden under the guidelines ({reason}).',
  },
  suspend: {
    ko: '내 {item}의 가이드라인 위반({reason})으로 {days}일 동안 이용이 정지됐어요.',
    en: '{item}: you are suspended for {days} days under the guidelines ({reason}).',
  },
  ban: {
    ko: '내 {item}의 가이드라인 위반({reason})으로 이용이 영구 정지됐어요.',
    en: '{item}: you are banned under the guidelines ({reason}).',
  },
  uphold: {
    ko: '내 {item}에 대한 이의 신청을 검토했고, 조치를 유지하기로 했어요.',
    en: '{item}: we reviewed your appeal, and the decision stands.',
  },
  reverse: {
    ko: '내 {item}에 대한 조치를 다시 검토한 결과 취소했어요.',
    en: '{item}: we looked again and reversed the decision.',
  },
} satisfies Record<string, Localized>;

const TITLED: Localized = { ko: '{kind} ‘{title}’', en: '{kind} “{title}”' };
const MESSAGE: Localized = { ko: '운영팀: “{message}”', en: 'The moderator says: “{message}”' };
const APPEAL: Localized = {
  ko: '설정의 ‘내가 받은 조치’에서 이의 신청을 할 수 있어요.',
  en: 'You can appeal in Settings, under “Decisions about me”.',
};

const TO_MODERATORS = {
  urgent: {
    ko: '먼저 살펴볼 신고가 들어왔어요: {reason} · {kind}',
    en: 'An urgent report has come in: {reason} · {kind}',
  },
  appeal: { ko: '이의 신청이 들어왔어요: {reason} · {kind}', en: 'An appeal has come in: {reason} · {kind}' },
} satisfies Record<string, Localized>;

const DECIDED: Localized = {
  ko: '보내 주신 신고의 검토가 끝났어요. 눌러서 결과를 확인하세요.',
  en: 'Your report has been reviewed. Tap to see what came of it.',
};

const joined = (sentences: Localized[]): Localized => ({
  ko: sentences.map(({ ko }) => ko).join(' '),
  en: sentences.map(({ en }) => en).join(' '),
});

/** News about the item opens the item. News about the account opens the decision, which names and opens the item. */
export async function tellAuthor(ctx: Context, item: CaseRow, news: keyof typeof TO_AUTHOR): Promise<void> {
  const { message, action } = item;
  const { title, link } = itemForAuthor(item);
  const kind = CONTENT_KINDS[item.targetType].label;
  const headline = fill(TO_AUTHOR[news], {
    item: title ? fill(TITLED, { kind }) : kind,
    reason: REASON_NAMES[item.reason],
    days: SAFETY_LIMITS.suspensionDays,
  });
  const isSanction = news === action;
  const isAboutReports = news === 'review' || news === 'restored';
  await notify(ctx, {
    to: [item.authorId],
    kind: 'safety',
    text: joined([
      headline,
      ...(isSanction ? effectsOf({ ...item, action, replacesNickname: item.hiddenNickname !== null }) : []),
      ...(message && !isAboutReports ? [MESSAGE] : []),
      ...(news === 'hide' ? [APPEAL] : []),
    ]),
    slots: { title: title ?? '', message: message ?? '' },
    link: (isAboutReports || news === 'hide' ? link : null) ?? DECISIONS_PAGE,
  });
}

/** Tells those whose reports this decision is the first to answer. */
export async function tellReporters(ctx: Context, item: CaseRow): Promise<void> {
  const answered = await ctx.db
    .update(reports)
    .set({ isAnswered: true })
    .where(and(eq(reports.caseId, item.id), not(reports.isAnswered), not(reports.isOpening)))
    .returning({ id: reports.reporterId });
  const to = [...new Set(answered.map(({ id }) => id))];
  await notify(ctx, { to, kind: 'safety', text: DECIDED, link: '/settings/reports' });
  ctx.live.refresh(to, ['reports']);
}

/** A moderator hears nothing of a case about themselves, not even that the queue has changed. */
async function moderatorsOf(ctx: Context, { authorId }: CaseRow): Promise<string[]> {
  const moderators = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'moderator'), ne(users.id, authorId)));
  return moderators.map(({ id }) => id);
}

/** The notification may show on a lock screen, so it holds nothing that a member wrote. */
export async function tellModerators(
  ctx: Context,
  item: CaseRow,
  news: keyof typeof TO_MODERATORS,
  causedBy: string,
): Promise<void> {
  await notify(ctx, {
    to: (await moderatorsOf(ctx, item)).filter((id) => id !== causedBy),
    kind: 'safety',
    text: fill(TO_MODERATORS[news], { reason: REASON_NAMES[item.reason], kind: CONTENT_KINDS[item.targetType].label }),
    link: `/moderation/${item.id}`,
  });
}

export async function refreshQueue(ctx: Context, item: CaseRow): Promise<void> {
  ctx.live.refresh(await moderatorsOf(ctx, item), ['moderation']);
}
