import { startTransition, useEffect, useState } from 'react';

/** False for a page's first frame, which need not wait for what lies below the fold. */
export function useIsDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => startTransition(() => setIsDrawn(true)), []);
  return isDrawn;
}
