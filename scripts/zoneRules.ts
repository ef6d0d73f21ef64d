// Cuts Moment Timezone's IANA data down to this century, for src/services/core/basics/zones.ts.
// The whole of it would be a sixth of the app's bytecode, and slow every start.
import moment from 'moment-timezone';
import iana from 'moment-timezone/data/packed/latest.json';
import meta from 'moment-timezone/data/meta/latest.json';
import { writeFileSync } from 'node:fs';
import { MINUTE } from '../src/services/core/basics/calendarDay';

const FROM = Date.UTC(2000, 0, 1);
const UNTIL = Date.UTC(2101, 0, 1);

function encodeRule({ untils, offsets }: moment.UnpackedZone): string {
  const numbers: number[] = [];
  let previous = 0;
  for (const [index, until] of untils.entries()) {
    if (until <= FROM) continue;
    numbers.push(-(offsets[index] ?? 0));
    if (until >= UNTIL) break;
    numbers.push((until - previous) / MINUTE);
    previous = until;
  }
  return numbers.map((number) => number.toString(36)).join(' ');
}

const homeOf = new Map(Object.values(meta.zones).map((zone) => [zone.name, zone.countries[0]]));

function ownZones(line: string): [string, string] {
  const [country = '', zones = ''] = line.split('|');
  return [
    country,
    zones
      .split(' ')
      .filter((zone) => homeOf.get(zone) === country)
      .join(' '),
  ];
}

const unpacked = iana.zones.map((zone) => moment.tz.unpack(zone));
const rules = [...new Set(unpacked.map(encodeRule))];
const data = {
  version: iana.version,
  rules,
  zones: Object.fromEntries(unpacked.map((zone) => [zone.name, rules.indexOf(encodeRule(zone))])),
  aliases: Object.fromEntries(iana.links.map((link) => link.split('|').reverse())),
  countries: Object.fromEntries(iana.countries.map(ownZones)),
};
writeFileSync('src/services/core/basics/zoneRules.json', `${JSON.stringify(data, null, 1)}\n`);
