// No native build runs here, so this holds the projects' files against what the code names.
import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import xcode from 'xcode';
import { parseStringPromise } from 'xml2js';
import { packages } from '../../package-lock.json';
import { version } from '../../package.json';
import { SILENCE_FILE, SOUND_FILES } from '../../src/services/device/audio/soundFiles';
import { LANGUAGE_CODES } from '../../src/services/i18n/languages';

const TRANSLATED = LANGUAGE_CODES.filter((code) => code !== 'en');
const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/org/ramadanprayertime/app`;
const read = (path) => readFileSync(path, 'utf8');
const manifestOf = async (path) =>
  (await parseStringPromise(read(`${path}/AndroidManifest.xml`))).manifest;
const permissionsOf = (manifest, isRemoved = false) =>
  (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

describe('Android', () => {
  test.each(TRANSLATED)('names the sehri channel in %s', (code) => {
    // Android keeps Indonesian's old code.
    const folder = `${MAIN}/res/values-${code === 'id' ? 'in' : code}`;
    expect(read(`${folder}/strings.xml`)).toMatch(/"sehri_channel_name">[^<]+</);
  });

  test('asks for the permissions in use and no others, libraries included', async () => {
    const ours = await manifestOf(MAIN);
    const libraries = Object.keys(packages)
      .map((folder) => `${folder}/android/src/main`)
      .filter((folder) => existsSync(`${folder}/AndroidManifest.xml`));
    const theirs = await Promise.all(libraries.map(manifestOf));
    const merged = new Set([ours, ...theirs].flatMap((manifest) => permissionsOf(manifest)));
    permissionsOf(ours, true).forEach((name) => merged.delete(name));

    expect([...merged].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    const named = read('src/services/device/sensors/locator.ts').match(
      /(?<=android\.permission\.)\w+/g,
    );
    expect(permissionsOf(ours)).toEqual(expect.arrayContaining(named));
  });

  test('declares the audio library’s service for playing with the screen locked', async () => {
    const [{ $: service }] = (await manifestOf(MAIN)).application[0].service;
    const path = service['android:name'].replaceAll('.', '/');
    expect(existsSync(`node_modules/expo-audio/android/src/main/java/${path}.kt`)).toBe(true);
    expect(service).toMatchObject({
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback',
    });
  });

  test('keeps records out of backups', async () => {
    const { application } = await manifestOf(MAIN);
    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await parseStringPromise(read(`${MAIN}/res/xml/data_extraction_rules.xml`)))[
      'data-extraction-rules'
    ];
    for (const route of ['cloud-backup', 'device-transfer'])
      expect(rules[route][0].exclude).toContainEqual({ $: { domain: 'file' } });
  });

  test('may hand other apps a file from the folder that shared files are written to', async () => {
    expect(read('src/services/device/sharing/shareFile.ts')).toContain('new File(Paths.cache,');
    const { paths } = await parseStringPromise(
      read('node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml'),
    );
    expect(paths['cache-path'].map(({ $ }) => $.path)).toEqual(['/']);
  });

  test('makes the sehri channel that JavaScript names, on alarm audio, at start-up', () => {
    const [, id] = read('src/services/device/notifications/androidChannels.ts').match(
      /sehri: '(.+?)'/,
    );
    const channel = read(`${KOTLIN}/SehriChannel.kt`);
    for (const part of [`ID = "${id}"`, `/raw/${SOUND_FILES.sehri}"`, 'USAGE_ALARM'])
      expect(channel).toContain(part);
    expect(read(`${KOTLIN}/MainApplication.kt`)).toContain('SehriChannel.create(this)');
  });

  test('has the notification icon, the version and the step that writes the sounds', () => {
    const [, icon] = read('src/services/device/notifications/nativeNotice.ts').match(
      /smallIcon: '(.+?)'/,
    );
    expect(existsSync(`${MAIN}/res/drawable/${icon}.xml`)).toBe(true);
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
    expect(read('android/app/build.gradle')).toMatch(/scripts\/content\/index\.ts.*--release/);
    expect(read('android/app/build.gradle')).toMatch(/createBundle.*dependsOn writeContent/);
    expect(read('android/app/src/release/res/raw/org_ramadanprayertime_keep.xml')).toContain(
      `"@raw/*,@drawable/${icon}"`,
    );
  });
});

describe('iOS', () => {
  const info = plist.parse(read('ios/RamadanPrayerTime/Info.plist'));
  const project = xcode.project('ios/RamadanPrayerTime.xcodeproj/project.pbxproj').parseSync();
  const { objects } = project.hash.project;

  test('gives a purpose for each protected API that a library links, and lists the icon font', () => {
    expect(Object.keys(info).filter((key) => /UsageDescription/.test(key))).toEqual(
      [
        'LocationAlwaysAndWhenInUse',
        'LocationWhenInUse',
        'Microphone',
        'PhotoLibrary',
        'PhotoLibraryAdd',
      ].map((api) => `NS${api}UsageDescription`),
    );
    expect(info).toMatchObject({
      UIAppFonts: ['Ionicons.ttf'],
      UIBackgroundModes: ['audio'],
      CFBundleShortVersionString: version,
    });
  });

  test.each(TRANSLATED)('bundles every permission text in %s', (code) => {
    const { children } = Object.values(objects.PBXVariantGroup).find(
      ({ name }) => name === 'InfoPlist.strings',
    );
    const { value } = children.find(({ comment }) => comment === code);
    const keys = read(`ios/${objects.PBXFileReference[value].path}`).match(
      /NS\w+UsageDescription/g,
    );
    expect(keys.sort()).toEqual(
      Object.keys(info)
        .filter((key) => /UsageDescription/.test(key))
        .sort(),
    );
  });

  test('has the pod step write the privacy manifest, which Apple requires', () => {
    expect(JSON.parse(read('ios/Podfile.properties.json'))).toMatchObject({
      'apple.privacyManifestAggregationEnabled': 'true',
    });
    expect(read('ios/Podfile')).toMatch(/privacy_file_aggregation_enabled.*AggregationEnabled/);
  });

  test('is entitled to time-sensitive notices in both configurations', () => {
    const paths = Object.values(objects.XCBuildConfiguration).flatMap(
      (entry) => entry.buildSettings?.CODE_SIGN_ENTITLEMENTS ?? [],
    );
    expect(paths.map((path) => ({ ...plist.parse(read(`ios/${path}`)) }))).toEqual(
      Array(2).fill({ 'com.apple.developer.usernotifications.time-sensitive': true }),
    );
  });

  test('keeps its records and downloads out of backups, before anything is stored', () => {
    const delegate = read('ios/RamadanPrayerTime/AppDelegate.swift');
    const [, root] = read('src/services/device/audio/shelves.ts').match(/ROOT = '(.+?)'/);
    const [atLaunch] = delegate.split('ExpoReactNativeFactory(');
    expect(atLaunch).toContain('keepOutOfBackups(.applicationSupportDirectory)');
    expect(atLaunch).toContain(`keepOutOfBackups(.documentDirectory, folder: "${root}")`);
    expect(delegate).toMatch(/func keepOutOfBackups[^]*isExcludedFromBackup = true/);
  });

  test('has its source map still, once React Native’s script has bundled a release', () => {
    const folder = mkdtempSync(join(tmpdir(), 'release-'));
    const inside = (...parts) => join(folder, ...parts);
    ['ios', 'built/App.app'].forEach((name) => mkdirSync(inside(name), { recursive: true }));
    // One stand-in for the bundler, the compiler and the map's composer: it writes what is asked for.
    const tool = `#!/usr/bin/env node
      process.argv.forEach((flag, index) => {
        if (!/^(--bundle-output|--sourcemap-output|-out|-o)$/.test(flag)) return;
        const ends = flag === '-out' ? ['', '.map'] : [''];
        ends.forEach((end) => require('fs').writeFileSync(process.argv[index + 1] + end, ''));
      });`;
    writeFileSync(inside('tool.js'), tool, { mode: 0o755 });
    const tools = ['CLI_PATH', 'HERMES_CLI_PATH', 'COMPOSE_SOURCEMAP_PATH'];
    const env = {
      PATH: process.env.PATH,
      ...Object.fromEntries(tools.map((name) => [name, inside('tool.js')])),
      CONFIGURATION: 'Release',
      PLATFORM_NAME: 'iphoneos',
      PROJECT_DIR: inside('ios'),
      CONFIGURATION_BUILD_DIR: inside('built'),
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'App.app',
    };
    const script = resolve('node_modules/react-native/scripts/react-native-xcode.sh');
    const steps = `. "${resolve('ios/.xcode.env')}" && bash "${script}" >&2 && ls "$SOURCEMAP_FILE"`;
    try {
      const listed = execFileSync('bash', ['-c', steps], { env, encoding: 'utf8', stdio: 'pipe' });
      expect(listed).toContain('release.jsbundle.map');
    } finally {
      rmSync(folder, { recursive: true });
    }
  });

  test('writes, then bundles, each sound that its notices name', () => {
    const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
    const bundled = files.map(
      ({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]?.path,
    );
    expect(bundled).toEqual(
      expect.arrayContaining(
        [SOUND_FILES.sehri, SOUND_FILES.short, SOUND_FILES.chime, SILENCE_FILE].map(
          (file) => `${file}.wav`,
        ),
      ),
    );
    expect(project.pbxGroupByName('Sounds').path).toBe('../sounds');

    const phases = project.getFirstTarget().firstTarget.buildPhases.map(({ comment }) => comment);
    const inOrder = ['Write content', 'Resources', 'Bundle React Native code and images'];
    expect(phases.filter((name) => inOrder.includes(name))).toEqual(inOrder);
  });
});

test('both systems hand the app the links that it makes', async () => {
  const [, scheme, host] = read('src/services/device/links/outsideLinks.ts').match(
    /OWN_ADDRESS = '(\w+):\/\/(\w+)'/,
  );
  const [activity] = (await manifestOf(MAIN)).application[0].activity;
  expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([
    { $: { 'android:scheme': scheme, 'android:host': host } },
  ]);
  const { CFBundleURLTypes } = plist.parse(read('ios/RamadanPrayerTime/Info.plist'));
  expect(CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual([scheme]);
});

test('Android neither repeats an old link nor drops one that revives the app', () => {
  const activity = read(`${KOTLIN}/MainActivity.kt`);
  expect(activity).toContain('import android.content.Intent');
  expect(activity).toMatch(/LAUNCHED_FROM_HISTORY[^]*savedInstanceState != null.*setData\(null\)/);
  expect(activity).toMatch(/fun onNewIntent.*\n.*intent\.data != null\) setIntent\(intent\)/);
});
