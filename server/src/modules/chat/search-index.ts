// Updating a GIN index costs more than the rest of a send, so a sweep does it a few seconds later.
// Until then a search reads the message itself.
import { foldForSearch } from '@hanin/contract/search-words';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { repeatInBatches } from '../../platform/database/batches';
import { pairsOf } from '../../platform/database/search';
import { awaitsIndexing, messages } from './tables';

const BATCH = { messages: 50, keys: 1500 };

/** A 32-bit number for a character or a pair of them. Two may share one, since a search also checks the text. */
export function keyOf(characters: string): number {
  return [...characters].reduce((key, character) => (key << 16) ^ (character.codePointAt(0) ?? 0), 0);
}

export function keysOf(folded: string): number[] {
  return [...new Set([...folded, ...pairsOf(folded)])].map(keyOf);
}

/** Mixes the room's id into each key, so that a word costs a search nothing for being common in other rooms. */
export function keysInRoom(roomId: SQLWrapper, keys: SQLWrapper): SQL {
  return sql`array(select key # ('x' || left(${roomId}::text, 8))::bit(32)::int from unnest(${keys}::int[]) key)`;
}

/** Also indexes what version 1.0.0 stored, which has no search text yet. */
export function indexMessages(ctx: Context): Promise<void> {
  return repeatInBatches(ctx, async () => {
    const waiting = await ctx.db
      .select({ id: messages.id, text: messages.text, searchText: messages.searchText })
      .from(messages)
      .where(awaitsIndexing(messages))
      .orderBy(messages.roomId, messages.seq)
      .limit(BATCH.messages)
      .for('no key update', { skipLocked: true });
    if (waiting.length === 0) return false;

    const batch = [];
    let keyCount = 0;
    for (const { id, text, searchText } of waiting) {
      const folded = searchText ?? foldForSearch(text ?? '');
      const keys = keysOf(folded);
      batch.push({ id, folded, keys });
      keyCount += keys.length;
      if (keyCount >= BATCH.keys) break;
    }
    await ctx.db
      .update(messages)
      .set({ searchText: sql`batch.folded`, searchKeys: keysInRoom(messages.roomId, sql`batch.keys`) })
      .from(sql`json_to_recordset(${JSON.stringify(batch)}::text::json) as batch(id uuid, folded text, keys int[])`)
      .where(eq(messages.id, sql`batch.id`));
    return true;
  });
}
