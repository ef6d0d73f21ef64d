// What may import what. An import of types counts, and so does `import()`.
import { readdirSync } from 'node:fs';

// In each list, a folder may import only those after it.
const FLOORS = ['routes', 'pages', 'components', 'contexts', 'services'];
// prettier-ignore
const SERVICES = [
  'lifecycle', 'backup', 'alarms', 'startup', 'library', 'qibla', 'calendar', 'fasts', 'mosque',
  'places', 'times', 'forms', 'navigation', 'storage', 'device', 'i18n', 'content', 'core',
];
// prettier-ignore
const CORE = [
  'alarms', 'devotions', 'quran', 'qibla', 'mosque', 'places', 'fasts', 'times', 'calendar', 'basics',
];

const CORE_LIBRARIES = [
  'astronomy-engine',
  '@photostructure/tz-lookup',
  '@internationalized/date',
  'magvar',
  'papaparse',
];
const DEVICE_LIBRARIES = [
  'react-native-(notify-kit|share|localize|haptic-feedback|compass-heading)',
  'expo-[^/]+',
  '@react-native-async-storage',
  '@react-native-community/geolocation',
];

const packages = (names) => `node_modules/(${names.join('|')})/`;
const rule = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

function oneWay(parent, folders) {
  const strays = readdirSync(parent).filter((name) => ![...folders, '.DS_Store'].includes(name));
  if (strays.length > 0) throw new Error(`${parent} holds ${strays}, not listed in its order.`);
  return folders
    .slice(1)
    .map((folder, index) =>
      rule(
        'one-way',
        `In ${parent}, imports run ${folders.join(' → ')}.`,
        { path: `^${parent}/${folder}/` },
        { path: `^${parent}/(${folders.slice(0, index + 1).join('|')})/` },
      ),
    );
}

export default {
  forbidden: [
    rule('no-circles', 'Move what both need into a file of its own.', {}, { circular: true }),
    ...oneWay('src', FLOORS),
    ...oneWay('src/services', SERVICES),
    ...oneWay('src/services/core', CORE),
    rule(
      'pure-core',
      `The core imports only its own files and ${CORE_LIBRARIES.join(', ')}.`,
      { path: '^src/services/core/' },
      { pathNot: ['^src/services/core/', packages(CORE_LIBRARIES)] },
    ),
    rule(
      'no-react',
      'Services do not use React.',
      { path: '^src/services/' },
      {
        path: packages(['react', 'react-dom', 'zustand', '@react-navigation']),
        pathNot: 'zustand/(esm/)?vanilla',
      },
    ),
    rule(
      'behind-an-adapter',
      'Device libraries belong behind an adapter in src/services/device.',
      { path: '^src/', pathNot: '^src/services/device/' },
      { path: packages(DEVICE_LIBRARIES) },
    ),
    rule(
      'behind-an-adapter',
      'Ask the device through src/services/device.',
      { path: '^src/services/', pathNot: '^src/services/device/' },
      { path: packages(['react-native']) },
    ),
    rule(
      'plain-component',
      'A component that reads a store belongs in components/connected.',
      { path: '^src/components/plain/' },
      {
        path: ['^src/(components/connected|services/storage|contexts)/', '@react-navigation/'],
        pathNot: '^src/contexts/(language|theme|lastTap)\\.',
        dependencyTypesNot: ['type-only'],
      },
    ),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: '^(node_modules|content|sounds)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
