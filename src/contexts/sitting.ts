import { useMemo } from 'react';
import type { Sitting } from '../services/core/devotions/adhkar';
import type { TasbeehTexts } from '../services/library/tasbeeh/counters';
import { stepsOf } from '../services/library/tasbeeh/sitting';
import type { Session } from '../services/library/tasbeeh/sitting';
import { useStrings } from './language';
import { useOccasion } from './occasion';

export function useSession(id: Sitting, texts: TasbeehTexts): [Session, hold: () => void] {
  const t = useStrings();
  const [occasion, hold] = useOccasion(id);
  const steps = useMemo(() => stepsOf(t, texts, id, occasion), [t, texts, id, occasion]);
  return [{ id, occasion, steps }, hold];
}
