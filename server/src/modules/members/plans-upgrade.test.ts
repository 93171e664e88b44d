import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIR } from '../../platform/paths';

const MIGRATIONS_OF_1_0_0 = 3;

test('the statuses, trips, move months and lounges of 1.0.0 become plans and stays', async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ sql }) => sql.join(''));
  for (const migration of migrations.slice(0, MIGRATIONS_OF_1_0_0)) await db.exec(migration);
  await db.exec(`
    create temporary table people as select gen_random_uuid() as id, * from (values
      ('planner', 'planning', 'ca-vancouver', null, '2027-09', '{}'),
      ('planner looking at home', 'planning', 'kr-seoul', null, null, '{ca-toronto,fr-paris}'),
      ('planner without a row', 'planning', 'de-berlin', null, null, null),
      ('resident', 'resident', 'fr-paris', null, null, '{kr-seoul}'),
      ('traveller', 'traveller', 'fr-paris', '{"regionId":"nz-auckland","from":"2027-02-10","to":"2027-02-12"}', null, '{}')
    ) person(name, status, looked_at, trip, move_month, recent);
    insert into users (id, nickname, language, status, home_region_id, current_region_id, created_at)
      select id, name, 'ko', status, 'kr-seoul', looked_at, now() from people;
    insert into whereabouts (user_id, trip, move_month, recent_region_ids)
      select id, trip::jsonb, move_month, recent::text[] from people where recent is not null;
    insert into rooms (kind, title, region_id, last_seq, last_message_at, created_at)
      values ('lounge', '', 'nz-auckland', 7, now(), now());
    insert into lounges select region_id, id from rooms;
    insert into room_members (room_id, user_id, joined_seq, read_seq, joined_at)
      select rooms.id, people.id, 0, 0, now() from rooms, people where name in ('resident', 'traveller');
    insert into departures select id, 'nz-auckland', '2027-02-12T11:00Z' from people where name = 'traveller'`);

  for (const migration of migrations.slice(MIGRATIONS_OF_1_0_0)) await db.exec(migration);
  const rowsOf = async (query) => (await db.query(query, [], { rowMode: 'array' })).rows;
  const byName = 'join users on users.id = user_id order by nickname';
  expect(await rowsOf(`select nickname, region_id, move_month, destination_ids from destinations ${byName}`)).toEqual([
    ['planner', 'ca-vancouver', '2027-09', ['ca-vancouver']],
    ['planner looking at home', 'ca-toronto', null, ['ca-toronto']],
    ['planner without a row', 'de-berlin', null, ['de-berlin']],
  ]);
  expect(await rowsOf(`select region_id, last_day::text, starts_at, ends_at, shows_trip from trips ${byName}`)).toEqual(
    [['nz-auckland', '2027-02-12', new Date('2027-02-09T11:00Z'), new Date('2027-02-12T11:00Z'), false]],
  );
  expect(await rowsOf(`select nickname, end_reason from lounge_stays ${byName}`)).toEqual([
    ['resident', 'away'],
    ['traveller', 'tripEnded'],
  ]);
  expect(await rowsOf('select private_through_seq from lounges')).toEqual([[7]]);
});
