import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '../theme';
import type { ColorName } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'accent', size = 22 }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
