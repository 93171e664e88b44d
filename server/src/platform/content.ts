import type { ContentType, Snapshot, TypeWith } from '@hanin/contract/content';
import type { Page } from '@hanin/contract/route';
import { inArray, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Viewer } from './access';
import type { Context } from './context';
import { forEachBatch, ITEMS_PER_BATCH } from './database/batches';
import type { Paging } from './paging';
import { orRefuse } from './refusal';

/** An item as any other feature shows it. */
export interface ContentCard {
  type: ContentType;
  id: string;
  title: string;
  /** The app path that opens it. */
  link: string;
  /** The start of the item's own text, if `title` is another item's. */
  excerpt?: string;
}

/** A card in a list that is ordered by time. */
export interface DatedCard extends ContentCard {
  regionId: string;
  at: Date;
}

export interface ErasureChoices {
  /** Also blank the messages, questions and answers that would otherwise stay without a name. */
  eraseText: boolean;
  wasBanned: boolean;
}

/** What a module supplies for one kind in `CONTENT_KINDS`. The kind's abilities there say which parts it needs. */
export interface ContentKind {
  type: ContentType;
  /** For `report`. */
  moderation?: {
    /**
     * The item as it is now, or null if the reporter could never see it.
     * A block or a removal since they saw it does not take the right to report away.
     */
    snapshot(ctx: Context, reporter: Pick<Viewer, 'id'>, id: string): Promise<Snapshot | null>;
    /**
     * Runs in the transaction of a report or a decision, also when nothing has changed. The item may be gone by then.
     * `byModerator` is true while a decision hides the item, and false while only reports hide it or nothing does.
     */
    setHidden(ctx: Context, id: string, hidden: boolean, cause: { byModerator: boolean }): Promise<void>;
  };
  /** The rows whose text a member wrote, hidden or not. A ban takes their titles off chat cards and notifications. */
  writtenBy?(authorId: string): { key: PgColumn; where: SQL | undefined };
  /** For `chatCard` and `save`: the cards of those items that the viewer may see, in any order. */
  cards?(ctx: Context, viewerId: string, ids: string[]): Promise<ContentCard[]>;
  /** For `search`: a region's items that hold every word of `q`, newest first. */
  search?(ctx: Context, viewerId: string, query: Paging & { regionId: string; q: string }): Promise<Page<DatedCard>>;
  /** For `profile`: one author's items, newest first. */
  byAuthor?(ctx: Context, viewerId: string, query: Paging & { authorId: string }): Promise<Page<DatedCard>>;
  /** Deletes or blanks a deleted account's items, in batches. */
  eraseByAuthor?(ctx: Context, authorId: string, choices: ErasureChoices): Promise<void>;
}

export function contentKinds(ctx: Context): ContentKind[] {
  return ctx.modules.flatMap((module) => module.content ?? []);
}

/** The part of a `ContentKind` that each ability needs. */
export const PART_FOR = {
  report: 'moderation',
  chatCard: 'cards',
  save: 'cards',
  search: 'search',
  profile: 'byAuthor',
} as const;

type PartsOf<Type> = {
  [Ability in keyof typeof PART_FOR]: [Type] extends [TypeWith<Ability>] ? (typeof PART_FOR)[Ability] : never;
}[keyof typeof PART_FOR];

/** A kind with the parts that its abilities need. `content.test.ts` checks that every kind has them. */
export function kindOf<Type extends ContentType>(
  ctx: Context,
  type: Type,
): ContentKind & Required<Pick<ContentKind, PartsOf<Type>>> {
  return orRefuse(contentKinds(ctx).find((kind) => kind.type === type)) as ReturnType<typeof kindOf<Type>>;
}

/** Call it in the transaction that deletes or blanks items. Their photos, chat cards and notifications go with them. */
export async function announceRemoval(ctx: Context, type: ContentType, ids: string[]): Promise<void> {
  if (ids.length > 0) for (const module of ctx.modules) await module.itemsRemoved?.(ctx, type, ids);
}

/** Calls `work` with the ids of the items that a member wrote, a batch of one kind at a time. */
export async function forEachBatchWrittenBy(
  ctx: Context,
  authorId: string,
  work: (ctx: Context, type: ContentType, ids: string[]) => Promise<void>,
): Promise<void> {
  for (const { type, writtenBy } of contentKinds(ctx))
    if (writtenBy)
      await forEachBatch(ctx, { ...writtenBy(authorId), size: ITEMS_PER_BATCH }, (ids) => work(ctx, type, ids));
}

type ItemTable = PgTable & { id: PgColumn };

/** Deletes items and all that refers to them. Call it in a transaction. */
export async function removeItems(ctx: Context, type: ContentType, table: ItemTable, ids: string[]): Promise<void> {
  await ctx.db.delete(table).where(inArray(table.id, ids));
  await announceRemoval(ctx, type, ids);
}

export function removeItemsInBatches(
  ctx: Context,
  type: ContentType,
  table: ItemTable,
  where: SQL | undefined,
): Promise<void> {
  return forEachBatch(ctx, { key: table.id, where, size: ITEMS_PER_BATCH }, (ids) =>
    removeItems(ctx, type, table, ids),
  );
}
