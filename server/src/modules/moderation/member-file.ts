import { typesWith } from '@hanin/contract/content';
import type { Account, MemberFile } from '@hanin/contract/moderation';
import { foldText } from '@hanin/contract/text';
import { and, desc, eq, isNull, ne, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import { kindOf, type DatedCard } from '../../platform/content';
import type { Context } from '../../platform/context';
import { FIRST_ID } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { meetups } from '../meetups/tables';
import { accountStateAt } from '../members/account-state';
import { formerNicknamesOf } from '../members/nicknames';
import { blocks, formerNicknames, users } from '../members/tables';
import { cases, sanctionIsInForce, type CaseRow } from './tables';

const SHOWN = 20;
/** Public content is read as nobody, so that a member cannot hide it from a moderator by blocking them. */
const NOBODY = FIRST_ID;

const accountColumns = {
  id: users.id,
  nickname: users.nickname,
  accountState: users.accountState,
  suspendedUntil: users.suspendedUntil,
  createdAt: users.createdAt,
};

export async function readAuthor(
  ctx: Context,
  userId: string,
): Promise<z.input<typeof Account> & { blockedBy: number; suspendedUntil: Date | null }> {
  const account = orRefuse((await ctx.db.select(accountColumns).from(users).where(eq(users.id, userId)))[0]);
  const blockedBy = await ctx.db.$count(blocks, eq(blocks.blockedId, userId));
  return { ...account, accountState: accountStateAt(ctx.clock.now(), account), blockedBy };
}

export function latestCasesAbout(ctx: Context, userId: string): Promise<CaseRow[]> {
  return ctx.db.select().from(cases).where(eq(cases.authorId, userId)).orderBy(desc(cases.queuedAt)).limit(SHOWN);
}

export function findMembers(ctx: Context, viewerId: string, q: string): Promise<z.input<typeof Account>[]> {
  const holdsQuery = (key: SQLWrapper): SQL => sql`strpos(${key}, ${foldText(q)}) > 0`;
  const renamed = ctx.db
    .select({ id: formerNicknames.userId })
    .from(formerNicknames)
    .where(holdsQuery(formerNicknames.nicknameKey));
  const shortestFirst = [sql`length(${users.nicknameKey})`, users.nicknameKey];
  // This reads only the index of nicknames, which is far smaller than the table. The extra one may be the viewer's.
  const named = ctx.db
    .select({ key: users.nicknameKey })
    .from(users)
    .where(holdsQuery(users.nicknameKey))
    .orderBy(...shortestFirst)
    .limit(SHOWN + 1);
  const isFound = or(sql`${users.nicknameKey} = any(array(${named}))`, sql`${users.id} = any(array(${renamed}))`);
  return ctx.db
    .select(accountColumns)
    .from(users)
    .where(and(ne(users.id, viewerId), isFound))
    .orderBy(...shortestFirst)
    .limit(SHOWN);
}

async function recentContent(ctx: Context, authorId: string): Promise<DatedCard[]> {
  const hosted = await ctx.db
    .select({ id: meetups.id, regionId: meetups.regionId, at: meetups.createdAt })
    .from(meetups)
    .where(and(eq(meetups.hostId, authorId), not(meetups.unlisted)))
    .orderBy(desc(meetups.startAt))
    .limit(SHOWN);
  const cards = await kindOf(ctx, 'meetup').cards(
    ctx,
    NOBODY,
    hosted.map(({ id }) => id),
  );
  const content = hosted.flatMap((meetup) =>
    cards.filter(({ id }) => id === meetup.id).map((card) => ({ ...meetup, ...card })),
  );
  for (const type of typesWith('profile'))
    content.push(...(await kindOf(ctx, type).byAuthor(ctx, NOBODY, { authorId, limit: SHOWN })).items);
  return content.sort((a, b) => b.at.getTime() - a.at.getTime()).slice(0, SHOWN);
}

/** A moderator has no file on themselves, since it lists cases. */
export async function readMemberFile(
  ctx: Context,
  viewerId: string,
  userId: string,
): Promise<z.input<typeof MemberFile>> {
  const about = eq(cases.authorId, userId);
  return {
    ...(await readAuthor(ctx, orRefuse(userId === viewerId ? null : userId))),
    formerNicknames: [...new Set((await formerNicknamesOf(ctx, userId)).map(({ nickname }) => nickname))].slice(-SHOWN),
    caseCount: await ctx.db.$count(cases, about),
    sanctionCount: await ctx.db.$count(cases, and(about, sanctionIsInForce, isNull(cases.closedWithId))),
    cases: await latestCasesAbout(ctx, userId),
    content: await recentContent(ctx, userId),
  };
}
