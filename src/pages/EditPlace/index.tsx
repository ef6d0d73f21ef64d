import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { SavedField } from '../../components/SavedField';
import { Screen } from '../../components/Screen';
import { ZoneRow } from '../../components/ZoneRow';
import { usePlace } from '../../contexts/records';
import type { PageProps } from '../../routes/types';
import { t } from '../../services/i18n/en';
import { formatPoint, isolate } from '../../services/i18n/format';
import { deletePlace, updatePlace } from '../../services/places/savedPlaces';
import { placeNameSchema } from '../../services/storage/schemas';

export function EditPlacePage({ navigation, route }: PageProps<'EditPlace'>): ReactElement | null {
  const place = usePlace(route.params.placeId);
  const [isConfirming, setIsConfirming] = useState(false);
  // Deleted, and the page is on its way out.
  if (!place) return null;

  return (
    <Screen title={t.location.editTitle} body="form">
      <SavedField
        label={t.location.name}
        saved={place.name}
        schema={placeNameSchema}
        tidy={(typed) => typed.trim()}
        onSave={(name) => updatePlace(place.id, { name })}
        testID="place-name"
      />
      <Card>
        <Row icon="location-outline" title={t.location.coordinates} detail={formatPoint(place)} />
        <ZoneRow place={place} />
      </Card>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t.location.delete}
        onPress={() => setIsConfirming(true)}
        testID="delete-place"
      />
      {isConfirming && (
        <ConfirmSheet
          title={t.location.deleteTitle(isolate(place.name))}
          message={place.isActive ? t.location.deleteActiveBody : t.location.deleteBody}
          confirmLabel={t.location.deleteConfirm}
          onConfirm={() => {
            navigation.goBack();
            deletePlace(place.id);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
