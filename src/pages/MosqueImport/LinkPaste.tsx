import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { TextField } from '../../components/plain/TextField';
import { useStrings } from '../../contexts/language';
import { mosqueFragmentIn } from '../../services/navigation/mosqueFragment';

/** The import, for someone who has no place yet: only a link can be taken. */
export function LinkPaste(): ReactElement {
  const t = useStrings().mosqueLink;
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [tried, setTried] = useState<string>();
  const open = (): void => {
    const fragment = mosqueFragmentIn(text);
    if (fragment) navigation.navigate('MosqueLink', { fragment });
    else setTried(text);
  };
  return (
    <Screen title={t.open} body="form">
      <TextField
        multiline
        label={t.paste}
        value={text}
        onChangeText={setText}
        error={tried === text ? t.problems.none : undefined}
        autoCapitalize="none"
        numberOfLines={6}
        testID="table-text"
      />
      <Button label={t.preview} onPress={open} testID="check-table" />
    </Screen>
  );
}
