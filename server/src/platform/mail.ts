import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { perServer } from './context';
import { readEnvironment } from './settings';

/** Shorter than the app's own timeout, so that a member who waits for a mail hears that it failed. */
const TIMEOUT_MS = '10000';

const MailSettings = z
  .object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(), MAIL_FROM: z.string().includes('@').optional() })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, { path: ['MAIL_FROM'], error: 'SMTP_URL needs it' });

/** Resolves to whether the mail server accepted the mail. A failure is logged. */
type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<boolean>;

/** The name with which we greet the mail server. SMTP wants an IP address in brackets. */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

/** Sends through the operator's own SMTP server. Null if there is none. */
export const mailerOf = perServer((ctx): SendMail | null => {
  const { SMTP_URL, MAIL_FROM } = readEnvironment(MailSettings, ctx.environment);
  if (!SMTP_URL) return null;
  const url = new URL(SMTP_URL);
  const defaults = {
    // A reset link is as good as a password, so it does not travel in the clear unless the operator says so.
    requireTLS: 'true',
    name: greetingName(ctx.publicUrl),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, value);
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return (mail) =>
    transport.sendMail(mail).then(
      () => true,
      ({ code, responseCode }: { code?: string; responseCode?: number }) => {
        // Only the codes are logged, because a mail server's own words can quote the member's address.
        ctx.log.warn({ code, responseCode }, 'mail not sent');
        return false;
      },
    );
});
