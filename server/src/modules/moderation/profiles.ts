import { foldText } from '@hanin/contract/text';
import { and, eq, notExists } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import type { Context } from '../../platform/context';
import { roomMembers } from '../chat/tables';
import { announceMemberChange } from '../members/account-state';
import { nicknameOf, rememberNickname, reserveNickname } from '../members/nicknames';
import { users } from '../members/tables';
import type { CaseRow } from './tables';

export const userContent: ContentKind = {
  type: 'user',
  moderation: {
    async snapshot(ctx, reporter, id) {
      const [user] = await ctx.db.select().from(users).where(eq(users.id, id));
      if (!user) return null;
      // Someone who takes the money and deletes the account can still be reported by those they talked to.
      const directRoom = and(eq(roomMembers.userId, reporter.id), eq(roomMembers.peerId, id));
      if (user.accountState === 'deleted' && (await ctx.db.$count(roomMembers, directRoom)) === 0) return null;
      return {
        authorId: id,
        text: [user.nickname, user.bio].filter(Boolean).join('\n'),
        photoUrls: user.photoUrl ? [user.photoUrl] : [],
      };
    },
    async setHidden(ctx, id, hidden) {
      await ctx.db.update(users).set({ hidden }).where(eq(users.id, id));
      announceMemberChange(ctx, id);
    },
  },
};

const temporaryNickname = ({ id }: CaseRow): string => `회원-${id.slice(0, 8)}`;

/** Renames the member only if they still have the nickname `from`, and nobody has `to`. */
async function rename(ctx: Context, userId: string, from: string, to: string): Promise<void> {
  const nicknameKey = foldText(to);
  const isFree = notExists(ctx.db.select({ id: users.id }).from(users).where(eq(users.nicknameKey, nicknameKey)));
  await ctx.db
    .update(users)
    .set({ nickname: to, nicknameKey })
    .where(and(eq(users.id, userId), eq(users.nickname, from), isFree));
}

/**
 * Replaces the member's nickname until they choose another, or gives it back if they have not.
 * Returns the case's new `hiddenNickname`.
 */
export async function setNicknameHidden(ctx: Context, item: CaseRow, hidden: boolean): Promise<string | null> {
  const { id: caseId, authorId, hiddenNickname } = item;
  if (!hidden) {
    if (hiddenNickname) await rename(ctx, authorId, temporaryNickname(item), hiddenNickname);
    return null;
  }
  const nickname = await nicknameOf(ctx, authorId);
  if (hiddenNickname || !nickname) return hiddenNickname;
  await rememberNickname(ctx, authorId, nickname);
  await reserveNickname(ctx, nickname, { caseId, allowedUserId: null });
  await rename(ctx, authorId, nickname, temporaryNickname(item));
  return nickname;
}
