/** A phone's build holds every translation. */
export const storeTranslation: (code: string) => Promise<void> = async () => {};
