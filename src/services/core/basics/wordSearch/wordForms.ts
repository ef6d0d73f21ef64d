// The forms that a folded word takes in its language, as the source of a pattern.
import type { TextLanguage } from './wordKey';

export const ANY_ENDING = '[^ ]*';
/** "And", "so", "by", "for", "like" and "the" are joined to the word that follows. */
export const ARABIC_PREFIXES = '[وف]?[بلك]?(?:ا?ل)?';

/** A shorter English or French word begins too many others: "war" is in "warn" and "ward". */
const LONG_WORD = 5;

function english(word: string): string {
  const [stem, last] = [word.slice(0, -1), word.slice(-1)];
  const forms = [`${word}s?`];
  if (/[^aeiou]y$/.test(word)) forms.push(`${stem}ie[sd]`);
  if (/..ies$/.test(word)) forms.push(`${word.slice(0, -3)}y`);
  if (/..[^isu]s$/.test(word)) forms.push(stem);
  if (/..[^e]e$/.test(word)) forms.push(`${stem}(?:ed|ing)`);
  if (/..[^e]$/.test(word)) forms.push(`${word}${last}?(?:ed|ing)`);
  if (/([sxzo]|[cs]h)$/.test(word)) forms.push(`${word}es`);
  if (word.length >= LONG_WORD) forms.push(word + ANY_ENDING);
  return forms.join('|');
}

const SOFTENED: Record<string, string> = { k: '[kg]', p: '[pb]', t: '[td]' };

/** These lose their last vowel before an ending, as in "sabrı" and "şükredin". */
const SHORTENED = /^(sabir|sukur|zikir|zulum|ogul|akil|gonul|sehir|omur|emir|hukum|kufur)$/;

function turkish(word: string): string {
  if (SHORTENED.test(word)) return `${word.slice(0, -1)}?${word.slice(-1)}${ANY_ENDING}`;
  const joint = /[aeiou]$/.test(word) ? '[nsy]' : '';
  if (word.length < 4) return `${word}(?:l[ae]r${ANY_ENDING}|${joint}[aeiu]n?|[dt][ae]n?)?`;
  return word.replace(/[kpt]$/, (last) => SOFTENED[last] ?? last) + ANY_ENDING;
}

function indonesian(word: string): string {
  const affixed = `(?:[bpt]er|di|ke|se|[mp]e(?:m|ng?)?)?${word}(?:kan|an|i)?`;
  return `${word.length < 4 ? word : affixed}(?:nya|mu|ku|lah)?`;
}

function arabic(word: string): string {
  // The "Abu" of a name changes with its case.
  if (/^اب[وي]$/.test(word)) return `${ARABIC_PREFIXES}اب[ويا]`;
  const stem = word.replace(/^ال(?=...)/, '').replace(/ه$/, '[هت]');
  return `${ARABIC_PREFIXES}[يتن]?${stem}(?:[هك]م?|ها|نا|[اوي]ن?|وا|ات)?`;
}

const FORMS: Record<TextLanguage, (word: string) => string> = {
  en: english,
  tr: turkish,
  id: indonesian,
  ar: arabic,
  fr: (word) =>
    word.replace(/(....)[sx]$/, '$1') + (word.length < LONG_WORD ? '(?:e?s?|x)' : ANY_ENDING),
  bn: (word) => word + (word.length < 4 ? '(?:ে?র|[কত]?ে)?[ওই]?' : ANY_ENDING),
  ur: (word) => (/...[هe]$/.test(word) ? `${word.slice(0, -1)}(?:ه|e|ون)` : `${word}(?:ون|ين)?`),
};

export function formsOf(word: string, language: TextLanguage): string {
  return `(?:${FORMS[language](word)})`;
}
