import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const APP_PORT = 8091;
/** `npm run build:preview` compiles the same port into the app. */
const SERVER_PORT = 8797;

/** Set to the address of a running `npm run dev` to test that instead of the exported preview. */
const runningAppUrl = process.env.E2E_APP_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningAppUrl
    ? []
    : [
        { command: `sirv dev/dist --single --quiet --port ${APP_PORT}`, port: APP_PORT },
        {
          command: 'npx tsx dev/main.ts',
          cwd: 'server',
          env: { PORT: String(SERVER_PORT), DATABASE_URL: 'file:../dev/dist/e2e.db' },
          url: `http://localhost:${SERVER_PORT}/health`,
        },
      ],
});
