export const DEVOTIONS_TOUR = {};
