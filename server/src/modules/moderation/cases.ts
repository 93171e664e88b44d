import { createHash } from 'node:crypto';
import { isInForce, isWaiting } from '@hanin/contract/case-rules';
import { hasPage, linkTo, type Snapshot, type TargetType } from '@hanin/contract/content';
import type { ReportReason } from '@hanin/contract/safety';
import { excerpt } from '@hanin/contract/text';
import { DAY } from '@hanin/contract/time';
import { and, desc, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';
import { singleRow } from '../../platform/database/rows';
import { orRefuse } from '../../platform/refusal';
import { cases, waits, type CaseRow } from './tables';

export type Target = Pick<CaseRow, 'targetType' | 'targetId'>;
export type CaseChanges = Partial<typeof cases.$inferInsert>;

const TITLE_LENGTH = 40;

/** The lower the tier, the graver the reason. */
const TIERS: Record<ReportReason, number> = {
  underage: 0,
  harassment: 1,
  scam: 1,
  spam: 2,
  inappropriate: 2,
  other: 2,
};
const TIER_SPAN = 100 * 365 * DAY;

export const isUrgent = (reason: ReportReason): boolean => TIERS[reason] < TIERS.other;

/** Gravity first and age second, as one time, so that the queue pages like every other list. */
function rankOf(reason: ReportReason, queuedAt: Date): Date {
  return later(queuedAt, TIERS[reason] * TIER_SPAN);
}

export const ofTarget = ({ targetType, targetId }: Target): SQL | undefined =>
  and(eq(cases.targetId, targetId), eq(cases.targetType, targetType));

export const hasWaitingCase = (userId: SQLWrapper): SQL =>
  sql`exists (select from ${cases} where ${cases.authorId} = ${userId} and ${waits(cases.state)})`;

/** Tells two versions of an item apart. */
export function fingerprintOf({ text, photoUrls }: Snapshot): string {
  return createHash('sha256')
    .update(JSON.stringify([text, photoUrls]))
    .digest('base64url');
}

/** A few words that name the item. A profile needs none. */
export function titleOf(type: TargetType, { text }: Snapshot): string | null {
  const [firstLine = ''] = text.split('\n');
  return type === 'user' ? null : excerpt(hasPage(type) ? firstLine : text, TITLE_LENGTH) || null;
}

/**
 * The item as its author is told of it. Only one person can have reported a one-to-one message, so a sanction names a
 * message only if its author can see for themselves that it was hidden.
 */
export function itemForAuthor({
  targetType,
  action,
  hidesItem,
  title,
  link,
}: CaseRow): Pick<CaseRow, 'title' | 'link'> {
  const isWithheld = targetType === 'message' && action !== null && (action === 'ban' || !hidesItem);
  return isWithheld ? { title: null, link: null } : { title, link };
}

export async function findCase(ctx: Context, id: string): Promise<CaseRow> {
  return orRefuse((await ctx.db.select().from(cases).where(eq(cases.id, id)))[0]);
}

/** Takes the lock on the case's item, and reads the case as it is then. */
export async function lockCase(ctx: Context, id: string): Promise<CaseRow> {
  await lockOn(ctx, (await findCase(ctx, id)).targetId);
  return findCase(ctx, id);
}

/** For a change that a moderator who has the case open should see before deciding. */
export async function changeCase(ctx: Context, { id, version }: CaseRow, changes: CaseChanges): Promise<CaseRow> {
  return singleRow(
    await ctx.db
      .update(cases)
      .set({ ...changes, version: version + 1 })
      .where(eq(cases.id, id))
      .returning(),
  );
}

/** The changes that bring a decided case back to the queue. The reports that were answered hide nothing again. */
export function requeued(ctx: Context, state: 'open' | 'appealed', reason: ReportReason): CaseChanges {
  const queuedAt = ctx.clock.now();
  return { state, reason, queuedAt, rank: rankOf(reason, queuedAt), purgeAt: null, autoHidden: false };
}

/**
 * The case that new evidence about an item goes to: the open one, or else one whose sanction still has effect.
 * An item that has changed hands has a case for each author, so that each answers for their own text.
 */
export async function findGatheringCase(ctx: Context, target: Target, authorId: string): Promise<CaseRow | undefined> {
  const candidates = await ctx.db
    .select()
    .from(cases)
    .where(and(ofTarget(target), eq(cases.authorId, authorId), isNull(cases.closedWithId)))
    .orderBy(desc(cases.queuedAt));
  const hasEffect = (item: CaseRow): boolean =>
    isInForce(item) &&
    (isWaiting(item) || item.purgeAt !== null) &&
    (!item.suspendedUntil || item.suspendedUntil > ctx.clock.now());
  return candidates.find(({ state }) => state === 'open') ?? candidates.find(hasEffect);
}

export async function createCase(
  ctx: Context,
  { targetType, targetId }: Target,
  snapshot: Snapshot,
  reason: ReportReason,
): Promise<CaseRow> {
  const queuedAt = ctx.clock.now();
  const values = {
    targetType,
    targetId,
    authorId: snapshot.authorId,
    title: titleOf(targetType, snapshot),
    link: hasPage(targetType) ? linkTo(targetType, targetId) : snapshot.link,
    reason,
    queuedAt,
    rank: rankOf(reason, queuedAt),
  };
  return singleRow(await ctx.db.insert(cases).values(values).returning());
}

/** Makes a case wait with the gravest reason given so far. Returns the same row if that changes nothing. */
export async function addReason(ctx: Context, item: CaseRow, reported: ReportReason): Promise<CaseRow> {
  const reason = TIERS[reported] < TIERS[item.reason] || item.reason === 'other' ? reported : item.reason;
  if (!isWaiting(item)) return changeCase(ctx, item, requeued(ctx, 'open', reason));
  return reason === item.reason ? item : changeCase(ctx, item, { reason, rank: rankOf(reason, item.queuedAt) });
}
