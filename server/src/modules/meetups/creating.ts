import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import type { NewMeetup } from '@hanin/contract/meetups';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';
import { placeholdersFor, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { searchFields } from '../../platform/database/search';
import { Refusal } from '../../platform/refusal';
import { addToGroup, createGroup } from '../chat/groups';
import { attachPhotos } from '../media/photos';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { readMeetup, toDetail, type Detail } from './detail';
import { NEWS, refreshScreens } from './notifications';
import { nextReminder, timingOf } from './schedule';
import { endOf } from './state';
import { meetups, sessions, type Meetup } from './tables';

const { placeholder } = sql;

const insertMeetupQuery = prepared((db) => db.insert(meetups).values(placeholdersFor(meetups)));
const insertSessionQuery = prepared((db) => db.insert(sessions).values(placeholdersFor(sessions)));
const hostCardQuery = prepared((db) =>
  db
    .select(trustCard(placeholder('regionId')))
    .from(users)
    .where(eq(users.id, placeholder('hostId'))),
);
const hostIdQuery = prepared((db) =>
  db
    .select({ hostId: meetups.hostId })
    .from(meetups)
    .where(eq(meetups.id, placeholder('id'))),
);

async function store(ctx: Context, hostId: string, input: NewMeetup): Promise<Detail> {
  const { id = randomUUID(), photoUrls, durationMin } = input;
  const now = ctx.clock.now();
  const timing = timingOf(ctx, input, input.startLocal, input.weekday);
  const { startAt } = timing;
  const meetup: Meetup = Object.assign({}, input, timing, searchFields(input.title, input.description), {
    id,
    hostId,
    version: 1,
    writerId: null,
    chatId: await createGroup(ctx, { meetupId: id, title: input.title, regionId: input.regionId }),
    createdAt: now,
    endAt: endOf({ startAt, durationMin }),
    joinQuestion: input.joinQuestion || null,
    seatsTaken: 1,
    phase: 'active' as const,
    hidden: false,
  });
  const session = {
    id: randomUUID(),
    meetupId: id,
    startAt,
    state: 'scheduled' as const,
    remindAt: nextReminder(now, startAt),
  };
  const [cards] = await Promise.all([
    hostCardQuery(ctx).execute(meetup),
    insertMeetupQuery(ctx).execute(meetup),
    insertSessionQuery(ctx).execute(session),
    addToGroup(ctx, meetup.chatId, hostId, { line: NEWS.opened }),
  ]);
  if (photoUrls.length > 0) await attachPhotos(ctx, hostId, { kind: 'meetup', id }, photoUrls);
  const host = singleRow(cards);
  refreshScreens(ctx, [hostId]);
  const row = Object.assign(meetup, { host, standing: host.standing, underReview: false, own: null });
  return toDetail(now, hostId, row, [], [session]);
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
