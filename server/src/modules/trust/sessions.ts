import { linkTo } from '@hanin/contract/content';
import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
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
import { notify, retractNotifications } from '../notifications/notify';
import { regionOf } from '../regions/catalogue';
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

const ownSessionQuery = prepared((db) =>
  db
    .select({ session: pastSessions, stars: ratings.stars, hasHost: isHostPresent })
    .from(pastSessions)
    .leftJoin(participations, and(eq(participations.sessionId, pastSessions.id), eq(participations.userId, VIEWER)))
    .leftJoin(ratings, and(eq(ratings.sessionId, pastSessions.id), eq(ratings.raterId, VIEWER)))
    .where(
      and(
        eq(pastSessions.id, sql.placeholder('id')),
        or(eq(pastSessions.hostId, VIEWER), isNotNull(participations.userId)),
      ),
    ),
);

/** A session that the viewer hosted or attended, with the stars that they gave. */
export interface OwnSession {
  session: PastSessionRow;
  stars: number | null;
  hasHost: boolean;
}

export async function findOwnSession(ctx: Context, viewerId: string, id: string): Promise<OwnSession | undefined> {
  return (await ownSessionQuery(ctx).execute({ viewerId, id }))[0];
}

// Not filtered by blocks: the host answers for everyone who held a seat.
const attendeesQuery = prepared((db) =>
  db
    .select({ member: memberCard(pastSessions.regionId), noShow: participations.noShow })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .innerJoin(users, eq(users.id, participations.userId))
    .where(
      and(eq(participations.sessionId, sql.placeholder('id')), sql`${users.accountState} not in ('banned', 'deleted')`),
    )
    .orderBy(users.nicknameKey),
);

export async function readSession(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof PastSession>> {
  const { session, stars, hasHost } = orRefuse(await findOwnSession(ctx, viewerId, id));
  const isHost = session.hostId === viewerId;
  return {
    ...session,
    timeZone: regionOf(session.regionId).timeZone,
    stars,
    hasHost,
    canRate: !isHost && hasHost && stars === null && isOpen(ctx, 'rating', session),
    canMarkNoShows: isHost && isOpen(ctx, 'noShow', session),
    attendees: isHost ? await attendeesQuery(ctx).execute({ id }) : [],
  };
}

export function markNoShow(
  ctx: Context,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
  noShow: boolean,
): Promise<void> {
  return ctx.transaction(async () => {
    const { session } = orRefuse(await findOwnSession(ctx, viewerId, id));
    if (session.hostId !== viewerId) throw new Refusal(commonErrors.forbidden);
    if (!isOpen(ctx, 'noShow', session)) throw new Refusal(trustErrors.no_shows_closed);
    const theirs = and(eq(participations.sessionId, id), eq(participations.userId, userId));
    const [before] = await ctx.db.select().from(participations).where(theirs).for('no key update');
    if (orRefuse(before).noShow === noShow) return;

    await ctx.db.update(participations).set({ noShow }).where(theirs);
    await recomputeScores(ctx, [userId]);
    // Only the latest word stays in the inbox. It names no actor, so neither a block nor a setting hides it.
    const about = `no-show:${id}:${userId}`;
    await retractNotifications(ctx, about);
    await notify(ctx, {
      to: [userId],
      kind: 'safety',
      text: noShow ? MARKED : UNMARKED,
      slots: { title: session.title },
      link: linkTo('meetup', session.meetupId),
      about,
    });
    ctx.live.refresh([viewerId], ['past-sessions']);
  });
}
