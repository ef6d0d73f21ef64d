import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { HadithScreen } from '../../components/connected/HadithScreen';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { isCalendarDay } from '../../services/core/basics/calendarDay';
import { formatFullDate } from '../../services/i18n/format';
import { loadHadithOfTheDay } from '../../services/library/hadith/hadith';

function OnDate({ date }: { date: string }): ReactElement {
  const t = useStrings();
  const loaded = useLoaded(useCallback(() => loadHadithOfTheDay(date, t.scriptureIn), [date, t]));
  return (
    <HadithScreen title={t.hadith.ofTheDay} loaded={loaded}>
      <Note testID="hadith-day">{formatFullDate(date)}</Note>
    </HadithScreen>
  );
}

/** A reminder names its own date, so that a late tap still opens that day's hadith. */
export function HadithOfTheDayPage({ date }: { date: string }): ReactElement {
  return isCalendarDay(date) ? <OnDate key={date} date={date} /> : <Gone />;
}
