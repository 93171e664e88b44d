import { linkTo } from '@hanin/contract/content';
import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
import { trustErrors, type NewRating } from '@hanin/contract/trust';
import { and, eq, inArray } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import type { Context } from '../../platform/context';
import { forEachBatch } from '../../platform/database/batches';
import { orRefuse, Refusal } from '../../platform/refusal';
import { holdAccountState } from '../members/account-locks';
import { aboutItem, notify } from '../notifications/notify';
import { discountRepeatedRating } from './counting';
import { recomputeScores } from './scores';
import { findOwnSession, isOpen, type OwnSession } from './sessions';
import { ratings } from './tables';

const RATED: Localized = { ko: '‘{title}’ 모임에 새 평가가 달렸어요', en: '“{title}” got a new rating' };

type Rating = typeof ratings.$inferSelect;

/** The first result, if this is a retry. Throws if the member has rated the session otherwise. */
async function earlierRating(ctx: Context, raterId: string, { id, sessionId }: NewRating): Promise<Rating> {
  const [earlier] = await ctx.db
    .select()
    .from(ratings)
    .where(and(eq(ratings.raterId, raterId), eq(ratings.sessionId, sessionId)));
  if (!earlier) throw new Refusal(commonErrors.id_taken);
  if (earlier.id !== id) throw new Refusal(trustErrors.already_rated);
  return earlier;
}

/** A no-show mark, a removal or a block since the session does not take the right to rate away. */
export function rateHost(ctx: Context, raterId: string, input: NewRating): Promise<Rating> {
  return ctx.transaction(async () => {
    const read = async (): Promise<OwnSession> =>
      orRefuse(await findOwnSession(ctx, raterId, input.sessionId), trustErrors.not_ratable);
    await holdAccountState(ctx, (await read()).session.hostId);
    // Read again, since the host may have been deleting their account.
    const own = await read();
    if (!own.isOnRecord) throw new Refusal(trustErrors.not_ratable);
    if (!own.hasHost) throw new Refusal(trustErrors.host_gone);
    if (own.stars !== null) return earlierRating(ctx, raterId, input);
    if (!isOpen(ctx, 'rating', own.session)) throw new Refusal(trustErrors.rating_closed);

    const { hostId, title, meetupId } = own.session;
    const [rating] = await ctx.db
      .insert(ratings)
      .values({ ...input, comment: input.comment || null, raterId, hostId, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!rating) return earlierRating(ctx, raterId, input);
    await recomputeScores(ctx, [hostId], () => discountRepeatedRating(ctx, rating, own.session));
    await notify(ctx, {
      to: [hostId],
      kind: 'meetup',
      text: RATED,
      slots: { title },
      link: linkTo('user', hostId),
      about: aboutItem('meetup', meetupId),
    });
    ctx.live.refresh([raterId], ['past-sessions']);
    return rating;
  });
}

export const ratingContent: ContentKind = {
  type: 'rating',
  moderation: {
    async snapshot(ctx, _reporter, id) {
      const [rating] = await ctx.db.select().from(ratings).where(eq(ratings.id, id));
      // Stars without a comment are never shown.
      if (!rating?.comment) return null;
      return {
        authorId: rating.raterId,
        text: `${'★'.repeat(rating.stars)}\n${rating.comment}`,
        photoUrls: [],
        link: `${linkTo('user', rating.hostId)}/reviews`,
      };
    },
    async setHidden(ctx, id, hidden) {
      const changed = await ctx.db.update(ratings).set({ hidden }).where(eq(ratings.id, id)).returning();
      ctx.live.refresh(
        changed.flatMap(({ hostId, raterId }) => [hostId, raterId]),
        ['ratings'],
      );
    },
  },
  eraseByAuthor: (ctx, raterId) =>
    forEachBatch(ctx, { key: ratings.id, where: eq(ratings.raterId, raterId) }, (ids) =>
      ctx.db.update(ratings).set({ comment: null }).where(inArray(ratings.id, ids)),
    ),
};
