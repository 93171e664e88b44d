import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { done, handle, type Module } from '../../platform/module';
import { skipSession, STEPS, takeStep, type Step } from './attendance';
import { listAttendees, listHostedSeats } from './attendee-lists';
import { meetupContent } from './content';
import { createMeetup } from './creating';
import { readMeetup } from './detail';
import { updateMeetup } from './editing';
import { cancelMeetup, cancelSession, handOver, pinNotice } from './hosting';
import { join } from './joining';
import { endRequestsBetween, endRequestsOf } from './lapses';
import { listMine } from './lists';
import { listSchedule } from './my-schedule';
import { exportMember, withdrawMember } from './member-data';
import { serveSharePages } from './share-page';
import { endDueSessions, sendReminders } from './sweeps';
import { listUpcoming } from './upcoming';

export const meetupsModule: Module = {
  name: 'meetups',
  routes: [
    handle(meetupRoutes.list, ({ ctx, viewer, query }) => listUpcoming(ctx, viewer, query)),
    handle(meetupRoutes.mine, async ({ ctx, viewer, query }) => {
      return listMine(ctx, viewer.id, query);
    }),
    handle(meetupRoutes.schedule, async ({ ctx, viewer }) => ({
      items: await listSchedule(ctx, viewer.id),
      nextCursor: null,
    })),
    handle(meetupRoutes.detail, ({ ctx, viewer, params }) => readMeetup(ctx, viewer.id, params.id)),
    handle(meetupRoutes.create, ({ ctx, viewer, body }) => createMeetup(ctx, viewer.id, body)),
    handle(meetupRoutes.update, async ({ ctx, viewer, params, body }) => {
      await updateMeetup(ctx, viewer.id, params.id, body);
      return readMeetup(ctx, viewer.id, params.id);
    }),
    handle(meetupRoutes.cancel, ({ ctx, viewer, params }) => cancelMeetup(ctx, viewer.id, params.id).then(done)),
    handle(meetupRoutes.handOver, ({ ctx, viewer, params, body }) =>
      handOver(ctx, viewer.id, params.id, body.userId).then(done),
    ),
    handle(meetupRoutes.pinNotice, ({ ctx, viewer, params, body }) =>
      pinNotice(ctx, viewer.id, params.id, body).then(done),
    ),
    handle(meetupRoutes.cancelSession, ({ ctx, viewer, params }) =>
      cancelSession(ctx, viewer.id, params.id).then(done),
    ),
    handle(meetupRoutes.skipSession, ({ ctx, viewer, params, body }) =>
      skipSession(ctx, viewer.id, params.id, body.skipping).then(done),
    ),
    handle(attendanceRoutes.join, ({ ctx, viewer, body }) => join(ctx, viewer.id, body)),
    handle(attendanceRoutes.list, ({ ctx, viewer, query }) => listAttendees(ctx, viewer.id, query)),
    handle(attendanceRoutes.hosted, async ({ ctx, viewer, query }) => ({
      items: await listHostedSeats(ctx, viewer.id, query.userId),
      nextCursor: null,
    })),
    ...(Object.keys(STEPS) as Step[]).map((step) =>
      handle(attendanceRoutes[step], ({ ctx, viewer, params }) => takeStep(ctx, viewer.id, params.id, step)),
    ),
  ],
  pages: serveSharePages,
  sweeps: [endDueSessions, sendReminders],
  content: [meetupContent],
  blocked: endRequestsBetween,
  suspended: endRequestsOf,
  withdraw: withdrawMember,
  exportData: exportMember,
};
