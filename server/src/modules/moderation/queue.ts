import type { Case, CaseReport, moderationRoutes, QUEUES } from '@hanin/contract/moderation';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, count, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { pagedList } from '../../platform/lists';
import { ascending, descending, mapPage } from '../../platform/paging';
import { signPhotoUrl } from '../media/photos';
import { VIEWER } from '../members/visibility';
import { cases, reports, waits } from './tables';

type Queue = (typeof QUEUES)[number];

const WAITING_COUNTED = 1000;
const IN_QUEUE: Record<Queue, SQL> = {
  waiting: waits(cases.state),
  appeals: eq(cases.state, 'appealed'),
  closed: not(waits(cases.state)),
};
/** A moderator who could read a case about themselves would learn who reported them. */
const notAboutViewer = ne(cases.authorId, VIEWER);

type Filed = Pick<typeof reports.$inferSelect, 'id' | 'reason' | 'detail' | 'snapshot' | 'isOpening'> & {
  createdAt: Date | string;
};

/** The nesting keeps table names, which Drizzle drops from a select's outer level. */
const filedReports = sql<Filed[] | null>`(${sql`select json_agg(filed) from (
  select id, reason, detail, snapshot, is_opening as "isOpening", created_at as "createdAt" from ${reports}
  where ${reports.caseId} = ${cases.id} order by created_at) filed`})`;

const queueList = pagedList((db, filters: { queue: Queue; reason: boolean; targetType: boolean }) => {
  const { id, targetType, targetId, title, state, reason, action, autoHidden, appeal, queuedAt, rank } = cases;
  const columns = { id, targetType, targetId, title, state, reason, action, autoHidden, appeal, queuedAt, rank };
  const select = db.select({ ...columns, filed: filedReports }).from(cases);
  const chosen = [
    IN_QUEUE[filters.queue],
    filters.reason && eq(reason, sql.placeholder('reason')),
    filters.targetType && eq(targetType, sql.placeholder('targetType')),
  ];
  if (filters.queue !== 'closed')
    return { select, scope: chosen, filters: [notAboutViewer], order: ascending(cases, 'rank') };
  return {
    select,
    scope: [],
    filters: [...chosen, notAboutViewer],
    fewPassIn: cases,
    order: descending(cases, 'queuedAt'),
  };
});

export function toCaseReport(ctx: Context, filed: Filed): z.input<typeof CaseReport> {
  const { id, reason, detail, snapshot, isOpening, createdAt } = filed;
  const sign = (url: string): string => signPhotoUrl(ctx, url);
  return {
    id,
    reason,
    detail,
    isOpening,
    createdAt: new Date(createdAt),
    snapshot: snapshot?.text ?? null,
    authorNickname: snapshot?.nickname ?? null,
    photoUrls: snapshot?.photoUrls.map(sign) ?? [],
    screenshotUrls: snapshot?.screenshotUrls?.map(sign) ?? [],
    session: snapshot?.session ? { ...snapshot.session, at: new Date(snapshot.session.at) } : null,
    conversation:
      snapshot?.conversation?.map((line) => ({ ...line, photoUrl: line.photoUrl && sign(line.photoUrl) })) ?? [],
  };
}

export async function listCases(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof moderationRoutes.queue>['query'],
): Promise<Page<z.input<typeof Case>>> {
  const { queue, reason, targetType } = query;
  const filters = { queue, reason: !!reason, targetType: !!targetType };
  return mapPage(await queueList(ctx, query, { viewerId, reason, targetType }, filters), (item) =>
    Object.assign(item, { reports: item.filed?.map((report) => toCaseReport(ctx, report)) ?? [] }),
  );
}

const waitingQuery = prepared((db) =>
  db
    .select({ count: count() })
    .from(
      db
        .select({ id: cases.id })
        .from(cases)
        .where(and(IN_QUEUE.waiting, notAboutViewer))
        .orderBy(cases.rank, cases.id)
        .limit(WAITING_COUNTED)
        .as('waiting'),
    ),
);

export async function countWaiting(ctx: Context, viewerId: string): Promise<{ count: number }> {
  return singleRow(await waitingQuery(ctx).execute({ viewerId }));
}
