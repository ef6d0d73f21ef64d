import type { duaSources as english } from '../en/duaSources';

export const duaSources: typeof english = {
  duaSources: {
    books: {
      adabMufrad: 'Al-Adab al-Moufrad d’al-Boukhari',
      bukhari: 'Al-Boukhari',
      muslim: 'Mouslim',
      abuDawud: 'Abou Dawoud',
      tirmidhi: 'At-Tirmidhi',
      nasaiKubra: 'Al-Koubra d’an-Nassa’i',
      nasaiAmal: '‘Amal al-Yawm wal-Layla d’an-Nassa’i',
      nasai: 'An-Nassa’i',
      ibnMajah: 'Ibn Majah',
      ahmad: 'Ahmad',
      darimi: 'Ad-Darimi',
      hakim: 'Al-Hakim',
      bayhaqi: 'Al-Bayhaqi',
      ibnHibban: 'Ibn Hibban',
      ibnSunni: 'Ibn as-Sounni',
      riyad: 'Riyad as-Salihin',
    },
    numbered: (book, number) => `${book} ${number}`,
    grades: { sahih: 'Jugé authentique (sahih)', hasan: 'Jugé bon (hassan)' },
    practices: {
      aDay: (times) => `${times} par jour`,
      orHundredADay: (times) => `${times}, ou 100 dans la journée`,
      afterFajr: (times) => `${times}, après le Fajr`,
      oftenThrice: (times) =>
        `${times}. Beaucoup la disent trois fois après le Fajr et le Maghrib.`,
    },
    modelWritten: 'Cette traduction a été écrite par un modèle d’IA.',
  },
};
