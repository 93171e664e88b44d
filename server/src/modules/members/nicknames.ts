import { memberErrors } from '@hanin/contract/members';
import { foldText } from '@hanin/contract/text';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { keyedHash } from './keyed-hash';
import { formerNicknames, reservedNicknames, users } from './tables';

const hashOf = (ctx: Context, nickname: string): Promise<string> => keyedHash(ctx, `nickname ${foldText(nickname)}`);

/** The nickname that is stored, whether or not others are shown it. */
export async function nicknameOf(ctx: Context, userId: string): Promise<string | null> {
  return singleRow(await ctx.db.select({ nickname: users.nickname }).from(users).where(eq(users.id, userId))).nickname;
}

/** A reserved nickname is refused like a taken one, so that the refusal tells nothing about a case. */
export async function refuseReservedNickname(ctx: Context, userId: string, nickname: string): Promise<void> {
  const againstMember = and(
    eq(reservedNicknames.hash, await hashOf(ctx, nickname)),
    sql`${reservedNicknames.allowedUserId} is distinct from ${userId}`,
  );
  if ((await ctx.db.$count(reservedNicknames, againstMember)) > 0)
    throw new Refusal(memberErrors.nickname_taken, { field: 'nickname' });
}

export async function reserveNickname(
  ctx: Context,
  nickname: string,
  reservation: { caseId: string; allowedUserId: string | null },
): Promise<void> {
  await ctx.db
    .insert(reservedNicknames)
    .values({ ...reservation, hash: await hashOf(ctx, nickname) })
    .onConflictDoUpdate({
      target: [reservedNicknames.hash, reservedNicknames.caseId],
      // Of two reservations by one case, the stricter holds.
      set: { allowedUserId: null },
      setWhere: sql`excluded.allowed_user_id is null`,
    });
}

export async function releaseNicknames(ctx: Context, caseId: string): Promise<void> {
  await ctx.db.delete(reservedNicknames).where(eq(reservedNicknames.caseId, caseId));
}

/** Call it just before the member loses their present nickname. */
export async function rememberNickname(ctx: Context, userId: string, nickname: string): Promise<void> {
  await ctx.db
    .insert(formerNicknames)
    .values({ userId, nickname, nicknameKey: foldText(nickname), usedUntil: ctx.clock.now() });
}

/** Call it in the transaction that stores a member's new nickname, before the update. */
export async function prepareRename(ctx: Context, userId: string, wanted: string): Promise<void> {
  const present = await nicknameOf(ctx, userId);
  if (present === null || foldText(present) === foldText(wanted)) return;
  await refuseReservedNickname(ctx, userId, wanted);
  await rememberNickname(ctx, userId, present);
}

/** Oldest first. */
export function formerNicknamesOf(ctx: Context, userId: string): Promise<{ nickname: string; usedUntil: Date }[]> {
  return ctx.db
    .select()
    .from(formerNicknames)
    .where(eq(formerNicknames.userId, userId))
    .orderBy(formerNicknames.usedUntil);
}
