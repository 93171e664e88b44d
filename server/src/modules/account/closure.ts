import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { endAllSignIns } from '../auth/sign-ins';
import { lockAccount } from '../members/account-locks';
import { scheduleCleanup } from '../members/cleanup';
import { users } from '../members/tables';

/** The values of a deleted account's row. The type makes sure that each new column of `users` gets a value here. */
const BLANK_MEMBER: Omit<typeof users.$inferSelect, 'id' | 'createdAt'> = {
  accountState: 'deleted',
  email: null,
  emailConfirmed: false,
  formerEmail: null,
  passwordHash: null,
  birthDate: null,
  gender: null,
  genderChangedAt: null,
  nickname: null,
  nicknameKey: null,
  photoUrl: null,
  bio: null,
  version: 1,
  hidden: false,
  language: 'ko',
  destinationIds: [],
  showsTrip: false,
  homeRegionId: '',
  currentRegionId: '',
  role: 'member',
  suspendedUntil: null,
  isErasingText: false,
  participationScore: 0,
  hostingScore: 0,
  ratingAvg: 0,
  ratingCount: 0,
  badges: [],
};

/** Blanks the account, which takes effect for readers at once. What grows with the account is cleaned up afterwards. */
export function closeAccount(ctx: Context, userId: string, choices: { eraseText: boolean }): Promise<void> {
  return ctx.transaction(async () => {
    await lockAccount(ctx, userId);
    // The strongest row lock also waits for a sign-in that is starting, and for a notification that is being stored.
    const { accountState } = singleRow(await ctx.db.select().from(users).where(eq(users.id, userId)).for('update'));
    if (accountState === 'deleted') return;
    const wasBanned = accountState === 'banned';
    // What a ban hid would show again as a deleted user's, so it is erased whatever the member chose.
    const eraseText = choices.eraseText || wasBanned;
    for (const module of ctx.modules) await module.closing?.(ctx, userId);
    await ctx.db
      .update(users)
      .set({ ...BLANK_MEMBER, isErasingText: eraseText })
      .where(eq(users.id, userId));
    await endAllSignIns(ctx, userId);
    await scheduleCleanup(ctx, { userId, accountState: 'deleted', erasure: { eraseText, wasBanned } });
  });
}
