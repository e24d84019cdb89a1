import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { WorkerOptions } from './e2e/support/fixtures';

const APP_PORT = 8091;
const externalAppUrl = process.env.E2E_APP_URL;
const appUrl = externalAppUrl ?? `http://localhost:${APP_PORT}`;
const executablePath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig<object, WorkerOptions>({
  timeout: 150_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      timeout: 180_000,
      use: {
        serverVariables: {
          DJANGO_SETTINGS_MODULE: 'config.settings',
          SECRET_KEY: 'benchmark-only',
          SECURE_SSL_REDIRECT: 'false',
        },
        // Production settings send no CORS headers, which a phone does not need.
        launchOptions: { executablePath, args: ['--disable-web-security'] },
      },
    },
  ],
  webServer: externalAppUrl
    ? undefined
    : {
        command: `npm run -s generate:symbols && expo start frontend/dev --localhost --no-dev --port ${APP_PORT}`,
        url: appUrl,
        timeout: 120_000,
        env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
