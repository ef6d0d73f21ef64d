import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { useGps } from '../../contexts/gps';
import { useStrings } from '../../contexts/language';
import type { GpsProblem } from '../../services/places/gps';
import { addPlace } from '../../services/places/savedPlaces';
import type { NewPlace } from '../../services/places/savedPlaces';
import { MAX_PLACES } from '../../services/storage/records/places';
import { CoordinateForm } from './CoordinateForm';
import { PlaceSearch } from './PlaceSearch';
import { SavedPlaces } from './SavedPlaces';

export function LocationPage({ gpsProblem }: { gpsProblem?: GpsProblem }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const [problem, setProblem] = useState(gpsProblem);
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
