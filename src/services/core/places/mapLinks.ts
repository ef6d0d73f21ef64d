// Where map services keep a position in a link.
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

/** A pattern holds the whole pair, or its two halves, which some services give longitude first. */
type Position = { pattern: RegExp; isLonFirst: boolean };

const latFirst = (pattern: string): Position => ({
  pattern: new RegExp(pattern, 'i'),
  isLonFirst: false,
});
const lonFirst = (pattern: string): Position => ({ ...latFirst(pattern), isLonFirst: true });

/** Best first: a pin says more than the middle of the view. */
const PLACES = [
  // Earlier pins are places that the user had open before.
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  '[?&](?:q|query|coordinate)=(?:loc:)?([^&#(]+)',
  '/(?:place|search)/([^/?]+)',
  '[?&](?:ll|center)=([^&#]+)',
  `@${DEGREES},${DEGREES}`,
  `map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]sp=point\\.${DEGREES}_${DEGREES}`,
  `[?&]cp=${DEGREES}~${DEGREES}`,
  // geo:0,0 only introduces a search.
  `geo:(?!0,0\\?)${DEGREES},${DEGREES}`,
].map(latFirst);

const YANDEX_PLACES = [String.raw`(?:pt|whatshere\[point\]|poi\[point\])`, 'll'].map((name) =>
  lonFirst(`[?&]${name}=${DEGREES},${DEGREES}`),
);

const TWO_GIS_PLACES = [String.raw`/(?:geo|firm)/(?:\d+/)?`, '[?&](?:m|center)='].map((start) =>
  lonFirst(`${start}${DEGREES},${DEGREES}`),
);

function placesOfService(text: string): Position[] {
  if (/\b2gis\./i.test(text)) return TWO_GIS_PLACES;
  return /\b(?:yandex\.|ya\.ru)/i.test(text) ? YANDEX_PLACES : PLACES;
}

const IS_ROUTE = /\/dir\/|\/directions\/|[?&](?:destination|[sd]addr|route|rtp|rtext|to)=/i;

/** Only a route's end is a place: the middle of its view is somewhere along the road. */
const DESTINATIONS = [
  latFirst('[?&](?:destination|daddr)=(?:[^&]* to:)?(?:loc:)?([^&#(]+)'),
  latFirst('/dir/(?:[^/@]*/)+?([^/@?]+)/?(?:@|data=|[?]|$)'),
  // !1m0 is a stop with no pin.
  lonFirst(`^.*!1d${DEGREES}!2d${DEGREES}(?![\\d.]|.*!1m0)`),
  latFirst(
    `[?&](?:route|rtext|rtp)=[^&#]*[;~](?:pos\\.)?${DEGREES}[,_]${DEGREES}[^;~&#]*(?:[&#]|$)`,
  ),
  latFirst(`[?&]to=(?:ll\\.)?${DEGREES},${DEGREES}`),
];

const LINK = /(?:https?:\/\/|geo:|\b[a-z]+\.[a-z]{2,}\/)\S*/gi;

export function isLink(text: string): boolean {
  return text.search(LINK) >= 0;
}

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    return link;
  }
}

function positionsIn(link: string, places: Position[]): string[] {
  const plain = unescaped(link);
  return (IS_ROUTE.test(plain) ? DESTINATIONS : places).flatMap(({ pattern, isLonFirst }) => {
    const halves = pattern.exec(plain)?.slice(1);
    return halves ? (isLonFirst ? halves.reverse() : halves).join(';') : [];
  });
}

/** The parts of a text's links that may be a pair of coordinates, the likeliest first. */
export function positionsInLink(text: string): string[] {
  const places = placesOfService(text);
  // A sentence may go on after its link, and a link that was typed may have spaces in it.
  const links = (text.match(LINK) ?? []).map((link) =>
    link.replace(/[\p{Pe}\p{Pf}.,!?;"،؟۔।>]+$/u, ''),
  );
  const whole = /\s/.test(text) ? [text.replace(/\s+/g, ' ')] : [];
  return [...links, ...whole].flatMap((link) => positionsIn(link, places));
}
