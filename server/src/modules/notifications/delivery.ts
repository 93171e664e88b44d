import { notificationEvent } from '@hanin/contract/notifications';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { mutedKinds, notifications, type StoredNotice } from './tables';
import { worded } from './wording';

const { placeholder } = sql;
const ACTOR = sql`${placeholder('actorId')}::uuid`;
const KIND = sql`${placeholder('kind')}::text`;

const actorQuery = prepared((db) =>
  db
    .select({ nickname: users.nickname })
    .from(users)
    .where(and(eq(users.id, ACTOR), ne(users.accountState, 'banned'))),
);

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
          and not exists (select from ${mutedKinds} where ${mutedKinds.userId} = ${users.id} and ${mutedKinds.kind} = ${KIND})
        order by ${users.id}`,
    )
    .onConflictDoNothing()
    .returning({ userId: notifications.userId }),
);

/** Stores the notice for those of the members who should get it, and sends it to their devices. */
export async function deliver(ctx: Context, notice: StoredNotice, userIds: readonly string[]): Promise<void> {
  if (userIds.length === 0) return;
  const { id, kind, link, wording, actorId } = notice;
  const [actor] = actorId ? await actorQuery(ctx).execute({ actorId }) : [{ nickname: null }];
  if (!actor) return;
  const stored = await storeQuery(ctx).execute({ ...notice, wording: JSON.stringify(wording), userIds });
  ctx.live.send(
    stored.map(({ userId }) => userId),
    notificationEvent,
    { id, kind, link, text: worded(wording, actor.nickname) },
  );
}
