import { SHARED_SECTIONS } from '@hanin/contract/app-links';
import * as z from 'zod';
import type { Module } from '../../platform/module';
import { orRefuse } from '../../platform/refusal';
import { readEnvironment } from '../../platform/settings';

const Fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'Expected a SHA-256 fingerprint: 32 pairs of hex digits, with colons');

const AppLinkSettings = z
  .object({
    APP_ID: z
      .string()
      .trim()
      .regex(/^[\w-]+(\.[\w-]+)+$/, 'Expected an identifier like com.your.app')
      .optional(),
    APPLE_TEAM_ID: z.string().trim().optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((list) => list.trim().split(/\s*,\s*/))
      .pipe(z.array(Fingerprint))
      .optional(),
  })
  .refine((settings) => settings.APP_ID || !settings.ANDROID_CERT_FINGERPRINTS, {
    path: ['APP_ID'],
    error: 'Required with ANDROID_CERT_FINGERPRINTS',
  });
type AppLinkSettings = z.output<typeof AppLinkSettings>;

function appleAssociation({ APP_ID, APPLE_TEAM_ID }: AppLinkSettings): object | null {
  if (!APP_ID || !APPLE_TEAM_ID) return null;
  // A component that names only a path matches any query, so it covers an invitation's `?invite=` too.
  const components = SHARED_SECTIONS.map((section) => ({ '/': `/${section}/*` }));
  return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
}

function androidAssociation({ APP_ID, ANDROID_CERT_FINGERPRINTS }: AppLinkSettings): object | null {
  if (!ANDROID_CERT_FINGERPRINTS) return null;
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS },
    },
  ];
}

/** Serves the two files that iOS and Android fetch before they let the phone app open this server's links. */
export const appLinksModule: Module = {
  name: 'app-links',
  pages(http, ctx) {
    const settings = readEnvironment(AppLinkSettings, ctx.environment);
    const options = { schema: { hide: true } };
    http.get('/.well-known/apple-app-site-association', options, async () => orRefuse(appleAssociation(settings)));
    http.get('/.well-known/assetlinks.json', options, async () => orRefuse(androidAssociation(settings)));
  },
};
