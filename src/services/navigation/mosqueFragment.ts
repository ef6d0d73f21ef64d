// Apart from the link's format, since this much is needed as the app opens.

/** Mail breaks and quotes a long line, chats add marks, and an address bar escapes them. */
const ADDED = /%[\da-f]{2}|[^a-z\d.#]/gi;
const WHOLE = /#(mosque\.\d+\.[a-zA-Z\d]+\.[\da-f]{8})/;
/** What is left of one that is cut short. A hashtag is no link. */
const STUMP = /#(mosque\.\d[\w.]*)|\S#(mosque\.?)\s*$/;

/** The fragment of the mosque's link in a text. A reply may quote a stump above the whole one. */
export function mosqueFragmentIn(text: string): string | undefined {
  const unescaped = text.replaceAll('%23', '#');
  const found = WHOLE.exec(unescaped.replace(ADDED, '')) ?? STUMP.exec(unescaped);
  return found?.[1] ?? found?.[2];
}
