import { and, eq, getTableColumns, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ErasureChoices } from '../../platform/content';
import type { Context } from '../../platform/context';
import { deleteInBatches, forEachRow } from '../../platform/database/batches';
import { readInBatches } from '../../platform/database/read-in-batches';
import { searchFields } from '../../platform/database/search';
import { removeFromGroup, setNotice, unpinNoticesBy } from '../chat/groups';
import { isBanned } from '../members/account-state';
import { isGone } from '../members/visibility';
import { organisers } from '../trust/tables';
import { SESSION_TEXTS } from './fields';
import { callOff } from './hosting';
import { leaveAll } from './lapses';
import { withMeetupLock } from './lock';
import { changeMeetup } from './schedule';
import { BLANK_MEETUP, BLANK_SESSION, isOver } from './state';
import {
  attendances,
  invites,
  meetups,
  OPEN_STATES,
  organiserVisits,
  sessions,
  sessionSeats,
  withheldTexts,
} from './tables';
import { ALL_TEXTS, removeTextBy, withholdTextBy, type TextField } from './withheld-text';

/** The meetups that the member hosts, or has ever hosted or co-hosted. Only those can hold their text. */
export function organisedBy(userId: string): SQL | undefined {
  const others = sql`select ${attendances.meetupId} from ${attendances} where ${attendances.userId} = ${userId} and ${attendances.hasOrganised}`;
  return or(eq(meetups.hostId, userId), sql`${meetups.id} = any(array(${others}))`);
}

/** Frees the member's seats and cancels what they host. It stops if their ban is lifted meanwhile. */
export async function withdrawMember(ctx: Context, userId: string): Promise<void> {
  await leaveAll(ctx, userId, and(inArray(attendances.state, OPEN_STATES), isGone(userId)));
  await forEachRow(ctx, { key: meetups.id, where: and(organisedBy(userId), isGone(userId)) }, (id) =>
    withMeetupLock(ctx, id, async (meetup) => {
      if (await isBanned(ctx, userId)) await withholdTextBy(ctx, meetup, userId);
      if (meetup.hostId !== userId) return;
      if (!isOver(meetup)) await callOff(ctx, meetup);
      await setNotice(ctx, meetup.chatId, null);
      await removeFromGroup(ctx, meetup.chatId, userId);
    }),
  );
  // These are the notices in meetups that the member handed over or co-hosted.
  await unpinNoticesBy(ctx, userId);
}

/** A meetup that others carry on keeps its title and place. Its description goes only if the member asks for that. */
function erasedFields({ eraseText, wasBanned }: ErasureChoices): readonly TextField[] {
  if (wasBanned) return ALL_TEXTS;
  return eraseText
    ? ['note', 'cancelReason', 'description', 'areaName', 'feeText', 'joinQuestion']
    : ['note', 'cancelReason'];
}

export async function eraseMember(ctx: Context, userId: string, choices: ErasureChoices): Promise<void> {
  await forEachRow(ctx, { key: meetups.id, where: organisedBy(userId) }, (id) =>
    withMeetupLock(ctx, id, async (meetup) => {
      await removeTextBy(ctx, meetup, userId, erasedFields(choices));
      await ctx.db
        .update(attendances)
        .set({ declineMessage: null, declinedBy: null })
        .where(and(eq(attendances.meetupId, id), eq(attendances.declinedBy, userId)));
      if (meetup.hostId !== userId) return;
      // What a ban hid stays hidden.
      await changeMeetup(ctx, meetup, {
        ...BLANK_MEETUP,
        ...searchFields(),
        ...(choices.wasBanned && { hidden: true }),
      });
      await ctx.db.update(sessions).set(BLANK_SESSION).where(eq(sessions.meetupId, id));
      await ctx.db.update(attendances).set({ question: null }).where(eq(attendances.meetupId, id));
    }),
  );
  for (const table of [attendances, sessionSeats, organisers, organiserVisits])
    await deleteInBatches(ctx, table, eq(table.userId, userId));
  for (const table of [invites, withheldTexts]) await deleteInBatches(ctx, table, eq(table.authorId, userId));
}

export async function exportMember(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const { searchText, searchPairs, authors, handoverTo, ...meetup } = getTableColumns(meetups);
  const { declineMessage, declinedBy, question, questionBy, ...attendance } = getTableColumns(attendances);
  const session = { meetupId: sessions.meetupId, startAt: sessions.startAt };
  const isTheirs = (field: string): SQL => sql`${sessions.authors} ->> ${field}::text = ${userId}`;
  const texts = SESSION_TEXTS.map(
    (field) => [field, sql`case when ${isTheirs(field)} then ${sessions[field]} end`] as const,
  );
  const inOrganised = (meetupId: SQLWrapper): SQL =>
    sql`${meetupId} in (select ${meetups.id} from ${meetups} where ${organisedBy(userId)})`;
  return {
    hostedMeetups: readInBatches(ctx, {
      select: meetup,
      from: meetups,
      where: eq(meetups.hostId, userId),
      orderBy: [meetups.startAt, meetups.id],
    }),
    attendances: readInBatches(ctx, {
      select: attendance,
      from: attendances,
      where: eq(attendances.userId, userId),
      orderBy: [attendances.id],
    }),
    roles: readInBatches(ctx, {
      select: { meetupId: organisers.meetupId, role: organisers.role },
      from: organisers,
      where: eq(organisers.userId, userId),
      orderBy: [organisers.meetupId],
    }),
    sessionAnswers: readInBatches(ctx, {
      select: getTableColumns(sessionSeats),
      from: sessionSeats,
      where: eq(sessionSeats.userId, userId),
      orderBy: [sessionSeats.sessionId],
    }),
    sessionTexts: readInBatches(ctx, {
      select: { ...session, ...Object.fromEntries(texts) },
      from: sessions,
      where: and(inOrganised(sessions.meetupId), or(...SESSION_TEXTS.map(isTheirs))),
      orderBy: [sessions.id],
    }),
    declineMessages: readInBatches(ctx, {
      select: { meetupId: attendances.meetupId, declineMessage },
      from: attendances,
      where: and(inOrganised(attendances.meetupId), eq(declinedBy, userId)),
      orderBy: [attendances.id],
    }),
    invitations: readInBatches(ctx, {
      select: { meetupId: invites.meetupId, approves: invites.approves, createdAt: invites.createdAt },
      from: invites,
      where: eq(invites.authorId, userId),
      orderBy: [invites.id],
    }),
    lastVisitAsHost:
      (await ctx.db.select().from(organiserVisits).where(eq(organiserVisits.userId, userId)))[0]?.seenAt ?? null,
  };
}
