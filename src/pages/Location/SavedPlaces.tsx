import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { useRecord } from '../../contexts/records';
import { t } from '../../services/i18n/en';
import { formatZoneName } from '../../services/i18n/format';
import { followPhone } from '../../services/places/gps';
import { activatePlace } from '../../services/places/savedPlaces';
import type { Place } from '../../services/storage/schemas';

const SavedPlace = memo(function SavedPlace({ place }: { place: Place }): ReactElement {
  const navigation = useNavigation();
  const facts = [
    place.isActive && t.location.inUse,
    place.source === 'gps' && t.location.followsPhone,
    formatZoneName(place.timezone),
  ];
  return (
    <RadioRow
      title={place.name}
      detail={facts.filter(Boolean).join(' · ')}
      checked={place.isActive}
      onPress={() => {
        activatePlace(place);
        void followPhone();
      }}
      action={
        <IconButton
          icon="create-outline"
          label={t.location.edit(place.name)}
          onPress={() => navigation.navigate('EditPlace', { placeId: place.id })}
          testID="edit-place"
        />
      }
      testID="saved-place"
    />
  );
});

export function SavedPlaces(): ReactElement | null {
  const places = useRecord('places');
  if (places.length === 0) return null;
  return (
    <Section title={t.location.saved}>
      <Card role="radiogroup" aria-label={t.location.saved}>
        {places.map((place) => (
          <SavedPlace key={place.id} place={place} />
        ))}
      </Card>
    </Section>
  );
}
