import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { authRoutes } from '@hanin/contract/auth';
import { profileRoutes } from '@hanin/contract/profiles';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { callerFor } from './api-client';
import { createApp } from './app';
import { restore } from './commands/restore';
import { isInChat, pageOf } from './testing/club';
import { scoresOf, sessionsOf } from './testing/meetups';
import { createPostgresDatabase, POSTGRES_URL } from './testing/test-database';
import { TEST_PASSWORD } from './testing/test-server';

// Version 1.0.0 wrote this backup, and gave these answers just before. Its full group has two in line and three past
// weeks: one with a skip, a no-show and a rating, one cancelled, and one that overlapped another meetup.
const SAMPLE = join(import.meta.dirname, '../stored-formats/1.0.0/group');
const facts = JSON.parse(readFileSync(`${SAMPLE}.json`, 'utf8'));

test('a group from 1.0.0 opens with its members, skips, waitlist, history and scores, and goes on', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'hanin-group-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  await extract({ cwd, file: `${SAMPLE}.tar.br` });
  const environment = {
    PORT: '0',
    DATA_DIR: join(cwd, 'new'),
    DATABASE_URL: POSTGRES_URL && (await createPostgresDatabase()),
  };
  await restore(environment, join(cwd, 'backup'));
  let { now } = facts;
  const app = await createApp({ environment, clock: { now: () => new Date(now) } });
  onTestFinished(() => app.close());
  const url = await app.listen();
  await app.sweep();

  const people = {};
  for (const [name, { scores, viewer, history }] of Object.entries(facts.members)) {
    const { token, user } = await callerFor(url)(authRoutes.signIn, {
      body: { email: `sample-${name}@example.com`, password: TEST_PASSWORD },
    });
    const member = (people[name] = { call: callerFor(url, token) });
    expect(await pageOf(member, facts.group), name).toMatchObject({ ...facts.group, rsvp: 'optOut', viewer });
    expect(await isInChat(member, facts.group), name).toBe(viewer.attendance !== 'waitlisted');
    expect(await scoresOf(member), name).toEqual(scores);
    const { items } = await member.call(profileRoutes.activity, {
      params: { id: user.id },
      query: { kind: viewer.isHost ? 'hosted' : 'joined' },
    });
    expect(items.map(({ id }) => id).sort(), name).toEqual(history);
  }
  const { host, regular, absentee, skipper, first } = people;
  expect((await pageOf(host, facts.group)).sessions.slice(0, 4)).toMatchObject(facts.sessions);
  expect((await sessionsOf(skipper, facts.group)).map(({ viewer }) => viewer.going)).toEqual([
    false,
    ...Array(11).fill(true),
  ]);

  await absentee.call(attendanceRoutes.leave, {
    params: { id: (await pageOf(absentee, facts.group)).viewer.attendanceId },
  });
  now = '2027-01-31T09:00Z';
  await app.sweep();
  // Scores are counted again from the whole history, in which both overlapping sessions still count.
  expect(await Promise.all([host, regular, skipper, first].map(scoresOf))).toEqual([
    [0, facts.members.host.scores[1] + 15],
    [facts.members.regular.scores[0] + 10, 0],
    facts.members.skipper.scores,
    [10, 0],
  ]);
});
