import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useAreNoticesForbidden, useIsTestPending } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { startTestAlarm } from '../../services/alarms/actions';
import type { TestOutcome } from '../../services/alarms/actions';

type Test = { start(): Promise<void>; wasTried: boolean; result?: ReactElement };

/** The result shows only for as long as it is true. */
export function useTestAlarm(): Test {
  const t = useStrings();
  const isPending = useIsTestPending();
  const [outcome, setOutcome] = useState<TestOutcome>();
  const isForbidden = useAreNoticesForbidden();
  useEffect(() => setOutcome((last) => (isForbidden ? last : undefined)), [isForbidden]);

  const test = { start: async () => setOutcome(await startTestAlarm()), wasTried: !!outcome };
  if (outcome === 'forbidden' || outcome === 'failed') {
    return {
      ...test,
      result: <Banner message={t.alarms.testProblems[outcome]} testID="test-problem" />,
    };
  }
  if (!isPending) return test;
  return { ...test, result: <Banner tone="info" message={t.alarms.testSet} testID="test-set" /> };
}
