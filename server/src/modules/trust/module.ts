import { trustRoutes } from '@hanin/contract/trust';
import { singleRow } from '../../platform/database/rows';
import { handle, type Module } from '../../platform/module';
import { eraseTrust, exportTrust } from './member-data';
import { listPrompts, promptAfterSessions } from './prompts';
import { rateHost, ratingContent } from './ratings';
import { readRecords } from './scores';
import { markNoShow, readSession } from './sessions';

export const trustModule: Module = {
  name: 'trust',
  routes: [
    handle(trustRoutes.rate, ({ ctx, viewer, body }) => rateHost(ctx, viewer.id, body)),
    handle(trustRoutes.prompts, ({ ctx, viewer, query }) => listPrompts(ctx, viewer.id, query.meetupId)),
    handle(trustRoutes.session, ({ ctx, viewer, params }) => readSession(ctx, viewer.id, params.id)),
    handle(trustRoutes.markNoShow, async ({ ctx, viewer, params, body }) => {
      await markNoShow(ctx, viewer.id, params, body.noShow);
      return readSession(ctx, viewer.id, params.id);
    }),
    handle(trustRoutes.record, async ({ ctx, viewer }) => singleRow(await readRecords(ctx, [viewer.id]))),
  ],
  sweeps: [promptAfterSessions],
  content: [ratingContent],
  erase: eraseTrust,
  exportData: exportTrust,
};
