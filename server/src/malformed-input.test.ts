import { chatEvents } from '@hanin/contract/chat';
import { healthRoutes } from '@hanin/contract/health';
import { memberRoutes } from '@hanin/contract/members';
import { resourceOf } from '@hanin/contract/route';
import fc from 'fast-check';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { BROKEN_BODIES, malformed, NASTY_TEXT, plausibleInput, wellFormed } from './testing/malformed-input';
import { hostMeetup, joinMeetup } from './testing/meetups';
import { uploadPhoto } from './testing/photos';
import { serverForFile } from './testing/suite';

// Everything here comes from the tables of routes and events, so a new one is covered as it is.
const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);

const server = await serverForFile();
const routes = server.ctx.modules.flatMap((module) => module.routes ?? []).map(({ route }) => route);
const events = server.ctx.modules.flatMap((module) => module.events ?? []).map(({ event }) => event);

/** Ids that the server has given out, by resource. */
const ids = new Map();
const remember = (resource, id) =>
  ids.set(resource, [id, ...(ids.get(resource) ?? []).filter((other) => other !== id)].slice(0, 4));

async function newCast() {
  const [member, other, editor, moderator] = await Promise.all(
    [undefined, undefined, 'editor', 'moderator'].map((role) => server.member({ role })),
  );
  const meetup = await hostMeetup(member);
  remember('attendances', (await joinMeetup(other, meetup)).id);
  remember('meetups', meetup.id);
  remember('sessions', meetup.sessions[0].id);
  remember('rooms', meetup.chatId);
  remember('users', other.id);
  return { member, other, editor, moderator, photoUrl: await uploadPhoto(server, member) };
}
let cast = await newCast();

function knownFor(resource) {
  return (field) => {
    if (/photo|cover/i.test(field)) return [cast.photoUrl];
    if (/userId/i.test(field)) return ids.get('users');
    if (field === 'id') return ids.get(resource) ?? [];
    if (field === 'clientId') return [];
    if (/Id$/.test(field)) return ids.get(`${field.slice(0, -2)}s`) ?? [...ids.values()].flat();
    return wellFormed(field);
  };
}

const encode = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed());
const sample = (arbitrary, seed = SEED) => fc.sample(arbitrary, { seed, numRuns: RUNS });
let turn = 0;
const failures = [];
const reached = new Set();

async function send(route, { params, query, payload, type = 'application/json' }) {
  const path = route.path.replace(/:(\w+)/g, (_slot, name) => encode(params?.[name]));
  const pairs = Object.entries(typeof query === 'object' ? (query ?? {}) : {}).filter(
    ([, value]) => value !== undefined,
  );
  const url = `/api${path}?${pairs
    .slice(0, 20)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&')}`;
  const actor = cast[route.access] ?? ((turn += 1) % 3 === 0 ? cast.other : cast.member);
  const headers = { authorization: `Bearer ${actor.token}`, 'content-type': type };
  const response = await server.http.inject({ method: route.method, url, headers, payload });
  const { statusCode } = response;
  if (statusCode === 500) failures.push(`${route.method} ${url.slice(0, 200)} ${payload?.slice(0, 400)}`);
  if (statusCode >= 300) return;
  reached.add(route);
  if (route.method === 'GET' && !route.path.includes('cases')) return;
  const { id = response.json().items?.[0]?.id } = response.json();
  if (id) remember(resourceOf(route), id);
  // The request may have ended the sign-in, the account or its good standing.
  if ((await actor.call(memberRoutes.me).catch(() => null))?.accountState !== 'active') cast = await newCast();
}

/** Creates go first and deletes last, so that the routes between find something to work on. */
const rank = ({ method, path }) =>
  method === 'DELETE' || /cancel|leave|remove/.test(path) ? 3 : path.includes(':') ? 2 : Number(method !== 'POST');

test('no input to any route ends in a 500', { timeout: 900_000 }, async () => {
  const ordered = routes.toSorted((a, b) => rank(a) - rank(b));
  for (const make of [plausibleInput, malformed]) {
    for (const route of ordered) {
      const part = (schema, seed, known) => (schema ? sample(make(schema, known), SEED + seed) : []);
      const known = knownFor(resourceOf(route));
      const [params, queries, bodies] = [
        part(route.params, 0, known),
        part(route.query, 1, known),
        // A create's own id is new.
        part(route.body, 2, knownFor('')),
      ];
      const runs = Math.max(1, params.length, queries.length, bodies.length) / (make === malformed ? 1 : 4);
      for (let run = 0; run < runs; run += 1)
        await send(route, { params: params[run], query: queries[run], payload: JSON.stringify(bodies[run]) });
    }
  }
  for (const route of ordered.filter(({ method }) => method !== 'GET')) {
    const [params] = route.params ? sample(plausibleInput(route.params, knownFor(resourceOf(route)))) : [];
    for (const payload of BROKEN_BODIES) await send(route, { params, payload });
    for (const type of ['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=a', 'image/png'])
      await send(route, { params, payload: '--a\r\n\r\n', type });
  }
  expect(failures).toEqual([]);
  expect(reached.size / routes.length, 'the share of routes that some input got through').toBeGreaterThan(0.6);
});

test('no input to a page or a file ends in a 500', async () => {
  const pages = [{ method: 'GET', url: '/:anything' }];
  const recorder = Fastify().addHook('onRoute', (page) => void pages.push(page));
  for (const module of server.ctx.modules) await module.pages?.(recorder, server.ctx);
  await recorder.ready();
  for (const { method, url } of pages) {
    for (const text of sample(NASTY_TEXT).map(encode)) {
      const fields = ['state', 'code', 'token', 'lang', 'expires', 'signature']
        .map((name) => `${name}=${text}`)
        .join('&');
      const response = await server.http.inject({
        method: [method].flat().at(-1),
        url: `${url.replace(/:\w+/g, text.slice(0, 90))}?${fields}`,
        headers: { 'content-type': 'application/x-www-form-urlencoded', 'accept-language': text },
        payload: fields,
      });
      expect(response.statusCode, `${url} ${text.slice(0, 200)}`).toBeLessThan(500);
    }
  }
});

test('no input to any event ends in an internal error or closes the socket', async () => {
  cast = await newCast();
  const socket = await cast.member.connect();
  for (const event of events) {
    for (const payload of fc.sample(malformed(event.payload, knownFor('')), { seed: SEED, numRuns: RUNS * 5 })) {
      const { error } = await socket.emit(event, payload);
      expect(error?.code, `${event.name} ${JSON.stringify(payload)?.slice(0, 400)}`).not.toBe('internal');
    }
    for (const body of BROKEN_BODIES.slice(1)) socket.raw.io.engine.write(`2["${event.name}",${body}]`);
  }
  for (const name of ['error', '__proto__', 7]) socket.raw.emit(name, Buffer.alloc(10));
  expect(await socket.emit(chatEvents.exit, { roomId: cast.member.id })).toEqual({ ok: true });
  expect(server.logs.filter((line) => line.includes('request failed'))).toEqual([]);
});

test.each(
  ['2["read"', '2{}', '9', '51-["read",{"_placeholder":true,"num":9}]', `2["${'a'.repeat(2_000_000)}"]`].map(
    (frame) => ({ frame, name: frame.slice(0, 20) }),
  ),
)('the broken frame $name closes only its own socket', async ({ frame }) => {
  const [broken, other] = await Promise.all([cast.member.connect(), cast.member.connect()]);
  const closed = new Promise((resolve) => broken.raw.once('disconnect', resolve));
  broken.raw.io.engine.write(frame).write(Buffer.alloc(1));
  await closed;
  expect(await other.emit(chatEvents.exit, { roomId: cast.member.id })).toEqual({ ok: true });
  expect(await server.call(healthRoutes.ready)).toEqual({ ok: true });
});
