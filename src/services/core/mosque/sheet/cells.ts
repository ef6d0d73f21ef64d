// A sheet's text as lines, and the times that are printed in them.
import { plainDigits } from '../../basics/plainDigits';

/** `isLiteral`: the half of the day is printed. */
export type Printed = { minutes: number; isLiteral: boolean };
/** `after`: so many minutes after its prayer's start. */
export type Cell = Printed | { after: number } | 'ditto' | 'unreadable' | undefined;

export type Line = {
  /** From 1. */
  number: number;
  /** As it was typed, where `text` has its ditto marks and decimal commas made plain. */
  raw: string;
  text: string;
  cells: Cell[];
  /** What it says beside its times. */
  rest: string;
};

/** No row of a table is longer, and a line of any length would be slow to read. */
export const LONGEST_LINE = 1000;

const CLOCK =
  /(?<!\d[.:]?|[£$€] ?\d?)(\d\d?)(?:[.h]|: ?| : )(\d\d)(?::(\d\d)(?:\.0+)?)?(?: ?([ap])\.? ?m\b\.?|([ap])\b| ?([صم])(?![ء-ۿ]))?(?!\d|[.:]\d)/;
const AFTER = /(?<![^\s,;|"])\+ ?(\d\d?)(?: ?min[a-z]*)?(?![\d:.])|\b(\d\d?) ?min[a-z]*\.? after\b/;
const CELL = new RegExp(`${CLOCK.source}|${AFTER.source}|〃`, 'gi');

const DITTO = /(^|[\t,;| ])(?:"{4}|"|''|”|“|„|-do-)(?=[\t,;| ]|$)/g;
const DECIMAL_COMMA = /([\t;]\d\d?),(?=\d\d(?:[\t;]|$))/g;
/** Bangladesh's official sheets print `5-16 মি.` */
const DASHED_TIME = /(\d)-(\d\d) ?মি(?:নিট|ঃ|[.:])?(?![\p{L}\p{M}])/gu;
const DOTTED_DATE = /(^|[^\d./:-])(\d\d?)\.(0[1-9]|1[0-2])(?!\.?\d|[/:])/;
const HIJRI_DATE = /\b(\d\d?[/.-]\d\d?[/.-]14\d\d|14\d\d[/.-]\d\d?[/.-]\d\d?)\b/g;
/** A spreadsheet's date can carry a midnight. */
const MIDNIGHT = /(\d{4}-\d\d-\d\d|\d[/.]\d{4})[ T]0?0:00(?::00)?(?:\.0+)?Z?/;
/** What a chat app puts before a copied message: when it was sent, and by whom. */
const SENDER =
  /^\[[\d/.:, APM]{10,26}\] [^:]{1,40}: |^[\d/.]{6,10}, [\d: APM]{4,8} - [^:]{1,40}: /i;

export const isPrinted = (cell: Cell): cell is Printed =>
  typeof cell === 'object' && 'minutes' in cell;
export const isAfter = (cell: Cell): cell is { after: number } =>
  typeof cell === 'object' && 'after' in cell;
export const hasDigit = (text: string): boolean => /\d/.test(text);

function cellOf(match: RegExpMatchArray): Cell {
  const [all, hour, minute, second = 0, latin, short, arabic, plus, after] = match;
  if (all === '〃') return 'ditto';
  if (!hour) return { after: Number(plus ?? after) };
  const half = Number(hour) > 12 ? undefined : (latin ?? short ?? arabic);
  if (Number(hour) > 24 || Number(minute) > 59) return 'unreadable';
  const hours = half ? (Number(hour) % 12) + (/[pم]/i.test(half) ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute) + Number(second) / 60;
  return { minutes, isLiteral: Boolean(half) || hours > 12 };
}

/** A text's times, and the pieces before, between and after them. */
export function cutAtTimes(text: string): { cells: Cell[]; pieces: string[] } {
  const cells: Cell[] = [];
  const pieces: string[] = [];
  let from = 0;
  CELL.lastIndex = 0;
  for (let match; (match = CELL.exec(text)); from = CELL.lastIndex) {
    cells.push(cellOf(match));
    pieces.push(text.slice(from, match.index));
  }
  return { cells, pieces: [...pieces, text.slice(from)] };
}

/** `08.02` is a date, and no time, when the rows count up before the dot or times have colons. */
function withDottedDates(lines: string[]): string[] {
  const dotted = lines.filter((line) => DOTTED_DATE.test(line));
  const days = dotted.map((line) => {
    const [, , day, month] = DOTTED_DATE.exec(line) ?? [];
    return Number(month) * 100 + Number(day);
  });
  const isNext = (day: number, last = NaN): boolean =>
    day === last + 1 || (day % 100 === 1 && last % 100 >= 28);
  const steps = days.filter((day, at) => isNext(day, days[at - 1])).length;
  const areDates =
    (steps > 0 && steps * 2 >= days.length) ||
    (dotted.length === 1 && /^\D*\d\d?\.\d\d\D.*\d:\d\d/.test(dotted[0] as string));
  return areDates ? lines.map((line) => line.replace(DOTTED_DATE, '$1$2/$3')) : lines;
}

export const splitLines = (source: string): string[] => source.split(/\r\n?|\n/);

export function linesOf(source: string): Line[] {
  // Normalising a long run of accents takes time by its square.
  const plain = source.replace(/(\p{M}{4})\p{M}+/gu, '$1').normalize('NFKC');
  const raws = splitLines(
    plainDigits(plain)
      .replace(/\p{Cf}/gu, '')
      .replaceAll('٫', '.'),
  ).map((line) => line.slice(0, LONGEST_LINE + 1));
  const texts = raws.map((line) =>
    line
      .replace(SENDER, '')
      .replace(HIJRI_DATE, ' ')
      .replace(MIDNIGHT, '$1')
      .replace(DASHED_TIME, '$1:$2')
      .replace(DITTO, '$1〃')
      .replace(DECIMAL_COMMA, '$1.'),
  );
  return withDottedDates(texts).flatMap((text, at): Line | [] => {
    if (!/[^\s,;|]/.test(text)) return [];
    const { cells, pieces } = cutAtTimes(text);
    return { number: at + 1, raw: raws[at] as string, text, cells, rest: pieces.join(' ') };
  });
}

/** Minutes between two printed times, whichever half of the day each is in. */
export function clockGap(a: Printed, b: Printed, shift = 0): number {
  const gap = Math.abs(a.minutes - b.minutes - shift) % 720;
  return Math.min(gap, 720 - gap);
}
