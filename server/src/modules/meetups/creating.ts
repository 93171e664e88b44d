import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import type { NewMeetup } from '@hanin/contract/meetups';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { together, writing } from '../../platform/database/reading';
import { only } from '../../platform/database/rows';
import { searchFields } from '../../platform/database/search';
import { Refusal } from '../../platform/refusal';
import { enterGroup } from '../chat/group-entry';
import { attachPhotos } from '../media/photos';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { readMeetup, toDetail, type Detail } from './detail';
import { NEWS, refreshScreens } from './notices';
import { nextReminder, timingOf } from './schedule';
import { endOf } from './state';
import { meetups, sessions, type Meetup } from './tables';

const { placeholder } = sql;

/** Stores the meetup and its first session, and gives the host's card. */
const storeQuery = writing((db) => {
  const everyColumn = Object.fromEntries(
    Object.keys(getTableColumns(meetups)).map((name) => [name, sql`${placeholder(name)}`]),
  );
  const session = db.insert(sessions).values({
    id: placeholder('sessionId'),
    meetupId: placeholder('id'),
    startAt: placeholder('startAt'),
    remindAt: sql`${placeholder('remindAt')}`,
  });
  return {
    steps: { new_meetup: db.insert(meetups).values(everyColumn as unknown as Meetup), first_session: session },
    select: db
      .select(trustCard(placeholder('regionId')))
      .from(users)
      .where(eq(users.id, placeholder('hostId'))),
  };
});

async function store(ctx: Context, hostId: string, input: NewMeetup): Promise<Detail> {
  const { id = randomUUID(), photoUrls, durationMin } = input;
  const now = ctx.clock.now();
  const timing = timingOf(ctx, input, input.startLocal, input.weekday);
  const { startAt } = timing;
  const meetup: Meetup = Object.assign({}, input, timing, searchFields(input.title, input.description), {
    id,
    hostId,
    writerId: null,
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
  const opening = { meetupId: id, title: meetup.title, regionId: meetup.regionId };
  const writes = together(ctx, {
    chat: enterGroup(ctx, { roomId: meetup.chatId, userId: hostId, line: NEWS.opened, opening }),
    host: storeQuery(ctx, Object.assign({ sessionId, remindAt }, meetup)).map(only),
  });

  const { host } = await (photoUrls.length === 0
    ? writes
    : ctx.transaction(async () => {
        await attachPhotos(ctx, hostId, { kind: 'meetup', id }, photoUrls);
        return writes;
      }));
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
