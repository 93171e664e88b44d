import { moderationErrors, TRANSITIONS, type Decision } from '@hanin/contract/moderation';
import type { Page } from '@hanin/contract/route';
import { SAFETY_LIMITS, safetyErrors, SANCTIONS, type Sanction } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { violates } from '../../platform/database/failures';
import { lockOn } from '../../platform/database/locks';
import { singleRow } from '../../platform/database/rows';
import { pagedList } from '../../platform/lists';
import { descending, mapPage, type Paging } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { releasePhotos } from '../media/photos';
import { lockAccount } from '../members/account-locks';
import { VIEWER } from '../members/visibility';
import { enforceOnAccount, enforceOnItem } from './enforcement';
import { refreshQueue, tellAuthor, tellReporters, warnOfScammer } from './notifications';
import { rankOf } from './reporting';
import { cases, moderationLog, reports, type CaseRow } from './tables';

/** Of two moderators at one case, the second reads it after the first has committed. */
function withCase(
  ctx: Context,
  id: string,
  { mayChangeAccount }: { mayChangeAccount: boolean },
  work: (item: CaseRow) => Promise<void>,
): Promise<void> {
  const read = async (): Promise<CaseRow> => orRefuse((await ctx.db.select().from(cases).where(eq(cases.id, id)))[0]);
  return ctx.transaction(async () => {
    const { authorId, targetId } = await read();
    if (mayChangeAccount) await lockAccount(ctx, authorId);
    await lockOn(ctx, targetId);
    await work(await read());
    await refreshQueue(ctx);
  });
}

async function announce(ctx: Context, before: CaseRow, after: CaseRow): Promise<void> {
  if (before.state === 'open') await tellReporters(ctx, after);
  if (after.state === 'upheld' || after.state === 'reversed') await tellAuthor(ctx, after, after.state);
  else if (after.action) await tellAuthor(ctx, after, after.action);
  else if (after.autoHidden) await tellAuthor(ctx, after, after.state === 'open' ? 'review' : 'restored');
  if (after.state === 'actioned' && after.action === 'ban' && after.reason === 'scam')
    await warnOfScammer(ctx, after.authorId);
}

export function decide(
  ctx: Context,
  moderatorId: string,
  id: string,
  { action, reason, note }: Decision,
): Promise<void> {
  return withCase(ctx, id, { mayChangeAccount: true }, async (item) => {
    const reportedIt = await ctx.db.$count(reports, and(eq(reports.caseId, id), eq(reports.reporterId, moderatorId)));
    if (item.authorId === moderatorId || reportedIt > 0) throw new Refusal(moderationErrors.own_case);
    const state = orRefuse(TRANSITIONS[item.state][action], moderationErrors.case_decided);

    const now = ctx.clock.now();
    const sanction = SANCTIONS.find((each) => each === action);
    const changes = {
      state,
      purgeAt: state === 'open' ? null : later(now, SAFETY_LIMITS.evidenceDays * DAY),
      ...(sanction && {
        action: sanction,
        reason,
        decidedAt: now,
        suspendedUntil: sanction === 'suspend' ? later(now, SAFETY_LIMITS.suspensionDays * DAY) : null,
      }),
    };
    const after = singleRow(await ctx.db.update(cases).set(changes).where(eq(cases.id, id)).returning());
    await ctx.db
      .insert(moderationLog)
      .values({ caseId: id, moderatorId, action, reason, note: note || null, createdAt: now });
    // A ban closes the member's sockets, so the news of it goes first.
    await announce(ctx, item, after);
    await enforceOnItem(ctx, after);
    if (after.action) await enforceOnAccount(ctx, after.authorId);
  }).catch((error: unknown) => {
    // Reopening lost to a newer case on the same item.
    throw violates(error, 'cases_one_open') ? new Refusal(moderationErrors.case_decided) : error;
  });
}

export function appeal(ctx: Context, userId: string, id: string, text: string): Promise<void> {
  return withCase(ctx, id, { mayChangeAccount: false }, async (item) => {
    orRefuse(item.authorId === userId ? item.action : null);
    if (item.state !== 'actioned') throw new Refusal(safetyErrors.already_appealed);
    const queuedAt = ctx.clock.now();
    await ctx.db
      .update(cases)
      .set({ state: 'appealed', appeal: text, queuedAt, rank: rankOf(item.reason, queuedAt), purgeAt: null })
      .where(eq(cases.id, id));
    ctx.live.refresh([userId], ['sanctions']);
  });
}

type SanctionRow = z.input<typeof Sanction>;

const sanctions = pagedList((db) => ({
  select: db.select().from(cases),
  scope: [eq(cases.authorId, VIEWER)],
  filters: [isNotNull(cases.action)],
  order: descending(cases, 'decidedAt'),
}));

export async function listSanctions(ctx: Context, viewerId: string, paging: Paging): Promise<Page<SanctionRow>> {
  return mapPage(
    await sanctions(ctx, paging, { viewerId }),
    (row) => ({ ...row, state: row.state === 'actioned' ? 'standing' : row.state }) as SanctionRow,
  );
}

export function purgeEvidence(ctx: Context): Promise<void> {
  const isDue = lte(cases.purgeAt, ctx.clock.now());
  return forEachRow(ctx, { key: cases.id, where: isDue }, async (id) => {
    // A case that was appealed meanwhile is no longer due.
    const purged = await ctx.db
      .update(cases)
      .set({ purgeAt: null, appeal: null })
      .where(and(eq(cases.id, id), isDue))
      .returning({ id: cases.id });
    if (purged.length === 0) return;
    await ctx.db.update(reports).set({ snapshot: null, detail: null }).where(eq(reports.caseId, id));
    await releasePhotos(ctx, 'evidence', [id]);
  });
}
