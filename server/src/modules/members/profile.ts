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
import { setPlanFor } from './current-plan';
import { genderChange } from './gender';
import { prepareRename } from './nicknames';
import { lockPlans } from './plans';
import { users } from './tables';
import { dropPlansAtHome, lockMember, recordWhereabouts } from './whereabouts';

type Changes = z.output<typeof ProfileChanges>;

/** These are not edits of the profile: a suspended member may change them, and the profile's version stays. */
const PREFERENCES = ['currentRegionId', 'language', 'showsTrip'];

export function refuseTakenNickname(error: unknown): never {
  throw violates(error, 'users_nickname') ? new Refusal(memberErrors.nickname_taken, { field: 'nickname' }) : error;
}

export async function updateProfile(ctx: Context, viewer: Viewer, changes: Changes): Promise<void> {
  const fields = Object.keys(changes).filter((field) => field !== 'version');
  if (fields.length === 0) return;
  const isEdit = fields.some((field) => !PREFERENCES.includes(field));
  if (isEdit && viewer.accountState === 'suspended') throw new Refusal(commonErrors.suspended);
  if (changes.homeRegionId) regionOf(changes.homeRegionId, 'homeRegionId');
  if (changes.currentRegionId) regionOf(changes.currentRegionId, 'currentRegionId');

  await ctx.transaction(async () => {
    await lockPlans(ctx, viewer.id);
    const before = await lockMember(ctx, viewer.id);
    const version = nextVersion(before, changes);
    const { homeRegionId = before.homeRegionId, currentRegionId: planRegionId = before.currentRegionId } = changes;
    // A member is a resident only at home, so that status takes them there, unless they also chose another region.
    const goesHome = changes.status === 'resident' && planRegionId === before.currentRegionId;
    const currentRegionId = goesHome ? homeRegionId : planRegionId;
    await recordWhereabouts(ctx, before, { homeRegionId, currentRegionId });
    if (changes.nickname) await prepareRename(ctx, viewer.id, changes.nickname);
    const { status, trip, moveMonth, gender, ...columns } = changes;
    await ctx.db
      .update(users)
      .set({
        ...columns,
        ...genderChange(ctx.clock.now(), before, gender),
        currentRegionId,
        nicknameKey: changes.nickname && foldText(changes.nickname),
        version: isEdit ? version : undefined,
      })
      .where(eq(users.id, viewer.id))
      .catch(refuseTakenNickname);
    if (homeRegionId !== before.homeRegionId) await dropPlansAtHome(ctx, viewer.id, homeRegionId);
    await setPlanFor(ctx, viewer.id, planRegionId, { status, trip, moveMonth });
    for (const module of ctx.modules) await module.profileChanged?.(ctx, viewer.id, changes);
    announceMemberChange(ctx, viewer.id);
  });
}
