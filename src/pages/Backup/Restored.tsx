import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { useStrings } from '../../contexts/language';
import { keepRestore } from '../../services/backup/restore';
import { useSavedAt } from './useSavedAt';

export function Restored({
  savedAt,
  onUndo,
}: {
  savedAt: string;
  onUndo: () => void;
}): ReactElement {
  const t = useStrings();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Banner
        tone="info"
        title={t.backup.restored}
        message={t.backup.restoredFrom(useSavedAt(savedAt))}
        action={{ label: t.undo, onPress: () => setIsAsking(true) }}
        dismiss={{ label: t.backup.keep, onPress: keepRestore }}
        testID="backup-restored"
      />
      {isAsking && (
        <ConfirmSheet
          title={t.backup.undoTitle}
          message={t.backup.undoBody}
          confirmLabel={t.undo}
          onConfirm={onUndo}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
