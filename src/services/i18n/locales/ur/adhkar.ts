import type { adhkar as english } from '../en/adhkar';

export const adhkar: typeof english = {
  adhkar: {
    titles: {
      morning: 'صبح کے اذکار',
      evening: 'شام کے اذکار',
      afterPrayer: 'نماز کے بعد کے اذکار',
    },
    sittings: 'ایک نشست میں',
    allDuas: 'تمام دعائیں',
    begin: 'ایک نشست میں پڑھیں',
    said: (said, count) => `${count} میں سے ${said} پڑھ لیے`,
    allSaid: 'سب پڑھ لیے',
    tapText: 'گننے کے لیے متن دبائیں',
    tapOn: 'پڑھ لیا۔ آگے کے لیے دبائیں۔',
    skip: 'چھوڑ کر آگے جائیں',
    undo: 'آخری گنتی واپس لیں',
    restart: 'نئے سرے سے شروع کریں',
    restartTitle: 'نئے سرے سے شروع کریں؟',
    restartMessage: 'اس نشست کی گنتی واپس 0 ہو جائے گی۔',
    finished: 'اللہ قبول فرمائے',
    toSkipped: 'چھوٹے ہوئے اذکار پڑھیں',
    afreshNextDay: 'یہ اذکار اگلے دن نئے سرے سے شروع ہوں گے۔',
    afreshNextPrayer: 'یہ اذکار اگلی نماز کے بعد نئے سرے سے شروع ہوں گے۔',
    reminders: { morning: 'صبح کے اذکار، فجر کے بعد', evening: 'شام کے اذکار، عصر کے بعد' },
    recordName: 'اذکار کی گنتی',
  },
};
