import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { MEETUP_LIMITS, type NewMeetup } from '@hanin/contract/meetups';
import { addDays } from '@hanin/contract/time';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';
import { placeholdersFor, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { addToGroup, groupRow } from '../chat/groups';
import { rooms } from '../chat/tables';
import { attachPhotos } from '../media/photos';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { organisers } from '../trust/tables';
import { requireWoman } from './audience';
import { readMeetup, toDetail, type Detail } from './detail';
import { derivedFields } from './fields';
import { NEWS } from './news';
import { refreshScreens } from './notifications';
import { usualSession } from './schedule';
import { endOf } from './state';
import { meetups, sessions, type Meetup } from './tables';
import { occurrenceFrom, ruleOf } from './weekly-rule';

const { placeholder } = sql;

/** Stores a meetup with its room, its first session and its host's role, and returns the host's card. */
const insertMeetupQuery = prepared((db) => {
  const host = { meetupId: placeholder('id'), userId: placeholder('hostId'), role: 'host' } as const;
  const room = groupRow({
    id: placeholder('chatId'),
    meetupId: placeholder('id'),
    title: placeholder('title'),
    regionId: placeholder('regionId'),
    createdAt: placeholder('createdAt'),
  });
  const session = {
    ...placeholdersFor(sessions),
    id: placeholder('sessionId'),
    authors: placeholder('sessionAuthors'),
  };
  return db
    .with(
      db.$with('room').as(db.insert(rooms).values(room)),
      db.$with('meetup').as(db.insert(meetups).values(placeholdersFor(meetups))),
      db.$with('session').as(db.insert(sessions).values(session)),
      db.$with('host').as(db.insert(organisers).values(host)),
    )
    .select(trustCard(placeholder('regionId')))
    .from(users)
    .where(eq(users.id, host.userId));
});
const hostIdQuery = prepared((db) =>
  db
    .select({ hostId: meetups.hostId })
    .from(meetups)
    .where(eq(meetups.id, placeholder('id'))),
);

async function store(ctx: Context, hostId: string, input: NewMeetup): Promise<Detail> {
  const { id = randomUUID(), photoUrls, durationMin } = input;
  const now = ctx.clock.now();
  const { rule, firstDay } = ruleOf(now, input, input.startLocal, input.weekday);
  if (input.womenOnly) await requireWoman(ctx, hostId);
  const laterWeeks = input.type === 'recurring' ? MEETUP_LIMITS.weeksAhead - 1 : 0;
  const startAt = occurrenceFrom(firstDay, rule);
  const meetup: Meetup = {
    hostId,
    startAt,
    endAt: endOf({ startAt, durationMin }),
    lastDay: addDays(firstDay, 7 * laterWeeks),
    chatId: randomUUID(),
    writerId: null,
    authors: null,
    handoverTo: null,
    checkAt: null,
    runningSince: now,
    seatsTaken: 1,
    hasPublicPage: true,
    phase: 'active',
    hidden: false,
    takenDown: false,
    version: 1,
    createdAt: now,
    ...input,
    ...rule,
    ...derivedFields(input),
    id,
  };
  const session = usualSession(now, meetup, firstDay);
  // The first session has the same time and place as its meetup, so the two rows share those values.
  const values = Object.assign({}, session, meetup, { sessionId: session.id, sessionAuthors: session.authors });
  const [cards] = await Promise.all([
    insertMeetupQuery(ctx).execute(values),
    addToGroup(ctx, meetup.chatId, hostId, { line: NEWS.opened }),
  ]);
  const later = Array.from({ length: laterWeeks }, (_, week) =>
    usualSession(now, meetup, addDays(firstDay, 7 * (week + 1))),
  );
  if (later.length > 0) await ctx.db.insert(sessions).values(later);
  if (photoUrls.length > 0) await attachPhotos(ctx, hostId, { kind: 'meetup', id }, photoUrls);
  if (!meetup.unlisted) for (const module of ctx.modules) await module.meetupListed?.(ctx, meetup);
  refreshScreens(ctx, [hostId]);

  const host = singleRow(cards);
  const row = {
    host,
    hostState: 'active' as const,
    standing: host.standing,
    faces: null,
    hasApprover: true,
    ...meetup,
  };
  return toDetail(now, hostId, { meetup: row, own: [], people: [], schedule: [session] });
}

/** Call it in a transaction. */
export async function createMeetup(ctx: Context, hostId: string, input: NewMeetup): Promise<Detail> {
  const { id } = input;
  if (!id) return store(ctx, hostId, input);
  // A retry that overlaps the first attempt waits for it here, and then gets its result.
  const [, [first]] = await Promise.all([lockOn(ctx, id), hostIdQuery(ctx).execute({ id })]);
  if (!first) return store(ctx, hostId, input);
  if (first.hostId !== hostId) throw new Refusal(commonErrors.id_taken);
  return readMeetup(ctx, hostId, id);
}
