import type { events as english } from '../en/events';

export const events: ReturnType<typeof english> = {
  eventTitles: {
    newYear: 'Hicri Yılbaşı',
    ashura: 'Aşure Günü',
    arbain: 'Erbain',
    mawlid: 'Mevlid-i Nebi',
    israMiraj: 'Miraç Kandili',
    midShaban: 'Berat Kandili',
    ramadan: 'Ramazan başlangıcı',
    lastTenNights: 'Ramazan’ın son on gecesi',
    night19: 'Kadir Gecesi (19. gece)',
    night21: 'Kadir Gecesi (21. gece)',
    night23: 'Kadir Gecesi (23. gece)',
    night27: 'Kadir Gecesi (27. gece)',
    eidAlFitr: 'Ramazan Bayramı',
    arafah: 'Arefe Günü',
    eidAlAdha: 'Kurban Bayramı',
    ghadir: 'Gadir-i Hum Bayramı',
  },

  eventDescriptions: {
    newYear:
      'Hicri yıl, Muharrem’in ilk günüyle başlar. Yıllar, Peygamberimizin Mekke’den Medine’ye hicretinden itibaren sayılır.',
    ashura:
      'Birçok Sünni Müslüman bu günde, çoğu zaman bir gün öncesi ya da sonrasıyla birlikte oruç tutar. Şii Müslümanlar, Peygamberimizin Kerbela’da şehit edilen torunu Hz. Hüseyin’in yasını tutar.',
    arbain:
      'Aşure’den sonraki kırkıncı gün. Şii Müslümanlar Hz. Hüseyin ve onunla şehit edilenler için yas tutar; birçoğu Kerbela’ya yürür.',
    mawlid:
      'Birçok Müslüman Peygamberimizin doğumunu bu günde, birçok Şii Müslüman ise ayın 17’sinde anar. Kutlamayanlar da vardır. Mevlid Kandili, bu günden önceki akşam başlar.',
    israMiraj:
      'Peygamberimizin Kudüs’e gece yolculuğu ve göklere yükselişi anılır. Tarihi ve kutlanıp kutlanmayacağı konusunda görüşler farklıdır.',
    midShaban:
      'Şaban ayının ortasındaki gecedir. Birçok kişi bu geceyi ibadetle geçirir; Şii Müslümanlar İmam Mehdi’nin doğumunu da anar. Kutlamayanlar da vardır.',
    ramadan:
      'Oruç ayının ilk günü. Ay, bir önceki günün akşam ezanıyla başlar; ilk sahur bu günün imsakinden önce yapılır.',
    lastTenNights:
      'Kadir Gecesi bu gecelerde, özellikle tek sayılı olanlarda aranır. Birçok kişi ibadetini artırır, bazıları camide itikâfa girer.',
    night19:
      'Şii Müslümanların Kadir Gecesi olarak ihya ettiği üç gecenin ilki. Bu gecenin sabahında namazda yaralanan Hz. Ali için de yas tutarlar.',
    night21:
      'Şii Müslümanların Kadir Gecesi olarak ihya ettiği üç gecenin ikincisi. Hz. Ali’nin şehadeti için de yas tutarlar.',
    night23:
      'Şii Müslümanların Kadir Gecesi olarak ihya ettiği üç gecenin sonuncusu ve onlara göre en muhtemel olanı.',
    night27:
      'Yaygın olarak, Kur’an’ın indirilmeye başlandığı Kadir Gecesi kabul edilir. Tarihi kesin değildir; Şii Müslümanlar 19, 21 ve 23. geceleri ihya eder.',
    eidAlFitr:
      'Ramazan’ın ardından gelen bayram. Müslümanlar fitrelerini verir ve sabah bayram namazında buluşur.',
    arafah:
      'Hacılar Arafat’ta vakfeye durur; hacda olmayan birçok kişi oruç tutar. Bazı topluluklar Mekke’nin tarihine, bazıları kendi tarihine uyar.',
    eidAlAdha:
      'Hz. İbrahim’in teslimiyetini hatırlatan bayram. Bayram namazıyla başlar; kurban eti aileyle ve ihtiyaç sahipleriyle paylaşılır.',
    ghadir:
      'Peygamberimizin Gadir-i Hum’da Hz. Ali hakkında söylediklerini hatırlatır. Şii Müslümanlar bunu halefinin ilanı olarak kutlar. Sünni Müslümanlar farklı yorumlar.',
  },

  shiaDates: {
    title: 'Şii Müslümanların andığı günler',
    detail: 'Ramazan’ın 19, 21 ve 23. geceleri, Gadir-i Hum ve Erbain',
  },
};
