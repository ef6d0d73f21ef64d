import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../contexts/language';
import { LANGUAGES } from '../../services/i18n/languages';
import { Icon } from '../../components/plain/Icon';
import { Row } from '../../components/plain/Row';

/** Its icon and the language's own name let it be found in a language that one cannot read. */
export function LanguageRow(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Row
      start={<Icon name="language" />}
      title={t.language.title}
      detail={LANGUAGES[useLanguage().code].name}
      onPress={() => navigation.navigate('Language')}
      testID="open-language"
    />
  );
}
