import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  leadsToItself?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, ...props }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
