import { useFormik } from 'formik';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeaveGuard } from '../../components/connected/LeaveGuard';
import { PrintChoices } from '../../components/connected/PrintChoices';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { DateInput } from '../../components/plain/DateInput';
import { Section } from '../../components/plain/Section';
import { Segments } from '../../components/plain/Segments';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useHijriOptions, useToday } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { usePrinted } from '../../contexts/prints';
import { lastDayOf, pagesADay } from '../../services/core/quran/khatmPlan';
import type { Khatm } from '../../services/core/quran/khatmPlan';
import { inPrint } from '../../services/core/quran/prints';
import type { Outline } from '../../services/core/quran/quranOutline';
import { formatDayAndYear } from '../../services/i18n/format';
import { planKhatm } from '../../services/library/khatm/khatm';
import { GOALS, goalOf, inOtherPrint, readPosition, toDraft } from './draft';
import type { Draft } from './draft';
import { OfferedStarts, PositionFields } from './PositionFields';

type Props = { outline: Outline; edited: Khatm | undefined };

export function KhatmForm({ edited, ...props }: Props): ReactElement {
  const t = useStrings();
  const words = t.khatm;
  const usual = usePrinted(props.outline);
  const today = useToday();
  const calendar = useHijriOptions();
  const [isDone, setIsDone] = useState(false);
  const form = useFormik({
    initialValues: toDraft(edited, usual, today, calendar),
    onSubmit() {
      if (at === undefined) return;
      planKhatm(outline, at, goal);
      setIsDone(true);
    },
  });
  const { values } = form;
  const set = (fields: Partial<Draft>): void => void form.setValues({ ...values, ...fields });

  const outline = inPrint(usual, values.print);
  const reading = readPosition(outline, values);
  const goal = goalOf(values, today, calendar);
  const lastDay = lastDayOf(goal, today, calendar);
  // Undefined while a field is refused.
  const at = 'id' in reading && lastDay >= today ? reading.id : undefined;
  const problem = 'most' in reading ? words.range(reading.most) : words.past;

  const footer = (
    <View style={styles.bar}>
      <Text
        aria-live="polite"
        variant="label"
        color={at ? 'muted' : 'danger'}
        centered
        testID="khatm-pace"
      >
        {at ? words.pace(pagesADay(outline, at, today, lastDay)) : problem}
      </Text>
      <Button label={t.save} onPress={form.submitForm} testID="save-khatm" />
    </View>
  );

  return (
    <Screen title={edited ? words.title : words.start} body="form" footer={footer}>
      <Section title={edited ? words.readNext : words.startFrom}>
        {!edited && <OfferedStarts outline={outline} typed={values} onChange={set} />}
        <PositionFields outline={outline} typed={values} onChange={set} />
      </Section>
      {outline.prints && (
        <PrintChoices
          name="khatm-print"
          value={values.print}
          onChange={(print) => set(inOtherPrint(outline, values, print))}
        />
      )}
      <Section title={words.finishBy}>
        <Card padded>
          <Segments
            label={words.finishBy}
            name="khatm-goal"
            options={GOALS}
            describe={(each) => words.goals[each]}
            value={values.goal}
            onChange={(each) => set({ goal: each })}
          />
          {values.goal === 'date' ? (
            <DateInput
              label={words.finishBy}
              value={values.date}
              onChange={(date) => set({ date })}
              testID="khatm-date"
            />
          ) : (
            <Text testID="khatm-ramadan-ends">{t.notice.expected(formatDayAndYear(lastDay))}</Text>
          )}
        </Card>
      </Section>
      <LeaveGuard isDirty={form.dirty} isSaved={isDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm } });
