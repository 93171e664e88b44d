import { linkTo } from '@hanin/contract/content';
import type { Role } from '@hanin/contract/members';
import { eq } from 'drizzle-orm';
import { announceMemberChange } from '../modules/members/account-state';
import { users } from '../modules/members/tables';
import type { Context } from '../platform/context';
import { findMember } from './find-member';

export async function grantRole(ctx: Context, emailOrNickname: string, role: Role): Promise<string> {
  const { id, nickname } = await findMember(ctx, emailOrNickname);
  await ctx.db.update(users).set({ role }).where(eq(users.id, id));
  announceMemberChange(ctx, id);
  return `${nickname} now has the role ${role}. Their profile is ${ctx.publicUrl}${linkTo('user', id)}`;
}
