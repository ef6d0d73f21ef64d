import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { ramadanFor, ramadanOf } from '../../services/core/fasts/ramadan';
import { calendarFor } from '../../services/core/times/defaultsFor';
import { formatDay } from '../../services/i18n/format';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import type { Settings } from '../../services/storage/records/settings';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** For those whose calendar was set before they came to a country that keeps Umm al-Qura. */
export function useCalendarOffer(
  { site, calendar }: PlaceAlmanac,
  today: CalendarDay,
): ReactElement | null {
  const t = useStrings();
  const isChosen = useSetting('calendarChosen');
  if (isChosen || calendar.calendar === 'ummAlQura' || calendarFor(site) !== 'ummAlQura')
    return null;

  // An adjustment stood in for what this calendar gives.
  const offered = { calendar: 'ummAlQura', hijriAdjust: 0 } as const;
  const { year } = ramadanFor(today, calendar);
  const words = t.moments.calendarOffer;
  const dates = [{ ...calendar, ...offered }, calendar].map((options) => {
    const { start, eid } = ramadanOf(year, options);
    const { title } = t.settings.calendars[options.calendar ?? 'tabular'];
    return words.dates(title, formatDay(start), formatDay(eid));
  });
  const warning = calendar.hijriAdjust === 0 ? [] : [words.dropsAdjustment];
  const answer = (fields: Partial<Settings>): void =>
    setFields(settings, { ...fields, calendarChosen: true });
  return (
    <Banner
      key="calendar"
      tone="info"
      title={words.title}
      message={[words.why, ...dates, ...warning].join('\n')}
      action={{ label: words.accept, onPress: () => answer(offered) }}
      dismiss={{ label: words.decline, onPress: () => answer({}) }}
      testID="calendar-offer"
    />
  );
}
