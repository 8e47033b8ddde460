import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

const SMALL_PHONE = { width: 320, height: 640 };

export default defineConfig<{ fontScale: number }>(baseConfig, {
  globalTeardown: './writeContactSheets.ts',
  projects: [
    { name: 'en-light', use: { locale: 'en-BH', colorScheme: 'light' } },
    { name: 'en-dark', use: { locale: 'en-BH', colorScheme: 'dark' } },
    { name: 'ar-light', use: { locale: 'ar-BH', colorScheme: 'light' } },
    { name: 'ar-dark', use: { locale: 'ar-BH', colorScheme: 'dark' } },
    { name: 'en-320', use: { locale: 'en-BH', viewport: SMALL_PHONE } },
    { name: 'ar-320', use: { locale: 'ar-BH', viewport: SMALL_PHONE } },
    { name: 'en-large-text', use: { locale: 'en-BH', fontScale: 2 } },
  ],
});
