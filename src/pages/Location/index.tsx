import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { useGps } from '../../contexts/gps';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import type { GpsProblem } from '../../services/places/gps';
import type { Spot } from '../../services/places/newPlace';
import { addPlace, isListFull } from '../../services/places/savedPlaces';
import { MAX_PLACES, places } from '../../services/storage/records/places';
import { CoordinateForm } from './CoordinateForm';
import { PlaceSearch } from './PlaceSearch';
import { SavedPlaces } from './SavedPlaces';

export function LocationPage({ gpsProblem }: { gpsProblem?: GpsProblem }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const [problem, setProblem] = useState(gpsProblem);
  const [showsCoordinates, setShowsCoordinates] = useState(false);
  const isFull = useSelected(places, isListFull);

  const finish = (cause?: GpsProblem): void => {
    setProblem(cause);
    if (!cause && navigation.isFocused()) navigation.goBack();
  };
  const gps = useGps(finish);
  const choose = (spot: Spot): boolean => {
    const isSaved = addPlace(spot);
    finish(isSaved ? undefined : 'full');
    return isSaved;
  };

  // Pinned, since the button that caused it may be anywhere on a long page.
  const message =
    problem === 'full'
      ? isFull && t.location.full(MAX_PLACES)
      : problem && t.location.gpsProblems[problem];
  return (
    <Screen
      title={t.location.title}
      body="form"
      footer={
        message ? (
          <Banner
            message={message}
            action={{ label: t.ok, onPress: () => setProblem(undefined) }}
            testID="gps-problem"
          />
        ) : undefined
      }
    >
      <PlaceSearch onPick={choose} onFailure={() => setShowsCoordinates(true)} />
      {showsCoordinates && <CoordinateForm onSubmit={choose} />}
      <Button
        kind="secondary"
        icon="navigate"
        label={gps.isLocating ? t.location.locating : t.location.useGps}
        busy={gps.isLocating}
        onPress={() => {
          setProblem(undefined);
          void gps.locate();
        }}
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
