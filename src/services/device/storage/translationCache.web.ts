/**
 * A browser keeps each wanted translation in a cache of this name and its code. Pages and the
 * service worker lie in one folder, and another copy of the app may lie in another.
 */
export const TRANSLATION_CACHE = `translation ${new URL('.', location.href).pathname} `;
