import { progressOf } from '../../core/devotions/tasbeeh';
import { feel } from '../../device/screen/haptics';
import { setFields } from '../../storage/record';
import { tallies, tasbeeh } from '../../storage/records/tasbeeh';
import type { Tally } from '../../storage/records/tasbeeh';
import type { Counter } from './counters';

/** Only a dua has an occasion. The other counts run on until they are reset. */
export type Counted = Pick<Tally, 'id' | 'occasion'>;
type Counts = Pick<Tally, 'count' | 'totalAllTime'>;

export function tallyOf(all: Tally[], { id, occasion }: Counted): Counts {
  const tally = all.find((each) => each.id === id);
  const count = tally && tally.occasion === occasion ? tally.count : 0;
  return { count, totalAllTime: tally?.totalAllTime ?? 0 };
}

function change({ id, occasion }: Counted, changed: (tally: Counts) => Partial<Counts>): void {
  tallies.update((all) => {
    const [stored, before] = [all.find((each) => each.id === id), tallyOf(all, { id, occasion })];
    const tally = { ...stored, ...before, ...changed(before), id, ...(occasion && { occasion }) };
    return [tally, ...all.filter((other) => other !== stored)];
  });
}

/** Returns the new count. */
export function countTap(counter: Counted & Pick<Counter, 'steps'>): number {
  change(counter, ({ count, totalAllTime }) => ({
    count: count + 1,
    totalAllTime: totalAllTime + 1,
  }));
  const { count } = tallyOf(tallies.get(), counter);
  const targets = counter.steps.map(({ target }) => target);
  const { completed } = progressOf(count, targets);
  if (completed) feel(completed === 'round' && targets.length > 1 ? 'finish' : 'success');
  else if (tasbeeh.get().tickEachTap) feel('tick');
  return count;
}

export function undoTap(counted: Counted): void {
  change(counted, ({ count, totalAllTime }) =>
    count > 0 ? { count: count - 1, totalAllTime: Math.max(0, totalAllTime - 1) } : {},
  );
}

export function resetCount(counted: Counted): void {
  change(counted, () => ({ count: 0 }));
}

export function chooseCounter(chosenId: string): void {
  setFields(tasbeeh, { chosenId });
}
