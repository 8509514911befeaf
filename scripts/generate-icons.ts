// Renders the app icon, the adaptive icon and the splash image from one drawing of a flam.
import { chromium } from '@playwright/test';

import { colors } from '@/src/theme/colors';

import { findChromium } from './find-chromium';

const IMAGE_SIZE = 1024;

const IMAGES = [
  { fileName: 'icon.png', scale: 0.86, background: colors.canvas },
  // Android masks the adaptive icon and the splash image to their central two thirds.
  { fileName: 'adaptive-icon.png', scale: 0.56, background: colors.transparent },
  { fileName: 'splash-icon.png', scale: 0.8, background: colors.transparent },
];

const FLAM_MARKUP = `
  <ellipse cx="655" cy="668" rx="152" ry="106" transform="rotate(-22 655 668)" stroke="none"/>
  <path d="M782 636V160" stroke-width="38" fill="none"/>
  <ellipse cx="262" cy="680" rx="86" ry="60" transform="rotate(-22 262 680)" stroke="none"/>
  <path d="M332 662V332" stroke-width="25" fill="none"/>
  <path d="M343 326C356 402 470 430 452 560C449 580 442 598 433 612C446 520 410 462 340 440Z" stroke="none"/>
  <path d="M246 560L470 396" stroke-width="22" fill="none"/>
  <path d="M272 784C360 858 510 868 606 816C520 906 350 896 272 784Z" stroke-width="8"/>`;

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, scale, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="-22 0 1024 1024" fill="${colors.accent}" stroke="${colors.accent}"
          stroke-linecap="round" stroke-linejoin="round" style="display: block; scale: ${scale}">
          ${FLAM_MARKUP}
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/images/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
