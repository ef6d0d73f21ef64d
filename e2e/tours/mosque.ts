export const MOSQUE_TOUR = {};
