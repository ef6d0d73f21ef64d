// GeoNames' towns and provinces (CC BY 4.0), their search keys, and the borders between them.
import { countryOfZone, zonesOf } from '../../../src/services/core/basics/zones';
import { townSound, townKey, withoutArticle } from '../../../src/services/core/places/townKey';
import { LANGUAGE_CODES } from '../../../src/services/i18n/languages';
import {
  ALIAS,
  ASCII_NAMES,
  BORDERS,
  OTHER_NAMES,
  OWN,
  SOUND,
  SOUNDS,
  TOWNS,
  isAscii,
} from '../../../src/services/places/towns/files';
import type { TownTable } from '../../../src/services/places/towns/files';
import { json, text } from '../source';
import type { Source } from '../source';
import { localName } from '../towns/localNames';
import { outlines } from '../towns/outlines';
import { readTowns } from '../towns/readTowns';
import type { RawTown } from '../towns/readTowns';
import { countriesOf, provincesOf } from '../towns/regions';

/** A town's keys, by the mark that each kind has. */
type Keys = Record<string, string[]>;

function tableOf(all: RawTown[]): TownTable {
  const column = (field: 'province' | 'country' | 'zone'): [string[], number[]] => {
    const values = [...new Set(all.map((town) => town[field]))];
    const indexOf = new Map(values.map((value, index) => [value, index]));
    return [values, all.map((town) => indexOf.get(town[field]) ?? 0)];
  };
  const [provinceCodes, province] = column('province');
  const [countryCodes, country] = column('country');
  const [zones, zone] = column('zone');
  const localNames = LANGUAGE_CODES.map((language) => [
    language,
    Object.fromEntries(all.map((town, number) => [number, localName(town, language)])),
  ]);
  return {
    names: all.map(({ name }) => name),
    lats: all.map(({ lat }) => lat),
    lons: all.map(({ lon }) => lon),
    elevations: all.map(({ elevation }) => elevation),
    province,
    country,
    zone,
    provinces: provincesOf(provinceCodes),
    countries: countriesOf([
      ...new Set([...countryCodes, ...zonesOf().flatMap((name) => countryOfZone(name) ?? [])]),
    ]),
    zones,
    localNames: Object.fromEntries(localNames),
  };
}

function keysOf(names: string[]): string[] {
  return [...new Set(names.map(townKey))].filter(Boolean);
}

function keysByTown(all: RawTown[], { localNames }: TownTable): Keys[] {
  const written = new Set(keysOf(all.flatMap((town) => town.written)));
  const ownNames = all.map(({ name, own }, number) => [
    name,
    ...own,
    // A name that was only picked from the aliases does not compete with one that is known.
    ...Object.values(localNames)
      .flatMap((names) => names[number] ?? [])
      .filter((local) => !keysOf([local, withoutArticle(local)]).some((key) => written.has(key))),
  ]);
  const taken = new Set(
    all.flatMap(({ country }, number) =>
      keysOf(ownNames[number] ?? []).map((key) => country + key),
    ),
  );
  return all.map(({ name, aliases, country }, number) => {
    const names = ownNames[number] ?? [];
    const own = keysOf([...names, ...names.map(withoutArticle)]);
    // GeoNames gives some towns the name of their district's seat, which may be far away.
    const others = keysOf([...aliases, ...aliases.map(withoutArticle)]).filter(
      (key) => !own.includes(key) && !taken.has(country + key),
    );
    return { [OWN]: own, [ALIAS]: others, [SOUND]: [townSound(name)] };
  });
}

function keyFile(keys: Keys[], marks: string[], wanted: (key: string) => boolean): string {
  const marked = (mark: string, each: string[] = []): string =>
    each.length > 0 ? mark + each.join(mark) + mark : '';
  return keys
    .map((kinds) => marks.map((mark) => marked(mark, kinds[mark]?.filter(wanted))).join(''))
    .map((entry, number) => entry && `${entry}#${number};`)
    .join('');
}

export const towns: Source = {
  build() {
    const all = readTowns();
    const table = tableOf(all);
    const keys = keysByTown(all, table);
    return [
      json(TOWNS, table),
      json(BORDERS, outlines(new Set(table.countries.map(({ code }) => code)))),
      text(ASCII_NAMES, keyFile(keys, [OWN, ALIAS], isAscii)),
      text(
        OTHER_NAMES,
        keyFile(keys, [OWN, ALIAS], (key) => !isAscii(key)),
      ),
      text(SOUNDS, keyFile(keys, [SOUND], Boolean)),
    ];
  },
};
