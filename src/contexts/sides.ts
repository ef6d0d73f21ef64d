import { useCallback } from 'react';
import type { Point } from '../services/core/basics/geography';
import { formatTime, formatZone } from '../services/i18n/format';
import { present } from '../services/i18n/present';
import { sidesOfPoint } from '../services/places/surroundings';
import type { Sides, Surroundings } from '../services/places/surroundings';
import { countryName, loadTowns } from '../services/places/towns/gazetteer';
import { useMinute } from './clock';
import { useStrings } from './language';
import { useSetting } from './records';
import { useLoaded } from './useLoaded';

/** The countries and clocks that a typed position may be in. Undefined while the borders load. */
export function useSides({ lat, lon }: Point): Sides | undefined {
  return useLoaded(useCallback(() => sidesOfPoint({ lat, lon }), [lat, lon])).value;
}

type SideText = { country?: string; clock: string; line: string };

/** Names a side's country and its clock, by which a user can tell that it is the wrong one. */
export function useSideText(): (side: Surroundings) => SideText {
  const t = useStrings();
  const table = useLoaded(loadTowns).value;
  const clock24 = useSetting('clock24');
  const now = useMinute();
  return ({ country: code, timezone }) => {
    const country = table && countryName(table, code);
    const clock = t.location.clockNow(
      formatZone(timezone, now),
      formatTime(now, timezone, clock24),
    );
    return { country, clock, line: t.facts(present(country, clock)) };
  };
}
