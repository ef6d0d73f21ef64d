import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { Message } from '../plain/Message';

export function NoPlace(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Message
      icon="location-outline"
      title={t.noPlace.title}
      body={t.noPlace.body}
      actionLabel={t.noPlace.action}
      onAction={() => navigation.navigate('Location')}
    />
  );
}
