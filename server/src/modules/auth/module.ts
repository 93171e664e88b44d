import { authErrors, authRoutes } from '@hanin/contract/auth';
import { DONE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { handle, type Module } from '../../platform/module';
import { Refusal } from '../../platform/refusal';
import { enrol } from '../members/enrolment';
import { users } from '../members/tables';
import { barIfBanned, barringKey, isBarred } from './barring';
import { hashPassword, signInWithPassword } from './passwords';
import { GUESS_RATE, SIGN_IN_RATE, SIGN_UP_RATE } from './rates';
import { endAllSignIns, endExpiredSignIns, endSignIns, renewSignIn, startSignIn } from './sign-ins';
import { signIns } from './tables';
import { signingKey } from './tokens';

export const authModule: Module = {
  name: 'auth',
  start: async (ctx) => void (await Promise.all([signingKey(ctx), barringKey(ctx)])),
  routes: [
    handle(
      authRoutes.signUp,
      async ({ ctx, body, language }) => {
        const credentials = { email: body.email, passwordHash: await hashPassword(body.password) };
        return ctx.transaction(async () => {
          const userId = await enrol(ctx, body, credentials, language);
          // Checked after the insert, which waits for a deletion that is freeing this address.
          if (await isBarred(ctx, body.email)) throw new Refusal(authErrors.email_taken, { field: 'email' });
          return startSignIn(ctx, userId);
        });
      },
      { rate: SIGN_UP_RATE },
    ),
    handle(
      authRoutes.signIn,
      async ({ ctx, body, request }) => {
        await ctx.limiter.consume(GUESS_RATE, `${request.ip} ${body.email}`);
        return signInWithPassword(ctx, body.email, body.password);
      },
      { rate: SIGN_IN_RATE },
    ),
    handle(authRoutes.renew, ({ ctx, viewer }) => renewSignIn(ctx, viewer.signInId)),
    handle(authRoutes.signOut, async ({ ctx, viewer }) => {
      await endSignIns(ctx, eq(signIns.id, viewer.signInId));
      return DONE;
    }),
    handle(authRoutes.signOutEverywhere, async ({ ctx, viewer }) => {
      await endAllSignIns(ctx, viewer.id);
      return DONE;
    }),
  ],
  sweeps: [endExpiredSignIns],
  async erase(ctx, userId) {
    const [user] = await ctx.db.select({ email: users.email }).from(users).where(eq(users.id, userId));
    if (user?.email) await barIfBanned(ctx, userId, user.email);
  },
};
