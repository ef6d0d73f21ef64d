// Latin words that may stand on a page in any language: they are names.
import moment from 'moment-timezone';
import { LANGUAGES } from '../../src/services/i18n/languages';

const TOURED = `Lahore Punjab Pakistan City Tehsil District Virginia United States Orange County
  London Makkah Toronto Tromsø Longyearbyen Jakarta Alarm search.example`;
const TONGUES = Object.values(LANGUAGES).map(({ name }) => name);
const CREDITED = `DigitalKhatt Scheherazade New OpenStreetMap GeoNames SimpleMaps country coder Nominatim Islamic Network HadeethEnc com QUL QuranEnc Tanzil net Quran
  JSON Meta MIT ISC SIL Fitrahive hadith json AhmedBaset Graphic Junction magvar Astronomy Engine IANA
  Moment Timezone CLDR Ionicons bangladesh geocode`;
const CODES = 'UTC CSV PDF https';

const NAMES = new Set(
  [TOURED, ...TONGUES, CREDITED, CODES, ...moment.tz.names()].flatMap(
    (text) => text.match(/\p{L}+/gu) ?? [],
  ),
);

export const isName = (word) => NAMES.has(word);
