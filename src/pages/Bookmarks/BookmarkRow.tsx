import type { ReactElement } from 'react';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { present } from '../../services/i18n/present';
import { openLink } from '../../services/navigation/links';
import type { Bookmark } from '../../services/storage/records/bookmarks';
import { KINDS } from './kinds';
import type { Describe } from './kinds';

type Props = {
  bookmark: Bookmark;
  describe: Describe | undefined;
  onRemove: (bookmark: Bookmark, title: string) => void;
};

export function BookmarkRow({ bookmark, describe, onRemove }: Props): ReactElement {
  const t = useStrings();
  const { type, refId } = bookmark;
  const kind = KINDS[type];
  const described = describe?.(refId);
  const { title, detail } = described ?? { title: refId, detail: t.bookmarks.absent };

  return (
    <Row
      icon={kind.icon}
      title={title}
      titleLines={3}
      detail={t.facts(present(t.bookmarks.kinds[type], detail))}
      end={null}
      onPress={() => described && openLink(kind.link(refId))}
      action={
        <IconButton
          // The list reuses this row for the next bookmark, whose button must be another.
          key={bookmark.id}
          icon="trash-outline"
          label={t.bookmarks.remove(title)}
          onPress={() => onRemove(bookmark, title)}
          testID="bookmark-delete"
        />
      }
      testID="bookmark-row"
    />
  );
}
