import * as z from 'zod';
import { Done, IdParams, pageOf, paging, retryId, route } from './route';
import { text } from './text';
import { DAY, Instant } from './time';

export const SUPPORT_LIMITS = {
  contact: { min: 3, max: 254 },
  account: { max: 254 },
  message: { min: 1, max: 1000, multiline: true },
  keptFor: 90 * DAY,
} as const;

/** The app's screens for writing to the staff, and for reading what was written. */
export const SUPPORT_FORM_PATH = '/contact';
export const SUPPORT_INBOX_PATH = '/support-requests';

export const NewSupportRequest = z.object({
  ...retryId,
  /** How the staff can answer: an email address, a phone number or a messenger id. */
  contact: text(SUPPORT_LIMITS.contact),
  /** The email or nickname of the account that the request is about. */
  account: text(SUPPORT_LIMITS.account).default(''),
  message: text(SUPPORT_LIMITS.message),
});

export const SupportRequest = z.object({
  id: z.string(),
  contact: z.string(),
  account: z.string(),
  message: z.string(),
  createdAt: Instant,
});
export type SupportRequest = z.output<typeof SupportRequest>;

export const supportRoutes = {
  send: route({
    method: 'POST',
    path: '/support-requests',
    access: 'public',
    summary: 'Write to the staff, signed in or not',
    body: NewSupportRequest,
    response: Done,
    status: 201,
  }),
  list: route({
    method: 'GET',
    path: '/support-requests',
    access: 'moderator',
    summary: 'Open requests, oldest first',
    query: z.object(paging),
    response: pageOf(SupportRequest),
  }),
  close: route({
    method: 'DELETE',
    path: '/support-requests/:id',
    access: 'moderator',
    summary: 'Close a request, which erases it',
    params: IdParams,
    response: Done,
  }),
};
