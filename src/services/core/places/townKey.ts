// How the names of towns are compared: by spelling, and across scripts by sound.
import { letterFolder } from '../basics/letterFolder';
import { plainDigits } from '../basics/plainDigits';
import { searchWords } from '../basics/searchKey';

/** Letters that an Arabic keyboard lacks, and those over which Bengali spellings differ. */
const foldSpelling = letterFolder({
  '': 'ء\u0981\u09bc',
  ب: 'پ',
  ت: 'ٹ',
  ج: 'چ',
  د: 'ڈ',
  ر: 'ڑ',
  ف: 'ڤ',
  ق: 'ڨ',
  ك: 'گڭ',
  ন: 'ণ',
  ই: 'ঈ',
  '\u09bf': '\u09c0',
  '\u09c1': '\u09c2',
});

export function townWords(text: string): string[] {
  return foldSpelling(searchWords(plainDigits(text).replace(/[\u200c\u200d]/g, '')))
    .split(' ')
    .filter(Boolean);
}

export function townKey(text: string): string {
  return townWords(text).join('');
}

/** People leave out the Arabic article, and romanisations disagree on it. */
export function withoutArticle(name: string): string {
  return name.replace(/^(ال|[AE][dlnrstzşţẕḑ]\u0327?h?[ -])/, '');
}

/** Consonants that one script tells apart and another does not are one sound. */
const foldSounds = letterFolder({
  b: 'pبپপবভ',
  f: 'فڤফ',
  t: 'تٹطটঠতথৎ',
  d: 'دڈضডঢদধ',
  k: 'cqكقخڨকখ',
  j: 'gzجگغزژذظগঘজঝয',
  s: 'çسشصثچচছশষস',
  r: 'رڑরঋ\u09c3',
  l: 'لল',
  m: 'مম',
  n: 'نনণঙঞ\u0982',
});

/** The consonants of a name in Latin, Arabic or Bengali letters: لاڑکانہ and Larkana are `lrkn`. */
export function townSound(name: string): string {
  const spelled = searchWords(withoutArticle(name))
    .replace(/\b[ae]l | ال/g, ' ')
    .replace(/ph/g, 'f')
    .replace(/ch|c(?=[eiy])/g, 's')
    .replace(/x/g, 'ks')
    .replace(/[ডঢ]\u09bc/g, 'r')
    .replace(/য\u09bc|\u09cd[যব]/g, '');
  return foldSounds(spelled)
    .replace(/[^bftdkjsrlmn]/g, '')
    .replace(/nj/g, 'n')
    .replace(/(.)\1+/g, '$1');
}
