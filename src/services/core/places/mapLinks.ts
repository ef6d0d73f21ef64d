// Where map services keep a position in a link.
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

/** Best first: a pin says more than the middle of the view. */
const POSITIONS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  '[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?([^&#(]+)',
  '/(?:place|search)/([^/?]+)',
  '[?&](?:ll|center)=([^&#]+)',
  `@${DEGREES},${DEGREES}`,
  `map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]cp=${DEGREES}~${DEGREES}`,
  // geo:0,0 only introduces a search.
  `geo:(?!0,0\\?)${DEGREES},${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function isLink(text: string): boolean {
  return /https?:\/\/|geo:|\b[a-z]+\.[a-z]{2,}\//i.test(text);
}

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    return link;
  }
}

/** The parts of a link that may be a pair of coordinates. */
export function positionsInLink(link: string): string[] {
  const plain = unescaped(link);
  return POSITIONS.flatMap((pattern) => pattern.exec(plain)?.slice(1).join(';') ?? []);
}
