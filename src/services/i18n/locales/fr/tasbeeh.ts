import type { tasbeeh as english } from '../en/tasbeeh';
import { plural } from './plural';

export const tasbeeh: typeof english = {
  tasbeeh: {
    title: 'Tasbih',
    detail: 'Comptez votre dhikr',
    recordNames: {
      dhikrs: 'dhikrs',
      tallies: 'compteurs du tasbih',
      tasbeeh: 'réglages du tasbih',
    },
    presets: {
      tasbih: { name: 'Soubhan Allah', meaning: 'Gloire à Allah' },
      tahmid: { name: 'Al-hamdoulillah', meaning: 'Louange à Allah' },
      takbir: { name: 'Allahou akbar', meaning: 'Allah est le plus grand' },
      istighfar: { name: 'Astaghfiroullah', meaning: 'Je demande pardon à Allah' },
      tahlil: { name: 'La ilaha illa Allah', meaning: 'Il n’y a de divinité qu’Allah' },
      glory: { name: 'Soubhan Allahi wa bihamdihi', meaning: 'Gloire et louange à Allah' },
      hawqala: {
        name: 'La hawla wa la qouwwata illa billah',
        meaning: 'Il n’y a de force ni de puissance que par Allah',
      },
      salawat: {
        name: 'Allahoumma salli ‘ala Muhammad wa ‘ala ali Muhammad',
        meaning: 'Ô Allah, prie sur Muhammad et sur la famille de Muhammad',
      },
    },
    round: 'Les cent après la prière',
    roundDetail: '33, 33 et 34, enchaînés automatiquement',

    number: (count) => `${count}`,
    ofTarget: (target) => `sur ${target}`,
    start: 'Touchez cette zone',
    part: (part, parts) => `Partie ${part} sur ${parts}`,
    reached: (times) =>
      plural(times, { one: 'Objectif atteint', other: `Objectif atteint ${times} fois` }),
    allTime: (total) => `Total\u00a0: ${total}`,
    undo: 'Annuler',
    reset: 'Remettre à 0',
    resetTitle: 'Remettre le compteur à 0\u00a0?',
    resetMessage: 'Le compteur revient à 0. Le total est conservé.',

    choose: 'Choisir un dhikr',
    progress: (count, target) => `${count} sur ${target}`,
    tick: 'Vibrer à chaque appui',
    tickDetail: 'Le téléphone vibre toujours à l’objectif, et plus fort.',
    add: 'Ajouter le vôtre',
    full: (limit) =>
      `Vous pouvez garder ${limit} dhikrs personnels. Supprimez-en un pour en ajouter un autre.`,
    edit: (name) => `Modifier ${name}`,
    newTitle: 'Nouveau dhikr',
    editTitle: 'Modifier le dhikr',
    name: 'Nom ou formule',
    nameMissing: 'Saisissez la formule, ou un nom pour la désigner.',
    arabic: 'Arabe (facultatif)',
    target: 'Objectif',
    targetHint: (max) => `De 1 à ${max}`,
    targetInvalid: (max) => `Saisissez un nombre entier de 1 à ${max}.`,
    delete: 'Supprimer',
    deleteTitle: (name) => `Supprimer ${name}\u00a0?`,
    deleteMessage: 'Son compteur et son total seront supprimés aussi.',
  },
};
