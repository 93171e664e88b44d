import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { emailRoutes } from '@hanin/contract/emails';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { TestMember } from './test-server';

interface Mail {
  to: string[];
  subject: string;
  text: string;
  /** The name with which the sender greeted the server. */
  greeting: string;
  overTls: boolean;
}

export interface MailServer {
  port: number;
  /** The settings that point our server at it, when it has no TLS. */
  settings: { SMTP_URL: string; MAIL_FROM: string };
  inbox: Mail[];
  /** Waits for the oldest mail to this address that no earlier call returned. */
  nextTo(address: string): Promise<Mail>;
  /** The confirmation code in that mail. */
  nextCodeTo(address: string): Promise<string>;
  close(): Promise<void>;
}

/** An SMTP server on a loopback port that keeps what it is sent. It has no TLS unless the options give it. */
export async function startMailServer(options: SMTPServerOptions = {}): Promise<MailServer> {
  const inbox: Mail[] = [];
  const read = new Set<Mail>();
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
    onData(stream, { envelope, hostNameAppearsAs: greeting, secure: overTls }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text, greeting, overTls });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A client that rejects the certificate hangs up, which the server reports as an error of its own.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const { port } = smtp.server.address() as AddressInfo;

  async function nextTo(address: string): Promise<Mail> {
    const mail = inbox.find((each) => each.to.includes(address) && !read.has(each));
    if (!mail) return once(arrivals, 'mail').then(() => nextTo(address));
    read.add(mail);
    return mail;
  }

  return {
    port,
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}?requireTLS=false`, MAIL_FROM: 'Hanin <hello@example.org>' },
    inbox,
    nextTo,
    nextCodeTo: async (address) => /: (\d{6})\n/.exec((await nextTo(address)).text)?.[1] ?? '',
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

/** Types the code that sign-up mailed to the member. */
export async function confirmEmail(mail: MailServer, member: TestMember): Promise<void> {
  await member.call(emailRoutes.confirm, { body: { code: await mail.nextCodeTo(member.email) } });
}
