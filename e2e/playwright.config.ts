import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { PHONE_PREVIEW_PORT } from './support/previewPorts';

function findChromium() {
  return execSync('command -v chromium || command -v chromium-browser || true', { encoding: 'utf8' }).trim();
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'journeys', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', fullyParallel: true, timeout: 900_000 },
  ],
  webServer: {
    command: 'tsx servePreview.ts',
    port: PHONE_PREVIEW_PORT,
    timeout: 900_000,
  },
  use: {
    baseURL: `http://127.0.0.1:${PHONE_PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
