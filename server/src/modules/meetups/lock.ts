import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { catchUp } from './catch-up';
import { announceMeetupChange } from './notifications';
import { findSession } from './schedule';
import { requireHost, requireNotOver, requireOrganiser, requireRunning } from './state';
import { meetups, type Meetup, type Session } from './tables';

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

type Work<Result> = (meetup: Meetup) => Promise<Result>;
type SessionWork<Result> = (meetup: Meetup, session: Session) => Promise<Result>;

/**
 * Every change to a meetup, its sessions or its attendances runs under this lock, which is taken before the room's.
 * A session that is over is ended first, so that a late sweep cannot change who attended it.
 */
export function withMeetupLock<Result>(ctx: Context, id: string, work: Work<Result>): Promise<Result> {
  return ctx.transaction(async () => {
    const meetup = await lockRow(ctx, id);
    await catchUp(ctx, meetup);
    return work(meetup);
  });
}

/** A change by the host or a co-host to a meetup that is not over. */
export function asOrganiser<Result>(ctx: Context, viewerId: string, id: string, work: Work<Result>): Promise<Result> {
  return withMeetupLock(ctx, id, async (meetup) => {
    await requireOrganiser(ctx, viewerId, meetup);
    requireNotOver(meetup);
    const result = await work(meetup);
    await announceMeetupChange(ctx, meetup);
    return result;
  });
}

/** As `asOrganiser`, for what a co-host may not do. */
export function asHost(ctx: Context, viewerId: string, id: string, work: Work<void>): Promise<void> {
  return asOrganiser(ctx, viewerId, id, (meetup) => {
    requireHost(viewerId, meetup);
    return work(meetup);
  });
}

/** A change to one session. The session is read again once the lock is held. */
export async function withSession<Result>(ctx: Context, sessionId: string, work: SessionWork<Result>): Promise<Result> {
  return withMeetupLock(ctx, (await findSession(ctx, sessionId)).meetupId, async (meetup) => {
    const result = await work(meetup, await findSession(ctx, sessionId));
    await announceMeetupChange(ctx, meetup);
    return result;
  });
}

/** A change by the host or a co-host to one session of a running meetup. */
export function manageSession<Result>(
  ctx: Context,
  viewerId: string,
  sessionId: string,
  work: SessionWork<Result>,
): Promise<Result> {
  return withSession(ctx, sessionId, async (meetup, session) => {
    await requireOrganiser(ctx, viewerId, meetup);
    requireRunning(meetup);
    return work(meetup, session);
  });
}
