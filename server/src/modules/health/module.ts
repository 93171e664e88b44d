import { commonErrors } from '@hanin/contract/errors';
import { healthRoutes } from '@hanin/contract/health';
import { DONE } from '@hanin/contract/route';
import { sql } from 'drizzle-orm';
import { handle, type Module } from '../../platform/module';
import { Refusal } from '../../platform/refusal';

export const healthModule: Module = {
  name: 'health',
  routes: [
    handle(healthRoutes.alive, () => DONE),
    handle(healthRoutes.ready, async ({ ctx }) => {
      if (!ctx.cluster.isLinked()) throw new Refusal(commonErrors.unavailable);
      await ctx.db.execute(sql`select 1`);
      return DONE;
    }),
  ],
};
