import { pino } from 'pino';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { startMailServer } from '../testing/mail-server';
import { mailerOf } from './mail';

const { private: key, cert } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

async function sendThrough(scheme, { publicUrl = 'https://hanin.example.org:8443', isTrusted = true } = {}) {
  const mail = await startMailServer({
    key,
    cert,
    secure: scheme === 'smtps',
    disabledCommands: [],
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  });
  onTestFinished(() => mail.close());
  const trust = isTrusted ? `?tls.ca=${encodeURIComponent(cert)}` : '';
  const environment = { ...mail.settings, SMTP_URL: `${scheme}://hanin:p%40ss@127.0.0.1:${mail.port}${trust}` };
  const send = mailerOf({ environment, publicUrl, log: pino({ level: 'silent' }) });
  return { wasSent: await send({ to: 'minji@example.com', subject: '안녕하세요', text: '본문' }), inbox: mail.inbox };
}

test.each(['smtp', 'smtps'])("%s mail goes over TLS, and greets with PUBLIC_URL's host", async (scheme) => {
  expect(await sendThrough(scheme)).toMatchObject({
    wasSent: true,
    inbox: [{ subject: '안녕하세요', greeting: 'hanin.example.org', overTls: true }],
  });
});

test.each([
  ['http://127.0.0.2:3000', '[127.0.0.2]'],
  ['http://[::1]:3000', '[ipv6:::1]'],
])('%s greets as an address literal', async (publicUrl, greeting) => {
  expect((await sendThrough('smtp', { publicUrl })).inbox).toMatchObject([{ greeting }]);
});

test('a mail server whose certificate cannot be verified gets nothing', async () => {
  expect(await sendThrough('smtp', { isTrusted: false })).toEqual({ wasSent: false, inbox: [] });
});
