import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import type { NewMeetup } from '@hanin/contract/meetups';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { searchFields } from '../../platform/database/search';
import { Refusal } from '../../platform/refusal';
import { groupOpeningSteps } from '../chat/group-entry';
import { attachPhotos } from '../media/photos';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { readMeetup, toDetail, type Detail } from './detail';
import { NEWS, refreshScreens } from './notices';
import { nextReminder, timingOf } from './schedule';
import { endOf } from './state';
import { meetups, sessions, type Meetup } from './tables';

const { placeholder } = sql;

/** Stores the meetup, its first session and its chat in one statement, and gives the host's card. */
const storeQuery = prepared((db) => {
  const everyColumn = Object.fromEntries(
    Object.keys(getTableColumns(meetups)).map((name) => [name, sql`${placeholder(name)}`]),
  );
  const session = db.insert(sessions).values({
    id: placeholder('sessionId'),
    meetupId: placeholder('id'),
    startAt: placeholder('startAt'),
    remindAt: sql`${placeholder('remindAt')}`,
  });
  return db
    .with(
      ...groupOpeningSteps(db, NEWS.opened),
      db.$with('new_meetup').as(db.insert(meetups).values(everyColumn as unknown as Meetup)),
      db.$with('first_session').as(session),
    )
    .select(trustCard(placeholder('regionId')))
    .from(users)
    .where(eq(users.id, placeholder('hostId')));
});

async function store(ctx: Context, hostId: string, input: NewMeetup): Promise<Detail> {
  const { id = randomUUID(), photoUrls, durationMin } = input;
  const now = ctx.clock.now();
  const timing = timingOf(ctx, input, input.startLocal, input.weekday);
  const { startAt } = timing;
  const meetup: Meetup = Object.assign({}, input, timing, searchFields(input.title, input.description), {
    id,
    hostId,
    chatId: randomUUID(),
    createdAt: now,
    endAt: endOf({ startAt, durationMin }),
    joinQuestion: input.joinQuestion || null,
    seatsTaken: 1,
    phase: 'active' as const,
    hidden: false,
  });
  const sessionId = randomUUID();
  const remindAt = nextReminder(now, startAt);
  const values = Object.assign(
    { sessionId, remindAt, roomId: meetup.chatId, meetupId: id, userId: hostId, now },
    meetup,
  );

  const host = only(
    await (photoUrls.length === 0
      ? storeQuery(ctx).execute(values)
      : ctx.transaction(async () => {
          await attachPhotos(ctx, hostId, { kind: 'meetup', id }, photoUrls);
          return storeQuery(ctx).execute(values);
        })),
  );
  refreshScreens(ctx, [hostId]);
  const row = Object.assign(meetup, { host, standing: host.standing, underReview: false, own: null });
  return toDetail(now, hostId, row, [], [{ id: sessionId, startAt, state: 'scheduled' }]);
}

export async function createMeetup(ctx: Context, hostId: string, input: NewMeetup): Promise<Detail> {
  try {
    return await store(ctx, hostId, input);
  } catch (error) {
    // A repeat fails at a unique key, or because its start has since passed. Either way it gets the first result.
    const [first] = input.id ? await ctx.db.select().from(meetups).where(eq(meetups.id, input.id)) : [];
    if (!first) throw error;
    if (first.hostId !== hostId) throw new Refusal(commonErrors.id_taken);
    return readMeetup(ctx, hostId, first.id);
  }
}
