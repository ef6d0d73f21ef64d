import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** Left to itself a list draws its first screen two rows at a time, and measures after each pair. */
const FIRST_SCREEN = { initialDrawBatchSize: 12 };
/** How far past the screen it draws. This is a phone's default, and half a browser's. */
const DRAW_DISTANCE = 250;
const AS_GIVEN = { disabled: true };

export type ListProps<T> = FlashListProps<T> & {
  ref?: Ref<FlashListRef<T>>;
  /** Keeps the rows in view still when others are put above them. */
  holdsStill?: boolean;
};

/** Draws only the rows in view, for lists of any length. */
export function List<T>({ holdsStill, ...props }: ListProps<T>): ReactElement {
  return (
    <FlashList
      overrideProps={FIRST_SCREEN}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={holdsStill ? undefined : AS_GIVEN}
      {...props}
    />
  );
}
