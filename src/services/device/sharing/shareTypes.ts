export type SharedFile = {
  name: string;
  type: string;
  content: string;
  encoding: 'utf8' | 'base64';
};

/** A browser that cannot share a file downloads it. */
export type FileOutcome = ShareOutcome | 'saved';

/** Undefined if the user chose none. The text is read only once the size is known to be fit. */
export type PickedFile = { bytes: number; text(): Promise<string> } | undefined;

export type ShareOutcome = 'shared' | 'copied' | 'failed';
