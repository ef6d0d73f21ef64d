import type { ReactElement } from 'react';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useAlarm, useHasObstacles } from '../../contexts/alarmStatus';
import { useKhatm } from '../../contexts/khatm';
import { useStrings } from '../../contexts/language';
import { usePrinted } from '../../contexts/prints';
import { useLoaded } from '../../contexts/useLoaded';
import type { Outline } from '../../services/core/quran/quranOutline';
import { KHATM_REMINDER } from '../../services/library/khatm/khatm';
import { openQuran } from '../../services/library/quran/open';
import { Finished } from './Finished';
import { NoKhatm } from './NoKhatm';
import { UnderWay } from './UnderWay';

function Content(props: { outline: Outline }): ReactElement {
  const outline = usePrinted(props.outline);
  const khatm = useKhatm(outline);
  return (
    <>
      {khatm ? <UnderWay outline={outline} khatm={khatm} /> : <NoKhatm />}
      <Finished />
    </>
  );
}

export function KhatmPage(): ReactElement {
  const t = useStrings();
  const outline = useLoaded(openQuran);
  const reminder = useAlarm(KHATM_REMINDER);
  const warning = useHasObstacles() && reminder.enabled && <ObstacleBanners gravestOnly />;
  return (
    <Screen title={t.khatm.title} footer={warning}>
      {outline.value ? <Content outline={outline.value} /> : <Unloaded loaded={outline} />}
    </Screen>
  );
}
