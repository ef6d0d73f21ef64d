import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { StepperRow } from '../../components/plain/StepperRow';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { useTodaysTimes } from '../../contexts/todaysTimes';
import { METHODS, OWN_ANGLES, OWN_ISHA_MINUTES, methodOf } from '../../services/core/times/methods';
import type { Angles } from '../../services/core/times/methods';
import { changeTimes } from '../../services/places/savedPlaces';
import type { PlaceAlmanac } from '../../services/times/almanac';

const ANGLE_STEP = 0.5;
const MINUTES_STEP = 5;
const USUAL_INTERVAL = 90;

export function OwnAngles({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const { site } = almanac;
  const { marked } = useTimeFormat(site.timezone);
  const times = useTodaysTimes(almanac)();
  const { fajrAngle, ishaAngle, ishaMinutes } = methodOf(site);
  const save = (ownAngles: Angles): void => changeTimes(site.id, () => ({ ownAngles }));
  const angle = { ...OWN_ANGLES, step: ANGLE_STEP, format: t.method.degrees };
  const isha = {
    detail: t.today.prayerAt(t.names.isha, marked(times.isha)),
    lessLabel: t.method.earlier(t.names.isha),
    moreLabel: t.method.later(t.names.isha),
    testID: 'own-isha',
  };

  return (
    <Card>
      <StepperRow
        {...angle}
        label={t.method.fajrAngle}
        detail={t.today.prayerAt(t.names.fajr, marked(times.fajr))}
        lessLabel={t.method.later(t.names.fajr)}
        moreLabel={t.method.earlier(t.names.fajr)}
        value={fajrAngle}
        onChange={(value) => save({ fajrAngle: value, ishaAngle, ishaMinutes })}
        testID="own-fajr"
      />
      <SwitchRow
        title={t.method.ishaByInterval}
        detail={t.method.ishaByIntervalDetail}
        value={ishaAngle === undefined}
        onChange={(isOn) =>
          save(isOn ? { fajrAngle, ishaMinutes: USUAL_INTERVAL } : { ...METHODS.Own, fajrAngle })
        }
        testID="own-isha-interval"
      />
      {ishaAngle === undefined ? (
        <StepperRow
          {...isha}
          {...OWN_ISHA_MINUTES}
          step={MINUTES_STEP}
          label={t.method.ishaMinutes}
          value={ishaMinutes ?? USUAL_INTERVAL}
          onChange={(value) => save({ fajrAngle, ishaMinutes: value })}
        />
      ) : (
        <StepperRow
          {...isha}
          {...angle}
          label={t.method.ishaAngle}
          value={ishaAngle}
          onChange={(value) => save({ fajrAngle, ishaAngle: value })}
        />
      )}
    </Card>
  );
}
