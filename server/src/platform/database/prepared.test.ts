import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { meetups } from '../../modules/meetups/tables';
import { users } from '../../modules/members/tables';
import { hostMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { prepared } from './prepared';
import { reading, together } from './reading';

const server = await serverForFile();

test('a prepared query and a reading give rows exactly as Drizzle does', async () => {
  await hostMeetup(await server.member());
  await server.member();
  const build = (db) =>
    db
      .select({
        user: users,
        joinedAt: users.createdAt,
        hosted: { id: meetups.id, startAt: meetups.startAt, loud: sql`upper(${meetups.title})` },
        mixed: { title: meetups.title, nickname: users.nickname },
        deep: { er: { seats: sql`${meetups.capacity}::text`.mapWith(Number).as('seats') } },
      })
      .from(users)
      .leftJoin(meetups, eq(meetups.hostId, users.id))
      .orderBy(meetups.id);
  const expected = await build(server.ctx.db);
  expect(expected.map(({ hosted }) => hosted === null)).toEqual([false, true]);
  expect(await prepared(build)(server.ctx).execute()).toEqual(expected);
  expect(await reading(build)(server.ctx, {})).toEqual(expected);
});

test('readings that go together keep their own values, and text stays text', async () => {
  const echo = reading((db) =>
    db
      .select({ said: sql`${sql.placeholder('text')}::text` })
      .from(sql`generate_series(1, ${sql.placeholder('times')}::int)`),
  );
  const say = (text, times) => echo(server.ctx, { text, times }).map((rows) => rows.map(({ said }) => said));
  const awkward = `$1 '"\\ \u2028 👨‍👩‍👧`;
  const inner = together(server.ctx, { none: say('없음', 0), awkward: say(awkward, 1) });
  expect(await together(server.ctx, { twice: say('네', 2), plain: 7, inner })).toEqual({
    twice: ['네', '네'],
    plain: 7,
    inner: { none: [], awkward: [awkward] },
  });
});
