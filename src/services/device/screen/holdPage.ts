/** A phone's page is left only through the app. */
export const holdPage = (): (() => void) => () => {};
