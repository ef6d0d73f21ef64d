import { LAHORE } from './places';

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
  alarms: { sehriEnabled: true, iftarEnabled: true },
  bells: fivePrayers('azan'),
};

/** What the device holds for someone who has finished onboarding. The first place is active. */
export function storedRecords({
  places = [LAHORE],
  settings = {},
  offsets = {},
  bells = {},
  alarms = {},
} = {}) {
  const records = {
    places: places.map((place, index) => ({
      id: `place-${index}`,
      source: 'search',
      zoneChosen: false,
      isActive: index === 0,
      createdAt: '2027-01-05T10:00:00.000Z',
      ...place,
    })),
    settings: {
      method: 'Karachi',
      methodChosen: true,
      asrSchool: 'standard',
      highLatRule: 'angle',
      hijriAdjust: 0,
      shortRamadans: [],
      clock24: true,
      azanSound: 'full',
      searchUrl: 'https://nominatim.openstreetmap.org',
      onboarded: true,
      ...settings,
    },
    offsets: { ...fivePrayers(0), ...offsets },
    bells: { ...fivePrayers('off'), ...bells },
    alarms: {
      sehriEnabled: false,
      sehriMinutesBefore: 30,
      sehriOnlyInRamadan: false,
      iftarEnabled: false,
      ...alarms,
    },
  };
  return Object.fromEntries(Object.entries(records).map(([key, data]) => [key, storedText(data)]));
}

/** The places as today's release stores them, so that opening has nothing to migrate. */
export function currentPlaces(places, method = 'Karachi') {
  const { data } = JSON.parse(storedRecords({ places }).places);
  const own = { method, offsets: fivePrayers(0) };
  return storedText(
    data.map((place) => ({ ...place, ...own })),
    2,
  );
}
