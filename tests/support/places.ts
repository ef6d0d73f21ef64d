export const LAHORE = {
  name: 'Lahore, Punjab, Pakistan',
  lat: 31.5657,
  lon: 74.3142,
  timezone: 'Asia/Karachi',
  country: 'PK',
};
export const MAKKAH = {
  name: 'Makkah',
  lat: 21.42,
  lon: 39.83,
  timezone: 'Asia/Riyadh',
  country: 'SA',
};
export const LONDON = {
  name: 'London',
  lat: 51.5,
  lon: -0.13,
  timezone: 'Europe/London',
  country: 'GB',
};
export const TORONTO = {
  name: 'Toronto',
  lat: 43.65,
  lon: -79.38,
  timezone: 'America/Toronto',
  country: 'CA',
};
export const REYKJAVIK = {
  name: 'Reykjavik',
  lat: 64.15,
  lon: -21.94,
  timezone: 'Atlantic/Reykjavik',
  country: 'IS',
};
export const LONGYEARBYEN = {
  name: 'Longyearbyen',
  lat: 78.22,
  lon: 15.65,
  timezone: 'Arctic/Longyearbyen',
  country: 'SJ',
};

/** An instant from Lahore's clock, such as "2027-02-08 04:00". */
export const inLahore = (clock) => Date.parse(`${clock.replace(' ', 'T')}+05:00`);

export const DUBAI = {
  name: 'Dubai',
  lat: 25.2631,
  lon: 55.2972,
  timezone: 'Asia/Dubai',
  country: 'AE',
};
export const JAKARTA = {
  name: 'Jakarta',
  lat: -6.2088,
  lon: 106.8456,
  timezone: 'Asia/Jakarta',
  country: 'ID',
};
