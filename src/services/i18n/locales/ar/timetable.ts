import type { timetable as english } from '../en/timetable';

export const timetable: ReturnType<typeof english> = {
  timetable: {
    title: 'إمساكية رمضان',
    share: 'مشاركة الإمساكية',
    fast: 'رمضان',
    today: 'اليوم',
    todayIs: (day) => `اليوم، ${day}`,
    timeOf: (name, time) => `${name} ${time}`,
    rowLabel: (number, day, sehri, iftar) =>
      `${number} رمضان، ${day}. نهاية السحور ${sehri}. الإفطار ${iftar}.`,
    rowLabelWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number} رمضان، ${day}. ينتهي السحور عند الإمساك، ${imsak}. الفجر ${fajr}. الإفطار ${iftar}.`,
    estimated: 'العلامة ≈ لوقت تقديري، في يوم لا تبلغ فيه الشمس هنا الزاوية المعتادة.',
    moonSighting: 'قد تختلف رؤية الهلال في بلدك.',
    adjust: 'تعديل',
    adjustTitle: 'رؤية الهلال',
    shortRamadan: (year) => `عدّة رمضان ${year} تسعة وعشرون يومًا`,
    eidOn: (day) => `العيد يوم ${day}`,
    copied: 'نُسخت الإمساكية. الصقها في أي محادثة.',
    shareFailed: 'تعذّرت مشاركة الإمساكية من هنا.',
  },

  share: {
    heading: (year, place) => `رمضان ${year} · ${place}`,
    zone: (zone) => `المنطقة الزمنية: ${zone}`,
    method: (method) => `طريقة الحساب: ${method}`,
    offsets: (list) => `التعديلات: ${list}`,
    offsetNames: {
      fajr: 'الفجر والسحور',
      dhuhr: 'الظهر',
      asr: 'العصر',
      maghrib: 'المغرب والإفطار',
      isha: 'العشاء',
    },
    row: (number, day, sehri, iftar) => `${number}. ${day}: ${sehri} – ${iftar}`,
    rowWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}. ${day}: ${imsak} (${fajr}) – ${iftar}`,
    columnsWithImsak: 'نهاية السحور عند الإمساك (الفجر) – الإفطار',
    columns: 'نهاية السحور – الإفطار',
  },

  hijriAdjust: {
    label: 'تعديل التاريخ الهجري بالأيام',
    begins: (day) => `أول رمضان ${day}`,
    everyYear: 'يحرّك هذا كل التواريخ في كل عام.',
    beginsAsSet: (day) => `يبدأ رمضان ${day} كما ضبطته. يحرّك هذا بقية التواريخ في كل عام.`,
    less: 'تأخير بداية رمضان يومًا',
    more: 'تقديم بداية رمضان يومًا',
  },
};
