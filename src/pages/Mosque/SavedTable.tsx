import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MosqueExtras } from '../../components/connected/MosqueExtras';
import { Screen } from '../../components/connected/Screen';
import { TableDays } from '../../components/connected/TableDays';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
import { Button } from '../../components/plain/Button';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { IconButton } from '../../components/plain/IconButton';
import { SavedField } from '../../components/plain/SavedField';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTableContext } from '../../contexts/mosque';
import { useLoadedRecord } from '../../contexts/records';
import { oneLine } from '../../services/core/basics/plainText';
import { columnsIn, comingFirst, datesOf } from '../../services/core/mosque/mosqueTable';
import { PRAYERS } from '../../services/core/times/prayers';
import { tableNameSchema } from '../../services/forms/nameRules';
import { isolate } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { giveUpTable, renameTable } from '../../services/mosque/saveTable';
import { spanOf } from '../../services/mosque/tableText';
import { tableRecord } from '../../services/storage/records/mosques';
import type { Place } from '../../services/storage/records/places';
import { offsetsWithoutTable } from '../../services/times/almanac';
import type { TableOwner } from '../../services/times/tableOwner';

export function SavedTable({ place, owner }: { place: Place; owner: TableOwner }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const table = useLoadedRecord(tableRecord(owner.id));
  const { calculation, today } = useTableContext(place);
  const [isRemoving, setIsRemoving] = useState(false);
  const days = table.value;
  if (!days) return <UnloadedScreen title={t.mosque.title} loaded={table} />;
  const dates = datesOf(days);
  const offsets = offsetsWithoutTable(place);
  const placeId = place.id;

  return (
    <Screen
      title={t.mosque.title}
      titleAction={
        <IconButton
          icon="trash-outline"
          label={t.mosque.remove}
          onPress={() => setIsRemoving(true)}
          testID="remove-table"
        />
      }
      body="list"
      footer={
        <Button
          kind="secondary"
          icon="add"
          label={t.mosque.addDays}
          onPress={() => navigation.navigate('MosqueImport', { placeId })}
          testID="open-import"
        />
      }
    >
      <TableDays
        site={place}
        dates={comingFirst(dates, today)}
        columnsOn={(date) => columnsIn(days[date])}
        calculation={{ ...calculation, offsets: undefined, table: { name: owner.name, days } }}
        onPress={(date) => navigation.navigate('MosqueDay', { placeId, date })}
        header={
          <>
            <SavedField
              label={t.mosque.name}
              saved={owner.name}
              schema={tableNameSchema}
              tidy={oneLine}
              onSave={(name) => renameTable(owner.id, name)}
              testID="saved-table-name"
            />
            <View style={styles.edgeToEdge}>
              <MosqueExtras placeId={placeId} canShare isBrief />
            </View>
            <Text variant="caption" color="muted">
              {present(
                spanOf(dates),
                owner.id !== placeId && t.mosque.lent,
                t.mosque.correctHint,
              ).join('\n')}
            </Text>
          </>
        }
      />
      {isRemoving && (
        <ConfirmSheet
          title={t.mosque.remove}
          message={present(
            t.mosque.removeBody(isolate(owner.name), t.methods[place.method].name),
            PRAYERS.some((prayer) => offsets[prayer] !== place.offsets[prayer]) &&
              t.mosque.offsetsReturn,
          ).join(' ')}
          confirmLabel={t.mosque.remove}
          onConfirm={() => giveUpTable(owner.id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
