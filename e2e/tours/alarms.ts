import { MAKKAH, inLahore } from '../../tests/support/places';
import { hadith, manyCustom, sehri } from '../../tests/support/storedAlarms';
import { EVERY_ALARM, storedAlarms, storedRecords } from '../../tests/support/storedRecords';

const stored = storedRecords({ ...EVERY_ALARM, settings: { clock24: false } });

export const ALARMS_TOUR = {
  alarms: { stored, taps: ['open-alarms'], shows: 'sehri-switch' },
  'alarms-refused': { stored, refused: true, taps: ['open-alarms'], shows: 'obstacle-denied' },
  'quiet-sheet': { stored, taps: ['open-alarms', 'open-quiet'], shows: 'quiet-date' },
  'quiet-no-wake-up': {
    stored: storedAlarms(manyCustom(1)),
    taps: ['open-alarms', 'open-quiet'],
    shows: 'quiet-no-wake-up',
  },
  'quiet-today': {
    stored,
    taps: ['open-alarms', 'open-quiet', 'quiet-hours-8', 'back'],
    shows: 'quiet-resume',
  },
  'bell-vibration': {
    stored,
    taps: ['tab-prayer-times', 'row-asr', 'vibrate-asr'],
    shows: 'vibrate-asr',
  },
  'perhaps-a-fast': {
    stored: storedAlarms([sehri()], { settings: { calendar: 'ummAlQura', clock24: false } }),
    now: inLahore('2027-03-09 04:00'),
    shows: 'if-fasting',
  },
  'first-fast-set': {
    stored,
    now: inLahore('2027-02-06 14:00'),
    taps: ['first-fast-2027-02-09'],
    shows: 'first-fast-undo',
  },
  'calendar-offer': {
    stored: storedRecords({ places: [MAKKAH], settings: { hijriAdjust: 1 } }),
    shows: 'calendar-offer',
  },
  'adha-date': {
    stored,
    taps: ['tab-calendar', 'event-eidAlAdha', 'event-date-2027-05-16'],
    shows: 'event-date-undo',
  },
  'own-alarms': {
    stored: storedAlarms([sehri(), hadith(), ...manyCustom(2)]),
    taps: ['open-alarms', 'custom-switch'],
    shows: 'hadith-time',
  },
  'edit-alarm': {
    stored,
    taps: ['open-alarms', 'add-alarm', 'starter-cooking'],
    shows: 'alarm-next',
  },
  'event-reminders': {
    stored,
    taps: ['open-alarms', 'open-event-reminders', 'remind-lastTenNights'],
    shows: 'remind-days-lastTenNights',
  },
  pending: { stored, taps: ['open-alarms', 'open-pending'], shows: /^pending-sehri/ },
};
