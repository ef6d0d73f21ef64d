import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/connected/Screen';
import { useFastQuestion } from '../../components/connected/useFastQuestion';
import { Button } from '../../components/plain/Button';
import { ButtonRow } from '../../components/plain/ButtonRow';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { useMinute } from '../../contexts/clock';
import { useHijriOptions, useToday } from '../../contexts/dates';
import { useFastPlans } from '../../contexts/fasts';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useRecord } from '../../contexts/records';
import { useIsDrawn } from '../../contexts/useIsDrawn';
import { addDays } from '../../services/core/basics/calendarDay';
import { dateBegun, dateOfNextSehri } from '../../services/core/fasts/afterMaghrib';
import { plansFrom } from '../../services/core/fasts/dayKind';
import { canBePlanned } from '../../services/core/fasts/marks';
import { owedFasts } from '../../services/core/fasts/owedFasts';
import { numbersKept } from '../../services/i18n/format';
import { fastOptions } from '../../services/storage/records/fasts';
import { Carried } from './Carried';
import { FastAlarms } from './FastAlarms';
import { Habits } from './Habits';
import { MarkedDays } from './MarkedDays';
import { MarkSheet } from './MarkSheet';
import type { Draft } from './MarkSheet';
import { useWakeWarning } from './useWakeWarning';

const OWED_PARTS = ['missed', 'earlier', 'madeUp', 'settled', 'ahead'] as const;

/** With `mark=off`, it opens on the sheet that marks days. */
export function FastsPage({ mark }: { mark?: string }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Fasts'>>();
  const now = useMinute();
  const today = useToday();
  const almanac = useAlmanac();
  const calendar = useHijriOptions();
  const fasts = useFastPlans();
  const options = useRecord(fastOptions);
  const question = useFastQuestion(almanac ? dateBegun(now, almanac) : today);
  const owed = useMemo(
    () => owedFasts(fasts.marks, options, today, calendar),
    [fasts.marks, options, today, calendar],
  );
  const notFasting: Draft = { marking: 'off', first: today, last: today };
  const [draft, setDraft] = useState(mark === 'off' ? notFasting : undefined);
  const nextSehri = almanac ? dateOfNextSehri(now, almanac) : addDays(today, 1);
  const plan = (): void => {
    let first = nextSehri;
    while (!canBePlanned(first, calendar) || fasts.marks[first]) first = addDays(first, 1);
    setDraft({ marking: owed.left > 0 ? 'makeUp' : 'voluntary', first, last: first });
  };
  const close = (): void => {
    setDraft(undefined);
    // A reload would open it again.
    if (mark) navigation.setParams({ mark: undefined });
  };
  const isDrawn = useIsDrawn();
  const wakeWarning = useWakeWarning();
  const hasPlans = plansFrom(today, fasts);
  const parts = OWED_PARTS.filter((part) => owed[part] > 0).map((part) =>
    t.fasts.owedParts[part](owed[part]),
  );

  return (
    <Screen title={t.fasts.title} body="form" footer={hasPlans && wakeWarning}>
      <Card padded>
        <View>
          <Text
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="title"
            testID="fasts-owed"
          >
            {t.fasts.owed(owed.left)}
          </Text>
          <Text variant="caption" color="muted" testID="fasts-owed-parts">
            {parts.length > 0 ? numbersKept(t.facts(parts)) : t.fasts.keptNote}
          </Text>
        </View>
        <ButtonRow>
          <Button
            kind="secondary"
            label={t.fasts.markings.off}
            onPress={() => setDraft(notFasting)}
            testID="mark-days"
          />
          <Button label={t.fasts.plan} onPress={plan} testID="plan-fast" />
        </ButtonRow>
      </Card>
      {question}
      <Habits today={today} nextSehri={nextSehri} />
      {hasPlans && <FastAlarms />}
      {isDrawn && <MarkedDays onPress={setDraft} />}
      {isDrawn && <Carried owed={owed} />}
      {draft && <MarkSheet initial={draft} onClose={close} />}
    </Screen>
  );
}
