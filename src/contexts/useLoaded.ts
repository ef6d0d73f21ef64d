import { useEffect, useState } from 'react';

export type Loaded<Value> =
  | { state: 'loading'; value?: undefined }
  | { state: 'ready'; value: Value }
  | { state: 'failed'; value?: undefined; retry: () => void };

const LOADING = { state: 'loading' } as const;

/** The result of `load`, which runs again when it changes: define it once, or in `useCallback`. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [settled, setSettled] = useState<{ load: typeof load; result: Loaded<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    const report = (result: Loaded<Value>): void => {
      if (isCurrent) setSettled({ load, result });
    };
    const retry = (): void => {
      report(LOADING);
      attempt();
    };
    const attempt = (): void =>
      void load().then(
        (value) => report({ state: 'ready', value }),
        () => report({ state: 'failed', retry }),
      );
    attempt();
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return settled?.load === load ? settled.result : LOADING;
}
