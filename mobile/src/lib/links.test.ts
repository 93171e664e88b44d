import { findLinks } from './links';

const urlsIn = (text, contacts?) => findLinks(text, contacts).map(({ url }) => url);

test.each([
  'https://example.com/search?q=한인마트&page=2',
  'https://example.com/search?q=H마트&page=2',
  'https://example.com/wiki/Parasite_(film)',
  'https://example.com/wiki/기생충_(영화)',
  'https://example.com/2027년-비자-안내',
  'https://example.com/maps/@52.5,13.4,15z',
  'https://한국.kr/a',
  'https://example.com/?q=H마트',
  'https://example.com/독일비자2027후기',
  'https://example.com/wiki/東京',
  'https://example.com/~kim',
  'https://example.com/@김철수',
  'https://example.com/wiki/분류:독일',
  'https://example.com/wiki/2027년',
  'https://example.com/wiki/한옥마을',
  'https://example.com/2027이민/안내',
  'https://example.com/?q=3번출구&이름=김',
  'https://example.com/?q=한인%20마트',
])('%s is one whole link', (url) => {
  for (const text of [url, `여기 ${url} 보세요`, `(${url})`, `링크는${url}.`]) expect(urlsIn(text)).toEqual([url]);
});

test.each([
  ['https://example.com/a에서', 'https://example.com/a'],
  ['https://example.com에서 봐요', 'https://example.com'],
  ['https://example.com/wiki/베를린에서 봤어요', 'https://example.com/wiki/베를린'],
  ['https://example.com/a(참고)', 'https://example.com/a'],
  ['https://example.com/aㅋㅋ', 'https://example.com/a'],
  ['https://example.com/a~^^', 'https://example.com/a'],
  ['https://example.com/a😊', 'https://example.com/a'],
  ['https://example.com/을 보세요', 'https://example.com/'],
  ['여기www.example.com으로', 'https://www.example.com'],
  ['홈페이지-www.example.com', 'https://www.example.com'],
  ['https://example.com/aです。', 'https://example.com/a'],
  ['https://example.com/a에서/확인', 'https://example.com/a'],
  ['https://example.com/wiki/베를린을 보세요', 'https://example.com/wiki/베를린'],
  ['https://example.com/a→여기', 'https://example.com/a'],
  ['https://example.com/a\u200b', 'https://example.com/a'],
  ['example.co.th', 'https://example.co.th'],
  ['example.com', 'https://example.com'],
  ['HTTPS://Example.COM/A', 'https://example.com/A'],
  ['ｗｗｗ．ｅｘａｍｐｌｅ．ｃｏｍ', 'https://www.example.com'],
])('%s links to %s', (text, url) => expect(urlsIn(text)).toEqual([url]));

test.each([
  '3.5km',
  'ok.so readme.md',
  'javascript:alert(1)',
  'intent://example',
  'https://exаmple.com',
  'https://example.com@example.org',
  'tel:110',
  'kim@example.com',
])('%s is no link in a member’s text', (text) => expect(urlsIn(text)).toEqual([]));

test('a comma separates two addresses', () => {
  expect(urlsIn('https://example.com/a,https://example.org/b')).toEqual([
    'https://example.com/a',
    'https://example.org/b',
  ]);
});

test('contacts are found when asked for', () => {
  expect(urlsIn('tel:+82-2-3210-0404로, kim@example.com으로', true)).toEqual([
    'tel:+82-2-3210-0404',
    'mailto:kim@example.com',
  ]);
});
