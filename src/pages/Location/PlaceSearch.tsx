import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Card } from '../../components/plain/Card';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import { TextField } from '../../components/plain/TextField';
import { LoadFailedBanner } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { strings } from '../../services/i18n/language';
import type { Spot } from '../../services/places/newPlace';
import { MAX_QUERY_LENGTH, searchPlaces } from '../../services/places/search';
import type { FoundPlace, SearchProblem, SearchResult } from '../../services/places/search';
import { surroundingsOfNamed } from '../../services/places/surroundings';
import { fullName } from '../../services/places/towns/gazetteer';
import { loadTownIndex, searchTowns } from '../../services/places/towns/townSearch';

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
  const [result, setResult] = useState<SearchResult | 'searching'>();
  // Nothing leaves the phone for these.
  const index = useLoaded(loadTownIndex);
  const towns = useMemo(
    () => (index.value && text.length <= MAX_QUERY_LENGTH ? searchTowns(index.value, text) : []),
    [index, text],
  );
  const request = useRef<AbortController>(undefined);
  useEffect(() => () => request.current?.abort(), []);

  const type = (typed: string): void => {
    request.current?.abort();
    setText(typed);
    setResult(undefined);
  };
  const search = async (): Promise<void> => {
    request.current?.abort();
    const { signal } = (request.current = new AbortController());
    setResult('searching');
    const found = await searchPlaces(text, signal);
    if (signal.aborted) return;
    setResult(found);
    if ('problem' in found && !isTypingMistake(found.problem)) onFailure();
  };
  const pickFound = async ({ countryName, ...found }: FoundPlace): Promise<void> =>
    onPick({ ...found, ...(await surroundingsOfNamed(found, countryName)), source: 'search' });

  const answer = result === 'searching' ? undefined : result;
  const problem = answer && 'problem' in answer ? answer.problem : undefined;
  const isMistake = problem && isTypingMistake(problem) && towns.length === 0;
  const options =
    answer && 'places' in answer
      ? answer.places.map((found) => ({
          title: found.name,
          detail: found.address === found.name ? undefined : found.address,
          onPress: () => void pickFound(found),
        }))
      : towns.map((town) => ({
          title: fullName(town),
          onPress: () => onPick({ ...town, name: fullName(town), source: 'search' }),
        }));

  return (
    <>
      <TextField
        label={t.location.searchLabel}
        hint={t.location.attribution}
        error={isMistake ? messageFor(problem) : undefined}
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
      {result === 'searching' && <Banner tone="info" message={t.location.searching} />}
      {result !== 'searching' && options.length > 0 && (
        <Card>
          {options.map((option, index) => (
            <Row key={index} icon="location-outline" testID="place-result" {...option} />
          ))}
        </Card>
      )}
      {text !== '' && !result && <LoadFailedBanner loaded={index} />}
      {/* After the built-in towns, which are the easier way on. */}
      {problem && !isTypingMistake(problem) && (
        <Banner message={messageFor(problem)} testID="search-problem" />
      )}
    </>
  );
}
