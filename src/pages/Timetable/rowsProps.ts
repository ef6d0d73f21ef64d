import type { ReactElement } from 'react';
import type { Fast } from '../../services/core/ramadan';

export type RowsProps = {
  fasts: Fast[];
  /** The row at the top when the list opens. */
  firstIndex: number;
  renderFast: (fast: Fast) => ReactElement;
  footer: ReactElement;
};
