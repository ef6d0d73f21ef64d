import { useState } from 'react';

export type Visit = {
  /** A reader's key. It changes when a link asks for somewhere else. */
  key: number;
  /** Call before the reader drops its own parameter, so that it stays and its sound goes on. */
  stay(): void;
};

export function useVisit(at: string | undefined): Visit {
  const [visit, setVisit] = useState({ at, key: 0, stays: false });
  if (visit.at !== at) {
    const isSame = visit.stays && at === undefined;
    setVisit({ at, key: visit.key + Number(!isSame), stays: false });
  }
  return { key: visit.key, stay: () => setVisit({ ...visit, stays: at !== undefined }) };
}
