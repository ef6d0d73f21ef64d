import type { moments as english } from '../en/moments';

export const moments: ReturnType<typeof english> = {
  moments: {
    iftarNow: 'افطار کا وقت ہو گیا',
    nextSehri: 'اگلی سحری کا اختتام',
    nightOf: (day, month) => `${day} ${month} کی شب`,
    isNext: 'اگلی',
    afterMidnight: 'رات 12 بجے کے بعد',
    beforeMidnight: 'رات 12 بجے سے پہلے',
    belongsTo: (day) => `${day} کے لیے`,

    firstFast: 'آپ کا پہلا روزہ کب ہے؟',
    firstFastWhy: 'اپنے علاقے کے اعلان پر عمل کریں۔ تاریخیں اور الارم اسی کے مطابق بدل جائیں گے۔',

    eidExpected: 'کیلنڈر کے مطابق عید متوقع ہے۔ چاند نظر نہ آیا ہو تو ایک روزہ اور ہے۔',
    eidNo: 'نہیں، 30واں روزہ ہے',
    saidShort: (year) => `آپ نے رمضان ${year} کو 29 دن کا رکھا ہے۔`,
    saidLong: (year) => `آپ نے رمضان ${year} کو 30 دن کا رکھا ہے۔`,
    undo: 'واپس لیں',

    friday: 'جمعہ',
    lastTen: 'آخری عشرہ',
    lastTenFrom: (day) => `آخری عشرہ ${day} کو افطار سے شروع ہوتا ہے`,
    notPhoneClock: 'یہ اوقات آپ کے فون کی گھڑی کے مطابق نہیں۔',
  },
};
