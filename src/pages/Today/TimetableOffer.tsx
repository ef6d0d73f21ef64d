import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { useTodaysTimes } from '../../contexts/todaysTimes';
import { defaultsFor } from '../../services/core/times/defaultsFor';
import { answerOffer, learnHeightFor, withNationalMethod } from '../../services/places/placeMethod';
import { offsetsWithoutTable } from '../../services/times/almanac';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** Those who were here before their country's timetable keep their times until they say otherwise. */
export function TimetableOffer({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const { site } = almanac;
  const { marked } = useTimeFormat(site.timezone);
  const timesWith = useTodaysTimes(almanac);
  const own = offsetsWithoutTable(site);
  const offered = withNationalMethod(site);
  useEffect(() => void learnHeightFor(offered.method, site), [offered.method, site]);

  const lines = [offered, { ...site, offsets: own }].map(({ method, offsets }) => {
    const { sehriEnd, maghrib } = timesWith({ method, offsets });
    return t.method.offerTimes(t.methods[method].name, marked(sehriEnd), marked(maghrib));
  });
  if (Object.values(own).some(Boolean)) lines.push(t.method.offerDropsOffsets);
  if (defaultsFor(site).asrSchool === 'hanafi' && almanac.calculation.asrSchool !== 'hanafi')
    lines.push(t.method.offerHanafi);
  return (
    <Banner
      tone="info"
      title={t.method.offerTitle}
      message={lines.join('\n')}
      action={{ label: t.method.offerAccept, onPress: () => answerOffer(site, true) }}
      dismiss={{ label: t.method.offerDecline, onPress: () => answerOffer(site, false) }}
      testID="timetable-offer"
    />
  );
}
