import { commonErrors } from '@hanin/contract/errors';
import { memberErrors, type ProfileChanges } from '@hanin/contract/members';
import { foldText } from '@hanin/contract/text';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { Refusal } from '../../platform/refusal';
import { regionOf } from '../regions/catalogue';
import { announceMemberChange } from './account-state';
import { users } from './tables';
import { recordWhereabouts } from './whereabouts';

type Changes = z.output<typeof ProfileChanges>;

/** Choosing what to read is not an edit that others see as content. */
const ALLOWED_WHILE_SUSPENDED = ['currentRegionId', 'language'];

export function refuseTakenNickname(error: unknown): never {
  throw violates(error, 'users_nickname') ? new Refusal(memberErrors.nickname_taken, { field: 'nickname' }) : error;
}

export async function updateProfile(ctx: Context, viewer: Viewer, changes: Changes): Promise<void> {
  const fields = Object.keys(changes);
  if (fields.length === 0) return;
  if (viewer.accountState === 'suspended' && fields.some((field) => !ALLOWED_WHILE_SUSPENDED.includes(field))) {
    throw new Refusal(commonErrors.suspended);
  }
  if (changes.homeRegionId) regionOf(changes.homeRegionId, 'homeRegionId');
  if (changes.currentRegionId) regionOf(changes.currentRegionId, 'currentRegionId');

  await ctx.transaction(async () => {
    await recordWhereabouts(ctx, viewer.id, changes);
    const { trip, moveMonth, ...columns } = changes;
    if (Object.keys(columns).length > 0) {
      await ctx.db
        .update(users)
        .set({ ...columns, nicknameKey: changes.nickname && foldText(changes.nickname) })
        .where(eq(users.id, viewer.id))
        .catch(refuseTakenNickname);
    }
    for (const module of ctx.modules) await module.profileChanged?.(ctx, viewer.id, changes);
    announceMemberChange(ctx, viewer.id);
  });
}
