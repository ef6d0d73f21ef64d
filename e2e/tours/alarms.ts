import { EVERY_ALARM, storedRecords } from '../../tests/support/storedRecords';

const stored = storedRecords({ ...EVERY_ALARM, settings: { clock24: false } });

export const ALARMS_TOUR = {
  alarms: { stored, taps: ['open-alarms'], shows: 'sehri-switch' },
  'alarms-refused': { stored, refused: true, taps: ['open-alarms'], shows: 'obstacle-denied' },
  pending: { stored, taps: ['open-alarms', 'open-pending'], shows: /^pending-sehri/ },
};
