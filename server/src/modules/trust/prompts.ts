import type { Localized } from '@hanin/contract/language';
import { PAGE_SIZE, type Page } from '@hanin/contract/route';
import { TRUST_WINDOWS, type SessionPrompt } from '@hanin/contract/trust';
import { and, desc, eq, exists, getTableColumns, gt, isNull, lte, not, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { repeatInBatches } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { VIEWER } from '../members/visibility';
import { aboutItem, notify } from '../notifications/notify';
import { regionOf } from '../regions/catalogue';
import { organisersOf } from './organisers';
import { isHostPresent, isOpen } from './sessions';
import { organisers, participations, pastSessions, ratings, type PastSessionRow } from './tables';

const RATE: Localized = {
  ko: '‘{title}’ 모임은 어땠나요? 호스트를 평가해 주세요.',
  en: 'How was “{title}”? Rate the host.',
};
const TAKE_ROLL: Localized = {
  ko: '‘{title}’ 모임에 오지 않은 분이 있나요? 끝난 뒤 24시간 안에 표시할 수 있어요.',
  en: 'Did anyone miss “{title}”? You can mark no-shows for 24 hours after the end.',
};

type Prompt = z.input<typeof SessionPrompt>;

const { placeholder } = sql;
const theirRating = and(eq(ratings.sessionId, participations.sessionId), eq(ratings.raterId, participations.userId));
const ofMeetup = eq(pastSessions.meetupId, placeholder('meetupId'));

const unratedQuery = prepared((db, oneMeetup: boolean) =>
  db
    .select(getTableColumns(pastSessions))
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .leftJoin(ratings, theirRating)
    .where(
      and(
        eq(participations.userId, VIEWER),
        gt(participations.endedAt, placeholder('since')),
        isNull(ratings.id),
        isHostPresent,
        // Whoever opens the meetup's own page may rate at once.
        oneMeetup ? ofMeetup : lte(participations.endedAt, placeholder('promptedBy')),
      ),
    )
    .orderBy(desc(participations.endedAt))
    .limit(PAGE_SIZE.usual),
);

const cohosted = sql`array(select ${organisers.meetupId} from ${organisers}
  where ${organisers.userId} = ${VIEWER} and ${organisers.role} = 'cohost')`;

const justHostedQuery = prepared((db, oneMeetup: boolean) =>
  db
    .select()
    .from(pastSessions)
    .where(
      and(
        or(eq(pastSessions.hostId, VIEWER), sql`${pastSessions.meetupId} = any(${cohosted})`),
        not(pastSessions.cancelled),
        gt(pastSessions.endedAt, placeholder('since')),
        exists(db.select().from(participations).where(eq(participations.sessionId, pastSessions.id))),
        oneMeetup ? ofMeetup : undefined,
      ),
    )
    .orderBy(desc(pastSessions.endedAt))
    .limit(PAGE_SIZE.usual),
);

function toPrompt(session: PastSessionRow, task: Prompt['task'], window: number): Prompt {
  const { timeZone } = regionOf(session.regionId);
  return Object.assign(session, { task, timeZone, closesAt: later(session.endedAt, window) });
}

export async function listPrompts(ctx: Context, viewerId: string, meetupId?: string): Promise<Page<Prompt>> {
  const { rating, noShow, ratingPrompt } = TRUST_WINDOWS;
  const ago = (span: number): Date => later(ctx.clock.now(), -span);
  const [hosted, unrated] = await Promise.all([
    justHostedQuery(ctx, !!meetupId).execute({ viewerId, meetupId, since: ago(noShow) }),
    unratedQuery(ctx, !!meetupId).execute({ viewerId, meetupId, since: ago(rating), promptedBy: ago(ratingPrompt) }),
  ]);
  const items = [
    ...hosted.map((session) => toPrompt(session, 'noShows', noShow)),
    ...unrated.map((session) => toPrompt(session, 'rate', rating)),
  ];
  return { items, nextCursor: null };
}

async function prompt(ctx: Context, session: PastSessionRow): Promise<void> {
  const attendees = await ctx.db
    .select({ userId: participations.userId, stars: ratings.stars })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .leftJoin(ratings, theirRating)
    .where(and(eq(participations.sessionId, session.id), isHostPresent));
  const notification = {
    kind: 'meetup',
    slots: { title: session.title },
    about: aboutItem('meetup', session.meetupId),
  } as const;
  const unrated = attendees.filter(({ stars }) => stars === null).map(({ userId }) => userId);
  if (isOpen(ctx, 'rating', session))
    await notify(ctx, { ...notification, to: unrated, text: RATE, link: `/sessions/${session.id}/rate` });
  if (attendees.length > 0 && !session.cancelled && isOpen(ctx, 'noShow', session))
    await notify(ctx, {
      ...notification,
      to: [session.hostId, ...(await organisersOf(ctx, session.meetupId))],
      text: TAKE_ROLL,
      link: `/sessions/${session.id}/no-shows`,
    });
  ctx.live.refresh(unrated, ['past-sessions']);
}

async function promptNextSession(ctx: Context): Promise<boolean> {
  const due = lte(pastSessions.endedAt, later(ctx.clock.now(), -TRUST_WINDOWS.ratingPrompt));
  const [session] = await ctx.db
    .select()
    .from(pastSessions)
    .where(and(not(pastSessions.prompted), due))
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (!session) return false;
  await ctx.db.update(pastSessions).set({ prompted: true }).where(eq(pastSessions.id, session.id));
  await prompt(ctx, session);
  return true;
}

/** Two hours after a session, asks its attendees for a rating and its hosts for no-shows, once. */
export async function promptAfterSessions(ctx: Context): Promise<void> {
  await repeatInBatches(ctx, () => promptNextSession(ctx));
}
