import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { useStrings } from '../../contexts/language';
import { keepRestores } from '../../services/backup/restore';
import { present } from '../../services/i18n/present';
import type { Restore } from '../../services/storage/records/restores';
import { useSavedAt } from './useSavedAt';

type Props = { restore: Restore; onUndo: () => void };

export function Restored({ restore: { savedAt, wasEmpty }, onUndo }: Props): ReactElement {
  const t = useStrings();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Banner
        tone="info"
        title={t.backup.restored}
        message={present(
          t.backup.restoredFrom(useSavedAt(savedAt)),
          !wasEmpty && t.backup.beforeIsKept,
        ).join(' ')}
        action={{ label: t.undo, onPress: () => setIsAsking(true) }}
        dismiss={{ label: t.backup.keep, onPress: () => keepRestores(() => true) }}
        testID="backup-restored"
      />
      {isAsking && (
        <ConfirmSheet
          title={t.backup.undoTitle}
          message={wasEmpty ? t.backup.undoEmpties : t.backup.undoBody}
          confirmLabel={t.undo}
          onConfirm={onUndo}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
