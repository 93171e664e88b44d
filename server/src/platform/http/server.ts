import { setTimeout } from 'node:timers/promises';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { commonErrors } from '@hanin/contract/errors';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Authenticator } from '../access';
import type { Context } from '../context';
import { crashReportOrigins } from '../crash-reports';
import { mapTileOrigins } from '../map-tiles';
import type { RateRule } from '../rate-limit';
import { Refusal, toRefusal } from '../refusal';
import type { Settings } from '../settings';
import { languageOf } from './language';
import { registerRoute } from './routes';
import { inlineScriptHashes, serveWebApp } from './web-app';

const BODY_LIMIT_BYTES = 256 * 1024;
/** A slow phone takes 20 ms to receive this much. A page of a list is larger, and shrinks to a fifth. */
const COMPRESS_FROM_BYTES = 4 * 1024;
/** An instant refusal would let a flooding client keep the process busy with its next request. */
const OVER_RATE_PAUSE_MS = 250;
const DOCUMENT_RATE: RateRule = { name: 'openapi', points: 30, seconds: 60 };

/** Fastify and its plugins mark what the client got wrong with a 4xx status. */
function clientMistake({ statusCode = 500 }: Partial<FastifyError>): Refusal | undefined {
  if (statusCode === 413) return new Refusal(commonErrors.too_large);
  if (statusCode === 404) return new Refusal(commonErrors.not_found);
  return statusCode < 500 ? new Refusal(commonErrors.malformed) : undefined;
}

export function createHttpServer(settings: Settings, log: Logger): FastifyInstance {
  async function sendError(error: Partial<FastifyError>, request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const refusal = clientMistake(error) ?? toRefusal(error, log.child({ route: request.routeOptions.url }));
    if (refusal.kind.status === 429) {
      void reply.header('retry-after', refusal.details.slots?.seconds);
      await setTimeout(OVER_RATE_PAUSE_MS);
    }
    await reply
      .code(refusal.kind.status)
      .send({ error: refusal.describe(languageOf(request.headers['accept-language'])) });
  }

  const http = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    trustProxy: settings.TRUST_PROXY,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  http.setErrorHandler(sendError);
  http.setValidatorCompiler(() => () => true);
  // Fastify would scan a string three times: to decide on compression, to count its length and to encode it.
  http.setSerializerCompiler(() => (data) => Buffer.from(JSON.stringify(data)) as unknown as string);

  // Many clients name JSON as the type of every POST, with or without a body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  return http;
}

export async function registerHttp(http: FastifyInstance, ctx: Context, authenticator: Authenticator): Promise<void> {
  // Any origin may call. The token is sent in a header and never in a cookie, so another site cannot act as a member.
  await http.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 86_400 });
  await http.register(multipart);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Korean Expat Community', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });

  await http.register(async (api) => {
    await api.register(compress, { threshold: COMPRESS_FROM_BYTES, encodings: ['gzip'], globalDecompression: false });
    for (const handler of ctx.modules.flatMap((module) => module.routes ?? []))
      registerRoute(api, ctx, authenticator, handler);
    api.get('/api/openapi.json', { schema: { hide: true } }, async (request) => {
      await ctx.limiter.consume(DOCUMENT_RATE, request.ip);
      return http.swagger();
    });
  });

  await http.register(async (site) => {
    await site.register(helmet, {
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: {
        directives: {
          scriptSrc: ["'self'", ...inlineScriptHashes()],
          imgSrc: ["'self'", 'data:', 'blob:', ...mapTileOrigins(ctx.environment)],
          connectSrc: ["'self'", 'data:', 'blob:', ...crashReportOrigins(ctx.environment)],
          upgradeInsecureRequests: null,
        },
      },
    });
    await serveWebApp(site);
    for (const module of ctx.modules) await module.pages?.(site, ctx);
  });
}
