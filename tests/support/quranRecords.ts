import { storedRecords, storedText } from './storedRecords';

/** A user in Lahore who is reading `at` an ayah, and has `marked` others, each written as `2:255`. */
export function quranUser({ at, marked = [], reader = {}, ...others } = {}) {
  const time = '2027-01-05T10:00:00.000Z';
  const positions = [at ?? []].flat().map((place) => {
    const [surah, ayah] = place.split(':').map(Number);
    return { surah, ayah, updatedAt: time };
  });
  const bookmarks = marked.map((refId, index) => ({
    id: `mark-${index}`,
    type: 'ayah',
    refId,
    createdAt: new Date(Date.parse(time) - index * 1000).toISOString(),
  }));
  return {
    ...storedRecords(others),
    reading: storedText(positions),
    reader: storedText(reader),
    bookmarks: storedText(bookmarks),
  };
}
