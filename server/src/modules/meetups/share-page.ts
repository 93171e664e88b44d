import { readFile } from 'node:fs/promises';
import { linkTo } from '@hanin/contract/content';
import { coverPngPath, coverSvg, coverVariant } from '@hanin/contract/drawings/covers';
import type { Scheme } from '@hanin/contract/drawings/inks';
import { INVITE_WORDING, previewFacts } from '@hanin/contract/invite-wording';
import { inviteRoutes, MeetupPreview } from '@hanin/contract/invites';
import { say, type Language } from '@hanin/contract/language';
import { thumbnailOf } from '@hanin/contract/media';
import { Id } from '@hanin/contract/route';
import { wallClock } from '@hanin/contract/time';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/language';
import { PAGE_FILE } from '../../platform/http/web-app';
import { PUBLIC_READ_RATE } from '../../platform/rate-limit';
import { orRefuse } from '../../platform/refusal';
import { readPreview } from './preview';

// A meetup's address opens the web app like any other, with the meetup already in the page's HTML. The app keeps
// that in view until it can draw the meetup itself: as an Invitation, which looks the same, or as a member's page.

const STYLE = `<style>
.shared{--text:#17211b;--muted:#5f6b64;--tile:#f3eadb;--accent:#3a6d4b;--on-accent:#fff;--line:#ddd8cd;display:flex;
flex:1;flex-direction:column;width:100%;min-height:0;max-width:520px;margin:0 auto;color:var(--text);font:15px/23px system-ui,sans-serif}
.shared article{flex:1;overflow:auto}.shared img{display:block;width:100%;aspect-ratio:5/4;object-fit:cover}
.shared section{display:grid;gap:12px;padding:20px}.shared h1,.shared p{margin:0;white-space:pre-line}
.shared h1{font:600 27px/38px Hahmlet,serif}.shared small{display:block;color:var(--muted);font-size:13px}
.shared .fact{display:flex;gap:12px;align-items:center}
.shared svg{flex:none;width:20px;padding:12px;border-radius:10px;background:var(--tile);fill:none;stroke:currentColor;stroke-width:1.5}
.shared footer{padding:12px 20px;border-top:1px solid var(--line);text-align:center}.shared a{color:var(--accent)}
.shared .button{display:block;margin-bottom:10px;padding:14px;border-radius:10px;background:var(--accent);
color:var(--on-accent);font-weight:700;text-decoration:none}
.shared .for-members,.signed-in .shared .for-visitors{display:none}.signed-in .shared .for-members{display:block}
@media(prefers-color-scheme:dark){.shared{--text:#eceae2;--muted:#a5b0a8;--tile:#2c2b23;--accent:#8cc49e;--on-accent:#0e1a12;--line:#2d352f}}
</style>`;

const ICONS = {
  time: 'M3 5h18v16H3zM3 10h18M8 2v4m8-4v4',
  city: 'M12 22s7-8 7-13A7 7 0 0 0 5 9c0 5 7 13 7 13zm0-11a2 2 0 1 0 0-4 2 2 0 0 0 0 4z',
  seats: 'M9 11a3.5 3.5 0 1 0 0-7 3.5 3.5 0 0 0 0 7zm-7 9a7 6 0 0 1 14 0zM16 4a3.5 3.5 0 0 1 0 7m3 9h3a6 6 0 0 0-4-6',
};

/** What a messenger shows of the link. */
function openGraphTags(ctx: Context, { meetup }: MeetupPreview): string {
  if (!meetup) return '';
  const tags = {
    type: 'website',
    title: meetup.title,
    description: `${meetup.city.ko} · ${wallClock(meetup.startAt, meetup.timeZone).replace('T', ' ')}`,
    url: ctx.publicUrl + linkTo('meetup', meetup.id),
    image: ctx.publicUrl + (meetup.photoUrls[0] ?? coverPngPath(meetup.category, meetup.id)),
  };
  return Object.entries(tags)
    .map(([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`)
    .join('');
}

/** The picture is kept small, because it shares the line with the app's download. */
function picture({ id, category, photoUrls: [photo] }: NonNullable<MeetupPreview['meetup']>): string {
  if (photo) return `<img src="${escapeHtml(thumbnailOf(photo))}" alt="">`;
  const drawing = (scheme: Scheme): string =>
    `data:image/svg+xml;base64,${btoa(coverSvg(category, coverVariant(category, id), scheme))}`;
  return `<picture><source media="(prefers-color-scheme:dark)" srcset="${drawing('dark')}">
    <img src="${drawing('light')}" alt=""></picture>`;
}

function article({ status, meetup, invite }: MeetupPreview, language: Language): string {
  if (!meetup)
    return `<section class="for-visitors"><h1>${INVITE_WORDING[status === 'womenOnly' ? status : 'unavailable'][language]}</h1></section>`;
  const facts = previewFacts(meetup, language).map(
    ({ topic, title, detail }) =>
      `<div class="fact"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[topic]}"/></svg>` +
      `<p><b>${escapeHtml(title)}</b><small>${escapeHtml(detail)}</small></p></div>`,
  );
  const from = invite?.from
    ? `<p>${escapeHtml(say(INVITE_WORDING.invitedBy, language, { name: invite.from }))}</p>`
    : '';
  return `${picture(meetup)}<section>${from}<h1>${escapeHtml(meetup.title)}</h1>
    ${facts.join('')}<p>${escapeHtml(meetup.description)}</p></section>`;
}

/** The parts that go into the web app's page. */
export async function sharePage(
  ctx: Context,
  id: string,
  token: string | undefined,
  language: Language,
): Promise<{ head: string; body: string }> {
  const preview = MeetupPreview.parse(await readPreview(ctx, id, token));
  const t = (key: keyof typeof INVITE_WORDING): string => INVITE_WORDING[key][language];
  // The links stay on this address, so that the app knows where to return after signing up.
  const linkFor = (next: string): string =>
    escapeHtml(`?${new URLSearchParams({ ...(token && { invite: token }), next })}`);
  return {
    head: `${openGraphTags(ctx, preview)}<meta name="robots" content="noindex">${STYLE}`,
    body: `<main class="shared" lang="${language}"><article>${article(preview, language)}</article>
      <footer class="for-members"><small role="progressbar" aria-label="${t('opening')}">${t('opening')}</small></footer>
      <footer class="for-visitors">
      <a class="button" href="${linkFor('SignUp')}">${t(preview.meetup ? 'signUp' : 'browse')}</a>
      <small><a href="${linkFor('SignIn')}">${t('signIn')}</a> · ${t('adultsOnly')}</small></footer></main>`,
  };
}

export function serveSharePages(http: FastifyInstance, ctx: Context): void {
  http.get<{ Params: { id: string } }>('/meetups/:id', { schema: { hide: true } }, async (request, reply) => {
    await ctx.limiter.consume(PUBLIC_READ_RATE, request.ip);
    // `npm run phone` serves without a web build.
    let page = orRefuse(await readFile(PAGE_FILE, 'utf8').catch(() => null));
    const id = Id.safeParse(request.params.id).data;
    if (id) {
      const token = inviteRoutes.preview.query.safeParse(request.query).data?.invite;
      const { head, body } = await sharePage(ctx, id, token, languageOf(request.headers['accept-language']));
      page = page.replace('<div id="root">', (root) => root + body).replace('</head>', (end) => head + end);
    }
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .header('vary', 'accept-language')
      .send(page);
  });
}
