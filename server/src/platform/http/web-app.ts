import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { commonErrors } from '@hanin/contract/errors';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths';
import { Refusal } from '../refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, compressed ahead of time. Any other page address opens the app. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(join(WEB_APP_DIR, 'index.html'));
  if (isBuilt) {
    await http.register(fastifyStatic, {
      root: WEB_APP_DIR,
      wildcard: false,
      globIgnore: ['**/*.br', '**/*.gz'],
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && !/^\/(api|_expo|assets|media)\//.test(request.url);
    if (!isBuilt || !wantsPage) throw new Refusal(commonErrors.not_found);
    return reply.sendFile('index.html');
  });
}
