// A browser's Modal holds the keyboard's focus, takes Escape, and hides the page from a reader.
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps, UnderlayProps } from './overlayProps';

export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export function Underlay({ children }: UnderlayProps): ReactNode {
  return children;
}
