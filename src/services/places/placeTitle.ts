import { isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import type { Place } from '../storage/records/places';

/** A place's name, with the nearest town beside one that is only coordinates. */
export function placeTitle({ name, near }: Pick<Place, 'name' | 'near'>): string {
  return near ? strings().location.near(isolate(name), isolate(near)) : isolate(name);
}
