import type { devotions as english } from '../en/devotions';
import { adhkar } from './adhkar';
import { divineNames } from './divineNames';
import { duas } from './duas';
import { duaSources } from './duaSources';
import { hadith } from './hadith';
import { tasbeeh } from './tasbeeh';

export const devotions: typeof english = {
  ...duas,
  ...duaSources,
  ...adhkar,
  ...hadith,
  ...divineNames,
  ...tasbeeh,

  scriptureIn: 'en',
  shownInEnglish: 'Uygulamada Türkçe çevirisi bulunmadığı için İngilizcesi gösteriliyor.',

  absent: {
    hadith: 'Bu sürümde hadis yok',
    duas: 'Bu sürümde bazı dualar eksik',
    recordings: 'Bu sürümde ses kaydı yok',
    howToGet:
      'Uygulamanın yayımlanmış bir sürümünü kurun. Kendiniz derlediyseniz, bağlantı varken “npm run content” komutunu çalıştırıp yeniden derleyin.',
  },

  devotionCredits: {
    hadith: (version, urduVersion) => ({
      title: 'HadeethEnc.com',
      detail: `Hadisler; çevirileri, dereceleri ve açıklamalarıyla, değiştirilmeden. Sürüm ${version}; Urduca için ${urduVersion}.`,
    }),
    duas: { title: 'Dua & Dhikr (Fitrahive)', detail: 'Dualar ve zikirler. MIT lisansı.' },
    riyad: {
      title: 'hadith-json (AhmedBaset)',
      detail: 'Kadir Gecesi duasının Arapçası, Riyâzü’s-Sâlihîn’den',
    },
    recordings: {
      title: 'Esmâ-i Hüsnâ kayıtları',
      detail:
        'Mohammed Sadiq, Mirza Abid Ali Baig ve Graphic Junction; Wikimedia Commons. CC BY-SA 4.0. Ses düzeyleri eşitlendi.',
    },
    modelWritten: {
      title: 'Yapay zekânın yazdığı kısımlar',
      detail:
        'İsimlerin, hazır zikirlerin ve altında belirtilen duaların anlam ve okunuşlarını, ayrıca tüm dua başlıklarını bir yapay zekâ modeli yazdı. Duaları, oruç hadislerini ve günün hadislerini de o seçti.',
    },
  },
};
