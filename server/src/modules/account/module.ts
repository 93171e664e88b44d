import { accountRoutes } from '@hanin/contract/account';
import { DONE } from '@hanin/contract/route';
import { perServer } from '../../platform/context';
import { crashReportDsn } from '../../platform/crash-reports';
import { mailerOf } from '../../platform/mail';
import { handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { confirmPassword } from '../auth/passwords';
import { readMe } from '../members/queries';
import { providersOf } from '../social/providers';
import { registerAppleEvents } from './apple-events';
import { closeAccount } from './closure';

const DOWNLOAD_RATE: RateRule = { name: 'download', points: 10, seconds: 3600 };

const configOf = perServer((ctx) => ({
  providers: [...providersOf(ctx).keys()],
  sendsMail: mailerOf(ctx) !== null,
  sentryDsn: crashReportDsn(ctx.environment),
}));

export const accountModule: Module = {
  name: 'account',
  start: (ctx) => void configOf(ctx),
  routes: [
    handle(accountRoutes.config, ({ ctx }) => configOf(ctx)),
    handle(
      accountRoutes.download,
      async ({ ctx, viewer }) => {
        const areas: Record<string, unknown> = {};
        for (const module of ctx.modules) areas[module.name] = await module.exportData?.(ctx, viewer.id);
        return { exportedAt: ctx.clock.now(), profile: await readMe(ctx, viewer.id), areas };
      },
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
  pages: registerAppleEvents,
};
