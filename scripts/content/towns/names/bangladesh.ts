// District seats, and large towns. A district's name finds its seat. The districts' Bengali names, and
// the positions but for Mohammadpur, Munshiganj and Siddhirganj, are from bangladesh-geocode, © 2014
// Nuhil Mehdy (MIT): https://github.com/nuhil/bangladesh-geocode.
// The rest is model-written.
export const BANGLADESH = `
Azimpur: আজিমপুর
Bagerhat: বাগেরহাট
Bandarban: বান্দরবান
Barguna 22.16 90.1252: বরগুনা
Barishal: বরিশাল, Barishal, Barisal
Barura: বরুড়া
Bhairab Bazar: ভৈরব, ভৈরব বাজার, Bhairab
Bhandaria: ভান্ডারিয়া
Bhatara: ভাটারা
Bhola: ভোলা
Bogra: বগুড়া, Bogura
Brahmanbaria: ব্রাহ্মণবাড়িয়া
Chandpur: চাঁদপুর
Chattogram: চট্টগ্রাম, Chattogram, Chittagong
Chauddagram: চৌদ্দগ্রাম
Chuadanga 23.6402 88.8418: চুয়াডাঙ্গা
Comilla: কুমিল্লা, Cumilla
Coxs Bazar: কক্সবাজার
Dhaka: ঢাকা, دكا, ڈھاکہ
Dhanmondi: ধানমন্ডি
Dinajpur: দিনাজপুর
Faridpur: ফরিদপুর
Feni: ফেনী
Gaibandha: গাইবান্ধা
Gazipur: গাজীপুর
Gopalganj 23.0051 89.8266: গোপালগঞ্জ
Habiganj: হবিগঞ্জ
Hathazari: হাটহাজারী
Ishwardi: ঈশ্বরদী
Jamalpur: জামালপুর
Jessore: যশোর, Jashore
Jhalakathi 22.6423 90.2: ঝালকাঠি, Jhalakathi, Jhalokati
Jhenaidah 23.5448 89.1539: ঝিনাইদহ
Joypur Hat: জয়পুরহাট, Joypurhat
Kafrul: কাফরুল
Khagrachhari: খাগড়াছড়ি
Khulna: খুলনা
Kishorganj: কিশোরগঞ্জ, Kishoreganj
Kurigram 25.8054 89.6362: কুড়িগ্রাম
Kushtia: কুষ্টিয়া
Laksham: লাকসাম
Lakshmipur: লক্ষ্মীপুর
Lalmonirhat: লালমনিরহাট
Madaripur: মাদারীপুর
Magura: মাগুরা
Maijdi: নোয়াখালী, মাইজদী, Noakhali, Maijdee
Manikganj: মানিকগঞ্জ
Maulavi Bazar: মৌলভীবাজার, Moulvibazar
Meherpur 23.7622 88.6318: মেহেরপুর
Mirpur Model Thana: মিরপুর, Mirpur
Mohammadpur 23.76 90.36: মোহাম্মদপুর
Motijheel: মতিঝিল
Munshiganj 23.55 90.53: মুন্সিগঞ্জ, মুন্সীগঞ্জ
Mymensingh: ময়মনসিংহ
Nagarpur: নাগরপুর
Narail: নড়াইল
Narayanganj: নারায়ণগঞ্জ
Narsingdi: নরসিংদী
Natore: নাটোর
Nawabganj: চাঁপাইনবাবগঞ্জ, নবাবগঞ্জ, Chapai Nawabganj
Netrakona: নেত্রকোণা, Netrokona
Nilphamari: নীলফামারী
Pabna: পাবনা
Palang: শরীয়তপুর, পালং, Shariatpur
Pallabi: পল্লবী
Paltan: পল্টন
Panchagarh: পঞ্চগড়
Par Naogaon: নওগাঁ, Naogaon
Patiya: পটিয়া
Patuakhali: পটুয়াখালী
Pirojpur: পিরোজপুর
Puthia: পুঠিয়া
Rajbari 23.7574 89.6445: রাজবাড়ী
Rajshahi: রাজশাহী
Rangamati: রাঙ্গামাটি, রাঙামাটি
Rangpur: রংপুর
Saidpur: সৈয়দপুর
Satkhira: সাতক্ষীরা
Savar: সাভার
Shahzadpur: শাহজাদপুর
Sherpur: শেরপুর
Shibganj: শিবগঞ্জ
Siddhirganj 23.68 90.52: সিদ্ধিরগঞ্জ
Sirajganj: সিরাজগঞ্জ
Sonargaon: সোনারগাঁও, সোনারগাঁ
Srimangal: শ্রীমঙ্গল
Sripur: শ্রীপুর
Sunamganj: সুনামগঞ্জ
Sylhet: সিলেট
Tangail: টাঙ্গাইল, টাঙাইল
Teknaf: টেকনাফ
Thakurgaon: ঠাকুরগাঁও
Tungi: টঙ্গী, Tongi
`;
