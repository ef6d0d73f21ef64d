import type { settings as english } from '../en/settings';
import { backup } from './backup';

export const settings: typeof english = {
  ...backup,
  language: {
    title: 'Langue',
    failed: 'Impossible de charger cette langue. Vérifiez votre connexion, puis rechargez l’appli.',
    note: 'Les traductions de l’appli sont écrites par un modèle d’IA et n’ont pas encore été relues par des locuteurs natifs. Les hadiths sont traduits en anglais seulement.',
    digits: 'Chiffres',
    mealWord: 'Le repas avant l’aube',
  },

  settings: {
    title: 'Réglages',
    advanced: 'Avancé',
    asrSchool: 'École pour l’Asr',
    asrSchools: {
      standard: {
        title: 'Standard',
        detail: 'Malikite, chaféite, hanbalite\u00a0: Asr plus tôt',
      },
      hanafi: { title: 'Hanafite', detail: 'Asr plus tard, courant en Asie du Sud' },
    },
    highLatRule: 'Règle des hautes latitudes',
    highLatNote:
      'Ne sert que les jours où le ciel ne s’assombrit pas assez pour le Fajr ou l’Icha.',
    highLatRules: {
      angle: { title: 'Selon l’angle', detail: 'Un soixantième de la nuit par degré' },
      middle: { title: 'Milieu de la nuit', detail: 'Le Fajr le plus tôt et l’Icha le plus tard' },
      seventh: {
        title: 'Un septième de la nuit',
        detail: 'Le Fajr le plus tard et l’Icha le plus tôt',
      },
    },
    calendar: 'Calendrier hégirien',
    calendars: {
      tabular: { title: 'Tabulaire', detail: 'Le calendrier arithmétique' },
      ummAlQura: {
        title: 'Oumm al-Qoura',
        detail: 'Arabie saoudite, presque tout le Golfe',
      },
    },
    clock24: 'Format 24\u00a0heures',
    azanSound: 'Son de l’adhan',
    azanSounds: { full: 'Adhan complet', short: 'Adhan court', chime: 'Carillon' },
    fullAzanOnIos:
      'Un iPhone joue 30\u00a0secondes au plus\u00a0: les alertes utilisent donc l’adhan court.',
    noRecording:
      'Cette version n’a pas d’enregistrement de l’adhan\u00a0: le carillon le remplace.',
    preview: (name) => `Écouter\u00a0: ${name}`,
    stopPreview: (name) => `Arrêter\u00a0: ${name}`,
    previewFailed: 'Impossible de jouer ce son.',
    search: 'Recherche de lieux',
    searchUrl: 'Adresse du service de recherche',
    searchUrlHint:
      'Tout serveur Nominatim. Il reçoit vos recherches, et une position GPS arrondie à environ 1\u00a0km.',
    searchUrlReset: 'Utiliser l’adresse par défaut',
    credits: 'Crédits',
    creditList: {
      azan: {
        title: '«\u00a0The Adhan - Muslim Call to Prayer\u00a0»',
        detail: 'Par Aaqib Azeez, Wikimedia Commons. L’adhan court en est un extrait.',
      },
      azanLicence: {
        title: 'CC BY-SA 4.0',
        detail: 'La licence de l’enregistrement et de son extrait',
      },
      places: {
        title: '© les contributeurs d’OpenStreetMap',
        detail: 'Recherche de lieux par Nominatim, et limites des fuseaux. Licence Open Database.',
      },
      towns: {
        title: 'GeoNames, SimpleMaps, country-coder',
        detail:
          'Villes, en sélection et avec des noms ajoutés\u00a0: CC BY 4.0. Frontières\u00a0: licence ISC.',
      },
      cldr: { title: 'Unicode CLDR', detail: 'Pays, semaines et pluriels. Licence Unicode.' },
      magnetism: { title: 'World Magnetic Model', detail: 'Le nord vrai, via magvar' },
      sun: { title: 'Astronomy Engine', detail: 'La position du soleil. Licence MIT.' },
      zones: {
        title: 'Base des fuseaux horaires de l’IANA',
        detail: 'Règles horaires, via Moment Timezone',
      },
      icons: { title: 'Ionicons', detail: 'Icônes. Licence MIT.' },
    },
    version: (app, zones) => `Version ${app} · règles des fuseaux ${zones}`,
  },
};
