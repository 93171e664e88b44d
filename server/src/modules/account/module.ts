import { accountRoutes } from '@hanin/contract/account';
import { DONE } from '@hanin/contract/route';
import { perServer } from '../../platform/context';
import { crashReportDsn } from '../../platform/crash-reports';
import { mailerOf } from '../../platform/mail';
import { handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { confirmPassword } from '../auth/passwords';
import { providersOf } from '../social/providers';
import { registerAppleEvents } from './apple-events';
import { closeAccount } from './closure';
import { streamData } from './download';
import { createDownloadLink, downloadKey, serveDownloads } from './download-links';

const DOWNLOAD_RATE: RateRule = { name: 'download', points: 10, seconds: 3600 };

const configOf = perServer((ctx) => ({
  providers: [...providersOf(ctx).keys()],
  sendsMail: mailerOf(ctx) !== null,
  sentryDsn: crashReportDsn(ctx.environment),
}));

export const accountModule: Module = {
  name: 'account',
  async start(ctx) {
    configOf(ctx);
    await downloadKey(ctx);
  },
  routes: [
    handle(accountRoutes.config, ({ ctx }) => ({ ...configOf(ctx), sampleSignIns: ctx.sampleSignIns })),
    handle(accountRoutes.download, ({ ctx, viewer }) => streamData(ctx, viewer.id), { rate: DOWNLOAD_RATE }),
    handle(
      accountRoutes.downloadLink,
      async ({ ctx, viewer, body }) => ({ path: await createDownloadLink(ctx, viewer, body.format) }),
      { rate: DOWNLOAD_RATE },
    ),
    handle(
      accountRoutes.close,
      async ({ ctx, viewer, body: { password, eraseText } }) => {
        await confirmPassword(ctx, viewer.id, password);
        await closeAccount(ctx, viewer.id, { eraseText });
        return DONE;
      },
      { opensOwnTransaction: true },
    ),
  ],
  pages(http, ctx) {
    serveDownloads(http, ctx);
    registerAppleEvents(http, ctx);
  },
};
