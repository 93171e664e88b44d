import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { meetups } from '../../modules/meetups/tables';
import { users } from '../../modules/members/tables';
import { hostMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { prepared } from './prepared';

const server = await serverForFile();

test('a prepared query reads rows exactly as Drizzle does', async () => {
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
});
