import { progressOf } from '../../core/devotions/tasbeeh';
import { feel } from '../../device/screen/haptics';
import { setFields } from '../../storage/record';
import { tallies, tasbeeh } from '../../storage/records/tasbeeh';
import type { Tally } from '../../storage/records/tasbeeh';
import type { Dua } from '../duas/files';
import type { Counter } from './counters';

const UNCOUNTED = { count: 0, totalAllTime: 0 };

export function tallyOf(all: Tally[], id: string): Omit<Tally, 'id'> {
  return all.find((tally) => tally.id === id) ?? UNCOUNTED;
}

function change(id: string, changed: (tally: Omit<Tally, 'id'>) => Partial<Tally>): void {
  tallies.update((all) => {
    const before = tallyOf(all, id);
    return [{ ...before, ...changed(before), id }, ...all.filter((other) => other !== before)];
  });
}

export function countTap({ id, steps }: Counter): void {
  change(id, ({ count, totalAllTime }) => ({ count: count + 1, totalAllTime: totalAllTime + 1 }));
  const targets = steps.map(({ target }) => target);
  const { completed } = progressOf(tallyOf(tallies.get(), id).count, targets);
  if (completed) feel(completed === 'round' && steps.length > 1 ? 'finish' : 'success');
  else if (tasbeeh.get().tickEachTap) feel('tick');
}

export function undoTap(id: string): void {
  change(id, ({ count, totalAllTime }) =>
    count > 0 ? { count: count - 1, totalAllTime: Math.max(0, totalAllTime - 1) } : {},
  );
}

export function resetCount(id: string): void {
  change(id, () => ({ count: 0 }));
}

export function chooseCounter(chosenId: string): void {
  setFields(tasbeeh, { chosenId });
}

/** A dua that was finished starts afresh, and one that was interrupted goes on. */
export function chooseDua({ id, repeat = 1 }: Dua): void {
  change(id, ({ count }) => (count >= repeat ? { count: 0 } : {}));
  chooseCounter(id);
}
