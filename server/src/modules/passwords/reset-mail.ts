import { emailErrors } from '@hanin/contract/emails';
import { say, type Language, type Localized } from '@hanin/contract/language';
import { RESET_LIFETIME } from '@hanin/contract/passwords';
import { MINUTE } from '@hanin/contract/time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { mailerOf } from '../../platform/mail';
import type { RateRule } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { createResetLink } from './resets';

/** Unknown addresses are counted too, so that reaching the limit does not reveal who has an account. */
const MAILBOX_RATE: RateRule = { name: 'reset-mail', points: 3, seconds: 900 };

const SUBJECT: Localized = { ko: '비밀번호 재설정 링크예요', en: 'Reset your password' };
const BODY: Localized = {
  ko: '아래 링크에서 새 비밀번호를 정해 주세요. {minutes}분 동안 한 번만 쓸 수 있어요.\n\n{link}\n\n요청한 적이 없다면 이 메일은 무시해도 괜찮아요.',
  en: 'Choose a new password at this link. It works once, for {minutes} minutes.\n\n{link}\n\nIf you did not ask for it, you can ignore this mail.',
};

/** An unconfirmed address may be a stranger's, so it gets nothing. */
async function mailIfConfirmed(ctx: Context, email: string, language: Language): Promise<void> {
  const link = await ctx.transaction(async () => {
    // The lock keeps the link, which records the address, from being stored after the account has been deleted.
    const [user] = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.email, email), eq(users.emailConfirmed, true)))
      .for('share');
    return user && createResetLink(ctx, user.id, email);
  });
  if (!link) return;
  const text = say(BODY, language, { link, minutes: RESET_LIFETIME / MINUTE });
  await mailerOf(ctx)?.({ to: email, subject: SUBJECT[language], text });
}

/** Returns before the address is looked up, so that not even the reply's timing tells who has an account. */
export async function mailResetLink(ctx: Context, email: string, language: Language): Promise<void> {
  if (!mailerOf(ctx)) throw new Refusal(emailErrors.mail_unavailable);
  await ctx.limiter.consume(MAILBOX_RATE, email);
  mailIfConfirmed(ctx, email, language).catch((error: unknown) => ctx.log.warn({ error }, 'reset link not made'));
}
