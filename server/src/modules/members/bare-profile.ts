import type { Profile } from '@hanin/contract/members';
import { and, eq, not, notExists, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { memberCard, publicRegionId } from './cards';
import { blocks, users } from './tables';
import { isGone, VIEWER } from './visibility';

const blockerQuery = prepared((db) =>
  db
    .select({ ...memberCard(publicRegionId), createdAt: users.createdAt })
    .from(users)
    .innerJoin(blocks, and(eq(blocks.blockerId, users.id), eq(blocks.blockedId, VIEWER)))
    .where(
      and(
        eq(users.id, sql.placeholder('id')),
        not(isGone(users.id)),
        notExists(
          db
            .select()
            .from(blocks)
            .where(and(eq(blocks.blockerId, VIEWER), eq(blocks.blockedId, users.id))),
        ),
      ),
    ),
);

/**
 * The profile of a member who has blocked the viewer, or undefined for anyone else. "Not found" would announce the
 * block, so the viewer gets the name and photo that their chat shows anyway, and nothing of where the member is.
 */
export async function readBareProfile(
  ctx: Context,
  viewerId: string,
  id: string,
): Promise<z.input<typeof Profile> | undefined> {
  const [card] = await blockerQuery(ctx).execute({ viewerId, id });
  return (
    card && {
      ...card,
      bio: null,
      homeRegionId: '',
      currentRegionId: '',
      status: card.standing,
      role: 'member',
      participationScore: 0,
      hostingScore: 0,
      ratingAvg: 0,
      ratingCount: 0,
      badges: [],
      homeSince: card.createdAt,
      newInTown: false,
    }
  );
}
