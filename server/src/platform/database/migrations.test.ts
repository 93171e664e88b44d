import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIR } from '../paths';

const [initial, ...later] = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

test("an upgrade keeps notices that were on their way, and counts guides' helpful answers", async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  await db.exec(initial.sql.join(''));
  await db.exec(`
    insert into users (nickname, language, status, home_region_id, current_region_id, created_at)
      select name, 'ko', 'resident', 'de-berlin', 'de-berlin', now() from unnest('{guide,muted}'::text[]) name;
    insert into muted_notification_kinds select id, 'urgent' from users where nickname = 'muted';
    insert into guides (user_id, region_id, topics) select id, 'de-berlin', '{visa}' from users where nickname = 'guide';
    insert into helpful_answers select gen_random_uuid(), user_id from guides, generate_series(1, 2);
    insert into notification_batches (user_ids, id, kind, wording, link, created_at)
      select array_agg(id), gen_random_uuid(), 'urgent', '{}', '/quick-posts', now() from users`);

  for (const { sql } of later) await db.exec(sql.join(''));
  const rowsOf = async (query) => (await db.query(query)).rows;
  expect(await rowsOf('select helpful_count from guides')).toEqual([{ helpful_count: 2 }]);
  expect(await rowsOf('select nickname, link from notifications join users on users.id = user_id')).toEqual([
    { nickname: 'guide', link: '/quick-posts' },
  ]);
});
