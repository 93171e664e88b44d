import * as z from 'zod';
import { Password } from './identity';
import { Me } from './members';
import { Done, route } from './route';
import { Provider } from './social';
import { Instant } from './time';

export const Closure = z.object({
  /** Needed where the account has one. */
  password: Password.optional(),
  /** Also blank the text of the member's messages, questions and answers. */
  eraseText: z.boolean().default(false),
});

export const accountRoutes = {
  config: route({
    method: 'GET',
    path: '/config',
    access: 'public',
    summary: 'What the operator has turned on',
    response: z.object({ providers: z.array(Provider), sendsMail: z.boolean(), sentryDsn: z.string().nullable() }),
  }),
  download: route({
    method: 'GET',
    path: '/me/export',
    access: 'read',
    summary: 'Everything stored about you, by area',
    response: z.object({ exportedAt: Instant, profile: Me, areas: z.record(z.string(), z.unknown()) }),
  }),
  close: route({
    method: 'DELETE',
    path: '/me',
    access: 'account',
    summary: 'Delete your account for good',
    body: Closure,
    response: Done,
  }),
};
