import type { qibla as english } from '../en/qibla';

const grouped = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, '.');

export const qibla: typeof english = {
  qibla: {
    title: 'Kıble',
    detail: 'Namazda dönülecek yön',
    from: (place) => `${place} için`,
    bearing: 'Coğrafi kuzeyden',
    degrees: (degrees) => `${degrees}°`,
    distance: 'Kâbe’ye uzaklık',
    km: (km) => `${grouped(km)} km`,
    underOneKm: '1 km’den az',
    points: ['K', 'D', 'G', 'B'],
    dial: (degrees) => `Pusula. Kıble, coğrafi kuzeyden saat yönünde ${degrees}°.`,

    turnLeft: (degrees) => `${degrees}° sola dönün`,
    turnRight: (degrees) => `${degrees}° sağa dönün`,
    facing: 'Kıbleye dönüksünüz',
    starting: 'Kuzey aranıyor…',
    northUp: 'Kuzey yukarıda',
    noNeedle: {
      absent: 'Bu cihazda pusula olmadığı için kadran dönmez. Güneşten ya da haritadan yararlanın.',
      silent:
        'Pusuladan ölçüm gelmediği için kadran dönmüyor. Telefonu biraz oynatın ve konum hizmetlerinin açık olduğundan emin olun.',
      invalid:
        'Pusula kuzeyi kaybettiği için kadran dönmüyor. Metal ve mıknatıslardan uzaklaşıp telefonla havada sekiz çizin.',
      weakField:
        'Pusula manyetik kutba bu kadar yakınken çalışmadığı için kadran dönmez. Güneşten ya da haritadan yararlanın.',
    },
    allowCompass: 'Pusulaya izin ver',
    rough: (degrees) =>
      `Pusula ${degrees} dereceden fazla sapmış olabilir. Metal ve mıknatıslardan uzaklaşıp telefonla havada sekiz çizin.`,
    calibrate:
      'Telefonu metal ve mıknatıslardan uzakta, yere paralel tutun. Ayarlamak için havada sekiz çizin.',

    sunNow: {
      left: (degrees) => `Güneşe yönelip ${degrees}° sola dönün`,
      right: (degrees) => `Güneşe yönelip ${degrees}° sağa dönün`,
      ahead: 'Kıble tam güneş yönünde',
    },
    sunLater: {
      left: (degrees, day, time) =>
        `Saat ${time} olunca (${day}) güneşe yönelip ${degrees}° sola dönün`,
      right: (degrees, day, time) =>
        `Saat ${time} olunca (${day}) güneşe yönelip ${degrees}° sağa dönün`,
      ahead: (day, time) => `Saat ${time} olunca (${day}) kıble tam güneş yönünde`,
    },
    sunWhy: 'Pusula kapalı alanda sık yanılır. Güneşe asla doğrudan bakmayın.',
    noSun: 'Bugün burada güneş doğmuyor',
    noSunWhy: 'Bunun yerine pusulayı haritayla karşılaştırın.',

    elsewhereTitle: 'Başka bir yerde gibisiniz',
    elsewhereByClock: (place) =>
      `Bu, ${place} için kıble yönü; ancak telefonunuz başka bir saat diliminde.`,
    elsewhereByPosition: (place, km) =>
      `Bu, ${place} için kıble yönü; ancak telefonunuz oradan ${grouped(km)} km uzakta.`,
    changePlace: 'Konumu değiştir',

    atKaaba: 'Kâbe’ye yakınsınız',
    atKaabaWhy:
      'Bu kadar yakında yön sokaktan sokağa değişir ve ibre yanlış gösterebilir. Mescid-i Haram’a dönün ya da en yakın camiye uyun.',
    nearKaaba:
      'Kâbe’ye yakınsınız; yön, şehrin her yerinde farklıdır. En yakın camiyle karşılaştırın.',

    noPlaceTitle: 'Şehrinizi seçin',
    noPlaceBody: 'Kâbe’nin yönü bulunduğunuz yere göre değişir.',
    noPlaceAction: 'Şehir seç',
  },
};
