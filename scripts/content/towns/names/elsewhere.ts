// Today's spellings, provinces that people name for their seats, and cities where many readers live.
// The positions in Indonesia are from the town lists, and those in Turkey are model-written.
export const ELSEWHERE = {
  AT: `
    Vienna: فيينا, ویانا, ভিয়েনা
  `,
  AU: `
    Sydney: سيدني, سڈنی, সিডনি
    Melbourne: ملبورن, میلبورن, মেলবোর্ন
    Perth: بيرث, پرتھ, পার্থ
    Brisbane: بريزبن, برسبین, ব্রিসবেন
  `,
  BA: `
    Sarajevo: سراييفو, سرائیوو, সারায়েভো
  `,
  BE: `
    Brussels: بروكسل, برسلز, ব্রাসেলস
  `,
  CA: `
    Toronto: تورونتو, ٹورنٹو, টরন্টো
    Montreal: مونتريال, مونٹریال, মন্ট্রিয়ল
    Vancouver: فانكوفر, وینکوور, ভ্যাঙ্কুভার
  `,
  FR: `
    Paris: باريس, پیرس, প্যারিস
  `,
  GB: `
    London: لندن, লন্ডন
    Birmingham: برمنغهام, برمنگھم, বার্মিংহাম
    Manchester: مانشستر, مانچسٹر, ম্যানচেস্টার
    Bradford: برادفورد, بریڈفورڈ, ব্র্যাডফোর্ড
    Glasgow: غلاسكو, گلاسگو, গ্লাসগো
  `,
  ID: `
    Jakarta: Jakarta, Jakarta Pusat, Jakarta Utara, Jakarta Barat, Jakarta Selatan, Jakarta Timur
    Denpasar: Denpasar, Bali
    Jambi City: Jambi
    South Tangerang: Tangerang Selatan, Tangsel
    Surakarta: Surakarta, Solo
    Yogyakarta: Yogyakarta, Jogja, Jogjakarta
    Palangkaraya: Palangka Raya
    Padangsidempuan: Padangsidimpuan
    Tanjung Pinang: Tanjungpinang
    Watampone: Watampone, Bone
    Banjar -7.3688 108.5329
    Batang -6.9078 109.7303
    Cilegon
    Bontang
    Soasio: Tidore, Tidore Kepulauan
    Tomohon
    Subulussalam
    Timika
    Cimanggis
    Tigaraksa
    Cinere
    Petarukan
    Leuwiliang
  `,
  IN: `
    Delhi: دہلی, دلهي
    Mumbai: ممبئی, مومباي, মুম্বই
    Hyderabad: حیدرآباد, حيدر آباد
    Kolkata: کولکاتا, কলকাতা
    Lucknow: لکھنؤ
    Amritsar: امرتسر
    Chennai: تشيناي, چنئی, চেন্নাই
    Kanpur: كانبور, کانپور, কানপুর
  `,
  LK: `
    Colombo: كولومبو, کولمبو, কলম্বো
  `,
  MV: `
    Male: ماليه, مالے, মালে
  `,
  MY: `
    Kuala Lumpur: كوالالمبور, کوالالمپور, কুয়ালালামপুর
  `,
  SE: `
    Stockholm: ستوكهولم, اسٹاک ہوم, স্টকহোম
  `,
  SG: `
    Singapore: سنغافورة, سنگاپور, সিঙ্গাপুর
  `,
  TD: `
    N'Djamena: انجمينا, انجامینا, এনজামেনা
  `,
  TJ: `
    Dushanbe: دوشنبه, دوشنبہ, দুশানবে
  `,
  TM: `
    Ashgabat: عشق آباد, اشک آباد, আশখাবাদ
  `,
  TR: `
    Istanbul: İstanbul, إسطنبول, استنبول, ইস্তাম্বুল
    İzmit: İzmit, Kocaeli
    Adapazarı: Adapazarı, Sakarya
    Antakya: Antakya, Hatay
    Mersin: Mersin, İçel
    Şanlıurfa: Şanlıurfa, Urfa
    Gaziantep: Gaziantep, Antep
    Kahramanmaraş: Kahramanmaraş, Maraş
    Afyonkarahisar: Afyonkarahisar, Afyon
    Umraniye: Ümraniye
    Batikent: Batıkent
    İnegol: İnegöl
    Güngören Merter: Güngören
    Kartal
    Sarıyer
    Tuzla
    Beykoz
    Yıldırım
    Osmangazi
    Nilüfer
    Keçiören 39.98 32.87
    Yenimahalle 39.97 32.81
    Mamak
    Etimesgut
    Sincan
    Altındağ 39.94 32.88
    Pursaklar
    Kadıköy
    Fatih
    Beşiktaş 41.04 29.01
    Beyoğlu 41.04 28.98
    Bakırköy 40.98 28.87
    Avcılar
    Kağıthane
    Gaziosmanpaşa
    Bayrampaşa 41.05 28.91
    Eyüpsultan 41.05 28.93
    Çekmeköy
    Buca
    Bornova
    Karşıyaka
    Şahinbey
    Şehitkamil
    Kepez
    Melikgazi
    Kocasinan
    Karatay
    Bodrum
    Darıca
    Gölcük
    Mardin
    Muğla
    Edremit
  `,
  UA: `
    Kyiv: كييف, کیف, কিয়েভ
  `,
  US: `
    New York City: نيويورك, نیویارک, নিউ ইয়র্ক, New York
    Houston: هيوستن, ہیوسٹن, হিউস্টন
    Chicago: شيكاغو, شکاگو, শিকাগো
    Washington: واشنطن, واشنگٹن, ওয়াশিংটন
  `,
  UZ: `
    Tashkent: طشقند, تاشقند, তাশখন্দ, Тошкент
  `,
  XK: `
    Pristina: بريشتينا, پریشتینا, প্রিস্টিনা
  `,
  ZA: `
    Johannesburg: جوهانسبرغ, جوہانسبرگ, জোহানেসবার্গ
    Durban: ديربان, ڈربن, ডারবান
  `,
};
