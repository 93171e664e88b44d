import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { handle, type Module } from '../../platform/module';
import { join, takeStep, type Step } from './attendance';
import { readMeetup } from './detail';
import { createMeetup, updateMeetup } from './editing';
import { listAttendees, listMine, listUpcoming } from './lists';

const steps: Step[] = ['approve', 'decline', 'remove', 'readmit', 'leave'];

export const meetupsModule: Module = {
  name: 'meetups',
  routes: [
    handle(meetupRoutes.list, ({ ctx, viewer, query }) => listUpcoming(ctx, viewer, query)),
    handle(meetupRoutes.mine, ({ ctx, viewer, query }) => listMine(ctx, viewer.id, query)),
    handle(meetupRoutes.detail, ({ ctx, viewer, params }) => readMeetup(ctx, viewer.id, params.id)),
    handle(meetupRoutes.create, async ({ ctx, viewer, body }) =>
      readMeetup(ctx, viewer.id, await createMeetup(ctx, viewer.id, body)),
    ),
    handle(meetupRoutes.update, async ({ ctx, viewer, params, body }) => {
      await updateMeetup(ctx, viewer.id, params.id, body);
      return readMeetup(ctx, viewer.id, params.id);
    }),
    handle(attendanceRoutes.join, ({ ctx, viewer, body }) => join(ctx, viewer.id, body)),
    handle(attendanceRoutes.list, ({ ctx, viewer, query }) => listAttendees(ctx, viewer.id, query)),
    ...steps.map((step) =>
      handle(attendanceRoutes[step], ({ ctx, viewer, params }) => takeStep(ctx, viewer.id, params.id, step)),
    ),
  ],
};
