import { startMailServer, type MailServer } from '../../server/src/testing/mail-server';
import { test } from './fixtures';

/** A test whose server sends its mail to a local mail server. */
export const withMail = test.extend<{ mail: MailServer }>({
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.close();
  },
  environment: ({ mail }, use) => use(mail.settings),
});
