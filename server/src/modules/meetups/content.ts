import { eq } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { meetupQuery } from './detail';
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
      authorId: meetup.hostId,
      text: [meetup.title, meetup.description, meetup.joinQuestion].filter(Boolean).join('\n\n'),
      photoUrls: meetup.photoUrls,
    };
  },
  async card(ctx, viewer, id) {
    const [meetup] = await meetupQuery(ctx).execute({ viewerId: viewer.id, id });
    return meetup ? { title: meetup.title, link: `/meetups/${id}` } : null;
  },
  setHidden: (ctx, id, hidden) =>
    withMeetupLock(ctx, id, async (meetup) => {
      meetup.hidden = hidden;
      await ctx.db.update(meetups).set({ hidden }).where(eq(meetups.id, id));
      await fillSeats(ctx, meetup);
      await announceMeetupChange(ctx, meetup);
    }),
};
