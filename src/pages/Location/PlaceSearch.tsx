import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { TextField } from '../../components/plain/TextField';
import { LoadFailedBanner } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useActivePlace } from '../../contexts/records';
import { usePhoneZone } from '../../contexts/timeFormat';
import { useLoaded } from '../../contexts/useLoaded';
import { countryOfZone } from '../../services/core/basics/zones';
import { pastedIn, pastedMessage } from '../../services/forms/coordinates';
import { strings } from '../../services/i18n/language';
import { present } from '../../services/i18n/present';
import { isolate } from '../../services/i18n/format';
import type { Spot } from '../../services/places/newPlace';
import { MAX_QUERY_LENGTH } from '../../services/places/search';
import type { FoundPlace, SearchProblem } from '../../services/places/search';
import { surroundingsOfNamed } from '../../services/places/surroundings';
import type { Surroundings } from '../../services/places/surroundings';
import { loadTownIndex, searchTowns } from '../../services/places/towns/townSearch';
import { Position } from './Position';
import { townOptions } from './townOptions';
import { useServiceSearch } from './useServiceSearch';

type Props = { onPick: (spot: Spot) => void; onFailure: () => void };

function messageFor(problem: SearchProblem): string {
  const t = strings();
  return problem === 'tooLong' ? t.tooLong(MAX_QUERY_LENGTH) : t.location.searchProblems[problem];
}

function isTypingMistake(problem: SearchProblem): boolean {
  return problem === 'empty' || problem === 'tooLong' || problem === 'noMatch';
}

/** Asks the service only on submit, because its policy forbids search-as-you-type. */
export function PlaceSearch({ onPick, onFailure }: Props): ReactElement {
  const t = useStrings();
  const [text, setText] = useState('');
  const { result, ask, clear } = useServiceSearch();
  // The built-in towns are searched as the user types, with no request.
  const index = useLoaded(loadTownIndex);
  const phoneCountry = countryOfZone(usePhoneZone());
  const placeCountry = useActivePlace()?.country;
  const pasted = useMemo(() => pastedIn(text), [text]);
  const towns = useMemo(
    () =>
      index.value && !pasted && text.length <= MAX_QUERY_LENGTH
        ? searchTowns(index.value, text, present(phoneCountry, placeCountry))
        : [],
    [index, text, pasted, phoneCountry, placeCountry],
  );

  const type = (typed: string): void => {
    clear();
    setText(typed);
  };
  const search = async (): Promise<void> => {
    // A position is never sent.
    if (pasted) return;
    const found = await ask(text);
    if (found && 'problem' in found && !isTypingMistake(found.problem)) onFailure();
  };
  const pickFound = async ({ countryName, ...found }: FoundPlace): Promise<void> =>
    onPick({ ...found, ...(await surroundingsOfNamed(found, countryName)), source: 'search' });

  const answer = result === 'searching' ? undefined : result;
  const problem = answer && 'problem' in answer ? answer.problem : undefined;
  const isMistake = problem && isTypingMistake(problem) && towns.length === 0;
  const options =
    answer && 'places' in answer
      ? answer.places.map((found) => ({
          title: isolate(found.name),
          detail: found.address === found.name ? undefined : isolate(found.address),
          onPress: () => void pickFound(found),
        }))
      : townOptions(towns, onPick);
  const point = pasted && 'lat' in pasted ? pasted : undefined;
  const pickSide = (side: Surroundings): void =>
    point && onPick({ ...point, ...side, source: 'manual' });
  const isUnknown = index.value && !pasted && !result && towns.length === 0 && text.trim() !== '';

  return (
    <>
      <TextField
        label={t.location.searchLabel}
        hint={t.location.attribution}
        error={
          pasted && 'problem' in pasted
            ? pastedMessage(pasted)
            : isMistake
              ? messageFor(problem)
              : undefined
        }
        value={text}
        onChangeText={type}
        onSubmitEditing={search}
        returnKeyType="search"
        autoCapitalize="words"
        action={
          <IconButton
            icon="search"
            label={t.location.search}
            onPress={search}
            testID="place-search-submit"
          />
        }
        testID="place-search"
      />
      {point && (
        <Position point={point} onChoose={pickSide}>
          {(side) => (
            <Button
              label={t.location.saveCoordinates}
              onPress={() => pickSide(side)}
              testID="position-save"
            />
          )}
        </Position>
      )}
      {isUnknown && <Note testID="no-town">{t.location.noTown}</Note>}
      {options.length > 0 && (
        <Card>
          {options.map((option, index) => (
            <Row key={index} icon="location-outline" testID="place-result" {...option} />
          ))}
        </Card>
      )}
      {result === 'searching' && <Banner tone="info" message={t.location.searching} />}
      {text !== '' && !result && <LoadFailedBanner loaded={index} />}
      {/* After the built-in towns, which are the easier way on. */}
      {problem && !isTypingMistake(problem) && (
        <Banner message={messageFor(problem)} testID="search-problem" />
      )}
    </>
  );
}
