import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import type { TestOutcome } from '../../services/alarms/actions';

export function TestResult({ outcome }: { outcome?: TestOutcome }): ReactElement | null {
  const t = useStrings();
  const isWaiting = useAlarmStatus().pending.some(({ kind }) => kind === 'test');
  if (isWaiting) return <Banner tone="info" message={t.alarms.testSet} testID="test-set" />;
  if (outcome === undefined || outcome === 'set') return null;
  return <Banner message={t.alarms.testProblems[outcome]} testID="test-problem" />;
}
