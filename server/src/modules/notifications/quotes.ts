import type { ContentType } from '@hanin/contract/content';
import type { Localized } from '@hanin/contract/language';
import { and, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { aboutItem } from './notify';
import { notifications } from './tables';

const REMOVED: Localized = { ko: '가려진 제목', en: 'title removed' };

/** Takes what members wrote out of the notifications about these items. The news itself, such as a cancellation, stays. */
export async function blankQuotesFrom(ctx: Context, type: ContentType, ids: string[]): Promise<void> {
  const slots = sql`(${notifications.wording} -> 'slots')`;
  const blanked = sql`(
    select jsonb_object_agg(key, case jsonb_typeof(value) when 'string' then ${JSON.stringify(REMOVED)}::text::jsonb else value end)
    from jsonb_each(${slots}))`;
  const keys = ids.map((id) => aboutItem(type, id));
  const changed = await ctx.db
    .update(notifications)
    .set({ wording: sql`jsonb_set(${notifications.wording}, '{slots}', ${blanked})` })
    .where(and(inArray(notifications.about, keys), sql`${slots} <> '{}'`))
    .returning({ userId: notifications.userId });
  ctx.live.refresh([...new Set(changed.map(({ userId }) => userId))], ['notifications']);
}
