import { useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { IconButton } from '../../components/plain/IconButton';
import { useStrings } from '../../contexts/language';
import { restart, undoIn } from '../../services/library/tasbeeh/sitting';
import type { Session } from '../../services/library/tasbeeh/sitting';

type Props = { session: Session; counts: number[]; at: number };

export function Corrections({ session, counts, at }: Props): ReactElement {
  const t = useStrings();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t.adhkar.undo}
        disabled={!counts.slice(0, at + 1).some(Boolean)}
        onPress={() => undoIn(session)}
        testID="adhkar-undo"
      />
      <IconButton
        icon="refresh-outline"
        label={t.adhkar.restart}
        disabled={at === 0 && !counts.some(Boolean)}
        onPress={() => setIsAsking(true)}
        testID="adhkar-restart"
      />
      {isAsking && (
        <ConfirmSheet
          title={t.adhkar.restartTitle}
          message={t.adhkar.restartMessage}
          confirmLabel={t.adhkar.restart}
          onConfirm={() => restart(session)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
