import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { commonErrors } from '@hanin/contract/errors';
import { SAFETY_LIMITS, safetyErrors, type NewReport, type TargetInRoom } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { and, countDistinct, desc, eq, getTableColumns, gt, not } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';
import { singleRow } from '../../platform/database/rows';
import { orRefuse, Refusal } from '../../platform/refusal';
import { attachPhotos, holdPhotos } from '../media/photos';
import { reserveNickname } from '../members/nicknames';
import { addReason, createCase, findGatheringCase, fingerprintOf, isUrgent, ofTarget, titleOf } from './cases';
import { enforceOnItem, isHiddenByDecision } from './enforcement';
import { readMyReport, reportState, type ReportRow } from './my-reports';
import { refreshQueue, tellAuthor, tellModerators } from './notifications';
import { dropHold, gatherEvidence, linesNotIn, photosIn } from './snapshots';
import { asSeenBy, sharedSessions } from './subjects';
import { cases, reports, waits, type CaseRow, type Evidence } from './tables';

type Earlier = typeof reports.$inferSelect & Pick<ReportRow, 'state'>;

/** The key under which a report holds its screenshots. Members choose reports' ids, so it is set apart from others. */
export const screenshotsOf = (reportId: string): string => `screenshots ${reportId}`;

function saysTheSame({ reason, detail, snapshot }: Earlier, report: NewReport): boolean {
  return isDeepStrictEqual(
    [reason, detail, snapshot?.screenshotUrls ?? [], snapshot?.session?.id],
    [report.reason, report.detail || null, report.photoUrls ?? [], report.sessionId ?? undefined],
  );
}

/** A retry has its first attempt's id. Without that, a repeat adds nothing if the item and the chat are as they were. */
function isRepeatOf(earlier: Earlier, report: NewReport, evidence: Evidence | null, gathering?: CaseRow): boolean {
  if (!saysTheSame(earlier, report)) return false;
  if (earlier.id === report.id) return true;
  if (!evidence) return earlier.state === 'open';
  return (
    earlier.caseId === gathering?.id &&
    earlier.fingerprint === fingerprintOf(evidence) &&
    linesNotIn(earlier.snapshot?.conversation, evidence.conversation).length === 0
  );
}

async function requireWithinLimit(ctx: Context, reporterId: string): Promise<void> {
  const count = SAFETY_LIMITS.reportsPerDay;
  const today = and(
    eq(reports.reporterId, reporterId),
    gt(reports.createdAt, later(ctx.clock.now(), -DAY)),
    not(reports.isOpening),
  );
  if ((await ctx.db.$count(reports, today)) >= count)
    throw new Refusal(safetyErrors.report_limit, { slots: { count, seconds: 3600 } });
}

async function namedSession(ctx: Context, reporterId: string, report: NewReport): Promise<Evidence['session']> {
  if (!report.sessionId) return undefined;
  const [session] = await sharedSessions(ctx, [reporterId, report.targetId], report.sessionId);
  if (!session) throw new Refusal(safetyErrors.unshared_session, { field: 'sessionId' });
  return { ...session, at: session.at.toISOString() };
}

type NewRow = Omit<typeof reports.$inferInsert, 'caseId' | 'fingerprint' | 'createdAt'> & { snapshot: Evidence };

async function storeReport(ctx: Context, { id: caseId }: CaseRow, row: NewRow): Promise<void> {
  const stored = await ctx.db
    .insert(reports)
    .values({ ...row, caseId, fingerprint: fingerprintOf(row.snapshot), createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning({ id: reports.id });
  orRefuse(stored[0], commonErrors.id_taken);
  await holdPhotos(ctx, { kind: 'evidence', id: caseId }, photosIn(row.snapshot));
}

/** A member counts once, however many reports they have added. */
async function hideIfEnough(ctx: Context, item: CaseRow): Promise<void> {
  // Its author may have deleted it and posted again under the same id.
  if (item.autoHidden || isHiddenByDecision(item)) return enforceOnItem(ctx, item);
  const { reporters } = singleRow(
    await ctx.db
      .select({ reporters: countDistinct(reports.reporterId) })
      .from(reports)
      .innerJoin(cases, eq(cases.id, reports.caseId))
      .where(and(ofTarget(item), waits(cases.state), reports.counts, not(reports.isAnswered))),
  );
  if (reporters < SAFETY_LIMITS.reportsToHide) return;
  await ctx.db.update(cases).set({ autoHidden: true }).where(eq(cases.id, item.id));
  await enforceOnItem(ctx, item);
  await tellAuthor(ctx, item, 'review');
}

/** Runs in the request's transaction. */
export async function fileReport(ctx: Context, reporterId: string, report: NewReport): Promise<ReportRow> {
  const { reason, photoUrls = [] } = report;
  await lockOn(ctx, `reporter ${reporterId}`);
  await lockOn(ctx, report.targetId);
  const earlier = await ctx.db
    .select({ ...getTableColumns(reports), state: reportState })
    .from(reports)
    .innerJoin(cases, eq(cases.id, reports.caseId))
    .where(and(eq(reports.reporterId, reporterId), ofTarget(report), not(reports.isOpening)))
    .orderBy(desc(reports.createdAt));
  const found = await gatherEvidence(ctx, reporterId, report);
  const gathering = found ? await findGatheringCase(ctx, report, found.authorId) : undefined;
  const repeat = earlier.find((each) => isRepeatOf(each, report, found, gathering));
  if (repeat) return readMyReport(ctx, reporterId, repeat.id);

  await requireWithinLimit(ctx, reporterId);
  const evidence = orRefuse(found);
  const item = await (gathering ? addReason(ctx, gathering, reason) : createCase(ctx, report, evidence, reason));
  // A member whose first attempt seemed to fail may add to the form and send it again under the same id.
  const id = report.id && !earlier.some((each) => each.id === report.id) ? report.id : randomUUID();
  const isReadable = (await asSeenBy(ctx, reporterId, report, evidence)).excerpt !== null;
  await storeReport(ctx, item, {
    id,
    reporterId,
    reason,
    detail: report.detail || null,
    title: isReadable ? titleOf(report.targetType, evidence) : null,
    snapshot: { ...evidence, screenshotUrls: photoUrls, session: await namedSession(ctx, reporterId, report) },
    counts: !earlier.some((each) => each.state === 'dismissed' && each.fingerprint === fingerprintOf(evidence)),
  });
  if (photoUrls.length > 0) await attachPhotos(ctx, reporterId, { kind: 'evidence', id: screenshotsOf(id) }, photoUrls);
  await dropHold(ctx, reporterId, report);
  // If this ends in a warning by name, no innocent member may have taken that name meanwhile.
  if (reason === 'scam' && evidence.nickname)
    await reserveNickname(ctx, evidence.nickname, { caseId: item.id, allowedUserId: item.authorId });

  await hideIfEnough(ctx, item);
  if (item !== gathering && isUrgent(reason)) await tellModerators(ctx, item, 'urgent', reporterId);
  await refreshQueue(ctx, item);
  ctx.live.refresh([reporterId], ['reports']);
  return readMyReport(ctx, reporterId, id);
}

/** A moderator opens the case of an item that they could report, or gets the one that it has. Returns its id. */
export async function openCase(ctx: Context, moderatorId: string, target: TargetInRoom): Promise<string> {
  await lockOn(ctx, target.targetId);
  const snapshot = orRefuse(await gatherEvidence(ctx, moderatorId, target));
  const existing = await findGatheringCase(ctx, target, snapshot.authorId);
  if (existing) return existing.id;
  const item = await createCase(ctx, target, snapshot, 'other');
  await storeReport(ctx, item, { reporterId: moderatorId, reason: 'other', snapshot, counts: false, isOpening: true });
  await refreshQueue(ctx, item);
  return item.id;
}
