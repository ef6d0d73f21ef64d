import { requireContent } from '../../content/loadContent';
import { townSound, townWords } from '../../core/places/townKey';
import { ALIAS, ASCII_NAMES, OTHER_NAMES, OWN, SOUND, SOUNDS, isAscii } from './files';
import type { Country, Province, TownTable } from './files';
import { loadTowns, townAt } from './gazetteer';
import type { Town } from './gazetteer';

const MAX_TOWNS = 5;

/** Some town is known by almost any three letters, which must not bury the big ones. */
const SHORTEST_ALIAS = 4;
/** With fewer consonants, a name sounds like too many in the world. */
const SHORTEST_SOUND = { atHome: 2, abroad: 5 };
const MAX_NAME_WORDS = 6;

export type TownIndex = { table: TownTable; ascii: string; other: string; sounds: string };

export async function loadTownIndex(): Promise<TownIndex> {
  const [table, ascii, other, sounds] = await Promise.all([
    loadTowns(),
    requireContent(ASCII_NAMES),
    requireContent(OTHER_NAMES),
    requireContent(SOUNDS),
  ]);
  return { table, ascii, other, sounds };
}

/** The numbers of the towns whose keys hold this text, biggest first. */
function holding(keys: string, text: string, limit = Infinity): number[] {
  const numbers: number[] = [];
  let at = keys.indexOf(text);
  while (at >= 0 && numbers.length < limit) {
    const mark = keys.indexOf('#', at);
    const end = keys.indexOf(';', mark);
    numbers.push(Number(keys.slice(mark + 1, end)));
    at = keys.indexOf(text, end);
  }
  return numbers;
}

// A name in another script may still begin with Latin letters, but nobody would look for it so.
const keysFor = (index: TownIndex, key: string): string =>
  isAscii(key) ? index.ascii : index.other;

function named(index: TownIndex, key: string, mark: string): number[] {
  return holding(keysFor(index, key), mark + key + mark);
}

function countryOf(table: TownTable, number: number): Country {
  return table.countries[table.country[number] as number] as Country;
}

/** Whether `region` begins the town's province, its country, or the one and then the other. */
function liesIn(table: TownTable, number: number, region: string): boolean {
  const { code, keys } = countryOf(table, number);
  const [name, ...short] = table.provinces[table.province[number] as number] as Province;
  return ['', townWords(name).join(''), ...short].some((province) =>
    [code.toLowerCase(), ...keys].some((country) => (province + country).startsWith(region)),
  );
}

function isAbbreviation(table: TownTable, number: number, region: string): boolean {
  const [, ...short] = table.provinces[table.province[number] as number] as Province;
  return short.includes(region) || countryOf(table, number).code.toLowerCase() === region;
}

/** Reads the last words as a region, as in "Tripoli, Lebanon" or "Houston, TX 77002". */
function namedWithRegion(index: TownIndex, words: string[]): number[] {
  const { table } = index;
  for (let cut = Math.min(words.length - 1, MAX_NAME_WORDS); cut > 0; cut--) {
    const key = words.slice(0, cut).join('');
    const region = words
      .slice(cut)
      .filter((word) => !/\d/.test(word))
      .join('');
    const numbers = [...named(index, key, OWN), ...named(index, key, ALIAS)].filter((number) =>
      liesIn(table, number, region),
    );
    // MI is Michigan before it is the start of Missouri.
    if (numbers.length > 0)
      return [...numbers.filter((number) => isAbbreviation(table, number, region)), ...numbers];
  }
  return [];
}

const spoken = (name: string): string => townSound(name.replace(/^\s*saint\b/i, 'st'));

/** "Kota Bandung" is Bandung, and "مدينة الرياض" Riyadh. */
const KIND_OF_PLACE =
  /^(?:kota|kabupaten|kab|مدينه|محافظه|ضلع)(?= )|(?<= )(?:city|merkez|شهر|জেলা|সদর|শহর)$/;

/**
 * Towns of exactly that name, then those whose name begins so, each by its own name before another's
 * alias. With none of either, those that sound so. In each group `homes`, the user's countries,
 * come first, and then the biggest.
 */
export function searchTowns(index: TownIndex, typed: string, homes: string[] = []): Town[] {
  const words = townWords(typed);
  const key = words.join('');
  if (key === '') return [];

  const { table } = index;
  const codes = homes.map((home) => table.countries.findIndex(({ code }) => code === home));
  const atHome = (numbers: number[]): number[] =>
    codes.flatMap((code) => numbers.filter((number) => table.country[number] === code));
  const byHome = (numbers: number[]): number[] => [
    ...atHome(numbers),
    ...numbers.slice(0, MAX_TOWNS),
  ];
  const bare = words.join(' ').replace(KIND_OF_PLACE, '').replaceAll(' ', '');
  const sounding = (): number[] => {
    const sound = isAscii(key) ? '' : townSound(typed);
    if (sound.length < SHORTEST_SOUND.atHome) return [];
    const numbers = holding(index.sounds, SOUND + sound + SOUND);
    return sound.length < SHORTEST_SOUND.abroad ? atHome(numbers) : byHome(numbers);
  };

  // Bakı is Baku, and Newcastle the one on the Tyne, but Islamabad is not Chattogram.
  const isOwnOtherwise = (number: number): boolean =>
    spoken(table.names[number] as string).startsWith(spoken(typed));
  const [own, aliased] = [
    named(index, key, OWN),
    key.length < SHORTEST_ALIAS && isAscii(key) ? [] : named(index, key, ALIAS),
  ];

  const groups = [
    () => [...atHome(own), ...atHome(aliased).filter(isOwnOtherwise)],
    () => own.slice(0, MAX_TOWNS),
    () => byHome(aliased),
    () => (bare === key ? [] : byHome(named(index, bare, OWN))),
    () => namedWithRegion(index, words),
    () => byHome(holding(keysFor(index, key), OWN + key)),
    () => holding(keysFor(index, key), ALIAS + key, MAX_TOWNS),
  ];
  const found = new Set<number>();
  for (const group of groups) {
    if (found.size < MAX_TOWNS) group().forEach((number) => found.add(number));
  }
  const numbers = found.size > 0 ? found : new Set(sounding());
  return [...numbers].slice(0, MAX_TOWNS).map((number) => townAt(table, number));
}
