import type { CaseFile } from '@hanin/contract/moderation';
import { and, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { orRefuse } from '../../platform/refusal';
import { signPhotoUrl } from '../media/photos';
import { users } from '../members/tables';
import { findCase, fingerprintOf } from './cases';
import { latestCasesAbout, readAuthor } from './member-file';
import { toCaseReport } from './queue';
import { currentItem } from './snapshots';
import { cases, moderationLog, reports, sanctionIsInForce, waits } from './tables';

/** How many of the other cases that this reporter has reported ended in this way. */
function recordOf(outcome: SQL): SQL<number> {
  return sql<number>`(select count(distinct ${cases.id})::int from ${reports} theirs join ${cases} on ${cases.id} = theirs.case_id
    where theirs.reporter_id = ${users.id} and theirs.case_id <> ${reports.caseId} and not theirs.is_opening and ${outcome})`;
}

/** A null `viewerId` is the operator, who sees every case. A moderator never sees one about themselves. */
export async function readCase(ctx: Context, viewerId: string | null, id: string): Promise<z.input<typeof CaseFile>> {
  const found = await findCase(ctx, id);
  const item = orRefuse(found.authorId === viewerId ? null : found);
  const isOther = ne(cases.id, id);
  const [author, current, latestCases, otherOpenCases, [next], filed, log] = await Promise.all([
    readAuthor(ctx, item.authorId),
    currentItem(ctx, item),
    latestCasesAbout(ctx, item.authorId),
    ctx.db.$count(cases, and(eq(cases.authorId, item.authorId), eq(cases.state, 'open'), isOther)),
    ctx.db
      .select({ id: cases.id })
      .from(cases)
      .where(and(waits(cases.state), isOther, viewerId ? ne(cases.authorId, viewerId) : undefined))
      .orderBy(cases.rank, cases.id)
      .limit(1),
    ctx.db
      .select({
        report: reports,
        reporter: {
          nickname: users.nickname,
          upheld: recordOf(sanctionIsInForce),
          dismissed: recordOf(inArray(cases.state, ['dismissed', 'reversed'])),
        },
      })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.reporterId))
      .where(eq(reports.caseId, id))
      .orderBy(reports.createdAt),
    ctx.db
      .select({ ...getTableColumns(moderationLog), moderator: users.nickname })
      .from(moderationLog)
      .leftJoin(users, eq(users.id, moderationLog.moderatorId))
      .where(eq(moderationLog.caseId, id))
      .orderBy(moderationLog.createdAt),
  ]);
  return {
    ...item,
    author,
    current: current && {
      text: current.text,
      photoUrls: current.photoUrls.map((url) => signPhotoUrl(ctx, url)),
      fingerprint: fingerprintOf(current),
      isChanged: filed.some(({ report }) => report.fingerprint !== fingerprintOf(current)),
    },
    pastCases: latestCases.filter((other) => other.id !== id),
    otherOpenCases,
    nextCaseId: next?.id ?? null,
    reports: filed.map(({ report, reporter }) => ({ ...toCaseReport(ctx, report), reporter })),
    log: log.map((entry) => ({ ...entry, byOperator: entry.moderatorId === null })),
    isOwn: filed.some(({ report }) => report.reporterId === viewerId),
  };
}
