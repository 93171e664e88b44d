import type { Case, CaseFile, CaseReport, moderationRoutes, QUEUES } from '@hanin/contract/moderation';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, desc, eq, getTableColumns, inArray, ne, not, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { pagedList } from '../../platform/lists';
import { ascending, descending, mapPage } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { signPhotoUrl } from '../media/photos';
import { blocks, users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { IN_FORCE } from './enforcement';
import { cases, moderationLog, reports, waits } from './tables';

type Queue = (typeof QUEUES)[number];

const PAST_CASES_SHOWN = 20;
const IN_QUEUE: Record<Queue, SQL> = {
  waiting: waits(cases.state),
  appeals: eq(cases.state, 'appealed'),
  closed: not(waits(cases.state)),
};
/** A moderator who could read a case about themselves would learn who reported them. */
const notAboutViewer = ne(cases.authorId, VIEWER);

type Filed = Pick<typeof reports.$inferSelect, 'id' | 'reason' | 'detail' | 'snapshot'> & { createdAt: Date | string };

/** The nesting keeps table names, which Drizzle drops from a select's outer level. */
const filedReports = sql<Filed[] | null>`(${sql`select json_agg(filed) from (
  select id, reason, detail, snapshot, created_at as "createdAt" from ${reports}
  where ${reports.caseId} = ${cases.id} order by created_at) filed`})`;

const {
  authorId: _author,
  suspendedUntil: _until,
  decidedAt: _decided,
  purgeAt: _purge,
  ...caseColumns
} = getTableColumns(cases);

const queueList = pagedList((db, filters: { queue: Queue; reason: boolean; targetType: boolean }) => ({
  select: db.select({ ...caseColumns, filed: filedReports }).from(cases),
  scope: [
    IN_QUEUE[filters.queue],
    filters.reason && eq(cases.reason, sql.placeholder('reason')),
    filters.targetType && eq(cases.targetType, sql.placeholder('targetType')),
  ],
  filters: [notAboutViewer],
  order: filters.queue === 'closed' ? descending(cases, 'queuedAt') : ascending(cases, 'rank'),
}));

function toEvidence(ctx: Context, { id, reason, detail, snapshot, createdAt }: Filed): z.input<typeof CaseReport> {
  return {
    id,
    reason,
    detail,
    createdAt: new Date(createdAt),
    snapshot: snapshot?.text ?? null,
    authorNickname: snapshot?.nickname ?? null,
    photoUrls: snapshot?.photoUrls.map((url) => signPhotoUrl(ctx, url)) ?? [],
    conversation:
      snapshot?.conversation?.map((line) => ({
        ...line,
        photoUrl: line.photoUrl && signPhotoUrl(ctx, line.photoUrl),
      })) ?? [],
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
    Object.assign(item, { reports: item.filed?.map((report) => toEvidence(ctx, report)) ?? [] }),
  );
}

/** How many of this reporter's reports, on any item, ended in one of the states. */
function recordOf(states: readonly string[]): SQL<number> {
  return sql<number>`(select count(*)::int from ${reports} theirs join ${cases} on ${cases.id} = theirs.case_id
    where theirs.reporter_id = ${users.id} and ${inArray(sql`${cases.state}`, states)})`;
}

export async function readCase(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof CaseFile>> {
  const item = orRefuse(
    (
      await ctx.db
        .select()
        .from(cases)
        .where(and(eq(cases.id, id), notAboutViewer))
        .execute({ viewerId })
    )[0],
  );
  const [author, blockedBy, pastCases, filed, log] = await Promise.all([
    ctx.db
      .select({ id: users.id, nickname: users.nickname, accountState: users.accountState })
      .from(users)
      .where(eq(users.id, item.authorId)),
    ctx.db.$count(blocks, eq(blocks.blockedId, item.authorId)),
    ctx.db
      .select()
      .from(cases)
      .where(and(eq(cases.authorId, item.authorId), ne(cases.id, id)))
      .orderBy(desc(cases.queuedAt))
      .limit(PAST_CASES_SHOWN),
    ctx.db
      .select({
        report: reports,
        reporter: {
          nickname: users.nickname,
          upheld: recordOf(IN_FORCE),
          dismissed: recordOf(['dismissed', 'reversed']),
        },
      })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.reporterId))
      .where(eq(reports.caseId, id))
      .orderBy(reports.createdAt),
    ctx.db
      .select({ ...getTableColumns(moderationLog), moderator: users.nickname })
      .from(moderationLog)
      .innerJoin(users, eq(users.id, moderationLog.moderatorId))
      .where(eq(moderationLog.caseId, id))
      .orderBy(moderationLog.createdAt),
  ]);
  return {
    ...item,
    author: { ...singleRow(author), blockedBy },
    pastCases,
    reports: filed.map(({ report, reporter }) => ({ ...toEvidence(ctx, report), reporter })),
    log,
    isOwn: filed.some(({ report }) => report.reporterId === viewerId),
  };
}
