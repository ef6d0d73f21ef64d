import { useCallback, useState } from 'react';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import type { Loaded } from '../../contexts/useLoaded';
import type { Bookmark, BookmarkType } from '../../services/storage/records/bookmarks';
import { KINDS } from './kinds';
import type { Describe } from './kinds';

/** Loads the content of only those kinds that the user has marked. */
export function useDescribers(all: Bookmark[]): Loaded<Map<BookmarkType, Describe>> {
  const t = useStrings();
  // Kinds are only ever added, so that removing a row never blanks the list.
  const [types, setTypes] = useState<BookmarkType[]>([]);
  const added = all.map(({ type }) => type).filter((type) => !types.includes(type));
  if (added.length > 0) setTypes([...new Set([...types, ...added])]);

  return useLoaded(
    useCallback(async () => {
      const loads = types.map(async (type) => [type, await KINDS[type].load(t)] as const);
      return new Map(await Promise.all(loads));
    }, [types, t]),
  );
}
