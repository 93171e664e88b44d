import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';

const [UPLOAD_KEY, STORE_KEY] = ['AB', '0C'].map((pair) => Array(32).fill(pair).join(':'));

async function associationFiles(environment) {
  const server = await startTestServer({ environment });
  onTestFinished(() => server.close());
  return Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map((name) => server.http.inject(`/.well-known/${name}`)),
  );
}

test('both files name the app, as JSON and without a redirect', async () => {
  const [apple, android] = await associationFiles({
    APP_ID: 'com.your.app',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: `${UPLOAD_KEY.toLowerCase()}, ${STORE_KEY}`,
  });
  for (const { statusCode, headers } of [apple, android])
    expect([statusCode, headers['content-type']]).toEqual([200, 'application/json; charset=utf-8']);
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.your.app'], components: expect.arrayContaining([{ '/': '/meetups/*' }]) },
  ]);
  expect(android.json()[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.your.app',
    sha256_cert_fingerprints: [UPLOAD_KEY, STORE_KEY],
  });
});

test('without the settings, neither address answers with the web app', async () => {
  expect((await associationFiles({})).map(({ statusCode }) => statusCode)).toEqual([404, 404]);
});

test.each([
  [{ APP_ID: 'com.your.app', ANDROID_CERT_FINGERPRINTS: UPLOAD_KEY.slice(0, 59) }, 'SHA-256'],
  [{ ANDROID_CERT_FINGERPRINTS: UPLOAD_KEY }, 'APP_ID: Required'],
])('a wrong setting stops the start (%#)', async (environment, message) => {
  await expect(startTestServer({ environment })).rejects.toThrow(message);
});
