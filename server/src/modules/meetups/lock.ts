import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { reading, type Reading } from '../../platform/database/reading';
import { found } from '../../platform/refusal';
import { announceMeetupChange } from './notices';
import { catchUp } from './schedule';
import { requireHost, requireRunning } from './state';
import { meetups, type Meetup } from './tables';

const lockQuery = reading((db) =>
  db
    .select()
    .from(meetups)
    .where(eq(meetups.id, sql.placeholder('id')))
    .for('no key update'),
);

export function lockRow(ctx: Context, id: string): Reading<Meetup> {
  return lockQuery(ctx, { id }).map(([meetup]) => found(meetup));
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
