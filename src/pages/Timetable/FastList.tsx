import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CalculatedNote } from '../../components/connected/CalculatedNote';
import { JumpNote } from '../../components/connected/JumpNote';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { List } from '../../components/plain/List';
import { Note } from '../../components/plain/Section';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { usePhoneZone, useTimeFormat } from '../../contexts/timeFormat';
import { useIsDrawn } from '../../contexts/useIsDrawn';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { clocksDiffer } from '../../services/core/basics/zones';
import { dayKind } from '../../services/core/fasts/dayKind';
import { FIRST_OF_LAST_TEN } from '../../services/core/fasts/ramadan';
import type { Fast } from '../../services/core/fasts/ramadan';
import { offsetsThroughout } from '../../services/core/times/offsetsOn';
import { formatZoneName, isolate } from '../../services/i18n/format';
import { hasEstimate, sourceLine } from '../../services/mosque/tableText';
import { placeName } from '../../services/places/placeTitle';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { ColumnHeadings, FastRow, LastTenHeading } from './FastRow';

/** So that a screen reader, and a browser’s search, find every fast. */
const WHOLE_MONTH = 2000;

type Props = { fasts: Fast[]; almanac: PlaceAlmanac; today: CalendarDay };

export function FastList({ fasts, almanac, today }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const drawDistance = useIsDrawn() ? WHOLE_MONTH : 0;
  const { site, calculation } = almanac;
  const format = useTimeFormat(site.timezone);
  const todayIndex = fasts.findIndex(({ date }) => date === today);
  const where = t.facts([isolate(placeName(site)), formatZoneName(site.timezone)]);
  const source = `${where}\n${sourceLine(calculation, fasts)}`;
  const phoneZone = usePhoneZone();
  // The clocks may part on only some of these days.
  const apart = fasts.find(({ times }) => clocksDiffer(site.timezone, phoneZone, times.dhuhr.at));
  const otherClock = apart && <OtherClockNote zone={site.timezone} at={apart.times.dhuhr.at} />;
  const notes = (
    <>
      <CalculatedNote calculation={calculation} fasts={fasts} />
      {fasts[0] && <JumpNote almanac={almanac} first={fasts[0].date} last={fasts.at(-1)?.date} />}
    </>
  );

  return (
    <>
      {!isLarge && (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {source}
        </Text>
      )}
      {!isLarge && otherClock}
      {!isLarge && notes}
      {isLarge && apart && (
        <Text variant="tag" color="muted">
          {t.moments.notPhoneClock}
        </Text>
      )}
      <View style={styles.table}>
        {!isLarge && <ColumnHeadings offsets={offsetsThroughout(fasts, calculation)} />}
        <List
          holdsStill
          drawDistance={drawDistance}
          data={fasts}
          keyExtractor={({ number }) => String(number)}
          tabIndex={0}
          testID="timetable"
          // Yesterday stays in view above today, where there is room for it.
          initialScrollIndex={Math.max(0, isLarge ? todayIndex : todayIndex - 1)}
          renderItem={({ item: fast }) => (
            <>
              <FastRow
                fast={fast}
                isToday={fast.date === today}
                isOff={dayKind(fast.date, almanac.calendar, almanac.fasts) === 'off'}
                zone={site.timezone}
                format={format}
                calculation={calculation}
              />
              {fast.number === FIRST_OF_LAST_TEN - 1 && <LastTenHeading eve={fast} />}
            </>
          )}
          ListFooterComponent={
            <View style={styles.notes}>
              {isLarge && <Note>{source}</Note>}
              {isLarge && notes}
              {fasts.some(hasEstimate) && <Note>{t.timetable.estimated}</Note>}
              {isLarge && otherClock}
            </View>
          }
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  table: {
    flex: 1,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  notes: { gap: space.sm, paddingVertical: space.sm },
}));
