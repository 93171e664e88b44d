import { randomUUID } from 'node:crypto';
import { requestFor } from '@hanin/contract/client';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startSignIn } from './modules/auth/sign-ins';
import { announceMemberChange } from './modules/members/account-state';
import { users } from './modules/members/tables';
import { paramsFor, routesOf, writeOneOfEach } from './testing/scene';
import { serverForFile } from './testing/suite';
import { connectSocket } from './testing/test-socket';

// Written out here, apart from the contract, so that a new route or a changed level needs a second look.
const list = (text) => text.split(/,\s*/).map((entry) => entry.trim());
const OPEN_TO = {
  anyone: list(`GET /config, GET /health, GET /health/ready, GET /regions, POST /auth/signup, POST /auth/login,
    POST /passwords/forgot, POST /passwords/reset, POST /social/start, POST /social/login, POST /social/signup,
    POST /auth/claim-email, GET /meetups/:id/preview, POST /support-requests`),
  banned: list(`GET /me, DELETE /me, POST /auth/renew, POST /auth/logout, POST /auth/logout-all,
    GET /sanctions, POST /sanctions/:id/appeal`),
  suspended:
    list(`PATCH /me, GET /me/export, GET /me/record, POST /passwords/change, GET /users/:id, GET /users/:id/activity,
    GET /me/email, PUT /me/email, POST /me/email/code, POST /me/email/confirm, POST /me/export/links,
    GET /home, GET /maps, GET /blocks, POST /blocks, DELETE /blocks/:userId, POST /reports, GET /reports, GET /reports/subject,
    POST /reports/subject, GET /sanctions/bans, GET /rooms/:id/saved,
    GET /rooms, GET /rooms/:id, GET /rooms/with/:userId, GET /rooms/:id/messages, GET /rooms/:id/members,
    PUT /rooms/:id/mute, POST /rooms/:id/hide, POST /rooms/:id/leave, DELETE /messages/:id,
    PUT /rooms/:id/pin, GET /rooms/:id/shared, GET /rooms/:id/billable-sessions, GET /messages,
    GET /messages/:id/reactions, GET /polls/:id/votes,
    GET /chat-settings, PUT /chat-settings, event read, event room:join, event room:leave,
    GET /meetups, GET /meetups/mine, GET /meetups/schedule, GET /meetups/:id, PUT /sessions/:id/skip,
    GET /meetups/:id/sessions, GET /meetups/:id/calendar, GET /sessions/to-answer, GET /sessions/:id,
    GET /sessions/:id/attendees, POST /meetups/:id/cancel, POST /sessions/:id/cancel, DELETE /meetups/:id/handover,
    GET /meetups/:id/invites, DELETE /invites/:id,
    GET /attendances, GET /attendances/hosted, POST /attendances/:id/leave,
    GET /ratings, GET /past-sessions/prompts, GET /past-sessions/:id,
    GET /notifications, GET /notifications/unread, POST /notifications/read,
    GET /notification-settings, PATCH /notification-settings, GET /alerts,
    GET /questions, GET /questions/similar, GET /questions/:id, DELETE /questions/:id, GET /answers, GET /answers/:id,
    DELETE /answers/:id,
    GET /guides, GET /guides/me, GET /quick-posts, GET /quick-posts/:id, DELETE /quick-posts/:id,
    GET /listings, GET /listings/:id, DELETE /listings/:id, GET /articles, GET /articles/:id,
    GET /trips, DELETE /trips/:id, GET /destinations, GET /destinations/facts, DELETE /destinations/:regionId,
    GET /companions, GET /companions/mine, GET /companions/:id, DELETE /companions/:id, GET /search,
    GET /saved, GET /saved/ids, PUT /saved/:type/:id, DELETE /saved/:type/:id, GET /follows/categories,
    PUT /follows/categories/:regionId/:category, DELETE /follows/categories/:regionId/:category,
    PUT /follows/questions/:questionId, DELETE /follows/questions/:questionId`),
  member: list(`POST /media, event message:send, event typing, POST /lounges, POST /me/arrival, POST /me/homecoming,
    PUT /messages/:id/reaction, POST /messages/:id/takedown, POST /polls, PUT /polls/:id/vote, POST /polls/:id/close,
    POST /bills, PUT /bills/:id/shares/:userId,
    POST /meetups, PATCH /meetups/:id, POST /meetups/:id/handover, PUT /meetups/:id/notice,
    POST /meetups/:id/handover/accept, PUT /meetups/:id/cohosts/:userId, DELETE /meetups/:id/cohosts/:userId,
    POST /meetups/:id/resume, POST /meetups/:id/approvals, POST /meetups/:id/announcements, POST /meetups/:id/invites,
    PATCH /sessions/:id, POST /sessions/:id/restore, POST /sessions/:id/remind, PUT /sessions/:id/arrival,
    PUT /sessions/:id/attendees/:userId, POST /attendances, POST /attendances/:id/approve, POST /attendances/:id/decline,
    POST /attendances/:id/remove, POST /attendances/:id/readmit, POST /ratings, PUT /past-sessions/:id/attendees/:userId,
    POST /questions, PATCH /questions/:id, PUT /questions/:id/helpful, POST /answers, PATCH /answers/:id, PUT /guides/me,
    POST /quick-posts, PATCH /quick-posts/:id, POST /listings, PATCH /listings/:id,
    POST /trips, PATCH /trips/:id, PUT /destinations/:regionId, POST /destinations/:regionId/arrival,
    POST /companions, PATCH /companions/:id`),
  editor: list('POST /articles, PATCH /articles/:id, DELETE /articles/:id'),
  moderator: list(`GET /moderation/cases, GET /moderation/cases/:id, POST /moderation/cases/:id/actions,
    POST /moderation/cases, GET /moderation/waiting, GET /moderation/members, GET /moderation/members/:id,
    GET /support-requests, DELETE /support-requests/:id,
    GET /moderation/words, POST /moderation/words, POST /moderation/words/check, DELETE /moderation/words/:id`),
};

const ADMITTED = {
  signedOut: ['anyone'],
  banned: ['anyone', 'banned'],
  suspended: ['anyone', 'banned', 'suspended'],
  member: ['anyone', 'banned', 'suspended', 'member'],
  editor: ['anyone', 'banned', 'suspended', 'member', 'editor'],
  moderator: ['anyone', 'banned', 'suspended', 'member', 'moderator'],
};
const REFUSED_WITH = { signedOut: 'unauthenticated', banned: 'banned', suspended: 'suspended' };

const server = await serverForFile();
const { ctx } = server;
const scene = await writeOneOfEach(server, await server.member({ role: 'editor' }), '남의 글');
const events = ctx.modules.flatMap((module) => module.events ?? []).map(({ event }) => event);
const nameOf = (route) => `${route.method} ${route.path}`;
const levelOf = (name) => Object.keys(OPEN_TO).find((level) => OPEN_TO[level].includes(name));

async function call(route, member, input) {
  // Some routes sign their caller out, so each call has a sign-in of its own.
  const token = member && (await startSignIn(ctx, member.id)).token;
  const { path, ...options } = requestFor(route, input, { token });
  const response = await fetch(server.url + path, options);
  return { status: response.status, code: (await response.json()).error?.code };
}

test('every route and event has exactly one expectation', () => {
  const names = [...routesOf(server).map(nameOf), ...events.map(({ name }) => `event ${name}`)];
  expect(Object.values(OPEN_TO).flat().sort()).toEqual(names.sort());
});

test.each(Object.keys(ADMITTED))('each route and event admits or refuses: %s', async (persona) => {
  const member =
    persona === 'signedOut' ? null : await server.member({ role: persona in REFUSED_WITH ? 'moderator' : persona });
  const socket = await member?.connect();
  if (persona === 'banned' || persona === 'suspended') {
    await ctx.db
      .update(users)
      .set({ accountState: persona, suspendedUntil: new Date('2030-01-01') })
      .where(eq(users.id, member.id));
    announceMemberChange(ctx, member.id);
  }
  const refusal = REFUSED_WITH[persona] ?? 'forbidden';
  const expected = (name) => [name, !ADMITTED[persona].includes(levelOf(name))];

  for (const event of socket ? events : []) {
    const name = `event ${event.name}`;
    expect([name, (await socket.emit(event, { roomId: randomUUID() })).error?.code === refusal]).toEqual(
      expected(name),
    );
  }
  for (const route of routesOf(server)) {
    const { status, code } = await call(route, member, { params: { id: randomUUID(), userId: randomUUID() } });
    expect([nameOf(route), code === refusal]).toEqual(expected(nameOf(route)));
    expect(status).toBeLessThan(500);
  }
});

test('a socket needs a sign-in', async () => {
  await expect(connectSocket(server.url, '')).rejects.toThrow('unauthenticated');
});

test.each(['member', 'moderator'])(
  "an unrelated %s changes nothing of another's, and reads none of their chat",
  async (role) => {
    const stranger = await server.member({ role });
    const body = {
      title: '내 마음대로 바꾼 제목',
      body: '바꿈',
      text: '바꿈',
      userId: stranger.id,
      answerId: null,
      skipping: true,
      pastMeetupId: scene.meetups,
      muted: true,
      pinned: true,
      emoji: '👍',
      choices: [0],
      noShow: true,
    };
    const isOthers = ({ method, path }) =>
      path.includes(':id') && (method !== 'GET' || path.startsWith('/rooms')) && !/^\/(moderation|saved)/.test(path);
    for (const route of routesOf(server).filter(isOthers)) {
      const state = route.path.startsWith('/bills') ? 'sent' : undefined;
      const input = { params: paramsFor(route, scene), ...(route.body && { body: { ...body, state } }) };
      const { status } = await call(route, stranger, input);
      expect([nameOf(route), [403, 404, 409].includes(status)]).toEqual([nameOf(route), true]);
    }
    const socket = await stranger.connect();
    for (const event of events.filter(({ name }) => name === 'message:send' || name === 'read')) {
      expect(
        await socket.emit(event, { roomId: scene.rooms, clientId: randomUUID(), text: '끼어들기', seq: 1 }),
      ).toHaveProperty('error.code', 'not_in_room');
    }
  },
);
