import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/plain/IconButton';
import { useStrings } from '../../contexts/language';
import { useManner, usePrinted } from '../../contexts/prints';
import type { Outline } from '../../services/core/quran/quranOutline';
import { AyahView } from './AyahView';
import { DisplaySheet } from './DisplaySheet';
import { useRecitation } from './listening/useRecitation';
import { MemoriseButton } from './MemoriseButton';
import { PageView } from './printed/PageView';
import { useMemorising } from './useMemorising';
import type { ViewProps } from './viewProps';

type Props = { outline: Outline } & Pick<ViewProps, 'cursor' | 'bar' | 'news'>;

export function Reader({ outline, cursor, bar, news }: Props): ReactElement {
  const t = useStrings();
  const printed = usePrinted(outline);
  const recitation = useRecitation(outline, cursor.moveTo);
  const memorising = useMemorising();
  const [isChoosing, setIsChoosing] = useState(false);
  // A choice answers its tap at once, and what is read follows.
  const shown = useDeferredValue(printed);
  const ChosenView = useDeferredValue(useManner('view')) === 'pages' ? PageView : AyahView;

  const actions = (
    <>
      <MemoriseButton memorising={memorising} />
      <IconButton
        icon="text-outline"
        label={t.quran.display}
        onPress={() => setIsChoosing(true)}
        testID="reader-display"
      />
    </>
  );
  return (
    <>
      <ChosenView outline={shown} {...{ cursor, recitation, memorising, bar, news, actions }} />
      {isChoosing && <DisplaySheet outline={printed} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
