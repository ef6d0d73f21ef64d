import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { AtPlace } from '../../components/connected/AtPlace';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { formField } from '../../components/plain/formField';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { useTableContext, useTableOwner } from '../../contexts/mosque';
import { useActivePlace } from '../../contexts/records';
import { oneLine } from '../../services/core/basics/plainText';
import { withRole } from '../../services/core/mosque/changeRole';
import { MAX_TABLE_BYTES, hasRoomFor } from '../../services/core/mosque/mosqueTable';
import { readTimetable } from '../../services/core/mosque/parseTimetable';
import type { ReadTable, Refusal, SheetColumn } from '../../services/core/mosque/parseTimetable';
import { roleKey } from '../../services/core/mosque/roles/roles';
import type { Role } from '../../services/core/mosque/roles/roles';
import { splitLines } from '../../services/core/mosque/sheet/cells';
import type { TableDays } from '../../services/core/times/tableDay';
import { pickFile } from '../../services/device/sharing/pickFile';
import { tableNameSchema } from '../../services/forms/nameRules';
import { addTableDays } from '../../services/mosque/saveTable';
import { mosqueFragmentIn } from '../../services/navigation/mosqueFragment';
import type { Place } from '../../services/storage/records/places';
import { LinkPaste } from './LinkPaste';
import { Misprint, isMendable } from './Misprint';
import { Problem } from './Problem';
import { Review } from './Review';
import { RoleSheet } from './RoleSheet';

const schema = object({ name: tableNameSchema.transform(oneLine) });

type Answers = Record<string, string>;
/** The last reading of the text, and the answers that it was given. */
type Reading = { result: ReadTable | Refusal; answers: Answers };

function Import({ place, saved }: { place: Place; saved: TableDays }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const context = useTableContext(place);
  const owner = useTableOwner(place);
  const [reading, setReading] = useState<Reading>();
  const [changing, setChanging] = useState<SheetColumn>();
  const [fileFailed, setFileFailed] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const check = (text: string, answers: Answers = {}): void => {
    const result = readTimetable(text, { ...context, answers });
    const fits = 'problem' in result || hasRoomFor(result.days, saved, context.today);
    setReading({ result: fits ? result : { problem: { kind: 'noRoom' } }, answers });
    setChanging(undefined);
  };
  const form = useFormik({
    initialValues: { name: owner?.name ?? '', text: '' },
    validationSchema: schema,
    onSubmit: async ({ text }) => check(text),
  });
  const { text } = form.values;
  // A link brings its own name, and has a preview of its own.
  const fragment = mosqueFragmentIn(text);
  const name = oneLine(form.values.name);
  const close = (): void => setReading(undefined);

  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (!file) return;
    setFileFailed(false);
    if (file.bytes > MAX_TABLE_BYTES)
      return setReading({ result: { problem: { kind: 'tooLarge' } }, answers: {} });
    const content = await file.text();
    // What was typed is not given up for a file that is no table.
    if (content.includes('\0')) return check(content);
    await form.setFieldValue('text', content);
  };

  const { result, answers = {} } = reading ?? {};
  const table = result && 'days' in result ? result : undefined;
  const problem = result && 'problem' in result ? result.problem : undefined;
  const columns = result?.columns ?? [];
  // Each problem is a new step, so that a second tap does not answer the next one.
  const step = JSON.stringify(problem);
  const answer = (key: string, value: string): void => check(text, { ...answers, [key]: value });
  const rewrite = (line: number, row: string): void => {
    const lines = splitLines(text).map((each, at) => (at === line - 1 ? row : each));
    void form.setFieldValue('text', lines.join('\n'));
    check(lines.join('\n'), answers);
  };
  const changeRole = (column: SheetColumn, role: Role): void =>
    // While a column is in question, the others' roles are not settled yet.
    check(
      text,
      withRole(
        answers,
        problem?.kind === 'whichColumn'
          ? columns.filter(({ at }) => roleKey(at) in answers)
          : columns,
        column,
        role,
      ),
    );

  return (
    <>
      {table ? (
        <Review
          place={place}
          name={name}
          text={text}
          table={table}
          onColumn={setChanging}
          onSave={() => {
            addTableDays(place, name, table.days);
            setIsSaved(true);
          }}
        />
      ) : problem && isMendable(problem) ? (
        <Misprint
          key={step}
          problem={problem}
          text={text}
          onAnswer={answer}
          onRewrite={rewrite}
          onOtherRole={(at) => setChanging(columns.find((column) => column.at === at))}
          onClose={close}
        />
      ) : (
        <Screen title={owner ? t.mosque.addDays : t.mosque.import} body="form">
          <TextField label={t.mosque.name} {...formField(form, 'name')} testID="table-name" />
          <TextField
            multiline
            label={t.tableImport.paste}
            hint={`${t.tableImport.pasteHint} ${t.mosqueLink.orLink}`}
            {...formField(form, 'text')}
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
            label={fragment ? t.mosqueLink.preview : t.tableImport.check}
            onPress={() =>
              fragment ? navigation.navigate('MosqueLink', { fragment }) : void form.submitForm()
            }
            testID="check-table"
          />
        </Screen>
      )}
      {changing && (
        <RoleSheet
          column={changing}
          onChoose={(role) => changeRole(changing, role)}
          onClose={() => setChanging(undefined)}
        />
      )}
      {problem && !isMendable(problem) && !changing && (
        <Problem
          key={step}
          problem={problem}
          text={text}
          onAnswer={answer}
          onOtherRole={setChanging}
          onClose={close}
        />
      )}
      <LeaveGuard
        isDirty={form.dirty && !fragment}
        isSaved={isSaved}
        onStepBack={reading && close}
      />
    </>
  );
}

export function MosqueImportPage({ placeId }: { placeId?: string }): ReactElement {
  const t = useStrings();
  const hasPlace = useActivePlace() !== undefined;
  if (!placeId && !hasPlace) return <LinkPaste />;
  return (
    <AtPlace placeId={placeId} title={t.mosque.import}>
      {({ site, calculation }) => <Import place={site} saved={calculation.table?.days ?? {}} />}
    </AtPlace>
  );
}
