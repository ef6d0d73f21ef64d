import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Absent } from '../../components/plain/Absent';
import { Card } from '../../components/plain/Card';
import type { IconName } from '../../components/plain/Icon';
import { Row } from '../../components/plain/Row';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { duasIn, loadDuaBook } from '../../services/library/duas/duas';
import { DUA_CATEGORIES } from '../../services/library/duas/files';
import type { DuaCategory } from '../../services/library/duas/files';

const ICONS: Record<DuaCategory, IconName> = {
  ramadan: 'moon-outline',
  iftar: 'restaurant-outline',
  morning: 'sunny-outline',
  evening: 'cloudy-night-outline',
  afterPrayer: 'time-outline',
  daily: 'home-outline',
};

export function DuasPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const loaded = useLoaded(loadDuaBook);
  const book = loaded.value;
  return (
    <Screen title={t.duas.title}>
      {book ? (
        <Card>
          {DUA_CATEGORIES.map((category) => (
            <Row
              key={category}
              icon={ICONS[category]}
              title={t.duas.categories[category]}
              detail={t.duas.count(duasIn(book, category).length)}
              onPress={() => navigation.navigate('DuaList', { category })}
              testID={`duas-${category}`}
            />
          ))}
        </Card>
      ) : (
        <Unloaded loaded={loaded} />
      )}
      {book && book.incomplete.length > 0 && <Absent what="duas" />}
    </Screen>
  );
}
