// Apart from the link's format, since this much is needed as the app opens.

/** A hashtag is no link. */
const START = /(?:#|%23)(mosque\.\d[^]*)|\S#(mosque\.?)\s*$/;
/** Up to the checksum, or as far as it goes. */
const FRAGMENT = /^mosque(?:\.\d+(?:\.[^.]*(?:\.\w{0,8})?)?)?/;

/** The fragment of the mosque's link in a text, if it has one. */
export function mosqueFragmentIn(text: string): string | undefined {
  const [, rest, stump] = START.exec(text) ?? [];
  // Mail breaks and quotes a long line, and some chats put invisible marks in it.
  return FRAGMENT.exec((rest ?? stump ?? '').replace(/[\s>\p{Cf}]/gu, ''))?.[0];
}
