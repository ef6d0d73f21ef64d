import { useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextStyle } from 'react-native';
import { PictureHead, PictureText } from '../../components/plain/Picture';
import { QrCode, qrPattern } from '../../components/plain/QrCode';
import { space } from '../../components/theme';
import { lightColors } from '../../components/theme/colors';
import { useStrings } from '../../contexts/language';
import type { MosqueLink } from '../../contexts/mosqueLink';
import { useSetting } from '../../contexts/records';
import { FRIDAY, weekdayOf } from '../../services/core/basics/calendarDay';
import { capturePicture } from '../../services/device/sharing/capturePicture';
import { formatDay, formatZoneName, isolate } from '../../services/i18n/format';
import { occasionLines, printedColumns } from '../../services/mosque/noticeSheet';
import type { NoticeSheet } from '../../services/mosque/noticeSheet';
import { outsideName } from '../../services/places/outsideName';

const WIDTH = 800;
/** A year's code then has 3 dp to a module, and still 4 px once a chat app has shrunk the picture. */
const CODE_SIZE = 400;
const LARGEST_MODULE = 4;

type Props = {
  sheet: NoticeSheet;
  link: MosqueLink | undefined;
  /** With the PNG, in base 64. */
  onDrawn: (picture: Promise<string>) => void;
};

/** Wider than a phone, so it is drawn out of sight, and only when it is asked for. */
export function SheetPicture({ sheet, link, onDrawn }: Props): ReactElement {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  const view = useRef<View>(null);
  const isTaken = useRef(false);
  const pattern = useMemo(() => (link ? qrPattern(link.link) : undefined), [link]);
  const columns = printedColumns(sheet, clock24);
  const { site } = sheet.almanac;
  const take = (): void => {
    if (!isTaken.current) onDrawn(capturePicture(view.current as View));
    isTaken.current = true;
  };
  const cells = (first: string, texts: string[], style: TextStyle): ReactElement => (
    <>
      <PictureText style={[style, styles.day]}>{first}</PictureText>
      {texts.map((text, at) => (
        <PictureText
          key={at}
          style={[style, styles.time, columns[at]?.isCongregation && styles.jamaah]}
        >
          {text}
        </PictureText>
      ))}
    </>
  );
  const moduleSize = pattern && Math.min(LARGEST_MODULE, Math.floor(CODE_SIZE / pattern.modules));

  return (
    <View aria-hidden style={styles.outOfSight}>
      <View
        ref={view}
        collapsable={false}
        onLayout={take}
        style={styles.sheet}
        testID="sheet-picture"
      >
        <PictureHead title={t.facts([sheet.title, isolate(link?.town ?? outsideName(site))])}>
          <PictureText style={styles.source}>{sheet.source}</PictureText>
        </PictureHead>
        <View style={[styles.row, styles.headings]}>
          {cells(
            t.shareMonth.date,
            columns.map(({ heading }) => heading),
            styles.heading,
          )}
        </View>
        {sheet.dates.map((date, at) => (
          <View
            key={date}
            style={[
              styles.row,
              at % 2 === 1 && styles.band,
              weekdayOf(date) === FRIDAY && styles.friday,
            ]}
          >
            {cells(
              formatDay(date),
              columns.map(({ textOn }) => textOn(date)),
              styles.cell,
            )}
          </View>
        ))}
        <View style={styles.foot}>
          <View style={styles.notes}>
            {occasionLines(sheet, clock24).map((line) => (
              <PictureText key={line} style={styles.occasion}>
                {line}
              </PictureText>
            ))}
            {pattern && (
              <PictureText style={styles.occasion}>{t.monthSheet.scan(t.appName)}</PictureText>
            )}
            {[
              ...sheet.notes,
              t.facts([t.share.zone(formatZoneName(site.timezone)), t.appName]),
            ].map((note) => (
              <PictureText key={note} style={styles.note}>
                {note}
              </PictureText>
            ))}
          </View>
          {pattern && moduleSize && (
            <QrCode
              pattern={pattern}
              size={pattern.modules * moduleSize}
              label={t.mosqueLink.code}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const colors = lightColors;
const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  sheet: { position: 'absolute', width: WIDTH, backgroundColor: colors.surface },
  source: { color: colors.onNightMuted },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  headings: { paddingVertical: space.xs, backgroundColor: colors.accentWash },
  heading: { fontSize: 11.5, lineHeight: 16, fontWeight: '700', color: colors.text },
  cell: { fontSize: 13.5, lineHeight: 19, color: colors.text },
  band: { backgroundColor: colors.ground },
  friday: { backgroundColor: colors.accentWash },
  day: { width: 104 },
  time: { flex: 1, textAlign: 'center' },
  jamaah: { fontWeight: '700', color: colors.accent },
  foot: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  notes: { flex: 1, gap: space.sm, padding: space.md },
  occasion: { fontWeight: '600', color: colors.text },
  note: { fontSize: 12, lineHeight: 16, color: colors.muted },
});
