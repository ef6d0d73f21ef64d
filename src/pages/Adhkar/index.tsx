import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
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
  return <UnloadedScreen title={t.adhkar.titles[sitting]} loaded={texts} />;
}
