import { PGlite } from '@electric-sql/pglite';
import { foldText } from '@hanin/contract/text';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIR } from '../paths';
import { pairsOf, searchFields } from './search';

const MIGRATIONS_OF_1_0_0 = 3;

test('after an upgrade, the items of 1.0.0 are indexed exactly as new ones, and its word lists are split', async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ sql }) => sql.join(''));
  for (const migration of migrations.slice(0, MIGRATIONS_OF_1_0_0)) await db.exec(migration);
  await db.exec(`
    insert into users (nickname, language, status, home_region_id, current_region_id, created_at)
      values ('seller', 'ko', 'resident', 'de-berlin', 'de-berlin', now());
    insert into filter_words (word, kind) values ('카지노, 도박', 'refused'), ('도박', 'refused')`);

  const unit = fc.oneof(
    fc.constantFrom(...'비자맛집Éñßøłđðıæœởガйㆍ…「」’·🍜'),
    fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }),
  );
  const texts = fc.sample(fc.tuple(fc.string({ unit }), fc.string({ unit })), { seed: 7, numRuns: 200 });
  for (const [title, body] of texts) {
    const folded = [title, body].map(foldText);
    await db.query(
      `insert into listings (author_id, board, region_id, title, body, photo_urls, search_text, search_pairs, created_at)
        select id, 'jobs', 'de-berlin', $1, $2, '{}', $3, $4, now() from users`,
      [title, body, folded.join('\n'), [...new Set(folded.flatMap(pairsOf))]],
    );
  }

  for (const migration of migrations.slice(MIGRATIONS_OF_1_0_0)) await db.exec(migration);
  const { rows } = await db.query('select * from listings');
  expect(rows).toHaveLength(texts.length);
  for (const row of rows) {
    const { searchText, searchPairs } = searchFields(row.title, row.body);
    expect([row.search_text, row.search_pairs.sort()]).toEqual([searchText, searchPairs.sort()]);
  }
  expect((await db.query('select word from filter_words order by word')).rows).toEqual([
    { word: '도박' },
    { word: '카지노' },
  ]);
});
