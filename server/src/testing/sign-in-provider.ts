import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { OAuth2Issuer, OAuth2Service, type MutableToken } from 'oauth2-mock-server';
import type { Environment } from '../platform/settings';

type Prefix = 'KAKAO' | 'NAVER' | 'GOOGLE' | 'APPLE';
type UnlinkAnswer = { status: number; body?: object } | 'hang';

/** Kakao's and Naver's, which are no part of OpenID Connect. */
const UNLINK_PATHS = ['/v1/user/unlink', '/oauth2.0/revoke'];

export interface MockProvider {
  mock: { issuer: OAuth2Issuer; service: OAuth2Service; stop(): Promise<void> };
  /** The settings that point our server at it under these providers' names. */
  settingsAs(...prefixes: Prefix[]): Environment;
  /** Verifies the client secrets that our server signs for Apple. */
  appleClientKey: KeyObject;
  /** The claims of whoever signs in next. */
  vouchFor(claims: { sub: string } & Record<string, unknown>): void;
  unlinkRequests: { path: string; authorization?: string; form: Record<string, string> }[];
  /** With `hang`, requests wait until another answer is given. */
  answerUnlinksWith(answer: UnlinkAnswer): void;
}

/** An OpenID Connect provider on a loopback port, which approves every request at once. */
export async function startMockProvider(): Promise<MockProvider> {
  const issuer = new OAuth2Issuer();
  const service = new OAuth2Service(issuer);
  await issuer.keys.generate('RS256');
  let person = {};
  service.on('beforeTokenSigning', ({ payload }: MutableToken) => Object.assign(payload, person));

  const unlinkRequests: MockProvider['unlinkRequests'] = [];
  let unlinkAnswer: UnlinkAnswer = { status: 200 };
  const answers = new EventEmitter();
  const http = createServer(async (request, response) => {
    const path = request.url ?? '';
    if (!UNLINK_PATHS.includes(path)) return void service.requestHandler(request, response);
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    unlinkRequests.push({ path, authorization: request.headers.authorization, form });
    while (unlinkAnswer === 'hang') await once(answers, 'change');
    response.writeHead(unlinkAnswer.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(unlinkAnswer.body ?? {}));
  });
  await new Promise<void>((resolve) => http.listen(0, '127.0.0.1', resolve));
  issuer.url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const stop = (): Promise<void> => new Promise((resolve) => http.close(() => resolve()).closeAllConnections());

  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const settingsOf = (prefix: Prefix): Environment => ({
    [`${prefix}_ISSUER`]: issuer.url,
    [`${prefix}_CLIENT_ID`]: `${prefix}-client`,
    [`${prefix}_CLIENT_SECRET`]: `${prefix}-secret`,
    ...(prefix === 'KAKAO' && { KAKAO_ADMIN_KEY: 'admin-key' }),
    ...(prefix === 'APPLE' && {
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    }),
  });

  return {
    mock: { issuer, service, stop },
    settingsAs: (...prefixes) => Object.assign({}, ...prefixes.map(settingsOf)),
    appleClientKey: appleKey.publicKey,
    vouchFor: (claims) => void (person = claims),
    unlinkRequests,
    answerUnlinksWith(answer) {
      unlinkAnswer = answer;
      answers.emit('change');
    },
  };
}
