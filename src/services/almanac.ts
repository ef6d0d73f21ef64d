// The one path from what is stored to a place's times and dates.
import type { Almanac } from './core/almanac';
import type { HijriOptions } from './core/hijri';
import { places } from './storage/records/places';
import type { Place } from './storage/records/places';
import { settings } from './storage/records/settings';

export type PlaceAlmanac = Almanac & { site: Place };

/** Every record that an almanac is made from. */
export const ALMANAC_RECORDS = [settings, places];

export function activePlace(): Place | undefined {
  return places.get().find((place) => place.isActive);
}

export function hijriOptions(): HijriOptions {
  const { hijriAdjust, shortRamadans, longRamadans, calendar } = settings.get();
  return { hijriAdjust, shortRamadans, longRamadans, calendar };
}

export function almanacOf(site: Place): PlaceAlmanac {
  const { asrSchool, highLatRule } = settings.get();
  const { method, ownAngles, imsak, offsets } = site;
  return {
    site,
    calculation: { method, ownAngles, imsak, offsets, asrSchool, highLatRule },
    calendar: hijriOptions(),
  };
}

let last: { sources: unknown[]; almanac?: PlaceAlmanac } = { sources: [] };

/** Undefined until a place is chosen. It is the same object until a record changes. */
export function activeAlmanac(): PlaceAlmanac | undefined {
  const sources = ALMANAC_RECORDS.map((record) => record.get());
  if (sources.some((source, index) => source !== last.sources[index])) {
    const place = activePlace();
    last = { sources, almanac: place && almanacOf(place) };
  }
  return last.almanac;
}

export function onAlmanacChange(listener: () => void): () => void {
  const stops = ALMANAC_RECORDS.map((record) => record.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}
