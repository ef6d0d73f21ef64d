import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  backup: {
    title: 'Yedek',
    recordName: 'son geri yükleme notları',
    saveIntro:
      'Konumlarınız, ayarlarınız, alarmlarınız, cami takvimleriniz, yer imleriniz ve sayaçlarınız tek dosyada durur.',
    privacy:
      'Dosya kayıtlı konumlarınızı gösterir; eviniz de bunlardan biri olabilir. Yalnızca sizin okuyabileceğiniz bir yerde saklayın.',
    save: 'Yedek kaydet',
    shareFailed: 'Yedek kaydedilemedi. Biraz yer açıp yeniden deneyin.',
    mayBeCleared:
      'Bu tarayıcı, yeri azalınca uygulamanın verilerini silebilir. Uygulamayı yükleyin ve bir yedek saklayın.',
    restoreIntro:
      'Herhangi bir telefondan ya da tarayıcıdan alınmış yedeği seçin. Bir şey değişmeden önce içeriğini görürsünüz.',
    restore: 'Yedekten geri yükle',
    confirmTitle: 'Bu yedek geri yüklensin mi?',
    savedAt: 'Kayıt tarihi',
    places: 'Konumlar',
    alsoHolds: 'Ayrıca içerdikleri',
    none: 'Yok',
    more: (count) => `ve ${count} tane daha`,
    counted: (name, count) => `${name} (${count})`,
    keptAside: 'bozuk verilerin kopyaları',
    changesAddress: 'Bu dosya, uygulamanın istek gönderdiği adresi değiştirir',
    replaces: 'Şu an uygulamada olan her şeyin yerini alır. Geri alabilirsiniz.',
    confirm: 'Geri yükle',
    restored: 'Yedek geri yüklendi',
    restoredFrom: (date) => `Kayıt tarihi: ${date}.`,
    beforeIsKept: 'Önceki verileriniz, siz seçene kadar saklanır.',
    undoEmpties: 'Uygulama yeniden boş olur.',
    keep: 'Böyle kalsın',
    undoTitle: 'Geri yüklemeden önceki hâle dönülsün mü?',
    undoBody: 'Uygulama önceki hâline döner. O zamandan beri yaptığınız değişiklikler kaybolur.',
    unchanged: 'Hiçbir şey değişmedi',
    problems: {
      tooLarge: (megabytes) => `Bu dosya bir yedek için fazla büyük. Sınır ${megabytes} MB.`,
      foreign: 'Bu dosya bu uygulamanın yedeği değil. Bu sayfadan kaydettiğiniz dosyayı seçin.',
      cut: 'Bu dosya yarım kalmış. Yeniden kopyalayın ya da indirin.',
      damaged: 'Bu dosya bozuk. Başka bir kopyasını deneyin.',
      damagedRecord: (name) =>
        `Bu dosya bozuk; şu bölüm okunamıyor: ${name}. Başka bir kopyasını deneyin.`,
      newer: (release) =>
        `Bu yedek, uygulamanın daha yeni bir sürümünden (${release}). Uygulamayı güncelleyip yeniden deneyin.`,
      unreadable: 'Dosya açılamadı. Bu cihaza kaydedip yeniden seçin.',
      noRoom: 'Bu cihazda yeterli yer yok. Biraz yer açıp yeniden deneyin.',
    },
  },
};
