import type { MessagePage, MessageRange } from '@hanin/contract/chat';
import { readUntilItems } from '@/lib/read-until-items';

/** A page of a room's history, past any long run of messages that the member may not see. */
export async function fetchHistory(
  fetchPage: (range: MessageRange) => Promise<MessagePage>,
  range: MessageRange,
): Promise<MessagePage> {
  const first = await fetchPage(range);
  const { limit, before } = range;
  if (range.after === undefined && range.around === undefined && first.firstUnreadSeq === null) {
    const { items, nextCursor, hasOlder } = await readUntilItems(first, (cursor) =>
      fetchPage({ limit, before: Number(cursor) }),
    );
    return { ...first, items, nextCursor, hasOlder };
  }
  const { items, nextCursor, throughSeq, unreadBeyond } = await readUntilItems(first, (cursor) =>
    fetchPage({ limit, before, after: Number(cursor) }),
  );
  return { ...first, items, nextCursor, throughSeq, unreadBeyond };
}
