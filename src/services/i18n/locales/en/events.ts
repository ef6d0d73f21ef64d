import type { EventId } from '../../../core/calendar/events';
import type { MealWords } from '../../mealWord';

export const events = ({ meal }: MealWords) => ({
  eventTitles: {
    newYear: 'Islamic New Year',
    ashura: 'Ashura',
    mawlid: 'Mawlid',
    israMiraj: 'Isra and Mi’raj',
    midShaban: 'Mid-Sha’ban',
    ramadan: 'Start of Ramadan',
    lastTenNights: 'Last ten nights of Ramadan',
    night27: '27th night of Ramadan',
    eidAlFitr: 'Eid al-Fitr',
    arafah: 'Day of Arafah',
    eidAlAdha: 'Eid al-Adha',
  } satisfies Record<EventId, string>,

  eventDescriptions: {
    newYear:
      'The first day of Muharram opens the Hijri year. The years are counted from the Prophet’s move from Makkah to Madinah.',
    ashura:
      'Many Sunni Muslims fast on this day, often with the day before or after it. Shia Muslims mourn Husayn, the Prophet’s grandson, who was killed at Karbala.',
    mawlid:
      'Many Muslims mark the birth of the Prophet on this day, and many Shia Muslims on the 17th. Others do not observe it.',
    israMiraj:
      'Recalls the Prophet’s night journey to Jerusalem and his ascent through the heavens. Communities differ over its date, and over whether to observe it.',
    midShaban:
      'Also called Shab-e-Barat. Many spend this night in prayer, and Shia Muslims also mark the birth of Imam al-Mahdi. Others do not observe it.',
    ramadan: `The first day of the month of fasting. The month begins at Maghrib the evening before, and the first ${meal} is before this day’s dawn.`,
    lastTenNights:
      'Laylat al-Qadr is sought in these nights, above all the odd ones. Many add to their worship, and some stay in the mosque for i’tikaf.',
    night27:
      'Widely kept as Laylat al-Qadr, the night on which the Quran was first revealed. Its date is not certain, and Shia Muslims keep the 19th, 21st and 23rd.',
    eidAlFitr:
      'The festival that ends Ramadan. Muslims give zakat al-fitr and gather for the Eid prayer in the morning.',
    arafah:
      'Pilgrims gather on the plain of Arafah, and many who are not on Hajj fast. Some communities follow Makkah’s date, and others their own.',
    eidAlAdha:
      'The festival of the sacrifice recalls the devotion of Ibrahim. It opens with the Eid prayer, and meat is shared with family and those in need.',
  } satisfies Record<EventId, string>,
});
