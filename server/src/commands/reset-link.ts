import { createResetLink } from '../modules/passwords/resets';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/settings';
import { findMember } from './find-member';

/** For an installation that sends no mail: the operator hands the link to the member. */
export async function printResetLink(ctx: Context, emailOrNickname: string): Promise<string> {
  const { email, nickname } = await findMember(ctx, emailOrNickname);
  const link = email && (await createResetLink(ctx, email));
  if (!link) throw new OperatorError(`${nickname} uses a social sign-in, and has no password to reset.`);
  return link;
}
