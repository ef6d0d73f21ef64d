import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { turnBetween } from '../../services/core/basics/angles';
import type { Instant } from '../../services/core/basics/calendarDay';
import type { SunCheck } from '../../services/core/qibla/sunDirection';
import { formatRelativeDay } from '../../services/i18n/format';

type Props = { sun: SunCheck | undefined; bearing: number; zone: string; now: Instant };

export function SunRow({ sun, bearing, zone, now }: Props): ReactElement {
  const t = useStrings().qibla;
  const format = useTimeFormat(zone);

  const directions = ({ at, azimuth }: SunCheck): string => {
    const turn = Math.round(turnBetween(azimuth, bearing));
    const side = turn < 0 ? 'left' : 'right';
    if (at === now) return turn === 0 ? t.sunNow.ahead : t.sunNow[side](Math.abs(turn));
    const when = [formatRelativeDay(at, now, zone), format.time(at)] as const;
    return turn === 0 ? t.sunLater.ahead(...when) : t.sunLater[side](Math.abs(turn), ...when);
  };

  return (
    <Card>
      <Row
        icon="sunny-outline"
        title={sun ? directions(sun) : t.noSun}
        detail={sun ? t.sunWhy : t.noSunWhy}
        testID="qibla-sun"
      />
    </Card>
  );
}
