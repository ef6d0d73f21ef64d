import { useDeferredValue } from 'react';
import { useLargeText } from '../../../components/theme';
import { useTextScale } from '../../../components/theme/textScale';
import { useField } from '../../../contexts/records';
import { USUAL_TEXT_SIZE, reader } from '../../../services/storage/records/reader';
import { sizesAt } from '../textSizes';

const MAX_SCALE = 1.5;
/** In ems. The longest last word must fit across the page with its end mark. */
const WIDEST_WORD = 7.7;

export type Flow = {
  fontSize: number;
  /** The user needs larger text than printed lines allow. Without the lines, a page flows anyway. */
  isAsked: boolean;
};

export function useFlow(width: number): Flow {
  const textSize = useDeferredValue(useField(reader, 'textSize'));
  const scale = Math.min(useTextScale(), MAX_SCALE);
  return {
    fontSize: Math.min(width / WIDEST_WORD, (sizesAt(textSize).arabic ?? Infinity) * scale),
    isAsked: useLargeText() || textSize > USUAL_TEXT_SIZE,
  };
}
