import { createPrivateKey, type KeyObject } from 'node:crypto';
import { PROVIDERS, type Provider } from '@hanin/contract/social';
import { SignJWT } from 'jose';
import * as z from 'zod';
import { perServer, type Context } from '../../platform/context';
import { readEnvironment, type Environment } from '../../platform/settings';

interface Traits {
  issuer: string;
  /** Added to the request for the provider's page. */
  parameters: Record<string, string>;
  /** Its token endpoint wants `state` again. */
  repeatsState?: boolean;
  /** Its ID tokens may name the issuer without `https://`. */
  omitsScheme?: boolean;
  /** It unlinks a person when their refresh token is revoked, so we keep that token. */
  revokesOnDeletion?: boolean;
  /** Where it revokes tokens, if its discovery document does not say. */
  revocationPath?: string;
}

/** Only the provider's id for the person is stored. Google alone wants a second scope beside `openid`. */
const TRAITS: Record<Provider, Traits> = {
  kakao: { issuer: 'https://kauth.kakao.com', parameters: { scope: 'openid' } },
  naver: {
    issuer: 'https://nid.naver.com',
    parameters: { scope: 'openid' },
    repeatsState: true,
    revokesOnDeletion: true,
    revocationPath: '/oauth2.0/revoke',
  },
  google: { issuer: 'https://accounts.google.com', parameters: { scope: 'openid email' }, omitsScheme: true },
  apple: {
    issuer: 'https://appleid.apple.com',
    parameters: { scope: 'openid', response_mode: 'form_post' },
    revokesOnDeletion: true,
  },
};

export interface ProviderSettings extends Traits {
  clientId: string;
  clientSecret(): Promise<string>;
}

const required = z.string({ error: 'needed with the client id' });

const Issuer = z
  .url()
  .regex(/^(https:|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/, 'must use HTTPS, unless it is on this machine');

const AppleSettings = z.object({
  APPLE_TEAM_ID: required,
  APPLE_KEY_ID: required,
  APPLE_PRIVATE_KEY: required.transform((pem, context): KeyObject => {
    try {
      return createPrivateKey(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('must be the text of the .p8 file');
      return z.NEVER;
    }
  }),
});

function readOne<Schema extends z.ZodType>(environment: Environment, name: string, schema: Schema): z.output<Schema> {
  return readEnvironment(z.object({ [name]: schema as z.ZodType }), environment)[name] as z.output<Schema>;
}

/** Apple takes a short-lived token signed with the operator's key in place of a fixed secret. */
function appleSecret(ctx: Context, clientId: string): () => Promise<string> {
  const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = readEnvironment(AppleSettings, ctx.environment);
  return () => {
    const iat = Math.floor(ctx.clock.now().getTime() / 1000);
    return new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: TRAITS.apple.issuer, iat, exp: iat + 300 })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .sign(APPLE_PRIVATE_KEY);
  };
}

function fixedSecret(ctx: Context, name: string): () => Promise<string> {
  const secret = readOne(ctx.environment, name, required);
  return async () => secret;
}

/** The providers that the operator gave a client id. */
export const providersOf = perServer((ctx) => {
  const configured = new Map<Provider, ProviderSettings>();
  for (const provider of PROVIDERS) {
    const prefix = provider.toUpperCase();
    const clientId = readOne(ctx.environment, `${prefix}_CLIENT_ID`, z.string().optional());
    if (!clientId) continue;
    configured.set(provider, {
      ...TRAITS[provider],
      issuer: readOne(ctx.environment, `${prefix}_ISSUER`, Issuer.default(TRAITS[provider].issuer)),
      clientId,
      clientSecret: provider === 'apple' ? appleSecret(ctx, clientId) : fixedSecret(ctx, `${prefix}_CLIENT_SECRET`),
    });
  }
  return configured;
});

/** How to call Kakao's admin API. A replaced issuer serves that API too, so that a trial never reaches Kakao itself. */
export const kakaoAdminOf = perServer((ctx): { apiUrl: string; key: string } | null => {
  const issuer = providersOf(ctx).get('kakao')?.issuer;
  if (!issuer) return null;
  const key = readOne(ctx.environment, 'KAKAO_ADMIN_KEY', z.string().optional());
  if (key) return { key, apiUrl: new URL(issuer).origin === TRAITS.kakao.issuer ? 'https://kapi.kakao.com' : issuer };
  ctx.log.warn('Set KAKAO_ADMIN_KEY. Kakao requires that deleted accounts are unlinked, and they wait for that key.');
  return null;
});

/** Apple addresses a notification to the Services ID, or to the app that the Services ID is grouped under. */
export const appleAudiencesOf = perServer((ctx) =>
  ['APPLE_CLIENT_ID', 'APP_ID'].flatMap((name) => readOne(ctx.environment, name, z.string().optional()) ?? []),
);

const Scheme = z
  .string()
  .regex(/^(?!(https?|javascript|data|file)$)[a-z][a-z0-9.+-]*$/, "must be the phone app's own URL scheme");

export const appSchemeOf = perServer((ctx) => readOne(ctx.environment, 'APP_SCHEME', Scheme.default('hanin')));
