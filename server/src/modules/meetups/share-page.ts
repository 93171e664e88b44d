import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { coverPngPath } from '@hanin/contract/drawings/covers';
import { Id } from '@hanin/contract/route';
import { wallClock } from '@hanin/contract/time';
import { and, eq } from 'drizzle-orm';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { WEB_APP_DIR } from '../../platform/paths';
import { PUBLIC_READ_RATE } from '../../platform/rate-limit';
import { orRefuse } from '../../platform/refusal';
import { visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { meetups } from './tables';

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** What a messenger may show of a shared link: the title, city and time. No place and no people. */
export async function previewTags(ctx: Context, id: string): Promise<string | undefined> {
  if (!Id.safeParse(id).success) return undefined;
  const [meetup] = await ctx.db
    .select({ title: meetups.title, category: meetups.category, regionId: meetups.regionId, startAt: meetups.startAt })
    .from(meetups)
    .where(and(eq(meetups.id, id), visibleTo(NOBODY, meetups.hostId, { hidden: meetups.hidden })));
  if (!meetup) return undefined;
  const { cityKo, timeZone } = regionOf(meetup.regionId);
  const tags = {
    type: 'website',
    title: meetup.title,
    description: `${cityKo} · ${wallClock(meetup.startAt, timeZone).replace('T', ' ')}`,
    url: `${ctx.publicUrl}/meetups/${id}`,
    image: ctx.publicUrl + coverPngPath(meetup.category, id),
  };
  return (
    Object.entries(tags)
      .map(([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`)
      .join('') + '<meta name="robots" content="noindex">'
  );
}

/** A meetup's address opens the web app like any other, with Open Graph tags added. */
export function serveSharePages(http: FastifyInstance, ctx: Context): void {
  http.get<{ Params: { id: string } }>('/meetups/:id', { schema: { hide: true } }, async ({ ip, params }, reply) => {
    await ctx.limiter.consume(PUBLIC_READ_RATE, ip);
    const tags = (await previewTags(ctx, params.id)) ?? '';
    // `npm run phone` serves without a web build.
    const page = orRefuse(await readFile(join(WEB_APP_DIR, 'index.html'), 'utf8').catch(() => null));
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(page.replace('</head>', () => `${tags}</head>`));
  });
}
