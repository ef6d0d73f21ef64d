import type { MethodName } from './methods';
import { zonesOf } from './zones';

const COUNTRIES: [MethodName, string[]][] = [
  ['Karachi', ['PK', 'IN', 'BD', 'AF', 'NP', 'LK', 'BT', 'MV']],
  ['Egypt', ['EG']],
  ['UmmAlQura', ['SA']],
  ['ISNA', ['US', 'CA']],
];

/** IANA lists these under Canada too, because a few of its towns keep the same clock. */
const SHARED_WITH_CANADA = ['America/Panama', 'America/Puerto_Rico'];

/** The method that most mosques in the zone's country follow. */
export function methodForZone(zone: string): MethodName {
  if (SHARED_WITH_CANADA.includes(zone)) return 'MWL';
  const match = COUNTRIES.find(([, codes]) => zonesOf(codes).includes(zone));
  return match?.[0] ?? 'MWL';
}
