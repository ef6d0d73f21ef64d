// The made-up mosque's congregations, and links written from docs/mosque.md with Node's own zlib.
import { readFileSync } from 'node:fs';
import { deflateRawSync, gzipSync } from 'node:zlib';
import { asDays, inLondonBy, mosqueRows } from './mosqueTable';
import { LONDON } from './places';
import { storedText } from './storedRecords';

export const minutes = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
export const clockOf = (count) => new Date(count * 60_000).toISOString().slice(11, 16);
const nextQuarter = (clock) => clockOf(Math.ceil((minutes(clock) + 10) / 15) * 15);

/** Rows from this day of February 2027, each with five congregations. */
export function congregationRows(first, count) {
  return mosqueRows(first, count).map((row) => ({
    ...row,
    congregation: {
      fajr: nextQuarter(row.fajr),
      dhuhr: '13:30',
      asr: nextQuarter(row.asr),
      maghrib: clockOf(minutes(row.maghrib) + 5),
      isha: nextQuarter(row.isha),
    },
  }));
}

export const asSheet = (rows) =>
  [
    'Date,Fajr,Sunrise,Zuhr,Asr,Maghrib,Isha,Fajr jamaat,Zuhr jamaat,Asr jamaat,Maghrib jamaat,Isha jamaat',
    ...rows.map(({ congregation, ...row }) => [row, congregation].flatMap(Object.values)),
  ].join('\n');

export const TYPED = {
  times: { jumuah1: '13:15', jumuah2: '14:00', tarawih: 45 },
  eids: { eidAlFitr: { year: 1448, times: { eid1: '08:00', eid2: '09:30' } } },
};

export const MILL_LANE = {
  name: 'London District',
  town: 'London',
  lat: 51.51,
  lon: -0.13,
  timezone: 'Europe/London',
  country: 'GB',
  elevation: 25,
  method: 'Moonsighting',
};

/** Someone in London who follows a mosque. */
export const following = (rows, { place = {}, name = MILL_LANE.name, ...records } = {}) => ({
  ...inLondonBy({ places: [{ ...LONDON, ...place }], ...records }),
  ...(rows.length > 0 && {
    mosques: storedText({ 'place-0': name }),
    'table:place-0': storedText(asDays(rows)),
  }),
});

/** `{...MILL_LANE, congregations: TYPED}` with `congregationRows(8, 30)`, as release 0.3 wrote it. */
export const SAMPLE_LINK = readFileSync('tests/fixtures/mosque-link-1.txt', 'utf8').trim();

/** A gzip file ends in the CRC-32 of its contents, and then their length. */
const crc32 = (text) => gzipSync(text).subarray(-8).readUInt32LE().toString(16).padStart(8, '0');

export const NOTHING_TYPED = Array(11).fill(0);

export function fragmentOf(header, bytes = [...NOTHING_TYPED, 0, 0]) {
  const unpacked = Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), Buffer.from(bytes)]);
  const data = deflateRawSync(unpacked)
    .toString('base64')
    .replaceAll('=', '')
    .replaceAll('z', 'z0')
    .replaceAll('+', 'z1')
    .replaceAll('/', 'z2');
  return `mosque.1.${data}.${crc32(data)}`;
}
