import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { useLoaded } from '../../contexts/useLoaded';
import { useVisit } from '../../contexts/useVisit';
import { exists, parseRefText } from '../../services/core/quran/quranOutline';
import { openQuran } from '../../services/library/quran/open';
import { PositionReader } from './PositionReader';

type Props = {
  /** An ayah to look up, as in `2:255`. Without it, reading goes on from the kept position. */
  at?: string;
};

export function ReaderPage({ at }: Props): ReactElement {
  const t = useStrings();
  useKeepAwake();
  const outline = useLoaded(openQuran);
  const visit = useVisit(at);
  if (!outline.value) {
    return (
      <Screen title={t.quran.title} body="list">
        <Unloaded loaded={outline} />
      </Screen>
    );
  }
  const lookUp = at === undefined ? undefined : parseRefText(at);
  if (lookUp && !exists(outline.value, lookUp)) return <Gone />;
  return (
    <PositionReader key={visit.key} outline={outline.value} lookUp={lookUp} onKeep={visit.stay} />
  );
}
