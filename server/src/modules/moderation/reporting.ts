import { createHash } from 'node:crypto';
import type { Snapshot } from '@hanin/contract/content';
import { commonErrors } from '@hanin/contract/errors';
import type { Page } from '@hanin/contract/route';
import { SAFETY_LIMITS, safetyErrors, type NewReport, type Report, type ReportReason } from '@hanin/contract/safety';
import { excerpt } from '@hanin/contract/text';
import { DAY } from '@hanin/contract/time';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import { kindOf } from '../../platform/content';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { lockOn } from '../../platform/database/locks';
import { singleRow } from '../../platform/database/rows';
import { pagedList } from '../../platform/lists';
import { descending, type Paging } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { recentConversation } from '../chat/evidence';
import { holdPhotos } from '../media/photos';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { enforceOnItem, isHidden, ofTarget, type Target } from './enforcement';
import { refreshQueue, tellAuthor } from './notifications';
import { cases, reports, type CaseRow } from './tables';

type ReportRow = z.input<typeof Report>;

const TIERS: Record<ReportReason, number> = {
  underage: 0,
  harassment: 1,
  scam: 1,
  spam: 2,
  inappropriate: 2,
  other: 2,
};
const TIER_SPAN = 100 * 365 * DAY;

/** Gravity first and age second, as one time, so that the queue pages like every other list. */
export function rankOf(reason: ReportReason, queuedAt: Date): Date {
  return later(queuedAt, TIERS[reason] * TIER_SPAN);
}

const reportColumns = {
  id: reports.id,
  targetType: cases.targetType,
  targetId: cases.targetId,
  reason: reports.reason,
  state: sql<
    ReportRow['state']
  >`case when ${cases.state} = 'open' then 'open' when ${cases.state} in ('dismissed', 'reversed') then 'dismissed' else 'actioned' end`,
  createdAt: reports.createdAt,
};

async function takeSnapshot(
  ctx: Context,
  viewer: Viewer,
  target: Target,
): Promise<Snapshot & { nickname: string | null; isVisible: boolean }> {
  const snapshot = orRefuse(await kindOf(ctx, target.targetType).moderation.snapshot(ctx, viewer, target.targetId));
  if (snapshot.authorId === viewer.id) throw new Refusal(safetyErrors.own_content);
  const author = await ctx.db
    .select({
      nickname: users.nickname,
      isVisible: visibleTo(viewer.id, users.id),
    })
    .from(users)
    .where(eq(users.id, snapshot.authorId));
  return { ...snapshot, ...singleRow(author) };
}

/** The right to report outlasts a block or a hiding, but the right to read does not. */
export async function describeSubject(
  ctx: Context,
  viewer: Viewer,
  target: Target,
): Promise<{ authorId: string; nickname: string | null; excerpt: string | null }> {
  const { authorId, nickname, text, isVisible } = await takeSnapshot(ctx, viewer, target);
  return { authorId, nickname, excerpt: isVisible && !(await isHidden(ctx, target)) ? excerpt(text, 80) : null };
}

/** An item that has changed hands gets a second case, so that each member answers for their own text. */
async function caseFor(ctx: Context, { targetType, targetId, reason }: NewReport, authorId: string): Promise<CaseRow> {
  const [open] = await ctx.db
    .select()
    .from(cases)
    .where(and(ofTarget({ targetType, targetId }), eq(cases.authorId, authorId), eq(cases.state, 'open')));
  if (open && TIERS[open.reason] <= TIERS[reason]) return open;
  if (open)
    return singleRow(
      await ctx.db
        .update(cases)
        .set({ reason, rank: rankOf(reason, open.queuedAt) })
        .where(eq(cases.id, open.id))
        .returning(),
    );
  const queuedAt = ctx.clock.now();
  return singleRow(
    await ctx.db
      .insert(cases)
      .values({ targetType, targetId, authorId, reason, queuedAt, rank: rankOf(reason, queuedAt) })
      .returning(),
  );
}

async function hideIfEnough(ctx: Context, item: CaseRow): Promise<void> {
  // Its author may have deleted it and posted again under the same id.
  if (item.autoHidden) return enforceOnItem(ctx, item);
  const open = ctx.db
    .select({ id: cases.id })
    .from(cases)
    .where(and(ofTarget(item), eq(cases.state, 'open')));
  const counting = await ctx.db.$count(reports, and(inArray(reports.caseId, open), eq(reports.counts, true)));
  if (counting < SAFETY_LIMITS.reportsToHide) return;
  await ctx.db.update(cases).set({ autoHidden: true }).where(eq(cases.id, item.id));
  await enforceOnItem(ctx, item);
  await tellAuthor(ctx, item, 'review');
}

export function fileReport(ctx: Context, viewer: Viewer, report: NewReport): Promise<ReportRow> {
  const { targetType, targetId, reason, roomId } = report;
  const own = eq(reports.reporterId, viewer.id);
  return ctx
    .transaction(async (): Promise<ReportRow> => {
      await lockOn(ctx, `reporter ${viewer.id}`);
      await lockOn(ctx, targetId);
      const earlier = await ctx.db
        .select({ ...reportColumns, fingerprint: reports.fingerprint })
        .from(reports)
        .innerJoin(cases, eq(cases.id, reports.caseId))
        .where(and(own, ofTarget(report)));
      const repeat = earlier.find(({ id, state }) => state === 'open' || id === report.id);
      if (repeat) return repeat;

      const createdAt = ctx.clock.now();
      if (
        (await ctx.db.$count(reports, and(own, gt(reports.createdAt, later(createdAt, -DAY))))) >=
        SAFETY_LIMITS.reportsPerDay
      ) {
        throw new Refusal(safetyErrors.report_limit, { slots: { count: SAFETY_LIMITS.reportsPerDay, seconds: 3600 } });
      }
      const { isVisible, ...snapshot } = await takeSnapshot(ctx, viewer, report);
      if (targetType === 'user' && roomId)
        snapshot.conversation = await recentConversation(ctx, viewer.id, targetId, roomId);
      const fingerprint = createHash('sha256')
        .update(JSON.stringify([snapshot.text, snapshot.photoUrls]))
        .digest('base64url');
      const counts = !earlier.some((each) => each.state === 'dismissed' && each.fingerprint === fingerprint);

      const item = await caseFor(ctx, report, snapshot.authorId);
      const values = {
        id: report.id,
        caseId: item.id,
        reporterId: viewer.id,
        reason,
        detail: report.detail || null,
        snapshot,
        fingerprint,
        counts,
        createdAt,
      };
      const { id } = singleRow(await ctx.db.insert(reports).values(values).returning({ id: reports.id }));
      await holdPhotos(ctx, { kind: 'evidence', id: item.id }, [
        ...snapshot.photoUrls,
        ...(snapshot.conversation ?? []).flatMap((line) => line.photoUrl ?? []),
      ]);
      await hideIfEnough(ctx, item);
      await refreshQueue(ctx);
      return { id, targetType, targetId, reason, state: 'open', createdAt };
    })
    .catch((error: unknown) => {
      throw violates(error, 'reports_pkey') ? new Refusal(commonErrors.id_taken) : error;
    });
}

const myReports = pagedList((db) => ({
  select: db.select(reportColumns).from(reports).innerJoin(cases, eq(cases.id, reports.caseId)),
  scope: [eq(reports.reporterId, VIEWER)],
  order: descending(reports, 'createdAt'),
}));

export function listMyReports(ctx: Context, viewerId: string, paging: Paging): Promise<Page<ReportRow>> {
  return myReports(ctx, paging, { viewerId });
}
