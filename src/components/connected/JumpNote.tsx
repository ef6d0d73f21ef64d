import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { summerJump } from '../../services/core/times/summerJump';
import { formatDay } from '../../services/i18n/format';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { Banner } from '../plain/Banner';

type Props = { almanac: PlaceAlmanac; first: CalendarDay; last?: CalendarDay };

/** Explains a leap of Fajr or Isha on or around these days. */
export function JumpNote({ almanac, first, last }: Props): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const { time } = useTimeFormat(almanac.site.timezone);
  const jump = useMemo(() => summerJump(almanac, first, last), [almanac, first, last]);
  if (!jump) return null;
  return (
    <Banner
      tone="info"
      message={t.method.jump(
        t.names[jump.prayer],
        time(jump.from),
        time(jump.to),
        formatDay(jump.date),
      )}
      action={{
        label: t.method.seeSeasonal,
        onPress: () => navigation.navigate('Method', { placeId: almanac.site.id }),
      }}
      testID="summer-jump"
    />
  );
}
