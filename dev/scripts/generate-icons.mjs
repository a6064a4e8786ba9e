/** Draws the images in assets/ with Chromium. Run it after changing the artwork below. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from './lib/browser.mjs';
import { ROOT_DIRECTORY } from './lib/paths.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');

function createFontFace(weight, name) {
  const url = import.meta.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  const data = readFileSync(new URL(url)).toString('base64');
  return `@font-face { font-family: Inter; font-weight: ${weight};
    src: url(data:font/ttf;base64,${data}) }`;
}

const STYLE = `
  ${createFontFace(500, '500Medium')} ${createFontFace(700, '700Bold')}
  body { margin: 0; font: 500 12px/16px Inter; color: #9BA3AE }
  svg { display: block }
  .widget { display: flex; gap: 16px; height: 100vh; padding: 12px; box-sizing: border-box;
    border-radius: 22px; background: #121418 }
  .column { display: flex; flex-direction: column; justify-content: space-between; flex: 1 }
  .overline { font: 700 11px/16px Inter; letter-spacing: 0.9px; text-transform: uppercase }
  .flaps { display: grid; grid-template-columns: repeat(6, 1fr); gap: 2px }
  .flaps b { border-radius: 3px; font: 700 17px/28px Inter; text-align: center; color: #52DDA0;
    background: linear-gradient(#2A2F37 50%, #21252C 50%) }`;

const FLAP = 'x="-40" y="-50" width="80" height="100" rx="12"';
const LETTER = 'x="1" y="27.6" font-size="76" font-weight="700" text-anchor="middle"';

const COLOR_FLAP = `
  <clipPath id="flap"><rect ${FLAP}/></clipPath>
  <g clip-path="url(#flap)">
    <rect x="-40" y="-50" width="80" height="50" fill="#343A44"/>
    <rect x="-40" width="80" height="50" fill="#262B33"/>
  </g>
  <text ${LETTER} fill="#FFC933">P</text>
  <rect x="-40" y="-0.6" width="80" height="1.2" fill="#0B0D10" opacity="0.55"/>
  <path d="M-40-6h2a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2h-2zM40-6h-2a2 2 0 0 0-2 2v8a2 2 0 0 0 2 2h2z"
    fill="#0B0D10"/>`;

/** Android tints these icons and reads only their alpha channel. */
const MONOCHROME_FLAP = `
  <mask id="cutout">
    <rect ${FLAP} fill="white"/>
    <text ${LETTER}>P</text>
    <path d="M-40-2h11v4h-11zM40-2h-11v4h11z"/>
  </mask>
  <rect ${FLAP} fill="white" mask="url(#cutout)"/>`;

/** `flapRatio` is the flap's height as a fraction of `size`. */
function createIcon(name, { size, flapRatio, flap = COLOR_FLAP, background = 'none' }) {
  const side = 100 / flapRatio;
  const html = `<svg viewBox="${-side / 2} ${-side / 2} ${side} ${side}"
    style="background: ${background}">${flap}</svg>`;
  return { name, width: size, height: size, scale: 1, html };
}

const createTodayColumn = (nextStrikeLine = '') => `
  <div class="column">
    <div class="overline"><div style="color: #FFC933">Naples</div>Thu 14 Jan</div>
    <div class="flaps">${[...'NO    STRIKE'].map((letter) => `<b>${letter}</b>`).join('')}</div>
    <div><div style="color: #FF7A66">${nextStrikeLine}</div>List of 14/01</div>
  </div>`;

const NEXT_STRIKE_COLUMN = `
  <div class="column" style="justify-content: start; gap: 6px">
    <div class="overline">Next strike</div>
    <div style="font: 700 19px/24px Inter; color: #FF7A66">Fri 15 Jan</div>
    <div style="font: 700 15px/20px Inter; color: #F4F1EA">ANM</div>
    11:00–15:00
  </div>`;

function createWidgetPreview(name, width, columns) {
  return { name, width, height: 156, scale: 3, html: `<div class="widget">${columns}</div>` };
}

// An adaptive icon's safe zone is a circle of 66/108 of its side, and Android's splash is masked
// to a circle too.
const IMAGES = [
  createIcon('icon', { size: 1024, flapRatio: 0.72, background: '#0B0D10' }),
  createIcon('adaptive-icon', { size: 1024, flapRatio: 0.45 }),
  createIcon('monochrome-icon', { size: 1024, flapRatio: 0.42, flap: MONOCHROME_FLAP }),
  createIcon('notification-icon', { size: 96, flapRatio: 0.9, flap: MONOCHROME_FLAP }),
  createIcon('splash', { size: 1024, flapRatio: 0.7 }),
  createIcon('favicon', { size: 96, flapRatio: 1 }),
  createWidgetPreview('widget-preview-small', 156, createTodayColumn('Next: Fri 15 Jan')),
  createWidgetPreview('widget-preview-medium', 330, createTodayColumn() + NEXT_STRIKE_COLUMN),
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const browser = await launchBrowser();
try {
  for (const { name, width, height, scale, html } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
    await page.setContent(`<style>${STYLE}</style>${html}`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
