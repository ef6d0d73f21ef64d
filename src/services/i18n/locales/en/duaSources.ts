export const duaSources = {
  duaSources: {
    books: {
      adabMufrad: 'Bukhari’s al-Adab al-Mufrad',
      bukhari: 'Bukhari',
      muslim: 'Muslim',
      abuDawud: 'Abu Dawud',
      tirmidhi: 'Tirmidhi',
      nasaiKubra: 'Nasa’i’s al-Kubra',
      nasaiAmal: 'Nasa’i’s ‘Amal al-Yawm wal-Laylah',
      nasai: 'Nasa’i',
      ibnMajah: 'Ibn Majah',
      ahmad: 'Ahmad',
      darimi: 'Darimi',
      hakim: 'Hakim',
      bayhaqi: 'Bayhaqi',
      ibnHibban: 'Ibn Hibban',
      ibnSunni: 'Ibn as-Sunni',
      riyad: 'Riyad as-Salihin',
    },
    numbered: (book: string, number: number) => `${book} ${number}`,
    grades: { sahih: 'Graded sahih', hasan: 'Graded hasan' },
    /** Each is given the count, as in "3 times". */
    practices: {
      aDay: (times: string) => `${times} a day`,
      orHundredADay: (times: string) => `${times}, or 100 in a day`,
      afterFajr: (times: string) => `${times}, after Fajr`,
      oftenThrice: (times: string) => `${times}. Many say it three times after Fajr and Maghrib.`,
    },
    modelWritten: 'An AI model wrote this meaning.',
  },
};
