// Names for towns whose own GeoNames lacks or cannot tell from another language's. They are
// model-written, unless their list gives a source.
// An entry is `<name in GeoNames>: <names>`, and the first in each script is the one shown. A town
// that GeoNames lacks, or has twice, gives its position too: `<name> <lat> <lon>: <names>`. A name
// alone only brings its town in.
import type { Point } from '../../../src/services/core/basics/geography';
import { ARAB_STATES } from './names/arabStates';
import { BANGLADESH } from './names/bangladesh';
import { ELSEWHERE } from './names/elsewhere';
import { PAKISTAN } from './names/pakistan';

export type WrittenNames = { country: string; name: string; point?: Point; names: string[] };

const ENTRY = /^(.+?)(?: (-?[\d.]+) (-?[\d.]+))?(?:: (.+))?$/;

export function writtenNames(): WrittenNames[] {
  const lists = { ...ARAB_STATES, ...ELSEWHERE, BD: BANGLADESH, PK: PAKISTAN };
  return Object.entries(lists).flatMap(([country, list]) =>
    list
      .trim()
      .split(/\s*\n\s*/)
      .map((entry) => {
        const [, name = entry, lat, lon, names = name] = ENTRY.exec(entry) ?? [];
        const point = lat ? { lat: Number(lat), lon: Number(lon) } : undefined;
        return { country, name, point, names: names.split(', ') };
      }),
  );
}
