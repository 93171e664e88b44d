import { billRoutes } from '@hanin/contract/bills';
import { handle, type Module } from '../../platform/module';
import { createBill, listBillableSessions, markShare } from './splitting';

/** A bill is a chat message, so the chat module stores, reports, exports and erases it. */
export const billsModule: Module = {
  name: 'bills',
  routes: [
    handle(billRoutes.sessions, async ({ ctx, viewer, params }) => ({
      items: await listBillableSessions(ctx, viewer.id, params.id),
    })),
    handle(billRoutes.create, ({ ctx, viewer, body }) => createBill(ctx, viewer.id, body)),
    handle(billRoutes.mark, ({ ctx, viewer, params, body }) => markShare(ctx, viewer.id, params, body.state)),
  ],
};
