import { LAHORE, LONDON, MAKKAH, inLahore } from '../../tests/support/places';
import { storedRecords } from '../../tests/support/storedRecords';
import { browserCompass } from '../support/compass';

const at = (...places) => storedRecords({ places, settings: { clock24: false } });
const noon = { stored: at(LAHORE), now: inLahore('2027-02-13 10:10') };

export const CALENDAR_TOUR = {
  qibla: {
    ...noon,
    async prepare({ app, page }) {
      const point = await browserCompass(page);
      await point(220);
      await app.tap('open-qibla');
    },
    shows: 'qibla-needle',
  },
  'qibla-elsewhere': { stored: at(LONDON), taps: ['open-qibla'], shows: 'no-compass' },
  'qibla-at-kaaba': { stored: at(MAKKAH), taps: ['open-qibla'], shows: 'at-kaaba' },
  calendar: { ...noon, taps: ['tab-calendar'], shows: 'month-grid' },
  'calendar-shia': { ...noon, taps: ['tab-calendar', 'shia-dates'], shows: 'event-night19' },
  'fuller-day': { ...noon, taps: ['tab-prayer-times', 'fuller-day'], shows: 'time-lastThird' },
  'night-alarm': {
    ...noon,
    taps: ['tab-prayer-times', 'fuller-day', 'alarm-at-lastThird'],
    shows: 'anchor-reckoning',
  },
  'event-night': { ...noon, taps: ['tab-calendar', 'day-27'], shows: 'event-card' },
  'event-day': { ...noon, taps: ['tab-calendar', 'event-eidAlFitr'], shows: 'event-card' },
};
