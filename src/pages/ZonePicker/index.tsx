import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { List } from '../../components/plain/List';
import { RadioRow } from '../../components/plain/RadioRow';
import { Note } from '../../components/plain/Section';
import { TextField } from '../../components/plain/TextField';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { usePlace, useSetting } from '../../contexts/records';
import { usePhoneZone } from '../../contexts/timeFormat';
import { useLoaded } from '../../contexts/useLoaded';
import { formatTime, formatUtcOffset, formatZoneName } from '../../services/i18n/format';
import { chooseZone, resetZone } from '../../services/places/savedPlaces';
import { loadTownIndex } from '../../services/places/towns/townSearch';
import { searchZones } from '../../services/places/zoneSearch';

const MAX_FILTER_LENGTH = 60;
// A browser would also drop the focus whenever typing moves the list.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

export function ZonePickerPage({ placeId }: { placeId: string }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const place = usePlace(placeId);
  const current = place?.timezone;
  const towns = useLoaded(loadTownIndex).value;
  const phoneZone = usePhoneZone();
  const clock24 = useSetting('clock24');
  const now = useMinute();
  const [filter, setFilter] = useState('');
  const zones = useMemo(
    () => searchZones(filter, [current ?? phoneZone, phoneZone], now, towns),
    [filter, current, phoneZone, now, towns],
  );
  if (!place) return <Gone />;

  return (
    <Screen title={t.location.zone} body="list">
      <TextField
        label={t.location.zoneSearchLabel}
        value={filter}
        onChangeText={setFilter}
        maxLength={MAX_FILTER_LENGTH}
        testID="zone-search"
      />
      <List
        data={zones}
        keyExtractor={String}
        keyboardDismissMode={DISMISS_KEYBOARD}
        ListHeaderComponent={
          place.zoneChosen && filter === '' ? (
            <RadioRow
              title={t.location.zoneAutomatic}
              detail={t.location.zoneAutomaticDetail}
              checked={false}
              onPress={() => {
                void resetZone(place);
                navigation.goBack();
              }}
              testID="zone-automatic"
            />
          ) : undefined
        }
        ListEmptyComponent={<Note>{t.location.noZone}</Note>}
        renderItem={({ item: zone }) => (
          <RadioRow
            title={formatZoneName(zone)}
            detail={t.facts([formatTime(now, zone, clock24), formatUtcOffset(zone, now)])}
            checked={zone === current}
            onPress={() => {
              chooseZone(placeId, zone);
              navigation.goBack();
            }}
            testID={`zone-${zone}`}
          />
        )}
      />
    </Screen>
  );
}
