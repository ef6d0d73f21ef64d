import type { ReactElement } from 'react';
import { Text } from './Text';

/** Stands beside a form's button, since the field at fault may be out of view. */
export function Refusal(props: { testID: string; children: string }): ReactElement {
  return <Text variant="caption" color="danger" centered {...props} />;
}
