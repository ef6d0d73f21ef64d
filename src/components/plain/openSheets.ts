import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** It lies over every other, whichever opened first. */
  isUrgent?: boolean;
  children: ReactNode;
};

export type OpenSheet = SheetProps & { id: string };

/** From the lowest to the one in view. */
export const openSheets = createStore<OpenSheet[]>(() => []);

export function showSheet(sheet: OpenSheet): void {
  const open = openSheets.getState();
  const all = open.some(({ id }) => id === sheet.id)
    ? open.map((other) => (other.id === sheet.id ? sheet : other))
    : [...open, sheet];
  openSheets.setState(
    [...all.filter(({ isUrgent }) => !isUrgent), ...all.filter(({ isUrgent }) => isUrgent)],
    true,
  );
}

export function removeSheet(id: string): void {
  openSheets.setState((open) => open.filter((sheet) => sheet.id !== id), true);
}

/** For when their page is left. A ringing alarm belongs to none. */
export function closeSheets(): void {
  openSheets.getState().forEach(({ isUrgent, onClose }) => isUrgent || onClose());
}
