import type { adhkar as english } from '../en/adhkar';

export const adhkar: typeof english = {
  adhkar: {
    titles: { morning: 'أذكار الصباح', evening: 'أذكار المساء', afterPrayer: 'أذكار بعد الصلاة' },
    sittings: 'في جلسة واحدة',
    allDuas: 'كل الأدعية',
    begin: 'اقرأها في جلسة واحدة',
    said: (said, count) => `تمّ ${said} من ${count}`,
    allSaid: 'تمّت كلها',
    tapText: 'اضغط على النص للعدّ',
    tapOn: 'تمّ. اضغط للمتابعة.',
    skip: 'تخطٍّ',
    undo: 'التراجع عن آخر ضغطة',
    restart: 'البدء من جديد',
    restartTitle: 'هل تبدأ من جديد؟',
    restartMessage: 'تعود أعداد هذه الجلسة إلى 0.',
    finished: 'تقبّل الله منك',
    toSkipped: 'العودة إلى ما تخطّيته',
    afreshNextDay: 'تبدأ من جديد في اليوم التالي.',
    afreshNextPrayer: 'تبدأ من جديد بعد الصلاة التالية.',
    reminders: { morning: 'أذكار الصباح، بعد الفجر', evening: 'أذكار المساء، بعد العصر' },
    recordName: 'ما قُرئ من الأذكار',
  },
};
