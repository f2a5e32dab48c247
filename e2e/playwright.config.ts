import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  PYTHON_ENVIRONMENT,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../dev/scripts/serverEnvironment';
import type { PhoneOptions } from './fixtures';
import {
  API_PORT,
  API_URL,
  E2E_DATABASE_URL,
  E2E_REDIS_URL,
  INSTANCE_DIRECTORY,
  INSTANCE_NAME,
  PREVIEW_PORT,
  PREVIEW_URL,
  SMTP_PORT,
} from './support/environment';
import { TIME_ZONE } from './support/seeder';

const STARTUP_TIMEOUT_MS = 300_000;
// Each instance's build has its own API address and output directory, so it is its own Vite mode.
const VITE_OPTIONS = `dev/preview --mode ${INSTANCE_NAME} --outDir "${path.join(INSTANCE_DIRECTORY, 'preview')}" --logLevel error`;

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  timeout: STARTUP_TIMEOUT_MS,
  env: {
    ...PYTHON_ENVIRONMENT,
    DJANGO_SETTINGS_MODULE: 'dev.server.e2e.settings',
    DATABASE_URL: E2E_DATABASE_URL,
    REDIS_URL: E2E_REDIS_URL,
    EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    MAIL_DIRECTORY: path.join(INSTANCE_DIRECTORY, 'mail'),
    MEDIA_ROOT: path.join(INSTANCE_DIRECTORY, 'media'),
  },
};

export default defineConfig<PhoneOptions>({
  testMatch: '*.spec.ts',
  outputDir: path.join(INSTANCE_DIRECTORY, 'results'),
  // Every test resets the one database.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // The webcam is Chromium's test pattern.
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: [
    {
      ...serverOptions,
      name: 'mail',
      command: `python -m dev.server.mail_catcher ${SMTP_PORT}`,
      port: SMTP_PORT,
    },
    {
      ...serverOptions,
      name: 'api',
      command: `python manage.py create_database && python manage.py migrate && uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
      url: `${API_URL}/health`,
    },
    {
      name: 'preview',
      cwd: ROOT_DIRECTORY,
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
