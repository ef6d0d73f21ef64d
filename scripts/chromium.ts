import { chromium } from '@playwright/test';
import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium(): string | undefined {
  const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const candidates = [process.env.CHROMIUM_PATH, ...onPath, MAC_CHROME, chromium.executablePath()];
  return candidates.find((path): path is string => Boolean(path && existsSync(path)));
}

const FEATURES_OFF = [
  // Each test's window would draw an address bar, for longer than most tests take.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // And it would start a second process that it never uses.
  'SpareRendererForSitePerProcess',
  // And a new frame for each address.
  'RenderDocument',
  // This list replaces Playwright's own, which has these off.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'Translate',
];

/** The browser can resolve no outside host, so nothing that drives it can reach one. */
export function launchOptions(...otherFlags: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-quic',
      `--disable-features=${FEATURES_OFF.join()}`,
      ...otherFlags,
    ],
  };
}
