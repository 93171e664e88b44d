import { createResetLink } from '../modules/passwords/resets';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/settings';
import { findMember } from './find-member';

/** For a member who cannot be mailed a link: the operator hands the link to the member. */
export async function printResetLink(ctx: Context, emailOrNickname: string): Promise<string> {
  const { id, nickname, passwordHash } = await findMember(ctx, emailOrNickname);
  if (!passwordHash) throw new OperatorError(`${nickname} uses a social sign-in, and has no password to reset.`);
  return createResetLink(ctx, id);
}
