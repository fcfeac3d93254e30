import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

const icon = readFileSync('assets/artwork/icon.svg', 'utf8');
const contours = readFileSync('assets/artwork/contours.svg', 'utf8');
const croppedContours = contours.replace('<svg', '<svg preserveAspectRatio="xMidYMin slice"');

/** The icon's mountain in white on transparency, with `margin` icon units around it. */
function createMark(margin: number): string {
  const mask = icon.replaceAll('#D0202A', '#000');
  const size = 1024 + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${size} ${size}"><mask id="mark">${mask}</mask>
    <rect width="1024" height="1024" fill="#fff" mask="url(#mark)"/></svg>`;
}

const IMAGES = [
  { name: 'icon', svg: icon, width: 1024, height: 1024 },
  { name: 'adaptive-icon', svg: createMark(320), width: 1024, height: 1024 },
  { name: 'splash-icon', svg: createMark(0), width: 1024, height: 1024 },
  { name: 'contours', svg: contours, width: 1170, height: 1560 },
  { name: 'widget-contours', svg: croppedContours, width: 676, height: 316 },
];

async function renderArtwork() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, svg, width, height } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(
      `<style>body{margin:0}body>svg{display:block;width:100vw;height:100vh}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderArtwork();
