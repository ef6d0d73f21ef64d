import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { IconButton } from '../../components/plain/IconButton';
import { RadioRow } from '../../components/plain/RadioRow';
import { Section } from '../../components/plain/Section';
import { useIsPositionUnchecked } from '../../contexts/gps';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { useIsDrawn } from '../../contexts/useIsDrawn';
import { formatPoint, formatZoneName, leftToRight } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { followPhone } from '../../services/places/gps';
import { placeName, placeTitle } from '../../services/places/placeTitle';
import { activatePlace } from '../../services/places/savedPlaces';
import { places } from '../../services/storage/records/places';
import type { Place } from '../../services/storage/records/places';

const FIRST_ROWS = 10;

type Props = { place: Place; hasNamesake: boolean };

const SavedPlace = memo(function SavedPlace({ place, hasNamesake }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const isUnchecked = useIsPositionUnchecked();
  const facts = present(
    place.isActive && t.location.inUse,
    place.source === 'gps' && (isUnchecked ? t.location.unchecked : t.location.followsPhone),
    hasNamesake && leftToRight(formatPoint(place)),
    formatZoneName(place.timezone),
  );
  return (
    <RadioRow
      title={placeTitle(place)}
      detail={t.facts(facts)}
      checked={place.isActive}
      onPress={() => {
        activatePlace(place);
        void followPhone();
        navigation.goBack();
      }}
      action={
        <IconButton
          icon="create-outline"
          label={t.location.edit(placeName(place))}
          onPress={() => navigation.navigate('EditPlace', { placeId: place.id })}
          testID="edit-place"
        />
      }
      testID="saved-place"
    />
  );
});

export function SavedPlaces(): ReactElement | null {
  const t = useStrings();
  const saved = useRecord(places);
  const shown = useIsDrawn() ? saved : saved.slice(0, FIRST_ROWS);
  if (saved.length === 0) return null;
  const names = saved.map(placeName);
  return (
    <Section title={t.location.saved}>
      <Card role="radiogroup" aria-label={t.location.saved}>
        {shown.map((place) => (
          <SavedPlace
            key={place.id}
            place={place}
            hasNamesake={names.indexOf(placeName(place)) !== names.lastIndexOf(placeName(place))}
          />
        ))}
      </Card>
    </Section>
  );
}
