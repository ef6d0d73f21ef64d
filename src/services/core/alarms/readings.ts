/** The daily reminders that open a page to read. Each is one alarm, whose id is its kind. */
export const READING_KINDS = ['hadith', 'khatm', 'morningAdhkar', 'eveningAdhkar'] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

export function isReading(kind: string): kind is ReadingKind {
  return READING_KINDS.some((each) => each === kind);
}
