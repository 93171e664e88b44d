import { isWaiting, type CaseState } from '@hanin/contract/case-rules';
import type { Decision } from '@hanin/contract/moderation';
import { SAFETY_LIMITS } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { and, eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { nicknameOf, releaseNicknames, reserveNickname } from '../members/nicknames';
import { changeCase, type CaseChanges } from './cases';
import { enforceOnItem } from './enforcement';
import { refreshQueue, tellReporters } from './notifications';
import { isScamBan } from './scam-warnings';
import { moderationLog, reports, type CaseRow } from './tables';

/** A null `moderatorId` is the operator. */
type LogEntry = Pick<Decision, 'action' | 'reason' | 'note' | 'message'> & { moderatorId: string | null };

/** The changes that close a case again with the sanction that it has. */
export function keptAsDecided({ wasAppealed, sanctionReason, reason }: CaseRow): CaseChanges & { state: CaseState } {
  return { state: wasAppealed ? 'upheld' : 'actioned', reason: sanctionReason ?? reason };
}

async function settleReservations(ctx: Context, item: CaseRow): Promise<void> {
  if (isScamBan(item)) {
    const nickname = await nicknameOf(ctx, item.authorId);
    if (nickname) await reserveNickname(ctx, nickname, { caseId: item.id, allowedUserId: item.authorId });
  } else if (!item.hiddenNickname) await releaseNicknames(ctx, item.id);
}

/** Stores a decision on a locked case, logs it, applies it to the item and tells the reporters. */
export async function recordDecision(
  ctx: Context,
  item: CaseRow,
  changes: CaseChanges & { state: CaseState },
  { moderatorId, action, reason, note, message }: LogEntry,
): Promise<CaseRow> {
  const now = ctx.clock.now();
  const purgeAt = isWaiting(changes) ? null : later(now, SAFETY_LIMITS.evidenceDays * DAY);
  const after = await changeCase(ctx, item, { ...changes, purgeAt });

  const inCase = eq(reports.caseId, item.id);
  const wasReporter =
    !!moderatorId && (await ctx.db.$count(reports, and(inCase, eq(reports.reporterId, moderatorId)))) > 0;
  await ctx.db.insert(moderationLog).values({
    caseId: item.id,
    moderatorId,
    wasReporter,
    action,
    reason,
    note: note || null,
    message: message || null,
    createdAt: now,
  });

  await enforceOnItem(ctx, after);
  await settleReservations(ctx, after);
  if (isWaiting(after)) await ctx.db.update(reports).set({ isAnswered: false }).where(inCase);
  else await tellReporters(ctx, after);
  await refreshQueue(ctx, after);
  return after;
}
