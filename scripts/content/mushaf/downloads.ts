import type { Print } from '../../../src/services/core/quran/prints';
import { fromGitHub } from '../source';
import type { Download } from '../source';

/** The addresses hold TypeScript arrays, which are read as text and never run. */
export function linesOfArray(code: Buffer): Buffer {
  const pages: string[][] = [];
  for (const line of code.toString().split('\n')) {
    const printed = /^\s*'(.*)',?\s*$/.exec(line)?.[1];
    if (line.trim() === '[') pages.push([]);
    else if (printed !== undefined) pages.at(-1)?.push(printed);
  }
  const filled = pages.filter((lines) => lines.length > 0);
  return Buffer.from(`${filled.map((lines) => lines.join('\n')).join('\n\n')}\n`);
}

const MAX_ARRAY_BYTES = 3_000_000;

function linesFile(print: Print, name: string, sha256: string): Download {
  const download = fromGitHub({
    repository: 'DigitalKhatt/digitalkhatt-js',
    commit: '78372d7a1e211bbab677cc0304384f278f508657',
    path: `apps/site-angular/src/app/services/${name}.ts`,
    file: `quran/${print}-lines.txt`,
    bytes: MAX_ARRAY_BYTES,
    sha256,
  });
  return { ...download, extract: linesOfArray };
}

export const LINE_FILES: Record<Print, Download> = {
  madinah: linesFile(
    'madinah',
    'quran_text_madina',
    '0784d74e87fb069f0d2437e247d97380896931ffc5aaf28a94adda8201d6e464',
  ),
  indopak: linesFile(
    'indopak',
    'quran_text_indopak_15',
    'c0a690c27afcde93c28fee4a3a9086511c45a47b4a39554e64573a0ca284eaac',
  ),
};
