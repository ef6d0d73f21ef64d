import { useFormik } from 'formik';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { Chips } from '../../components/plain/Chips';
import { useStrings } from '../../contexts/language';
import { switchAlarm } from '../../services/alarms/actions';
import { labelOf } from '../../services/alarms/labelOf';
import { STARTER_NAMES } from '../../services/core/alarms/alarms';
import type { Alarm } from '../../services/core/alarms/alarms';
import { isolate } from '../../services/i18n/format';
import { changeAlarm, deleteAlarm } from '../../services/storage/records/alarms';
import { draftSchema, fromDraft, startedFrom, toDraft } from './draft';
import { Fields } from './Fields';
import { SaveBar } from './SaveBar';

export function AlarmForm({ alarm, isNew }: { alarm: Alarm; isNew: boolean }): ReactElement {
  const t = useStrings();
  const words = t.editAlarm;
  const [isDone, setIsDone] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useFormik({
    initialValues: toDraft(alarm),
    validationSchema: draftSchema,
    onSubmit: (draft) => {
      changeAlarm(alarm, fromDraft(draft));
      switchAlarm(alarm, true);
      setIsDone(true);
    },
  });

  const remove = (): void => {
    deleteAlarm(alarm.id);
    setIsDone(true);
  };

  return (
    <Screen
      title={isNew ? words.newTitle : words.title}
      body="form"
      footer={<SaveBar form={form} />}
    >
      {isNew && (
        <Chips
          title={words.startFrom}
          name="starter"
          role="button"
          options={STARTER_NAMES}
          describe={(name) => words.starters[name]}
          onPress={(name) => void form.setValues(startedFrom(form.values, name))}
        />
      )}
      <Fields form={form} />
      {!isNew && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={words.delete}
          onPress={() => setIsDeleting(true)}
          testID="delete-alarm"
        />
      )}
      {isDeleting && (
        <ConfirmSheet
          title={words.deleteTitle(isolate(labelOf(alarm)))}
          message={words.deleteBody}
          confirmLabel={words.deleteConfirm}
          onConfirm={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <LeaveGuard isDirty={form.dirty} isSaved={isDone} />
    </Screen>
  );
}
