/** Holds a text at once, for a change whose proper write could be cut off. Null removes it. */
export type Scratch = {
  read(key: string): string | null;
  write(key: string, text: string | null): void;
};
