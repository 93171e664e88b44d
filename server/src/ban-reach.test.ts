import { billRoutes } from '@hanin/contract/bills';
import { requestFor } from '@hanin/contract/client';
import { hasPage, linkTo, typesWith } from '@hanin/contract/content';
import { meetupRoutes } from '@hanin/contract/meetups';
import { PHOTO_PATH } from '@hanin/contract/media';
import { pollRoutes } from '@hanin/contract/polls';
import { resourceOf } from '@hanin/contract/route';
import { HOUR } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { contentKinds } from './platform/content';
import { deleteAccount } from './testing/accounts';
import { chatter } from './testing/chat';
import { wellFormed } from './testing/malformed-input';
import { handOver, hostMeetup, joinMeetup, sessionsOf } from './testing/meetups';
import { deskOf, report } from './testing/moderation';
import { uploadPhoto } from './testing/photos';
import { answerQuestion } from './testing/questions';
import { itemOf, paramsFor, routesOf, writeOneOfEach } from './testing/scene';
import { serverForFile } from './testing/suite';

// One member puts a marker in every text field of every kind of content, and is banned. The fields come from the
// routes' schemas, the kinds from the registry and the reads from the list of routes, so new ones are covered as they
// are added. A text field that the test cannot reach makes it fail.

const MARKER = '표식이든글';
const NICKNAME = `${MARKER}님`;

const server = await serverForFile();
const kinds = contentKinds(server.ctx);
const routes = routesOf(server).filter(({ access }) => access !== 'moderator');
const moderator = await server.member({ role: 'moderator' });
const scammer = await chatter(server, { role: 'editor' });
const [victim, heir, applicant] = await Promise.all([1, 2, 3].map(() => chatter(server)));
const photoUrl = await uploadPhoto(server, scammer);
const TRACE = new RegExp(`${MARKER}|${PHOTO_PATH.exec(photoUrl)[1]}`);

const schemaOf = (part) => (part ? z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }) : {});
const fieldsOf = (route) => Object.entries(schemaOf(route.body).properties ?? {});
/** `text()` describes each field that members type by its limits. */
const textFieldsOf = (route) =>
  fieldsOf(route).flatMap(([name, field]) =>
    route.publicText?.includes(name) || /to \d+ characters/.test(JSON.stringify(field)) ? name : [],
  );
const MARKED_FIELDS = { nickname: NICKNAME, choices: [`${MARKER} 하나`, `${MARKER} 둘`] };
const PHOTO_FIELDS = { photoUrl, coverUrl: photoUrl, photoUrls: [photoUrl] };

const planted = new Set();
/** The scammer, with the marker in every text field and their photo in every photo field of whatever they send. */
const marking = {
  ...scammer,
  async call(route, input) {
    const texts = textFieldsOf(route).map((name) => [name, MARKED_FIELDS[name] ?? MARKER]);
    const photos = fieldsOf(route).flatMap(([name]) => (name in PHOTO_FIELDS ? [[name, PHOTO_FIELDS[name]]] : []));
    const body = route.body && { ...input?.body, ...Object.fromEntries([...texts, ...photos]) };
    const result = await scammer.call(route, { ...input, body });
    for (const [name] of texts) planted.add(`${resourceOf(route)} ${name}`);
    return result;
  },
};

/** Gives scenes that between them point at everything that the scammer wrote, and at all that others made of it. */
async function plant() {
  const past = await hostMeetup(victim, { startLocal: '2027-01-06T11:00' });
  await joinMeetup(marking, past);
  const theirPast = await hostMeetup(marking, { startLocal: '2027-01-06T13:00' });
  await joinMeetup(victim, theirPast, { note: '갈게요' });
  await server.advance(7 * HOUR);
  const rating = await marking.call(trustRoutes.rate, { body: { sessionId: past.sessions[0].id, stars: 5 } });

  const scene = { ...(await writeOneOfEach(server, marking, MARKER)), ratings: rating.id };
  await joinMeetup(victim, { id: scene.meetups }, { note: '갈게요' });
  const weekly = await hostMeetup(marking, { type: 'recurring', autoAccept: false });
  const request = await joinMeetup(applicant, weekly, { note: '갈게요' });
  const handedOver = await hostMeetup(marking, { type: 'recurring' });
  for (const member of [heir, victim]) await joinMeetup(member, handedOver, { note: '갈게요' });
  const asked = await hostMeetup(victim, { autoAccept: false });
  await joinMeetup(marking, asked);

  const around = async ({ id, chatId, sessions }, more = {}) => ({
    meetups: id,
    rooms: chatId,
    sessions: ((await sessionsOf(scammer, { id }))[1] ?? sessions[0]).id,
    'past-sessions': sessions[0].id,
    ...more,
  });
  const editable = [await around(weekly, { attendances: request.id }), await around(handedOver)];
  const edits = routes.filter(
    (route) => textFieldsOf(route).length > 0 && (route.method !== 'POST' || route.path.includes(':id')),
  );
  for (const target of editable)
    for (const route of edits)
      // An edit that does not apply to this item is refused. The test's first check finds a field that none reached.
      await marking.call(route, { params: paramsFor(route, { ...scene, ...target }) }).catch(() => undefined);
  await handOver(scammer, handedOver, heir);

  const direct = await scammer.say({ toUserId: victim.id, photoUrl }, MARKER);
  const inGroup = await scammer.say({ roomId: handedOver.chatId, photoUrl }, MARKER);
  // These are in the victim's own meetup, whose chat goes on after the ban.
  const poll = await marking.call(pollRoutes.create, { body: { roomId: past.chatId } });
  await victim.call(pollRoutes.vote, { params: poll, body: { choices: [0] } });
  const bill = await marking.call(billRoutes.create, { body: { roomId: past.chatId, amount: 20, currency: 'EUR' } });
  for (const posted of [poll, bill]) expect(JSON.stringify(posted)).toContain(`"${MARKER}"`);
  for (const { roomId, seq } of [direct, inGroup, poll, bill]) await victim.say({ roomId, replyToSeq: seq }, '정말요?');
  const reply = await answerQuestion(heir, { id: scene.questions });
  const subjects = [
    ...typesWith('chatCard').map((type) => ({ type, id: itemOf(scene, type) })),
    { type: 'meetup', id: handedOver.id },
    { type: 'answer', id: reply.id },
  ];
  let gossip;
  for (const about of subjects) gossip = await victim.say({ toUserId: heir.id, about }, '이거 봤어요?');
  for (const type of typesWith('report'))
    await report(victim, type, { id: itemOf(scene, type) }).catch((error) => {
      // The scene's message was sent before the victim joined, so she reports the one that she got.
      if (type !== 'message') throw error;
      return report(victim, type, direct);
    });

  const others = [
    ...editable,
    await around(theirPast),
    await around(past),
    await around(asked),
    { rooms: direct.roomId, questions: scene.answered },
    { rooms: gossip.roomId },
  ];
  return [scene, ...others.map((other) => ({ ...scene, ...other }))];
}
const scenes = await plant();

/** Every distinct read of the scenes, with each value of each required choice in its query. */
function requestsOf(route) {
  const { properties = {}, required = [] } = schemaOf(route.query);
  return scenes.flatMap((scene) => {
    const known = { questionId: scene.questions, meetupId: scene.meetups, userId: scene.users, hostId: victim.id };
    let queries = [Object.fromEntries(Object.entries(known).filter(([name]) => name in properties))];
    for (const name of required.filter((each) => !(each in known) && each !== 'targetId')) {
      const values = properties[name].enum ?? [wellFormed(name)[0] ?? MARKER];
      queries = queries.flatMap((query) => values.map((value) => ({ ...query, [name]: value })));
    }
    if ('q' in properties) queries.push({ ...queries[0], q: MARKER });
    return queries.map((query) => ({
      params: paramsFor(route, scene),
      query: query.targetType ? { ...query, targetId: itemOf(scene, query.targetType) } : query,
    }));
  });
}

const reads = new Map([
  ...routes
    .filter(({ method }) => method === 'GET')
    .flatMap((route) => requestsOf(route).map((input) => [requestFor(route, input, {}).path, route.path])),
  // A shared link's page is built on the server.
  ...scenes.flatMap((scene) =>
    kinds
      .filter(({ type }) => hasPage(type))
      .map(({ type }) => [linkTo(type, itemOf(scene, type)), `the ${type} page`]),
  ),
]);

/** The reads that show the marker or the photo to anyone, other than as the nickname in a scam warning. */
async function readsShowingTraces() {
  const showing = new Set();
  for (const [path, name] of reads)
    for (const { token } of [victim, heir, applicant]) {
      const { statusCode, body } = await server.http.inject({
        url: path,
        headers: { authorization: `Bearer ${token}`, 'accept-language': 'ko' },
      });
      // A read that the test fails to ask properly would prove nothing.
      expect([path, statusCode >= 429 || body.includes('"code":"invalid"')]).toEqual([path, false]);
      const rest = body.replaceAll(new RegExp(`‘[^‘’]*${NICKNAME}’ 님이 사기로 이용 정지`, 'g'), '');
      if (TRACE.test(rest)) showing.add(name);
    }
  return [...showing].sort();
}

test('the marker is in every public text field and every kind of content, and members can read it', async () => {
  const publicFields = routes.flatMap((route) =>
    route.access === 'public' ? [] : (route.publicText ?? []).map((name) => `${resourceOf(route)} ${name}`),
  );
  expect(publicFields.filter((field) => !planted.has(field))).toEqual([]);
  for (const { type, moderation } of kinds.filter((kind) => kind.moderation))
    expect([type, (await moderation.snapshot(server.ctx, scammer, itemOf(scenes[0], type))).text]).toEqual([
      type,
      expect.stringContaining(MARKER),
    ]);
  const lists = kinds.flatMap(({ type }) => (hasPage(type) ? linkTo(type, ':id') : []));
  expect(await readsShowingTraces()).toEqual(
    expect.arrayContaining([
      ...lists,
      '/answers',
      '/attendances',
      '/notifications',
      '/ratings',
      '/reports',
      '/rooms',
      '/rooms/:id/messages',
    ]),
  );
});

test('after a ban, only the saved conversation shows it', async () => {
  const { caseOn, decide } = deskOf(moderator);
  await decide(await caseOn('user', scammer), 'ban');
  await server.advance(0);
  expect(await readsShowingTraces()).toEqual(['/rooms/:id/saved']);
  expect((await fetch(server.url + photoUrl)).status).toBe(404);
  expect((await heir.call(meetupRoutes.mine, { query: { role: 'hosting' } })).items).toMatchObject([{ state: 'open' }]);
});

test('deleting the banned account brings none of it back', async () => {
  await deleteAccount(scammer);
  await server.advance(0);
  expect(await readsShowingTraces()).toEqual(['/rooms/:id/saved']);
});
