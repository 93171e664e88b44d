import { memberErrors, memberRoutes } from '@hanin/contract/members';
import { eq } from 'drizzle-orm';
import { handle, type Module } from '../../platform/module';
import { Refusal } from '../../platform/refusal';
import { readBareProfile } from './bare-profile';
import { awaitCleanups, resumeCleanups } from './cleanup';
import { updateProfile } from './profile';
import { readMe, readProfile } from './queries';
import { whereabouts } from './tables';

export const membersModule: Module = {
  name: 'members',
  routes: [
    handle(memberRoutes.me, ({ ctx, viewer }) => readMe(ctx, viewer.id)),
    handle(memberRoutes.update, async ({ ctx, viewer, body: { email, ...changes } }) => {
      if (email !== undefined && email !== (await readMe(ctx, viewer.id)).email) {
        throw new Refusal(memberErrors.email_needs_password, { field: 'email' });
      }
      await updateProfile(ctx, viewer, changes);
      return readMe(ctx, viewer.id);
    }),
    handle(
      memberRoutes.profile,
      async ({ ctx, viewer, params }) =>
        (await readBareProfile(ctx, viewer.id, params.id)) ?? readProfile(ctx, viewer.id, params.id),
    ),
  ],
  sweeps: [resumeCleanups],
  stop: awaitCleanups,
  async closing(ctx, userId) {
    await ctx.db.delete(whereabouts).where(eq(whereabouts.userId, userId));
  },
};
