import { linkTo } from '@hanin/contract/content';
import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
import { sessionErrors } from '@hanin/contract/sessions';
import { TRUST_WINDOWS, trustErrors, type PastSession } from '@hanin/contract/trust';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { aboutItem, notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { regionOf } from '../regions/catalogue';
import { recountAround } from './counting';
import { roleIn } from './organisers';
import { recomputeScores } from './scores';
import { participations, pastSessions, ratings, type PastSessionRow } from './tables';

const MARKED: Localized = {
  ko: '‘{title}’ 모임에 불참으로 표시됐어요. 참석하셨다면 호스트에게 알려 주세요.',
  en: 'You were marked as a no-show at “{title}”. If you were there, tell the host.',
};
const UNMARKED: Localized = {
  ko: '‘{title}’ 모임의 불참 표시가 취소됐어요.',
  en: 'Your no-show mark at “{title}” was taken back.',
};

type Window = keyof typeof TRUST_WINDOWS;

export function isOpen(ctx: Context, window: Window, { endedAt }: { endedAt: Date }): boolean {
  return ctx.clock.now() < later(endedAt, TRUST_WINDOWS[window]);
}

/** For a query on `pastSessions`. A closed account takes its ratings along, and gets no new ones. */
export const isHostPresent = sql<boolean>`(${sql`select ${users.accountState} <> 'deleted' from ${users} where ${users.id} = ${pastSessions.hostId}`})`;

const isOnRecord = sql<boolean>`${isNotNull(participations.userId)}`;
const isOrganiser = sql<boolean>`(${pastSessions.hostId} = ${VIEWER} or ${roleIn(pastSessions.meetupId, VIEWER)} is not null)`;

const ownSessionQuery = prepared((db) =>
  db
    .select({
      session: pastSessions,
      stars: ratings.stars,
      comment: ratings.comment,
      hasHost: isHostPresent,
      isOnRecord,
      isOrganiser,
    })
    .from(pastSessions)
    .leftJoin(participations, and(eq(participations.sessionId, pastSessions.id), eq(participations.userId, VIEWER)))
    .leftJoin(ratings, and(eq(ratings.sessionId, pastSessions.id), eq(ratings.raterId, VIEWER)))
    .where(and(eq(pastSessions.id, sql.placeholder('id')), or(isOrganiser, isOnRecord))),
);

/** A session that the viewer hosted or attended, with the rating that they gave. */
export interface OwnSession {
  session: PastSessionRow;
  stars: number | null;
  comment: string | null;
  hasHost: boolean;
  isOnRecord: boolean;
  /** The viewer hosted the session, or is now a host or co-host of its meetup. */
  isOrganiser: boolean;
}

export async function findOwnSession(ctx: Context, viewerId: string, id: string): Promise<OwnSession | undefined> {
  return (await ownSessionQuery(ctx).execute({ viewerId, id }))[0];
}

// Not filtered by blocks: the host answers for everyone who held a seat.
const attendeesQuery = prepared((db) =>
  db
    .select({
      member: memberCard(pastSessions.regionId),
      noShow: participations.noShow,
      arrived: participations.arrived,
    })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .innerJoin(users, eq(users.id, participations.userId))
    .where(
      and(eq(participations.sessionId, sql.placeholder('id')), sql`${users.accountState} not in ('banned', 'deleted')`),
    )
    .orderBy(users.nicknameKey),
);

export async function readSession(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof PastSession>> {
  const { session, ...own } = orRefuse(await findOwnSession(ctx, viewerId, id));
  return {
    ...session,
    timeZone: regionOf(session.regionId).timeZone,
    ...own,
    canRate: own.isOnRecord && own.hasHost && own.stars === null && isOpen(ctx, 'rating', session),
    canMarkNoShows: own.isOrganiser && !session.cancelled && isOpen(ctx, 'noShow', session),
    attendees: own.isOrganiser ? await attendeesQuery(ctx).execute({ id }) : [],
  };
}

export function markNoShow(
  ctx: Context,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
  noShow: boolean,
): Promise<void> {
  return ctx.transaction(async () => {
    const { session, ...own } = orRefuse(await findOwnSession(ctx, viewerId, id));
    // A co-host cannot take back a mark on themselves.
    if (!own.isOrganiser || userId === viewerId) throw new Refusal(commonErrors.forbidden);
    if (session.cancelled) throw new Refusal(sessionErrors.session_cancelled);
    if (!isOpen(ctx, 'noShow', session)) throw new Refusal(trustErrors.no_shows_closed);
    const theirs = and(eq(participations.sessionId, id), eq(participations.userId, userId));
    const [before] = await ctx.db.select().from(participations).where(theirs).for('no key update');
    if (orRefuse(before).noShow === noShow) return;

    await ctx.db.update(participations).set({ noShow, counts: false }).where(theirs);
    await recomputeScores(ctx, [userId], () => recountAround(ctx, session, userId));
    // Only the latest notification stays in the inbox. It names no actor, so neither a block nor a setting hides it.
    const once = `no-show:${id}:${userId}`;
    await ctx.db.delete(notifications).where(and(eq(notifications.userId, userId), eq(notifications.once, once)));
    await notify(ctx, {
      to: [userId],
      kind: 'safety',
      text: noShow ? MARKED : UNMARKED,
      slots: { title: session.title },
      link: linkTo('meetup', session.meetupId),
      about: aboutItem('meetup', session.meetupId),
      once,
    });
    ctx.live.refresh([viewerId], ['past-sessions']);
  });
}
