// Apart from the link's format, since this much is needed as the app opens.

/** From the start of a mosque's fragment to the end of the text. Undefined if it has none. */
export function mosqueFragmentIn(text: string): string | undefined {
  return /(?:#|%23)(mosque(?:\.\d[^]*|\.?\s*$))/.exec(text)?.[1];
}
