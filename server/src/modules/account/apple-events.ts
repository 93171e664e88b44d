import { DONE } from '@hanin/contract/route';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/refusal';
import { SIGN_IN_RATE } from '../auth/rates';
import { endAllSignIns } from '../auth/sign-ins';
import { readAppleNotification } from '../social/apple-notifications';
import { providersOf } from '../social/providers';
import { closeAccount } from './closure';

const Notification = z.object({ payload: z.string() });
/** Apple has used both spellings. */
const APPLE_ACCOUNT_DELETED = ['account-delete', 'account-deleted'];

/** Takes Apple's server-to-server notifications about the people who sign in with it. */
export function registerAppleEvents(http: FastifyInstance, ctx: Context): void {
  if (!providersOf(ctx).has('apple')) return;
  http.post('/api/social/apple/notifications', { schema: { hide: true } }, async ({ body, ip }) => {
    await ctx.limiter.consume(SIGN_IN_RATE, ip);
    const event = await readAppleNotification(ctx, parseInput(Notification, body, 'en').payload);
    if (event?.type === 'consent-revoked') await endAllSignIns(ctx, event.userId);
    // Nobody can sign in to this account again, so its member could never delete it themselves.
    if (event && APPLE_ACCOUNT_DELETED.includes(event.type))
      await closeAccount(ctx, event.userId, { eraseText: false });
    return DONE;
  });
}
