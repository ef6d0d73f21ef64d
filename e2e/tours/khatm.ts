import { khatmRecords } from '../../tests/support/khatmRecords';
import { quranUser } from '../../tests/support/quranRecords';

const reader = quranUser({ at: ['18:10', '4:24'] });
const stored = { ...reader, ...khatmRecords({ finished: 2 }) };

export const KHATM_TOUR = {
  'library-khatm': { stored, taps: ['tab-library'], shows: 'continue-khatm' },
  khatm: { stored, taps: ['tab-library', 'open-khatm', 'khatm-switch'], shows: 'khatm-time' },
  'khatm-finished': {
    stored,
    taps: ['tab-library', 'open-khatm', 'finish-khatm'],
    shows: 'start-khatm',
    raisesMessage: true,
  },
  'edit-khatm': {
    stored: reader,
    taps: ['tab-library', 'open-khatm', 'start-khatm', 'khatm-unit-ayah', 'khatm-goal-date'],
    shows: 'khatm-date',
  },
  'khatm-reader': { stored, taps: ['tab-library', 'continue-khatm'], shows: 'ayah-4-24' },
};
