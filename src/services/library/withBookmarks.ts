import { bookmarks } from '../storage/records/bookmarks';

/** A bookmark's button would otherwise blank its page while the record loads. */
export async function withBookmarks<Value>(loading: Promise<Value>): Promise<Value> {
  return (await Promise.all([loading, bookmarks.load()]))[0];
}
