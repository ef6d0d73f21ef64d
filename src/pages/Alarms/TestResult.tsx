import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import type { TestOutcome } from '../../services/alarms/actions';
import { t } from '../../services/i18n/en';

export function TestResult({ outcome }: { outcome?: TestOutcome }): ReactElement | null {
  const isWaiting = useAlarmStatus().pending.some(({ kind }) => kind === 'test');
  if (isWaiting) return <Banner tone="info" message={t.alarms.testSet} testID="test-set" />;
  if (outcome === undefined || outcome === 'set') return null;
  return <Banner message={t.alarms.testProblems[outcome]} testID="test-problem" />;
}
