import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useGps } from '../../contexts/gps';
import type { PageProps } from '../../routes/types';
import { t } from '../../services/i18n/en';
import type { GpsProblem } from '../../services/places/gps';
import { addPlace } from '../../services/places/savedPlaces';
import type { NewPlace } from '../../services/places/savedPlaces';
import { MAX_PLACES } from '../../services/storage/schemas';
import { CoordinateForm } from './CoordinateForm';
import { PlaceSearch } from './PlaceSearch';
import { SavedPlaces } from './SavedPlaces';

export function LocationPage({ navigation, route }: PageProps<'Location'>): ReactElement {
  const [problem, setProblem] = useState(route.params?.gpsProblem);
  const [showsCoordinates, setShowsCoordinates] = useState(false);

  const finish = (cause?: GpsProblem): void => (cause ? setProblem(cause) : navigation.goBack());
  const gps = useGps(finish);
  const choose = (place: NewPlace): boolean => {
    const isSaved = addPlace(place);
    finish(isSaved ? undefined : 'full');
    return isSaved;
  };

  return (
    <Screen
      title={t.location.title}
      body="form"
      footer={problem === 'full' && <Banner message={t.location.full(MAX_PLACES)} />}
    >
      {problem && problem !== 'full' && (
        <Banner message={t.location.gpsProblems[problem]} testID="gps-problem" />
      )}
      <PlaceSearch onPick={choose} onFailure={() => setShowsCoordinates(true)} />
      {showsCoordinates && <CoordinateForm onSubmit={choose} />}
      <Button
        kind="secondary"
        icon="navigate"
        label={gps.isLocating ? t.location.locating : t.location.useGps}
        busy={gps.isLocating}
        onPress={gps.locate}
        testID="use-gps"
      />
      {!showsCoordinates && (
        <Button
          kind="secondary"
          icon="keypad"
          label={t.location.enterCoordinates}
          onPress={() => setShowsCoordinates(true)}
          testID="enter-coordinates"
        />
      )}
      <SavedPlaces />
    </Screen>
  );
}
