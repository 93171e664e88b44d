import { authErrors } from '@hanin/contract/auth';
import { emailErrors, type EmailStatus } from '@hanin/contract/emails';
import type { Language, Localized } from '@hanin/contract/language';
import { and, eq, ne, not, sql } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { mailerOf } from '../../platform/mail';
import { Refusal } from '../../platform/refusal';
import { announceMemberChange } from '../members/account-state';
import { users } from '../members/tables';
import { inheritSanctions, isBarred } from './barring';
import { addressAwaitingCode, checkCode, forgetCode, sendCode } from './email-codes';
import { isPasswordOf } from './passwords';
import { requireSignIn } from './sign-ins';
import { writeAs } from './viewers';

interface Credentials {
  email: string;
  password: string;
}

/** A suspended or banned account keeps its address, or its member could use it to start afresh. */
const canLoseAddress = sql`(not ${users.emailConfirmed} and ${users.accountState} = 'active')`;

const CODE_NEEDED: Localized = {
  ko: '내 주소라면 메일로 받은 인증번호를 입력해 주세요.',
  en: 'If the address is yours, give the code that we mail to it.',
};

const OWN_ACCOUNT: Localized = {
  ko: '이 이메일과 비밀번호로 만든 계정이 이미 있어요. 그 계정으로 로그인해 주세요.',
  en: 'You already have an account with this address and password. Please sign in to it.',
};

const addressTaken = (): Refusal => new Refusal(authErrors.email_taken, { field: 'email' });

/** The address of a banned member who deleted their account is refused like any that is taken. */
export async function refuseBarredAddress(ctx: Context, email: string): Promise<void> {
  if (await isBarred(ctx, email)) throw addressTaken();
}

/** Refuses an address that not even its mailbox's owner could take, before a code is sent in vain. */
async function requireClaimable(ctx: Context, email: string): Promise<void> {
  if ((await ctx.db.$count(users, and(eq(users.email, email), not(canLoseAddress)))) > 0) throw addressTaken();
  await refuseBarredAddress(ctx, email);
}

/** Tells a sign-up that a code would get it this address, by naming `emailCode` among the refusal's fields. */
export async function refuseWithOfferToClaim(ctx: Context, email: string, language: Language): Promise<void> {
  if (!mailerOf(ctx) || (await ctx.db.$count(users, and(eq(users.email, email), canLoseAddress))) === 0) return;
  const fields = { email: authErrors.email_taken[language], emailCode: CODE_NEEDED[language] };
  throw new Refusal(authErrors.email_taken, { fields });
}

/**
 * Stops people from taking an address from their own earlier account. With one address and one password for both,
 * signing in would always open the later account, and the earlier one would be lost.
 */
export async function refuseClaimOnOwnAccount(
  ctx: Context,
  requester: string,
  { email, password }: Credentials,
  language: Language,
): Promise<void> {
  const [holder] = await ctx.db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.email, email), canLoseAddress));
  if (holder?.passwordHash && (await isPasswordOf(ctx, requester, holder.passwordHash, password)))
    throw new Refusal(authErrors.email_taken, { fields: { email: OWN_ACCOUNT[language] } });
}

/** Frees an address for someone who has proved that it is theirs, if its present account never confirmed it. */
export async function releaseAddress(ctx: Context, email: string, claimantId?: string): Promise<void> {
  const released = await ctx.db
    .update(users)
    .set({ email: null, formerEmail: email })
    .where(and(eq(users.email, email), canLoseAddress, claimantId ? ne(users.id, claimantId) : undefined))
    .returning({ id: users.id });
  for (const { id } of released) {
    if ((await addressAwaitingCode(ctx, id)) === email) await forgetCode(ctx, id);
    announceMemberChange(ctx, id);
  }
}

function storeAddress(
  ctx: Context,
  viewer: Viewer,
  email: string,
  { confirmed }: { confirmed: boolean },
): Promise<void> {
  return writeAs(ctx, viewer, 'read', async () => {
    if (confirmed) await releaseAddress(ctx, email, viewer.id);
    await ctx.db
      .update(users)
      .set({ email, emailConfirmed: confirmed, formerEmail: null })
      .where(eq(users.id, viewer.id))
      .catch((error: unknown) => {
        throw violates(error, 'users_email') ? addressTaken() : error;
      });
    // A password reset that got to the member's row first has ended this sign-in, and wins.
    await requireSignIn(ctx, viewer.signInId);
    await refuseBarredAddress(ctx, email);
    await inheritSanctions(ctx, viewer.id, email);
    await forgetCode(ctx, viewer.id);
    announceMemberChange(ctx, viewer.id);
  });
}

export async function readEmailStatus(ctx: Context, userId: string): Promise<EmailStatus> {
  const [user] = await ctx.db
    .select({ email: users.email, confirmed: users.emailConfirmed })
    .from(users)
    .where(eq(users.id, userId));
  return { email: null, confirmed: false, ...user, codeSentTo: await addressAwaitingCode(ctx, userId) };
}

/**
 * With mail, the present address stays until the new one is confirmed, so that a typo loses nothing.
 * Naming the present address calls off a change that is waiting.
 */
export async function changeAddress(
  ctx: Context,
  viewer: Viewer,
  change: Credentials,
  language: Language,
): Promise<void> {
  const { email } = change;
  const present = await readEmailStatus(ctx, viewer.id);
  if (email === present.email) {
    if (present.codeSentTo !== email) await forgetCode(ctx, viewer.id);
  } else if (mailerOf(ctx)) {
    await requireClaimable(ctx, email);
    await refuseClaimOnOwnAccount(ctx, viewer.id, change, language);
    await sendCode(ctx, viewer, email, language);
  } else {
    await storeAddress(ctx, viewer, email, { confirmed: false });
  }
}

export async function sendCodeAgain(ctx: Context, viewer: Viewer, language: Language): Promise<void> {
  const status = await readEmailStatus(ctx, viewer.id);
  const email = status.codeSentTo ?? (status.confirmed ? null : status.email);
  if (!email) throw new Refusal(emailErrors.nothing_to_confirm);
  await sendCode(ctx, viewer, email, language);
}

export async function confirmAddress(ctx: Context, viewer: Viewer, code: string): Promise<void> {
  await storeAddress(ctx, viewer, await checkCode(ctx, viewer.id, code, 'code'), { confirmed: true });
}

/** For someone who wants to sign up, and finds their address on another's account. */
export async function sendClaimCode(ctx: Context, email: string, language: Language): Promise<void> {
  await requireClaimable(ctx, email);
  await sendCode(ctx, null, email, language);
}
