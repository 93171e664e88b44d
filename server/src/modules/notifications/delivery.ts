import { notificationEvent } from '@hanin/contract/notifications';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asTypical, idList, prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { dailyCounts, mutedKinds, notifications, type StoredNotification } from './tables';
import { notificationText } from './wording';

const { placeholder } = sql;
const ACTOR = sql`${placeholder('actorId')}::uuid`;
const KIND = sql`${placeholder('kind')}::text`;
const ONCE = sql`${placeholder('once')}::text`;

/** The nesting keeps table names, which Drizzle drops from the outer level of a select. */
const ofActor = (column: SQLWrapper): SQL<string | null> =>
  sql`(${sql`select ${column} from ${users} where ${users.id} = ${ACTOR}`})`;

// Locking each member's row makes this wait for a deletion that is under way, and then leave that member out.
const fromRecipients = sql`from ${users}
  where ${users.id} = any(${idList('userIds')})
    and ${users.accountState} <> 'deleted'
    and ${users.id} is distinct from ${ACTOR}
    and ${notBlocked(ACTOR, users.id)}
    and ${ofActor(users.accountState)} is distinct from 'banned'
    and not exists (select from ${mutedKinds} where ${mutedKinds.userId} = ${users.id} and ${mutedKinds.kind} = ${KIND})
    and not exists (select from ${notifications}
      where ${notifications.userId} = ${users.id} and ${notifications.once} = ${asTypical(ONCE)} offset 0)
  order by ${users.id} for key share`;

const storeQuery = prepared((db) =>
  db
    .insert(notifications)
    .select(
      sql`select ${users.id}, ${placeholder('id')}::uuid, ${KIND}, ${placeholder('wording')}::text::jsonb,
          ${placeholder('link')}::text, ${ACTOR}, ${ONCE}, ${placeholder('about')}::text,
          ${placeholder('createdAt')}::timestamptz, false
        ${fromRecipients}`,
    )
    .onConflictDoNothing()
    .returning({ userId: notifications.userId, actorName: ofActor(users.nickname) }),
);

/** Stores the notification for those of the members who should get it, and sends it to their devices. */
export async function deliver(
  ctx: Context,
  notification: StoredNotification,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const { id, kind, link, wording } = notification;
  const stored = await storeQuery(ctx).execute({ ...notification, userIds, wording: JSON.stringify(wording) });
  const text = notificationText(wording, stored[0]?.actorName ?? null);
  const recipients = stored.map(({ userId }) => userId);
  ctx.live.send(recipients, notificationEvent, { id, kind, link, text });
}

const MAX = sql`${placeholder('max')}::int`;
const SENT_AT = sql`${placeholder('createdAt')}::timestamptz`;

// The update waits for the row, so notifications that are sent at the same moment count one another.
const countQuery = prepared((db) =>
  db
    .insert(dailyCounts)
    .select(sql`select ${users.id}, ${KIND}, array[${SENT_AT}] ${fromRecipients}`)
    .onConflictDoUpdate({
      target: [dailyCounts.userId, dailyCounts.kind],
      set: { sentAt: sql`(${SENT_AT} || ${dailyCounts.sentAt})[1:${MAX}]` },
      setWhere: sql`coalesce(${dailyCounts.sentAt}[${MAX}] <= ${SENT_AT} - interval '24 hours', true)`,
    })
    .returning({ userId: dailyCounts.userId }),
);

/** As `deliver`, to those who have had fewer than `max` of its kind this way in 24 hours. Returns their ids. */
export async function deliverWithinDailyLimit(
  ctx: Context,
  notification: StoredNotification,
  userIds: readonly string[],
  max: number,
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const recipients = (await countQuery(ctx).execute({ ...notification, userIds, max })).map(({ userId }) => userId);
  await deliver(ctx, notification, recipients);
  return recipients;
}
