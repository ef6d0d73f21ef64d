import type { EventId } from '../../../core/calendar/events';
import type { MealWords } from '../../mealWord';

export const events = ({ meal }: MealWords) => ({
  eventTitles: {
    newYear: 'Islamic New Year',
    ashura: 'Ashura',
    arbain: 'Arba’in',
    mawlid: 'Mawlid',
    israMiraj: 'Isra and Mi’raj',
    midShaban: 'Mid-Sha’ban',
    ramadan: 'Start of Ramadan',
    lastTenNights: 'Last ten nights of Ramadan',
    night19: 'Laylat al-Qadr (19th night)',
    night21: 'Laylat al-Qadr (21st night)',
    night23: 'Laylat al-Qadr (23rd night)',
    night27: 'Laylat al-Qadr (27th night)',
    eidAlFitr: 'Eid al-Fitr',
    arafah: 'Day of Arafah',
    eidAlAdha: 'Eid al-Adha',
    ghadir: 'Eid al-Ghadir',
  } satisfies Record<EventId, string>,

  eventDescriptions: {
    newYear:
      'The first day of Muharram opens the Hijri year. The years are counted from the Prophet’s move from Makkah to Madinah.',
    ashura:
      'Many Sunni Muslims fast on this day, often with the day before or after it. Shia Muslims mourn Husayn, the Prophet’s grandson, who was killed at Karbala.',
    arbain:
      'The fortieth day from Ashura. Shia Muslims mourn Husayn and those killed with him, and many walk to Karbala.',
    mawlid:
      'Many Muslims mark the birth of the Prophet on this day, and many Shia Muslims on the 17th. Others do not observe it.',
    israMiraj:
      'Recalls the Prophet’s night journey to Jerusalem and his ascent through the heavens. Communities differ over its date, and over whether to observe it.',
    midShaban:
      'Also called Shab-e-Barat. Many spend this night in prayer, and Shia Muslims also mark the birth of Imam al-Mahdi. Others do not observe it.',
    ramadan: `The first day of the month of fasting. The month begins at Maghrib the evening before, and the first ${meal} is before this day’s dawn.`,
    lastTenNights:
      'Laylat al-Qadr is sought in these nights, above all the odd ones. Many add to their worship, and some stay in the mosque for i’tikaf.',
    night19:
      'The first of three nights that Shia Muslims keep as Laylat al-Qadr. They also mourn Ali, who was struck while praying at this dawn.',
    night21:
      'The second of three nights that Shia Muslims keep as Laylat al-Qadr. They also mourn the death of Ali.',
    night23:
      'The last of three nights that Shia Muslims keep as Laylat al-Qadr, and the one that they hold likeliest.',
    night27:
      'Widely kept as Laylat al-Qadr, the night on which the Quran was first revealed. Its date is not certain, and Shia Muslims keep the 19th, 21st and 23rd.',
    eidAlFitr:
      'The festival that ends Ramadan. Muslims give zakat al-fitr and gather for the Eid prayer in the morning.',
    arafah:
      'Pilgrims gather on the plain of Arafah, and many who are not on Hajj fast. Some communities follow Makkah’s date, and others their own.',
    eidAlAdha:
      'The festival of the sacrifice recalls the devotion of Ibrahim. It opens with the Eid prayer, and meat is shared with family and those in need.',
    ghadir:
      'Recalls the Prophet’s words about Ali at Ghadir Khumm. Shia Muslims celebrate them as naming his successor. Sunni Muslims understand them otherwise.',
  } satisfies Record<EventId, string>,

  shiaDates: {
    title: 'Dates that Shia Muslims keep',
    detail: 'The nights of 19, 21 and 23 Ramadan, Ghadir and Arba’in',
  },
});
