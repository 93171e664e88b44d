import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { renameGroup } from '../chat/groups';
import { photoIdOf } from '../media/signing';
import { photos } from '../media/tables';
import { isGone } from '../members/visibility';
import { blankQuotesFrom } from '../notifications/quotes';
import { pastSessions } from '../trust/tables';
import { derivedFields, MEETUP_TEXTS, SESSION_TEXTS } from './fields';
import { withMeetupLock } from './lock';
import { announceMeetupChange, eraseWordsBy } from './notifications';
import { changeMeetup, changeSession, comingSessions } from './schedule';
import { BLANK_MEETUP, BLANK_SESSION, WITHHELD_TITLE } from './state';
import { attendances, sessions, withheldTexts, type Meetup } from './tables';

// Several members can write in one meetup, and its title is copied to its room and its history. A ban or a deletion
// therefore takes the member's text out of the rows, field by field, and readers need no filter for it.

export type TextField = (typeof MEETUP_TEXTS | typeof SESSION_TEXTS)[number];
export const ALL_TEXTS: readonly TextField[] = [...MEETUP_TEXTS, ...SESSION_TEXTS];

type Values = Record<string, unknown>;
type Changes = (typeof withheldTexts.$inferSelect)['changes'];

const BLANKS: Record<TextField, string | null> = { ...BLANK_MEETUP, ...BLANK_SESSION, title: WITHHELD_TITLE };

const pick = (row: Values, fields: string[]): Values => Object.fromEntries(fields.map((field) => [field, row[field]]));

async function rewriteMeetup(ctx: Context, meetup: Meetup, values: Values): Promise<void> {
  const { title } = meetup;
  await changeMeetup(ctx, meetup, {
    ...values,
    ...derivedFields({ ...meetup, ...values }),
    version: meetup.version + 1,
  });
  if (meetup.title !== title) await renameGroup(ctx, meetup.chatId, meetup.title);
  await announceMeetupChange(ctx, meetup);
}

async function othersPhotos(ctx: Context, { photoUrls }: Meetup, userId: string): Promise<string[]> {
  if (photoUrls.length === 0) return photoUrls;
  const ids = photoUrls.flatMap((url) => photoIdOf(url) ?? []);
  const theirs = await ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(and(inArray(photos.id, ids), eq(photos.ownerId, userId)));
  return photoUrls.filter((url) => !theirs.some(({ id }) => id === photoIdOf(url)));
}

/** Takes a member's photos, and those of `fields` that they wrote, out of a meetup. The caller holds its lock. */
export async function removeTextBy(
  ctx: Context,
  meetup: Meetup,
  userId: string,
  fields: readonly TextField[],
): Promise<Changes> {
  const changes: Changes = {};
  function blank(row: Values & { id: string }, written: TextField[], more: Values = {}): Values {
    const after = {
      ...pick(
        BLANKS,
        written.filter((field) => fields.includes(field)),
      ),
      ...more,
    };
    const changed = Object.keys(after).filter((field) => !isDeepStrictEqual(after[field], row[field]));
    if (changed.length > 0) changes[row.id] = { before: pick(row, changed), after: pick(after, changed) };
    return after;
  }

  const written = MEETUP_TEXTS.filter((field) => (meetup.authors?.[field] ?? meetup.hostId) === userId);
  await rewriteMeetup(ctx, meetup, blank(meetup, written, { photoUrls: await othersPhotos(ctx, meetup, userId) }));
  // Past sessions may hold an earlier title that the member wrote.
  if (fields.includes('title'))
    await ctx.db.update(pastSessions).set({ title: meetup.title }).where(eq(pastSessions.meetupId, meetup.id));

  const ofMeetup = eq(sessions.meetupId, meetup.id);
  for (const session of await ctx.db.select().from(sessions).where(ofMeetup))
    blank(
      session,
      SESSION_TEXTS.filter((field) => session.authors?.[field] === userId),
    );
  for (const field of SESSION_TEXTS.filter((each) => fields.includes(each))) {
    await ctx.db
      .update(sessions)
      .set({ [field]: BLANKS[field], version: sql`${sessions.version} + 1` })
      .where(and(ofMeetup, sql`${sessions.authors} ->> ${field}::text = ${userId}`));
  }
  const asked = and(eq(attendances.meetupId, meetup.id), eq(attendances.questionBy, userId));
  if (fields.includes('joinQuestion')) await ctx.db.update(attendances).set({ question: null }).where(asked);
  if (fields.includes('title')) await blankQuotesFrom(ctx, 'meetup', [meetup.id]);
  await eraseWordsBy(ctx, meetup.id, userId);
  return changes;
}

/** For a ban. What it takes out is kept, in case the ban is lifted. */
export async function withholdTextBy(ctx: Context, meetup: Meetup, authorId: string): Promise<void> {
  const changes = await removeTextBy(ctx, meetup, authorId, ALL_TEXTS);
  if (Object.keys(changes).length > 0)
    await ctx.db.insert(withheldTexts).values({ authorId, meetupId: meetup.id, changes });
}

async function restore(ctx: Context, meetup: Meetup, changes: Changes): Promise<void> {
  /** A field that someone has rewritten in the meantime keeps their text. */
  function restorable(row: Values & { id: string }): Values {
    const { before = {}, after = {} } = changes[row.id] ?? {};
    return pick(
      before,
      Object.keys(after).filter((field) => isDeepStrictEqual(row[field], after[field])),
    );
  }
  await rewriteMeetup(ctx, meetup, restorable(meetup));
  await ctx.db.update(pastSessions).set({ title: meetup.title }).where(eq(pastSessions.meetupId, meetup.id));
  for (const session of await comingSessions(ctx, meetup)) {
    // A week that was added during the ban started without a place name.
    const placeName = session.placeName || (session.isEdited ? '' : meetup.placeName);
    await changeSession(ctx, session, { placeName, ...restorable(session) });
  }
}

/** A sweep that puts back the text of members whose ban has been lifted. */
export function restoreWithheldTexts(ctx: Context): Promise<void> {
  const isLifted = not(isGone(withheldTexts.authorId));
  return forEachRow(ctx, { key: withheldTexts.meetupId, where: isLifted }, (meetupId) =>
    withMeetupLock(ctx, meetupId, async (meetup) => {
      const lifted = await ctx.db
        .delete(withheldTexts)
        .where(and(eq(withheldTexts.meetupId, meetupId), isLifted))
        .returning();
      for (const { changes } of lifted) await restore(ctx, meetup, changes);
    }),
  );
}
