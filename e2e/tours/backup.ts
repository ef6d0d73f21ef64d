import { backupOf } from '../../tests/support/backups';
import { LAHORE, TORONTO } from '../../tests/support/places';
import { storedRecords } from '../../tests/support/storedRecords';
import { chooseBackup } from '../support/backupFiles';

const stored = storedRecords({ places: [LAHORE, TORONTO] });
const taps = ['open-settings', 'open-backup'];
const file = backupOf(storedRecords({ settings: { searchUrl: 'https://search.example' } }));

export const BACKUP_TOUR = {
  backup: { stored, taps, shows: 'backup-save' },
  'backup-preview': {
    stored,
    taps,
    prepare: (given) => chooseBackup(given, file),
    shows: 'backup-addresses',
  },
  'backup-refused': {
    stored,
    taps,
    prepare: (given) => chooseBackup(given, file.slice(0, 99)),
    shows: 'backup-problem',
  },
  'backup-restored': {
    taps: ['open-backup'],
    prepare: (given) => chooseBackup(given, file).then(() => given.app.tap('confirm')),
    shows: 'backup-restored',
  },
  'place-deleted': {
    stored,
    taps: ['today-place', 'edit-place', 'delete-place', 'confirm'],
    shows: 'undo',
    raisesMessage: true,
  },
};
