import type { timetable as english } from '../en/timetable';

export const timetable: ReturnType<typeof english> = {
  timetable: {
    title: 'نقشۂ سحر و افطار',
    share: 'نقشۂ اوقات شیئر کریں',
    fast: 'روزہ',
    today: 'آج',
    todayIs: (day) => `آج، ${day}`,
    timeOf: (name, time) => `${name} ${time}`,
    rowLabel: (number, day, sehri, iftar) =>
      `روزہ ${number}، ${day}۔ ختمِ سحری ${sehri}۔ افطار ${iftar}۔`,
    rowLabelWithImsak: (number, day, imsak, fajr, iftar) =>
      `روزہ ${number}، ${day}۔ ختمِ سحری امساک پر، ${imsak}۔ فجر ${fajr}۔ افطار ${iftar}۔`,
    estimated: '≈ اندازے کی علامت ہے، اُس دن کے لیے جب یہاں سورج معمول کے زاویے تک نہیں پہنچتا۔',
    moonSighting: 'مقامی رویتِ ہلال مختلف ہو سکتی ہے۔',
    adjust: 'بدلیں',
    adjustTitle: 'رویتِ ہلال',
    shortRamadan: (year) => `رمضان ${year} کے 29 دن ہیں`,
    eidOn: (day) => `عید ${day} کو ہے`,
    copied: 'نقشۂ اوقات کاپی ہو گیا۔ کسی بھی چیٹ میں پیسٹ کر دیں۔',
    shareFailed: 'نقشۂ اوقات یہاں سے شیئر نہیں ہو سکا۔',
  },

  share: {
    heading: (year, place) => `رمضان ${year} · ${place}`,
    zone: (zone) => `ٹائم زون: ${zone}`,
    method: (method) => `طریقہ: ${method}`,
    offsets: (list) => `کمی بیشی: ${list}`,
    offsetNames: {
      fajr: 'فجر اور سحری',
      dhuhr: 'ظہر',
      asr: 'عصر',
      maghrib: 'مغرب اور افطار',
      isha: 'عشاء',
    },
    // Each time is named, since a chat app may lay two bare times out in either order.
    row: (number, day, sehri, iftar) => `${number}۔ ${day}: ختمِ سحری ${sehri} – افطار ${iftar}`,
    rowWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}۔ ${day}: ختمِ سحری ${imsak} (فجر ${fajr}) – افطار ${iftar}`,
    columnsWithImsak: 'ختمِ سحری امساک پر (فجر) – افطار',
    columns: 'ختمِ سحری – افطار',
  },

  hijriAdjust: {
    label: 'ہجری تاریخ میں دنوں کی کمی بیشی',
    begins: (day) => `پہلا روزہ ${day} کو`,
    everyYear: 'اس سے ہر سال کی ہر تاریخ بدلتی ہے۔',
    beginsAsSet: (day) =>
      `آپ کے انتخاب کے مطابق رمضان ${day} سے ہے۔ اس سے ہر سال کی باقی تاریخیں بدلتی ہیں۔`,
    less: 'رمضان ایک دن دیر سے شروع کریں',
    more: 'رمضان ایک دن پہلے شروع کریں',
  },
};
