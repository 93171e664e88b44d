import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { commonErrors } from '@hanin/contract/errors';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths';
import { Refusal } from '../refusal';

export const PAGE_FILE = join(WEB_APP_DIR, 'index.html');

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
/** The service worker skips compressed copies, source maps, the crash reporter and the title font's rare syllables. */
const NOT_KEPT_OFFLINE = /\.(br|gz|map)$|\/(sentry|title)-/;

/** The script that tells the service worker which files make up this build. */
function buildFilesScript(): string {
  const hashed = readdirSync(WEB_APP_DIR, { recursive: true, encoding: 'utf8' })
    .map((name) => encodeURI(`/${name.replaceAll(sep, '/')}`))
    .filter((path) => HASHED_NAME.test(path) && !NOT_KEPT_OFFLINE.test(path));
  const files = ['/index.html', ...hashed.sort()];
  const shell = readFileSync(PAGE_FILE);
  const version = createHash('sha256').update(shell).update(files.join()).digest('hex').slice(0, 16);
  return `self.BUILD = ${JSON.stringify({ version, files })};`;
}

/** The page's own inline scripts, as the hashes by which a content security policy allows them. */
export function inlineScriptHashes(): string[] {
  const page = existsSync(PAGE_FILE) ? readFileSync(PAGE_FILE, 'utf8') : '';
  return Array.from(
    page.matchAll(/<script>(.*?)<\/script>/gs),
    ([, script = '']) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
}

/** Serves the web build, compressed ahead of time. Any other page address opens the app. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(PAGE_FILE);
  if (isBuilt) {
    await http.register(fastifyStatic, {
      root: WEB_APP_DIR,
      wildcard: false,
      globIgnore: ['**/*.br', '**/*.gz', '**/*.map'],
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
    const script = buildFilesScript();
    http.get('/build-files.js', { schema: { hide: true } }, (_request, reply) =>
      reply.type('text/javascript').header('cache-control', 'no-cache').send(script),
    );
  }
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && !/^\/(api|_expo|assets|media)\//.test(request.url);
    if (!isBuilt || !wantsPage) throw new Refusal(commonErrors.not_found);
    return reply.sendFile('index.html');
  });
}
