// People ask for "verses about fasting" or "hadits tentang puasa", and mean the one word.
import { termFor } from './matcher';
import { typedKey } from './wordKey';

const setOf = (words: string): Set<string> => new Set(typedKey(words).split(' '));

/** What is asked for, and a title that follows a name. */
const ASKED = setOf(`verse verses ayah ayat ayahs ayats hadith hadiths hadees hadeeth story dalil
  hadis hadits kisah ayet ayeti ayetler ayetleri hadisi hadisler hadisleri kıssası peygamber verset
  versets histoire آية آيات آیت حديث أحاديث قصة واقعہ আয়াত কুরআনের হাদিস কাহিনী নবী`);

/** After other words these are the topic, as in "learn the Quran". */
const LEADING = setOf('quran alquran koran coran prophet nabi prophète le la les النبي');

/** These go only with one of those. */
const JOINING = setOf(`al about on of for regarding in the what does say says tentang mengenai ile
  ilgili hakkında sur de du des dans عن في کے کی کا بارے میں متعلق سے সম্পর্কে নিয়ে বিষয়ে`);

/** Turkish's "with" and Bengali's "of", which are joined to the topic. */
const JOINED = /(?<=...)y?l[ae]$|\u09c7র$|(?<=[\u09be-\u09c2])র$/i;

/** What a search asks about, if it has such words before or after that. */
export function topicOf(typed: string): string | undefined {
  const words = typed.trim().split(/\s+/);
  const keys = words.map(typedKey);
  const isFrame = (key: string): boolean => ASKED.has(key) || JOINING.has(key);
  const start = keys.findIndex((key) => !isFrame(key) && !LEADING.has(key));
  const end = keys.map(isFrame).lastIndexOf(false) + 1;
  const around = [...keys.slice(0, start), ...keys.slice(end)];
  if (start < 0 || around.every((key) => JOINING.has(key))) return undefined;
  const topic = words.slice(start, end).join(' ');
  const mayBeJoined = keys[end] === 'ilgili' || /[\u0980-\u09ff]/.test(keys[end] ?? '');
  return mayBeJoined && !termFor(topic, () => true) ? topic.replace(JOINED, '') : topic;
}
