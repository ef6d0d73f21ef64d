import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { useTodaysTimes } from '../../contexts/todaysTimes';
import type { MethodName } from '../../services/core/times/methods';
import { chooseMethod } from '../../services/places/placeMethod';
import type { Place } from '../../services/storage/records/places';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { Card } from '../plain/Card';
import { Choices } from '../plain/Choices';
import { Row } from '../plain/Row';

type Props = { title: string; methods: MethodName[]; almanac: PlaceAlmanac; children?: ReactNode };

/** People know their mosque's times, and not its angles. */
export function MethodChoices({ title, methods, almanac, children }: Props): ReactElement {
  const t = useStrings();
  const { site } = almanac;
  const { marked } = useTimeFormat(site.timezone);
  const timesWith = useTodaysTimes(almanac);
  const describe = (method: MethodName): { title: string; detail: string } => {
    const { sehriEnd, maghrib } = timesWith({ method });
    const { name, note } = t.methods[method];
    return { title: name, detail: `${t.method.times(marked(sehriEnd), marked(maghrib))}\n${note}` };
  };
  return (
    <Choices
      title={title}
      name="method"
      options={methods}
      describe={describe}
      value={site.method}
      onChange={(method) => chooseMethod(site, { method })}
    >
      {children}
    </Choices>
  );
}

export function AllMethodsRow({ place }: { place: Place }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="options-outline"
        title={t.method.all}
        onPress={() => navigation.navigate('Method', { placeId: place.id })}
        testID="all-methods"
      />
    </Card>
  );
}
