// The modules behind content/index.d.ts. Metro, Vite and Jest all load them on first use.
import type { Output } from './source';

export const CONTENT = 'content';
/** What a text's module holds before its one string. */
export const TEXT_PREFIX = 'export default ';
export const TEXT_SUFFIX = '.text.js';

export type Files = Map<string, Uint8Array | string>;

export function loaders(exported: string, entries: [key: string, path: string][]): string {
  const lines = entries.map(([key, path]) => `  '${key}': () => import('./${path}'),\n`);
  return `export const ${exported} = {\n${lines.join('')}};\n`;
}

export function rootIndex(sources: string[]): Files {
  const entries = sources.map((source): [string, string] => [source, `${source}/index.js`]);
  return new Map([[`${CONTENT}/index.js`, loaders('sources', entries)]]);
}

/** A source's outputs, by their paths from the project's root. */
export function filesOf(source: string, outputs: Output[]): Files {
  const files: Files = new Map();
  const entries: [string, string][] = [];
  for (const { kind, name, data } of outputs) {
    if (kind === 'native') {
      files.set(name, data);
      continue;
    }
    if (!new RegExp(`^${source}(/[\\w-][\\w.-]*)+$`).test(name))
      throw new Error(`"${name}" must start with "${source}/" and hold only ASCII words.`);

    const path = name.slice(source.length + 1);
    const module = kind === 'text' ? path + TEXT_SUFFIX : `${path}.asset.js`;
    const modulePath = `${CONTENT}/${source}/${module}`;
    if (files.has(modulePath)) throw new Error(`"${name}" is written twice.`);
    entries.push([name, module]);
    if (kind === 'text') {
      files.set(modulePath, `${TEXT_PREFIX}${JSON.stringify(data)};\n`);
    } else {
      files.set(`${CONTENT}/${name}`, data);
      files.set(
        modulePath,
        `import asset from './${path.split('/').pop()}';\nexport default asset;\n`,
      );
    }
  }
  return files.set(`${CONTENT}/${source}/index.js`, loaders('files', entries));
}
