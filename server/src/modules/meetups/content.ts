import { and, eq, or, sql } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { setNotice } from '../chat/groups';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { admitsGenderOf, isActive, isListedTo } from './audience';
import { withMeetupLock } from './lock';
import { eraseMember, organisedBy } from './member-data';
import { NEWS } from './news';
import { announceMeetupChange, attendeesOf, tell } from './notifications';
import { changeMeetup } from './schedule';
import { attendancesOf, settleWaitlist } from './seats';
import { listSessions } from './session-lists';
import { isOver } from './state';
import { attendances, meetups } from './tables';
import { hasComingSession } from './upcoming';

const source: ContentSource<typeof meetups> = {
  type: 'meetup',
  table: meetups,
  title: meetups.title,
  isVisible: and(admitsGenderOf(VIEWER), visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden })),
};

/** The notes and reasons of the coming sessions, as far as the reporter can read them. */
async function sessionTexts(ctx: Context, reporterId: string, meetupId: string): Promise<(string | null)[]> {
  const coming = await listSessions(ctx, reporterId, meetupId).catch((error: unknown) => {
    if (error instanceof Refusal) return [];
    throw error;
  });
  return coming.flatMap(({ note, cancelReason }) => [note, cancelReason]);
}

export const meetupContent: ContentKind = {
  type: 'meetup',
  cards: cardsFrom(source),
  search: searchIn({ ...source, isVisible: and(hasComingSession, isListedTo(VIEWER)) }, isActive),
  writtenBy: (authorId) => ({ key: meetups.id, where: organisedBy(authorId) }),
  eraseByAuthor: eraseMember,
  moderation: {
    // The place is no part of the evidence.
    async snapshot(ctx, reporter, id) {
      const tookPart = sql`exists (select from ${attendances} where ${attendancesOf(id, reporter.id)})`;
      const couldSee = or(admitsGenderOf(reporter.id), eq(meetups.hostId, reporter.id), tookPart);
      const [meetup] = await ctx.db
        .select()
        .from(meetups)
        .where(and(eq(meetups.id, id), couldSee));
      if (!meetup) return null;
      const { title, description, areaName, feeText, joinQuestion } = meetup;
      const texts = [
        title,
        description,
        areaName,
        feeText,
        joinQuestion,
        ...(await sessionTexts(ctx, reporter.id, id)),
      ];
      return {
        authorId: meetup.writerId ?? meetup.hostId,
        text: texts.filter(Boolean).join('\n\n'),
        photoUrls: meetup.photoUrls,
      };
    },
    setHidden: (ctx, id, hidden, { byModerator }) =>
      withMeetupLock(ctx, id, async (meetup) => {
        // Deleting a banned host's account hid it for good.
        const isHostDeleted = and(eq(users.id, meetup.hostId), eq(users.accountState, 'deleted'));
        if (!hidden && (await ctx.db.$count(users, isHostDeleted))) return;
        if (byModerator && !meetup.takenDown) {
          await setNotice(ctx, meetup.chatId, null);
          if (!isOver(meetup))
            await tell(ctx, meetup, await attendeesOf(ctx, meetup), NEWS.takenDown, { kind: 'safety' });
        }
        await changeMeetup(ctx, meetup, { hidden, takenDown: byModerator });
        await settleWaitlist(ctx, meetup);
        await announceMeetupChange(ctx, meetup);
      }),
  },
};
