import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Gone } from '../../components/connected/Gone';
import { MethodChoices } from '../../components/connected/MethodChoices';
import { MosqueRow } from '../../components/connected/MosqueRow';
import { Screen } from '../../components/connected/Screen';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { usePlace } from '../../contexts/records';
import { useIsDrawn } from '../../contexts/useIsDrawn';
import { likelyMethods, standingOfDefault } from '../../services/core/times/defaultsFor';
import { METHOD_NAMES, STANDARD_METHODS } from '../../services/core/times/methods';
import type { MethodName } from '../../services/core/times/methods';
import { isolate } from '../../services/i18n/format';
import { placeName } from '../../services/places/placeTitle';
import { almanacOf } from '../../services/times/almanac';
import { Imsak } from './Imsak';
import { OwnAngles } from './OwnAngles';

const EVERYWHERE: MethodName[] = [
  ...STANDARD_METHODS,
  'Moonsighting',
  'DiyanetEurope',
  'Jafari',
  'Own',
];

export function MethodPage({ placeId }: { placeId: string }): ReactElement {
  const t = useStrings();
  const place = usePlace(placeId);
  // The rows stay where they are while the user compares them.
  const [atFirst] = useState(place?.method);
  const showsCountries = useIsDrawn();
  if (!place || !atFirst) return <Gone />;

  const almanac = almanacOf(place);
  const standing = standingOfDefault(place);
  const likely = [...new Set([...likelyMethods(place), atFirst])];
  const others = EVERYWHERE.filter((method) => !likely.includes(method));
  const countries = METHOD_NAMES.filter((method) => ![...likely, ...others].includes(method));
  const ownAnglesIn = (methods: MethodName[]): ReactNode =>
    place.method === 'Own' && methods.includes('Own') && <OwnAngles almanac={almanac} />;

  return (
    <Screen title={t.method.title}>
      <Note>{`${isolate(placeName(place))}\n${t.method.hint}`}</Note>
      <MosqueRow place={place} />
      <MethodChoices title={t.method.likely} methods={likely} almanac={almanac}>
        {ownAnglesIn(likely)}
        {standing !== 'national' && <Note>{t.method[standing]}</Note>}
      </MethodChoices>
      <Imsak almanac={almanac} />
      <MethodChoices title={t.method.others} methods={others} almanac={almanac}>
        {ownAnglesIn(others)}
      </MethodChoices>
      {showsCountries && (
        <MethodChoices title={t.method.countries} methods={countries} almanac={almanac} />
      )}
    </Screen>
  );
}
