import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { RowsProps } from './rowsProps';

export function Rows({ fasts, firstIndex, renderFast, footer }: RowsProps): ReactElement {
  return (
    <FlashList
      data={fasts}
      keyExtractor={({ number }) => String(number)}
      initialScrollIndex={firstIndex}
      renderItem={({ item }) => renderFast(item)}
      ListFooterComponent={footer}
      testID="timetable"
    />
  );
}
