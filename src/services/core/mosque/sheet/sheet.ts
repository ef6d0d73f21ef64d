// A sheet as rows and columns, whatever its layout was.
import type { Cell, Line } from './cells';
import type { Heading, Kind } from './heading';
import type { Tag } from './words';

export type Row = {
  line: number;
  cells: Cell[];
  /** What it says beside its times, where its date is. */
  rest: string;
  /** From a column that counts the fasts. */
  fast?: number;
  /** Its times could not be put under their columns. */
  isRagged?: boolean;
};

export type Layout = {
  rows: Row[];
  /** By column, where they could be lined up. */
  headings: Heading[];
  /** The words of headings that could not. */
  looseTags: Tag[];
  /** Lines that are no part of a row or a heading. */
  others: Line[];
};

export type Sheet = Pick<Layout, 'rows' | 'headings' | 'looseTags'> & {
  /** Every line but the rows. A month may be named in any of them. */
  titles: Line[];
  /** The lines that have a time and were not read. */
  asides: number[];
  /** Whether a title says that the times are congregations', or only hints at it. */
  titleKind?: Extract<Kind, 'congregation'> | 'hint';
  isRightToLeft: boolean;
};

/** The columns that hold times, or are headed as if they did and hold something. */
export function timedColumns(rows: Row[], headings: Heading[] = []): number[] {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  return [...Array(width).keys()].filter((at) => {
    const { subject = 'other' } = headings[at] ?? {};
    return rows.some(
      ({ cells }) => typeof cells[at] === 'object' || (cells[at] && subject !== 'other'),
    );
  });
}
