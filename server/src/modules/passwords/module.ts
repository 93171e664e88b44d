import { passwordRoutes } from '@hanin/contract/passwords';
import { DONE } from '@hanin/contract/route';
import { mailerOf } from '../../platform/mail';
import { handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { requirePassword } from '../auth/passwords';
import { mailResetLink } from './reset-mail';
import { changePassword, dropExpiredResets, forgetResets, resetPassword } from './resets';

const RESET_RATE: RateRule = { name: 'reset', points: 60, seconds: 3600 };

export const passwordsModule: Module = {
  name: 'passwords',
  start: (ctx) => void mailerOf(ctx),
  routes: [
    handle(
      passwordRoutes.change,
      async ({ ctx, viewer, body }) => {
        await requirePassword(ctx, viewer.id, body.password);
        return changePassword(ctx, viewer, body.newPassword);
      },
      { opensOwnTransaction: true },
    ),
    handle(
      passwordRoutes.forgot,
      async ({ ctx, body, language }) => {
        await mailResetLink(ctx, body.email, language);
        return DONE;
      },
      { rate: RESET_RATE },
    ),
    handle(passwordRoutes.reset, ({ ctx, body }) => resetPassword(ctx, body.token, body.newPassword), {
      rate: RESET_RATE,
    }),
  ],
  sweeps: [dropExpiredResets],
  closing: forgetResets,
};
