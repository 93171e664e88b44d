import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../app';
import { databaseFromPglite } from '../../platform/database/embedded';
import { MIGRATIONS_DIR } from '../../platform/paths';
import { formerIdentities } from '../auth/tables';
import { keptSenders } from '../chat/tables';
import { listInbox } from '../notifications/inbox';
import { readCase } from './case-file';
import { decide } from './decisions';
import { awaitFollowUps } from './follow-ups';
import { listMyReports } from './my-reports';
import { listSanctions } from './sanctions';

test("1.0.0's cases, reports, log, warnings and barred identities open whole, and can be decided again", async () => {
  const [initial] = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const [scammer, victim, moderator, caseId, listingId] = [1, 2, 3, 4, 5].map(() => randomUUID());
  const client = await PGlite.create();
  await client.exec(initial.sql.join(''));
  await client.exec(`
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
    insert into drizzle.__drizzle_migrations (hash, created_at) values ('${initial.hash}', ${initial.folderMillis});
    insert into users (id, nickname, account_state, language, status, home_region_id, current_region_id, created_at)
      select id::uuid, nickname, state, 'ko', 'resident', 'de-berlin', 'de-berlin', now() from (values
        ('${scammer}', '사기꾼', 'banned'), ('${victim}', '민지', 'active'), ('${moderator}', '도윤', 'active')) as given (id, nickname, state);
    insert into cases (id, target_type, target_id, author_id, state, reason, action, appeal, queued_at, rank, decided_at)
      values ('${caseId}', 'listing', '${listingId}', '${scammer}', 'appealed', 'scam', 'ban', '오해예요', now(), now(), now());
    insert into reports (case_id, reporter_id, reason, detail, snapshot, fingerprint, counts, created_at)
      values ('${caseId}', '${victim}', 'scam', '돈을 보냈어요',
        '{"authorId": "${scammer}", "text": "원룸 임대\\n보증금 먼저", "photoUrls": [], "nickname": "사기꾼"}', '', true, now());
    insert into moderation_log (case_id, moderator_id, action, reason, note, created_at)
      values ('${caseId}', '${moderator}', 'ban', 'scam', '계좌 확인함', now());
    insert into notifications (user_id, id, kind, wording, link, once, created_at)
      values ('${victim}', gen_random_uuid(), 'safety', '{"text": {"ko": "경고", "en": "Warning"}}', '/chats', 'scam ${scammer}', now());
    insert into barred_identities values ('a-hash')`);

  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hanin-upgrade-'));
  const app = await createApp({ environment: { DATA_DIR }, database: (log) => databaseFromPglite(client, log) });
  onTestFinished(() => app.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  const { ctx } = app;
  const all = { limit: 20 };
  expect(await readCase(ctx, moderator, caseId)).toMatchObject({
    title: '원룸 임대',
    link: `/listings/${listingId}`,
    hidesItem: true,
    appeal: '오해예요',
    reports: [
      { detail: '돈을 보냈어요', snapshot: '원룸 임대\n보증금 먼저', authorNickname: '사기꾼', screenshotUrls: [] },
    ],
    log: [{ moderator: '도윤', action: 'ban', note: '계좌 확인함', byOperator: false }],
  });
  expect((await listMyReports(ctx, victim, all)).items).toMatchObject([{ state: 'actioned', action: 'ban' }]);
  expect((await listSanctions(ctx, scammer, all)).items).toMatchObject([{ state: 'appealed', reason: 'scam' }]);
  expect(await ctx.db.select().from(formerIdentities)).toMatchObject([{ hash: 'a-hash', isBarred: true }]);
  expect(await ctx.db.select().from(keptSenders)).toMatchObject([{ userId: scammer, nickname: '사기꾼' }]);

  await decide(ctx, moderator, caseId, { action: 'reverse', reason: 'scam' });
  await awaitFollowUps(ctx);
  expect((await listInbox(ctx, victim, 'ko', all)).items).toMatchObject([
    { text: expect.stringContaining('바로잡아요') },
  ]);
});
