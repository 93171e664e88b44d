import { and, eq, or, sql } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import { takeDownNotices } from '../chat/retraction';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { admitsGenderOf, isActive, isListedTo } from './audience';
import { withMeetupLock } from './lock';
import { eraseMember, organisedBy } from './member-data';
import { NEWS } from './news';
import { announceMeetupChange, attendeesOf, tell } from './notifications';
import { changeMeetup } from './schedule';
import { attendancesOf, settleWaitlist } from './seats';
import { sessionTexts } from './session-evidence';
import { isOver } from './state';
import { attendances, meetups } from './tables';
import { hasComingSession } from './upcoming';

const source: ContentSource<typeof meetups> = {
  type: 'meetup',
  table: meetups,
  title: meetups.title,
  isVisible: and(admitsGenderOf(VIEWER), visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden })),
};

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
      const authorId = meetup.writerId ?? meetup.hostId;
      const notes = (await sessionTexts(ctx, reporter.id, id)).filter(({ senderId }) => senderId === authorId);
      const texts = [title, description, areaName, feeText, joinQuestion, ...notes.map(({ text }) => text)];
      return {
        authorId,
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
          await takeDownNotices(ctx, meetup.chatId);
          if (!isOver(meetup))
            await tell(ctx, meetup, await attendeesOf(ctx, meetup), NEWS.takenDown, { kind: 'safety' });
        }
        await changeMeetup(ctx, meetup, { hidden, takenDown: byModerator });
        await settleWaitlist(ctx, meetup);
        await announceMeetupChange(ctx, meetup);
      }),
  },
};
