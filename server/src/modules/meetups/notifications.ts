import { linkTo } from '@hanin/contract/content';
import { fill, type Localized } from '@hanin/contract/language';
import { linkToSession } from '@hanin/contract/sessions';
import { wallClock } from '@hanin/contract/time';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { postSystemLine } from '../chat/posting';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { aboutItem, notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { regionOf } from '../regions/catalogue';
import { attendances, OPEN_STATES, type Meetup, type Session } from './tables';

const { placeholder } = sql;

/** A start on the region's wall clock, in words. */
export function wordedTime({ startAt, regionId }: Pick<Session, 'startAt' | 'regionId'>): Localized {
  const local = wallClock(startAt, regionOf(regionId).timeZone);
  const [month, day, time] = [Number(local.slice(5, 7)), Number(local.slice(8, 10)), local.slice(11)];
  return { ko: `${month}월 ${day}일 ${time}`, en: `${local.slice(0, 10)} at ${time}` };
}

function dated(news: Localized, subject: Meetup | Session): Localized {
  return news.en.includes('{when}') ? fill(news, { when: wordedTime(subject) }) : news;
}

interface Telling {
  actorId?: string;
  kind?: 'meetup' | 'reminder' | 'safety';
  /** The session that it is about. Without one, it is about the meetup and its coming session. */
  session?: Session;
  link?: string;
  /** What a host wrote to go with it, such as the reason for a cancellation. */
  words?: { text: string; authorId: string };
}

/** A member's words go in a slot that is named after them, so that they can be found and erased. */
const slotOf = (authorId: string): string => `wordsBy${authorId.replaceAll('-', '')}`;

const acrossBlockQuery = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.id} = any(${placeholder('to')}::uuid[])`,
        not(sql`(${notBlocked(placeholder('hostId'), users.id)} and ${notBlocked(placeholder('authorId'), users.id)})`),
      ),
    ),
);

/** Notifies members. Those in a block with the host, or with the author of `words`, get the fact without their text. */
export async function tell(
  ctx: Context,
  meetup: Meetup,
  to: string[],
  news: Localized,
  telling: Telling = {},
): Promise<void> {
  if (to.length === 0) return;
  const { actorId, kind = 'meetup', session, words } = telling;
  const { id, hostId, title } = meetup;
  const link = telling.link ?? (session ? linkToSession(meetup, session.id) : linkTo('meetup', id));
  const text = dated(news, session ?? meetup);
  const blocked = to.some((userId) => userId !== hostId)
    ? (await acrossBlockQuery(ctx).execute({ to, hostId, authorId: words?.authorId ?? hostId })).map((user) => user.id)
    : [];
  const common = { kind, actorId, link, about: aboutItem('meetup', id) };
  await notify(ctx, {
    ...common,
    to: to.filter((userId) => !blocked.includes(userId)),
    text: fill(
      { ko: `‘{title}’ ${text.ko}`, en: `“{title}”: ${text.en}` },
      { words: words ? `{${slotOf(words.authorId)}}` : '' },
    ),
    slots: { title, ...(words && { [slotOf(words.authorId)]: { ko: `. ‘${words.text}’`, en: `: “${words.text}”` } }) },
  });
  if (blocked.length > 0) await notify(ctx, { ...common, to: blocked, text: fill(text, { words: '' }) });
}

/** Takes what a member wrote out of a meetup's notifications. */
export async function eraseWordsBy(ctx: Context, meetupId: string, userId: string): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ wording: sql`jsonb_set(${notifications.wording}, array['slots', ${slotOf(userId)}], '{"ko":"","en":""}')` })
    .where(
      and(
        eq(notifications.about, aboutItem('meetup', meetupId)),
        sql`${notifications.wording} -> 'slots' -> ${slotOf(userId)}::text is not null`,
      ),
    );
}

/** Tells the hosts of a newcomer or a request, with a link to the Attendee Manager. */
export function tellOrganisers(
  ctx: Context,
  meetup: Meetup,
  to: string[],
  news: Localized,
  actorId: string,
): Promise<void> {
  return tell(ctx, meetup, to, news, { actorId, link: `${linkTo('meetup', meetup.id)}/attendees` });
}

const involvedQuery = prepared((db) =>
  db
    .select({ userId: attendances.userId, state: attendances.state, sessionId: attendances.sessionId })
    .from(attendances)
    .where(and(eq(attendances.meetupId, placeholder('id')), inArray(attendances.state, OPEN_STATES))),
);

/** The approved members and guests. */
export async function attendeesOf(ctx: Context, meetup: Meetup): Promise<string[]> {
  const involved = await involvedQuery(ctx).execute({ id: meetup.id });
  return involved.filter(({ state }) => state === 'approved').map(({ userId }) => userId);
}

interface GroupTelling extends Pick<Telling, 'session' | 'words'> {
  /** Who made the change, and so needs no notification. */
  by?: string;
  /** For a change to the whole group: the sessions that it reached. Their guests are each told about their own. */
  reached?: Session[];
}

/** Posts a line in the chat, and notifies the members, the applicants and the guests whom it concerns. */
export async function tellGroup(
  ctx: Context,
  meetup: Meetup,
  news: Localized,
  telling: GroupTelling = {},
): Promise<void> {
  const { by, session, words, reached = session ? [session] : [] } = telling;
  await postSystemLine(ctx, meetup.chatId, fill(dated(news, session ?? meetup), { words: '' }));
  const involved = [
    { userId: meetup.hostId, state: 'approved', sessionId: null },
    ...(await involvedQuery(ctx).execute({ id: meetup.id })),
  ];
  async function tellPeopleOf(sessionId: string | null, subject: Session | undefined): Promise<void> {
    const people = involved.filter((each) => each.sessionId === sessionId && each.userId !== by);
    // A host's words may name the place, so applicants get the news without them.
    const readers = people.filter(({ state }) => words && state === 'approved' && !meetup.takenDown);
    const others = people.filter((each) => !readers.includes(each));
    const idsOf = (list: typeof people): string[] => list.map(({ userId }) => userId);
    await tell(ctx, meetup, idsOf(readers), news, { session: subject, words });
    await tell(ctx, meetup, idsOf(others), news, { session: subject });
  }
  await tellPeopleOf(null, session);
  for (const own of reached) await tellPeopleOf(own.id, own);
}

export function refreshScreens(ctx: Context, userIds: string[]): void {
  ctx.live.refresh(userIds, ['meetups', 'sessions', 'attendances', 'rooms', 'home']);
}

/** Refreshes the screens of everyone who has a stake in the meetup. */
export async function announceMeetupChange(ctx: Context, meetup: Meetup, alsoTo: string[] = []): Promise<void> {
  const involved = await involvedQuery(ctx).execute({ id: meetup.id });
  refreshScreens(ctx, [meetup.hostId, ...alsoTo, ...involved.map(({ userId }) => userId)]);
}
