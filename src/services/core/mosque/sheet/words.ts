// The words of a sheet, which need not be in the app's language. The sun speaks for the rest.
import { searchWords } from '../../basics/searchKey';
import dateNames from './dateNames.json';

const SUBJECT_WORDS = {
  sehri: `sehri sehr sehar seher seheri sahri sahar sahari saher suhoor suhur suhour souhour sahur
    sahoor syfyri saharlik daku fastenbeginn سحور سحر سحری ختم_سحر ختم_سحری انتہائے_سحر সেহরি সাহরি সেহরী সাহরী সেহরির সাহরির
    সেহরীর সাহরীর сухур сахар सहरी fast_begins fast_starts fast_start start_fast roza_band`,
  imsak: 'imsak imsaak imsyak imsaq imsaku امساك ইমসাক имсак',
  fajr: `fajr fajar fajir fadjr fecr subuh shubuh subh sobh sabah sabahu zora alfajiri dawn فجر صبح
    طلوع_فجر طلوع_الفجر ফজর ফজরের фаджр फज्र`,
  sunrise: `sunrise shuruq shurooq shuruk shorook shoroeq chourouk chourouq syuruk terbit güneş
    lindja izlazak شروق طلوع সূর্যোদয় восход`,
  dhuhr: `dhuhr duhr dhur dhuhur duhur zuhr zuhur zohr zohar zuhar zohor dzuhur dhohr dohr öğle
    dreka podne ظهر যোহর জোহর зухр`,
  asr: 'asr asar ashar assr ikindi ikindia ikindija عصر আসর аср',
  maghrib: 'maghrib magrib maghreb magreb akşam akshami مغرب মাগরিব магриб',
  iftar: `iftar iftaar iftari iftaari aftar aftari ftour iftorlik futari fastenbrechen berbuka buka افطار افطاری ইফতার ইফতারের
    ифтар इफ्तार fast_ends fast_end fast_opens break_fast open_fast`,
  sunset: 'sunset ghurub غروب সূর্যাস্ত закат',
  isha: 'isha ishaa esha eshaa icha ichaa isya isyak yatsı jacia jacija عشاء عشا এশা ইশা иша',
  other: `jumuah jumua jummah jumma jumah khutbah eid taraweeh tarawih tarawee taravih teravih
    tahajjud qiyam zawal zawaal duha dhuha ishraq makruh makrooh kerahat subh_kazib fajr_kazib midnight qibla kıble تراويح تهجد زوال اشراق ضحى
    نیمه_شب منتصف_الليل তারাবি`,
};

const OTHER_WORDS = {
  start: `begins begin beginn beginning start starts starting sadiq صادق athan adhan azan azaan adzan ezan début
    اذان ابتدا شروع শুরু আজান আযান азан`,
  end: 'end ends ending last until fin akhir sonu ختم نهاية শেষ',
  congregation: `jamaat jamat jamaath jamath jamaah jamah jamaa jamaats jemaah berjamaah j jmt
    iqama iqamah iqaamah iqamat ikamet kamet congregation congregational cemaat جماعت جماعة اقامة
    اقامت জামাত জামায়াত ইকামত джамаат`,
  /** A congregation's column is often called this, but so is a start's. */
  prayer:
    'prayer prayers salah salat salaah solat sholat shalat namaz prière masjid mosque صلاة نماز নামাজ',
  standard: 'shafi shafii shafai shafei shafie standard maliki hanbali شافعي',
  hanafi: 'hanafi hanfi hanefi حنفي حنفیہ হানাফি',
  sunni: 'sunni सुन्नी سني اہلسنت',
  jafari:
    'jafari jafria jafri jaffari jafaria jafariya jafferi jaffria shia शिया جعفري جعفریہ شیعہ',
  /** Of a column that counts the fasts. */
  fast: `ramadan ramadhan ramazan ramzan ramadaan roza roja fast puasa hijri islamic no رمضان روزہ
    रोज़ा রমজান রোজা рамадан`,
  title: `times timings timing timetable schedule calendar jadwal jadual imsakiyah imsakiye
    vakitleri horaires اوقات مواقيت امساكية সময়সূচি`,
  /** Such a time is not its row's. */
  tomorrow: `tomorrow tmrw next_day next_morning following_day demain lendemain besok esok yarın ertesi
    غدا اگلے_دن اگلی_صبح আগামীকাল পরদিন`,
  and: 'and dan ve et und اور و ও',
  filler: `time date day am pm at of for the e al el ul fiqh fiqa mithl waktu tanggal hari vakti
    tarih gün datum dag tag jour وقت فقہ تاريخ يوم دن آفتاب شمس সময় তারিখ`,
};

export type Subject = keyof typeof SUBJECT_WORDS;
export type Tag = Subject | keyof typeof OTHER_WORDS | 'date' | 'unknown';

export const isSubject = (tag: Tag): tag is Subject => tag in SUBJECT_WORDS;

/** Hindi and Bengali are often typed without the dot under a letter. */
const plain = (text: string): string => searchWords(text).replace(/[\u093c\u09bc]/g, '');

const TAGS = new Map(
  Object.entries({ ...SUBJECT_WORDS, ...OTHER_WORDS }).flatMap(([tag, list]) =>
    list.split(/\s+/).map((word) => [plain(word).replace(' ', ''), tag as Tag] as const),
  ),
);

/** Each word's weekdays, from Sunday as 0. Languages disagree over some short ones. */
export const WEEKDAYS = new Map<string, number[]>();
for (const [weekday, list] of dateNames.weekdays.entries()) {
  for (const word of plain(list).split(' '))
    WEEKDAYS.set(word, [...(WEEKDAYS.get(word) ?? []), weekday]);
}

/** "Sat" is September in Hausa, but a sheet means Saturday. */
export const MONTHS = new Map(
  dateNames.months.flatMap((list, at) =>
    list
      .split(' ')
      .filter((word) => word !== 'sat')
      .map((word) => [plain(word), at + 1] as const),
  ),
);

/** Words and numbers. `FajrAthan` and `8Feb` are two each, and Syria's two-word months one. */
export function tokensIn(text: string): string[] {
  const words = plain(text.replace(/([a-z])(?=[A-Z])/g, '$1 '));
  return words.replace(/(كانون|تشرين) /g, '$1').match(/\d+|[^\d ]+/g) ?? [];
}

export const isNumber = (token = ''): boolean => /^\d/.test(token);

const known = (word: string): Tag | undefined =>
  TAGS.get(word) ?? TAGS.get(word.replace(/^ال/, ''));

/** Whether two words are one name, such as "Sun rise" or "Fast begins". */
export const isPhrase = (first: string, second: string): boolean => TAGS.has(first + second);

function tagsOfWord(word: string): Tag[] {
  const tag = known(word);
  if (tag) return [tag];
  if (MONTHS.has(word) || WEEKDAYS.has(word) || /^(st|nd|rd|th)$/.test(word)) return ['date'];
  // "fajrjamaat"
  for (let cut = 3; cut <= Math.min(8, word.length - 3); cut++) {
    const [first, second] = [known(word.slice(0, cut)), known(word.slice(cut))];
    if (first && second) return [first, second];
  }
  return ['unknown'];
}

/** A mosque's own name may hold the word for a congregation. */
const ORGANISATION =
  /\b(wa?l|ul|w|sunna[th]|tablighi?|muslim|islamic?|shia|asheri) ?jama+[th]*\b|\bjama+t (e|ul|al) |و ?ال ?جماع[هت]/g;

/** What each word of a text means. */
export function tagsIn(text: string): Tag[] {
  const words = tokensIn(text)
    .filter((token) => !isNumber(token))
    .join(' ')
    .replace(ORGANISATION, 'x ')
    .split(' ')
    .filter(Boolean);
  const tags: Tag[] = [];
  for (let at = 0; at < words.length; at++) {
    const [word = '', next] = [words[at], words[at + 1]];
    tags.push(...tagsOfWord(next && isPhrase(word, next) ? word + words[++at] : word));
  }
  return tags;
}

export const hasDate = (text: string): boolean =>
  /\d[/.-]\d/.test(text) || (/\d/.test(text) && tokensIn(text).some((word) => MONTHS.has(word)));

export const countOf = (tags: Tag[], wanted: Tag): number =>
  tags.filter((tag) => tag === wanted).length;
