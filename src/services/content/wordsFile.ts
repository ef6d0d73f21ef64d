import type { ContentFile } from './files';

/** The first of 40,000 characters that every tool passes through unchanged. */
export const FIRST_CODE = 0x3400;

/**
 * A text of few words, often repeated: a character for each word, and then the words that those
 * stand for. It is less than half the size, and far quicker to read than a `packedFile`.
 */
export function wordsFile(name: string): ContentFile<string> {
  return {
    name,
    read: (bundled) => {
      const [codes = '', ...words] = String(bundled).split(' ');
      return codes
        .split('')
        .map((code) => words[code.charCodeAt(0) - FIRST_CODE])
        .join(' ');
    },
  };
}
