import type { SignedIn, SignUp } from '@hanin/contract/auth';
import type { Language } from '@hanin/contract/language';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { mailerOf } from '../../platform/mail';
import { enrol } from '../members/enrolment';
import { inheritSanctions } from './barring';
import {
  refuseBarredAddress,
  refuseClaimOnOwnAccount,
  refuseWithOfferToClaim,
  releaseAddress,
} from './email-addresses';
import { checkCode, forgetCode, mailCode, storeCode } from './email-codes';
import { hashPassword } from './passwords';
import { startSignIn } from './sign-ins';

/** Sign-up does not wait for the mail server. If the mail fails, the member can ask for another code. */
async function askToConfirm(ctx: Context, userId: string, email: string, language: Language): Promise<void> {
  const code = await storeCode(ctx, userId, email);
  ctx.afterCommit(() => {
    mailCode(ctx, { requester: userId, email, language }, code).catch((error: unknown) =>
      ctx.log.warn({ error }, 'unsent confirmation code not removed'),
    );
  });
}

export async function signUpWithEmail(
  ctx: Context,
  body: z.output<typeof SignUp>,
  language: Language,
): Promise<z.input<typeof SignedIn>> {
  const { email, emailCode } = body;
  if (emailCode) {
    await checkCode(ctx, email, emailCode, 'emailCode');
    await refuseClaimOnOwnAccount(ctx, email, body, language);
  } else {
    await refuseWithOfferToClaim(ctx, email, language);
  }
  const credentials = { email, emailConfirmed: !!emailCode, passwordHash: await hashPassword(body.password) };

  return ctx.transaction(async () => {
    if (credentials.emailConfirmed) {
      await releaseAddress(ctx, email);
      await forgetCode(ctx, email);
    }
    const userId = await enrol(ctx, body, credentials, language);
    // Checked after the insert, which waits for a deletion that is freeing this address.
    await refuseBarredAddress(ctx, email);
    await inheritSanctions(ctx, userId, email);
    if (!credentials.emailConfirmed && mailerOf(ctx)) await askToConfirm(ctx, userId, email, language);
    return startSignIn(ctx, userId);
  });
}
