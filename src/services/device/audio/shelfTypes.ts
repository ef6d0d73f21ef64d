/** Where recordings are kept, in named groups. A file is either there whole, or not there. */
export type Shelves = {
  /** False in a browser over plain HTTP. */
  isAvailable: boolean;
  /** A browser's other tabs write to them too. */
  isShared: boolean;
  /** Empty for a shelf that does not exist. */
  files(shelf: string): Promise<string[]>;
  write(shelf: string, file: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** What a player takes. Undefined if the file has gone, or is no longer of this size. */
  sourceOf(shelf: string, file: string, size: number): Promise<string | undefined>;
  remove(shelf: string, files: string[]): Promise<void>;
  removeShelf(shelf: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Keeps a browser's other tabs from downloading meanwhile. */
  alone(task: () => Promise<void>): Promise<void>;
};
