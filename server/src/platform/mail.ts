import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { perServer } from './context';
import { readEnvironment } from './settings';

const MailSettings = z
  .object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(), MAIL_FROM: z.string().includes('@').optional() })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, { path: ['MAIL_FROM'], error: 'SMTP_URL needs it' });

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** Sends through the operator's own SMTP server. Null if there is none. */
export const mailerOf = perServer((ctx): SendMail | null => {
  const { SMTP_URL, MAIL_FROM } = readEnvironment(MailSettings, ctx.environment);
  if (!SMTP_URL) return null;
  const url = new URL(SMTP_URL);
  // A reset link is as good as a password, so it does not travel in the clear unless the operator says so.
  if (!url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return (mail) => transport.sendMail(mail);
});
