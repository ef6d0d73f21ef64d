import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { openQuran } from '../../services/library/quran/open';
import { DownloadList } from './DownloadList';

export function DownloadsPage(): ReactElement {
  const t = useStrings();
  const outline = useLoaded(openQuran);
  return (
    <Screen title={t.downloads.title} body="list">
      {outline.value ? <DownloadList outline={outline.value} /> : <Unloaded loaded={outline} />}
    </Screen>
  );
}
