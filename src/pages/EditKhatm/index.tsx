import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { isUnderWay } from '../../services/library/khatm/khatm';
import { openQuran } from '../../services/library/quran/open';
import { MAX_FINISHED_KHATMS, finishedKhatms, khatm } from '../../services/storage/records/khatm';
import { KhatmForm } from './KhatmForm';

/** Changes the khatm that is under way, or starts one. */
export function EditKhatmPage(): ReactElement {
  const t = useStrings();
  const outline = useLoaded(openQuran);
  const [stored] = useState(khatm.get);
  const edited = isUnderWay(stored) ? stored : undefined;
  if (!edited && finishedKhatms.get().length >= MAX_FINISHED_KHATMS) return <Gone />;
  if (outline.value) return <KhatmForm outline={outline.value} edited={edited} />;
  return <UnloadedScreen title={t.khatm.title} loaded={outline} />;
}
