import type { ReactElement } from 'react';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Section } from '../../components/plain/Section';
import { StepperRow } from '../../components/plain/StepperRow';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { useTodaysTimes } from '../../contexts/todaysTimes';
import { hasImsak } from '../../services/core/times/dayTimes';
import { MAX_IMSAK_MINUTES, imsakOf, methodOf } from '../../services/core/times/methods';
import { changeTimes } from '../../services/places/savedPlaces';
import type { PlaceAlmanac } from '../../services/times/almanac';

export function Imsak({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const { site } = almanac;
  const { marked } = useTimeFormat(site.timezone);
  const times = useTodaysTimes(almanac)();
  const fajr = marked(times.fajr);
  const methods = methodOf(site).imsak ?? 0;
  // Back at the method's own, it follows the method again.
  const save = (minutes: number): void =>
    changeTimes(site.id, () => ({ imsak: minutes === methods ? undefined : minutes }));

  return (
    <Section title={t.method.imsak}>
      <Card>
        <StepperRow
          label={t.method.imsakMinutes}
          detail={
            hasImsak(times)
              ? t.method.imsakAt(marked(times.sehriEnd), fajr)
              : t.method.imsakNone(fajr)
          }
          lessLabel={t.method.imsakLess}
          moreLabel={t.method.imsakMore}
          value={imsakOf(site)}
          min={0}
          max={MAX_IMSAK_MINUTES}
          onChange={save}
          testID="imsak"
        />
      </Card>
      {methods > 0 && imsakOf(site) !== methods && (
        <Button
          kind="plain"
          label={t.method.imsakReset}
          onPress={() => save(methods)}
          testID="imsak-reset"
        />
      )}
    </Section>
  );
}
