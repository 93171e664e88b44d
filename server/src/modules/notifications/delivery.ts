import { notificationEvent } from '@hanin/contract/notifications';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { mutedKinds, notifications, type StoredNotice } from './tables';
import { worded } from './wording';

const { placeholder } = sql;
const ACTOR = sql`${placeholder('actorId')}::uuid`;
const KIND = sql`${placeholder('kind')}::text`;

/** The nesting keeps table names, which Drizzle drops from the outer level of what a statement returns. */
const ofActor = (column: SQLWrapper): SQL => sql`(${sql`select ${column} from ${users} where ${users.id} = ${ACTOR}`})`;

const storeQuery = prepared((db) =>
  db
    .insert(notifications)
    .select(
      sql`select ${users.id}, ${placeholder('id')}::uuid, ${KIND}, ${placeholder('wording')}::text::jsonb,
          ${placeholder('link')}::text, ${ACTOR}, ${placeholder('once')}::text, ${placeholder('about')}::text,
          ${placeholder('createdAt')}::timestamptz, false
        from ${users}
        where ${users.id} = any(${placeholder('userIds')}::uuid[])
          and ${users.accountState} <> 'deleted'
          and ${users.id} is distinct from ${ACTOR}
          and ${notBlocked(ACTOR, users.id)}
          and ${ofActor(users.accountState)} is distinct from 'banned'
          and not exists (select from ${mutedKinds} where ${mutedKinds.userId} = ${users.id} and ${mutedKinds.kind} = ${KIND})
        order by ${users.id}`,
    )
    .onConflictDoNothing()
    .returning({ userId: notifications.userId, actorName: sql<string | null>`${ofActor(users.nickname)}` }),
);

/** Stores the notice for those of the members who should get it, and sends it to their devices. */
export async function deliver(ctx: Context, notice: StoredNotice, userIds: readonly string[]): Promise<void> {
  if (userIds.length === 0) return;
  const { id, kind, link, wording } = notice;
  const stored = await storeQuery(ctx).execute(
    Object.assign({ userIds }, notice, { wording: JSON.stringify(wording) }),
  );
  ctx.live.send(
    stored.map(({ userId }) => userId),
    notificationEvent,
    { id, kind, link, text: worded(wording, stored[0]?.actorName ?? null) },
  );
}
