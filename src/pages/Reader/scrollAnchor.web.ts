/** The list makes up for this by scrolling, but loses count when two rows change at once. */
export const HAS_SCROLL_ANCHOR: boolean = false;
