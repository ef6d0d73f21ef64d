import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { present } from '../../services/i18n/present';
import { openLink } from '../../services/links';
import type { Bookmark } from '../../services/storage/records/bookmarks';
import { KINDS } from './kinds';

type Props = { bookmark: Bookmark; onRemove: (bookmark: Bookmark, title: string) => void };

export function BookmarkRow({ bookmark, onRemove }: Props): ReactElement {
  const t = useStrings();
  const { type, refId } = bookmark;
  const kind = KINDS[type];
  const described = useLoaded(useCallback(() => kind.describe(refId), [kind, refId]));
  const isAbsent = described.state === 'ready' && !described.value;
  const { title = refId, detail = isAbsent ? t.bookmarks.absent : undefined } =
    described.value ?? {};

  return (
    <Row
      icon={kind.icon}
      title={title}
      titleLines={3}
      detail={t.facts(present(t.bookmarks.kinds[type], detail))}
      end={null}
      onPress={() => !isAbsent && openLink(kind.link(refId))}
      action={
        <IconButton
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
