import { Fragment, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { RowsProps } from './rowsProps';

const SCROLLER = { flex: 1, overflowY: 'auto' } as const;
const SCREENFUL = 14;

/**
 * In a browser, FlashList's rounds of measuring take longer than drawing every row.
 * So this draws the rows in view, and the others straight after.
 */
export function Rows({ fasts, firstIndex, renderFast, footer }: RowsProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const [openedAt] = useState(firstIndex);
  const isComplete = useDeferredValue(true, false);
  const start = isComplete ? 0 : Math.min(openedAt, fasts.length - SCREENFUL);

  useLayoutEffect(() => {
    if (openedAt > start) scroller.current?.children[openedAt - start]?.scrollIntoView();
  }, [openedAt, start]);

  return (
    <div ref={scroller} tabIndex={0} style={SCROLLER} data-testid="timetable">
      {fasts.slice(start, isComplete ? undefined : start + SCREENFUL).map((fast) => (
        <Fragment key={fast.number}>{renderFast(fast)}</Fragment>
      ))}
      {footer}
    </div>
  );
}
