import type { ReactElement } from 'react';
import { IconButton } from '../../components/plain/IconButton';
import { useStrings } from '../../contexts/language';
import type { Memorising } from './useMemorising';

export function MemoriseButton({ memorising }: { memorising: Memorising }): ReactElement {
  const t = useStrings();
  return (
    <IconButton
      icon={memorising.isOn ? 'eye-off' : 'eye-outline'}
      label={memorising.isOn ? t.quran.stopMemorising : t.quran.memorise}
      onPress={memorising.toggle}
      testID="memorise"
    />
  );
}
