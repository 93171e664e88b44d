import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';
import type { Environment } from '../platform/settings';

export interface MockProvider {
  mock: OAuth2Server;
  /** The settings that point our server at it under this provider's name. */
  settingsAs(prefix: 'KAKAO' | 'NAVER' | 'GOOGLE' | 'APPLE'): Environment;
  /** The claims of whoever signs in next. */
  vouchFor(claims: { sub: string } & Record<string, unknown>): void;
}

/** An OpenID Connect provider on a loopback port, which approves every request at once. */
export async function startMockProvider(): Promise<MockProvider> {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  mock.issuer.url = `http://127.0.0.1:${mock.address().port}`;
  let person = {};
  mock.service.on('beforeTokenSigning', ({ payload }: MutableToken) => Object.assign(payload, person));
  return {
    mock,
    settingsAs: (prefix) => ({
      [`${prefix}_ISSUER`]: mock.issuer.url,
      [`${prefix}_CLIENT_ID`]: `${prefix}-client`,
      [`${prefix}_CLIENT_SECRET`]: `${prefix}-secret`,
    }),
    vouchFor: (claims) => void (person = claims),
  };
}
