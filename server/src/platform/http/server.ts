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
import { Refusal, toRefusal } from '../refusal';
import { languageOf } from './language';
import { registerRoute } from './routes';
import { serveWebApp } from './web-app';

const BODY_LIMIT_BYTES = 256 * 1024;

/** Fastify and its plugins mark what the client got wrong with a 4xx status. */
function clientMistake({ statusCode = 500 }: Partial<FastifyError>): Refusal | undefined {
  if (statusCode === 413) return new Refusal(commonErrors.too_large);
  if (statusCode === 404) return new Refusal(commonErrors.not_found);
  return statusCode < 500 ? new Refusal(commonErrors.malformed) : undefined;
}

export function createHttpServer(log: Logger): FastifyInstance {
  function sendError(error: Partial<FastifyError>, request: FastifyRequest, reply: FastifyReply): void {
    const refusal = clientMistake(error) ?? toRefusal(error, log.child({ route: request.routeOptions.url }));
    if (refusal.kind.status === 429) void reply.header('retry-after', refusal.details.slots?.seconds);
    void reply
      .code(refusal.kind.status)
      .send({ error: refusal.describe(languageOf(request.headers['accept-language'])) });
  }

  const http = Fastify({ bodyLimit: BODY_LIMIT_BYTES, requestTimeout: 60_000, frameworkErrors: sendError });
  http.setErrorHandler(sendError);
  http.setValidatorCompiler(() => () => true);
  http.setSerializerCompiler(() => (data) => JSON.stringify(data));

  // Many clients name JSON as the type of every POST, with or without a body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  return http;
}

export async function registerHttp(http: FastifyInstance, ctx: Context, authenticator: Authenticator): Promise<void> {
  // Sign-in travels in a header and never in a cookie, so another origin gains nothing by calling.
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

  for (const handler of ctx.modules.flatMap((module) => module.routes ?? []))
    registerRoute(http, ctx, authenticator, handler);
  http.get('/api/openapi.json', { schema: { hide: true } }, () => http.swagger());

  await http.register(async (site) => {
    await site.register(helmet, {
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
    });
    await serveWebApp(site);
    for (const module of ctx.modules) await module.pages?.(site, ctx);
  });
}
