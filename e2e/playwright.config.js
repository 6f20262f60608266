import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.TEST_PORT ?? 8091);
const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH to a browser.');

// Generous limits: they catch a hang, and a busy machine must not look like one.
export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: {
    command: `npm run demo -- --port ${PORT}`,
    cwd: '..',
    url: `http://127.0.0.1:${PORT}`,
    timeout: 600_000,
  },
});
