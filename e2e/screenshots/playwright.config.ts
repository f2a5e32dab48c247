import type { PlaywrightTestConfig } from '@playwright/test';

import type { PhoneOptions } from '../fixtures';
import baseConfig from '../playwright.config';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default {
  ...baseConfig,
  testMatch: '*.capture.ts',
  timeout: 600_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    { name: 'en-390', use: { locale: 'en-US', viewport: LARGE_PHONE } },
    { name: 'ko-390', use: { locale: 'ko-KR', viewport: LARGE_PHONE } },
    { name: 'en-360', use: { locale: 'en-US', viewport: SMALL_PHONE } },
    { name: 'ko-360', use: { locale: 'ko-KR', viewport: SMALL_PHONE } },
    {
      name: 'ko-dark',
      use: { locale: 'ko-KR', viewport: LARGE_PHONE, colorScheme: 'dark' },
    },
    {
      name: 'en-large-text',
      use: { locale: 'en-US', viewport: LARGE_PHONE, fontScale: 2 },
    },
  ],
} satisfies PlaywrightTestConfig<PhoneOptions>;
