import { Email } from '@hanin/contract/identity';
import { createResetLink } from '../modules/passwords/resets';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/settings';

/** For an installation that sends no mail: the operator hands the link to the member. */
export async function printResetLink(ctx: Context, typedEmail: string): Promise<string> {
  const email = Email.safeParse(typedEmail).data ?? typedEmail;
  const link = await createResetLink(ctx, email);
  if (!link) throw new OperatorError(`No member has the address ${email}.`);
  return link;
}
