import { and, eq } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { withMeetupLock } from './lock';
import { announceMeetupChange } from './notices';
import { fillSeats } from './seats';
import { meetups } from './tables';

export const meetupContent: ContentKind = {
  type: 'meetup',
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
  async card(ctx, viewer, id) {
    const [meetup] = await ctx.db
      .select({ title: meetups.title })
      .from(meetups)
      .innerJoin(users, eq(users.id, meetups.hostId))
      .where(and(eq(meetups.id, id), visibleTo(viewer.id, meetups.hidden)));
    return meetup ? { title: meetup.title, link: `/meetups/${id}` } : null;
  },
  setHidden: (ctx, id, hidden) =>
    withMeetupLock(ctx, id, async (meetup) => {
      // Closing a banned host's account hid it for good.
      if (!hidden && (await ctx.db.$count(users, and(eq(users.id, meetup.hostId), eq(users.accountState, 'deleted')))))
        return;
      meetup.hidden = hidden;
      await ctx.db.update(meetups).set({ hidden }).where(eq(meetups.id, id));
      await fillSeats(ctx, meetup);
      await announceMeetupChange(ctx, meetup);
    }),
};
