import { readFileSync } from 'node:fs';
import { wordFilterRoutes } from '@hanin/contract/word-filter';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quickPost } from '../../../testing/community';
import { serverForFile } from '../../../testing/suite';
import { createMatcher } from './matcher';
import { STARTER_WORDS } from './starter-words';

const server = await serverForFile();
const moderator = await server.member({ role: 'moderator' });
const post = (text) => quickPost(moderator, { text });
const add = (word, kind = 'refused') => moderator.call(wordFilterRoutes.add, { body: { word, kind } });
const check = async (text) => (await moderator.call(wordFilterRoutes.check, { body: { text } })).matches;
const matchesIn = createMatcher(STARTER_WORDS);

test.each(['10시발 기차 타요', '오후세시발 열차', '병신년(2016)생'])('%s is saved', async (text) => {
  expect(await post(text)).toMatchObject({ text });
});

test.each(['시!발', '씨1발', '씨a발', '씨\u200b발'.normalize('NFD'), '1 시발놈', 'fuckfuck'])(
  '%s is refused',
  async (text) => {
    await expect(post(text)).rejects.toMatchObject({ code: 'filtered_word' });
  },
);

test.each(['화성매매 아파트', '역시발이 편해요', '뉴욕시발 버스', '상추씨팔아요', '짱깨끗해요', '3시ICN발'])(
  'in %s the letters meet by chance',
  (text) => expect(matchesIn(text)).toEqual([]),
);

test.each([
  '야 이 2 개새끼야',
  '2병신같네',
  '씨ab발',
  'F**K',
  '오늘시발짜증나',
  '이거병신아님?',
  '헐시발',
  '출장성매매',
])('a number, a filler or missing spaces do not hide the word in %s', (text) =>
  expect(matchesIn(text)).toHaveLength(1),
);

test('a list adds each of its words, and a phrase is found however it is spaced', async () => {
  await add('카지노， 도박\n고수익  알바,');
  expect(await check('온라인카지노, 불법도박사이트, 고 수 익   알바')).toEqual(
    expect.arrayContaining([
      { word: '카지노', written: '카지노' },
      { word: '도박', written: '도박' },
      { word: '고수익 알바', written: '고 수 익   알바' },
    ]),
  );
  expect(await check('경기도박물관에서 포도 박스를 샀어요')).toEqual([]);
});

test('a word that could never work is refused with the reason, and nothing of its list is added', async () => {
  await expect(add('다단계, 시발점수')).rejects.toMatchObject({
    code: 'word_conflict',
    message: expect.stringContaining('"시발점"'),
  });
  await expect(add('조건', 'spared')).rejects.toMatchObject({ code: 'word_conflict' });
  await expect(add('다단계, 술')).rejects.toMatchObject({ code: 'word_length' });
  await expect(add(',,')).rejects.toMatchObject({ code: 'word_length' });
  expect(await check('다단계')).toEqual([]);
});

test('the marks in a listed word are only text', async () => {
  await add('(a+)+$, t.me');
  expect(await check('aaaa time at.media')).toEqual([]);
  expect(await check('t.me/sample (a+)+$')).toHaveLength(2);
});

test('no marks, digits or spaces between its letters hide a Korean word', () => {
  const words = STARTER_WORDS.filter(({ word, kind }) => kind === 'refused' && /[가-힣]/.test(word));
  fc.assert(
    fc.property(
      fc.constantFrom(...words),
      fc.stringMatching(/^[ !-@_~♥]{1,5}$/),
      ({ word }, gap) => matchesIn([...word].join(gap)).length > 0,
    ),
    { seed: 7, numRuns: 500 },
  );
});

// The sentences are model-labelled. These counts are the ones in docs/moderation.md.
test.each([
  ['tuning', { everyday: 56, refusedEveryday: 0, abusive: 46, missedAbusive: 1 }],
  ['held-out', { everyday: 76, refusedEveryday: 0, abusive: 36, missedAbusive: 9 }],
])('the filter’s errors on the %s sentences', (name, counts) => {
  const rows = readFileSync(new URL(`sentences/${name}.tsv`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const refusals = (label) =>
    rows.filter((row) => row.startsWith(label)).map((row) => matchesIn(row.split('\t')[1]).length > 0);
  const [everyday, abusive] = [refusals('everyday'), refusals('abusive')];
  expect({
    everyday: everyday.length,
    refusedEveryday: everyday.filter(Boolean).length,
    abusive: abusive.length,
    missedAbusive: abusive.filter((isRefused) => !isRefused).length,
  }).toEqual(counts);
});
