import { useId, useLayoutEffect } from 'react';
import { removeSheet, showSheet } from './openSheets';
import type { SheetProps } from './openSheets';

/** Open for as long as it is rendered. `SheetHost` draws it, outside the navigators. */
export function Sheet(props: SheetProps): null {
  const id = useId();
  useLayoutEffect(() => showSheet({ ...props, id }));
  useLayoutEffect(() => () => removeSheet(id), [id]);
  return null;
}
