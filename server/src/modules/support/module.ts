import { supportRoutes } from '@hanin/contract/support';
import { done, handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { closeRequest, dropOldRequests, listRequests, storeRequest } from './requests';

const REQUEST_RATE: RateRule = { name: 'support-request', points: 10, seconds: 3600 };

export const supportModule: Module = {
  name: 'support',
  routes: [
    handle(supportRoutes.send, ({ ctx, body }) => storeRequest(ctx, body).then(done), { rate: REQUEST_RATE }),
    handle(supportRoutes.list, ({ ctx, query }) => listRequests(ctx, query)),
    handle(supportRoutes.close, ({ ctx, params }) => closeRequest(ctx, params.id).then(done)),
  ],
  sweeps: [dropOldRequests],
};
