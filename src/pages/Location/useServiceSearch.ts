import { useEffect, useRef, useState } from 'react';
import { searchPlaces } from '../../services/places/search';
import type { SearchResult } from '../../services/places/search';

type ServiceSearch = {
  result: SearchResult | 'searching' | undefined;
  /** Gives undefined if a later search, `clear` or leaving the page has overtaken it. */
  ask(text: string): Promise<SearchResult | undefined>;
  clear(): void;
};

/** The search service's answer to the latest request. */
export function useServiceSearch(): ServiceSearch {
  const [result, setResult] = useState<ServiceSearch['result']>();
  const request = useRef<AbortController>(undefined);
  useEffect(() => () => request.current?.abort(), []);

  return {
    result,
    async ask(text) {
      request.current?.abort();
      const { signal } = (request.current = new AbortController());
      setResult('searching');
      const found = await searchPlaces(text, signal);
      if (signal.aborted) return undefined;
      setResult(found);
      return found;
    },
    clear() {
      request.current?.abort();
      setResult(undefined);
    },
  };
}
