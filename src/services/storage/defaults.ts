import { byPrayer } from '../core/prayers';
import { DEFAULT_SEARCH_URL } from './schemas';
import type { Records } from './schemas';

export function defaultRecords(): Records {
  return {
    settings: {
      method: 'MWL',
      methodChosen: false,
      asrSchool: 'standard',
      highLatRule: 'angle',
      hijriAdjust: 0,
      shortRamadans: [],
      clock24: false,
      azanSound: 'full',
      searchUrl: DEFAULT_SEARCH_URL,
      onboarded: false,
    },
    places: [],
    offsets: byPrayer(() => 0),
    bells: byPrayer(() => 'off'),
    alarms: {
      sehriEnabled: false,
      sehriMinutesBefore: 30,
      sehriOnlyInRamadan: false,
      iftarEnabled: false,
    },
  };
}
