import { accountErrors, DOWNLOAD_FILES, type DownloadFormat } from '@hanin/contract/account';
import { MINUTE } from '@hanin/contract/time';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import { perServer, type Context } from '../../platform/context';
import type { RateRule } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { loadSecret } from '../../platform/secrets';
import { requireSignIn } from '../auth/sign-ins';
import { streamArchive, streamData } from './download';

const PATH = '/api/me/export/file';
/** The link is all that a download needs, so it lasts only long enough for a browser to open it. */
const LIFETIME = 2 * MINUTE;
/** Above the limit on making links, because some browsers ask for a file twice. */
const FILE_RATE: RateRule = { name: 'download-file', points: 30, seconds: 3600 };

type Claims = { userId: string; signInId: string; format: DownloadFormat };

export const downloadKey = perServer((ctx) => loadSecret(ctx, 'downloads'));

/** A browser can stream a file to the disk only from a plain link, which cannot carry our sign-in header. */
export async function createDownloadLink(ctx: Context, viewer: Viewer, format: DownloadFormat): Promise<string> {
  const ticket = await new SignJWT({ userId: viewer.id, signInId: viewer.signInId, format } satisfies Claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(later(ctx.clock.now(), LIFETIME))
    .sign(await downloadKey(ctx));
  return `${PATH}?ticket=${ticket}`;
}

async function readTicket(ctx: Context, ticket: string): Promise<Claims> {
  const options = { algorithms: ['HS256'], currentDate: ctx.clock.now() };
  const verified = await jwtVerify<Claims>(ticket, await downloadKey(ctx), options).catch(() => null);
  if (!verified) throw new Refusal(accountErrors.download_expired);
  await requireSignIn(ctx, verified.payload.signInId);
  return verified.payload;
}

export function serveDownloads(http: FastifyInstance, ctx: Context): void {
  http.get<{ Querystring: { ticket?: unknown } }>(
    PATH,
    { schema: { hide: true }, exposeHeadRoute: false },
    async ({ query }, reply) => {
      const { userId, format } = await readTicket(ctx, String(query.ticket));
      await ctx.limiter.consume(FILE_RATE, userId);
      const file = format === 'zip' ? await streamArchive(ctx, userId) : streamData(ctx, userId);
      const { name, type } = DOWNLOAD_FILES[format];
      return reply
        .type(type)
        .headers({ 'cache-control': 'no-store', 'content-disposition': `attachment; filename="${name}"` })
        .send(file);
    },
  );
}
