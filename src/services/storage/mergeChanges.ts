// Joins two changes of one record, for when only their results are left.
import { isObject } from './shapes';

type Item = { id: string };

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const hasIds = (list: unknown): list is Item[] =>
  Array.isArray(list) && list.every((item) => typeof item?.id === 'string');

const byId = (list: unknown): Record<string, Item> =>
  Object.fromEntries(hasIds(list) ? list.map((item) => [item.id, item]) : []);

/** Where both changed one value, `theirs` stands, unless numbers are `counts`, which add up. */
export function mergeChanges(
  base: unknown,
  mine: unknown,
  theirs: unknown,
  counts = false,
): unknown {
  if (isSame(base, mine)) return theirs;
  if (isSame(base, theirs)) return mine;
  if (counts && typeof mine === 'number' && typeof theirs === 'number') {
    return Math.max(0, theirs + mine - Number(base ?? 0));
  }
  if (hasIds(mine) && hasIds(theirs)) {
    const merged = mergeChanges(byId(base), byId(mine), byId(theirs), counts) as Record<
      string,
      Item
    >;
    const order = new Set([...mine, ...theirs].map(({ id }) => id));
    return [...order].flatMap((id) => merged[id] ?? []);
  }
  if (!isObject(mine) || !isObject(theirs)) return theirs;
  const before = isObject(base) ? base : {};
  const fields = Object.keys({ ...theirs, ...mine }).map((key) => [
    key,
    mergeChanges(before[key], mine[key], theirs[key], counts),
  ]);
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}
