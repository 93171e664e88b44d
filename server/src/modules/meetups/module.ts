import { attendanceRoutes } from '@hanin/contract/attendances';
import { hostingRoutes } from '@hanin/contract/hosting';
import { inviteRoutes } from '@hanin/contract/invites';
import { meetupRoutes } from '@hanin/contract/meetups';
import type { Page } from '@hanin/contract/route';
import { sessionRoutes } from '@hanin/contract/sessions';
import { done, handle, type Module } from '../../platform/module';
import { announceArrival, answerSession, checkIn, remindUnanswered } from './answers';
import { approveAll, takeStep } from './attendance';
import { listAttendees, listHostedSeats } from './attendee-lists';
import { calendarFile } from './calendar';
import { acceptHandover, addCohost, dropHandover, offerHandover, removeCohost } from './cohosts';
import { meetupContent } from './content';
import { readCovers } from './covers';
import { createMeetup } from './creating';
import { readMeetup } from './detail';
import { noteVisit, saveVisits } from './dormancy';
import { updateMeetup } from './editing';
import { cancelMeetup, pinNotice, resumeGroup, tellPastAttendees } from './hosting';
import { createInvite, listInvites, revokeInvite } from './invites';
import { join } from './joining';
import { endRequestsBetween, endRequestsOf } from './lapses';
import { listMine } from './lists';
import { exportMember, withdrawMember } from './member-data';
import { listSchedule } from './my-schedule';
import { readPreview } from './preview';
import { listSessionAttendees } from './session-attendees';
import { cancelSession, restoreSession, updateSession } from './session-editing';
import { listSessions, listSessionsToAnswer, readSession } from './session-lists';
import { serveSharePages } from './share-page';
import { endDueSessions, endGuestVisits, sendReminders } from './sweeps';
import { listUpcoming } from './upcoming';
import { restoreWithheldTexts } from './withheld-text';

const asPage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

const meetupHandlers = [
  handle(meetupRoutes.list, ({ ctx, viewer, query }) => listUpcoming(ctx, viewer, query)),
  handle(meetupRoutes.mine, ({ ctx, viewer, query }) => listMine(ctx, viewer.id, query)),
  handle(meetupRoutes.schedule, ({ ctx, viewer }) => listSchedule(ctx, viewer.id).then(asPage)),
  handle(meetupRoutes.detail, ({ ctx, viewer, params }) => readMeetup(ctx, viewer.id, params.id)),
  handle(meetupRoutes.create, ({ ctx, viewer, body }) => createMeetup(ctx, viewer.id, body)),
  handle(meetupRoutes.update, async ({ ctx, viewer, params, body }) => {
    await updateMeetup(ctx, viewer.id, params.id, body);
    return readMeetup(ctx, viewer.id, params.id);
  }),
  handle(meetupRoutes.cancel, ({ ctx, viewer, params }) => cancelMeetup(ctx, viewer.id, params.id).then(done)),
  handle(meetupRoutes.pinNotice, ({ ctx, viewer, params, body }) =>
    pinNotice(ctx, viewer.id, params.id, body).then(done),
  ),
];

const sessionHandlers = [
  handle(sessionRoutes.ofMeetup, ({ ctx, viewer, params }) => listSessions(ctx, viewer.id, params.id).then(asPage)),
  handle(sessionRoutes.toAnswer, ({ ctx, viewer }) => listSessionsToAnswer(ctx, viewer.id).then(asPage)),
  handle(sessionRoutes.detail, ({ ctx, viewer, params }) => readSession(ctx, viewer.id, params.id)),
  handle(sessionRoutes.attendees, ({ ctx, viewer, params }) => listSessionAttendees(ctx, viewer.id, params.id)),
  handle(sessionRoutes.calendar, async ({ ctx, viewer, params }) => ({
    ics: await calendarFile(ctx, viewer.id, params.id),
  })),
  handle(sessionRoutes.update, async ({ ctx, viewer, params, body }) => {
    await updateSession(ctx, viewer.id, params.id, body);
    return readSession(ctx, viewer.id, params.id);
  }),
  handle(meetupRoutes.cancelSession, ({ ctx, viewer, params, body }) =>
    cancelSession(ctx, viewer, params.id, body.reason).then(done),
  ),
  handle(sessionRoutes.restore, ({ ctx, viewer, params }) => restoreSession(ctx, viewer.id, params.id).then(done)),
  handle(meetupRoutes.skipSession, ({ ctx, viewer, params, body }) =>
    answerSession(ctx, viewer.id, params.id, !body.skipping).then(done),
  ),
  handle(sessionRoutes.remind, ({ ctx, viewer, params }) => remindUnanswered(ctx, viewer.id, params.id)),
  handle(sessionRoutes.arrive, ({ ctx, viewer, params, body }) =>
    announceArrival(ctx, viewer.id, params.id, body.arrival).then(done),
  ),
  handle(sessionRoutes.checkIn, ({ ctx, viewer, params, body }) =>
    checkIn(ctx, viewer.id, params, body.arrived).then(done),
  ),
];

const attendanceHandlers = [
  handle(attendanceRoutes.join, ({ ctx, viewer, body }) => join(ctx, viewer.id, body)),
  handle(attendanceRoutes.list, ({ ctx, viewer, query }) => listAttendees(ctx, viewer.id, query)),
  handle(attendanceRoutes.hosted, ({ ctx, viewer, query }) =>
    listHostedSeats(ctx, viewer.id, query.userId).then(asPage),
  ),
  handle(attendanceRoutes.decline, ({ ctx, viewer, params, body }) =>
    takeStep(ctx, params.id, { step: 'decline', viewerId: viewer.id, message: body.message }),
  ),
  ...(['approve', 'remove', 'readmit', 'leave'] as const).map((step) =>
    handle(attendanceRoutes[step], ({ ctx, viewer, params }) =>
      takeStep(ctx, params.id, { step, viewerId: viewer.id }),
    ),
  ),
  handle(hostingRoutes.approveAll, ({ ctx, viewer, params, body }) => approveAll(ctx, viewer, params.id, body.ids), {
    opensOwnTransaction: true,
  }),
];

const hostingHandlers = [
  handle(hostingRoutes.addCohost, ({ ctx, viewer, params }) =>
    addCohost(ctx, viewer.id, params.id, params.userId).then(done),
  ),
  handle(hostingRoutes.removeCohost, ({ ctx, viewer, params }) =>
    removeCohost(ctx, viewer.id, params.id, params.userId).then(done),
  ),
  handle(meetupRoutes.handOver, ({ ctx, viewer, params, body }) =>
    offerHandover(ctx, viewer.id, params.id, body.userId).then(done),
  ),
  handle(hostingRoutes.acceptHandover, ({ ctx, viewer, params }) =>
    acceptHandover(ctx, viewer.id, params.id).then(done),
  ),
  handle(hostingRoutes.dropHandover, ({ ctx, viewer, params }) => dropHandover(ctx, viewer.id, params.id).then(done)),
  handle(hostingRoutes.resume, ({ ctx, viewer, params }) => resumeGroup(ctx, viewer.id, params.id).then(done)),
  handle(hostingRoutes.tellPastAttendees, ({ ctx, viewer, params, body }) =>
    tellPastAttendees(ctx, viewer.id, params.id, body.pastMeetupId).then(done),
  ),
  handle(inviteRoutes.create, ({ ctx, viewer, params, body }) => createInvite(ctx, viewer.id, params.id, body)),
  handle(inviteRoutes.list, ({ ctx, viewer, params }) => listInvites(ctx, viewer.id, params.id).then(asPage)),
  handle(inviteRoutes.revoke, ({ ctx, viewer, params }) => revokeInvite(ctx, viewer.id, params.id).then(done)),
  handle(inviteRoutes.preview, ({ ctx, params, query }) => readPreview(ctx, params.id, query.invite)),
];

export const meetupsModule: Module = {
  name: 'meetups',
  routes: [...meetupHandlers, ...sessionHandlers, ...attendanceHandlers, ...hostingHandlers],
  pages: serveSharePages,
  sweeps: [saveVisits, endDueSessions, endGuestVisits, sendReminders, restoreWithheldTexts],
  content: [meetupContent],
  meetupCovers: readCovers,
  memberSeen: noteVisit,
  blocked: endRequestsBetween,
  suspended: endRequestsOf,
  withdraw: withdrawMember,
  exportData: exportMember,
};
