// The user's own fasts. They need no place.
import { useMemo } from 'react';
import type { FastPlans } from '../services/core/calendar/fastPlans';
import { fastDays, fastOptions } from '../services/storage/records/fasts';
import { useRecord } from './records';

export function useFastPlans(): FastPlans {
  const marks = useRecord(fastDays);
  const habits = useRecord(fastOptions);
  return useMemo(() => ({ marks, habits }), [marks, habits]);
}
