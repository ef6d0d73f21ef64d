import { useState } from 'react';
import { agree, hasAgreed } from '../services/library/quran/consent';

export type Consent = {
  /** Runs what will ask the recitation service, once the user has agreed to its address. */
  ask(action: () => void): void;
  /** Set while the question is open. */
  answer?: (agrees: boolean) => void;
};

export function useConsent(): Consent {
  const [waiting, setWaiting] = useState<{ action: () => void }>();
  return {
    ask: (action) => (hasAgreed() ? action() : setWaiting({ action })),
    answer:
      waiting &&
      ((agrees) => {
        setWaiting(undefined);
        if (!agrees) return;
        agree();
        waiting.action();
      }),
  };
}
