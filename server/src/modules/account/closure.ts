import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { endAllSignIns } from '../auth/sign-ins';
import { isBanned } from '../members/account-state';
import { users } from '../members/tables';

/** Typed over every column but two, so that a new column of `users` has to be given its blank here. */
const BLANK_MEMBER: Omit<typeof users.$inferSelect, 'id' | 'createdAt'> = {
  accountState: 'deleted',
  email: null,
  emailConfirmed: false,
  formerEmail: null,
  passwordHash: null,
  birthDate: null,
  nickname: null,
  nicknameKey: null,
  photoUrl: null,
  bio: null,
  hidden: false,
  language: 'ko',
  status: 'traveller',
  homeRegionId: '',
  currentRegionId: '',
  role: 'member',
  suspendedUntil: null,
  participationScore: 0,
  hostingScore: 0,
  ratingAvg: 0,
  ratingCount: 0,
  badges: [],
};

/** All or nothing. The member's own row is blanked last, so every module still finds it whole. */
export function closeAccount(ctx: Context, userId: string, choices: { eraseText: boolean }): Promise<void> {
  return ctx.transaction(async () => {
    // First, so that a second request waits here for these rows.
    await endAllSignIns(ctx, userId);
    // What a ban hid would show again as a deleted user's, so it goes whatever the member chose.
    const eraseText = choices.eraseText || (await isBanned(ctx, userId));
    for (const module of ctx.modules) await module.withdraw?.(ctx, userId);
    for (const module of ctx.modules) await module.erase?.(ctx, userId, { eraseText });
    await ctx.db.update(users).set(BLANK_MEMBER).where(eq(users.id, userId));
  });
}
