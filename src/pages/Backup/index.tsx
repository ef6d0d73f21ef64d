import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useRecord, useSetting } from '../../contexts/records';
import { problemText } from '../../services/backup/backupText';
import { chooseBackup } from '../../services/backup/chooseBackup';
import type { Backup, BackupProblem } from '../../services/backup/chooseBackup';
import { keepRestores, restore, undoRestore } from '../../services/backup/restore';
import { linkTo, openLink } from '../../services/navigation/links';
import { restores } from '../../services/storage/records/restores';
import { Preview } from './Preview';
import { Restored } from './Restored';
import { Saving } from './Saving';

type Step = Backup | BackupProblem | 'busy' | undefined;

export function BackupPage(): ReactElement {
  const t = useStrings();
  const isSetUp = useSetting('onboarded');
  const [latest] = useRecord(restores);
  // On a new phone, an Undo that was found weeks later would erase everything.
  useEffect(() => () => void keepRestores(({ wasEmpty }) => wasEmpty), []);
  const [step, setStep] = useState<Step>();
  const result = step === 'busy' ? undefined : step;

  const choose = async (): Promise<void> => {
    setStep('busy');
    setStep(await chooseBackup());
  };
  const write = (change: () => Promise<void>): void => {
    setStep('busy');
    change().then(
      () => setStep(undefined),
      () => setStep({ cause: 'noRoom' }),
    );
  };

  const problem = result && 'cause' in result && (
    <Banner title={t.backup.unchanged} message={problemText(result)} testID="backup-problem" />
  );
  const done = latest && (
    <Button label={t.done} onPress={() => openLink(linkTo('Today'))} testID="backup-done" />
  );
  return (
    <Screen title={t.backup.title} footer={problem || done}>
      {latest && (
        <>
          <Restored restore={latest} onUndo={() => write(undoRestore)} />
          <ObstacleBanners />
        </>
      )}
      {isSetUp && <Saving />}
      <Card padded>
        <Text>{t.backup.restoreIntro}</Text>
        <Button
          kind={isSetUp ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={t.backup.restore}
          busy={step === 'busy'}
          onPress={choose}
          testID="backup-restore"
        />
      </Card>
      {result && 'values' in result && (
        <Preview
          backup={result}
          onConfirm={() => write(() => restore(result))}
          onClose={() => setStep(undefined)}
        />
      )}
    </Screen>
  );
}
