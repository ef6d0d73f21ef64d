// Makes mosques' sheets from known times, in the layouts that people paste. Times are adhan's.
import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
  Rounding,
} from 'adhan';
import moment from 'moment-timezone';
import { parseTimetable } from '../../src/services/core/mosque/parseTimetable';

const TOWNS = [
  [51.5, -0.13, 'Europe/London'],
  [53.8, -1.75, 'Europe/London'],
  [48.86, 2.35, 'Europe/Paris'],
  [59.33, 18.07, 'Europe/Stockholm'],
  [43.65, -79.38, 'America/Toronto'],
  [29.76, -95.37, 'America/Chicago'],
  [31.57, 74.31, 'Asia/Karachi'],
  [23.81, 90.41, 'Asia/Dhaka'],
  [30.04, 31.24, 'Africa/Cairo'],
  [41.01, 28.98, 'Europe/Istanbul'],
  [-6.21, 106.85, 'Asia/Jakarta'],
  [-33.87, 151.21, 'Australia/Sydney'],
].map(([lat, lon, timezone]) => ({ lat, lon, timezone }));

// Date, sehri, Fajr, sunrise, Dhuhr, Asr, Maghrib, iftar, Isha; words for a start; for a congregation.
// The last four have words that the parser does not know.
const LANGUAGES = [
  ['en', 'Date,Sehri,Fajr,Sunrise,Zuhr,Asr,Maghrib,Iftar,Isha', 'Begins,Start,', 'Jamaat,Salah,J'],
  ['en', 'Date,Suhoor Ends,Fajr,Sun Rise,Dhuhr,Asr,Maghrib,Iftar,Isha', 'Athan,', 'Iqamah,Prayer'],
  ['en', 'Day,Fast begins,Fajar,Shuruq,Zohar,Asar,Magrib,Fast ends,Esha', 'Azan,', 'Jama’at,Namaz'],
  ['fr', 'Date,Imsak,Fadjr,Chourouk,Dohr,Asr,Maghreb,Iftar,Icha', 'Adhan,', 'Iqama'],
  ['ar', 'التاريخ,الإمساك,الفجر,الشروق,الظهر,العصر,المغرب,الإفطار,العشاء', 'أذان,', 'إقامة'],
  ['ur', 'تاریخ,ختم سحر,فجر,طلوع آفتاب,ظہر,عصر,مغرب,افطار,عشاء', 'ابتدا,', 'جماعت'],
  ['id', 'Tanggal,Imsyak,Subuh,Terbit,Dzuhur,Ashar,Maghrib,Berbuka,Isya', 'Adzan,', 'Iqamat'],
  ['tr', 'Tarih,İmsak,Sabah,Güneş,Öğle,İkindi,Akşam,İftar,Yatsı', 'Ezan,', 'Cemaat'],
  ['bn', 'তারিখ,সেহরির শেষ,ফজর,সূর্যোদয়,যোহর,আসর,মাগরিব,ইফতার,এশা', 'শুরু,', 'জামাত'],
  ['de', 'Datum,Fastenbeginn,Fajr,Aufgang,Dhuhr,Asr,Maghrib,Iftar,Isha', 'Beginn,', 'Gemeinschaft'],
  ['sw', 'Tarehe,Daku,Alfajiri,Macheo,Adhuhuri,Alasiri,Magharibi,Futari,Isha', '', 'Jamaa'],
  ['ru', 'Дата,Сухур,Фаджр,Восход,Зухр,Аср,Магриб,Ифтар,Иша', '', 'Мечеть'],
  ['pl', 'Data,Początek postu,Świt,Wschód,Południe,Asr,Maghrib,Iftar,Isza', '', 'Ikama'],
];
const NAMES = ['date', 'sehriEnd', 'fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'iftar', 'isha'];
const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
const TITLES = [
  'Jamia Masjid Ahle Sunnat wal Jamaat',
  'May Allah accept your fasts',
  'Taraweeh after Isha',
  'Prayer timetable, 14 Mill Lane',
  'Printed 6th February 2026 2:30PM',
];
const FOOTERS = ['Jumma 1:00 and 2:00', 'Eid prayers 10 March 8:00, 9:30', 'Fitrana is £5'];

/** Mulberry32. */
function randomFrom(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

const hhmm = (minutes) => moment.utc(0).add(minutes, 'minutes').format('HH:mm');

/** Minutes since the day's midnight, with both schools' Asr and Jafari times. */
function timesOn(day, site, { angle, imsak, margin }) {
  const by = (changes) => {
    const method = Object.assign(CalculationMethod.Other(), {
      fajrAngle: angle,
      ishaAngle: Math.min(angle, 17),
      highLatitudeRule: HighLatitudeRule.TwilightAngle,
      rounding: Rounding.Up,
      ...changes,
    });
    const date = new Date(day.year(), day.month(), day.date());
    return new PrayerTimes(new Coordinates(site.lat, site.lon), date, method);
  };
  const minutes = (instant) => {
    const local = moment.tz(instant, site.timezone);
    return local.hours() * 60 + local.minutes();
  };
  const times = by({});
  const [fajr, maghrib] = [minutes(times.fajr), minutes(times.maghrib) + margin];
  return {
    sehriEnd: fajr - imsak,
    fajr,
    sunrise: minutes(times.sunrise) - 1,
    dhuhr: minutes(times.dhuhr) + 2,
    standard: minutes(times.asr),
    hanafi: minutes(by({ madhab: Madhab.Hanafi }).asr),
    maghrib,
    isha: minutes(times.isha) + (minutes(times.isha) < maghrib ? 1440 : 0),
    jafariSehri: fajr - imsak - 10,
    jafariIftar: maghrib + 10,
  };
}

/** `{text, context, days}`: a sheet, what it is read against, and the times that it means. */
export function madeUpSheet(seed) {
  const random = randomFrom(seed);
  const pick = (...options) => options[Math.floor(random() * options.length)];
  const chance = (share) => random() < share;

  const site = pick(...TOWNS);
  const first = moment.utc('2027-01-01').add(pick(38, Math.floor(random() * 330)), 'days');
  const dates = Array.from({ length: pick(1, 2, 7, 30, 30) }, (_, at) =>
    first.clone().add(at, 'days'),
  );
  const [locale, names, startWords, congregationWords] = pick(...LANGUAGES);
  const word = Object.fromEntries(names.split(',').map((name, at) => [NAMES[at], name]));
  const [begins, jamaat] = [pick(...startWords.split(',')), pick(...congregationWords.split(','))];
  const layout = pick(',', ',', ';', '\t', '\t', 'bars', 'spaces', 'chat', 'lines');
  const isMessage = layout === 'chat' || layout === 'lines';

  const isShort = chance(0.35);
  const hasTwoSchools = isShort && !isMessage && layout !== 'spaces' && chance(0.3);
  const dawn = hasTwoSchools ? ['sehriEnd'] : pick(['fajr'], ['sehriEnd'], ['sehriEnd', 'fajr']);
  const mosque = { angle: pick(18, 18, 15, 16, 19.5, 13.5), margin: pick(0, 2, 3, 5) };
  const rows = dates.map((day) =>
    timesOn(day, site, { ...mosque, imsak: dawn.length > 1 ? pick(10) : 0 }),
  );
  const asrSchool = pick('standard', 'hanafi');
  const isJafari = hasTwoSchools && chance(0.5);
  const asrs = pick(['standard'], ['hanafi'], ['standard', 'hanafi']);
  const hasCongregations = !hasTwoSchools && chance(0.55);

  // Each column: its name, its second word, its times, and the start that it is for this user.
  const start = (name, source = name, means = name, second = '') => ({
    name: word[name],
    second: second || (hasCongregations && PRAYERS.includes(name) ? begins : ''),
    times: rows.map((row) => row[source]),
    means,
  });
  const asrColumns = asrs.map((school) =>
    asrs.length === 1
      ? start('asr', school)
      : start(
          'asr',
          school,
          school === asrSchool && 'asr',
          { standard: 'Shafi', hanafi: 'Hanafi' }[school],
        ),
  );
  const starts = [
    ...dawn.map((name) => start(name)),
    ...(isShort ? [] : [start('sunrise'), start('dhuhr'), ...asrColumns]),
    start(hasTwoSchools ? 'iftar' : pick('maghrib', 'iftar'), 'maghrib', 'maghrib'),
    ...(isShort ? [] : [start('isha')]),
  ];
  const congregation = (prayer) => {
    const [wait, isStepped] = [pick(10, 15, 20), prayer !== 'maghrib' && chance(0.7)];
    const own = (row) => row[prayer === 'asr' ? asrs.at(-1) : prayer];
    const times = rows.map((row) =>
      isStepped
        ? Math.ceil((own(row) + 8) / 15) * 15
        : own(row) + (prayer === 'maghrib' ? 7 : wait),
    );
    return { name: word[prayer], second: jamaat, times, prayer };
  };
  const congregations = (hasCongregations ? (isShort ? ['fajr'] : PRAYERS) : []).map(congregation);
  const isPaired = chance(0.5);
  let columns = [...starts, ...congregations];
  if (isPaired) columns.sort((a, b) => a.times[0] - b.times[0]);
  if (hasTwoSchools) {
    const pair = (second, sources, isMine) =>
      ['sehriEnd', 'iftar'].map((name, at) =>
        start(name, sources[at], isMine && ['sehriEnd', 'maghrib'][at], second),
      );
    const pairs = [
      pair('Fiqh Hanafi', ['sehriEnd', 'maghrib'], !isJafari),
      pair('Fiqh Jafria', ['jafariSehri', 'jafariIftar'], isJafari),
    ];
    columns = (isPaired ? pairs : pairs.reverse()).flat();
  }

  const timeFormat = pick('HH:mm', 'H:mm', 'h:mm', 'h:mm', 'h.mm', 'h:mm A', 'HH:mm:ss', 'H[h]mm');
  const time = (minutes) => moment.utc(0).add(minutes, 'minutes').format(timeFormat);
  const inWords = (options) => (day) =>
    day.toDate().toLocaleDateString(`${locale}-u-ca-gregory`, { timeZone: 'UTC', ...options });
  const hasMonthTitle = !isMessage && dates.length > 2 && chance(0.15);
  const dateOf = hasMonthTitle
    ? (day) => day.format('D ddd')
    : pick(
        ...['YYYY-MM-DD', 'D MMM YYYY', 'ddd Do MMMM', 'DD-MMM-YY', 'MMM D'].map(
          (format) => (day) => day.format(format),
        ),
        ...(dates.length > 2 ? ['DD/MM/YYYY', 'M/D/YY', 'DD.MM.YYYY'] : []).map(
          (format) => (day) => day.format(format),
        ),
        inWords({ day: 'numeric', month: 'long' }),
        inWords({ day: 'numeric', month: 'short', year: 'numeric' }),
      );

  const glue = pick(' ', ' ', '_', '');
  const heading = ({ name, second }) =>
    second
      ? [name, second].join(/^[A-Z]/.test(second) && !isMessage && layout !== 'spaces' ? glue : ' ')
      : name;
  const isSpanned = (texts) => (text, at) => (text === texts[at - 1] ? '' : text);
  const tiers = (upper, lower) => {
    const tops = columns.map(upper);
    return [
      [word.date, ...tops.map(isSpanned(tops))],
      ['', ...columns.map(lower)],
    ];
  };
  const byName = () =>
    tiers(
      ({ name }) => name,
      ({ second }) => second,
    );
  const byGroup = () =>
    tiers(
      ({ prayer, second }) => (hasTwoSchools ? second : prayer ? jamaat : begins || 'Begins'),
      heading2,
    );
  const heading2 = (column) =>
    column.name === word.asr && !column.prayer && asrs.length > 1 ? heading(column) : column.name;
  const oneTier = () => [[word.date, ...columns.map(heading)]];
  // A web page's merged cells are copied as one.
  const copied = () => byName().map((tier) => tier.filter(Boolean));
  const headings = pick(
    oneTier,
    oneTier,
    oneTier,
    isPaired && !hasTwoSchools ? byName : hasCongregations || hasTwoSchools ? byGroup : oneTier,
    isPaired && hasCongregations && layout === '\t' ? copied : oneTier,
    dawn.join() === 'fajr' && !hasTwoSchools ? () => [] : oneTier,
  )();

  const hasDittos = !isMessage && chance(0.3);
  const ditto = { ',': '""""', spaces: '“' }[layout] ?? '"';
  const cellsOf = (at) =>
    columns.map(({ times, prayer }) =>
      hasDittos && prayer && times[at] === times[at - 1] ? ditto : time(times[at]),
    );
  const [colon, comma] = [pick(' ', ': ', ':', ' - '), pick(' ', ', ', ' | ')];
  const labelled = (at) =>
    columns.map((column) => heading(column) + colon + time(column.times[at]));
  const join = (cells) =>
    ({ bars: `| ${cells.join(' | ')} |`, spaces: cells.join(' ') })[layout] ??
    cells.map((cell) => (layout === ',' && cell.includes(',') ? `"${cell}"` : cell)).join(layout);
  const body = isMessage
    ? dates.map((day, at) =>
        layout === 'chat'
          ? `${dateOf(day)}: ${labelled(at).join(comma)}`
          : [dateOf(day), ...labelled(at), ''].join('\n'),
      )
    : [...headings, ...dates.map((day, at) => [dateOf(day), ...cellsOf(at)])].map(join);

  const text = [
    ...TITLES.filter(() => chance(0.2)),
    ...(hasMonthTitle ? [first.format('MMMM YYYY')] : []),
    ...body,
    ...FOOTERS.filter(() => chance(0.2)),
  ].join(pick('\n', '\r\n'));
  const dayAt = (at) =>
    Object.fromEntries(
      columns.flatMap(({ means, times }) => (means ? [[means, hhmm(times[at])]] : [])),
    );
  return {
    text,
    context: {
      site,
      calculation: { method: isJafari ? 'Jafari' : 'MWL', asrSchool, highLatRule: 'angle' },
      today: first.clone().subtract(7, 'days').format('YYYY-MM-DD'),
    },
    days: Object.fromEntries(dates.map((day, at) => [day.format('YYYY-MM-DD'), dayAt(at)])),
  };
}

/** Each day's times that must never be wrong or missing. */
export const graveTimes = (days) =>
  Object.entries(days).map(([date, { sehriEnd, fajr, asr, maghrib }]) =>
    [date, sehriEnd, fajr, asr, maghrib].join(),
  );

/** `right`, `wrong`, or the kind of question or refusal. */
export function outcomeOf(seed) {
  const { text, context, days } = madeUpSheet(seed);
  const read = parseTimetable(text, context);
  if (read.problem) return read.problem.kind;
  return graveTimes(read.days).join() === graveTimes(days).join() ? 'right' : 'wrong';
}
