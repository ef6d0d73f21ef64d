import fc from 'fast-check';
import { parseTarget, progressOf } from '../../src/services/core/devotions/tasbeeh';

test.each([
  [0, { step: 0, shown: 0, rounds: 0 }],
  [32, { step: 0, shown: 32, rounds: 0 }],
  [33, { step: 1, shown: 0, rounds: 0, completed: 'step' }],
  [66, { step: 2, shown: 0, rounds: 0, completed: 'step' }],
  [99, { step: 2, shown: 33, rounds: 0 }],
  [100, { step: 2, shown: 34, rounds: 1, completed: 'round' }],
  [101, { step: 0, shown: 1, rounds: 1 }],
])('the round after %i taps', (count, expected) => {
  expect(progressOf(count, [33, 33, 34])).toEqual({ ...expected, filled: expected.shown });
});

test('one target is reached at each multiple, and the count runs on', () => {
  const pairs = [fc.nat(30_000), fc.integer({ min: 1, max: 40 })];
  fc.assert(
    fc.property(...pairs, (count, target) => {
      const { shown, completed, filled } = progressOf(count, [target]);
      expect(shown).toBe(count);
      expect(completed === 'round').toBe(count > 0 && count % target === 0);
      expect(filled === target).toBe(completed === 'round');
    }),
    { seed: 33 },
  );
});

test.each([
  ['1', 1],
  ['9999', 9999],
  [' 033 ', 33],
  ['٣٣', 33],
  ['۱۰۰', 100],
  ['৯৯', 99],
  ['３３', 33],
  ['1,000', 1000],
  ['1.000', 1000],
  ['١٬٠٠٠', 1000],
  ['\u200f٧', 7],
])('the target %j is %i', (text, target) => expect(parseTarget(text)).toBe(target));

test.each(['', '0', '10000', '10,000', '-3', '3.5', '1e3', '0x21', '3 3', 'many'])(
  '%j is no target',
  (text) => expect(parseTarget(text)).toBeUndefined(),
);
