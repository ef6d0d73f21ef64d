import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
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
  return (
    <Screen title={t.quran.title} body="list">
      <Unloaded loaded={outline} />
    </Screen>
  );
}
