import type { Page } from '@hanin/contract/route';
import type { Report } from '@hanin/contract/safety';
import { eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { pagedList } from '../../platform/lists';
import { descending, type Paging } from '../../platform/paging';
import { keptSenders, roomMembers } from '../chat/tables';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { cases, reports, sanctionIsInForce, waits } from './tables';

export type ReportRow = z.input<typeof Report>;

/** What came of a report, for a query that joins its case. */
export const reportState = sql<ReportRow['state']>`case
  when ${waits(cases.state)} and not ${reports.isAnswered} then 'open'
  when ${sanctionIsInForce} then 'actioned'
  else 'dismissed' end`;

const unlessAuthorIsGone = (column: SQLWrapper): SQL<string | null> =>
  sql`case when ${users.accountState} not in ('banned', 'deleted') then ${column} end`;

const savedRoomId = sql<string | null>`(select ${roomMembers.roomId} from ${keptSenders}
  join ${roomMembers} on ${roomMembers.peerId} = ${keptSenders.userId} and ${roomMembers.userId} = ${reports.reporterId}
  where ${keptSenders.userId} = ${cases.authorId} and ${keptSenders.savableUntil} > ${sql.placeholder('now')})`;

const myReports = pagedList((db, isOne: boolean) => ({
  select: db
    .select({
      id: reports.id,
      targetType: cases.targetType,
      targetId: cases.targetId,
      nickname: unlessAuthorIsGone(users.nickname),
      title: unlessAuthorIsGone(reports.title),
      reason: reports.reason,
      detail: reports.detail,
      state: reportState,
      action: sql<ReportRow['action']>`case when ${reportState} = 'actioned' then ${cases.action} end`,
      savedRoomId,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .innerJoin(cases, eq(cases.id, reports.caseId))
    .innerJoin(users, eq(users.id, cases.authorId)),
  scope: [eq(reports.reporterId, VIEWER), isOne && eq(reports.id, sql.placeholder('id'))],
  filters: [not(reports.isOpening)],
  order: descending(reports, 'createdAt'),
}));

export function listMyReports(ctx: Context, viewerId: string, paging: Paging): Promise<Page<ReportRow>> {
  return myReports(ctx, paging, { viewerId, now: ctx.clock.now() }, false);
}

export async function readMyReport(ctx: Context, viewerId: string, id: string): Promise<ReportRow> {
  return singleRow((await myReports(ctx, { limit: 1 }, { viewerId, id, now: ctx.clock.now() }, true)).items);
}
