import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Sheet } from '../../components/plain/Sheet';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { TableProblem } from '../../services/core/mosque/parseTimetable';
import { jumpKey } from '../../services/core/mosque/tableChecks';
import { formatDayAndYear, isolate } from '../../services/i18n/format';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import { columnName } from '../../services/mosque/tableText';

type Props = {
  problem: TableProblem;
  text: string;
  onAnswer: (key: string, answer: string) => void;
  onClose: () => void;
};

/** Names the row and the cause, and asks what only the user can know. */
export function Problem({ problem, text, onAnswer, onClose }: Props): ReactElement {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const choice = (key: string, answer: string, label: string): ReactElement => (
    <Button
      key={answer}
      kind="secondary"
      label={label}
      onPress={() => onAnswer(key, answer)}
      testID={`answer-${answer}`}
    />
  );
  return (
    <Sheet
      title={'options' in problem ? t.tableProblem.question : t.tableProblem.title}
      onClose={onClose}
    >
      <Text testID="table-problem">{tableProblemText(problem, clock24)}</Text>
      {'line' in problem && (
        <Text variant="caption" color="muted" numberOfLines={4} testID="problem-line">
          {t.tableProblem.line(
            problem.line,
            isolate(text.split(/\r\n?|\n/)[problem.line - 1] ?? ''),
          )}
        </Text>
      )}
      {problem.kind === 'whichDate' &&
        problem.options.map((date) => choice(problem.key, date, formatDayAndYear(date)))}
      {problem.kind === 'whichColumn' && [
        ...problem.options.map((column) => choice(problem.key, column, columnName(column))),
        choice(problem.key, 'other', t.tableProblem.leaveOut),
      ]}
      {problem.kind === 'jump' &&
        choice(jumpKey(problem.date, problem.column), 'printed', t.tableProblem.asPrinted)}
      <Button label={t.tableImport.edit} onPress={onClose} testID="problem-close" />
    </Sheet>
  );
}
