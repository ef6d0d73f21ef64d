import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Absent } from '../../components/plain/Absent';
import { Card } from '../../components/plain/Card';
import type { IconName } from '../../components/plain/Icon';
import { Row } from '../../components/plain/Row';
import { Section } from '../../components/plain/Section';
import { Unloaded } from '../../components/plain/Unloaded';
import { useTasbeehTexts } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { useSession } from '../../contexts/sitting';
import { SITTINGS } from '../../services/core/devotions/adhkar';
import type { Sitting } from '../../services/core/devotions/adhkar';
import { duasIn } from '../../services/library/duas/duas';
import { DUA_CATEGORIES } from '../../services/library/duas/files';
import type { DuaCategory } from '../../services/library/duas/files';
import type { TasbeehTexts } from '../../services/library/tasbeeh/counters';
import { unsaid } from '../../services/library/tasbeeh/sitting';
import { tallies } from '../../services/storage/records/tasbeeh';

const ICONS: Record<DuaCategory, IconName> = {
  ramadan: 'moon-outline',
  iftar: 'restaurant-outline',
  morning: 'sunny-outline',
  evening: 'cloudy-night-outline',
  afterPrayer: 'time-outline',
  daily: 'home-outline',
};

function SittingRow({ sitting, texts }: { sitting: Sitting; texts: TasbeehTexts }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const [session] = useSession(sitting, texts);
  const all = session.steps.length;
  const said = useSelected(tallies, (counts) => all - unsaid(counts, session).length);
  return (
    <Row
      icon={said === all ? 'checkmark-circle' : ICONS[sitting]}
      title={t.adhkar.titles[sitting]}
      detail={said === all ? t.adhkar.allSaid : t.adhkar.said(said, all)}
      onPress={() => navigation.navigate('Adhkar', { sitting })}
      testID={`sitting-${sitting}`}
    />
  );
}

function Contents({ texts }: { texts: TasbeehTexts }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t.adhkar.sittings}>
        <Card>
          {SITTINGS.map((sitting) => (
            <SittingRow key={sitting} sitting={sitting} texts={texts} />
          ))}
        </Card>
      </Section>
      <Section title={t.adhkar.allDuas}>
        <Card>
          {DUA_CATEGORIES.map((category) => (
            <Row
              key={category}
              icon={ICONS[category]}
              title={t.duas.categories[category]}
              detail={t.duas.count(duasIn(texts, category).length)}
              onPress={() => navigation.navigate('DuaList', { category })}
              testID={`duas-${category}`}
            />
          ))}
        </Card>
      </Section>
      {texts.incomplete.length > 0 && <Absent what="duas" />}
    </>
  );
}

export function DuasPage(): ReactElement {
  const t = useStrings();
  const texts = useTasbeehTexts();
  return (
    <Screen title={t.duas.title}>
      {texts.value ? <Contents texts={texts.value} /> : <Unloaded loaded={texts} />}
    </Screen>
  );
}
