import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AtPlace } from '../../components/connected/AtPlace';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { Button } from '../../components/plain/Button';
import { ButtonRow } from '../../components/plain/ButtonRow';
import { Pager } from '../../components/plain/Pager';
import { Segments } from '../../components/plain/Segments';
import { ShareBanner } from '../../components/plain/ShareBanner';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { dateIn } from '../../services/core/basics/zones';
import { addMonths } from '../../services/core/calendar/monthGrid';
import { writeCsv } from '../../services/core/mosque/monthCsv';
import * as months from '../../services/core/mosque/monthSheet';
import type { Month, MonthKind } from '../../services/core/mosque/monthSheet';
import { columnsIn } from '../../services/core/mosque/mosqueTable';
import { shareFile } from '../../services/device/sharing/shareFile';
import type { FileOutcome } from '../../services/device/sharing/shareTypes';
import { noticeSheet } from '../../services/mosque/noticeSheet';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { LinkedPicture } from './LinkedPicture';

function Months({ almanac, linked }: { almanac: PlaceAlmanac; linked?: string }): ReactElement {
  const t = useStrings();
  const { site, calendar } = almanac;
  const [today] = useState(() => dateIn(site.timezone, Date.now()));
  const [month, setMonth] = useState(
    () => months.parseMonth(linked) ?? months.monthOf(today, 'gregorian', calendar),
  );
  const sheet = noticeSheet(month, almanac);
  const [wantsPicture, setWantsPicture] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const [outcome, setOutcome] = useState<FileOutcome>();
  const { dates, days } = sheet;
  const fileName = `prayer-times-${months.monthKey(month)}`;

  const turnTo = (other: Month): void => {
    if (isDrawing) return;
    setMonth(other);
    setOutcome(undefined);
  };
  const neighbour = (by: number): Month | undefined => {
    const other = addMonths(month, by);
    return months.kindOf(other) && other;
  };
  const changeKind = (kind: MonthKind): void => {
    const middle = dates[Math.floor(dates.length / 2) - 1] ?? today;
    const other = months.monthOf(dates.includes(today) ? today : middle, kind, calendar);
    if (months.kindOf(other)) turnTo(other);
  };
  const shareCsv = async (): Promise<void> => {
    const content = writeCsv(days);
    setOutcome(
      await shareFile({ name: `${fileName}.csv`, type: 'text/csv', content, encoding: 'utf8' }),
    );
  };
  const draw = (): void => {
    setWantsPicture(true);
    setIsDrawing(true);
  };
  const sharePicture = async (picture: Promise<string>): Promise<void> => {
    const shared = picture.then((content) =>
      shareFile({ name: `${fileName}.png`, type: 'image/png', content, encoding: 'base64' }),
    );
    setOutcome(await shared.catch(() => 'failed' as const));
    setIsDrawing(false);
  };

  return (
    <Screen
      title={t.monthSheet.title}
      body="list"
      footer={
        <View style={styles.footer}>
          <ShareBanner outcome={outcome} words={t.timetable} />
          <ButtonRow>
            <Button
              label={t.shareMonth.picture}
              busy={isDrawing}
              onPress={draw}
              testID="share-picture"
            />
            <Button
              kind="secondary"
              label={t.monthSheet.csv}
              onPress={() => void shareCsv()}
              testID="share-csv"
            />
          </ButtonRow>
          {wantsPicture && (
            <LinkedPicture
              almanac={almanac}
              sheet={sheet}
              isDrawing={isDrawing}
              onDrawn={sharePicture}
            />
          )}
        </View>
      }
    >
      <Pager
        name="sheet-month"
        labels={{ previous: t.calendar.previousMonth, next: t.calendar.nextMonth }}
        previous={neighbour(-1)}
        next={neighbour(1)}
        onTurn={turnTo}
      >
        <Text role="heading" variant="heading" centered testID="sheet-month">
          {sheet.title}
        </Text>
      </Pager>
      <TableDays
        site={site}
        calculation={sheet.almanac.calculation}
        dates={dates}
        columnsOn={(date) => columnsIn(days[date])}
        congregationsOn={(date) => days[date]?.congregation}
        header={
          <>
            <Segments
              label={t.monthSheet.calendar}
              name="month-kind"
              options={months.MONTH_KINDS}
              describe={(kind) => t.monthSheet.kinds[kind]}
              value={months.kindOf(month) ?? 'gregorian'}
              onChange={changeKind}
            />
            <Text variant="caption" color="muted" testID="sheet-notes">
              {[sheet.source, ...sheet.notes].join('\n')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}

/** `month` is `2027-02`, or of the Hijri calendar `1448-09`. */
export function MonthSheetPage(props: { placeId?: string; month?: string }): ReactElement {
  return (
    <AtPlace placeId={props.placeId} title={useStrings().monthSheet.title}>
      {(almanac) => <Months almanac={almanac} linked={props.month} />}
    </AtPlace>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm } });
