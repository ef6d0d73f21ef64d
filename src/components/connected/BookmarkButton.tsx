import { useImperativeHandle, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { isBookmarked, toggleBookmark } from '../../services/library/bookmarks';
import type { Bookmarkable } from '../../services/library/bookmarks';
import { MAX_BOOKMARKS, bookmarks } from '../../services/storage/records/bookmarks';
import { Button } from '../plain/Button';
import { IconButton } from '../plain/IconButton';
import { Sheet } from '../plain/Sheet';
import { Text } from '../plain/Text';

export type BookmarkControl = { toggle(): void };

type Props = Bookmarkable & {
  /** What a screen reader calls the item. */
  name: string;
  /** For a long press elsewhere that does the same. */
  ref?: Ref<BookmarkControl>;
  testID?: string;
};

export function BookmarkButton({
  type,
  refId,
  name,
  ref,
  testID = 'bookmark',
}: Props): ReactElement {
  const t = useStrings();
  const isMarked = useSelected(bookmarks, (all) => isBookmarked(all, { type, refId }));
  const [isRefused, setIsRefused] = useState(false);
  const toggle = (): void => setIsRefused(toggleBookmark({ type, refId }) === 'full');
  useImperativeHandle(ref, () => ({ toggle }));

  return (
    <>
      <IconButton
        icon={isMarked ? 'bookmark' : 'bookmark-outline'}
        label={isMarked ? t.bookmarks.remove(name) : t.bookmarks.add(name)}
        onPress={toggle}
        testID={testID}
      />
      {isRefused && (
        <Sheet title={t.bookmarks.fullTitle} onClose={() => setIsRefused(false)}>
          <Text testID="bookmarks-full">{t.bookmarks.full(MAX_BOOKMARKS)}</Text>
          <Button label={t.ok} onPress={() => setIsRefused(false)} testID="sheet-done" />
        </Sheet>
      )}
    </>
  );
}
