// Towns of about 80,000 or more, as they are spelt in their own country.
export const ARAB_STATES = {
  AE: `
    Dubai: دبي, دبئی, দুবাই
    Sharjah: الشارقة, شارجہ, শারজাহ
    Al Ain City: العين, Al Ain
    Abu Dhabi: أبوظبي, ابوظہبی, আবুধাবি
    Ajman: عجمان
    Ras Al Khaimah: رأس الخيمة
    Musaffah: مصفح
    Fujairah: الفجيرة
    Khalifah A City: مدينة خليفة, Khalifa City
    Reef Al Fujairah City: ريف الفجيرة
    Bani Yas City: بني ياس, Bani Yas
    Al Hudaiba: الحضيبة
    Umm Al Quwain City: أم القيوين, Umm Al Quwain
  `,
  BH: `
    Ar Rifa: الرفاع, Riffa
    Manama: المنامة
    Al Muharraq: المحرق
  `,
  DJ: `
    Djibouti: جيبوتي
  `,
  DZ: `
    Algiers: الجزائر, الجزائر العاصمة
    Boumerdas: بومرداس
    Oran: وهران
    Tebessa: تبسة
    Constantine: قسنطينة
    Biskra: بسكرة
    Setif: سطيف
    Batna: باتنة
    Bab Ezzouar: باب الزوار
    Annaba: عنابة
    Sidi Bel Abbes: سيدي بلعباس
    Blida: البليدة
    Tiaret: تيارت
    Chlef: الشلف
    Bordj Bou Arreridj: برج بوعريريج
    Ech Chettia: الشطية
    Bejaia: بجاية
    Skikda: سكيكدة
    El Achir: اليشير
    Souk Ahras: سوق أهراس
    Djelfa: الجلفة
    Mascara: معسكر
    Jijel: جيجل
    Medea: المدية
    District of Taher: الطاهير, Taher
    Tizi Ouzou: تيزي وزو
    Bechar: بشار
    El Oued: الوادي, وادي سوف
    Tlemcen: تلمسان
    Relizane: غليزان
    Mostaganem: مستغانم
    Ouargla: ورقلة
    El Eulma: العلمة
    Saida: سعيدة
    Guelma: قالمة
    Bordj el Kiffan: برج الكيفان
    Ain Oussera: عين وسارة
    Khenchela: خنشلة
    Laghouat: الأغواط
    Ain Beida: عين البيضاء
    Baraki: براقي
    Oum el Bouaghi: أم البواقي
    M'Sila: المسيلة
    Messaad: مسعد
    Barika: بريكة
    Ghardaia: غرداية
    Beni Mered: بني مراد
    Aflou: أفلو
    El Khroub: الخروب
    Rouissat: الرويسات
    Berrouaghia: البرواقية
    Mansoura: منصورة
    Bou Saada: بوسعادة
    Touggourt: تقرت
    Tamanrasset: تمنراست, Tamanrasset
    Maghnia: مغنية
    Bouira: البويرة
    Adrar: أدرار
    Bir el Djir: بئر الجير
  `,
  EG: `
    Cairo: القاهرة, قاہرہ
    Alexandria: الإسكندرية
    Giza: الجيزة
    Shubra al Khaymah: شبرا الخيمة
    Port Said: بورسعيد
    Suez: السويس
    Madinat an Nasr: مدينة نصر, Nasr City
    Al Mansurah: المنصورة, Mansoura
    Al Mahallah al Kubra: المحلة الكبرى
    Tanta: طنطا
    Assiut: أسيوط
    Al Fayyum: الفيوم
    Al Khusus: الخصوص
    Zagazig: الزقازيق
    Ismailia: الإسماعيلية
    Luxor: الأقصر
    Aswan: أسوان
    Madinat Sittah Uktubar: السادس من أكتوبر, 6 أكتوبر, مدينة 6 أكتوبر, مدينة السادس من أكتوبر
    Damanhur: دمنهور
    New Cairo: القاهرة الجديدة
    Damietta: دمياط
    Minya: المنيا
    Bani Suwayf: بني سويف, Beni Suef
    Shibin al Kawm: شبين الكوم
    Kafr ad Dawwar: كفر الدوار
    Sohag: سوهاج
    Qina: قنا
    Al Ashir min Ramadan: العاشر من رمضان
    Halwan: حلوان
    Mallawi: ملوي
    Idku: إدكو
    Hurghada: الغردقة
    Arish: العريش
    Kafr ash Shaykh: كفر الشيخ
    Bilbeis: بلبيس
    Banha: بنها
    Marsa Matruh: مرسى مطروح
    Al Matariyah: المطرية
    Talkha: طلخا
    Qalyub: قليوب
    Al Hawamidiyah: الحوامدية
    Abu Kabir: أبو كبير
    Mit Ghamr: ميت غمر
    Akhmim: أخميم
    Girga: جرجا
    Disuq: دسوق
    Samalut: سمالوط
    Al-'Ubur: العبور
    Kirdasah: كرداسة
    Dikirnis: دكرنس
    Bilqas: بلقاس
    Bush: بوش
    Tahta: طهطا
    Sinnuris: سنورس
    Edfu: إدفو
    Al Manzalah: المنزلة
    Rosetta: رشيد
    Munuf: منوف
    Ashmun: أشمون
    As Sinbillawayn: السنبلاوين
    Maghaghah: مغاغة
    Manfalut: منفلوط
    Faqus: فاقوس
    Kom Ombo: كوم أمبو
    Bani Mazar: بني مزار
    Al Fashn: الفشن
    Abnub: أبنوب
    Zefta: زفتى
    Abu Tij: أبو تيج
    Dayrut: ديروط
    Tima: طما
    Hawsh Isa: حوش عيسى
    Biba: ببا
    Timayy al Imdid: تمي الأمديد
    Bur Fuad: بورفؤاد
    Al Ajami: العجمي
    Sharm el-Sheikh: شرم الشيخ
    Ash Shuhada: الشهداء
    Ras Gharib: رأس غارب
  `,
  EH: `
    Laayoune: العيون
    Dakhla: الداخلة
  `,
  IQ: `
    Baghdad: بغداد
    Al Mawsil al Jadidah: الموصل الجديدة
    Al Basrah al Qadimah: البصرة القديمة
    Mosul: الموصل
    Erbil: أربيل
    Basrah: البصرة
    Karbala: كربلاء, کربلا
    Kirkuk: كركوك
    Abu Ghurayb: أبو غريب
    Sulaymaniyah: السليمانية
    Nasiriyah: الناصرية
    Najaf: النجف, نجف
    Al Hillah: الحلة
    Dihok: دهوك, Duhok
    Al Amarah: العمارة
    Al Diwaniyah: الديوانية
    Al-Kut: الكوت
    Ramadi: الرمادي
    Al Fallujah: الفلوجة
    Samarra: سامراء
    As Samawah: السماوة
    Baqubah: بعقوبة
    Sinah: سينة
    Soran: سوران
    Az Zubayr: الزبير
    An Numaniyah: النعمانية
    Kufa: الكوفة
    Umm Qasr: أم قصر
    Al Faw: الفاو
    Zaxo: زاخو, Zakho
    Al Harithah: الهارثة
    Ash Shatrah: الشطرة
    Hajiawa: حاجي آوا
    Tuz Khurmatu: طوز خورماتو
    Ash Shamiyah: الشامية
    Al Miqdadiyah: المقدادية
    Al Qurnah: القرنة
    Al Hamzah: الحمزة
    Ranyah: رانية
    Kelar: كلار
    Abi al Khasib: أبو الخصيب
    Khanaqin: خانقين
    Qalat Sukkar: قلعة سكر
    Nahiyat al Iskandariyah: الإسكندرية
    Tikrit: تكريت
    Tall Afar: تلعفر
    Sab al Bur: سبع البور
    At Taji: التاجي
    Nahiyat Khan Bani Sad: خان بني سعد
    Salman Bak: سلمان باك
    Nahiyat Ghammas: غماس
    Ad Dujayl: الدجيل
    Aqrah: عقرة
  `,
  JO: `
    Amman: عمّان
    Zarqa: الزرقاء
    Irbid: إربد
    Russeifa: الرصيفة
    Wadi as Sir: وادي السير
    Ar Ramtha: الرمثا
    Ajlun: عجلون
    As Salt: السلط
    Aqaba: العقبة
    Rukban: الركبان
    Madaba: مادبا
    Mafraq: المفرق
    Sahab: سحاب
  `,
  KM: `
    Moroni: موروني
  `,
  KW: `
    Al Ahmadi: الأحمدي
    Hawalli: حولي
    As Salimiyah: السالمية
    Sabah as Salim: صباح السالم
    Al Farwaniyah: الفروانية
    Kuwait City: الكويت, مدينة الكويت
    Ar Riqqah: الرقة
    Al Jahra: الجهراء
    Al Mahbulah: المهبولة
  `,
  LB: `
    Beirut: بيروت
    Ras Bayrut: رأس بيروت
    Tripoli: طرابلس
    Sidon: صيدا
    Tyre: صور
    Nabatiye et Tahta: النبطية
    Habbouch: حبوش
    Jounieh: جونية
    Zahle: زحلة
    Aley: عاليه
    Baalbek: بعلبك
    Borj Hammoud: برج حمود
  `,
  LY: `
    Tripoli: طرابلس
    Benghazi: بنغازي
    Ajdabiya: أجدابيا
    Misratah: مصراتة
    Tarhuna: ترهونة
    Al Khums: الخمس
    Az Zawiyah: الزاوية
    Al Ajaylat: العجيلات
    Sabha: سبها
    Sirte: سرت
    Al Jadid: الجديد
    Tobruk: طبرق
    Zliten: زليتن
    Sabratah: صبراتة
    Al Jumayl: الجميل
    Tajura: تاجوراء
    Al Marj: المرج
    Gharyan: غريان
    Darnah: درنة
    Al Bayda: البيضاء
    Zawiya: الزاوية
  `,
  MA: `
    Casablanca: الدار البيضاء
    Rabat: الرباط
    Fes: فاس
    Sale: سلا
    Marrakesh: مراكش
    Agadir: أكادير
    Tangier: طنجة
    Meknes: مكناس
    Oujda: وجدة
    Al Hoceima: الحسيمة
    Kenitra: القنيطرة
    Tetouan: تطوان
    Temara: تمارة
    Safi: آسفي
    Sale Al Jadida: سلا الجديدة
    Mohammedia: المحمدية
    Khouribga: خريبكة
    Beni Mellal: بني ملال
    Fes al Bali: فاس البالي
    El Jadida: الجديدة
    Taza: تازة
    Nador: الناظور
    Settat: سطات
    Larache: العرائش
    Ksar El Kebir: القصر الكبير
    Khemisset: الخميسات
    Guelmim: كلميم
    Berrechid: برشيد
    Errachidia: الرشيدية
    Oued Zem: وادي زم
    Al Fqih Ben Calah: الفقيه بن صالح
    Taourirt: تاوريرت
    Berkane: بركان
    Khenifra: خنيفرة
    El Kelaa des Srarhna: قلعة السراغنة
    Mediouna: مديونة
    Ait Melloul: أيت ملول
    Inezgane: إنزكان
    Khemis Sahel: خميس الساحل
    Bouskoura: بوسكورة
    Dar Bouazza: دار بوعزة
  `,
  MR: `
    Nouakchott: نواكشوط
    Nouadhibou: نواذيبو
    Nema: النعمة
    Arafat: عرفات
    Kiffa: كيفة
  `,
  OM: `
    Muscat: مسقط
    Seeb: السيب
    Bawshar: بوشر
    Ibri: عبري
    Salalah: صلالة
    Saham: صحم
    Rustaq: الرستاق
    Sohar: صحار
    As Suwayq: السويق
    Barka: بركاء
    Matrah: مطرح, Muttrah
    Al Mudaybi: المضيبي
    Nizwa: نزوى
    Sur: صور
    Al Buraymi: البريمي
  `,
  PS: `
    East Jerusalem: القدس, القدس الشرقية
    Gaza: غزة
    Khan Yunis: خان يونس
    Jabalya: جباليا
    Hebron: الخليل
    Nablus: نابلس
    Rafah: رفح
    Ramallah: رام الله
  `,
  QA: `
    Doha: الدوحة, دوحہ
    Ar Rayyan: الريان
    Ash Shihaniyah: الشحانية
    Al Wakrah: الوكرة
    Al Khawr: الخور
  `,
  SA: `
    Jeddah: جدة, جدہ
    Riyadh: الرياض, ریاض
    Makkah: مكة المكرمة, مكة, مکہ مکرمہ, মক্কা
    Madinah: المدينة المنورة, المدينة, مدینہ منورہ, মদিনা
    Dammam: الدمام
    Sultanah: سلطانة
    Buraydah: بريدة
    Taif: الطائف
    Tabuk: تبوك
    Ha'il: حائل
    Najran: نجران
    Al Kharj: الخرج
    Khamis Mushait: خميس مشيط
    Al Hufuf: الهفوف, الأحساء
    Al Mubarraz: المبرز
    Hafar Al-Batin: حفر الباطن
    Al Jubayl: الجبيل
    Abha: أبها
    Yanbu: ينبع
    Khobar: الخبر
    Arar: عرعر
    Sakakah: سكاكا
    Az Zulfi: الزلفي
    Jizan: جازان, جيزان
    Qurayyat: القريات
    Sabt Alalayah: سبت العلايا
    Dhahran: الظهران
    Al Qatif: القطيف
    Al Bahah: الباحة
    Tarut: تاروت
    Qalat Bishah: بيشة, Bisha
    Ar Rass: الرس
    Sayhat: سيهات
    Sabya: صبيا
    Unaizah: عنيزة
    Al Qunfudhah: القنفذة
    Ras Tanura: رأس تنورة
    Al Hawiyah: الحوية
    Al Ahad al Masarihah: أحد المسارحة
    Al Hulwah: الحلوة
  `,
  SD: `
    Khartoum: الخرطوم
    Omdurman: أم درمان
    Khartoum North: الخرطوم بحري, بحري
    Nyala: نيالا
    Port Sudan: بورتسودان
    Kassala: كسلا
    El Obeid: الأبيض
    Al Qadarif: القضارف
    Kosti: كوستي
    Wad Medani: ود مدني
    El Daein: الضعين
    El Fasher: الفاشر
    Singa: سنجة
    Ad-Damazin: الدمازين
    Al-Junaynah: الجنينة
    Rabak: ربك
    Sennar: سنار
    Al Manaqil: المناقل
    Gereida: قريضة
    An Nuhud: النهود
    Atbara: عطبرة
    Ad-Damir: الدامر
    Kadugli: كادقلي
    Ad Douiem: الدويم
    Shendi: شندي
    Kurmuk: الكرمك
    Er Roseires: الروصيرص
    Al Mijlad: المجلد
  `,
  SO: `
    Mogadishu: مقديشو
    Hargeysa: هرجيسا
    Berbera: بربرة
    Kismayo: كيسمايو
    Marka: مركة
    Baidoa: بيدوا
    Cabudwaaq: عابد واق
    Burao: برعو
    Bosaso: بوصاصو
    Gaalkacyo: جالكعيو
    Garoowe: غاروي
    Jawhar: جوهر
    Jilib: جلب
    Jamaame: جمامة
    Baardheere: بارطيري
    Luuq: لوق
    Buurhakaba: بورهكبا
    Qardho: قرضو
  `,
  SY: `
    Aleppo: حلب
    Damascus: دمشق
    Homs: حمص
    Hamah: حماة
    Latakia: اللاذقية
    Deir ez-Zor: دير الزور
    Ar Raqqah: الرقة
    Al Bab: الباب
    Idlib: إدلب
    Duma: دوما
    Manbij: منبج
    Dara: درعا
    As Salamiyah: سلمية
    Tartus: طرطوس
    Ath Thawrah: الطبقة, الثورة
    Al Hasakah: الحسكة
    As Safirah: السفيرة
    Al Qamishli: القامشلي
    Jaramana: جرمانا
    Al Hajar al Aswad: الحجر الأسود
    Babila: ببيلا
    Qabr as Sitt: السيدة زينب
    As-Suwayda: السويداء
  `,
  TN: `
    Tunis: تونس
    Sfax: صفاقس
    Sousse: سوسة
    Kairouan: القيروان
    Bizerte: بنزرت
    Gabes: قابس
    Aryanah: أريانة
    Hammamet: الحمامات
    Kasserine: القصرين
    Gafsa: قفصة
    Msaken: مساكن
    Monastir: المنستير
    Skanes: صقانس
    Medenine: مدنين
    Beja: باجة
    Jendouba: جندوبة
    Metouia: المطوية
    Sukrah: سكرة
    Sakiet ed Daier: ساقية الدائر
    Sakiet ez Zit: ساقية الزيت
    Sidi Bouzid: سيدي بوزيد
    Kebili: قبلي
  `,
  YE: `
    Sanaa: صنعاء
    Aden: عدن
    Al Hudaydah: الحديدة
    Taiz: تعز
    Mukalla: المكلا
    Ibb: إب
    Dhamar: ذمار
    Amran: عمران
    Al Mansurah: المنصورة
    Ash Shaykh Uthman: الشيخ عثمان
    Tarim: تريم
    Marib: مأرب
    Sayun: سيئون
  `,
};
