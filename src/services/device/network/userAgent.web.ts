/** A browser sets its own User-Agent, and names the app by its Referer. */
export const IDENTIFYING_HEADERS: Record<string, string> = {};
