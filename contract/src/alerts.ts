import * as z from 'zod';
import { Message, Room } from './chat';
import { meetupRoutes } from './meetups';
import { InboxItem } from './notifications';
import { route } from './route';
import { Instant } from './time';

export const ALERT_LIMITS = { notifications: 50, rooms: 10 } as const;

export const Alerts = z.object({
  /** Unread notifications, newest first. */
  notifications: z.array(InboxItem.pick({ id: true, kind: true, text: true, link: true })),
  /** Rooms, each with its last unread message. A muted room is here only with a message that mentions you. */
  rooms: z.array(Room.pick({ kind: true, title: true }).extend({ message: Message })),
  /** The sessions that the phone should have reminders for. It is empty if the member switched reminders off. */
  sessions: meetupRoutes.schedule.response.shape.items,
  /** The number for the app's icon: all unread notifications and messages, however old. */
  badge: z.number(),
  /** Send this as `since` next time. Consecutive answers overlap a little, so skip the ids that you have seen. */
  nextSince: Instant,
});
export type Alerts = z.output<typeof Alerts>;

export const alertRoutes = {
  check: route({
    method: 'GET',
    path: '/alerts',
    access: 'read',
    summary: 'What is new, for a phone that checks while the app is closed',
    query: z.object({ since: z.iso.datetime().optional() }),
    response: Alerts,
  }),
};
