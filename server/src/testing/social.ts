import { createHash, randomUUID } from 'node:crypto';
import type { SignedIn } from '@hanin/contract/auth';
import { socialRoutes, type Provider, type SocialProof } from '@hanin/contract/social';
import type { MockProvider } from './sign-in-provider';
import { signUpFields, type TestServer } from './test-server';

/** Where a redirect leads. */
export async function follow(url: string | URL, init?: RequestInit): Promise<URL> {
  return new URL((await fetch(url, { ...init, redirect: 'manual' })).headers.get('location') ?? '');
}

interface SocialSteps {
  /** Goes as far as the provider's redirect back to our server. */
  openProviderPage(
    name?: Provider,
    returnTo?: 'web' | 'phone',
  ): Promise<{ verifier: string; page: URL; callback: URL }>;
  /** Its code is empty if our server refused the provider's answer. */
  proofFor(claims: Parameters<MockProvider['vouchFor']>[0], name?: Provider): Promise<SocialProof>;
  signUp(proof: SocialProof, fields?: Parameters<typeof signUpFields>[0]): Promise<SignedIn>;
  signIn(proof: SocialProof): Promise<SignedIn | null>;
}

/** What the app and its browser do in a social sign-in. */
export function socialSteps(server: TestServer, provider: MockProvider): SocialSteps {
  const steps: SocialSteps = {
    async openProviderPage(name = 'kakao', returnTo = 'web') {
      const verifier = randomUUID() + randomUUID();
      const challenge = createHash('sha256').update(verifier).digest('hex');
      const { url } = await server.call(socialRoutes.start, { body: { provider: name, returnTo, challenge } });
      return { verifier, page: new URL(url), callback: await follow(url) };
    },
    async proofFor(claims, name) {
      provider.vouchFor(claims);
      const { verifier, callback } = await steps.openProviderPage(name);
      return { verifier, code: (await follow(callback)).searchParams.get('code') ?? '' };
    },
    signUp: (proof, fields) => server.call(socialRoutes.signUp, { body: { ...signUpFields(fields), ...proof } }),
    signIn: async (body) => (await server.call(socialRoutes.signIn, { body })).signedIn,
  };
  return steps;
}
