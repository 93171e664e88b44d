import { listingRoutes } from '@hanin/contract/listings';
import { meetupRoutes } from '@hanin/contract/meetups';
import { questionRoutes } from '@hanin/contract/questions';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listings } from '../modules/listings/tables';
import { usualSession } from '../modules/meetups/schedule';
import { meetups, sessions } from '../modules/meetups/tables';
import { questions } from '../modules/questions/tables';
import { postListing } from '../testing/community';
import { hostMeetup } from '../testing/meetups';
import { askQuestion } from '../testing/questions';
import { serverForFile } from '../testing/suite';
import { searchFields } from './database/search';
import { FILTER_REACH } from './lists';

const server = await serverForFile();
const { db } = server.ctx;
const member = await server.member();

/** More than a search reads before it turns to its index. */
const ROWS = 1300;
const WORDS = { 등산: 3, 독서: 40, 가야금: 600 };
const titleOf = (place) => ['모임', ...Object.keys(WORDS).filter((word) => place % WORDS[word] === 2)].join(' ');

/** Copies a row many times. Every three share a moment, so that pages end between equals. */
async function multiply(table, { id }, timesAt) {
  const [{ id: _id, ...model }] = await db.select().from(table).where(eq(table.id, id));
  const rows = Array.from({ length: ROWS }, (_, place) => {
    const title = titleOf(place);
    return { ...model, title, ...searchFields(title), ...timesAt(Math.floor(place / 3) * 60_000, model, place) };
  });
  for (let from = 0; from < ROWS; from += 650) await db.insert(table).values(rows.slice(from, from + 650));
  return db.select().from(table);
}

async function everyPage(route, query) {
  const ids = [];
  let cursor;
  do {
    const page = await member.call(route, { query: { ...query, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

const searches = fc.record({
  q: fc.constantFrom(...Object.keys(WORDS), '등산 독서', '금', '낚시'),
  limit: fc.integer({ min: 25, max: 100 }),
});
const holds = (q) => (row) => q.split(' ').every((word) => row.searchText.includes(word));
const earlier = (by, { createdAt }) => ({ createdAt: new Date(createdAt.getTime() - by) });
const check = (property) => fc.assert(fc.asyncProperty(searches, property), { seed: 8, numRuns: 14 });

test.each([
  ['listings', listings, listingRoutes.list, postListing],
  ['questions', questions, questionRoutes.list, askQuestion],
])('a search of %s gives every match once and in order, however common the word', async (_, table, route, write) => {
  const rows = await multiply(table, await write(member), earlier);
  rows.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  await check(async (query) => {
    expect(await everyPage(route, query)).toEqual(rows.filter(holds(query.q)).map(({ id }) => id));
  });
});

test('a search of one day finds both its meetups and the weekly groups that meet again on it', async () => {
  const nextWeek = 7 * 24 * 3_600_000;
  const model = await hostMeetup(member, { startLocal: '2027-06-19T09:00' });
  const rows = await multiply(meetups, model, (by, { startAt }, place) => {
    const isWeekly = place % 7 < 4;
    const start = startAt.getTime() + by - (isWeekly ? nextWeek : 0);
    return {
      startAt: new Date(start),
      endAt: new Date(start + 60_000),
      ...(isWeekly && { type: 'recurring', weekday: 6, lastDay: '2027-06-12' }),
    };
  });
  const oneOffs = rows.filter(({ id, type }) => type === 'oneOff' && id !== model.id);
  await db.insert(sessions).values(oneOffs.map((row) => usualSession(row.createdAt, row, row.lastDay)));
  await check(async (query) => {
    const expected = rows.filter(holds(query.q)).map(({ id }) => id);
    expect((await everyPage(meetupRoutes.list, { ...query, date: '2027-06-19' })).sort()).toEqual(expected.sort());
  });
});

test('a similar question is found behind any number of newer ones', async () => {
  const regionId = 'fr-paris';
  const old = await askQuestion(member, { regionId, title: '체류증 갱신 서류' });
  await multiply(questions, old, (by, { createdAt }) => ({ createdAt: new Date(createdAt.getTime() + by + 1) }));
  const { items } = await member.call(questionRoutes.similar, {
    query: { regionId, title: '체류증을 갱신하려면 어떻게 하나요?' },
  });
  expect(items.map(({ id }) => id)).toEqual([old.id]);
});

test('a filter that few rows pass stops within reach, and its cursors lead to every match once and in order', async () => {
  const ask = (title, fields?) => askQuestion(member, { regionId: 'gb-london', topic: 'visa', title, ...fields });
  async function addOthers(count) {
    const { id } = await ask('다른 주제', { topic: 'food' });
    await db.execute(sql`insert into questions
      select copy.* from questions, generate_series(2, ${count}::int) n,
        jsonb_populate_record(questions, jsonb_build_object('id', md5(questions.id::text || n)::uuid)) copy
      where questions.id = ${id}`);
  }
  // The oldest comes from a second list, which has no rows to walk past.
  await ask('온 나라에', { regionId: 'gb-manchester', countryWide: true });
  await ask('오래된 질문');
  await addOthers(2 * FILTER_REACH);
  await ask('바로 다음');
  await ask('마지막 줄');
  await addOthers(FILTER_REACH - 1);

  const pages = [];
  let cursor;
  do {
    const page = await member.call(questionRoutes.list, { query: { regionId: 'gb-london', topic: 'visa', cursor } });
    pages.push(page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages).toEqual([['마지막 줄'], ['바로 다음'], [], ['오래된 질문', '온 나라에']]);
});
