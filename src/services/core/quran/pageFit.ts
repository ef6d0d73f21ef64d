// Fits a printed page to a screen. The print fills each line by stretching its letters, which a font
// cannot do, so here the gaps between words stretch, and the few widest lines are narrowed.
import type { Heading, PrintedLine } from './printedPage';
import type { Print } from './prints';

const LINES_ON_A_PAGE = 15;
/** The first two pages have eight short lines, all centred. */
const OPENING_LINES = 8;

// All of these are in ems.
/** Three pages in four fit this width, and so share one size. */
const USUAL_MEASURE: Record<Print, number> = { madinah: 17.5, indopak: 19.2 };
const OPENING_MEASURE = 14;
const LEAST_GAP = 0.2;
const CENTRED_GAP = 0.35;
const MARGIN = 0.45;
const LEAST_PITCH = 1.85;
const OPENING_PITCH = 2.3;
/** How far the highest and lowest marks reach from a line's middle. */
const REACH = 1.5;

const LEAST_SQUEEZE = 0.9;
/** On a wide screen, a line spreads to no more than this many times its measure. */
const MOST_SPREAD = 1.15;
/** A line that fills less of the measure than this is centred. */
const SHORT = { endingSurah: 0.75, other: 0.54 };
/** Rather than be set smaller than this, a page on a low screen scrolls. */
const LEAST_FONT_SIZE = 13;

export type Size = { width: number; height: number };

export type PageFit = {
  fontSize: number;
  lineHeight: number;
  /** A line's width, with its margins. */
  width: number;
  isOpening: boolean;
};

export type LineFit = {
  /** The width at which it is laid out, and by how much it is then narrowed. */
  width: number;
  scaleX: number;
  /** Outside the first and last words' boxes, and between two boxes. */
  inset: number;
  gap: number;
};

const wordCount = ({ runs }: PrintedLine): number =>
  runs.reduce((count, { words }) => count + words.length, 0);

const tightWidth = (line: PrintedLine): number => line.ems + (wordCount(line) - 1) * LEAST_GAP;

/** The room that the first line's marks need above it, and the last line's below. */
export function overhang({
  fontSize,
  lineHeight,
}: Pick<PageFit, 'fontSize' | 'lineHeight'>): number {
  return Math.max(0, REACH * fontSize - lineHeight / 2);
}

export function fitPage(print: Print, lines: (Heading | PrintedLine)[], area: Size): PageFit {
  const isOpening = lines.length === OPENING_LINES;
  const widest = Math.max(...lines.map((line) => (line.kind === 'line' ? tightWidth(line) : 0)));
  const measure = isOpening
    ? Math.max(OPENING_MEASURE, widest)
    : Math.max(USUAL_MEASURE[print], widest * LEAST_SQUEEZE);
  const [rows, pitch] = isOpening ? [OPENING_LINES, OPENING_PITCH] : [LINES_ON_A_PAGE, LEAST_PITCH];

  const byWidth = area.width / (measure + 2 * MARGIN);
  const byHeight = area.height / ((rows - 1) * pitch + 2 * REACH);
  const fontSize = Math.min(byWidth, Math.max(byHeight, LEAST_FONT_SIZE));
  const spread = Math.min(area.height / rows, (area.height - 2 * REACH * fontSize) / (rows - 1));
  return {
    fontSize,
    lineHeight: Math.max(fontSize * pitch, isOpening ? 0 : spread),
    width: Math.min(area.width, fontSize * (measure * MOST_SPREAD + 2 * MARGIN)),
    isOpening,
  };
}

export function fitLine(line: PrintedLine, { fontSize, width, isOpening }: PageFit): LineFit {
  const measure = width / fontSize - 2 * MARGIN;
  const [gaps, tight] = [wordCount(line) - 1, tightWidth(line)];
  const isShort = tight < measure * (line.endsSurah ? SHORT.endingSurah : SHORT.other);
  const most = isOpening || isShort || gaps === 0 ? CENTRED_GAP : Infinity;
  const between = Math.max(LEAST_GAP, Math.min(most, (measure - line.ems) / gaps));
  const whole = Math.max(measure, tight) + 2 * MARGIN;
  // Android cuts a letter off at its box's edge, so each word's box takes in some of the gap.
  const padding = Math.min(between / 2, MARGIN);
  return {
    width: whole * fontSize,
    scaleX: (measure + 2 * MARGIN) / whole,
    inset: ((whole - line.ems - gaps * between) / 2 - padding) * fontSize,
    gap: (between - 2 * padding) * fontSize,
  };
}
