import { writtenNames } from '../../scripts/content/towns/writtenNames';
import { townSound } from '../../src/services/core/places/townKey';
import { fullName, fullNames, nearestTown } from '../../src/services/places/towns/gazetteer';
import { loadTownIndex, searchTowns } from '../../src/services/places/towns/townSearch';
import { searchZones } from '../../src/services/places/zoneSearch';

let index;
beforeAll(async () => (index = await loadTownIndex()));
const found = (typed, ...homes) => searchTowns(index, typed, homes).map(fullName);

test('it holds every town of 15,000 people or more, and some that are newer', () => {
  expect(index.table.names.length).toBeGreaterThan(27_500);
});

test.each([
  ['bandung', /^Bandung, West Java, Indonesia/],
  ['  BANDUNG ', /^Bandung/],
  ['لاہور', /^Lahore, Punjab, Pakistan/],
  ['لاهور', /^Lahore/],
  ['লাহোর', /^Lahore/],
  ['İstanbul', /^İstanbul/],
  ['ıstanbul', /^İstanbul/],
  ['Makkah', /^Makkah.*Saudi Arabia/],
  ['مَكَّة', /^Makkah.*Saudi Arabia/],
  ['مکہ', /^Makkah.*Saudi Arabia/],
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
  ['Mecca', /^Makkah/],
  ['بہاولپور', /^Bahawalpur/],
  ['Islamabad', /^Islamabad, Pakistan/],
  ['قصور', /^Kasur/],
  ['الخرطوم', /^Khartoum, Sudan/],
  ['لاڑکانہ', /^Larkana/],
  ['لاركانه', /^Larkana/],
  ['ایبٹ آباد', /^Abbottabad/],
  ['গাজীপুর', /^Gazipur.*Bangladesh/],
  ['গাজিপুর', /^Gazipur.*Bangladesh/],
  ['নারায়ণগঞ্জ', /^Narayanganj/],
  ['যশোর', /^Jashore/],
  ['Gazipur', /^Gazipur.*Bangladesh/],
  ['Gilgit', /^Gilgit/],
  ['Kocaeli', /^İzmit/],
  ['Cumilla', /^Cumilla/],
  ['Comilla', /^Cumilla/],
  ['Jashore', /^Jashore/],
  ['Jakarta Selatan', /^Jakarta/],
  ['٦ اكتوبر', /^6th of October/],
  ['Kota Bogor', /^Bogor/],
  ['Houston, TX', /^Houston, Texas/],
  ['Houston TX 77002, USA', /^Houston, Texas/],
  ['Portland, ME', /^Portland, Maine/],
  ['Sydney, NSW', /^Sydney, New South Wales/],
  ['Sydney, NS', /^Sydney, Nova Scotia/],
])('%j finds %s first', (typed, town) => {
  expect(found(typed)[0]).toMatch(town);
});

test.each([
  // The district's seat, as bangladesh-geocode has it.
  ['গোপালগঞ্জ', 23.0, 89.83],
  ['Gopalganj', 23.0, 89.83],
  ['শেরপুর', 25.02, 90.02],
  // A part of Dhaka.
  ['মোহাম্মদপুর', 23.75, 90.38],
])('%j is the one that people mean, and not a village of that name', (typed, lat, lon) => {
  expect(searchTowns(index, typed, ['BD'])[0]).toMatchObject({
    lat: expect.closeTo(lat, 1),
    lon: expect.closeTo(lon, 1),
  });
});

test('a town is not offered by its neighbour’s name', () => {
  expect(found('بہاولپور').join()).not.toContain('Bahawalnagar');
});

test.each([
  ['Hyderabad', 'PK', /Pakistan$/],
  ['حیدرآباد', 'IN', /India$/],
  ['طرابلس', 'LB', /Lebanon$/],
  ['birm', 'US', /Alabama/],
  ['Bakı', 'AZ', /^Baku/],
  ['Newcastle', 'GB', /^Newcastle upon Tyne/],
  ['Saint Louis', 'US', /Missouri/],
  ['Bali', 'ID', /^Denpasar/],
  ['Islamabad', 'BD', /Pakistan$/],
])('%j in %s finds %s first', (typed, home, town) => {
  expect(found(typed, home)[0]).toMatch(town);
});

test.each([
  ['کہوٹہ', 'PK', /^Kahuta/],
  ['ٹنڈو باگو', 'PK', /^Tando Bago/],
  ['বদরগঞ্জ', 'BD', /^Badarganj/],
  ['راچڈیل', 'GB', /^Rochdale/],
])('%j, which no list has, is found in %s by its sound', (typed, home, town) => {
  expect(found(typed, home).join('\n')).toMatch(new RegExp(town, 'm'));
});

test('a name sounds the same in three scripts', () => {
  expect(['Rawalpindi', 'راولپنڈی', 'রাওয়ালপিন্ডি'].map(townSound)).toEqual([
    'rlbnd',
    'rlbnd',
    'rlbnd',
  ]);
});

test('each written name finds its own town first, in its country', () => {
  const wrong = writtenNames().flatMap(({ country, names }) =>
    names.filter((name) => {
      const [first] = searchTowns(index, name, [country]);
      const shown = [first?.name, ...Object.values(first?.localNames ?? {})];
      return first?.country !== country || !shown.includes(names[0]);
    }),
  );
  expect(wrong).toEqual([]);
});

test('a town is shown in the reader’s script, and its country in their language', () => {
  expect(fullNames(searchTowns(index, 'القاهرة')[0])).toMatchObject({
    en: 'Cairo, Egypt',
    ar: 'القاهرة، مصر',
    ur: 'قاہرہ، مصر',
    id: 'Cairo, Mesir',
    tr: 'Cairo, Mısır',
    bn: 'কায়রো, মিশর',
    fr: 'Cairo, Égypte',
  });
});

test.each([
  ['Tashkent', 'طشقند', 'তাশখন্দ'],
  ['Singapore', 'سنغافورة', 'সিঙ্গাপুর'],
  ['Sarajevo', 'سراييفو', 'সারায়েভো'],
])('%s, whose names sound unlike its English, is shown by them too', (typed, ar, bn) => {
  expect(searchTowns(index, typed)[0].localNames).toMatchObject({ ar, bn });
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
