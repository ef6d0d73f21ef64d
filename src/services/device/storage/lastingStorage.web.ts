let answer: Promise<boolean> | undefined;

/** Whether the browser promises not to clear the records when it is short of space. */
export async function askForLastingStorage(): Promise<boolean> {
  // Firefox asks the user, so once a visit is enough. Plain HTTP cannot ask.
  return isSecureContext && (answer ??= navigator.storage.persist());
}
