export const QURAN_TOUR = {};
