import { socialRoutes } from '@hanin/contract/social';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { handle, type Module } from '../../platform/module';
import { SIGN_IN_RATE, SIGN_UP_RATE } from '../auth/rates';
import { dropAbandonedAttempts, finishAttempt, startAttempt } from './attempts';
import { eraseIdentities, exportIdentities, signInWithCode, signUpWithCode } from './identities';
import { callbackPath } from './openid';
import { appSchemeOf, kakaoAdminOf, providersOf } from './providers';
import { sendDueUnlinks } from './unlinking';

/** A provider sends the browser back with its answer in the query or, as Apple does, in a form. */
function registerCallbacks(http: FastifyInstance, ctx: Context): void {
  http.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  for (const provider of providersOf(ctx).keys()) {
    http.route({
      method: ['GET', 'POST'],
      url: callbackPath(provider),
      exposeHeadRoute: false,
      schema: { hide: true },
      async handler({ body, ip, url }, reply) {
        await ctx.limiter.consume(SIGN_IN_RATE, ip);
        const answer = new URLSearchParams(typeof body === 'string' ? body : new URL(url, ctx.publicUrl).search);
        return reply.header('cache-control', 'no-store').redirect(await finishAttempt(ctx, provider, answer), 303);
      },
    });
  }
}

export const socialModule: Module = {
  name: 'social',
  start(ctx) {
    providersOf(ctx);
    appSchemeOf(ctx);
    kakaoAdminOf(ctx);
  },
  routes: [
    handle(socialRoutes.start, async ({ ctx, body }) => ({ url: await startAttempt(ctx, body) }), {
      rate: SIGN_IN_RATE,
    }),
    handle(socialRoutes.signIn, async ({ ctx, body }) => ({ signedIn: await signInWithCode(ctx, body) }), {
      rate: SIGN_IN_RATE,
    }),
    handle(socialRoutes.signUp, ({ ctx, body, language }) => signUpWithCode(ctx, body, language), {
      rate: SIGN_UP_RATE,
    }),
  ],
  async pages(http, ctx) {
    await http.register(async (scope) => registerCallbacks(scope, ctx));
  },
  sweeps: [dropAbandonedAttempts, sendDueUnlinks],
  closing: eraseIdentities,
  exportData: exportIdentities,
};
