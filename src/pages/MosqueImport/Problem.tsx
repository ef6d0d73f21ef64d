import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Sheet } from '../../components/plain/Sheet';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { SheetColumn, TableProblem } from '../../services/core/mosque/parseTimetable';
import { formatDayAndYear } from '../../services/i18n/format';
import { columnText, quotedLine, roleName } from '../../services/mosque/sheetText';
import { tableProblemText } from '../../services/mosque/tableProblemText';

type Props = {
  problem: TableProblem;
  text: string;
  onAnswer: (key: string, answer: string) => void;
  onOtherRole: (column: SheetColumn) => void;
  onClose: () => void;
};

/** Asks what only the user can know, or says why the text cannot be a table. */
export function Problem({ problem, text, onAnswer, onOtherRole, onClose }: Props): ReactElement {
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
      {problem.kind === 'whichColumn' && (
        <Text variant="strong" verbatim testID="problem-column">
          {columnText(problem.column)}
        </Text>
      )}
      {'line' in problem && (
        <Text variant="caption" color="muted" testID="problem-line">
          {quotedLine(text, problem.line)}
        </Text>
      )}
      {problem.kind === 'whichDate' &&
        problem.options.map((date) => choice(problem.key, date, formatDayAndYear(date)))}
      {problem.kind === 'whichColumn' && (
        <>
          {problem.options.map((role) => choice(problem.key, role, roleName(role)))}
          <Button
            kind="plain"
            label={t.tableProblem.otherRole}
            onPress={() => onOtherRole(problem.column)}
            testID="other-role"
          />
        </>
      )}
      <Button
        kind={'options' in problem ? 'plain' : 'primary'}
        label={t.tableImport.edit}
        onPress={onClose}
        testID="problem-close"
      />
    </Sheet>
  );
}
