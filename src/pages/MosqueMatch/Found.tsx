import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { MOST_MISS, changedColumns } from '../../services/core/mosque/matchRows';
import type { Match } from '../../services/core/mosque/matchRows';
import { columnsIn } from '../../services/core/mosque/mosqueTable';
import { PRAYERS } from '../../services/core/times/prayers';
import { COLUMNS } from '../../services/core/times/tableDay';
import type { TableDays as Rows } from '../../services/core/times/tableDay';
import { formatDay, formatSigned } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { methodFacts } from '../../services/mosque/tableText';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** `rows`: those that were typed. */
export type Finding = Match & { rows: Rows };
type Props = {
  almanac: PlaceAlmanac;
  found: Finding;
  month: CalendarDay[];
  onAddRow?: () => void;
  onSave: () => void;
};

export function Found({ almanac, found, month, onAddRow, onSave }: Props): ReactElement {
  const t = useStrings();
  const typed = Object.values(found.rows).flatMap(columnsIn);
  const changed = changedColumns(almanac.site, month, almanac.calculation, found.calculation);
  const columns = COLUMNS.filter((column) => typed.includes(column) || changed.includes(column));
  const { imsak, offsets, asrSchool } = found.calculation;
  const facts = present(
    ...methodFacts(found.calculation),
    ...PRAYERS.map(
      (prayer) => offsets?.[prayer] && t.offsetOf(t.names[prayer], formatSigned(offsets[prayer])),
    ),
    imsak && t.tableMatch.imsak(imsak),
    asrSchool !== almanac.calculation.asrSchool && t.tableMatch.schools[asrSchool],
  );
  return (
    <Screen
      title={t.tableImport.review}
      body="list"
      footer={<Button label={t.tableMatch.use} onPress={onSave} testID="use-match" />}
    >
      <TableDays
        site={almanac.site}
        dates={month}
        columnsOn={() => columns}
        calculation={found.calculation}
        beside={{ calculation: almanac.calculation, spoken: t.tableMatch.compared }}
        header={
          <>
            <Text variant="strong" testID="match-found">
              {t.facts(facts)}
            </Text>
            <Text
              variant="caption"
              color="muted"
            >{`${t.tableMatch.within(found.within)} ${t.tableMatch.legend}`}</Text>
            {found.partsOn && (
              <Banner
                tone="info"
                message={t.tableMatch.parts(MOST_MISS, formatDay(found.partsOn))}
                action={onAddRow && { label: t.tableMatch.addRow, onPress: onAddRow }}
                testID="match-parts"
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
