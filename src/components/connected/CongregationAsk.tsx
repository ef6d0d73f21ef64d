import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { Congregation } from '../../services/core/times/congregations';
import { misfitText } from '../../services/mosque/congregationText';
import type { Place } from '../../services/storage/records/places';
import { Banner } from '../plain/Banner';

type Props = { place: Place; congregations: Congregation[] };

/** Asks for a time that the season has put outside its prayer's. */
export function CongregationAsk({ place, congregations }: Props): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const clock24 = useSetting('clock24');
  const misfits = congregations.filter(({ misfit }) => misfit);
  const [first] = misfits;
  if (!first) return null;
  const placeId = place.id;
  const correct = (): void =>
    first.isTyped
      ? navigation.navigate('Congregations', { placeId, date: first.date })
      : navigation.navigate('MosqueDay', { placeId, date: first.date });
  return (
    <Banner
      tone="info"
      message={misfits.map((each) => misfitText(each, place.timezone, clock24)).join('\n')}
      action={{ label: t.congregation.ask, onPress: correct }}
      testID="stale-congregation"
    />
  );
}
