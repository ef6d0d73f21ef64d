import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextStyle } from 'react-native';
import { PictureHead, PictureText } from '../../components/plain/Picture';
import { space } from '../../components/theme';
import { lightColors } from '../../components/theme/colors';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { Fast, Ramadan } from '../../services/core/fasts/ramadan';
import { hasImsak } from '../../services/core/times/dayTimes';
import { offsetsThroughout } from '../../services/core/times/offsetsOn';
import { formatDay, formatOffset, formatZoneName, isolate } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { monthNotes, sourceLine } from '../../services/mosque/tableText';
import { outsideName } from '../../services/places/outsideName';
import type { PlaceAlmanac } from '../../services/times/almanac';

type Props = { ramadan: Ramadan; fasts: Fast[]; almanac: PlaceAlmanac; ref: Ref<View> };

export function MonthPicture({ ramadan, fasts, almanac, ref }: Props): ReactElement {
  const t = useStrings();
  const { site, calculation } = almanac;
  const { marked } = useTimeFormat(site.timezone);
  const showsFajr = fasts.some(({ times }) => hasImsak(times));
  const size = showsFajr && styles.small;
  const heading = (name: string, minutes?: number): string =>
    present(name, formatOffset(minutes)).join('\n');
  const cells = (number: string, day: string, times: string[], style: TextStyle): ReactElement => (
    <>
      <PictureText style={[styles.number, style, styles.small]}>{number}</PictureText>
      <PictureText style={[styles.day, style, styles.small]}>{day}</PictureText>
      {times.map((time, index) =>
        index === 1 && !showsFajr ? null : (
          <PictureText key={index} style={[styles.time, size, style]}>
            {time}
          </PictureText>
        ),
      )}
    </>
  );
  const { fajr, maghrib } = offsetsThroughout(fasts, calculation);
  const headings = [
    heading(t.names.sehri, fajr),
    heading(t.names.fajr, fajr),
    heading(t.names.iftar, maghrib),
  ];

  return (
    <View ref={ref} collapsable={false} style={styles.sheet} testID="month-picture">
      <PictureHead title={t.today.ramadanOf(ramadan.year)}>
        <PictureText style={styles.place}>{isolate(outsideName(site))}</PictureText>
        <PictureText style={styles.source}>{sourceLine(calculation, fasts)}</PictureText>
      </PictureHead>
      <View style={[styles.row, styles.headings]}>
        {cells('', t.shareMonth.date, headings, styles.heading)}
      </View>
      {fasts.map(({ number, date, times }) => (
        <View key={number} style={[styles.row, number % 2 === 0 && styles.band]}>
          {cells(
            String(number),
            formatDay(date),
            [times.sehriEnd, times.fajr, times.maghrib].map(marked),
            styles.body,
          )}
        </View>
      ))}
      <View style={styles.notes}>
        {[
          ...monthNotes(calculation, fasts),
          t.facts([t.share.zone(formatZoneName(site.timezone)), t.appName]),
        ].map((note) => (
          <PictureText key={note} style={styles.note}>
            {note}
          </PictureText>
        ))}
      </View>
    </View>
  );
}

const colors = lightColors;
const styles = StyleSheet.create({
  sheet: { width: '100%', maxWidth: 400, alignSelf: 'center', backgroundColor: colors.surface },
  small: { fontSize: 12.5 },
  place: { fontWeight: '600', color: colors.onNight },
  source: { fontSize: 13, color: colors.onNightMuted },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  headings: { paddingVertical: space.xs, backgroundColor: colors.accentWash },
  heading: { fontSize: 12.5, lineHeight: 16, fontWeight: '700', color: colors.accent },
  body: { color: colors.text },
  band: { backgroundColor: colors.ground },
  number: { width: 24, fontWeight: '700' },
  day: { flex: 1.3 },
  time: { flex: 1, paddingEnd: space.xs, fontWeight: '600' },
  notes: { padding: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  note: { fontSize: 11, lineHeight: 15, color: colors.muted },
});
