import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { runsOutOn } from '../../services/core/mosque/mosqueTable';
import { formatDay, isolate } from '../../services/i18n/format';
import type { PlaceAlmanac } from '../../services/times/almanac';

type Props = { almanac: PlaceAlmanac; now: Instant };

export function TableEnding({ almanac: { site, calculation }, now }: Props): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const { table, method } = calculation;
  const last = table && runsOutOn(table, dateIn(site.timezone, now));
  if (!last) return null;
  return (
    <Banner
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
