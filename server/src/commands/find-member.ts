import { Email } from '@hanin/contract/identity';
import { foldText } from '@hanin/contract/text';
import { eq } from 'drizzle-orm';
import { users } from '../modules/members/tables';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/settings';

/**
 * Finds a member by email address or nickname. Text that looks like an address is never tried as a nickname, so a
 * member cannot pose as another by using their address as a nickname.
 */
export async function findMember(ctx: Context, emailOrNickname: string): Promise<typeof users.$inferSelect> {
  const email = Email.safeParse(emailOrNickname).data;
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(email ? eq(users.email, email) : eq(users.nicknameKey, foldText(emailOrNickname)));
  if (!user) throw new OperatorError(`No member has the ${email ? 'address' : 'nickname'} ${emailOrNickname}.`);
  return user;
}
