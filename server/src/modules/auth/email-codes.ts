import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LIMITS, emailErrors } from '@hanin/contract/emails';
import { EMAIL_CODE_DIGITS } from '@hanin/contract/identity';
import { say, type Language, type Localized } from '@hanin/contract/language';
import { MINUTE } from '@hanin/contract/time';
import { and, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { mailerOf } from '../../platform/mail';
import type { RateRule } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { digestOf } from './one-time-codes';
import { emailCodes } from './tables';
import { writeAs } from './viewers';

/** With five tries for each code, one requester gets fifty guesses a day at a million possibilities. */
const CODE_RATE: RateRule = { name: 'email-code', points: 10, seconds: 86_400 };

const SUBJECT: Localized = { ko: '이메일 인증번호예요', en: 'Your confirmation code' };
/** It says nothing about the account, because a mistyped address sends it to a stranger. */
const BODY: Localized = {
  ko: '인증번호: {code}\n\n{site} 앱에 {minutes}분 안에 입력해 주세요. 누구에게도 알려 주지 마세요.\n\n요청한 적이 없다면 누군가 주소를 잘못 쓴 것이니 이 메일은 무시해도 괜찮아요.',
  en: 'Your code: {code}\n\nType it into the {site} app within {minutes} minutes. Do not share it with anyone.\n\nIf you did not ask for it, someone mistyped their address, and you can ignore this mail.',
};

function usableCodeOf(ctx: Context, requester: string): SQL | undefined {
  return and(
    eq(emailCodes.requester, requester),
    gt(emailCodes.expiresAt, ctx.clock.now()),
    lt(emailCodes.tries, EMAIL_CODE_LIMITS.tries),
  );
}

/** Makes a code that works only for this requester, in place of their earlier one. */
export async function storeCode(ctx: Context, requester: string, email: string): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_DIGITS)).padStart(EMAIL_CODE_DIGITS, '0');
  const expiresAt = later(ctx.clock.now(), EMAIL_CODE_LIMITS.lifetime);
  const row = { requester, email, digest: digestOf(code), tries: 0, expiresAt };
  await ctx.db.insert(emailCodes).values(row).onConflictDoUpdate({ target: emailCodes.requester, set: row });
  return code;
}

interface Recipient {
  requester: string;
  email: string;
  language: Language;
}

/** Resolves to whether the mail went. A code that did not go is forgotten, so that the app does not ask for it. */
export async function mailCode(
  ctx: Context,
  { requester, email, language }: Recipient,
  code: string,
): Promise<boolean> {
  const slots = { code, site: new URL(ctx.publicUrl).hostname, minutes: EMAIL_CODE_LIMITS.lifetime / MINUTE };
  if (await mailerOf(ctx)?.({ to: email, subject: SUBJECT[language], text: say(BODY, language, slots) })) return true;
  await ctx.db
    .delete(emailCodes)
    .where(and(eq(emailCodes.requester, requester), eq(emailCodes.digest, digestOf(code))));
  return false;
}

/** Mails a new code on request, and refuses if it could not be sent. Call it outside a transaction. */
export async function sendCode(ctx: Context, viewer: Viewer | null, email: string, language: Language): Promise<void> {
  if (!mailerOf(ctx)) throw new Refusal(emailErrors.mail_unavailable);
  const requester = viewer?.id ?? email;
  await ctx.limiter.consume(CODE_RATE, requester);
  const store = (): Promise<string> => storeCode(ctx, requester, email);
  const code = await (viewer ? writeAs(ctx, viewer, 'read', store) : store());
  if (!(await mailCode(ctx, { requester, email, language }, code))) throw new Refusal(emailErrors.mail_failed);
}

export async function addressAwaitingCode(ctx: Context, requester: string): Promise<string | null> {
  const [row] = await ctx.db.select({ email: emailCodes.email }).from(emailCodes).where(usableCodeOf(ctx, requester));
  return row?.email ?? null;
}

/** Returns the address that the code proves. Call it outside a transaction, or a refusal would undo the count of tries. */
export async function checkCode(ctx: Context, requester: string, code: string, field: string): Promise<string> {
  const isRight = eq(emailCodes.digest, digestOf(code));
  const [row] = await ctx.db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + case when ${isRight} then 0 else 1 end` })
    .where(usableCodeOf(ctx, requester))
    .returning();
  if (!row) throw new Refusal(emailErrors.code_expired, { field });
  if (row.digest !== digestOf(code)) throw new Refusal(emailErrors.wrong_code, { field });
  return row.email;
}

export async function forgetCode(ctx: Context, requester: string): Promise<void> {
  await ctx.db.delete(emailCodes).where(eq(emailCodes.requester, requester));
}

export async function dropExpiredCodes(ctx: Context): Promise<void> {
  await deleteInBatches(ctx, emailCodes, lte(emailCodes.expiresAt, ctx.clock.now()));
}
