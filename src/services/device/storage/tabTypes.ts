export type ClosingPage = {
  /** Asks for a text as the page closes, and keeps it for the next to `take`. */
  leave(lastWords: () => string | undefined): void;
  take(): string | null;
};

export type OtherTabs = {
  /** Runs a task while no other tab runs one. */
  keepOut(task: () => Promise<void>): Promise<void>;
  announceWrite(): void;
  onWrite(listener: () => void): () => void;
};
