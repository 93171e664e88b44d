import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { announceMemberChange } from './account-state';
import { users, whereabouts } from './tables';

/** Leaves the row as a nameless sender of what the member wrote. */
export async function eraseMember(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(users)
    .set({
      accountState: 'deleted',
      suspendedUntil: null,
      role: 'member',
      email: null,
      passwordHash: null,
      birthDate: null,
      nickname: null,
      nicknameKey: null,
      photoUrl: null,
      bio: null,
      status: 'resident',
      homeRegionId: '',
      currentRegionId: '',
    })
    .where(eq(users.id, userId));
  await ctx.db.delete(whereabouts).where(eq(whereabouts.userId, userId));
  announceMemberChange(ctx, userId);
}
