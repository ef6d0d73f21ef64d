import type { devotions as english } from '../en/devotions';
import { adhkar } from './adhkar';
import { divineNames } from './divineNames';
import { duas } from './duas';
import { duaSources } from './duaSources';
import { hadith } from './hadith';
import { tasbeeh } from './tasbeeh';

export const devotions: typeof english = {
  ...duas,
  ...duaSources,
  ...adhkar,
  ...hadith,
  ...divineNames,
  ...tasbeeh,

  scriptureIn: 'en',
  shownInEnglish:
    'L’appli n’a pas de traduction française de ce texte\u00a0: il est affiché en anglais.',

  absent: {
    hadith: 'Cette version ne contient pas les hadiths',
    duas: 'Il manque des invocations dans cette version',
    recordings: 'Cette version ne contient pas les enregistrements',
    howToGet:
      'Installez une version officielle de l’appli. Si vous l’avez compilée vous-même, lancez «\u00a0npm run content\u00a0» avec une connexion, puis recompilez-la.',
  },

  devotionCredits: {
    hadith: (version, urduVersion) => ({
      title: 'HadeethEnc.com',
      detail: `Les hadiths, avec leurs traductions, degrés et explications, sans modification. Version ${version}, et ${urduVersion} en ourdou.`,
    }),
    duas: {
      title: 'Dua & Dhikr, par Fitrahive',
      detail: 'Les invocations et adhkar. Licence MIT.',
    },
    riyad: {
      title: 'hadith-json, par AhmedBaset',
      detail: 'Le texte arabe de l’invocation de Laylat al-Qadr, tiré de Riyad as-Salihin',
    },
    recordings: {
      title: 'Enregistrements des 99 Noms',
      detail:
        'Mohammed Sadiq, Mirza Abid Ali Baig et Graphic Junction, sur Wikimedia Commons. CC BY-SA 4.0. Leur volume a été égalisé.',
    },
    modelWritten: {
      title: 'Parties écrites par un modèle',
      detail:
        'Un modèle d’IA a écrit le sens et la phonétique des Noms, des dhikrs proposés et des invocations qui le signalent, ainsi que tous les titres des invocations. Il a aussi choisi les invocations, les hadiths sur le jeûne et le hadith du jour.',
    },
  },
};
