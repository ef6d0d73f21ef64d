import type { adhkar as english } from '../en/adhkar';

export const adhkar: typeof english = {
  adhkar: {
    titles: {
      morning: 'Sabah zikirleri',
      evening: 'Akşam zikirleri',
      afterPrayer: 'Namaz sonrası zikirler',
    },
    sittings: 'Bir oturuşta',
    allDuas: 'Tüm dualar',
    begin: 'Bir oturuşta oku',
    said: (said, count) => `${count} zikirden ${said} tanesi okundu`,
    allSaid: 'Hepsi okundu',
    tapText: 'Saymak için metne dokunun',
    tapOn: 'Okundu. Geçmek için dokunun.',
    skip: 'Atla',
    undo: 'Son dokunuşu geri al',
    restart: 'Baştan başla',
    restartTitle: 'Baştan başlansın mı?',
    restartMessage: 'Bu zikirlerin sayıları 0’a döner.',
    finished: 'Allah kabul etsin',
    toSkipped: 'Atlananlara dön',
    afreshNextDay: 'Ertesi gün baştan başlar.',
    afreshNextPrayer: 'Sonraki namazın ardından baştan başlar.',
    reminders: {
      morning: 'Sabah zikirleri, sabah namazından sonra',
      evening: 'Akşam zikirleri, ikindiden sonra',
    },
    recordName: 'zikirlerde kalınan yerler',
  },
};
