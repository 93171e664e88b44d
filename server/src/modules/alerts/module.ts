import { alertRoutes } from '@hanin/contract/alerts';
import { handle, type Module } from '../../platform/module';
import { readAlerts } from './news';

export const alertsModule: Module = {
  name: 'alerts',
  routes: [
    handle(alertRoutes.check, ({ ctx, viewer, language, query }) =>
      readAlerts(ctx, viewer.id, language, new Date(query.since ?? 0)),
    ),
  ],
};
