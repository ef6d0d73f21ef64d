import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { firstOnPage, inPrint, juzOf } from '../../services/core/quran/prints';
import type { PrintedOutline } from '../../services/core/quran/prints';
import { refOf } from '../../services/core/quran/quranOutline';
import type { Reference } from '../../services/core/quran/referenceSearch';
import { ayahName } from '../../services/library/quran/surahName';
import { JuzRow, SurahRow } from './rows';
import type { Open } from './rows';

type Props = { outline: PrintedOutline; reference: Reference; onOpen: Open };

export function ReferenceRow({ outline, reference, onOpen }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  switch (reference.kind) {
    case 'surah':
      return <SurahRow surah={reference.surah} onOpen={onOpen} />;
    case 'juz': {
      const { juzStarts } = reference.isPara ? inPrint(outline, 'indopak') : outline;
      return <JuzRow outline={{ ...outline, juzStarts }} juz={reference.juz} onOpen={onOpen} />;
    }
    case 'page': {
      const id = firstOnPage(outline, reference.page);
      const first = refOf(outline, id);
      return (
        <Row
          icon="document-text-outline"
          title={t.quran.page(reference.page)}
          detail={t.facts([ayahName(outline, first), t.quran.juz(juzOf(outline, id))])}
          onPress={() => navigation.navigate('Mushaf', { number: String(reference.page) })}
          testID={`found-page-${reference.page}`}
        />
      );
    }
    case 'ayah': {
      const { ayah } = reference;
      return (
        <Row
          icon="book-outline"
          title={ayahName(outline, ayah)}
          onPress={() => onOpen(ayah)}
          testID={`found-${ayah.surah}-${ayah.ayah}`}
        />
      );
    }
  }
}
