// The sun's path through one day. VSOP87 is exact but slow, so it is sampled every few days
// and a cubic through four samples stands for it in between.
import { RotateVector, Rotation_ECT_EQD, SiderealTime, SunPosition } from 'astronomy-engine';
import type { Vector } from 'astronomy-engine';
import { DAY } from '../basics/calendarDay';
import type { Instant } from '../basics/calendarDay';

const SAMPLE_DAYS = 8;
const J2000_DAY_NUMBER = 10957.5;

export type SolarDay = {
  noon: Instant;
  /** Milliseconds in which the sun's hour angle makes a full turn. */
  length: number;
  /** The sine of the declination `t` days after noon is `sinDec + t * (rate + t * curve)`. */
  sinDec: number;
  sinDecRate: number;
  sinDecCurve: number;
};

/** `equationOfTime` is in days, positive when the sun is ahead of the clock. */
type Sample = { sinDec: number; equationOfTime: number };
type Cubic = { c0: number; c1: number; c2: number; c3: number };
type Span = Record<keyof Sample, Cubic>;

const samples = new Map<number, Sample>();
const spans = new Map<number, Span>();

function sunVector(ut: number): Vector {
  const ecliptic = SunPosition(ut).vec;
  return RotateVector(Rotation_ECT_EQD(ecliptic.t), ecliptic);
}

/** Straight from the ephemeris, for when the cubic's error of an arcsecond would matter. */
export function exactSinDec(at: Instant): number {
  const sun = sunVector(at / DAY - J2000_DAY_NUMBER);
  return sun.z / sun.Length();
}

function sampleAt(index: number): Sample {
  let sample = samples.get(index);
  if (!sample) {
    const ut = index * SAMPLE_DAYS - J2000_DAY_NUMBER;
    const sun = sunVector(ut);
    // Samples fall at 00:00 UT, when the mean sun's hour angle is half a turn.
    const turns = SiderealTime(ut) / 24 - Math.atan2(sun.y, sun.x) / (2 * Math.PI) - 0.5;
    sample = { sinDec: sun.z / sun.Length(), equationOfTime: turns - Math.round(turns) };
    samples.set(index, sample);
  }
  return sample;
}

/** Lagrange's cubic through the samples at -1, 0, 1 and 2 steps from `index`. */
function cubicThrough(index: number, quantity: keyof Sample): Cubic {
  const before = sampleAt(index - 1)[quantity];
  const start = sampleAt(index)[quantity];
  const end = sampleAt(index + 1)[quantity];
  const after = sampleAt(index + 2)[quantity];
  const c2 = (before + end) / 2 - start;
  const c3 = (after - before) / 6 + (start - end) / 2;
  return { c0: start, c1: end - start - c2 - c3, c2, c3 };
}

function spanAt(index: number): Span {
  let span = spans.get(index);
  if (!span) {
    span = {
      sinDec: cubicThrough(index, 'sinDec'),
      equationOfTime: cubicThrough(index, 'equationOfTime'),
    };
    spans.set(index, span);
  }
  return span;
}

function valueOf(cubic: Cubic, x: number): number {
  return cubic.c0 + x * (cubic.c1 + x * (cubic.c2 + x * cubic.c3));
}

function dailyRateOf(cubic: Cubic, x: number): number {
  return (cubic.c1 + x * (2 * cubic.c2 + 3 * x * cubic.c3)) / SAMPLE_DAYS;
}

/** The day whose mean solar noon is at `meanNoon`. */
export function solarDay(meanNoon: Instant): SolarDay {
  const steps = meanNoon / DAY / SAMPLE_DAYS;
  const index = Math.floor(steps);
  const { sinDec, equationOfTime } = spanAt(index);
  const speed = 1 + dailyRateOf(equationOfTime, steps - index);
  const daysEarly = valueOf(equationOfTime, steps - index) / speed;
  const x = steps - index - daysEarly / SAMPLE_DAYS;
  return {
    noon: meanNoon - daysEarly * DAY,
    length: DAY / speed,
    sinDec: valueOf(sinDec, x),
    sinDecRate: dailyRateOf(sinDec, x),
    sinDecCurve: (sinDec.c2 + 3 * x * sinDec.c3) / SAMPLE_DAYS ** 2,
  };
}
