import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { announceMeetupChange } from './notifications';
import { catchUp } from './schedule';
import { requireHost, requireRunning } from './state';
import { meetups, type Meetup } from './tables';

const lockQuery = prepared((db) =>
  db
    .select()
    .from(meetups)
    .where(eq(meetups.id, sql.placeholder('id')))
    .for('no key update'),
);

export async function lockRow(ctx: Context, id: string): Promise<Meetup> {
  const [meetup] = await lockQuery(ctx).execute({ id });
  return orRefuse(meetup);
}

/** A subquery that locks several meetups in the order of their ids, so that two such statements cannot deadlock. */
export function lockedInOrder(ctx: Context, ids: string[]): SQLWrapper {
  return ctx.db
    .select({ id: meetups.id })
    .from(meetups)
    .where(inArray(meetups.id, ids))
    .orderBy(meetups.id)
    .for('no key update');
}

/**
 * Every change to a meetup or its attendances runs under this lock, taken before the room's.
 * Sessions that are over end first, so that a late sweep cannot change who attended them.
 */
export function withMeetupLock<Result>(
  ctx: Context,
  id: string,
  work: (meetup: Meetup) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async () => {
    const meetup = await lockRow(ctx, id);
    await catchUp(ctx, meetup);
    return work(meetup);
  });
}

/** A change by the host to a meetup that is still running. */
export function asHost(
  ctx: Context,
  viewerId: string,
  id: string,
  work: (meetup: Meetup) => Promise<void>,
): Promise<void> {
  return withMeetupLock(ctx, id, async (meetup) => {
    requireHost(viewerId, meetup);
    requireRunning(meetup);
    await work(meetup);
    await announceMeetupChange(ctx, meetup);
  });
}
