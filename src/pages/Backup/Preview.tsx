import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Fact } from '../../components/plain/Fact';
import { Sheet } from '../../components/plain/Sheet';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { addressChangesIn, placesIn, recordsIn } from '../../services/backup/backupText';
import type { Backup } from '../../services/backup/chooseBackup';
import { useSavedAt } from './useSavedAt';

type Props = { backup: Backup; onConfirm: () => void; onClose: () => void };

export function Preview({ backup, onConfirm, onClose }: Props): ReactElement {
  const t = useStrings();
  const addresses = addressChangesIn(backup);
  return (
    <Sheet title={t.backup.confirmTitle} onClose={onClose}>
      {addresses.length > 0 && (
        <Banner
          title={t.backup.changesAddress}
          message={addresses.join('\n')}
          testID="backup-addresses"
        />
      )}
      <Card>
        <Fact label={t.backup.savedAt} testID="backup-date">
          {useSavedAt(backup.savedAt)}
        </Fact>
        <Fact label={t.backup.places} verbatim testID="backup-places">
          {placesIn(backup)}
        </Fact>
        <Fact label={t.backup.alsoHolds} testID="backup-holds">
          {recordsIn(backup)}
        </Fact>
      </Card>
      {useSetting('onboarded') && <Text color="muted">{t.backup.replaces}</Text>}
      <Button label={t.backup.confirm} onPress={onConfirm} testID="confirm" />
      <Button kind="plain" label={t.cancel} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
