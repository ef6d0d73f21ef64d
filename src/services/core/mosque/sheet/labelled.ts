// A message in which each time has its name beside it. A day may take several lines.
import { cutAtTimes, hasDigit } from './cells';
import type { Cell, Line } from './cells';
import { headingOf } from './heading';
import type { Heading } from './heading';
import type { Layout, Row } from './sheet';
import { stackedNames } from './stackedNames';
import { hasDate, isSubject, tagsIn } from './words';

/** The line that dates a day, and all of its lines. */
type Day = { dated: Line; lines: Line[] };
type Item = { heading: Heading; cell: Cell };

/** What follows a time and is still about it: "5:24 (Jafria)", or "6:00 jamaat,". */
const AFTERWORD = /^\s*\([^)]*\)|^[^,;|]*[,;|]/;

const FRIDAY = /^jum[mu]*['’]?a+h?$/i;

const isTimed = ({ cells }: Line): boolean => cells.length > 0;
const isNamed = (text = ''): boolean => /\p{L}/u.test(text) && tagsIn(text).some(isSubject);

/** Whether the times of most of these lines stand apart from their dates. */
const areSpread = (timed: Line[]): boolean =>
  timed.filter(({ rest }) => !hasDigit(rest)).length * 2 >= timed.length;

export function isLabelled(lines: Line[], typical: Line): boolean {
  // A row of a table that has lost its date is no part of the day above it.
  const isOfTable = typical.cells.length > 3 && !/\p{L}/u.test(typical.rest);
  const hasDateLines = (): boolean => lines.some((line) => !isTimed(line) && hasDate(line.rest));
  if (areSpread(lines.filter(isTimed)) && !isOfTable && hasDateLines()) return true;
  const { pieces } = cutAtTimes(typical.text);
  const between = pieces.slice(1, -1);
  const worded = between.filter((piece) => /[\p{L}\p{M}]{3}/u.test(piece));
  return (
    pieces.filter(isNamed).length * 2 > typical.cells.length ||
    (worded.length === between.length &&
      (between.length > 1 || (between.length > 0 && pieces.some(isNamed))))
  );
}

/** The label without the date, the weekday or the marks before it. */
function labelIn(piece: string): string {
  const words = piece.split(/[^\p{L}\p{M}\p{N}'’/]+/u).filter(Boolean);
  // In "12 Feb Jummah Sehri 5:27" it is the weekday.
  const isFriday = (word: string): boolean =>
    FRIDAY.test(word) && isNamed(words[words.indexOf(word) + 1]);
  const isOfDate = (word: string): boolean =>
    hasDigit(word) || isFriday(word) || tagsIn(word).every((tag) => tag === 'date');
  const after = words.slice(words.map(isOfDate).lastIndexOf(true) + 1);
  return (after.length > 0 ? after : words.filter((word) => !isOfDate(word))).join(' ');
}

function labelsIn({ text }: Line): string[] {
  const { pieces } = cutAtTimes(text);
  if (!isNamed(pieces[0]) && isNamed(pieces.at(-1))) return pieces.slice(1).map(labelIn);
  const afterwords = pieces.map((piece, at) => {
    const words = at === pieces.length - 1 ? piece : (AFTERWORD.exec(piece)?.[0] ?? '');
    const { subject, kind, school } = headingOf(at > 0 ? words : '');
    return !subject && (kind ?? school) ? words : '';
  });
  return pieces.slice(0, -1).map((piece, at) => {
    const [before = '', after = ''] = afterwords.slice(at);
    return `${labelIn(piece.slice(before.length))} ${labelIn(after)}`.trim();
  });
}

function daysIn(lines: Line[]): Day[] {
  const timed = lines.filter(isTimed);
  if (!areSpread(timed))
    return timed
      .filter(({ rest }) => hasDigit(rest))
      .map((line) => ({ dated: line, lines: [line] }));
  const ends = lines.filter((line) => (isNamed(line.rest) && isTimed(line)) || hasDate(line.rest));
  const [first, last] = [ends[0], ends.at(-1)];
  if (first && last && !hasDate(first.rest) && !isTimed(last))
    // Each date stands under its times.
    return daysFrom([...lines].reverse())
      .map((day) => ({ ...day, lines: day.lines.reverse() }))
      .reverse();
  return daysFrom(lines);
}

/** Each date with the lines that follow it. */
function daysFrom(lines: Line[]): Day[] {
  const days: Day[] = [];
  for (const line of lines) {
    const day = days.at(-1);
    // "1 Ramadan" under "8 Feb" begins no new day.
    const isNew = hasDate(line.rest) || !day || day.lines.some(isTimed) || !hasDate(day.dated.rest);
    if (hasDigit(line.rest) && (!isTimed(line) || hasDate(line.rest)) && isNew)
      days.push({ dated: line, lines: [] });
    days.at(-1)?.lines.push(line);
  }
  return days.filter((day) => day.lines.some(isTimed));
}

/** A day's times by their lines. A school, or a line that says "Jamaat", holds for what follows. */
function itemsOf(day: Day, headingFor: (label: string) => Heading): [Line, Item[]][] {
  let group = headingFor('');
  const stacked = stackedNames(day.lines);
  const nameLines = new Set([...stacked.values()].flat());
  return day.lines.flatMap((line): [Line, Item[]][] => {
    if (nameLines.has(line)) return [[line, []]];
    if (!isTimed(line)) {
      const heading = headingFor(labelIn(line.text));
      if (!heading.subject && (heading.kind ?? heading.school)) group = heading;
      return [];
    }
    let last = headingFor('');
    const items = labelsIn(line).map((label, at): Item => {
      const above = (at === 0 && stacked.get(line)?.map(({ text }) => labelIn(text))) || [];
      const own = headingFor([...above, label].join(' ').trim());
      last = {
        ...own,
        text: `${group.text} ${own.text}`.trim(),
        subject: own.subject ?? (own.school && last.subject),
        school:
          own.school ??
          (own.subject === 'asr' || last.subject === 'asr' ? undefined : last.school) ??
          group.school,
        groupKind: group.kind,
      };
      return { heading: last, cell: line.cells[at] };
    });
    // "Jumma 1:00 and 2:00"
    const isAside = items.every(
      ({ heading }, at) => (heading.subject ?? (at > 0 && 'other')) === 'other',
    );
    return isAside ? [] : [[line, items]];
  });
}

export function labelledLayout(lines: Line[]): Layout {
  const known = new Map<string, Heading>();
  const headingFor = (label: string): Heading =>
    known.get(label) ?? (known.set(label, headingOf(label)).get(label) as Heading);
  const days = daysIn(lines).map((day) => {
    const parts = itemsOf(day, headingFor);
    return {
      ...day,
      read: parts.map(([line]) => line),
      items: parts.flatMap(([, items]) => items),
    };
  });
  const counts = days.flatMap(({ items }) => items.length || []).sort((a, b) => a - b);
  const usual = counts[counts.length >> 1] ?? 0;
  // "Printed 6 February 2:30PM" is no day.
  const kept = days.filter(
    ({ items }) => items.some(({ heading }) => heading.subject) || items.length * 2 > usual,
  );

  const keys: string[] = [];
  const headings: Heading[] = [];
  const rows = kept.map(({ dated, items }): Row => {
    const cells: Cell[] = [];
    let before: Heading['subject'];
    for (const { heading, cell } of items) {
      // In "Fajr 5:34, Jamaat 5:50" the second time is known by the first.
      const { subject, kind, groupKind, school, text } = heading;
      let key = (subject ? [subject, kind, groupKind, school] : [before, text]).join();
      while (cells[keys.indexOf(key)]) key += '+';
      if (!keys.includes(key)) headings[keys.push(key) - 1] = heading;
      cells[keys.indexOf(key)] = cell;
      before = subject ?? before;
    }
    const [lead = ''] = cutAtTimes(dated.text).pieces;
    const rest = (hasDigit(lead) ? lead : dated.rest).replace(/sun\W*(rise|set)/i, '');
    return { line: dated.number, cells, rest };
  });

  // A table copied from a web page can come with a cell on each line, its headings first.
  const above = lines.filter((line) => line.number < (rows[0]?.line ?? 0) && isNamed(line.text));
  const isBare = headings.every(({ text }) => !text);
  const listed = isBare && above.length === headings.length && above.length > 1;
  const read = new Set(kept.flatMap((day) => [day.dated, ...day.read]));
  return {
    rows,
    headings: listed ? above.map(({ text }) => headingOf(text)) : headings,
    looseTags:
      isBare && !listed && above.length > 1 ? above.flatMap(({ text }) => tagsIn(text)) : [],
    others: lines.filter((line) => !read.has(line)),
  };
}
