import { memberErrors, memberRoutes } from '@hanin/contract/members';
import { destinationRoutes, tripRoutes } from '@hanin/contract/plans';
import { eq } from 'drizzle-orm';
import { done, handle, type Module } from '../../platform/module';
import { wholePage } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { readBareProfile } from './bare-profile';
import { awaitCleanups, resumeCleanups } from './cleanup';
import { removeDestination, saveDestination } from './destinations';
import { readPlans } from './plans';
import { updateProfile } from './profile';
import { readMe, readProfile } from './queries';
import { destinations, trips, whereabouts } from './tables';
import { addTrip, changeTrip, forgetPastTrips, removeTrip } from './trips';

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
    handle(tripRoutes.list, async ({ ctx, viewer }) => wholePage((await readPlans(ctx, viewer.id)).trips)),
    handle(tripRoutes.create, ({ ctx, viewer, body }) => addTrip(ctx, viewer.id, body)),
    handle(tripRoutes.update, ({ ctx, viewer, params, body }) => changeTrip(ctx, viewer.id, params.id, body)),
    handle(tripRoutes.remove, ({ ctx, viewer, params }) => removeTrip(ctx, viewer.id, params.id).then(done)),
    handle(destinationRoutes.list, async ({ ctx, viewer }) =>
      wholePage((await readPlans(ctx, viewer.id)).destinations),
    ),
    handle(destinationRoutes.save, ({ ctx, viewer, params, body }) =>
      saveDestination(ctx, viewer.id, params.regionId, body),
    ),
    handle(destinationRoutes.remove, ({ ctx, viewer, params }) =>
      removeDestination(ctx, viewer.id, params.regionId).then(done),
    ),
  ],
  sweeps: [resumeCleanups, forgetPastTrips],
  stop: awaitCleanups,
  async closing(ctx, userId) {
    for (const table of [whereabouts, trips, destinations]) await ctx.db.delete(table).where(eq(table.userId, userId));
  },
};
