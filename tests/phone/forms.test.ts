// What a field refuses is never stored, nor is any step on the way to it.
import { follow, openAt, phoneWith } from '../support/devotionsOnPhone';
import { LAHORE } from '../support/places';
import { storedRecords } from '../support/storedRecords';

const WORKING = 'https://search.example';
const stored = storedRecords({ settings: { searchUrl: WORKING } });
const open = (link, records) => openAt(phoneWith('bare', { stored, records }), link);
const prefixesOf = (text) => [...text].map((_, index) => text.slice(0, index + 1));

const FIELDS = [
  {
    id: 'place-name',
    link: '?page=EditPlace&placeId=place-0',
    read: ({ disk }) => disk.record('places')[0].name,
    old: LAHORE.name,
    steps: ['Home', 'Hom', 'Ho', 'H', ''],
    sound: 'Office',
    whenHidden: 'Office',
  },
  {
    id: 'search-url',
    link: '?page=Advanced',
    read: ({ disk }) => disk.record('settings').searchUrl,
    old: WORKING,
    steps: [...prefixesOf('my.server'), ...prefixesOf('http://myserver:8080')],
    sound: 'https://myserver:8080',
    whenHidden: WORKING,
  },
];

describe.each(FIELDS)('$id', ({ id, link, read, old, steps, sound, whenHidden }) => {
  test('keeps its value at each slow step to a refused text, and after it', async () => {
    const phone = await open(link);
    for (const step of steps) {
      await phone.type(id, step);
      await phone.wait();
      expect(read(phone)).toBe(old);
    }
    await phone.tap('back');
    expect(read(phone)).toBe(old);
  });

  test('goes back to its value if the edit ends refused, though the app was hidden on the way', async () => {
    const phone = await open(link);
    await phone.type(id, sound);
    await phone.setAppState('background');
    expect(read(phone)).toBe(whenHidden);

    await phone.setAppState('active');
    await phone.type(id, steps.at(-1));
    await phone.tap('back');
    expect(read(phone)).toBe(old);
  });

  test('is saved by leaving', async () => {
    const phone = await open(link);
    await phone.type(id, sound);
    await phone.tap('back');
    expect(read(phone)).toBe(sound);
  });
});

test('the start of an address is no address', async () => {
  const phone = await open('?page=Advanced');
  await phone.type('search-url', 'http');
  await phone.tap('back');
  expect(phone.disk.record('settings').searchUrl).toBe(WORKING);
});

test('an abandoned edit of a dhikr is asked about, and is then gone', async () => {
  const dhikrs = [{ id: 'a', name: 'Mine', arabic: '', target: 33 }];
  const phone = await open('?page=EditDhikr&id=a', { dhikrs });
  await phone.type('dhikr-name-field', 'Another');
  await phone.tap('back', 'confirm');
  await follow(phone, '?page=EditDhikr&id=a');
  expect(phone.screen.getByTestId('dhikr-name-field').props.value).toBe('Mine');
});
