import { requireContent } from '../../content/loadContent';
import { searchKey, searchWords } from '../../core/basics/searchKey';
import { ASCII_NAMES, OTHER_NAMES, isAscii } from './files';
import type { Country, TownTable } from './files';
import { loadTowns, townAt } from './gazetteer';
import type { Town } from './gazetteer';

export const MAX_TOWNS = 5;

/** Some town is known by almost any three letters, which must not bury the big ones. */
const SHORTEST_WHOLE_NAME = 4;
const MAX_NAME_WORDS = 6;

export type TownIndex = { table: TownTable; ascii: string; other: string };

export async function loadTownIndex(): Promise<TownIndex> {
  const [table, ascii, other] = await Promise.all([
    loadTowns(),
    requireContent(ASCII_NAMES),
    requireContent(OTHER_NAMES),
  ]);
  return { table, ascii, other };
}

/** The numbers of the towns with a key that starts so, biggest first. */
function startingWith(index: TownIndex, start: string, limit: number): number[] {
  const numbers: number[] = [];
  // A name in another script may still begin with Latin letters, but nobody would look for it so.
  const keys = isAscii(start) ? index.ascii : index.other;
  let at = keys.indexOf(`|${start}`);
  while (at >= 0 && numbers.length < limit) {
    const mark = keys.indexOf('#', at);
    const end = keys.indexOf(';', mark);
    numbers.push(Number(keys.slice(mark + 1, end)));
    at = keys.indexOf(`|${start}`, end);
  }
  return numbers;
}

function named(index: TownIndex, key: string, limit = Infinity): number[] {
  return startingWith(index, `${key}|`, limit);
}

/** Whether `region` begins the town's province, its country, or the one and then the other. */
function liesIn(table: TownTable, number: number, region: string): boolean {
  const { code, keys } = table.countries[table.country[number] as number] as Country;
  const province = searchKey(townAt(table, number).province);
  return (
    region === code.toLowerCase() ||
    keys.some((key) => key.startsWith(region) || (province + key).startsWith(region))
  );
}

/** Reads the last words as a region, as in "Tripoli, Lebanon". */
function namedWithRegion(index: TownIndex, words: string[]): number[] {
  for (let cut = Math.min(words.length - 1, MAX_NAME_WORDS); cut > 0; cut--) {
    const region = words.slice(cut).join('');
    const numbers = named(index, words.slice(0, cut).join('')).filter((number) =>
      liesIn(index.table, number, region),
    );
    if (numbers.length > 0) return numbers;
  }
  return [];
}

/** Towns of exactly that name, then those whose name begins so. Each group is biggest first. */
export function searchTowns(index: TownIndex, typed: string): Town[] {
  const words = searchWords(typed).split(' ');
  const key = words.join('');
  if (key === '') return [];

  const isWhole = (number: number): boolean =>
    key.length >= SHORTEST_WHOLE_NAME ||
    !isAscii(key) ||
    searchKey(index.table.names[number] ?? '') === key;
  const numbers = new Set([
    ...named(index, key).filter(isWhole),
    ...namedWithRegion(index, words),
    ...startingWith(index, key, MAX_TOWNS),
  ]);
  return [...numbers].slice(0, MAX_TOWNS).map((number) => townAt(index.table, number));
}
