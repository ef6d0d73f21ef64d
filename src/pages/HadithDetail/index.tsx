import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { HadithScreen } from '../../components/connected/HadithScreen';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { loadHadith } from '../../services/library/hadith/hadith';

export function HadithDetailPage({ id }: { id: string }): ReactElement {
  const t = useStrings();
  const loaded = useLoaded(useCallback(() => loadHadith(Number(id), t.scriptureIn), [id, t]));
  return <HadithScreen key={id} title={t.hadith.title} loaded={loaded} />;
}
