import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, ReactElement } from 'react';
import { useDirection } from '../../contexts/language';
import { useColors } from '../theme';
import type { ColorName } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; color?: ColorName; size?: number };

const POINTS_SIDEWAYS = /^(arrow|chevron|caret|play-skip)-(back|forward|undo)|^list/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'accent', size = 22 }: Props): ReactElement {
  const isMirrored = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <Ionicons
      style={isMirrored && MIRRORED}
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}
