import type { qibla as english } from '../en/qibla';
import { on } from './days';

const grouped = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, '\u00a0');

export const qibla: typeof english = {
  qibla: {
    title: 'Qibla',
    detail: 'La direction de la prière',
    from: (place) => `Depuis ${place}`,
    bearing: 'Depuis le nord vrai',
    degrees: (degrees) => `${degrees}°`,
    distance: 'Jusqu’à la Kaaba',
    km: (km) => `${grouped(km)}\u00a0km`,
    underOneKm: 'Moins de 1\u00a0km',
    points: ['N', 'E', 'S', 'O'],
    dial: (degrees) => `Boussole. La Qibla est à ${degrees}° du nord vrai, dans le sens horaire.`,

    turnLeft: (degrees) => `Tournez de ${degrees}° à gauche`,
    turnRight: (degrees) => `Tournez de ${degrees}° à droite`,
    facing: 'Face à la Qibla',
    starting: 'Recherche du nord…',
    northUp: 'Le nord est en haut',
    noNeedle: {
      absent:
        'Cet appareil n’a pas de boussole\u00a0: le cadran ne tourne pas. Aidez-vous du soleil ou d’une carte.',
      silent:
        'La boussole n’a donné aucune mesure\u00a0: le cadran ne tourne pas. Bougez un peu le téléphone, et vérifiez que la localisation est activée.',
      invalid:
        'La boussole ne trouve plus le nord\u00a0: le cadran ne tourne pas. Éloignez-vous du métal et des aimants, et dessinez un huit avec le téléphone.',
      weakField:
        'Une boussole ne fonctionne pas si près d’un pôle magnétique\u00a0: le cadran ne tourne pas. Aidez-vous du soleil ou d’une carte.',
    },
    allowCompass: 'Autoriser la boussole',
    rough: (degrees) =>
      `La boussole peut se tromper de plus de ${degrees}°. Éloignez-vous du métal et des aimants, et dessinez un huit avec le téléphone.`,
    calibrate:
      'Tenez le téléphone à plat, loin du métal et des aimants. Pour le calibrer, dessinez un huit en l’air.',

    sunNow: {
      left: (degrees) => `Face au soleil, tournez de ${degrees}° à gauche`,
      right: (degrees) => `Face au soleil, tournez de ${degrees}° à droite`,
      ahead: 'La Qibla est dans la direction du soleil',
    },
    sunLater: {
      left: (degrees, day, time) =>
        `À ${time} ${on(day)}, face au soleil, tournez de ${degrees}° à gauche`,
      right: (degrees, day, time) =>
        `À ${time} ${on(day)}, face au soleil, tournez de ${degrees}° à droite`,
      ahead: (day, time) => `À ${time} ${on(day)}, la Qibla sera dans la direction du soleil`,
    },
    sunWhy:
      'À l’intérieur, une boussole se trompe souvent. Ne regardez jamais le soleil directement.',
    noSun: 'Le soleil ne se lève pas ici aujourd’hui',
    noSunWhy: 'Vérifiez plutôt la boussole avec une carte.',

    elsewhereTitle: 'Vous semblez être ailleurs',
    elsewhereByClock: (place) =>
      `C’est la Qibla depuis ${place}, mais votre téléphone est sur un autre fuseau horaire.`,
    elsewhereByPosition: (place, km) =>
      `C’est la Qibla depuis ${place}, mais votre téléphone en est à ${grouped(km)}\u00a0km.`,
    changePlace: 'Changer de lieu',

    atKaaba: 'Vous êtes près de la Kaaba',
    atKaabaWhy:
      'Si près, la direction change d’une rue à l’autre, et une aiguille pourrait vous tromper. Tournez-vous vers al-Masjid al-Haram, ou suivez la mosquée la plus proche.',
    nearKaaba:
      'Vous êtes près de la Kaaba, où la direction varie d’un quartier à l’autre. Comparez avec la mosquée la plus proche.',

    noPlaceTitle: 'Choisissez votre ville',
    noPlaceBody: 'La direction de la Kaaba dépend de l’endroit où vous êtes.',
    noPlaceAction: 'Choisir une ville',
  },
};
