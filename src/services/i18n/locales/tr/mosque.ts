import type { mosque as english } from '../en/mosque';
import { methods } from './methods';

const { degrees } = methods.method;

export const mosque: ReturnType<typeof english> = {
  mosque: {
    title: 'Cami takvimi',
    recordName: 'cami takvimleri',
    follow: 'Camimin takvimine uy',
    followDetail: 'Bir gününe göre eşleştirin ya da tüm tabloyu ekleyin',
    inUse: 'Vakitleri kullanılıyor. Eksiklerini aşağıdaki yöntem tamamlar.',
    intro:
      'Birçok caminin vakitleri hiçbir yönteme uymaz. Vakitlerinizi caminizin takviminden alın.',
    match: 'Bir güne göre eşleştir',
    matchDetail: 'Bir satırdaki imsaki ve iftarı yazın. Uygulama uygun ayarları bulur.',
    import: 'Tüm tabloyu ekle',
    importDetail: 'Yapıştırın ya da bir CSV veya metin dosyası seçin. Dakikası dakikasına uyar.',
    addDays: 'Başka günler ekle',
    name: 'Cami veya tablo adı',
    nameMissing: 'Tabloya bir ad verin, örneğin caminizin adını.',
    span: (days, first, last) =>
      days === 1 ? `${days} gün: ${first}` : `${days} gün: ${first} – ${last}`,
    lent: 'Bu tablo yakındaki bir konuma ait ve burada da kullanılıyor.',
    correctHint: 'Bir vakti düzeltmek için güne dokunun.',
    correctBlank: 'Boş bırakılan vakit hesaplanır.',
    remove: 'Tabloyu sil',
    removeBody: (name, method) =>
      `${name} vakitleri silinir. Vakitler ve alarmlar ${method} yöntemine döner.`,

    runsOut: (name, day, method) =>
      `${name} takviminin son günü: ${day}. Sonrasında vakitler ve alarmlar ${method} yöntemine uyar.`,
    dayCalculated: (name, method) =>
      `${name} takviminde bu tarih yok. Bu vakitler ${method} yöntemiyle hesaplandı.`,
    timesCalculated: (name, list, method) =>
      `${name} takviminde olmadığı için ${method} yöntemiyle hesaplandı: ${list}.`,
    fastsCalculated: (count, numbers, name, method) =>
      count === 1
        ? `${name} takviminde ${numbers}. orucun vakitleri eksik. Eksikler ${method} yöntemiyle hesaplandı.`
        : `${name} takviminde şu oruç günlerinin vakitleri eksik: ${numbers}. Eksikler ${method} yöntemiyle hesaplandı.`,
    offsetsReturn: 'Yerini aldığı düzeltmeler geri gelir.',
    checkMatch:
      'Caminizin vakitleri artık bunlardan ayrılabilir. Uyumlu kalmaları için takvimindeki bugünün satırını yazın.',
    stillRight: 'Hâlâ uyuyor',
  },

  tableImport: {
    paste: 'Tablo',
    chooseFile: 'Dosya seç',
    fileFailed: 'Bu dosya açılamadı. Metnini kopyalayıp buraya yapıştırın.',
    check: 'Tabloyu kontrol et',
    review: 'Takviminizle karşılaştırın',
    legend: 'Her vaktin altında hesaplanan vakit yazar.',
    compared: (name, time, other) => `${name} ${time}, hesaplanan ${other}`,
    edit: 'Metne dön',
    use: 'Bu tabloyu kullan',
    isOver: 'Bu günlerin hepsi geçmişte kaldı. Yılı kontrol edin ya da bu yılın tablosunu ekleyin.',
    missingDays: (days, first) =>
      days === 1
        ? `Satırlar arasında ${days} gün eksik; vakitleri hesaplanacak: ${first}.`
        : `Satırlar arasında ${days} gün eksik; vakitleri hesaplanacak. İlki: ${first}.`,
    dropsOffsets: 'Bu vakitler basıldığı gibi kalsın diye, bu konumdaki düzeltmeleri sıfırlanır.',
    merges: 'Bu günler kayıtlı tabloya eklenir ve aynı tarihli olanların yerini alır.',
    pasteHint: 'Her gün için, tarihiyle birlikte bir satır. Sütun başlıklarını da kopyalayın.',
    columns: 'Takviminizin sütunları ve her birinin ne olarak okunduğu. Değiştirmek için dokunun.',
    noHeading: 'Başlıksız',
    iftar: 'Akşam ve iftar',
    congregation: (prayer) => `${prayer} cemaati`,
    otherSchool: 'Başka mezhebe göre',
    leftOut: 'Kullanılmaz',
    noSehri: 'Bu takvimde imsak da sabah vakti de yok. İkisi de hesaplanacak.',
    noIftar: 'Bu takvimde iftar vakti yok. Hesaplanacak.',
    nothingLeft: 'Hiçbir vakit kullanılmıyor. Kullanmak için bir sütuna dokunun.',
    daysWithout: (name, days, first) =>
      days === 1
        ? `“${name}” ${first} günü eksik ve hesaplanacak.`
        : `“${name}” ${days} günde eksik ve hesaplanacak. İlki: ${first}.`,
    timesLeftOut: (name, days, first) =>
      days === 1
        ? `“${name}” okunamadığı ya da yerine uymadığı için ${first} günü alınmadı.`
        : `“${name}” okunamadığı ya da yerine uymadığı için ${days} günde alınmadı. İlki: ${first}.`,
    linesLeftOut: (lines, first) => `Saat içeren ${lines} satır kullanılmadı. ${first}`,
  },

  tableProblem: {
    title: 'Hiçbir şey kaydedilmedi',
    question: 'Bir soru',
    line: (line, text) => `${line}. satır: ${text}`,
    tooLarge: (kilobytes) => `Bu, ${kilobytes} KB sınırını aşıyor. En çok bir yıl ekleyin.`,
    noRoom: (limit) =>
      `Henüz gelmemiş kayıtlı günlerle birlikte tablo ${limit} günü aşıyor. Şimdi daha az gün, kalanını sonra ekleyin.`,
    tooManyDays: (days) =>
      `Bir tabloda en çok ${days} gün olabilir. Her seferinde bir yıl ekleyin.`,
    notText:
      'Bu düz metin değil. Tabloyu “CSV UTF-8” olarak kaydedin ya da satırlarını kopyalayıp buraya yapıştırın.',
    noTimes: 'Namaz vakti içeren satır bulunamadı. Örnek satır: 8 Şubat, 6:36, 18:36',
    noDates: 'Tarih bulunamadı. Her satıra gününü ve ayını yazın, örneğin 8 Şubat.',
    badDate: 'Bu satırda okunabilen bir tarih yok. 8 Şubat 2027 gibi yazın.',
    weekday: (day) =>
      `Bu satırdaki gün adı, tarihine uymuyor: ${day}. Takvim başka bir yıla mı ait?`,
    twice: (day) => `${day} iki kez yazılmış. Bir satırı silin ya da tarihini düzeltin.`,
    badTime: (name, day) => `${day} günü için “${name}” okunamadı. 5:10 ya da 17:40 gibi yazın.`,
    order: (name, time, day) =>
      `${day} günü “${name}” (${time}) sıraya uymuyor: daha erken olması gereken bir vakitten önce geliyor.`,
    ragged: 'Bu satırdaki vakit sayısı üsttekinden farklı. Her satırda aynı sütunlar olmalı.',
    hourOut: (day) =>
      `${day} vakitleri buradaki güneş hesabına göre bir saat kaymış. Tablodaki yaz saatini ve bu konumun saat dilimini kontrol edin.`,
    beforeSunset: (time, day, sunset) =>
      `${day} günü iftar (${time}), buradaki gün batımından (${sunset}) önce. Saati, tarihi ve konumu kontrol edin.`,
    far: (name, time, day) =>
      `${day} günü “${name}” (${time}) buradaki güneş hesabına uymuyor. Saati, sütununu ve konumu kontrol edin.`,
    jump: (name, time, day) =>
      `${day} günü “${name}” (${time}) önceki ve sonraki günlerden çok farklı. Takvimle karşılaştırın.`,
    asPrinted: 'Takvimde böyle yazıyor',
    whichDate: 'Tarihler birden çok şekilde okunabilir. Bu satır hangi güne ait?',
    newHeadings:
      'Sütun başlıkları bu satırda değişiyor. Önce üstündeki satırları, sonra kalanını ekleyin.',
    tooWide: 'Bu satırda birden çok gün var. Her günü ayrı bir satıra yazın.',
    shortFast: (minutes, day) =>
      `${day} günü imsak, listedeki yöntemlerin en geç sabah vaktinden ${minutes} dk sonraya düşüyor; oruç hepsinden kısa oluyor. Bunun cemaat saati olmadığını kontrol edin.`,
    firstDate: 'Takvimde günler numaralı, ama tarih yok. Bu satır hangi güne ait?',
    whichColumn: 'Bu sütun birden çok şekilde okunabilir. Hangi vakit?',
    otherRole: 'Başka bir şey',
    rightTime: 'Doğru saat',
    rightRow: (line) => `${line}. satırın doğrusu`,
    correct: 'Düzeltmemi kullan',
    unchanged: 'Önce değiştirin ya da atlayın.',
    datesAreRight: 'Tarihler doğru',
    leaveTimeOut: 'Bu vakti atla',
    leaveRowOut: 'Bu satırı atla',
    leaveAllOut: (count) => `Şüpheli olanların hepsini (${count}) atla`,
    changeColumn: 'Sütununu değiştir ya da atla',
  },

  tableMatch: {
    intro:
      'Takvimin bir satırındaki vakitleri yazın. En iyi sonucu, birkaç hafta aralıklı üç satır verir.',
    earlierDay: 'Önceki gün',
    laterDay: 'Sonraki gün',
    moreTimes: 'Diğer vakitleri ekle',
    addRow: 'Bir gün daha ekle',
    removeRow: 'Bu günü kaldır',
    timeMissing: 'Bu vakti yazın.',
    timeInvalid: '5:10 gibi yazın.',
    find: 'Uygun ayarları bul',
    noFit: (name) =>
      `Hiçbir yöntem ya da açı bu vakitleri vermiyor: “${name}” uymuyor. Yazdıklarınızı kontrol edin ya da tüm tabloyu ekleyin.`,
    fajrAngle: (angle) => `Sabah açısı ${degrees(angle)}`,
    ishaAngle: (angle) => `Yatsı açısı ${degrees(angle)}`,
    ishaInterval: (minutes) => `Yatsı, akşamdan ${minutes} dk sonra`,
    imsak: (minutes) => `İmsak, sabah ezanından ${minutes} dk önce`,
    schools: {
      standard: 'Tüm konumlarda standart ikindi',
      hanafi: 'Tüm konumlarda Hanefi ikindisi',
    },
    within: (minutes) =>
      minutes === 0
        ? 'Bu, yazdığınız vakitleri veriyor. Kaydetmeden önce diğer günleri kontrol edin.'
        : `Bu, yazdığınız vakitlerden en çok ${minutes} dk farklı. Kaydetmeden önce diğer günleri kontrol edin.`,
    legend: 'Her vaktin altında şu an kullandığınız vakit yazar.',
    compared: (name, time, other) => `${name} ${time}, şu an kullanılan ${other}`,
    use: 'Bu vakitleri kullan',
    date: 'Satırın tarihi',
    parts: (minutes, day) =>
      `Başka yöntemler de uyuyor. ${day} gününden itibaren fark ${minutes} dakikayı aşıyor; bu yüzden orucu en uzun olan seçildi. O günlerden bir satır bunu netleştirir; Bugün sayfası onu isteyecek.`,
  },

  shareMonth: {
    title: 'Görsel veya takvim',
    picture: 'Görseli paylaş',
    calendar: 'Takvim dosyası',
    timeWithNote: (time, note) => `${time} (${note})`,
    calendarHint: (minutes) =>
      `Takvim dosyasında, imsakten ${minutes} dk önce ve iftarda birer uyarı var. Bir değişiklikten sonra yeniden içe aktarın.`,
    saved: 'Dosya, indirilenler klasörünüzde.',
    source: (name) => `Cami takvimi: ${name}`,
    date: 'Tarih',
    sehriEvent: (number) => `İmsak (${number}. oruç)`,
    iftarEvent: (number) => `İftar (${number}. oruç)`,
  },
};
