import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../app';
import { openFromTemplate } from '../../testing/test-database';

test('the database stays open for a request whose client has hung up', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hanin-test-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const app = await createApp({ environment: { PORT: '0', DATA_DIR }, database: openFromTemplate });
  const steps = new EventEmitter();
  let rows;
  app.http.get('/slow', async () => {
    steps.emit('started');
    await once(app.http.server, 'close');
    // Between these queries, a server that did not wait for the request would close the database.
    for (let turn = 0; turn < 20; turn += 1) await setImmediate().then(() => app.ctx.db.execute(sql`select`));
    ({ rows } = await app.ctx.db.execute(sql`select 1 as one`));
  });

  const request = get(`${await app.listen()}/slow`).on('error', () => undefined);
  await once(steps, 'started');
  request.destroy();
  await app.close();
  expect(rows).toEqual([{ one: 1 }]);
});
