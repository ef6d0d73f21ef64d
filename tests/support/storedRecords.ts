import { LAHORE } from './places';
import { iftar, sehri } from './storedAlarms';

/** A record as the device holds it. */
export const storedText = (data, format = 1) => JSON.stringify({ format, data });

export const fivePrayers = (value) => ({
  fajr: value,
  dhuhr: value,
  asr: value,
  maghrib: value,
  isha: value,
});

export const EVERY_ALARM = {
  alarms: [sehri(), iftar()],
  bells: fivePrayers('azan'),
};

/** What today's release stores for someone who has finished onboarding. The first place is active. */
export function storedRecords({
  places = [LAHORE],
  settings = {},
  offsets = {},
  bells = {},
  alarms = [],
} = {}) {
  const method = settings.method ?? 'Karachi';
  const saved = places.map((place, index) => ({
    id: `place-${index}`,
    source: 'search',
    zoneChosen: false,
    isActive: index === 0,
    isPersonal: true,
    createdAt: '2027-01-05T10:00:00.000Z',
    method,
    offsets: { ...fivePrayers(0), ...offsets },
    ...place,
  }));
  return {
    places: storedText(saved, 2),
    settings: storedText(
      {
        method,
        methodChosen: true,
        asrSchool: 'standard',
        clock24: true,
        onboarded: true,
        ...settings,
      },
      2,
    ),
    bells: storedText({ ...fivePrayers('off'), ...bells }),
    alarms: storedText(alarms, 2),
  };
}

export const storedAlarms = (alarms, others) => storedRecords({ ...others, alarms });
