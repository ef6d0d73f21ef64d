import { settings } from '../storage/records/settings';

/** Says how long this Ramadan is, whatever the calendar forecasts. Undefined takes that back. */
export function setRamadanLength(year: number, days: 29 | 30 | undefined): void {
  const holding = (years: number[], holds: boolean): number[] => [
    ...years.filter((other) => other !== year),
    ...(holds ? [year] : []),
  ];
  settings.update((chosen) => ({
    ...chosen,
    shortRamadans: holding(chosen.shortRamadans, days === 29),
    longRamadans: holding(chosen.longRamadans, days === 30),
  }));
}
