import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JumpNote } from '../../components/connected/JumpNote';
import { OtherClockNote } from '../../components/connected/TimeNotes';
import { Note } from '../../components/plain/Section';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { PlaceAlmanac } from '../../services/almanac';
import type { CalendarDay } from '../../services/core/calendarDay';
import type { Fast } from '../../services/core/ramadan';
import { formatZoneName, isolate } from '../../services/i18n/format';
import { hasEstimate } from '../../services/i18n/timetableText';
import { ColumnHeadings, FastRow } from './FastRow';

type Props = { fasts: Fast[]; almanac: PlaceAlmanac; today: CalendarDay };

export function FastList({ fasts, almanac, today }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { site, calculation } = almanac;
  const format = useTimeFormat(site.timezone);
  const todayIndex = fasts.findIndex(({ date }) => date === today);
  const source = t.facts([
    isolate(site.name),
    formatZoneName(site.timezone),
    t.methods[calculation.method].name,
  ]);

  return (
    <>
      {!isLarge && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {source}
        </Text>
      )}
      <View style={styles.table}>
        {!isLarge && <ColumnHeadings offsets={calculation.offsets} />}
        <FlashList
          data={fasts}
          keyExtractor={({ number }) => String(number)}
          tabIndex={0}
          testID="timetable"
          // Yesterday stays in view above today, where there is room for it.
          initialScrollIndex={Math.max(0, isLarge ? todayIndex : todayIndex - 1)}
          renderItem={({ item: fast }) => (
            <FastRow
              fast={fast}
              isToday={fast.date === today}
              format={format}
              offsets={calculation.offsets}
            />
          )}
          ListFooterComponent={
            <View style={styles.notes}>
              {isLarge && <Note>{source}</Note>}
              {fasts[0] && (
                <JumpNote almanac={almanac} first={fasts[0].date} last={fasts.at(-1)?.date} />
              )}
              {fasts.some(hasEstimate) && <Note>{t.timetable.estimated}</Note>}
              {fasts[0] && <OtherClockNote zone={site.timezone} at={fasts[0].times.dhuhr.at} />}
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
