type Index = { files: Record<string, (() => Promise<{ default: string | number }>) | undefined> };

/** Written by `npm run content`: a loader for each source's index, which has one for each file. */
export const sources: Record<string, (() => Promise<Index>) | undefined>;
