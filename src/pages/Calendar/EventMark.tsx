import type { ReactElement } from 'react';
import { Icon } from '../../components/plain/Icon';
import type { ColorName } from '../../components/theme';

const MARK_SIZE = 10;

/** A star on an event's date, and a crescent on the evening that its night begins. */
export function EventMark({ isEve, color }: { isEve: boolean; color?: ColorName }): ReactElement {
  return <Icon name={isEve ? 'moon' : 'star'} size={MARK_SIZE} color={color} />;
}
