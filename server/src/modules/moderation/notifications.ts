import { CONTENT_KINDS } from '@hanin/contract/content';
import { fill, type Localized } from '@hanin/contract/language';
import { REASON_NAMES, SAFETY_LIMITS } from '@hanin/contract/safety';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { recentlyMessagedBy } from '../chat/evidence';
import { users } from '../members/tables';
import { notify } from '../notifications/notify';
import { reports, type CaseRow } from './tables';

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
    ko: '가이드라인 위반({reason})으로 {days}일 동안 이용이 정지됐어요.',
    en: 'You are suspended for {days} days under the guidelines ({reason}).',
  },
  ban: {
    ko: '가이드라인 위반({reason})으로 이용이 영구 정지됐어요.',
    en: 'You are banned under the guidelines ({reason}).',
  },
  upheld: {
    ko: '이의 신청을 검토했고, 조치를 유지하기로 했어요.',
    en: 'We reviewed your appeal, and the decision stands.',
  },
  reversed: { ko: '다시 검토한 결과 조치를 취소했어요.', en: 'We looked again and reversed the decision.' },
} satisfies Record<string, Localized>;

const DECIDED: Localized = { ko: '보내 주신 신고의 검토가 끝났어요.', en: 'Your report has been reviewed.' };
const SCAMMER: Localized = {
  ko: '최근 대화한 회원이 사기로 이용 정지됐어요. 돈이나 개인정보를 보냈다면 바로 은행과 경찰에 알리세요.',
  en: 'Someone who recently messaged you was banned for a scam. If you sent money or personal details, tell your bank and the police now.',
};

export async function tellAuthor(ctx: Context, item: CaseRow, news: keyof typeof TO_AUTHOR): Promise<void> {
  const slots = {
    item: CONTENT_KINDS[item.targetType].label,
    reason: REASON_NAMES[item.reason],
    days: SAFETY_LIMITS.suspensionDays,
  };
  await notify(ctx, {
    to: [item.authorId],
    kind: 'safety',
    text: fill(TO_AUTHOR[news], slots),
    link: '/settings/decisions',
  });
}

export async function tellReporters(ctx: Context, item: CaseRow): Promise<void> {
  const to = (await ctx.db.select({ id: reports.reporterId }).from(reports).where(eq(reports.caseId, item.id))).map(
    ({ id }) => id,
  );
  await notify(ctx, { to, kind: 'safety', text: DECIDED, link: '/settings/reports' });
  ctx.live.refresh(to, ['reports']);
}

export async function warnOfScammer(ctx: Context, userId: string): Promise<void> {
  await notify(ctx, {
    to: await recentlyMessagedBy(ctx, userId),
    kind: 'safety',
    text: SCAMMER,
    link: '/chats',
    once: `scam ${userId}`,
  });
}

export async function refreshQueue(ctx: Context): Promise<void> {
  const moderators = await ctx.db.select({ id: users.id }).from(users).where(eq(users.role, 'moderator'));
  ctx.live.refresh(
    moderators.map(({ id }) => id),
    ['moderation'],
  );
}
