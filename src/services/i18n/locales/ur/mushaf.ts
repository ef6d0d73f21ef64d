import type { mushaf as english } from '../en/mushaf';

export const mushaf: typeof english = {
  mushaf: {
    controls: 'کنٹرول',
    next: 'اگلا صفحہ',
    previous: 'پچھلا صفحہ',
    pageOf: (page, count) => `صفحہ ${page} از ${count}`,
    goTo: 'کسی صفحے پر جائیں',
    pageNumber: (count) => `صفحہ نمبر، 1 سے ${count} تک`,
    go: 'جائیں',
    noSuchPage: (count) => `1 سے ${count} تک کوئی عدد لکھیں۔`,
    view: 'پڑھنے کا انداز',
    views: { pages: 'صفحات', ayat: 'آیات' },
    print: 'رسم الخط',
    prints: {
      madinah: { title: 'مصحفِ مدینہ', detail: '604 صفحات' },
      indopak: { title: 'پاک و ہند', detail: '15 سطری، 610 صفحات' },
    },
    flows: 'اس سائز پر صفحے کی آیات وہی رہتی ہیں، مگر سطریں مطبوعہ جیسی نہیں رہتیں۔',
    fatihahNumbers:
      'اس مصحف میں بسم اللہ کا نمبر نہیں، اس لیے یہاں اس کے نمبر حوالوں سے مختلف ہیں۔',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail: 'دونوں مصاحف کی سطریں، اور پاک و ہند کا متن۔ ایم آئی ٹی لائسنس۔',
      },
      font: {
        title: 'Scheherazade New',
        detail: 'پاک و ہند کے متن کا فونٹ، از ایس آئی ایل۔ اوپن فونٹ لائسنس۔',
      },
    },
  },
};
