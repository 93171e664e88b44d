import { Email } from '@hanin/contract/identity';
import type { Role } from '@hanin/contract/members';
import { eq } from 'drizzle-orm';
import { announceMemberChange } from '../modules/members/account-state';
import { users } from '../modules/members/tables';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/settings';

export async function grantRole(ctx: Context, typedEmail: string, role: Role): Promise<string> {
  const email = Email.safeParse(typedEmail).data ?? typedEmail;
  const [user] = await ctx.db.update(users).set({ role }).where(eq(users.email, email)).returning({ id: users.id });
  if (!user) throw new OperatorError(`No member has the address ${email}. They must sign up first.`);
  announceMemberChange(ctx, user.id);
  return `${email} now has the role ${role}.`;
}
