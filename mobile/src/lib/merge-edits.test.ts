import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { mergeEdits } from './merge-edits';

const NAMES = ['title', 'body', 'place'];
const EACH_ALONE = NAMES.map((name) => [name]);
const values = fc.record(Object.fromEntries(NAMES.map((name) => [name, fc.constantFrom('가', '나', '다')])));

test("no merge loses the member's change, or overwrites another's without asking", () => {
  fc.assert(
    fc.property(values, values, values, (startedFrom, mine, saved) => {
      const merged = mergeEdits(EACH_ALONE, { startedFrom, mine, saved });
      for (const name of NAMES) {
        const [byMe, byOther] = [mine[name] !== startedFrom[name], saved[name] !== startedFrom[name]];
        expect(merged.mine[name]).toBe(byMe ? mine[name] : saved[name]);
        expect(merged.changed.includes(name)).toBe(byMe && mine[name] !== saved[name]);
        expect(merged.conflicts.flat().includes(name)).toBe(byMe && byOther && mine[name] !== saved[name]);
      }
      expect(mergeEdits(EACH_ALONE, { ...merged, saved })).toEqual(merged);
    }),
    { seed: 15 },
  );
});

test("one device's price is never joined to another's currency", () => {
  const merged = mergeEdits([['price', 'currency']], {
    startedFrom: { price: '50', currency: 'EUR' },
    mine: { price: '40', currency: 'EUR' },
    saved: { price: '50', currency: 'USD' },
  });
  expect(merged).toMatchObject({ mine: { price: '40', currency: 'EUR' }, conflicts: [['price', 'currency']] });
});

test('a draft from version 1.0.0 has no starting point, so each difference is asked about', () => {
  const [mine, saved] = [
    { title: '가 ', body: '', place: '나' },
    { title: '가', body: '다', place: '' },
  ];
  expect(mergeEdits(EACH_ALONE, { startedFrom: {}, mine, saved }).conflicts).toEqual([['body'], ['place']]);
});
