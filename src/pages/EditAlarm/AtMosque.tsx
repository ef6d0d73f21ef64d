import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Note } from '../../components/plain/Section';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import type { Anchor } from '../../services/core/alarms/alarms';
import { comingDays, congregationAt } from '../../services/core/alarms/anchors';
import { dateIn } from '../../services/core/basics/zones';
import { congregationOf, prayerOf } from '../../services/core/mosque/roles/roles';
import { hasCongregations } from '../../services/core/times/congregations';
import { PRAYERS } from '../../services/core/times/prayers';
import { formatDay } from '../../services/i18n/format';

type Props = { anchor: Anchor; weekdays: number[]; onChange: (anchor: Anchor) => void };

/** Turns an alarm from a prayer's start to its congregation, for those who have any. */
export function AtMosque({ anchor, weekdays, onChange }: Props): ReactElement | null {
  const words = useStrings().congregation;
  const almanac = useAlmanac();
  const now = useMinute();
  const followed = prayerOf(anchor);
  const prayer = followed ?? PRAYERS.find((each) => each === anchor);
  if (!almanac || !prayer || !(followed || hasCongregations(almanac))) return null;
  const without =
    followed &&
    comingDays(weekdays, dateIn(almanac.site.timezone, now)).find(
      (date) => congregationAt(date, anchor, almanac) === undefined,
    );
  return (
    <>
      <Card>
        <SwitchRow
          title={words.atMosque}
          detail={words.atMosqueDetail}
          value={followed !== undefined}
          onChange={(isOn) => onChange(isOn ? congregationOf(prayer) : prayer)}
          testID="alarm-at-mosque"
        />
      </Card>
      {without && <Note testID="alarm-no-congregation">{words.noAlarmOn(formatDay(without))}</Note>}
    </>
  );
}
