import { useDeferredValue } from 'react';
import { useLargeText } from '../../../components/theme';
import { useTextScale } from '../../../components/theme/textScale';
import { useField } from '../../../contexts/records';
import { USUAL_TEXT_SIZE, reader } from '../../../services/storage/records/reader';
import { sizesAt } from '../textSizes';

const MAX_SCALE = 1.5;
/** The longest word must fit across the narrowest phone. */
const MAX_FONT_SIZE = 50;

export type Flow = {
  fontSize: number;
  /** The user needs larger text than printed lines allow. Without the lines, a page flows anyway. */
  isAsked: boolean;
};

export function useFlow(): Flow {
  const textSize = useDeferredValue(useField(reader, 'textSize'));
  const scale = Math.min(useTextScale(), MAX_SCALE);
  return {
    fontSize: Math.min(MAX_FONT_SIZE, (sizesAt(textSize).arabic ?? MAX_FONT_SIZE) * scale),
    isAsked: useLargeText() || textSize > USUAL_TEXT_SIZE,
  };
}
