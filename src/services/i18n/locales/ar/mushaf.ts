import type { mushaf as english } from '../en/mushaf';

export const mushaf: typeof english = {
  mushaf: {
    controls: 'أدوات التحكم',
    next: 'الصفحة التالية',
    previous: 'الصفحة السابقة',
    pageOf: (page, count) => `الصفحة ${page} من ${count}`,
    goTo: 'الانتقال إلى صفحة',
    pageNumber: (count) => `رقم الصفحة، من 1 إلى ${count}`,
    go: 'انتقال',
    noSuchPage: (count) => `اكتب رقمًا من 1 إلى ${count}.`,
    view: 'طريقة العرض',
    views: { pages: 'صفحات', ayat: 'آيات' },
    print: 'الرسم',
    prints: {
      madinah: { title: 'مصحف المدينة', detail: '604 صفحات' },
      indopak: { title: 'المصحف الهندي الباكستاني', detail: '15 سطرًا، 610 صفحات' },
    },
    flows: 'بهذا الحجم تحتفظ الصفحة بآياتها دون أسطرها المطبوعة.',
    fatihahNumbers: 'لا تُرقَّم البسملة في هذا المصحف، فتختلف أرقامه هنا عن أرقام الإحالات.',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail: 'أسطر المصحفين ونص المصحف الهندي الباكستاني. رخصة MIT.',
      },
      font: {
        title: 'Scheherazade New',
        detail: 'خط المصحف الهندي الباكستاني، من SIL. رخصة الخطوط المفتوحة.',
      },
    },
  },
};
