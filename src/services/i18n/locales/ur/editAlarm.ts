import type { editAlarm as english } from '../en/editAlarm';

export const editAlarm: ReturnType<typeof english> = {
  editAlarm: {
    newTitle: 'نیا الارم',
    title: 'الارم بدلیں',
    startFrom: 'تیار نمونے',
    starters: {
      cooking: 'کھانا پکائیں',
      lastCall: 'آخری یاد دہانی',
      iftarCooking: 'افطاری بنائیں',
      iftarSoon: 'افطار میں 15 منٹ',
    },
    label: 'نام',
    labelMissing: 'الارم کا نام لکھیں، تاکہ بجنے پر پہچان سکیں۔',
    follows: 'کس وقت کے حساب سے',
    anchors: { sehriEnd: 'ختمِ سحری', clock: 'گھڑی کا وقت' },
    time: 'وقت',
    side: 'پہلے یا بعد',
    sides: { before: 'پہلے', after: 'بعد' },
    minutes: 'منٹ',
    minutesHint: (most) => `0 سے ${most} تک۔`,
    minutesInvalid: (most) => `0 سے ${most} تک پورے منٹ لکھیں۔`,
    days: 'دن',
    daysMissing: 'کم از کم ایک دن چنیں۔',
    sound: 'آواز',
    sounds: {
      sehri: 'جگانے والی ٹون',
      fajr: 'اذانِ فجر',
      full: 'مکمل اذان',
      short: 'مختصر اذان',
      chime: 'ہلکی گھنٹی',
      vibrate: 'صرف وائبریشن',
      silent: 'خاموش',
    },
    wakingNote:
      'یہ سحری کے الارم کی طرح ”روکیں“ اور ”اسنوز“ کے ساتھ بجتا ہے۔ ختمِ سحری سے مغرب تک اس کی جگہ ہلکی گھنٹی بجتی ہے۔',
    wouldRing: (day, time) => `اگلی بار: ${day}، ${time}`,
    cannot: {
      forbidden: 'اطلاعات کی اجازت کے بغیر یہ نہیں بجے گا۔',
      muted: 'اس کی آواز فون کی ترتیبات میں بند ہے۔',
    },
    full: (most) => `آپ کے ${most} الارم ہو چکے، یہی حد ہے۔ نیا لگانے کے لیے ایک حذف کریں۔`,
    delete: 'الارم حذف کریں',
    deleteTitle: (label) => `کیا ”${label}“ حذف کر دیں؟`,
    deleteBody: 'یہ پھر نہیں بجے گا۔',
    deleteConfirm: 'حذف کریں',
  },
};
