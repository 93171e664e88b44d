import { and, eq } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { withMeetupLock } from './lock';
import { eraseMember } from './member-data';
import { announceMeetupChange } from './notifications';
import { fillSeats } from './seats';
import { meetups } from './tables';

const source: ContentSource<typeof meetups> = {
  type: 'meetup',
  table: meetups,
  title: meetups.title,
  isVisible: visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }),
};

export const meetupContent: ContentKind = {
  type: 'meetup',
  cards: cardsFrom(source),
  search: searchIn(source, eq(meetups.phase, 'active')),
  eraseByAuthor: eraseMember,
  moderation: {
    // Every member could see a meetup when it was listed. The place is no part of the evidence.
    async snapshot(ctx, _reporter, id) {
      const [meetup] = await ctx.db.select().from(meetups).where(eq(meetups.id, id));
      if (!meetup) return null;
      return {
        authorId: meetup.writerId ?? meetup.hostId,
        text: [meetup.title, meetup.description, meetup.joinQuestion].filter(Boolean).join('\n\n'),
        photoUrls: meetup.photoUrls,
      };
    },
    setHidden: (ctx, id, hidden) =>
      withMeetupLock(ctx, id, async (meetup) => {
        // Closing a banned host's account hid it for good.
        if (
          !hidden &&
          (await ctx.db.$count(users, and(eq(users.id, meetup.hostId), eq(users.accountState, 'deleted'))))
        )
          return;
        meetup.hidden = hidden;
        await ctx.db.update(meetups).set({ hidden }).where(eq(meetups.id, id));
        await fillSeats(ctx, meetup);
        await announceMeetupChange(ctx, meetup);
      }),
  },
};
