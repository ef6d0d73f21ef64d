import type { ReactNode } from 'react';

export type OverlayProps = {
  /** Changes when another sheet comes into view. */
  topId: string;
  label: string;
  onClose: () => void;
  children: ReactNode;
};

export type UnderlayProps = { isCovered: boolean; children: ReactNode };
