import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { IconButton } from '../../components/plain/IconButton';
import { RadioRow } from '../../components/plain/RadioRow';
import { Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { formatZoneName } from '../../services/i18n/format';
import { followPhone } from '../../services/places/gps';
import { activatePlace } from '../../services/places/savedPlaces';
import { places } from '../../services/storage/records/places';
import type { Place } from '../../services/storage/records/places';

const SavedPlace = memo(function SavedPlace({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const facts = [
    place.isActive && t.location.inUse,
    place.source === 'gps' && t.location.followsPhone,
    formatZoneName(place.timezone),
  ];
  return (
    <RadioRow
      title={place.name}
      detail={t.facts(facts.filter((fact) => fact !== false))}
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
  const t = useStrings();
  const saved = useRecord(places);
  if (saved.length === 0) return null;
  return (
    <Section title={t.location.saved}>
      <Card role="radiogroup" aria-label={t.location.saved}>
        {saved.map((place) => (
          <SavedPlace key={place.id} place={place} />
        ))}
      </Card>
    </Section>
  );
}
