import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldForSearch, searchWords } from './search-words';

const finds = (query, text) => searchWords(query).every((word) => foldForSearch(text).includes(word));

test.each([
  ['비자를 연장', '비자 연장 서류'],
  ['베를린에서 집을', '베를린 집 구해요'],
  ['서울로', '서울 가는 짐'],
  ['IKEA에서', 'ikea 책상'],
  ['#맛집', '맛집'],
  ['#맛집#베를린', '베를린 맛집'],
  ['"맛집"?', '맛집'],
  ['맛집🍜', '맛집'],
  ['비자,연장', '연장할 비자'],
  ['cafe', 'Café'],
  ['방이 필요', '방 필요해요'],
  ['은행들이', '은행 추천'],
  ['1+1', '라면 1+1'],
  ['CAFÉ', 'cafe'],
  ['strasse', 'Torstraße'],
  ['pho da nang', 'Phở Đà Nẵng'],
  ['kpop', 'K-Pop 댄스'],
  ['🍜', '라멘 🍜'],
  ['비자를'.normalize('NFD'), '비자'],
])('%s finds %s', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['요가', '요리해요'],
  ['고양이', '고양시'],
  ['가을', '가방'],
  ['C++', 'cafe'],
  ['50만', '50유로'],
  ['?', '맛집'],
  ['ガス', 'カス'],
])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));

test('a text is found by any of its words', () => {
  const word = fc.stringMatching(/^[가-힣a-zA-Zà-öß0-9][가-힣a-zà-ö을를이가에서.,#%!_-]{0,6}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => words.every((each) => finds(each, words.join(' ')))),
    { seed: 7, numRuns: 500 },
  );
});

test.each([
  ['공항까지는', ['공항']],
  ['학교에서부터 친구와의', ['학교', '친구']],
  ['집으로는 역에서도', ['집', '역']],
  ['비자는요?', ['비자']],
  ['비자에 대해', ['비자']],
  ['맛집좀ㅠㅠ', ['맛집']],
  ['#독일_맛집', ['독일', '맛집']],
  ['제주도에 고양이를', ['제주도', '고양이']],
])('stacked particles and chatter come off %s', (query, words) => {
  expect(searchWords(query)).toEqual(words);
});
