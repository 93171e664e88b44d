import { authRoutes } from '@hanin/contract/auth';
import { emailRoutes } from '@hanin/contract/emails';
import { DONE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { handle, type Module } from '../../platform/module';
import { barringKey } from '../members/keyed-hash';
import { users } from '../members/tables';
import { rememberIdentity } from './barring';
import { changeAddress, confirmAddress, readEmailStatus, sendClaimCode, sendCodeAgain } from './email-addresses';
import { dropExpiredCodes, forgetCode } from './email-codes';
import { requirePassword, signInWithPassword } from './passwords';
import { CLAIM_RATE, GUESS_RATE, SIGN_IN_RATE, SIGN_UP_RATE } from './rates';
import { endAllSignIns, endExpiredSignIns, endSignIns, renewSignIn } from './sign-ins';
import { signUpWithEmail } from './sign-up';
import { signIns } from './tables';
import { signingKey } from './tokens';

export const authModule: Module = {
  name: 'auth',
  start: async (ctx) => void (await Promise.all([signingKey(ctx), barringKey(ctx)])),
  routes: [
    handle(authRoutes.signUp, ({ ctx, body, language }) => signUpWithEmail(ctx, body, language), {
      rate: SIGN_UP_RATE,
    }),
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
    handle(emailRoutes.status, ({ ctx, viewer }) => readEmailStatus(ctx, viewer.id)),
    handle(
      emailRoutes.change,
      async ({ ctx, viewer, body, language }) => {
        await requirePassword(ctx, viewer.id, body.password);
        await changeAddress(ctx, viewer, body, language);
        return readEmailStatus(ctx, viewer.id);
      },
      { opensOwnTransaction: true },
    ),
    handle(
      emailRoutes.sendCode,
      async ({ ctx, viewer, language }) => {
        await sendCodeAgain(ctx, viewer, language);
        return readEmailStatus(ctx, viewer.id);
      },
      { opensOwnTransaction: true },
    ),
    handle(
      emailRoutes.confirm,
      async ({ ctx, viewer, body }) => {
        await confirmAddress(ctx, viewer, body.code);
        return readEmailStatus(ctx, viewer.id);
      },
      { opensOwnTransaction: true },
    ),
    handle(
      emailRoutes.claim,
      async ({ ctx, body, language }) => {
        await sendClaimCode(ctx, body.email, language);
        return DONE;
      },
      { rate: CLAIM_RATE },
    ),
  ],
  sweeps: [endExpiredSignIns, dropExpiredCodes],
  async closing(ctx, userId) {
    const [user] = await ctx.db.select({ email: users.email }).from(users).where(eq(users.id, userId));
    if (user?.email) await rememberIdentity(ctx, userId, user.email);
    await forgetCode(ctx, userId);
  },
};
