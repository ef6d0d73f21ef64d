import type { ReactElement } from 'react';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
import { useStrings } from '../../contexts/language';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { useLoaded } from '../../contexts/useLoaded';
import type { Outline } from '../../services/core/quran/quranOutline';
import { openQuran } from '../../services/library/quran/open';

type Props = { children: (outline: Outline) => ReactElement };

/** Opens the Quran for a reader, and keeps the screen on meanwhile. */
export function WithOutline({ children }: Props): ReactElement {
  const t = useStrings();
  useKeepAwake();
  const outline = useLoaded(openQuran);
  if (outline.value) return children(outline.value);
  return <UnloadedScreen title={t.quran.title} loaded={outline} />;
}
