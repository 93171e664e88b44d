import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSequencer } from './sequencer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function feed(seqs) {
  const sequencer = createSequencer();
  const delivered = [];
  const add = (seq) => sequencer.add({ stream: 'room', seq }, () => delivered.push(seq));
  seqs.forEach(add);
  return { delivered, add };
}

test('events that arrive together leave once each and in order, from any first number', () => {
  const shuffled = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  fc.assert(
    fc.property(shuffled, fc.integer({ min: 1, max: 3 }), (offsets, first) => {
      const seqs = offsets.map((offset) => first + offset);
      const { delivered } = feed(seqs);
      vi.runAllTimers();
      expect(delivered).toEqual(seqs.toSorted((a, b) => a - b));
    }),
    { seed: 8 },
  );
});

test('a lost event holds the next for a second, and is still delivered if it turns up', () => {
  const { delivered, add } = feed([1, 3]);
  expect(delivered).toEqual([1]);
  vi.advanceTimersByTime(1000);
  add(2);
  add(4);
  expect(delivered).toEqual([1, 3, 2, 4]);
});

test('however many events were lost, none waits longer than a second', () => {
  const arrived = Array.from({ length: 100 }, (_, index) => 1 + index * 2);
  const { delivered } = feed(arrived);
  vi.advanceTimersByTime(1000);
  expect(delivered).toEqual(arrived);
});
