import type { events as english } from '../en/events';

export const events: ReturnType<typeof english> = {
  eventTitles: {
    newYear: 'Nouvel an hégirien',
    ashura: 'Achoura',
    arbain: 'Arbaïn',
    mawlid: 'Mawlid',
    israMiraj: 'Isra et Mi’raj',
    midShaban: 'Mi-Chaabane',
    ramadan: 'Début du Ramadan',
    lastTenNights: 'Dix dernières nuits du Ramadan',
    night19: 'Laylat al-Qadr (19e nuit)',
    night21: 'Laylat al-Qadr (21e nuit)',
    night23: 'Laylat al-Qadr (23e nuit)',
    night27: 'Laylat al-Qadr (27e nuit)',
    eidAlFitr: 'Aïd al-Fitr',
    arafah: 'Jour d’Arafat',
    eidAlAdha: 'Aïd al-Adha',
    ghadir: 'Aïd al-Ghadir',
  },

  eventDescriptions: {
    newYear:
      'Le premier jour de mouharram ouvre l’année hégirienne. Les années se comptent depuis l’émigration du Prophète de La Mecque à Médine.',
    ashura:
      'Beaucoup de sunnites jeûnent ce jour-là, souvent avec la veille ou le lendemain. Les chiites portent le deuil de Hussein, petit-fils du Prophète, tué à Karbala.',
    arbain:
      'Le quarantième jour après Achoura. Les chiites portent le deuil de Hussein et de ceux qui furent tués avec lui, et beaucoup marchent jusqu’à Karbala.',
    mawlid:
      'Beaucoup de musulmans célèbrent ce jour-là la naissance du Prophète, et beaucoup de chiites le 17. D’autres ne la célèbrent pas.',
    israMiraj:
      'Rappelle le voyage nocturne du Prophète à Jérusalem et son ascension à travers les cieux. Les communautés divergent sur sa date et sur sa célébration.',
    midShaban:
      'Aussi appelée Laylat al-Bara’a. Beaucoup passent cette nuit en prière, et les chiites y célèbrent aussi la naissance de l’imam al-Mahdi. D’autres ne la célèbrent pas.',
    ramadan:
      'Le premier jour du mois de jeûne. Le mois commence la veille au Maghrib, et le premier sahur se prend avant l’aube de ce jour.',
    lastTenNights:
      'On recherche Laylat al-Qadr, la nuit du Destin, parmi ces nuits, surtout les impaires. Beaucoup redoublent d’adoration, et certains se retirent à la mosquée pour l’i’tikaf.',
    night19:
      'La première des trois nuits que les chiites retiennent pour Laylat al-Qadr. Ils y pleurent aussi Ali, frappé pendant sa prière à l’aube de cette nuit.',
    night21:
      'La deuxième des trois nuits que les chiites retiennent pour Laylat al-Qadr. Ils y pleurent aussi la mort d’Ali.',
    night23:
      'La dernière des trois nuits que les chiites retiennent pour Laylat al-Qadr, et la plus probable selon eux.',
    night27:
      'Souvent célébrée comme Laylat al-Qadr, la nuit où commença la révélation du Coran. Sa date n’est pas certaine, et les chiites retiennent les 19e, 21e et 23e nuits.',
    eidAlFitr:
      'La fête qui clôt le Ramadan, appelée Korité en Afrique de l’Ouest. Les musulmans versent la zakat al-fitr et se rassemblent le matin pour la prière de l’Aïd.',
    arafah:
      'Les pèlerins se rassemblent dans la plaine d’Arafat, et beaucoup de ceux qui ne font pas le hajj jeûnent. Certaines communautés suivent la date de La Mecque, d’autres la leur.',
    eidAlAdha:
      'La fête du sacrifice, aussi appelée Aïd el-Kébir ou Tabaski, rappelle le dévouement d’Ibrahim. Elle s’ouvre par la prière de l’Aïd, et la viande est partagée avec la famille et les nécessiteux.',
    ghadir:
      'Rappelle les paroles du Prophète sur Ali à Ghadir Khoumm. Les chiites y célèbrent la désignation de son successeur. Les sunnites les comprennent autrement.',
  },

  shiaDates: {
    title: 'Dates observées par les chiites',
    detail: 'Les nuits des 19, 21 et 23 ramadan, Ghadir et Arbaïn',
  },
};
