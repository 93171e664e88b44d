import { OPTIONAL_KINDS, type NotificationSettings } from '@hanin/contract/notifications';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { VIEWER } from '../members/visibility';
import { mutedKinds } from './tables';

const mutedQuery = prepared((db) =>
  db.select({ kind: mutedKinds.kind }).from(mutedKinds).where(eq(mutedKinds.userId, VIEWER)),
);

export async function readSettings(ctx: Context, viewerId: string): Promise<NotificationSettings> {
  const muted = (await mutedQuery(ctx).execute({ viewerId })).map(({ kind }) => kind);
  return Object.fromEntries(OPTIONAL_KINDS.map((kind) => [kind, !muted.includes(kind)])) as NotificationSettings;
}

export function changeSettings(ctx: Context, userId: string, changes: Partial<NotificationSettings>): Promise<void> {
  return ctx.transaction(async () => {
    for (const kind of OPTIONAL_KINDS) {
      if (changes[kind] === false) await ctx.db.insert(mutedKinds).values({ userId, kind }).onConflictDoNothing();
      if (changes[kind] === true)
        await ctx.db.delete(mutedKinds).where(and(eq(mutedKinds.userId, userId), eq(mutedKinds.kind, kind)));
    }
    ctx.live.refresh([userId], ['notification-settings']);
  });
}
