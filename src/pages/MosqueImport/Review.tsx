import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useTableContext, useTableOwner } from '../../contexts/mosque';
import { columnsIn, datesOf } from '../../services/core/mosque/mosqueTable';
import type { ReadTable, SheetColumn } from '../../services/core/mosque/parseTimetable';
import { shortFastIn } from '../../services/core/mosque/tableChecks';
import { PRAYERS } from '../../services/core/times/prayers';
import { present } from '../../services/i18n/present';
import { offsetsBeside } from '../../services/places/tableOffsets';
import { omissionsOf, warningsOf } from '../../services/mosque/sheetText';
import { spanOf } from '../../services/mosque/tableText';
import type { Place } from '../../services/storage/records/places';
import { Columns } from './Columns';

type Props = {
  place: Place;
  name: string;
  text: string;
  table: ReadTable;
  onColumn: (column: SheetColumn) => void;
  onSave: () => void;
};

export function Review({ place, name, text, table, onColumn, onSave }: Props): ReactElement {
  const t = useStrings();
  const { calculation, today } = useTableContext(place);
  const owner = useTableOwner(place);
  const { days } = table;
  const dates = datesOf(days);
  const offsets = offsetsBeside(days, place);
  const short = useMemo(() => shortFastIn(days, place), [days, place]);
  const warnings = warningsOf(table, today, short);
  const omissions = omissionsOf(table, text);
  const notes = present(
    t.tableImport.legend,
    owner && t.tableImport.merges,
    PRAYERS.some((prayer) => offsets[prayer] !== place.offsets[prayer]) &&
      t.tableImport.dropsOffsets,
  );
  return (
    <Screen
      title={t.tableImport.review}
      body="list"
      footer={
        dates.length > 0 ? (
          <Button label={t.tableImport.use} onPress={onSave} testID="use-table" />
        ) : undefined
      }
    >
      <TableDays
        site={place}
        dates={dates}
        columnsOn={(date) => columnsIn(days[date])}
        calculation={{ ...calculation, table: { name, days, offsets } }}
        beside={{ calculation, spoken: t.tableImport.compared }}
        header={
          <>
            <Text variant="strong" testID="table-span">
              {spanOf(dates)}
            </Text>
            {warnings.length > 0 && (
              <Banner message={warnings.join('\n')} testID="table-warnings" />
            )}
            <Text variant="caption" color="muted">
              {t.tableImport.columns}
            </Text>
            <Columns columns={table.columns} onPress={onColumn} />
            {omissions.length > 0 && (
              <Banner tone="info" message={omissions.join('\n')} testID="table-omissions" />
            )}
            <Text variant="caption" color="muted">
              {notes.join(' ')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
