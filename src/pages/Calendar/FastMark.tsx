import type { ReactElement } from 'react';
import { Icon } from '../../components/plain/Icon';
import { STANDING_ICONS } from '../../components/plain/standingIcons';
import type { ColorName } from '../../components/theme';
import type { Standing } from '../../services/core/fasts/owedFasts';

const INKS = { kept: 'muted', missed: 'text', planned: 'accent', off: 'muted' } as const;

export function FastMark({
  standing,
  color,
}: {
  standing: Standing;
  color?: ColorName;
}): ReactElement {
  return <Icon name={STANDING_ICONS[standing]} size={13} color={color ?? INKS[standing]} />;
}
