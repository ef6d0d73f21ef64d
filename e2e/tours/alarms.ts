import { hadith, manyCustom, sehri } from '../../tests/support/storedAlarms';
import { EVERY_ALARM, storedAlarms, storedRecords } from '../../tests/support/storedRecords';

const stored = storedRecords({ ...EVERY_ALARM, settings: { clock24: false } });

export const ALARMS_TOUR = {
  alarms: { stored, taps: ['open-alarms'], shows: 'sehri-switch' },
  'alarms-refused': { stored, refused: true, taps: ['open-alarms'], shows: 'obstacle-denied' },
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
