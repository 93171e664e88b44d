import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailServer {
  /** The settings that point our server at it. */
  settings: { SMTP_URL: string; MAIL_FROM: string };
  inbox: { to: string[]; subject: string; text: string }[];
  close(): Promise<void>;
}

/** An SMTP server on a loopback port, with no TLS, that keeps what it is sent. */
export async function startMailServer(): Promise<MailServer> {
  const inbox: MailServer['inbox'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}?requireTLS=false`, MAIL_FROM: 'Hanin <hello@example.org>' },
    inbox,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
