import * as z from 'zod';
import { defineErrors } from './errors';
import { Password } from './identity';
import { Me } from './members';
import { Done, route } from './route';
import { Provider } from './social';
import { Instant } from './time';

export const Closure = z.object({
  /** Required if the account has a password. */
  password: Password.optional(),
  /** Also blank the text of the member's messages, questions and answers. */
  eraseText: z.boolean().default(false),
});

const DownloadFormat = z.enum(['json', 'zip']);
export type DownloadFormat = z.output<typeof DownloadFormat>;

/** The ZIP file holds the JSON file and the member's photos. */
export const DOWNLOAD_FILES: Record<DownloadFormat, { name: string; type: string }> = {
  json: { name: 'my-data.json', type: 'application/json' },
  zip: { name: 'my-data.zip', type: 'application/zip' },
};

/** The sample members as whom a visitor can try the demo. `newcomer` lives in the quiet city. */
export const SAMPLE_MEMBERS = [
  'resident',
  'traveller',
  'planner',
  'newcomer',
  'organiser',
  'editor',
  'moderator',
] as const;
const SampleSignIn = z.object({ as: z.enum(SAMPLE_MEMBERS), email: z.string(), password: z.string() });
export type SampleSignIn = z.output<typeof SampleSignIn>;

export const accountErrors = defineErrors({
  download_expired: {
    status: 403,
    ko: '만료된 링크예요. 설정에서 다시 내려받아 주세요.',
    en: 'This link has expired. Start the download again from Settings.',
  },
});

export const accountRoutes = {
  config: route({
    method: 'GET',
    path: '/config',
    access: 'public',
    summary: 'What the operator has turned on',
    response: z.object({
      providers: z.array(Provider),
      sendsMail: z.boolean(),
      sentryDsn: z.string().nullable(),
      /** Only the demo has any. */
      sampleSignIns: z.array(SampleSignIn).optional(),
    }),
  }),
  download: route({
    method: 'GET',
    path: '/me/export',
    access: 'read',
    summary: 'Everything stored about you, by area',
    response: z.object({ exportedAt: Instant, profile: Me, areas: z.record(z.string(), z.unknown()) }),
  }),
  downloadLink: route({
    method: 'POST',
    path: '/me/export/links',
    access: 'read',
    summary: 'Get a path from which your data can be downloaded as a file, without a header, within two minutes',
    body: z.object({ format: DownloadFormat }),
    response: z.object({ path: z.string() }),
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
