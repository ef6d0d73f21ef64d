import { serve } from './loopback';

const TOWNS = [
  {
    place_id: 1,
    lat: '31.5656822',
    lon: '74.3141829',
    display_name: 'Lahore, Lahore City Tehsil, Lahore District, Punjab, 54000, Pakistan',
  },
  {
    lat: '38.1987',
    lon: '-77.9694',
    name: '',
    display_name: 'Lahore, Orange County, Virginia, United States',
  },
  { place_id: 3, lat: '43.65', lon: '-79.38', display_name: 'Toronto, Ontario, Canada' },
];

function usualAnswer({ pathname, searchParams }) {
  if (pathname === '/search') {
    return TOWNS.filter((town) =>
      town.display_name.toLowerCase().startsWith(searchParams.get('q').toLowerCase()),
    );
  }
  const isNear = (town) =>
    Math.hypot(town.lat - searchParams.get('lat'), town.lon - searchParams.get('lon')) < 0.3;
  return TOWNS.find(isNear) ?? { error: 'Unable to geocode' };
}

/** Answers as Nominatim does. Set `answer` to a function of the response and URL to misbehave. */
export async function startNominatim() {
  const standIn = { requests: [], answer: undefined };
  const server = await serve((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    standIn.requests.push({
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      at: performance.now(),
    });
    response.setHeader('Access-Control-Allow-Origin', '*');
    const answerAsUsual = () => response.end(JSON.stringify(usualAnswer(url)));
    if (standIn.answer) standIn.answer(response, url, answerAsUsual);
    else answerAsUsual();
  });
  return Object.assign(standIn, server);
}
