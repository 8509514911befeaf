import type { PlaywrightTestConfig } from '@playwright/test';

import baseConfig from './playwright.config';

/** Sizes and safe areas in points, as on an iPhone SE, an iPhone 14 and an iPad Air. */
const DEVICES = [
  { name: 'small-phone', width: 375, height: 667, safeAreaInsets: { top: 20 } },
  { name: 'phone', width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } },
  {
    name: 'phone-landscape',
    width: 844,
    height: 390,
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  { name: 'tablet', width: 820, height: 1180, safeAreaInsets: { top: 24, bottom: 20 } },
  { name: 'tablet-landscape', width: 1180, height: 820, safeAreaInsets: { top: 24, bottom: 20 } },
];

export default {
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  projects: DEVICES.map(({ name, width, height, safeAreaInsets }) => ({
    name,
    metadata: { safeAreaInsets },
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  })),
} satisfies PlaywrightTestConfig;
