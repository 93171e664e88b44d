import { commonErrors } from '@hanin/contract/errors';
import { memberErrors, type ProfileChanges } from '@hanin/contract/members';
import { foldText } from '@hanin/contract/text';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { regionOf } from '../regions/catalogue';
import { announceMemberChange } from './account-state';
import { prepareRename } from './nicknames';
import { users } from './tables';
import { lockMember, recordWhereabouts } from './whereabouts';

type Changes = z.output<typeof ProfileChanges>;

/** Choosing what to read is not an edit: a suspended member may do it, and the profile's version stays. */
const READING_CHOICES = ['currentRegionId', 'language'];

export function refuseTakenNickname(error: unknown): never {
  throw violates(error, 'users_nickname') ? new Refusal(memberErrors.nickname_taken, { field: 'nickname' }) : error;
}

export async function updateProfile(ctx: Context, viewer: Viewer, changes: Changes): Promise<void> {
  const fields = Object.keys(changes).filter((field) => field !== 'version');
  if (fields.length === 0) return;
  const isEdit = fields.some((field) => !READING_CHOICES.includes(field));
  if (isEdit && viewer.accountState === 'suspended') throw new Refusal(commonErrors.suspended);
  if (changes.homeRegionId) regionOf(changes.homeRegionId, 'homeRegionId');
  if (changes.currentRegionId) regionOf(changes.currentRegionId, 'currentRegionId');

  await ctx.transaction(async () => {
    const version = nextVersion(await lockMember(ctx, viewer.id), changes);
    await recordWhereabouts(ctx, viewer.id, changes);
    if (changes.nickname) await prepareRename(ctx, viewer.id, changes.nickname);
    const { trip, moveMonth, ...columns } = changes;
    await ctx.db
      .update(users)
      .set({
        ...columns,
        nicknameKey: changes.nickname && foldText(changes.nickname),
        version: isEdit ? version : undefined,
      })
      .where(eq(users.id, viewer.id))
      .catch(refuseTakenNickname);
    for (const module of ctx.modules) await module.profileChanged?.(ctx, viewer.id, changes);
    announceMemberChange(ctx, viewer.id);
  });
}
