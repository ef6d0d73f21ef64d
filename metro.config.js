// Metro takes a library whole, and Expo's tree shaking crashes Reanimated (expo/expo#41620).
// So a release gets these pure libraries cut to what the app imports, as Vite cuts them.
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const { readFileSync, readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { join } = require('node:path');

const PURE = [
  '@internationalized/date',
  'astronomy-engine',
  'fflate',
  'make-plural/cardinals',
  'valibot',
];

const src = join(__dirname, 'src');
const code = readdirSync(src, { recursive: true })
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => readFileSync(join(src, path), 'utf8'))
  .join('\n');

function importedFrom(library) {
  const clauses = code.matchAll(new RegExp(`^import (?!type )([^;]+) from '${library}';`, 'gm'));
  return [...clauses].flatMap(([, clause]) => {
    if (!clause.startsWith('{')) throw new Error(`Import from ${library} by name, not ${clause}.`);
    return clause.replace(/ as \w+/g, '').match(/\w+/g);
  });
}

function cut(library) {
  const names = new Set(importedFrom(library));
  const outfile = join(__dirname, 'build/libraries', `${library}.js`);
  const contents = `export { ${[...names].join()} } from '${library}';`;
  buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, format: 'esm', outfile });
  return outfile;
}

const cuts = new Map(PURE.map((library) => [library, cut(library)]));

const config = getDefaultConfig(__dirname);
// Left to itself, Metro uses only one of two cores.
config.maxWorkers = Math.min(4, availableParallelism());
config.resolver.resolveRequest = (context, name, platform) =>
  !context.dev && cuts.has(name) && context.originModulePath.startsWith(src)
    ? { type: 'sourceFile', filePath: cuts.get(name) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
