import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { ListCard } from '../../components/plain/ListCard';
import { Message } from '../../components/plain/Message';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { removeBookmark, restoreBookmark } from '../../services/library/bookmarks';
import { bookmarks } from '../../services/storage/records/bookmarks';
import type { Bookmark } from '../../services/storage/records/bookmarks';
import { BookmarkRow } from './BookmarkRow';
import { useDescribers } from './useDescribers';

type Removal = { bookmark: Bookmark; title: string };

export function BookmarksPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const all = useRecord(bookmarks);
  const describers = useDescribers(all);
  // Each can be undone, the latest first, until the page is left.
  const [removals, setRemovals] = useState<Removal[]>([]);
  useEffect(() => navigation.addListener('blur', () => setRemovals([])), [navigation]);
  const [latest, ...earlier] = removals;

  const remove = (bookmark: Bookmark, title: string): void => {
    removeBookmark(bookmark);
    setRemovals([{ bookmark, title }, ...removals]);
  };
  const undo = (): void => {
    if (latest) restoreBookmark(latest.bookmark);
    setRemovals(earlier);
  };

  return (
    <Screen
      title={t.bookmarks.title}
      body="list"
      footer={
        latest && (
          <Banner
            tone="info"
            message={t.removed(latest.title)}
            maxLines={2}
            action={{ label: t.undo, onPress: undo }}
            testID="bookmark-removed"
          />
        )
      }
    >
      {all.length === 0 ? (
        <Message
          icon="bookmarks-outline"
          title={t.bookmarks.emptyTitle}
          body={t.bookmarks.empty}
          actionLabel={t.bookmarks.openQuran}
          onAction={() => navigation.navigate('Quran')}
        />
      ) : !describers.value ? (
        <Unloaded loaded={describers} />
      ) : (
        <ListCard
          data={all}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <BookmarkRow
              bookmark={item}
              describe={describers.value.get(item.type)}
              onRemove={remove}
            />
          )}
          testID="bookmarks"
        />
      )}
    </Screen>
  );
}
