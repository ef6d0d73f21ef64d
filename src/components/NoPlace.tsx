import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '../services/i18n/en';
import { Message } from './Message';

export function NoPlace(): ReactElement {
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
