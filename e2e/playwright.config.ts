import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

const STATIC_PORT = 8090;
const staticUrl = `http://127.0.0.1:${STATIC_PORT}`;

/** The URL of a running `npm run dev`. When it is set, the web export is skipped. */
const previewUrl = process.env.PREVIEW_URL;

// Playwright empties outputDir at start, so concurrent runs need one each.
// Worker processes evaluate this file again and inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Metro serves one bundle at a time.
  workers: previewUrl ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? staticUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright's defaults already turn off background networking and sync.
      // SwiftShader provides the WebGL context that Skia draws charts with.
      args: ['--disable-gpu', '--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    ...(['light', 'dark'] as const).map(colorScheme => ({
      name: colorScheme,
      testDir: 'screenshots',
      use: {
        colorScheme,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: [
          'tsx ../scripts/copyCanvasKit.ts',
          'expo export --platform web --output-dir dist/web',
          `sirv dist/web --single --quiet --host 127.0.0.1 --port ${STATIC_PORT}`,
        ].join(' && '),
        cwd: path.resolve(__dirname, '../dev'),
        env: { EXPO_OFFLINE: '1' },
        url: staticUrl,
        timeout: 600_000,
      },
});
