import { notificationEvent } from '@hanin/contract/notifications';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { together, writing, type Reading } from '../../platform/database/reading';
import { only } from '../../platform/database/rows';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { mutedKinds, notifications, type StoredNotice } from './tables';
import { worded } from './wording';

const { placeholder } = sql;
const ACTOR = sql`${placeholder('actorId')}::uuid`;
const KIND = sql`${placeholder('kind')}::text`;

/** The nesting keeps table names, which Drizzle drops from the outer level of a select. */
const ofActor = (column: SQLWrapper): SQL => sql`(${sql`select ${column} from ${users} where ${users.id} = ${ACTOR}`})`;

const storeQuery = writing((db) => {
  const stored = db
    .insert(notifications)
    .select(
      sql`select ${users.id}, ${placeholder('id')}::uuid, ${KIND}, ${placeholder('wording')}::text::jsonb,
          ${placeholder('link')}::text, ${ACTOR}, ${placeholder('once')}::text, ${placeholder('about')}::text,
          ${placeholder('createdAt')}::timestamptz, false
        from ${users}
        where ${users.id} = any((select ${placeholder('userIds')}::uuid[])::uuid[])
          and ${users.accountState} <> 'deleted'
          and ${users.id} is distinct from ${ACTOR}
          and ${notBlocked(ACTOR, users.id)}
          and ${ofActor(users.accountState)} is distinct from 'banned'
          and not exists (select from ${mutedKinds} where ${mutedKinds.userId} = ${users.id} and ${mutedKinds.kind} = ${KIND})
        order by ${users.id}`,
    )
    .onConflictDoNothing()
    .returning({ userId: notifications.userId });
  const told = {
    userIds: sql<string[]>`array(table notified)`,
    actorName: sql<string | null>`${ofActor(users.nickname)}`,
  };
  return { steps: { notified: stored }, select: db.select(told).from(sql`(select) once`) };
});

/** Stores the notice for those of the members who should get it, and sends it to their devices. */
export function deliver(ctx: Context, notice: StoredNotice, userIds: readonly string[]): Reading<unknown> {
  if (userIds.length === 0) return together(ctx, {});
  const { id, kind, link, wording } = notice;
  return storeQuery(ctx, Object.assign({ userIds }, notice, { wording: JSON.stringify(wording) })).map((rows) => {
    const told = only(rows);
    ctx.live.send(told.userIds, notificationEvent, { id, kind, link, text: worded(wording, told.actorName) });
  });
}
