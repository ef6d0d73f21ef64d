import { HOUR, MINUTE } from '../core/basics/calendarDay';
import type { Instant } from '../core/basics/calendarDay';
import { plainDigits } from '../core/basics/plainDigits';
import { searchKey } from '../core/basics/searchKey';
import { isKnownZone, zoneOffset, zonesOf } from '../core/basics/zones';
import { townKey } from '../core/places/townKey';
import { countryNamed } from './towns/gazetteer';
import { searchTowns } from './towns/townSearch';
import type { TownIndex } from './towns/townSearch';

const UTC_OFFSET = /^(?:utc|gmt)?([+-])(\d\d?)(?:[:.]?(\d\d))?$/;

function offsetIn(typed: string): number | undefined {
  const plain = plainDigits(typed).replace(/\s/g, '').replace(/[−–]/, '-').toLowerCase();
  if (plain === 'utc' || plain === 'gmt') return 0;
  const [, sign, hours, minutes = 0] = UTC_OFFSET.exec(plain) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE) : undefined;
}

function byPlaceName(index: TownIndex, typed: string): string[] {
  const key = townKey(typed);
  const countries = index.table.countries.filter(({ keys }) =>
    keys.some((name) => name.startsWith(key)),
  );
  return [
    ...searchTowns(index, typed).map(({ timezone }) => timezone),
    ...zonesOf(countries.map(({ code }) => code)),
  ];
}

/** The zones of an offset, a country, a town or an IANA name, the likely ones first. */
export function searchZones(
  typed: string,
  likely: string[],
  now: Instant,
  index: TownIndex | undefined,
): string[] {
  const all = [...new Set([...likely.filter(isKnownZone), ...zonesOf().sort(), 'Etc/UTC'])];
  const offset = offsetIn(typed);
  if (offset !== undefined) return all.filter((zone) => zoneOffset(zone, now) === offset);
  const key = searchKey(typed);
  if (key === '') return all;

  const country = index && countryNamed(index.table, typed);
  if (country) return zonesOf([country.code]);
  const byName = all.filter((zone) => searchKey(zone).includes(key));
  const exact = byName.filter((zone) => searchKey(zone.slice(zone.lastIndexOf('/'))) === key);
  return [...new Set([...exact, ...(index ? byPlaceName(index, typed) : []), ...byName])];
}
