export const CALENDAR_TOUR = {};
