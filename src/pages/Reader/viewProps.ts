import type { ReactNode } from 'react';
import type { PrintedOutline } from '../../services/core/quran/prints';
import type { Recitation } from './listening/useRecitation';
import type { Memorising } from './useMemorising';
import type { ReadingCursor } from './useReadingCursor';

/** What the pages and the ayat share, so that neither the position nor the sound is lost between them. */
export type ViewProps = {
  outline: PrintedOutline;
  cursor: ReadingCursor;
  recitation: Recitation;
  memorising: Memorising;
  /** Says whose position this is. */
  bar: ReactNode;
  /** Names what the bar has come to say, where the user must see it. */
  news?: string;
  /** The title bar's buttons. */
  actions: ReactNode;
};
