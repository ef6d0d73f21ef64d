// The fragment of a mosque's link, which is a released format: see docs/mosque.md.
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, gzipSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { object, optional, parse, pipe, regex, safeParse, string, transform } from 'valibot';
import { oneLine } from '../../core/basics/plainText';
import { MAX_TABLE_DAYS } from '../../core/mosque/mosqueTable';
import { packTimes, unpackTimes } from '../../core/mosque/packTimes';
import type { MosqueTimes } from '../../core/mosque/packTimes';
import type { MethodChoice } from '../../core/times/methods';
import type { Site } from '../../core/times/types';
import * as fields from '../../storage/placeFields';
import { between } from '../../storage/shapes';

export type SharedMosque = Site &
  MethodChoice &
  MosqueTimes & {
    name: string;
    town: string;
  };

export type LinkProblem = 'cut' | 'altered' | 'newer' | 'tooLarge';

export const MAX_LINK_LENGTH = 20_000;
export const MAX_UNPACKED_KB = 32;

const VERSION = 1;
const NEW_LINE = 10;
/** Written z0, z1 and z2, since chats take the dash and underscore of base64url for formatting. */
const ESCAPED = 'z+/';

// prettier-ignore
const HEADER = [
  'name', 'town', 'lat', 'lon', 'timezone', 'country', 'elevation',
  'method', 'imsak', 'ownAngles', 'asrSchool',
] as const;

const name = pipe(string(), transform(oneLine), fields.name);
const headerFields = object({
  name,
  town: name,
  ...fields.position,
  country: optional(pipe(string(), regex(/^[A-Z]{2}$/))),
  elevation: optional(between(-500, 9000)),
  ownAngles: fields.methodChoice.ownAngles,
  imsak: fields.methodChoice.imsak,
  asrSchool: fields.typedCongregations.asrSchool,
  timezone: string(),
  method: string(),
});
/** A later release may know more of these, with no new version of the link. */
const knownChoices = object({
  timezone: fields.clockAndCountry.timezone,
  method: fields.methodChoice.method,
});

/** CRC-32. A gzip file ends in that of its contents, and then four bytes of their length. */
function checksum(data: string): string {
  const file = gzipSync(strToU8(data), { level: 0 });
  const crc = new DataView(file.buffer).getUint32(file.length - 8, true);
  return crc.toString(16).padStart(8, '0');
}

export function writeFragment(mosque: SharedMosque): string {
  const values = { ...mosque, asrSchool: mosque.congregations?.asrSchool };
  const header = JSON.stringify(HEADER.map((field) => values[field])).replace(/(,null)+]$/, ']');
  const bytes = Uint8Array.from([...strToU8(header), NEW_LINE, ...packTimes(mosque)]);
  const data = fromByteArray(deflateSync(bytes, { level: 9 }))
    .replace(/[z+/]/g, (sign) => `z${ESCAPED.indexOf(sign)}`)
    .replaceAll('=', '');
  return `mosque.${VERSION}.${data}.${checksum(data)}`;
}

function unpack(data: string): SharedMosque | LinkProblem {
  const limit = MAX_UNPACKED_KB * 1024;
  const base64 = data.replace(/z([012])/g, (_, at: string) => ESCAPED.charAt(Number(at)));
  const packed = toByteArray(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
  // The buffer never grows: what does not fit is dropped.
  const bytes = inflateSync(packed, { out: new Uint8Array(limit + 1) });
  if (bytes.length > limit) return 'tooLarge';
  const end = bytes.indexOf(NEW_LINE);
  const values = JSON.parse(strFromU8(bytes.subarray(0, end))) as unknown[];
  const entries = HEADER.map((field, at) => [field, values[at] ?? undefined] as const);
  const { asrSchool, ...header } = parse(headerFields, Object.fromEntries(entries));
  const times = unpackTimes(bytes.subarray(end + 1));
  if (Object.keys(times.days).length > MAX_TABLE_DAYS) return 'tooLarge';
  if (asrSchool && times.congregations) times.congregations.asrSchool = asrSchool;
  const choices = safeParse(knownChoices, header);
  return choices.success ? { ...header, ...choices.output, ...times } : 'newer';
}

export function readFragment(fragment: string): SharedMosque | LinkProblem {
  const [, version, data = '', sum] =
    /^mosque\.(\d+)\.([^.]*)(?:\.([0-9a-f]{8}))?/.exec(fragment) ?? [];
  if (Number(version) > VERSION) return 'newer';
  if (data.length > MAX_LINK_LENGTH) return 'tooLarge';
  if (!sum) return 'cut';
  if (Number(version) !== VERSION || sum !== checksum(data)) return 'altered';
  try {
    return unpack(data);
  } catch {
    return 'altered';
  }
}
