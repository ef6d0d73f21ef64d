import { fullName, nearestTown } from '../../src/services/places/towns/gazetteer';
import { loadTownIndex, searchTowns } from '../../src/services/places/towns/townSearch';
import { searchZones } from '../../src/services/places/zoneSearch';

let index;
beforeAll(async () => (index = await loadTownIndex()));
const found = (typed) => searchTowns(index, typed).map(fullName);

test('it holds every town of 15,000 people or more', () => {
  expect(index.table.names).toHaveLength(26_416);
});

test.each([
  ['bandung', /^Bandung, West Java, Indonesia/],
  ['  BANDUNG ', /^Bandung/],
  ['لاہور', /^Lahore, Punjab, Pakistan/],
  ['لاهور', /^Lahore/],
  ['লাহোর', /^Lahore/],
  ['İstanbul', /^Istanbul/],
  ['ıstanbul', /^Istanbul/],
  ['Makkah', /^Mecca.*Saudi Arabia/],
  ['مَكَّة', /^Mecca.*Saudi Arabia/],
  ['مکہ', /^Mecca.*Saudi Arabia/],
  ['رياض', /^Riyadh/],
  ['كراچی', /^Karachi/],
  ['kualalumpur', /^Kuala Lumpur/],
  ['sao paulo', /^São Paulo/],
  ['new york', /^New York/],
  ['Tripoli', /Libya$/],
  ['Tripoli, Lebanon', /^Tripoli.*Lebanon$/],
  ['tripoli leb', /^Tripoli.*Lebanon$/],
  ['طرابلس، لبنان', /^Tripoli.*Lebanon$/],
  ['London, Ontario', /^London, Ontario, Canada/],
  ['Birmingham USA', /^Birmingham, Alabama/],
  ['Hyderabad, Sindh, Pakistan', /^Hyderabad, Sindh/],
  ['kar', /^Karachi/],
])('%j finds %s first', (typed, town) => {
  expect(found(typed)[0]).toMatch(town);
});

test('five at most appear, and namesakes biggest first', () => {
  expect(found('san')).toHaveLength(5);
  expect(found('birmingham').slice(0, 2)).toEqual([
    'Birmingham, England, United Kingdom',
    'Birmingham, Alabama, United States',
  ]);
});

test.each(['', ' , ', '|', '#;', 'zzzzq'])('%j finds nothing', (typed) => {
  expect(found(typed)).toEqual([]);
});

test('a town has its country, zone and height', () => {
  expect(searchTowns(index, 'Bandung')[0]).toMatchObject({
    country: 'ID',
    timezone: 'Asia/Jakarta',
    elevation: 714,
  });
});

test.each([
  [{ lat: 31.55, lon: 74.35 }, undefined, 'Lahore'],
  [{ lat: 31.63, lon: 74.87 }, undefined, 'Amritsar'],
  [{ lat: -16.8, lon: -179.9 }, undefined, 'Labasa'],
  [{ lat: 35.77, lon: -5.8 }, 'ES', 'Tarifa'],
])('the town nearest %j in %s is %s', (point, country, name) => {
  expect(nearestTown(index.table, point, { country }).name).toBe(name);
});

test.each([
  ['Pakistan', 'Asia/Karachi'],
  ['Delhi', 'Asia/Kolkata'],
  ['Doha', 'Asia/Qatar'],
  [' São paulo', 'America/Sao_Paulo'],
  ['asia/kol', 'Asia/Kolkata'],
  ['gmt + 5:45', 'Asia/Kathmandu'],
])('the zone picker finds %j as %s', (typed, zone) => {
  expect(searchZones(typed, [], Date.UTC(2027, 1), index)[0]).toBe(zone);
});

test('India is not Indiana, and an offset finds the zones that keep it', () => {
  const zones = (typed) => searchZones(typed, [], Date.UTC(2027, 1), index);
  expect(zones('India')).toEqual(['Asia/Kolkata']);
  expect(zones('UTC+5')).toContain('Asia/Karachi');
  expect(zones('UTC+5')).not.toContain('Asia/Kolkata');
  expect(zones('UTC−5')).toContain('America/Toronto');
});
