/** A phone has no document to declare it on. */
export const declareLanguage: (code: string, direction: string, title: string) => void = () => {};
