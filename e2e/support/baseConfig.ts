import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_PATH } from '@dev/scripts/chromiumPath';

const repositoryRoot = path.resolve(__dirname, '../..');
const apiPort = process.env.E2E_API_PORT ?? '8090';
const metroPort = process.env.E2E_METRO_PORT ?? '8091';

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const SERVER_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: apiPort,
  DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql:///maksab_e2e',
  REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://127.0.0.1:6379/15',
};

export const LAUNCH_OPTIONS = {
  executablePath: CHROMIUM_PATH,
  args: ['--use-fake-device-for-media-stream'],
};

/** Runs the dev entry points: the API with its worker, and the browser preview. */
export const baseConfig = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  outputDir: path.join(repositoryRoot, 'test-results'),
  use: {
    baseURL: `http://127.0.0.1:${metroPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-BH',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: [
    {
      command: 'npm run --silent dev:server',
      cwd: repositoryRoot,
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/ready`,
      timeout: 120_000,
      stderr: 'ignore',
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx expo start --port ${metroPort}`,
      cwd: path.join(repositoryRoot, 'dev'),
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: `http://127.0.0.1:${metroPort}`,
      timeout: 300_000,
      stderr: 'ignore',
      reuseExistingServer: !process.env.CI,
    },
  ],
});
