import type { adhkar as english } from '../en/adhkar';

export const adhkar: typeof english = {
  adhkar: {
    titles: { morning: 'সকালের জিকির', evening: 'সন্ধ্যার জিকির', afterPrayer: 'নামাজের পরের জিকির' },
    sittings: 'এক বৈঠকে',
    allDuas: 'সব দোয়া',
    begin: 'এক বৈঠকে পড়ুন',
    said: (said, count) => `${count}টির মধ্যে ${said}টি পড়া হয়েছে`,
    allSaid: 'সব পড়া হয়েছে',
    tapText: 'গুনতে লেখায় চাপুন',
    tapOn: 'পড়া হয়েছে। এগোতে চাপুন।',
    skip: 'বাদ দিয়ে এগোন',
    undo: 'শেষ চাপটি বাতিল করুন',
    restart: 'আবার শুরু করুন',
    restartTitle: 'আবার শুরু করবেন?',
    restartMessage: 'এই বৈঠকের গণনা আবার 0 হয়ে যাবে।',
    finished: 'আল্লাহ কবুল করুন',
    toSkipped: 'বাদ পড়াগুলো পড়ুন',
    afreshNextDay: 'পরের দিন নতুন করে শুরু হবে।',
    afreshNextPrayer: 'পরের নামাজের পর নতুন করে শুরু হবে।',
    reminders: { morning: 'সকালের জিকির, ফজরের পর', evening: 'সন্ধ্যার জিকির, আসরের পর' },
    recordName: 'জিকিরের অগ্রগতি',
  },
};
