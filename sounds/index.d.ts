/** Written for each platform by `npm run sounds`: what the audio player opens, by file name. */
export const sources: Record<string, string | number | undefined>;
