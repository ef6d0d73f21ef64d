import { useState } from 'react';
import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { MethodRow } from '../../components/connected/MethodRow';
import { Screen } from '../../components/connected/Screen';
import { ZoneRow } from '../../components/connected/ZoneRow';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { Row } from '../../components/plain/Row';
import { SavedField } from '../../components/plain/SavedField';
import { useStrings } from '../../contexts/language';
import { usePlace, useSelected } from '../../contexts/records';
import { offerUndo } from '../../contexts/undoOffer';
import { oneLine } from '../../services/core/basics/plainText';
import { placeNameSchema } from '../../services/forms/nameRules';
import { formatPoint, isolate, leftToRight } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { placeName } from '../../services/places/placeTitle';
import { deletePlace, renamePlace } from '../../services/places/savedPlaces';
import { mosques } from '../../services/storage/records/mosques';

export function EditPlacePage({ placeId }: { placeId: string }): ReactElement {
  const t = useStrings();
  const place = usePlace(placeId);
  const table = useSelected(mosques, (names) => names[placeId]);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!place) return <Gone />;

  const losses = present(
    place.isActive && t.location.deleteActiveBody,
    table && t.deletesTable(isolate(table)),
  );
  const remove = (): void =>
    offerUndo({ message: t.removed(isolate(placeName(place))), undo: deletePlace(place.id) });

  return (
    <Screen title={t.location.editTitle} body="form">
      <SavedField
        label={t.location.name}
        saved={placeName(place)}
        schema={placeNameSchema}
        tidy={oneLine}
        onSave={(name) => renamePlace(place.id, name)}
        testID="place-name"
      />
      <Card>
        <Row
          icon="location-outline"
          title={t.location.coordinates}
          detail={leftToRight(formatPoint(place))}
        />
        <ZoneRow place={place} />
        <MethodRow place={place} />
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
          title={t.location.deleteTitle(isolate(placeName(place)))}
          message={losses.join(' ') || t.location.deleteBody}
          confirmLabel={t.location.deleteConfirm}
          onConfirm={remove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
