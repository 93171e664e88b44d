import { healthRoutes } from '@hanin/contract/health';
import { DONE } from '@hanin/contract/route';
import { handle, type Module } from '../../platform/module';

export const healthModule: Module = {
  name: 'health',
  routes: [handle(healthRoutes.alive, () => DONE)],
};
