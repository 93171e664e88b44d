import { endOfEdit, EVERYONE, mentionBeingTyped, mentionsIn, mentionWord } from './mentions';

test.each([
  ['', '@', ''],
  ['안녕 @미', '안녕 @민', '민'],
  ['@ 와요', '@민 와요', '민'],
  ['me', 'me@', undefined],
  ['@민지', '@민지 ', undefined],
])('going from "%s" to "%s" offers mentions for %s', (before, after, typed) => {
  expect(mentionBeingTyped(after, endOfEdit(before, after))).toBe(typed);
});

test('only members whose word is still in the text are mentioned', () => {
  const picked = { '@민지': 'short', '@민지맘': 'long', [mentionWord('김 서아')]: 'spaced', '@모두': EVERYONE };
  expect(mentionsIn(`@민지맘님 ${mentionWord('김 서아')} 오세요`, picked)).toEqual({ mentions: ['long', 'spaced'] });
  expect(mentionsIn('@모두 출발', picked)).toEqual({ mentionsEveryone: true });
});
