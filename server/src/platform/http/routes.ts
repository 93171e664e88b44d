import { Readable } from 'node:stream';
import { ErrorBody } from '@hanin/contract/errors';
import { resourceOf, type Route } from '@hanin/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireAccess, type Authenticator, type Viewer } from '../access';
import { compiled } from '../compiled';
import type { Context } from '../context';
import type { RouteHandler } from '../module';
import { PUBLIC_READ_RATE, READ_RATE, STRANGER_RATE, WRITE_RATE, type RateRule } from '../rate-limit';
import { parseInput } from '../refusal';
import { takingTurns } from '../turns';
import { languageOf } from './language';

/** A member's further reads wait, so that a burst of them never fills the queue for the database's connections. */
export const READS_AT_ONCE = 6;
const inTurn = takingTurns(READS_AT_ONCE);

function defaultRate({ method, access }: Route): RateRule {
  if (method !== 'GET') return WRITE_RATE;
  return access === 'public' ? PUBLIC_READ_RATE : READ_RATE;
}

/**
 * Checks the request rate and then access. The rate check uses the cached member, so that a flood of requests never
 * reaches the database.
 */
async function admit(
  ctx: Context,
  authenticator: Authenticator,
  { route, rate = defaultRate(route) }: RouteHandler,
  request: FastifyRequest,
): Promise<Viewer | null> {
  if (route.access === 'public') {
    await ctx.limiter.consume(rate, request.ip);
    return null;
  }
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const signInId = token && (await authenticator.signInOf(token));
  const known = signInId ? await authenticator.viewerOf(signInId, false) : null;
  await (known ? ctx.limiter.consume(rate, known.id) : ctx.limiter.consume(STRANGER_RATE, request.ip));
  // A member's ordinary write is checked again inside its transaction.
  const mustBeFresh = route.access !== 'read' && route.access !== 'write';
  return requireAccess(route.access, known && mustBeFresh ? await authenticator.viewerOf(known.signInId, true) : known);
}

async function checkPublicText(ctx: Context, names: readonly string[], body: unknown): Promise<void> {
  const texts = Object.entries(body as object).filter(
    ([name, value]) => names.includes(name) && typeof value === 'string',
  );
  for (const module of ctx.modules) await module.checkPublicText?.(ctx, Object.fromEntries(texts));
}

export function registerRoute(
  http: FastifyInstance,
  ctx: Context,
  authenticator: Authenticator,
  handler: RouteHandler,
): void {
  const { route } = handler;
  if (!route.access) throw new Error(`${route.method} ${route.path} declares no access level`);
  const status = route.status ?? 200;
  // A phone checks for alerts and renews its token while the app is closed.
  const isFromOpenApp = !['alerts', 'auth'].includes(resourceOf(route));

  http.route({
    method: route.method,
    url: `/api${route.path}`,
    // Only the OpenAPI document uses these schemas. The handler parses the input itself, after checking access.
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}`,
      tags: [resourceOf(route)],
      security: route.access === 'public' ? [] : [{ token: [] }],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { [status]: route.response, default: ErrorBody },
    },
    async handler(request, reply) {
      const viewer = await admit(ctx, authenticator, handler, request);
      if (viewer && isFromOpenApp) for (const module of ctx.modules) module.memberSeen?.(ctx, viewer.id);
      const language = languageOf(request.headers['accept-language']);
      const params = route.params && parseInput(route.params, request.params, language);
      const query = route.query && parseInput(route.query, request.query, language);
      const body = route.body && parseInput(route.body, request.body ?? {}, language);
      if (route.publicText) await checkPublicText(ctx, route.publicText, body);
      const run = async (caller: Viewer | null): Promise<unknown> =>
        handler.run({ ctx, viewer: caller, language, request, params, query, body } as never);
      function start(): Promise<unknown> {
        if (!viewer || route.access === 'public' || handler.opensOwnTransaction) return run(viewer);
        if (route.method === 'GET') return inTurn(viewer.id, () => run(viewer));
        return authenticator.writeAs(viewer, route.access, run);
      }
      const result = await start();
      void reply.code(status).header('cache-control', 'no-store');
      if (result instanceof Readable) return reply.type('application/json; charset=utf-8').send(result);
      // Parsing drops every field that the contract does not name, so a row can never leak whole.
      return compiled(route.response).parse(result);
    },
  });
}
