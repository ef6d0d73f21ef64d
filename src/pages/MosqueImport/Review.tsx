import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useTableContext, useTableOwner } from '../../contexts/mosque';
import { columnsIn, datesOf, missingDays } from '../../services/core/mosque/mosqueTable';
import { PRAYERS } from '../../services/core/times/prayers';
import type { MosqueTable } from '../../services/core/times/tableDay';
import { formatDayAndYear } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { offsetsBeside } from '../../services/mosque/saveTable';
import { spanOf } from '../../services/mosque/tableText';
import type { Place } from '../../services/storage/records/places';

type Props = { place: Place; table: MosqueTable; onSave: () => void };

export function Review({ place, table, onSave }: Props): ReactElement {
  const t = useStrings();
  const { calculation, today } = useTableContext(place);
  const owner = useTableOwner(place);
  const dates = datesOf(table.days);
  const gaps = missingDays(dates);
  const offsets = offsetsBeside(table.days, place);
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
      footer={<Button label={t.tableImport.use} onPress={onSave} testID="use-table" />}
    >
      <TableDays
        site={place}
        dates={dates}
        columnsOn={(date) => columnsIn(table.days[date])}
        calculation={{ ...calculation, offsets, table }}
        beside={{ calculation, spoken: t.tableImport.compared }}
        header={
          <>
            <Text variant="strong" testID="table-span">
              {spanOf(dates)}
            </Text>
            {dates.every((date) => date < today) && <Banner message={t.tableImport.isOver} />}
            {gaps && (
              <Banner
                message={t.tableImport.missingDays(gaps.count, formatDayAndYear(gaps.first))}
              />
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
