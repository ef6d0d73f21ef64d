import { useFormik } from 'formik';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Gone } from '../../components/connected/Gone';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { useTableContext, useTableOwner } from '../../contexts/mosque';
import { usePlace, useRecord } from '../../contexts/records';
import { oneLine } from '../../services/core/basics/plainText';
import { MAX_TABLE_BYTES, hasRoomFor } from '../../services/core/mosque/mosqueTable';
import { parseTimetable } from '../../services/core/mosque/parseTimetable';
import type { ParsedTable } from '../../services/core/mosque/parseTimetable';
import { pickFile } from '../../services/device/sharing/pickFile';
import { tableNameSchema } from '../../services/forms/nameRules';
import { addTableDays } from '../../services/mosque/saveTable';
import { tableRecord } from '../../services/storage/records/mosques';
import type { Place } from '../../services/storage/records/places';
import { Problem } from './Problem';
import { Review } from './Review';

const schema = object({ name: tableNameSchema.transform(oneLine) });

function Import({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const context = useTableContext(place);
  const owner = useTableOwner(place);
  const [read, setRead] = useState<{ result: ParsedTable; answers: Record<string, string> }>();
  const [fileFailed, setFileFailed] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const saved = useRecord(tableRecord(owner?.id ?? place.id));
  const check = (text: string, answers: Record<string, string> = {}): void => {
    const result = parseTimetable(text, { ...context, answers });
    const fits = !('days' in result) || hasRoomFor(result.days, saved, context.today);
    setRead({ result: fits ? result : { problem: { kind: 'noRoom' } }, answers });
  };
  const form = useFormik({
    initialValues: { name: owner?.name ?? '', text: '' },
    validationSchema: schema,
    onSubmit: async ({ text }) => check(text),
  });
  const { text } = form.values;
  const name = oneLine(form.values.name);
  const close = (): void => setRead(undefined);

  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (!file) return;
    setFileFailed(false);
    if (file.bytes > MAX_TABLE_BYTES)
      return setRead({ result: { problem: { kind: 'tooLarge' } }, answers: {} });
    const content = await file.text();
    // What was typed is not given up for a file that is no table.
    if (content.includes('\0')) return check(content);
    await form.setFieldValue('text', content);
  };

  const days = read && 'days' in read.result ? read.result.days : undefined;
  return (
    <>
      {days ? (
        <Review
          place={place}
          table={{ name, days }}
          onSave={() => {
            addTableDays(place, name, days);
            setIsSaved(true);
          }}
        />
      ) : (
        <Screen title={owner ? t.mosque.addDays : t.mosque.import} body="form">
          <TextField
            label={t.mosque.name}
            value={form.values.name}
            onChangeText={form.handleChange('name')}
            error={form.submitCount > 0 ? form.errors.name : undefined}
            testID="table-name"
          />
          <TextField
            multiline
            label={t.tableImport.paste}
            hint={t.tableImport.pasteHint}
            value={text}
            onChangeText={form.handleChange('text')}
            autoCapitalize="none"
            numberOfLines={8}
            testID="table-text"
          />
          {fileFailed && <Banner message={t.tableImport.fileFailed} />}
          <Button
            kind="secondary"
            icon="folder-open-outline"
            label={t.tableImport.chooseFile}
            onPress={() => void choose().catch(() => setFileFailed(true))}
            testID="choose-file"
          />
          <Button
            label={t.tableImport.check}
            onPress={() => void form.submitForm()}
            testID="check-table"
          />
        </Screen>
      )}
      {read && 'problem' in read.result && (
        <Problem
          problem={read.result.problem}
          text={text}
          onAnswer={(key, answer) => check(text, { ...read.answers, [key]: answer })}
          onClose={close}
        />
      )}
      <LeaveGuard isDirty={form.dirty} isSaved={isSaved} onStepBack={days && close} />
    </>
  );
}

export function MosqueImportPage({ placeId }: { placeId: string }): ReactElement {
  const place = usePlace(placeId);
  return place ? <Import place={place} /> : <Gone />;
}
