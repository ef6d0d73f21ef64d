import { useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Note } from '../../components/plain/Section';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { WEEKDAYS_KEY } from '../../services/core/mosque/parseTimetable';
import type { TableProblem } from '../../services/core/mosque/parseTimetable';
import {
  ALL_MISPRINTS,
  AS_PRINTED,
  LEFT_OUT,
  jumpKey,
  lineKey,
} from '../../services/core/mosque/readDays';
import type { SheetProblem } from '../../services/core/mosque/sheet/readSheet';
import { asTyped, typedTime } from '../../services/core/mosque/typedTime';
import { lineOf, quotedLine } from '../../services/mosque/sheetText';
import { tableProblemText } from '../../services/mosque/tableProblemText';

type Mendable = Exclude<
  Extract<TableProblem, { line: number }>,
  { options: unknown } | SheetProblem
>;

export const isMendable = (problem: TableProblem): problem is Mendable =>
  'line' in problem &&
  !('options' in problem) &&
  !['tooWide', 'newHeadings'].includes(problem.kind);

type Props = {
  problem: Mendable;
  text: string;
  onAnswer: (key: string, answer: string) => void;
  onRewrite: (line: number, text: string) => void;
  onOtherRole: (at: number) => void;
  onClose: () => void;
};

/** One time, or one row, to correct or to leave out. */
export function Misprint({
  problem,
  text,
  onAnswer,
  onRewrite,
  onOtherRole,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  const words = t.tableProblem;
  const clock24 = useSetting('clock24');
  const cell = 'key' in problem && problem.kind !== 'hourOut' ? problem : undefined;
  const asRead = cell && 'minutes' in cell ? asTyped(cell.minutes, clock24) : '';
  const [typed, setTyped] = useState(cell ? asRead : lineOf(text, problem.line));
  const [error, setError] = useState<string>();

  const correct = (): void => {
    if (typed === (cell ? asRead : lineOf(text, problem.line))) setError(words.unchanged);
    else if (!cell) onRewrite(problem.line, typed);
    else if (typedTime(typed)) onAnswer(cell.key, typed);
    else setError(t.tableMatch.timeInvalid);
  };
  const answer = (
    label: string,
    key: string,
    value: string,
    testID = `answer-${value}`,
  ): ReactElement => (
    <Button kind="secondary" label={label} onPress={() => onAnswer(key, value)} testID={testID} />
  );

  return (
    <Screen title={t.tableImport.review} body="form">
      <Banner message={tableProblemText(problem, clock24)} testID="table-problem" />
      {cell && <Note testID="problem-line">{quotedLine(text, problem.line)}</Note>}
      <TextField
        label={cell ? words.rightTime : words.rightRow(problem.line)}
        value={typed}
        onChangeText={(changed) => {
          setTyped(changed.replace(/[\r\n]/g, ''));
          setError(undefined);
        }}
        error={error}
        multiline={!cell}
        numberOfLines={cell ? 1 : 3}
        inputMode={cell ? 'decimal' : 'text'}
        autoCapitalize="none"
        testID="correction"
      />
      <Button label={words.correct} onPress={correct} testID="use-correction" />
      {cell?.kind === 'jump' && answer(words.asPrinted, jumpKey(cell.key), AS_PRINTED)}
      {problem.kind === 'weekday' && answer(words.datesAreRight, WEEKDAYS_KEY, AS_PRINTED)}
      {cell
        ? answer(words.leaveTimeOut, cell.key, LEFT_OUT)
        : answer(words.leaveRowOut, lineKey(problem.line), LEFT_OUT)}
      {'others' in problem &&
        problem.others > 0 &&
        answer(words.leaveAllOut(problem.others + 1), ALL_MISPRINTS, LEFT_OUT, 'leave-all-out')}
      {cell && (
        <Button
          kind="plain"
          label={words.changeColumn}
          onPress={() => onOtherRole(cell.at)}
          testID="other-role"
        />
      )}
      <Button kind="plain" label={t.tableImport.edit} onPress={onClose} testID="problem-close" />
    </Screen>
  );
}
