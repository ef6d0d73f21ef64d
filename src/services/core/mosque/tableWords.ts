// What mosques call their columns and months. Sheets need not be in the app's language.
import { searchWords } from '../basics/searchKey';
import type { Column } from '../times/tableDay';

function byWord<T>(lists: [T, string][]): Map<string, T> {
  const words = (list: string): string[] => searchWords(list).split(' ');
  return new Map(lists.flatMap(([value, list]) => words(list).map((word) => [word, value])));
}

export const HEADINGS = byWord<Column | 'iftar' | 'other'>([
  [
    'sehriEnd',
    'sehri sehr sahri sahari seheri suhoor suhur sahur sahoor imsak imsaak امساك الامساك سحور السحور سحری সেহরি সাহরি সেহরী সেহরির সাহরির ইমসাক',
  ],
  ['fajr', 'fajr fajar fadjr subuh shubuh subh sobh sabah dawn فجر الفجر صبح الصبح ফজর'],
  ['sunrise', 'sunrise shuruq shurooq shuruk chourouk syuruk terbit güneş شروق الشروق طلوع সূর্যোদয়'],
  [
    'dhuhr',
    'dhuhr duhr dhur zuhr zuhur zohr zohar zohor dzuhur dhohr dohr öğle ظهر الظهر যোহর জোহর',
  ],
  ['asr', 'asr asar ashar assr ikindi عصر العصر আসর'],
  ['maghrib', 'maghrib magrib maghreb akşam مغرب المغرب মাগরিব'],
  ['iftar', 'iftar iftaar iftari berbuka buka افطار الافطار افطاری ইফতার ইফতারের'],
  ['isha', 'isha ishaa esha icha isya isyak yatsı عشاء العشاء عشا এশা ইশা'],
  [
    'other',
    'jamaat jamat jamaah jamah jamaa iqama iqamah iqamat congregation cemaat jumuah jummah eid taraweeh tarawih tahajjud zawal duha dhuha ishraq midnight جماعت اقامة الاقامة জামাত',
  ],
]);

export const MONTHS = byWord(
  [
    'jan january januari janvier ocak يناير جنوری জানুয়ারি',
    'feb february februari février şubat فبراير فروری ফেব্রুয়ারি',
    'mar march maret mars mart مارس مارچ মার্চ',
    'apr april avril nisan ابريل اپریل এপ্রিল',
    'may mei mai mayıs مايو مئی মে',
    'jun june juni juin haziran يونيو جون জুন',
    'jul july juli juillet temmuz يوليو جولائی জুলাই',
    'aug august agustus août ağustos اغسطس اگست আগস্ট',
    'sep sept september septembre eylül سبتمبر ستمبر সেপ্টেম্বর',
    'oct october oktober octobre ekim اكتوبر অক্টোবর',
    'nov november novembre kasım نوفمبر نومبر নভেম্বর',
    'dec december desember décembre aralık ديسمبر دسمبر ডিসেম্বর',
  ].map((list, index): [number, string] => [index + 1, list]),
);

/** From Sunday. */
export const WEEKDAYS = byWord(
  [
    'sun sunday',
    'mon monday',
    'tue tues tuesday',
    'wed wednesday',
    'thu thur thurs thursday',
    'fri friday',
    'sat saturday',
  ].map((list, index): [number, string] => [index, list]),
);
