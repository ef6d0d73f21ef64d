import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useTasbeehTexts } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { SITTINGS } from '../../services/core/devotions/adhkar';
import { Saying } from './Saying';

export function AdhkarPage(params: { sitting: string }): ReactElement {
  const t = useStrings();
  const texts = useTasbeehTexts();
  const sitting = SITTINGS.find((name) => name === params.sitting);
  if (!sitting) return <Gone />;
  if (texts.value) return <Saying key={sitting} sitting={sitting} texts={texts.value} />;
  return (
    <Screen title={t.adhkar.titles[sitting]}>
      <Unloaded loaded={texts} />
    </Screen>
  );
}
