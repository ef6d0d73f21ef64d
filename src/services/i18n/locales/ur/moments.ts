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
    firstFastOf: (year) => `رمضان ${year} کا پہلا روزہ`,
    whenIsAdha: 'عید الاضحیٰ کب ہے؟',
    firstFastWhy: 'اپنے علاقے کے اعلان پر عمل کریں۔ تاریخیں اور الارم اسی کے مطابق بدل جائیں گے۔',

    eidExpected: 'کیلنڈر کے مطابق عید متوقع ہے۔ چاند نظر نہ آیا ہو تو ایک روزہ اور ہے۔',
    eidNo: 'نہیں، رمضان جاری ہے',
    ifFasting: (end, iftar) =>
      `اگر آپ کے روزے ابھی جاری ہیں تو سحری ${end} پر ختم اور افطار ${iftar} پر ہے۔`,
    ifFastingByDay: (iftar) => `اگر آپ کے روزے ابھی جاری ہیں تو افطار ${iftar} پر ہے۔`,
    saidDate: (year) => `آپ نے یہ تاریخ صرف ${year} کے لیے رکھی ہے۔`,
    saidShort: (year) => `آپ نے رمضان ${year} کو 29 دن کا رکھا ہے۔`,
    saidLong: (year) => `آپ نے رمضان ${year} کو 30 دن کا رکھا ہے۔`,
    undo: 'واپس لیں',

    calendarOffer: {
      title: 'ام القریٰ کیلنڈر استعمال کریں؟',
      why: 'یہ اس ملک میں اعلان ہونے والی تاریخوں سے زیادہ بار ملتا ہے۔',
      dates: (name, first, eid) => `${name}: پہلا روزہ ${first}، عید ${eid}`,
      dropsAdjustment: 'ہجری تاریخ کی کمی بیشی پھر 0 ہو جائے گی۔',
      accept: 'استعمال کریں',
      decline: 'میرا ہی رہنے دیں',
    },
    friday: 'جمعہ',
    lastTen: 'آخری عشرہ',
    lastTenFrom: (day) => `آخری عشرہ ${day} کو افطار سے شروع ہوتا ہے`,
    notPhoneClock: 'یہ اوقات آپ کے فون کی گھڑی کے مطابق نہیں۔',
  },
};
