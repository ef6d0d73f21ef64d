import type { settings as english } from '../en/settings';
import { backup } from './backup';

export const settings: typeof english = {
  ...backup,
  language: {
    title: 'Dil',
    failed: 'Bu dil yüklenemedi. Bağlantınızı kontrol edip uygulamayı yeniden açın.',
    note: 'Uygulamanın çevirilerini bir yapay zekâ modeli yazdı; bu dilleri ana dili olarak konuşanlar henüz okumadı. Hadislerin anlamları İngilizcedir.',
    digits: 'Rakamlar',
    mealWord: 'İmsakten önceki yemek',
  },

  settings: {
    title: 'Ayarlar',
    advanced: 'Gelişmiş',
    asrSchool: 'İkindi hesabı',
    asrSchools: {
      standard: {
        title: 'Standart',
        detail: 'Şafii, Maliki, Hanbeli ve Diyanet: erken ikindi (asr-ı evvel)',
      },
      hanafi: { title: 'Hanefi', detail: 'Geç ikindi (asr-ı sânî), Güney Asya’da yaygın' },
    },
    highLatRule: 'Yüksek enlem kuralı',
    highLatNote:
      'Yalnızca gökyüzünün sabah ya da yatsı için yeterince kararmadığı günlerde kullanılır.',
    highLatRules: {
      angle: { title: 'Açıya göre', detail: 'Her derece için gecenin altmışta biri' },
      middle: { title: 'Gecenin ortası', detail: 'En erken sabah ve en geç yatsı' },
      seventh: { title: 'Gecenin yedide biri', detail: 'En geç sabah ve en erken yatsı' },
    },
    calendar: 'Hicri takvim',
    calendars: {
      tabular: { title: 'Hesabi', detail: 'Aritmetik takvim' },
      ummAlQura: {
        title: 'Ümmülkurâ',
        detail: 'Suudi Arabistan’ın ve çoğu Körfez ülkesinin takvimi',
      },
    },
    clock24: '24 saat biçimi',
    azanSound: 'Ezan sesi',
    azanSounds: { full: 'Tam ezan', short: 'Kısa ezan', chime: 'Kısa melodi' },
    fullAzanOnIos: 'iPhone en çok 30 saniye çaldığı için uyarılarda kısa ezan kullanılır.',
    noRecording: 'Bu sürümde ezan kaydı olmadığı için yerine kısa melodi çalar.',
    preview: (name) => `Dinle: ${name}`,
    stopPreview: (name) => `Durdur: ${name}`,
    previewFailed: 'Ses çalınamadı.',
    search: 'Konum arama',
    searchUrl: 'Arama hizmeti adresi',
    searchUrlHint:
      'Herhangi bir Nominatim sunucusu. Aramalarınız ve yaklaşık 1 km’ye yuvarlanmış GPS konumunuz ona iletilir.',
    searchUrlReset: 'Varsayılan adresi kullan',
    credits: 'Kaynaklar',
    creditList: {
      azan: {
        title: '“The Adhan - Muslim Call to Prayer”',
        detail: 'Aaqib Azeez, Wikimedia Commons. Kısa ezan bu kayıttan kesildi.',
      },
      azanLicence: { title: 'CC BY-SA 4.0', detail: 'Kaydın ve kesitinin lisansı' },
      places: {
        title: '© OpenStreetMap katkıcıları',
        detail: 'Nominatim ile konum arama ve saat dilimi sınırları. Open Database lisansı.',
      },
      towns: {
        title: 'GeoNames, SimpleMaps, country-coder',
        detail: 'Şehirler, seçilmiş ve adları eklenmiş: CC BY 4.0. Sınırlar: ISC lisansı.',
      },
      cldr: {
        title: 'Unicode CLDR',
        detail: 'Ülkeler, haftalar ve çoğul kuralları. Unicode lisansı.',
      },
      magnetism: { title: 'Dünya Manyetik Modeli', detail: 'Coğrafi kuzey, magvar ile' },
      sun: { title: 'Astronomy Engine', detail: 'Güneşin konumu. MIT lisansı.' },
      zones: {
        title: 'IANA saat dilimi veritabanı',
        detail: 'Saat kuralları, Moment Timezone aracılığıyla',
      },
      icons: { title: 'Ionicons', detail: 'Simgeler. MIT lisansı.' },
    },
    version: (app, zones) => `Sürüm ${app} · saat dilimi kuralları ${zones}`,
  },
};
