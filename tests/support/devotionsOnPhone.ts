import { contentWithoutDownloads, madeUpContent } from './madeUpDevotions';
import { newPhone } from './phone';
import { storedRecords, storedText } from './storedRecords';

const BUILDS = {
  madeUp: () => madeUpContent((number) => `recording-${number}`),
  bare: contentWithoutDownloads,
};
const built = {};

/** A phone whose build holds made-up downloads, or none. */
export function phoneWith(build, { records = {}, stored = storedRecords(), ...options } = {}) {
  const content = Object.entries((built[build] ??= BUILDS[build]()));
  const loaded = [];
  const loader = (name, data) => async () => (loaded.push(name), { default: data });
  jest.doMock('../../content/devotions/index.js', () => ({
    files: Object.fromEntries(content.map(([name, data]) => [name, loader(name, data)])),
  }));
  const added = Object.entries(records).map(([key, data]) => [key, storedText(data)]);
  const phone = newPhone({ ...options, stored: { ...stored, ...Object.fromEntries(added) } });
  return Object.assign(phone, { loaded });
}

export async function follow(phone, link) {
  await phone.testing.act(async () =>
    require('../../src/services/navigation/links').openLink(link),
  );
  await phone.wait();
}

export async function openAt(phone, link) {
  await phone.open();
  await follow(phone, link);
  return phone;
}
