import { SAFETY_LIMITS } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { and, eq, isNull, lte, not, or } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches, forEachRow } from '../../platform/database/batches';
import { formerIdentities } from '../auth/tables';
import { discardKeptConversations, keepConversationsOf } from '../chat/saved-conversation';
import { keptSenders } from '../chat/tables';
import { releasePhotos } from '../media/photos';
import { isBanned } from '../members/account-state';
import { nicknameOf, rememberNickname } from '../members/nicknames';
import { formerNicknames } from '../members/tables';
import { hasWaitingCase } from './cases';
import { screenshotsOf } from './reporting';
import { cases, reports, waits } from './tables';

// What moderation keeps about people, and when each part goes. The privacy page states the same times.

/**
 * Runs in the transaction that deletes an account. If a case about the member waits, their nicknames and one-to-one
 * conversations are kept for the warning and the victims that a ban would bring.
 */
export async function keepForWaitingCases(ctx: Context, userId: string): Promise<void> {
  const isAccused = (await ctx.db.$count(cases, and(eq(cases.authorId, userId), waits(cases.state)))) > 0;
  if (isAccused) await keepConversationsOf(ctx, userId, null);
  const nickname = await nicknameOf(ctx, userId);
  if (nickname && (isAccused || (await isBanned(ctx, userId)))) await rememberNickname(ctx, userId, nickname);
  else await ctx.db.delete(formerNicknames).where(eq(formerNicknames.userId, userId));
}

export function purgeEvidence(ctx: Context): Promise<void> {
  const isDue = lte(cases.purgeAt, ctx.clock.now());
  return forEachRow(ctx, { key: cases.id, where: isDue }, async (id) => {
    // A case that was appealed meanwhile is no longer due.
    const purged = await ctx.db
      .update(cases)
      .set({ purgeAt: null, appeal: null, title: null, hiddenNickname: null })
      .where(and(eq(cases.id, id), isDue))
      .returning({ id: cases.id });
    if (purged.length === 0) return;
    const emptied = await ctx.db
      .update(reports)
      .set({ snapshot: null, detail: null, title: null })
      .where(eq(reports.caseId, id))
      .returning({ id: reports.id });
    await releasePhotos(ctx, 'evidence', [id, ...emptied.map((report) => screenshotsOf(report.id))]);
  });
}

/** A victim may report a member some time after they have left or changed their name, but not for ever. */
export async function forgetFormerMembers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const longAgo = later(now, -SAFETY_LIMITS.warningDays * DAY);
  await deleteInBatches(
    ctx,
    formerIdentities,
    and(
      not(formerIdentities.isBarred),
      lte(formerIdentities.closedAt, longAgo),
      or(isNull(formerIdentities.suspendedUntil), lte(formerIdentities.suspendedUntil, now)),
      not(hasWaitingCase(formerIdentities.userId)),
    ),
  );
  await deleteInBatches(ctx, formerNicknames, lte(formerNicknames.usedUntil, longAgo));
  const isUnneeded = and(isNull(keptSenders.savableUntil), not(hasWaitingCase(keptSenders.userId)));
  await discardKeptConversations(ctx, or(lte(keptSenders.savableUntil, now), isUnneeded));
}
