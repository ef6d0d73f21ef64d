import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KhatmCard } from '../../components/connected/KhatmCard';
import { ReadingReminder } from '../../components/connected/ReadingReminder';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { finishWithUndo } from '../../contexts/khatm';
import type { KhatmToday } from '../../contexts/khatm';
import { useStrings } from '../../contexts/language';
import { offerUndo } from '../../contexts/undoOffer';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { formatDayAndYear } from '../../services/i18n/format';
import { KHATM_REMINDER, deleteKhatm } from '../../services/library/khatm/khatm';

type Props = { outline: PrintedOutline; khatm: KhatmToday };

export function UnderWay({ outline, khatm }: Props): ReactElement {
  const { khatm: words } = useStrings();
  const navigation = useNavigation();
  const edit = (): void => navigation.navigate('EditKhatm');
  return (
    <>
      <KhatmCard outline={outline} khatm={khatm} />
      <Card>
        <Row
          title={words.setByHand}
          detail={words.setByHandDetail}
          onPress={edit}
          testID="khatm-set-position"
        />
        <Row
          title={words.finishBy}
          detail={formatDayAndYear(khatm.lastDay)}
          onPress={edit}
          testID="khatm-last-day"
        />
        <ReadingReminder alarm={KHATM_REMINDER} title={words.reminder} />
      </Card>
      <Note>{`${words.prints[outline.print]} ${words.spread}`}</Note>
      <Button
        kind="secondary"
        label={words.finish}
        onPress={finishWithUndo}
        testID="finish-khatm"
      />
      <Button
        kind="danger"
        icon="trash-outline"
        label={words.delete}
        onPress={() => offerUndo({ message: words.deleted, undo: deleteKhatm() })}
        testID="delete-khatm"
      />
    </>
  );
}
