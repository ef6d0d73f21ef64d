import { storedRecords, storedText } from '../tests/support/storedRecords';
import { expect, test } from './support/app';

test('the Undo of a bookmark whose title is a paragraph can be reached', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  // One that the build lacks is titled by its reference. Hadith 5801's title is as long.
  const refId = 'word '.repeat(254);
  const bookmarks = storedText([{ id: 'a', type: 'hadith', refId, createdAt: '2027-01-05' }]);
  await app.open({ stored: { ...storedRecords(), bookmarks } });
  await app.tap('tab-library', 'open-bookmarks', 'bookmark-delete');
  await expect(app.get('bookmark-removed-action')).toBeInViewport({ ratio: 1 });
});
