import { randomBytes } from 'node:crypto';
import { socialErrors, type Provider } from '@hanin/contract/social';
import { base64url, decodeJwt } from 'jose';
import * as openid from 'openid-client';
import type { Context } from '../../platform/context';
import { orRefuse } from '../../platform/refusal';
import { providersOf, type ProviderSettings } from './providers';

export const TIMEOUT_SECONDS = 10;

/** What ties the provider's answer to our request. */
export interface Checks {
  state: string;
  nonce: string;
  pkceVerifier: string | null;
}

export interface Identity {
  provider: Provider;
  subject: string;
  refreshToken: string | null;
}

export const callbackPath = (provider: Provider): string => `/api/social/${provider}/callback`;

export async function connect(
  ctx: Context,
  provider: Provider,
): Promise<ProviderSettings & { client: openid.Configuration }> {
  const settings = orRefuse(providersOf(ctx).get(provider), socialErrors.provider_unavailable);
  const issuer = new URL(settings.issuer);
  const client = await openid.discovery(issuer, settings.clientId, await settings.clientSecret(), undefined, {
    timeout: TIMEOUT_SECONDS,
    execute: issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
  });
  return { ...settings, client };
}

export async function providerPage(ctx: Context, provider: Provider): Promise<{ url: string; checks: Checks }> {
  const { client, parameters } = await connect(ctx, provider);
  const state = openid.randomState();
  // Naver drops a trailing `A` from the nonce. The library's base64 can end in one, and lower-case hex cannot.
  const nonce = randomBytes(32).toString('hex');
  const pkceVerifier = client.serverMetadata().supportsPKCE() ? openid.randomPKCECodeVerifier() : null;
  const url = openid.buildAuthorizationUrl(client, {
    ...parameters,
    redirect_uri: ctx.publicUrl + callbackPath(provider),
    state,
    nonce,
    ...(pkceVerifier && {
      code_challenge: await openid.calculatePKCECodeChallenge(pkceVerifier),
      code_challenge_method: 'S256',
    }),
  });
  return { url: url.href, checks: { state, nonce, pkceVerifier } };
}

/**
 * The library accepts one spelling of an issuer, so this gives an ID token its scheme before the library
 * reads it. That trusts the token endpoint's TLS and not the signature, as the library does.
 */
function addingScheme(issuer: string): openid.CustomFetch {
  return async (url, options) => {
    const response = await fetch(url, options as RequestInit);
    if (!response.ok) return response;
    const tokens = (await response.json()) as { id_token: string };
    const claims = decodeJwt(tokens.id_token);
    if (claims.iss !== new URL(issuer).host) return Response.json(tokens);
    const payload = base64url.encode(JSON.stringify({ ...claims, iss: issuer }));
    return Response.json({ ...tokens, id_token: tokens.id_token.split('.').with(1, payload).join('.') });
  };
}

/** Trades the provider's answer for an ID token, which the library checks for issuer, audience, nonce and expiry. */
export async function identify(
  ctx: Context,
  provider: Provider,
  answer: URLSearchParams,
  { state, nonce, pkceVerifier }: Checks,
): Promise<Identity> {
  const { client, repeatsState, omitsScheme, revokesOnDeletion } = await connect(ctx, provider);
  if (omitsScheme) client[openid.customFetch] = addingScheme(client.serverMetadata().issuer);
  const tokens = await openid.authorizationCodeGrant(
    client,
    new URL(`${ctx.publicUrl}${callbackPath(provider)}?${answer}`),
    { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: pkceVerifier ?? undefined },
    repeatsState ? { state } : undefined,
  );
  const refreshToken = revokesOnDeletion ? (tokens.refresh_token ?? null) : null;
  return { provider, subject: orRefuse(tokens.claims()).sub, refreshToken };
}

async function revocationClient(ctx: Context, provider: Provider): Promise<openid.Configuration> {
  const { client, issuer, clientId, clientSecret, revocationPath } = await connect(ctx, provider);
  if (!revocationPath) return client;
  const endpoint = new URL(revocationPath, issuer);
  const revoker = new openid.Configuration(
    { issuer, revocation_endpoint: endpoint.href },
    clientId,
    await clientSecret(),
  );
  revoker.timeout = TIMEOUT_SECONDS;
  if (endpoint.protocol === 'http:') openid.allowInsecureRequests(revoker);
  return revoker;
}

export async function revokeToken(ctx: Context, provider: Provider, refreshToken: string): Promise<void> {
  await openid.tokenRevocation(await revocationClient(ctx, provider), refreshToken, {
    token_type_hint: 'refresh_token',
  });
}

/** The library's errors carry the provider's whole answer, tokens included, so only their codes are logged. */
export function logProviderFailure(ctx: Context, provider: Provider, failure: unknown): void {
  const { name, code, error } = failure as { name?: string; code?: string; error?: string };
  ctx.log.warn({ provider, type: name, code, answer: error }, 'sign-in provider failed');
}
