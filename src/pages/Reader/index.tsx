import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { exists, parseRefText } from '../../services/core/quran/quranOutline';
import { isUnderWay } from '../../services/library/khatm/khatm';
import { khatm } from '../../services/storage/records/khatm';
import { KhatmReader } from './KhatmReader';
import { PositionReader } from './PositionReader';
import { useVisit } from './useVisit';
import { WithOutline } from './WithOutline';

type Props = {
  /** An ayah to look up, as in `2:255`. Without it, reading goes on from the kept position. */
  at?: string;
  /** With any value, reading goes on from the khatm instead, and moves it. */
  khatm?: string;
};

export function ReaderPage({ at, khatm: asksForKhatm }: Props): ReactElement {
  const visit = useVisit(at);
  // The reader stays open on a khatm that it finishes.
  const [hadKhatm] = useState(() => isUnderWay(khatm.get()));
  return (
    <WithOutline>
      {(outline) => {
        if (asksForKhatm && hadKhatm) return <KhatmReader outline={outline} />;
        const lookUp = at === undefined ? undefined : parseRefText(at);
        if (lookUp && !exists(outline, lookUp)) return <Gone />;
        return (
          <PositionReader key={visit.key} outline={outline} lookUp={lookUp} onKeep={visit.stay} />
        );
      }}
    </WithOutline>
  );
}
