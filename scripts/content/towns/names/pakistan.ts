// District seats, and towns of about 50,000 or more. A district's name finds its seat.
// Bahawalnagar's position is GeoNames'. The other positions are model-written.
export const PAKISTAN = `
Abbottabad: ایبٹ آباد
Ahmadpur East: احمد پور شرقیہ
Aliabad: علی آباد, ہنزہ, Aliabad, Hunza
Alpurai: الپوری, شانگلہ, Alpuri, Shangla
Arifwala: عارف والا
Athmuqam: آٹھ مقام, نیلم
Attock City: اٹک, Attock
Awaran: آواران
Badin: بدین
Bagh: باغ
Bahawalnagar 29.9983 73.2527: بہاولنگر
Bahawalpur: بہاولپور
Bannu: بنوں
Barikot 34.68 72.22: بریکوٹ
Barkhan: بارکھان
Bat Khela: بٹ خیلہ, Batkhela
Battagram: بٹگرام
Bhakkar: بھکر
Bhalwal: بھلوال
Bhawana: بھوانہ
Bhimber: بھمبر
Buni: بونی, Booni
Burewala: بورے والا
Chakwal: چکوال
Chaman: چمن
Charsadda: چارسدہ
Chenab Nagar: چناب نگر, ربوہ
Chichawatni: چیچہ وطنی
Chilas: چلاس, دیامر
Chiniot: چنیوٹ
Chishtian: چشتیاں
Chitral: چترال
Chowk Azam 30.97 71.22: چوک اعظم
Chuhar Kana: فاروق آباد, Farooqabad
Dadhar: ڈھاڈر
Dadu: دادو
Daggar: ڈگر, بونیر, Daggar, Buner
Daharki: ڈہرکی
Dalbandin: دالبندین, چاغی
Dambudas: ڈمبوداس
Daska Kalan: ڈسکہ, Daska
Dasu: داسو
Dera Allahyar: ڈیرہ اللہ یار, جعفر آباد
Dera Bugti: ڈیرہ بگٹی
Dera Ghazi Khan: ڈیرہ غازی خان, ڈی جی خان, Dera Ghazi Khan, DG Khan
Dera Ismail Khan: ڈیرہ اسماعیل خان, ڈی آئی خان, Dera Ismail Khan, DI Khan
Dera Murad Jamali: ڈیرہ مراد جمالی
Dipalpur: دیپالپور, Depalpur
Duki: دکی
Eidghah: عیدگاہ, استور, Eidghah, Astore
Faisalabad: فیصل آباد
Ferozewala 31.66 74.27: فیروزوالا
Forward Kahuta 33.88 74.11: فارورڈ کہوٹہ
Gahkuch: گاہکوچ, غذر
Gandava: گنداواہ, جھل مگسی
Ghalanai 34.32 71.4: غلنئی, مہمند
Ghotki: گھوٹکی
Gilgit: گلگت
Gojra: گوجرہ
Gujar Khan: گوجر خان
Gujranwala: گوجرانوالہ
Gujrat: گجرات
Gwadar: گوادر
Hafizabad: حافظ آباد
Hangu: ہنگو
Haripur: ہری پور
Harnai: ہرنائی
Harunabad: ہارون آباد, Haroonabad
Hasilpur: حاصل پور
Hattian Bala: ہٹیاں بالا
Haveli Lakha: حویلی لکھا
Hub: حب
Hyderabad: حیدرآباد
Islamabad: اسلام آباد, إسلام آباد
Jacobabad: جیکب آباد
Jalalpur Jattan: جلالپور جٹاں
Jampur: جام پور
Jamrud: جمرود
Jamshoro: جامشورو
Jaranwala: جڑانوالہ
Jatoi Shimali: جتوئی, Jatoi
Jauharabad: جوہر آباد
Jhang City: جھنگ شہر
Jhang Sadr: جھنگ, Jhang
Jhelum: جہلم
Judbah 34.61 72.79: جدباء, تورغر
Kabal 34.79 72.28: کبل
Kabirwala: کبیروالا
Kahror Pakka: کہروڑ پکا
Kalat: قلات
Kalaya 33.74 70.96: کلایہ, اورکزئی
Kamalia: کمالیہ
Kambar: قمبر, Qambar
Kamoke: کامونکی, کامونکے
Kandhkot: کندھ کوٹ
Karachi: کراچی, كراتشي
Karak: کرک
Kashmor: کشمور, Kashmore
Kasur: قصور
Khairpur Mirs: خیرپور, خیرپور میرس, Khairpur
Khanewal: خانیوال
Khanpur: خانپور
Khaplu: خپلو, گانچھے
Khar: خار, باجوڑ, Khar, Bajaur
Kharan: خاران
Kharian: کھاریاں
Khushab: خوشاب
Khuzdar: خضدار
Kohat: کوہاٹ
Kohlu: کوہلو
Kot Abdul Malik 31.62 74.23: کوٹ عبدالمالک
Kot Addu: کوٹ ادو
Kot Radha Kishan: کوٹ رادھا کشن
Kotli: کوٹلی
Kotri: کوٹری
Lahore: لاہور
Lakki: لکی مروت, Lakki Marwat
Lala Musa: لالہ موسیٰ
Lalian: لالیاں
Landi Kotal: لنڈی کوتل
Larkana: لاڑکانہ
Layyah: لیہ
Lodhran: لودھراں
Loralai: لورالائی
Mailsi: میلسی
Malakand: مالاکنڈ
Malir Cantonment: ملیر کینٹ, ملیر
Mandi Bahauddin: منڈی بہاؤالدین
Mansehra: مانسہرہ
Mardan: مردان
Mastung: مستونگ
Matiari: مٹیاری
Mian Channun: میاں چنوں, Mian Channu
Mianwali: میانوالی
Mingora: مینگورہ, منگورہ, سوات, Mingora, Swat
Miran Shah: میرانشاہ
Mirpur Khas: میرپور خاص
Mirpur Mathelo: میرپور ماتھیلو
Mithi: مٹھی, تھرپارکر
Model Town: ماڈل ٹاؤن
Moro: مورو
Multan: ملتان
Muridke: مریدکے
Murree: مری
Musa Khel Bazar: موسیٰ خیل, Musakhel
Muzaffarabad: مظفرآباد
Muzaffargarh: مظفر گڑھ
Nagir: نگر, Nagar
Nankana Sahib: ننکانہ صاحب
Narowal: نارووال
Naushahro Firoz: نوشہرو فیروز, Naushahro Feroze
Nawabshah: نواب شاہ, شہید بینظیر آباد
New Mirpur City: میرپور, Mirpur
Nowshera: نوشہرہ
Nushki: نوشکی
Okara: اوکاڑہ, اوکاڑا
Pabbi: پبی
Pakpattan: پاکپتن
Pallandri: پلندری
Panjgur: پنجگور
Pano Aqil: پنو عاقل
Parachinar: پاراچنار, پاڑہ چنار
Pasrur: پسرور
Patan: پٹن, Pattan
Pattoki: پتوکی
Peshawar: پشاور
Phool Nagar: پھول نگر
Pishin: پشین
Qila Abdullah: قلعہ عبداللہ
Qila Saifullah: قلعہ سیف اللہ
Quetta: کوئٹہ
Rahim Yar Khan: رحیم یار خان
Rajanpur: راجن پور
Rawalakot: راولاکوٹ
Rawalpindi: راولپنڈی
Saddiqabad: صادق آباد, Sadiqabad
Sahiwal: ساہیوال
Saidu Sharif: سیدو شریف
Sambrial: سمبڑیال
Samundri 31.06 72.95: سمندری
Sanghar: سانگھڑ
Sarai Alamgir: سرائے عالمگیر
Sargodha: سرگودھا
Shabqadar: شبقدر
Shahdad Kot: شہداد کوٹ
Shahdadpur: شہدادپور
Shahkot: شاہکوٹ
Shakargarh: شکرگڑھ
Shekhupura: شیخوپورہ, Sheikhupura
Shigar: شگر
Shikarpur: شکارپور
Shujaabad: شجاع آباد
Sialkot: سیالکوٹ
Sibi: سبی
Skardu: سکردو, اسکردو
Sohbatpur: صحبت پور
Sujawal 24.61 68.07: سجاول
Sukkur: سکھر
Surab: سوراب
Swabi: صوابی
Talagang: تلہ گنگ
Tando Adam: ٹنڈو آدم
Tando Allahyar: ٹنڈو الہ یار, ٹنڈو اللہ یار
Tando Muhammad Khan: ٹنڈو محمد خان
Tank: ٹانک
Taunsa: تونسہ, تونسہ شریف
Taxila 33.75 72.79: ٹیکسلا
Thatta: ٹھٹہ, ٹھٹھہ
Timargara: تیمرگرہ, Timergara
Toba Tek Singh: ٹوبہ ٹیک سنگھ
Tolti: طولتی, کھرمنگ
Tordher: تورڈھیر
Turbat: تربت, کیچ
Umarkot: عمرکوٹ, Umerkot
Upper Dir: دیر, دیر بالا, Dir
Usta Muhammad: اوستہ محمد
Uthal: اوتھل, لسبیلہ
Vihari: وہاڑی, Vehari
Wah Cantt: واہ کینٹ, واہ, واہ چھاؤنی
Wana: وانا
Washuk: واشک
Wazirabad: وزیرآباد
Zafarwal: ظفروال
Zhob: ژوب
Ziarat: زیارت
`;
