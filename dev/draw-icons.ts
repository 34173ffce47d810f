// npm run icons: draws the phone app's icons and splash from the logo.
import { join } from 'node:path';
import { LOGO_SVG, PALETTES } from '@ohtli/theme';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';
import { PROJECT_ROOT } from './server/environment';

const SIZE = 1024;
const { brand } = PALETTES.light;

const ICONS = {
  icon: { ground: brand, share: 1 },
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-icon': { ground: brand, share: 2 / 3 },
  splash: { ground: 'transparent', share: 1 },
};

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, { ground, share }] of Object.entries(ICONS)) {
  await page.setContent(
    `<body style="margin:0; background:${ground}"><div style="display:grid; scale:${share}">${LOGO_SVG}</div>`
  );
  await page.screenshot({
    path: join(PROJECT_ROOT, `apps/passenger/assets/${name}.png`),
    omitBackground: ground !== brand,
  });
}
await browser.close();
