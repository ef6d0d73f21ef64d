import type { Declaration } from './codec';

export type StoredRecord<T> = Pick<Declaration<T>, 'key' | 'name'> & {
  /** The defaults, until it has loaded. */
  get(): T;
  subscribe(listener: () => void): () => void;
  isLoaded(): boolean;
  /** Returns whether it could be read. A failure also shows in the storage's health. */
  load(): Promise<boolean>;
  /**
   * Applies at once, and is saved in one batch with other changes of the same tick.
   * `change` must be pure, as it runs again if another tab has written meanwhile.
   */
  update(change: (value: T) => T): void;
};
