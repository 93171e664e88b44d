import { isInForce } from '@hanin/contract/case-rules';
import { commonErrors } from '@hanin/contract/errors';
import type { Page } from '@hanin/contract/route';
import { SAFETY_LIMITS, safetyErrors, type Sanction } from '@hanin/contract/safety';
import { DAY, MINUTE } from '@hanin/contract/time';
import { and, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { pagedList } from '../../platform/lists';
import { descending, mapPage, type Paging } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { formerIdentities } from '../auth/tables';
import { VIEWER } from '../members/visibility';
import { changeCase, itemForAuthor, lockCase, requeued } from './cases';
import { refreshQueue, tellModerators } from './notifications';
import { cases, sanctionIsInForce, type CaseRow } from './tables';

type SanctionRow = z.input<typeof Sanction>;

/** Decisions about the viewer, and the suspensions and bans of deleted accounts whose identity they have taken. */
const concernsViewer = and(
  sql`${cases.authorId} = any(${VIEWER} || array(
    select ${formerIdentities.userId} from ${formerIdentities} where ${formerIdentities.successorId} = ${VIEWER}))`,
  isNotNull(cases.action),
  isNull(cases.closedWithId),
  sql`(${cases.authorId} = ${VIEWER} or ${cases.action} = 'ban' or ${cases.suspendedUntil} > ${sql.placeholder('now')})`,
);

const sanctions = pagedList((db) => ({
  select: db.select().from(cases),
  scope: [concernsViewer],
  order: descending(cases, 'decidedAt'),
}));

/** A case that new reports have reopened looks the same to the member as before, so they learn nothing of those. */
function stateOf({ state, wasAppealed }: CaseRow): SanctionRow['state'] {
  if (state === 'appealed' || state === 'reversed') return state;
  return wasAppealed ? 'upheld' : 'standing';
}

export async function listSanctions(ctx: Context, viewerId: string, paging: Paging): Promise<Page<SanctionRow>> {
  return mapPage(await sanctions(ctx, paging, { viewerId, now: ctx.clock.now() }), (row) => {
    const isInherited = row.authorId !== viewerId;
    return {
      ...row,
      ...itemForAuthor(row),
      action: orRefuse(row.action),
      decidedAt: orRefuse(row.decidedAt),
      state: stateOf(row),
      reason: row.sanctionReason ?? row.reason,
      replacesNickname: row.hiddenNickname !== null,
      isInherited,
      // Anyone can sign up with an address, so a new account is shown nothing that the old one wrote or was told.
      ...(isInherited && { title: null, link: null, message: null }),
    };
  });
}

/** Runs in the request's transaction. */
export async function appeal(ctx: Context, viewerId: string, id: string, text: string): Promise<void> {
  const item = await lockCase(ctx, id);
  const theirs = await ctx.db
    .select({ id: cases.id })
    .from(cases)
    .where(and(eq(cases.id, id), concernsViewer))
    .execute({ viewerId, now: ctx.clock.now() });
  if (theirs.length === 0) throw new Refusal(commonErrors.not_found);
  if (item.wasAppealed || !isInForce(item)) throw new Refusal(safetyErrors.already_appealed);

  // A case that waits already keeps its place in the queue.
  const place = item.state === 'open' ? {} : requeued(ctx, 'appealed', item.reason);
  const after = await changeCase(ctx, item, { ...place, state: 'appealed', appeal: text, wasAppealed: true });
  await tellModerators(ctx, after, 'appeal', viewerId);
  await refreshQueue(ctx, after);
  ctx.live.refresh([viewerId], ['sanctions']);
}

/** For an app that was offline at a ban, and still has the member's content on the device. */
export async function listRecentBans(ctx: Context, since?: string): Promise<{ memberIds: string[]; through: Date }> {
  const now = ctx.clock.now();
  const earliest = later(now, -SAFETY_LIMITS.evidenceDays * DAY);
  const from = since && new Date(since) > earliest ? new Date(since) : earliest;
  const bans = await ctx.db
    .select({ authorId: cases.authorId, decidedAt: cases.decidedAt })
    .from(cases)
    .where(and(sql`${cases.action} = 'ban'`, gte(cases.decidedAt, from), sanctionIsInForce, isNull(cases.closedWithId)))
    .orderBy(cases.decidedAt)
    .limit(SAFETY_LIMITS.bansPerAnswer);
  return {
    memberIds: bans.map(({ authorId }) => authorId),
    // A ban that was decided a moment ago may not have committed yet.
    through: bans[SAFETY_LIMITS.bansPerAnswer - 1]?.decidedAt ?? later(now, -MINUTE),
  };
}
