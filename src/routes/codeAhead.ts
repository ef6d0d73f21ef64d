/** A phone has every page's code at hand, and runs it only when the page is opened. */
export const codeAhead: (page: string) => (() => Promise<unknown>)[] = () => [];
