import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { isolate } from '../../services/i18n/format';
import { addDhikr, deleteDhikr, editDhikr } from '../../services/library/tasbeeh/ownDhikrs';
import type { DhikrFields } from '../../services/library/tasbeeh/ownDhikrs';
import { MAX_DHIKRS, dhikrs } from '../../services/storage/records/tasbeeh';
import type { OwnDhikr } from '../../services/storage/records/tasbeeh';
import { DhikrForm } from './DhikrForm';

function Adding(): ReactElement {
  const t = useStrings();
  const [isRefused, setIsRefused] = useState(false);
  const add = (fields: DhikrFields): boolean => {
    const isAdded = addDhikr(fields);
    setIsRefused(!isAdded);
    return isAdded;
  };
  return (
    <Screen title={t.tasbeeh.newTitle} body="form">
      <DhikrForm onSubmit={add} />
      {isRefused && <Banner message={t.tasbeeh.full(MAX_DHIKRS)} testID="dhikrs-full" />}
    </Screen>
  );
}

function Editing({ dhikr }: { dhikr: OwnDhikr }): ReactElement {
  const t = useStrings();
  const [isAsking, setIsAsking] = useState(false);
  const edit = (fields: DhikrFields): boolean => {
    editDhikr(dhikr.id, fields);
    return true;
  };
  return (
    <Screen title={t.tasbeeh.editTitle} body="form">
      <DhikrForm dhikr={dhikr} onSubmit={edit} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t.tasbeeh.delete}
        onPress={() => setIsAsking(true)}
        testID="dhikr-delete"
      />
      {isAsking && (
        <ConfirmSheet
          title={t.tasbeeh.deleteTitle(isolate(dhikr.name))}
          message={t.tasbeeh.deleteMessage}
          confirmLabel={t.tasbeeh.delete}
          onConfirm={() => deleteDhikr(dhikr.id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}

export function EditDhikrPage({ id }: { id?: string }): ReactElement {
  const dhikr = useSelected(dhikrs, (all) => all.find((own) => own.id === id));
  if (id === undefined) return <Adding />;
  return dhikr ? <Editing key={id} dhikr={dhikr} /> : <Gone />;
}
