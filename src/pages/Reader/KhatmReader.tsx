import { useState } from 'react';
import type { ReactElement } from 'react';
import { useLargeText } from '../../components/theme';
import { finishWithUndo, useKhatm } from '../../contexts/khatm';
import { useStrings } from '../../contexts/language';
import { usePrinted } from '../../contexts/prints';
import { useField } from '../../contexts/records';
import { isReadingOn } from '../../services/core/quran/khatmPlan';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { AYAH_COUNT, SURAH_COUNT, idOf, refOf } from '../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../services/core/quran/quranOutline';
import { moveKhatm } from '../../services/library/khatm/khatm';
import { alarmOptions } from '../../services/storage/records/alarmOptions';
import { khatm } from '../../services/storage/records/khatm';
import { Reader } from './Reader';
import { ReaderBar } from './ReaderBar';
import { useReadingCursor } from './useReadingCursor';

type VisitProps = { outline: PrintedOutline; onReturn: () => void };

/** It follows the khatm by itself, so that reading on renders nothing else. */
function KhatmBar({
  outline,
  isAway,
  onReturn,
}: VisitProps & { isAway: boolean }): ReactElement | null {
  const { khatm: words } = useStrings();
  const today = useKhatm(outline);
  if (!today) return null;
  if (isAway) {
    const action = { label: words.backToIt, onPress: onReturn, testID: 'back-to-khatm' };
    return <ReaderBar note={words.positionKept} action={action} />;
  }
  const { at, share } = today;
  const notes = { open: words.leftInReader, read: () => words.read, late: words.left };
  const note = notes[share.state](share.pagesLeft);
  // The last page fits a screen, so a reader may never move on it.
  const isOnLastPage = at >= (outline.pageStarts.at(-1) ?? AYAH_COUNT);
  const finish = { label: words.finish, onPress: finishWithUndo, testID: 'finish-khatm' };
  return <ReaderBar note={note} action={isOnLastPage ? finish : undefined} />;
}

function Visit({ outline, onReturn }: VisitProps): ReactElement {
  const [isAway, setIsAway] = useState(false);
  const readOn = useField(alarmOptions, 'khatmReadOn');
  const [readOnAtStart] = useState(readOn);
  const [start] = useState(() => refOf(outline, khatm.get().at ?? 1));

  const onMove = (ref: AyahRef): void => {
    // Another tab may have moved it, so the move is judged from what is stored.
    const { at } = khatm.get();
    if (isAway || at === undefined) return;
    const id = idOf(outline, ref);
    if (id === 1 && refOf(outline, at).surah === SURAH_COUNT) finishWithUndo();
    else if (!isReadingOn(outline, at, id)) setIsAway(true);
    else if (id === AYAH_COUNT) finishWithUndo();
    else moveKhatm(outline, id);
  };
  const cursor = useReadingCursor(start, { onMove, onJump: () => setIsAway(true) });

  const bar = <KhatmBar outline={outline} isAway={isAway} onReturn={onReturn} />;
  // At large text the bar has no note, so it cannot say that the day's pages are read.
  const hasJustRead = !useLargeText() && readOn !== undefined && readOn !== readOnAtStart;
  const news = isAway ? 'away' : hasJustRead ? 'read' : undefined;
  return <Reader outline={outline} cursor={cursor} bar={bar} news={news} />;
}

/** Reads on from the khatm's position and moves it, until the user goes elsewhere. */
export function KhatmReader({ outline }: { outline: Outline }): ReactElement {
  const [visit, setVisit] = useState(0);
  return <Visit key={visit} outline={usePrinted(outline)} onReturn={() => setVisit(visit + 1)} />;
}
