import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { needsAnotherRow, runsOutOn } from '../../services/core/mosque/mosqueTable';
import { formatDay, isolate } from '../../services/i18n/format';
import { updatePlace } from '../../services/places/savedPlaces';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** Says when a mosque's table, or the rows that a method was matched to, are about to run out. */
export function useTableEnding(
  { site, calculation }: PlaceAlmanac,
  now: Instant,
): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const { table, method } = calculation;
  const today = dateIn(site.timezone, now);
  if (!table && site.matched?.method === method && needsAnotherRow(site.matched.partsOn, today))
    return (
      <Banner
        key="table"
        tone="info"
        message={t.mosque.checkMatch}
        action={{
          label: t.tableMatch.addRow,
          onPress: () => navigation.navigate('MosqueMatch', { placeId: site.id }),
        }}
        dismiss={{
          label: t.mosque.stillRight,
          onPress: () => updatePlace(site.id, { matched: undefined }),
        }}
        testID="match-ending"
      />
    );
  const last = table && runsOutOn(table, today);
  if (!last) return null;
  return (
    <Banner
      key="table"
      tone="info"
      message={t.mosque.runsOut(isolate(table.name), formatDay(last), t.methods[method].name)}
      action={{
        label: t.mosque.addDays,
        onPress: () => navigation.navigate('MosqueImport', { placeId: site.id }),
      }}
      testID="table-ending"
    />
  );
}
