/** A phone never clears an app's records by itself. */
export const askForLastingStorage = async (): Promise<boolean> => true;
