// Reads a mosque's sheet. What its words, the sun and its patterns cannot settle is asked.
import type { CalendarDay } from '../basics/calendarDay';
import type { HijriOptions } from '../calendar/hijri';
import { ramadanFor } from '../fasts/ramadan';
import type { TableDays } from '../times/tableDay';
import type { Calculation, Site } from '../times/types';
import { ownRoles } from './monthCsv';
import { MAX_TABLE_BYTES, MAX_TABLE_DAYS } from './mosqueTable';
import { AS_PRINTED, LEFT_OUT, lineKey, readDays } from './readDays';
import type { DatedRow, Misprint, Omission } from './readDays';
import { assignRoles } from './roles/assignRoles';
import type { Assignment } from './roles/assignRoles';
import type { Evidence } from './roles/doubt';
import { OCCASIONAL, roleKey } from './roles/roles';
import type { Role } from './roles/roles';
import { doubtInDates, samplesOf } from './roles/samples';
import type { Cell } from './sheet/cells';
import { datingsOf } from './sheet/dates';
import type { Dating } from './sheet/dates';
import { MAX_COLUMNS, readSheet } from './sheet/readSheet';
import type { SheetProblem } from './sheet/readSheet';
import { timedColumns } from './sheet/sheet';
import type { Row, Sheet } from './sheet/sheet';
import { fitsWeekday, weekdaysOf } from './sheet/weekdays';

/** A column of times, as the sheet has it and as it is used. */
export type SheetColumn = {
  at: number;
  heading: string;
  /** Its first time, and the line that has it. */
  first: Cell;
  line: number;
  role: Role;
  namesSchool: boolean;
};

export type TableProblem =
  | SheetProblem
  | { kind: 'tooLarge' | 'noRoom' | 'notText' | 'noDates' }
  | { kind: 'badDate' | 'ragged'; line: number }
  | { kind: 'weekday' | 'twice'; line: number; date: CalendarDay }
  | (Misprint & { others: number })
  | { kind: 'whichDate'; line: number; key: string; options: CalendarDay[]; isGuess: boolean }
  | { kind: 'whichColumn'; line: number; key: string; options: Role[]; column: SheetColumn };

export type TableContext = {
  site: Site;
  calculation: Calculation;
  today: CalendarDay;
  /** Dates a sheet that only numbers the fasts. */
  calendar?: HijriOptions;
  /** By the `key` of an earlier problem, a `roleKey` or a `lineKey`. */
  answers?: Record<string, string>;
};

export type ReadTable = {
  days: TableDays;
  columns: SheetColumn[];
  omitted: Omission[];
  /** The lines that have a time and are not in the table. */
  unreadLines: number[];
};
export type Refusal = { problem: TableProblem; columns?: SheetColumn[] };

/** Under this key, AS_PRINTED lets the dates stand against the sheet's weekdays. */
export const WEEKDAYS_KEY = 'weekdays';

const TABULAR: HijriOptions = { hijriAdjust: 0, shortRamadans: [] };
/** A way of dating the rows that the sun doubts this much more than another is not offered. */
const DATING_DOUBT = 3;
const MOST_DATINGS = 6;

type Attempt = Dating & { rows: DatedRow[]; assignment: Assignment; doubt: number };

const ownRolesOf = ({ headings }: Sheet): Role[] => ownRoles(headings.map(({ text }) => text));

/** Our own CSV needs no guess. Nor does an occasional congregation, of which the sun says nothing. */
function assign(evidence: Evidence, given: Record<string, string> = {}): Assignment {
  const own = ownRolesOf(evidence.sheet)
    .map((role, at) => [roleKey(at + 1), role] as const)
    .filter(([, role]) => !Object.values(given).includes(role));
  const answers: Record<string, string> = { ...Object.fromEntries(own), ...given };
  const occasional = (answer?: string): Role | undefined =>
    OCCASIONAL.find((role) => role === answer);
  const others = Object.entries(answers).map(([key, answer]) => [
    key,
    occasional(answer) ? LEFT_OUT : answer,
  ]);
  const assignment = assignRoles(evidence, Object.fromEntries(others));
  const roles = [...assignment.roles].map(
    ([at, role]) => [at, occasional(answers[roleKey(at)]) ?? role] as const,
  );
  return { ...assignment, roles: new Map(roles) };
}

function attempt(sheet: Sheet, dating: Dating, context: TableContext): Attempt {
  const { site, calculation } = context;
  const rows = sheet.rows.flatMap((row, at) => {
    const date = dating.dates[at];
    return date && !row.isRagged ? { ...row, date } : [];
  });
  const samples = samplesOf(rows, site, calculation);
  const assignment = assign({ sheet, samples, calculation }, context.answers);
  const doubt = assignment.doubt + doubtInDates(samples, assignment.roles);
  return { ...dating, rows, assignment, doubt };
}

/** The one way to date the rows, or the question that tells the likely ones apart. */
function chooseDating(sheet: Sheet, context: TableContext): Attempt | TableProblem {
  const { today, calendar = TABULAR, answers = {} } = context;
  const all = datingsOf(sheet, today, ramadanFor(today, calendar).start);
  const at = Math.max(
    0,
    sheet.rows.findIndex((_, row) => all.some(({ dates }) => dates[row] !== all[0]?.dates[row])),
  );
  const chosen = all.find(({ dates }) => answers.date && dates[at] === answers.date);
  if (chosen) return attempt(sheet, chosen, context);

  // Roles that the user gives later must not move the dates.
  const unaided = all.length > 1 ? { ...context, answers: {} } : context;
  const attempts = all.map((dating) => attempt(sheet, dating, unaided));
  const least = Math.min(...attempts.map(({ doubt }) => doubt));
  // The day that the moon gives is the user's to say, though the sun may favour the one before.
  const [first] = attempts;
  const likely = attempts.filter(
    (each) => each.doubt < least + DATING_DOUBT || (each === first && each.isGuess),
  );
  const [only] = likely;
  if (!only) return { kind: 'noDates' };
  if (likely.length === 1 && !only.isGuess)
    return unaided === context ? only : attempt(sheet, only, context);
  const options = [...new Set(likely.flatMap(({ dates }) => dates[at] ?? []))];
  const { line } = sheet.rows[at] as Row;
  const isGuess = likely.some((each) => each.isGuess);
  return { kind: 'whichDate', line, key: 'date', options: options.slice(0, MOST_DATINGS), isGuess };
}

function columnsOf({ rows, headings }: Sheet, roles: Map<number, Role>): SheetColumn[] {
  return [...roles].map(([at, role]) => {
    const row = rows.find(({ cells }) => typeof cells[at] === 'object') ?? (rows[0] as Row);
    const first = row.cells[at];
    const { text = '', school } = headings[at] ?? {};
    return { at, heading: text, first, line: row.line, role, namesSchool: school !== undefined };
  });
}

function rowProblem(
  sheet: Sheet,
  { dates }: Dating,
  context: TableContext,
): TableProblem | undefined {
  const { answers = {} } = context;
  const weekdays = answers[WEEKDAYS_KEY] === AS_PRINTED ? [] : weekdaysOf(sheet.rows);
  const seen = new Set<CalendarDay>();
  for (const [at, { line, isRagged }] of sheet.rows.entries()) {
    const date = dates[at];
    if (answers[lineKey(line)] === LEFT_OUT) continue;
    if (!date) return { kind: 'badDate', line };
    if (isRagged) return { kind: 'ragged', line };
    if (!fitsWeekday(weekdays[at], date)) return { kind: 'weekday', line, date };
    if (seen.has(date)) return { kind: 'twice', line, date };
    seen.add(date);
  }
  return undefined;
}

/** With all that the review shows: each column's role, and whatever was left out. */
export function readTimetable(text: string, context: TableContext): ReadTable | Refusal {
  const { site, answers = {} } = context;
  if (text.length > MAX_TABLE_BYTES) return { problem: { kind: 'tooLarge' } };
  if (text.includes('\0')) return { problem: { kind: 'notText' } };
  const sheet = readSheet(text);
  if ('kind' in sheet) return { problem: sheet };
  const [firstRow] = sheet.rows;
  if (!firstRow) return { problem: { kind: 'noDates' } };
  if (sheet.rows.length > MAX_TABLE_DAYS) return { problem: { kind: 'tooManyDays' } };
  if (timedColumns(sheet.rows, sheet.headings).length > MAX_COLUMNS)
    return { problem: { kind: 'tooWide', line: firstRow.line } };

  const dated = chooseDating(sheet, context);
  if ('kind' in dated) return { problem: dated };
  const problem = rowProblem(sheet, dated, context);
  if (problem) return { problem };

  const { roles, question } = dated.assignment;
  const columns = columnsOf(sheet, roles);
  const column = columns.find(({ at }) => at === question?.at);
  if (question && column) {
    const [{ options, at }, { line }] = [question, column];
    return { problem: { kind: 'whichColumn', line, key: roleKey(at), options, column }, columns };
  }

  const isKept = ({ line }: Row): boolean => answers[lineKey(line)] !== LEFT_OUT;
  const own = ownRolesOf(sheet).length > 0 ? context.calculation : undefined;
  const read = readDays(dated.rows.filter(isKept), roles, site, answers, own);
  if ('misprints' in read) {
    const [first, ...others] = read.misprints as [Misprint];
    return { problem: { ...first, others: others.length }, columns };
  }
  const leftOut = sheet.rows.filter((row) => !isKept(row)).map(({ line }) => line);
  return { ...read, columns, unreadLines: [...sheet.asides, ...leftOut].sort((a, b) => a - b) };
}

export function parseTimetable(
  text: string,
  context: TableContext,
): { days: TableDays } | { problem: TableProblem } {
  const read = readTimetable(text, context);
  if ('problem' in read) return { problem: read.problem };
  const { days } = read;
  return Object.keys(days).length > 0 ? { days } : { problem: { kind: 'noTimes' } };
}
