import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, space } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  body: string;
  actionLabel: string;
  onAction: () => void;
};

/** Fills a page that has nothing else to show, and says what to do next. */
export function Message({ icon, title, body, actionLabel, onAction }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={48} />
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {body}
      </Text>
      <Button label={actionLabel} onPress={onAction} testID="message-action" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    maxWidth: MAX_CONTENT_WIDTH,
    padding: space.xl,
  },
});
