import { typesWith } from '@hanin/contract/content';
import type { Page } from '@hanin/contract/route';
import { SAVED_LIMIT, savedErrors, type ItemCard, type SavedTarget } from '@hanin/contract/saved';
import { and, eq } from 'drizzle-orm';
import { kindOf } from '../../platform/content';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { parseCursor, toPage, type Paging } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { VIEWER } from '../members/visibility';
import { lockMember } from '../members/whereabouts';
import { savedItems } from './tables';

type SavedCard = ItemCard & { at: number };
type Position = Pick<SavedCard, 'at' | 'id'>;

const latestFirst = (one: Position, other: Position): number => other.at - one.at || other.id.localeCompare(one.id);

const savedQuery = prepared((db) => db.select().from(savedItems).where(eq(savedItems.userId, VIEWER)));

/** All that a member saved and may still see, latest first. `SAVED_LIMIT` keeps that small. */
export async function readSaved(ctx: Context, viewerId: string, only?: SavedTarget['type']): Promise<SavedCard[]> {
  const rows = await savedQuery(ctx).execute({ viewerId });
  const byType = (only ? [only] : typesWith('save')).map(async (type) => {
    const savedAt = new Map(rows.filter((row) => row.type === type).map((row) => [row.itemId, row.savedAt]));
    const cards = savedAt.size > 0 ? await kindOf(ctx, type).cards(ctx, viewerId, [...savedAt.keys()]) : [];
    return cards.map((card) => ({ ...card, type, at: Number(savedAt.get(card.id)) }));
  });
  return (await Promise.all(byType)).flat().sort(latestFirst);
}

export async function listSaved(
  ctx: Context,
  viewerId: string,
  { cursor, limit, type }: Paging & { type?: SavedTarget['type'] },
): Promise<Page<ItemCard>> {
  const last = cursor ? parseCursor(cursor) : undefined;
  const rest = (await readSaved(ctx, viewerId, type)).filter((card) => !last || latestFirst(last, card) < 0);
  return toPage(rest, limit, 'at');
}

export async function saveItem(ctx: Context, userId: string, { type, id }: SavedTarget): Promise<void> {
  orRefuse((await kindOf(ctx, type).cards(ctx, userId, [id]))[0]);
  await lockMember(ctx, userId);
  await ctx.db.insert(savedItems).values({ userId, type, itemId: id, savedAt: ctx.clock.now() }).onConflictDoNothing();
  // Items that are out of the member's sight do not count, since there is no way to remove them.
  const mayBeOver = (await ctx.db.$count(savedItems, eq(savedItems.userId, userId))) > SAVED_LIMIT;
  if (mayBeOver && (await readSaved(ctx, userId)).length > SAVED_LIMIT) throw new Refusal(savedErrors.too_many_saved);
  ctx.live.refresh([userId], ['saved']);
}

export async function unsaveItem(ctx: Context, userId: string, { type, id }: SavedTarget): Promise<void> {
  await ctx.db
    .delete(savedItems)
    .where(and(eq(savedItems.userId, userId), eq(savedItems.type, type), eq(savedItems.itemId, id)));
  ctx.live.refresh([userId], ['saved']);
}
