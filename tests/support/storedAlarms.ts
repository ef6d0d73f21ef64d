const PLAIN = {
  enabled: true,
  label: '',
  offsetMin: 0,
  clockTime: '09:00',
  daysBefore: 1,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  onlyInRamadan: false,
  sound: 'chime',
};

const ofKind = (kind, defaults) => (fields) => ({
  ...PLAIN,
  id: kind,
  kind,
  ...defaults,
  ...fields,
});

export const sehri = ofKind('sehri', { anchor: 'sehriEnd', offsetMin: -30, sound: 'sehri' });
export const iftar = ofKind('iftar', { anchor: 'iftar' });
export const hadith = ofKind('hadith', { anchor: 'clock' });
export const event = ofKind('event', { anchor: 'hijri' });
export const custom = ofKind('custom', { anchor: 'sehriEnd', label: 'Mine' });

const ANCHORS = ['sehriEnd', 'dhuhr', 'asr', 'iftar', 'isha'];

/** No two share a minute. */
export const manyCustom = (count) =>
  Array.from({ length: count }, (_, index) =>
    custom({
      id: `c${index}`,
      label: `Alarm ${index + 1}`,
      anchor: ANCHORS[index % 5],
      offsetMin: -1 - index,
    }),
  );
