import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { healthRoutes } from '@hanin/contract/health';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test } from 'vitest';
import { callerFor } from '../../src/api-client';
import { startProcess } from '../support/installation';
import { busyRoom, eventually } from '../support/room';

/** A PostgreSQL that no other test uses. It lives until its input ends. */
async function ownPostgres(onTestFinished) {
  const command = 'echo "$TEST_DATABASE_URL|$TEST_POSTGRES_CTL"; cat';
  const child = spawn('bash', ['scripts/with-postgres.sh', 'bash', '-c', command], {
    env: { ...process.env, TEST_DATABASE_URL: '' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(async () => void (await (child.stdin.end(), once(child, 'exit'))));
  const [line] = await once(createInterface(child.stdout), 'line');
  const [url, control] = line.split('|');
  return { url, run: (args) => promisify(exec)(`${control} ${args}`, { shell: 'bash' }) };
}

test('while PostgreSQL restarts the servers answer 503, then recover, and members get what they missed', async ({
  onTestFinished,
}) => {
  const postgres = await ownPostgres(onTestFinished);
  const servers = await Promise.all([0, 1].map(() => startProcess(onTestFinished, { DATABASE_URL: postgres.url })));
  const calls = servers.map(({ url }) => callerFor(url));
  const room = await busyRoom(
    onTestFinished,
    servers.map(({ url }) => url),
  );

  const statuses = new Set();
  let isReading = true;
  const readers = room.members.map(async ({ call }) => {
    while (isReading) {
      const read = call(meetupRoutes.list, { query: { regionId: 'de-berlin' } });
      statuses.add(
        await read.then(
          () => 200,
          (error) => error.status ?? error.message,
        ),
      );
    }
  });
  onTestFinished(() => void (isReading = false));

  for (const mode of ['fast', 'immediate']) {
    await room.progress(10);
    await postgres.run(`stop -m ${mode}`);
    for (const call of calls) {
      await expect(call(healthRoutes.ready)).rejects.toMatchObject({ status: 503 });
      expect(await call(healthRoutes.alive)).toEqual({ ok: true });
    }
    await postgres.run('start');
    for (const call of calls) await eventually(() => call(healthRoutes.ready));
  }
  await room.progress(10);
  isReading = false;
  await Promise.all(readers);

  expect([...statuses].sort()).toEqual([200, 503]);
  expect(new Set(room.chatters.flatMap(({ refusals }) => [...refusals]))).toEqual(new Set(['unavailable']));
  await room.expectNothingLost();
});
