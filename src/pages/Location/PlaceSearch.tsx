import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Card } from '../../components/plain/Card';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { strings } from '../../services/i18n/language';
import type { NewPlace } from '../../services/places/savedPlaces';
import { MAX_QUERY_LENGTH, searchPlaces } from '../../services/places/search';
import type { SearchProblem, SearchResult } from '../../services/places/search';

type Props = { onPick: (place: NewPlace) => void; onFailure: () => void };

function messageFor(problem: SearchProblem): string {
  const t = strings();
  return problem === 'tooLong' ? t.tooLong(MAX_QUERY_LENGTH) : t.location.searchProblems[problem];
}

function isTypingMistake(problem: SearchProblem): boolean {
  return problem === 'empty' || problem === 'tooLong' || problem === 'noMatch';
}

/** Searches only on submit, because the service's policy forbids search-as-you-type. */
export function PlaceSearch({ onPick, onFailure }: Props): ReactElement {
  const t = useStrings();
  const [text, setText] = useState('');
  const [result, setResult] = useState<SearchResult | 'searching'>({ places: [] });
  const request = useRef<AbortController>(undefined);
  useEffect(() => () => request.current?.abort(), []);

  const search = async (): Promise<void> => {
    request.current?.abort();
    const { signal } = (request.current = new AbortController());
    setResult('searching');
    const found = await searchPlaces(text, signal);
    if (signal.aborted) return;
    setResult(found);
    if ('problem' in found && !isTypingMistake(found.problem)) onFailure();
  };

  const problem = result !== 'searching' && 'problem' in result ? result.problem : undefined;
  const places = result !== 'searching' && 'places' in result ? result.places : [];
  return (
    <>
      <TextField
        label={t.location.searchLabel}
        hint={t.location.attribution}
        error={problem && isTypingMistake(problem) ? messageFor(problem) : undefined}
        value={text}
        onChangeText={setText}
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
      {problem && !isTypingMistake(problem) && (
        <Banner message={messageFor(problem)} testID="search-problem" />
      )}
      {places.length > 0 && (
        <Card>
          {places.map(({ address, ...place }, index) => (
            <Row
              key={index}
              icon="location-outline"
              title={place.name}
              detail={address === place.name ? undefined : address}
              onPress={() => onPick({ ...place, source: 'search' })}
              testID="place-result"
            />
          ))}
        </Card>
      )}
    </>
  );
}
