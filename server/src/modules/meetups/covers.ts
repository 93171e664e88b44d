import type { Room } from '@hanin/contract/chat';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { VIEWER, visibleTo } from '../members/visibility';
import { meetups } from './tables';

const coversQuery = prepared((db) =>
  db
    .select({
      id: meetups.id,
      category: meetups.category,
      photoUrls: sql<string[]>`case when ${visibleTo(VIEWER, meetups.hostId, { hidden: meetups.takenDown })}
        then ${meetups.photoUrls}[1:1] else '{}' end`,
    })
    .from(meetups)
    .where(sql`${meetups.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

export async function readCovers(ctx: Context, viewerId: string, ids: string[]): Promise<NonNullable<Room['cover']>[]> {
  return ids.length > 0 ? coversQuery(ctx).execute({ viewerId, ids }) : [];
}
