import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { useLoaded } from '../../contexts/useLoaded';
import { useVisit } from '../../contexts/useVisit';
import { exists, parseRefText } from '../../services/core/quran/quranOutline';
import { isUnderWay } from '../../services/library/khatm/khatm';
import { openQuran } from '../../services/library/quran/open';
import { khatm } from '../../services/storage/records/khatm';
import { KhatmReader } from './KhatmReader';
import { PositionReader } from './PositionReader';

type Props = {
  /** An ayah to look up, as in `2:255`. Without it, reading goes on from the kept position. */
  at?: string;
  /** With any value, reading goes on from the khatm instead, and moves it. */
  khatm?: string;
};

export function ReaderPage({ at, khatm: asksForKhatm }: Props): ReactElement {
  const t = useStrings();
  useKeepAwake();
  const outline = useLoaded(openQuran);
  const visit = useVisit(at);
  // The reader stays open on a khatm that it finishes.
  const [hadKhatm] = useState(() => isUnderWay(khatm.get()));
  if (!outline.value) {
    return (
      <Screen title={t.quran.title} body="list">
        <Unloaded loaded={outline} />
      </Screen>
    );
  }
  if (asksForKhatm && hadKhatm) return <KhatmReader outline={outline.value} />;
  const lookUp = at === undefined ? undefined : parseRefText(at);
  if (lookUp && !exists(outline.value, lookUp)) return <Gone />;
  return (
    <PositionReader key={visit.key} outline={outline.value} lookUp={lookUp} onKeep={visit.stay} />
  );
}
