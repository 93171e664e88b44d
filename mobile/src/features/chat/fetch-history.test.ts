import type { MessagePage, MessageRange } from '@hanin/contract/chat';
import { fetchHistory } from './fetch-history';

/** Answers with these pages in turn. */
function answering(...pages: object[]): jest.Mock<Promise<MessagePage>, [MessageRange]> {
  return jest.fn(async (_range) => ({ items: [], firstUnreadSeq: null, ...pages.shift() }) as unknown as MessagePage);
}

test('older history goes on past empty pages, and still ends where the first page did', async () => {
  const fetchPage = answering(
    { nextCursor: '4001', hasOlder: true, throughSeq: 6000 },
    { nextCursor: '2001', hasOlder: true, throughSeq: 4000 },
    { items: [{ seq: 7 }], nextCursor: null, hasOlder: false, throughSeq: 2000 },
  );
  const page = await fetchHistory(fetchPage, { limit: 50 });
  expect(page).toMatchObject({ items: [{ seq: 7 }], hasOlder: false, throughSeq: 6000 });
  expect(fetchPage.mock.calls.map(([{ before }]) => before)).toEqual([undefined, 4001, 2001]);
});

test('a catch-up goes on past empty pages, and keeps the changes that came with the first', async () => {
  const fetchPage = answering(
    { nextCursor: '2005', throughSeq: 2005, changed: [{ seq: 3 }], revision: 8 },
    { items: [{ seq: 2500 }], nextCursor: null, throughSeq: 2500, changed: [], revision: 9 },
  );
  const page = await fetchHistory(fetchPage, { limit: 50, after: 5, changedAfter: 2 });
  expect(page).toMatchObject({ items: [{ seq: 2500 }], throughSeq: 2500, changed: [{ seq: 3 }], revision: 8 });
  expect(fetchPage.mock.calls.map(([{ after }]) => after)).toEqual([5, 2005]);
});
