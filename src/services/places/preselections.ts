// The first place sets what belongs to the person, but for what they have already chosen.
import { calendarFor, defaultsFor } from '../core/times/defaultsFor';
import { mealWordIn } from '../i18n/mealWord';
import { setFields } from '../storage/record';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import type { Settings } from '../storage/records/settings';

type Preselections = Pick<Settings, 'asrSchool' | 'calendar' | 'mealWord'>;

function preselectionsOf(place: Place | undefined): Preselections {
  if (!place) return { asrSchool: 'standard', calendar: 'tabular', mealWord: 'sehri' };
  return {
    asrSchool: defaultsFor(place).asrSchool,
    calendar: calendarFor(place),
    mealWord: mealWordIn(place.country),
  };
}

export function preselectFor(place: Place | undefined, previous: Place | undefined): void {
  const now = settings.get();
  if (now.methodChosen) return;
  const [before, after] = [preselectionsOf(previous), preselectionsOf(place)];
  const unlessChosen = <Key extends keyof Preselections>(key: Key): Preselections[Key] =>
    (now[key] === before[key] ? after : now)[key];
  setFields(settings, {
    method: place?.method ?? 'MWL',
    methodChosen: now.onboarded && place !== undefined,
    asrSchool: unlessChosen('asrSchool'),
    calendar: unlessChosen('calendar'),
    mealWord: unlessChosen('mealWord'),
  });
}
