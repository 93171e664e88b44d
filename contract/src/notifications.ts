import * as z from 'zod';
import { serverEvent } from './events';
import { Done, Id, PAGE_SIZE, pageOf, paging, route } from './route';
import { DAY, Instant } from './time';

export const NOTIFICATION_KINDS = [
  'meetup',
  'reminder',
  'question',
  'urgent',
  'safety',
  'companion',
  'firstMeetup',
  'category',
  'lounge',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a member can switch off. `message` is raised by the app and never stored. `category` ends by unfollowing. */
export const OPTIONAL_KINDS = [
  'meetup',
  'reminder',
  'message',
  'question',
  'urgent',
  'companion',
  'firstMeetup',
] as const;
export type OptionalKind = (typeof OPTIONAL_KINDS)[number];

/** How many notifications of these kinds a member gets in any 24 hours. */
export const DAILY_LIMITS: Partial<Record<NotificationKind, number>> = { companion: 3, firstMeetup: 1, category: 1 };

export const NOTIFICATION_LIMITS = { keptFor: 90 * DAY, unreadCounted: 99 } as const;

export const InboxItem = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  text: z.string(),
  /** The app path that a tap opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: Instant,
});
export type InboxItem = z.output<typeof InboxItem>;

export const NotificationSettings = z.record(z.enum(OPTIONAL_KINDS), z.boolean());
export type NotificationSettings = z.output<typeof NotificationSettings>;

/** The event has its text in both languages, because the same event goes to every recipient. */
export const notificationEvent = serverEvent({
  name: 'notification:new',
  payload: InboxItem.pick({ id: true, kind: true, link: true }).extend({
    text: z.object({ ko: z.string(), en: z.string() }),
  }),
});

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    access: 'read',
    summary: 'Your inbox, newest first',
    query: z.object(paging),
    response: pageOf(InboxItem),
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    access: 'read',
    summary: `How many notifications are unread, up to ${NOTIFICATION_LIMITS.unreadCounted}`,
    response: z.object({ count: z.number() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    access: 'read',
    summary: 'Mark these notifications as read, or all without `ids`',
    body: z.object({ ids: z.array(Id).max(PAGE_SIZE.max).optional() }),
    response: Done,
  }),
  settings: route({
    method: 'GET',
    path: '/notification-settings',
    access: 'read',
    summary: 'Which kinds of notification you get',
    response: NotificationSettings,
  }),
  changeSettings: route({
    method: 'PATCH',
    path: '/notification-settings',
    access: 'read',
    summary: 'Switch kinds of notification on or off',
    body: z.partialRecord(z.enum(OPTIONAL_KINDS), z.boolean()),
    response: NotificationSettings,
  }),
};
