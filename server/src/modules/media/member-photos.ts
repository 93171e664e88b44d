import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { readInBatches } from '../../platform/database/read-in-batches';
import { photos } from './tables';

/** For the data download: every photo that the member uploaded and has not removed, as `describe` names it. */
export function listOwnPhotos(ctx: Context, userId: string, describe: (id: string) => string): AsyncIterable<string[]> {
  return readInBatches(ctx, {
    select: { id: photos.id },
    from: photos,
    where: and(eq(photos.ownerId, userId), or(isNull(photos.discardAt), gt(photos.discardAt, ctx.clock.now()))),
    orderBy: [photos.id],
    map: ({ id }) => describe(id),
  });
}
