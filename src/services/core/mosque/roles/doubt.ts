// Evidence is counted as doubt in a column's role. The doubts of a whole reading add up.
import type { Column } from '../../times/tableDay';
import type { Calculation } from '../../times/types';
import type { Sheet } from '../sheet/sheet';
import type { Subject } from '../sheet/words';
import type { Role } from './roles';
import type { Sample } from './samples';

export const DOUBT = { least: 0.5, slight: 0.75, some: 1.5, much: 2.5, heavy: 4, contrary: 8 };
/** A reading must beat its rivals by this, or the user is asked. */
export const CLEAR = 2;

/** A role, or an Asr or a Maghrib that only the sun shows to be another school's. */
export type Claim = Role | 'otherAsr' | 'otherMaghrib';
export type Doubts = Map<Claim, number>;

export type Evidence = { sheet: Sheet; samples: Sample[]; calculation: Calculation };

export const START_OF: Record<Subject, Column | undefined> = {
  sehri: 'sehriEnd',
  imsak: 'sehriEnd',
  fajr: 'fajr',
  sunrise: 'sunrise',
  dhuhr: 'dhuhr',
  asr: 'asr',
  maghrib: 'maghrib',
  iftar: 'maghrib',
  sunset: 'maghrib',
  isha: 'isha',
  other: undefined,
};
