import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { users } from '../../modules/members/tables';
import { serverForFile } from '../../testing/suite';
import { POSTGRES_URL } from '../../testing/test-database';
import { secrets } from '../tables';
import { deleteInBatches, forEachBatch } from './batches';
import { vacuumChangedTables } from './embedded-vacuum';
import { lockOn } from './locks';
import { prepared } from './prepared';

const server = await serverForFile();
const { ctx } = server;

const setBio = prepared((db) =>
  db
    .update(users)
    .set({ bio: sql`${sql.placeholder('bio')}` })
    .where(eq(users.id, sql.placeholder('id'))),
);
const bioOf = async ({ id }) => (await ctx.db.select().from(users).where(eq(users.id, id)))[0].bio;
const addRows = (prefix, count) =>
  ctx.db.execute(sql`insert into secrets select ${prefix} || n, '' from generate_series(1, ${count}::int) n`);

test('a prepared query that first ran outside a transaction is rolled back with one', async () => {
  const { id } = await server.member();
  await setBio(ctx).execute({ id, bio: 'before' });
  const effect = vi.fn();
  const failing = ctx.transaction(async () => {
    await setBio(ctx).execute({ id, bio: 'inside' });
    ctx.afterCommit(effect);
    throw new Error(await bioOf({ id }));
  });
  await expect(failing).rejects.toThrow('inside');
  expect([await bioOf({ id }), effect.mock.calls]).toEqual(['before', []]);
});

test('work that outlives its failed transaction cannot write outside it', async () => {
  const { id } = await server.member();
  let resume;
  let straggler;
  const failing = ctx.transaction(async () => {
    straggler = new Promise((resolve) => (resume = resolve)).then(() => setBio(ctx).execute({ id, bio: 'late' }));
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  resume();
  await expect(straggler).rejects.toThrow('rolled back');
  expect(await bioOf({ id })).toBeNull();
});

test('batches reach every row once', async () => {
  await addRows('batch ', 1234);
  const where = sql`${secrets.name} like 'batch %'`;
  const batches = [];
  await forEachBatch(ctx, { key: secrets.name, where, size: 70 }, async (keys) => batches.push(keys));
  expect(Math.max(...batches.map(({ length }) => length))).toBe(70);
  expect([batches.flat().length, new Set(batches.flat()).size]).toEqual([1234, 1234]);
  await deleteInBatches(ctx, secrets, where);
  expect(await ctx.db.$count(secrets, where)).toBe(0);
});

test.skipIf(POSTGRES_URL)('the embedded database analyses a table that has grown', async () => {
  await addRows('grown ', 5000);
  await vacuumChangedTables(ctx);
  const { rows } = await ctx.db.execute(sql`select reltuples from pg_class where relname = 'secrets'`);
  expect(rows[0].reltuples).toBeGreaterThanOrEqual(5000);
});

test.skipIf(!POSTGRES_URL)('the loser of a deadlock runs again, and its effects run once', async () => {
  const [attempts, effects] = [[], []];
  const lockBoth = (first, second) =>
    ctx.transaction(async () => {
      ctx.afterCommit(() => effects.push(first));
      await lockOn(ctx, first);
      attempts.push(first);
      await vi.waitUntil(() => attempts.length >= 2, 30_000);
      await lockOn(ctx, second);
    });
  await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')]);
  expect([attempts.length, effects.sort()]).toEqual([3, ['a', 'b']]);
});

test.skipIf(!POSTGRES_URL)('reads in a snapshot do not see a write that commits between them', async () => {
  const member = await server.member();
  const outside = ctx.db;
  const seen = await ctx.snapshot(async () => {
    const first = await bioOf(member);
    await outside.update(users).set({ bio: 'changed' }).where(eq(users.id, member.id));
    return [first, await bioOf(member)];
  });
  expect([...seen, await bioOf(member)]).toEqual([null, null, 'changed']);
});
