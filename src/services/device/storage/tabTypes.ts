export type ClosingPage = {
  /** Whether a write that has begun can be lost as the app closes. */
  losesWrites: boolean;
  /** Asks for a text as the page closes, and keeps it for the next pages. */
  leave(lastWords: () => string | undefined): void;
  /** What closed pages have left, by an id of each. */
  left(): Record<string, string>;
  forget(id: string): void;
};

export type OtherTabs = {
  /** Runs a task while no other tab runs one. */
  keepOut(task: () => Promise<void>): Promise<void>;
  announceWrite(): void;
  onWrite(listener: () => void): () => void;
};
