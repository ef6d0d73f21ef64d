// Renders the iOS and browser pictures from artwork/icon.svg. Android's are vectors with the same paths.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { launchOptions } from './chromium';

const ASSETS = 'ios/RamadanPrayerTime/Images.xcassets';
const PICTURES = [
  { path: `${ASSETS}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`, size: 1024, moonOnly: false },
  { path: `${ASSETS}/LaunchMark.imageset/LaunchMark@3x.png`, size: 576, moonOnly: true },
  ...[192, 512].map((size) => ({ path: `web/public/icon-${size}.png`, size, moonOnly: false })),
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const { path, size, moonOnly } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const css = `body { margin: 0 } svg { display: block } ${moonOnly ? 'path:not(:last-child) { display: none }' : ''}`;
    await page.setContent(`<style>${css}</style>${readFileSync('artwork/icon.svg', 'utf8')}`);
    await page.screenshot({ path, omitBackground: moonOnly });
  }
  await browser.close();
}

void main();
