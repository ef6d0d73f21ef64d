import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { ShareBanner } from '../../components/plain/ShareBanner';
import { Text } from '../../components/plain/Text';
import { useToday } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { saveBackup } from '../../services/backup/saveBackup';
import type { FileOutcome } from '../../services/device/sharing/shareTypes';
import { askForLastingStorage } from '../../services/device/storage/lastingStorage';
import { fastDays } from '../../services/storage/records/fasts';

export function Saving(): ReactElement {
  const t = useStrings();
  const hasMarks = useSelected(fastDays, (marks) => Object.keys(marks).length > 0);
  const today = useToday();
  const mayBeCleared = useLoaded(askForLastingStorage).value === false;
  const [outcome, setOutcome] = useState<FileOutcome | 'busy'>();
  const save = async (): Promise<void> => {
    setOutcome('busy');
    setOutcome(await saveBackup(today));
  };
  return (
    <Card padded>
      <Text>{t.backup.saveIntro}</Text>
      <Text variant="caption" color="muted" testID="backup-privacy">
        {hasMarks ? `${t.backup.privacy} ${t.fasts.inBackup}` : t.backup.privacy}
      </Text>
      <Button
        icon="download-outline"
        label={t.backup.save}
        busy={outcome === 'busy'}
        onPress={save}
        testID="backup-save"
      />
      {outcome !== 'busy' && <ShareBanner outcome={outcome} words={t.backup} />}
      {mayBeCleared && (
        <Text variant="caption" color="muted" testID="backup-evictable">
          {t.backup.mayBeCleared}
        </Text>
      )}
    </Card>
  );
}
