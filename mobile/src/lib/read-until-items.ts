import type { Page } from '@hanin/contract/route';

/** The server reads only so far in one request, so a page can be empty and still have a cursor. This goes on past those. */
export async function readUntilItems<P extends Page<unknown>>(
  first: P,
  next: (cursor: string) => Promise<P>,
): Promise<P> {
  let page = first;
  while (page.items.length === 0 && page.nextCursor !== null) page = await next(page.nextCursor);
  return page;
}
