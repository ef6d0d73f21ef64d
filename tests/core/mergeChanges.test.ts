import { mergeChanges } from '../../src/services/storage/mergeChanges';

const tally = (count, id = 'a') => ({ id, count });

test.each([
  ['counts add up', [tally(3)], [tally(8)], [tally(8)], [tally(13)]],
  ['also on a first count', undefined, [tally(5)], [tally(5)], [tally(10)]],
  ['a reset never goes below 0', [tally(9)], [tally(0)], [tally(2)], [tally(0)]],
  ['each adds an item', [], [tally(1)], [tally(2, 'b')], [tally(1), tally(2, 'b')]],
  ['one removes an item', [tally(1)], [], [tally(1), tally(2, 'b')], [tally(2, 'b')]],
])('%s', (_case, base, mine, theirs, merged) => {
  expect(mergeChanges(base, mine, theirs, true)).toEqual(merged);
});

test('each field keeps its change, and the stored one stands where both changed it', () => {
  expect(mergeChanges({ a: 1, b: 1, c: 1 }, { a: 2, b: 1, c: 2 }, { a: 1, b: 3, c: 3 })).toEqual({
    a: 2,
    b: 3,
    c: 3,
  });
});
