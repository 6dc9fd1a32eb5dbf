// Draws the app's icons and splash marks. Run it after a change here, and commit what it writes.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.cjs';
import { ROOT } from './run.mjs';

const KRAFT = '#EADCC3';
const LIGHT = { stamp: '#86400F', ink: '#33200F' };
const DARK = { stamp: '#E6AE6C', ink: '#F4E9D6' };
const ONE_INK = { stamp: '#000', ink: '#000' };

/** A portafilter pouring two streams into a cup, about 56 units across and centred on the origin. */
const shot = ({ stamp, ink }) =>
  `<g transform="translate(-2.5 0)">
    <g fill="${ink}">
      <rect x="-20" y="-25" width="34" height="3.6" rx="1"/>
      <path d="M-17.5-20h29v4a5.5 5.5 0 0 1-5.5 5.5h-18a5.5 5.5 0 0 1-5.5-5.5z"/>
      <path d="M11-19.2h6l11-1.1a3 3 0 0 1 0 6l-11-1.1h-6z"/>
      <path d="M-18 3.5h30v4.5a15 12.5 0 0 1-30 0z"/>
      <rect x="-21" y="22" width="36" height="3.4" rx="1.7"/>
    </g>
    <path d="M11 6.5h3.5a4 4 0 0 1 0 8H8" fill="none" stroke="${ink}" stroke-width="3"/>
    <path d="M-7.5-6.8v6.6M1.5-6.8v6.6" stroke="${stamp}" stroke-width="3" stroke-linecap="round"/>
  </g>`;

/** The roaster's stamp, a little askew, as on the app's empty screens. Its corners lie 55 units out. */
const stamp = (inks) =>
  `<g transform="rotate(-5)">
    <g fill="none" stroke="${inks.stamp}">
      <rect x="-38.5" y="-38.5" width="77" height="77" rx="5" stroke-width="3.4"/>
      <rect x="-34" y="-34" width="68" height="68" rx="1.5" stroke-width="1.1"/>
    </g>
    ${shot(inks)}
  </g>`;

/** A drawing in the middle of a square that is `span` units wide. */
function svg(drawing, span, ground) {
  const corner = -span / 2;
  const paper = ground ? `<rect x="${corner}" y="${corner}" width="${span}" height="${span}" fill="${ground}"/>` : '';
  const content = (paper + drawing).replace(/>\s+</g, '><');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${corner} ${corner} ${span} ${span}">${content}</svg>\n`;
}

// Masks keep a circle: 66/108 of an adaptive icon, 2/3 of Android's splash, 80% of a maskable web icon.
const ICON = svg(stamp(LIGHT), 106, KRAFT);
const PICTURES = [
  ['assets/icon.png', 1024, ICON],
  ['assets/adaptive-icon.png', 1024, svg(stamp(LIGHT), 180)],
  ['assets/monochrome-icon.png', 1024, svg(stamp(ONE_INK), 180)],
  ['assets/splash-light.png', 1024, svg(stamp(LIGHT), 112)],
  ['assets/splash-dark.png', 1024, svg(stamp(DARK), 112)],
  ['public/icons/icon-192.png', 192, ICON],
  ['public/icons/icon-512.png', 512, ICON],
  ['public/icons/maskable-512.png', 512, svg(stamp(LIGHT), 138, KRAFT)],
  ['public/icons/apple-touch-icon.png', 180, ICON],
];

async function write(path, content) {
  await mkdir(dirname(join(ROOT, path)), { recursive: true });
  await writeFile(join(ROOT, path), content);
}

const browser = await chromium.launch(launchOptions());
for (const [path, size, picture] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${picture}</body>`);
  // The App Store refuses an icon with an alpha channel.
  await write(path, await page.screenshot({ omitBackground: !picture.includes(KRAFT) }));
}
await browser.close();

// At 16 pixels the frame would only blur the mark.
await write('public/favicon.svg', svg(shot(LIGHT), 62, KRAFT));
