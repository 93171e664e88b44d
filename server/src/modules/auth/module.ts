import { authRoutes } from '@hanin/contract/auth';
import { DONE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { enrol } from '../members/enrolment';
import { hashPassword, memberWithPassword } from './passwords';
import { endExpiredSignIns, endSignIns, renewSignIn, startSignIn } from './sign-ins';
import { signIns } from './tables';
import { signingKey } from './tokens';

// Per address, with room for 50 people and their typos on one café network.
const SIGN_UP_RATE: RateRule = { name: 'sign-up', points: 200, seconds: 3600 };
const SIGN_IN_RATE: RateRule = { name: 'sign-in', points: 300, seconds: 600 };
// Per address and account together, so that a stranger elsewhere cannot lock a member out.
const GUESS_RATE: RateRule = { name: 'guess', points: 10, seconds: 600 };

export const authModule: Module = {
  name: 'auth',
  start: async (ctx) => void (await signingKey(ctx)),
  routes: [
    handle(
      authRoutes.signUp,
      async ({ ctx, body, language }) => {
        const credentials = { email: body.email, passwordHash: await hashPassword(body.password) };
        return ctx.transaction(async () => startSignIn(ctx, await enrol(ctx, body, credentials, language)));
      },
      { rate: SIGN_UP_RATE },
    ),
    handle(
      authRoutes.signIn,
      async ({ ctx, body, request }) => {
        await ctx.limiter.consume(GUESS_RATE, `${request.ip} ${body.email}`);
        return startSignIn(ctx, await memberWithPassword(ctx, body.email, body.password));
      },
      { rate: SIGN_IN_RATE },
    ),
    handle(authRoutes.renew, ({ ctx, viewer }) => renewSignIn(ctx, viewer.signInId)),
    handle(authRoutes.signOut, async ({ ctx, viewer }) => {
      await endSignIns(ctx, eq(signIns.id, viewer.signInId));
      return DONE;
    }),
  ],
  sweeps: [endExpiredSignIns],
};
