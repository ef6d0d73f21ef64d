import { storedText } from './storedRecords';

/** 4:24 begins juz 5, on page 82 of the Madinah print. */
export const AN_NISA_24 = 517;

export const finishedKhatms = (count) =>
  Array.from({ length: count }, (_, index) => {
    const day = (before) =>
      new Date(Date.UTC(2027, 0, 1 - index * 7 - before)).toISOString().slice(0, 10);
    return { id: `khatm-${index}`, startedOn: day(6), finishedOn: day(0) };
  });

/** A khatm for Ramadan 1448 that has reached an ayah's id, after some that are `finished`. */
export function khatmRecords({ finished = 0, ...fields } = {}) {
  return {
    khatm: storedText({ at: AN_NISA_24, startedOn: '2027-02-08', ramadan: 1448, ...fields }),
    finishedKhatms: storedText(finishedKhatms(finished)),
  };
}
