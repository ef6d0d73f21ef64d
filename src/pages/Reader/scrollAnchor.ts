/** A phone's scroll view keeps the rows in view still when those above them change height. */
export const HAS_SCROLL_ANCHOR: boolean = true;
