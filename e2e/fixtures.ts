import { test as baseTest, expect } from '@playwright/test';
import i18next, { type FlatNamespace, type TFunction } from 'i18next';

import '../src/locales/i18n';
import { type Language, resolveLanguage } from '../src/locales/language';
import { anonymousApi } from './support/accounts';
import { Phone } from './support/phone';
import { Seeder } from './support/seeder';

export interface PhoneOptions {
  fontScale: number;
}

type AllNamespaces = ['common', ...FlatNamespace[]];

interface Fixtures {
  language: Language;
  /** The app's strings in the project's language, by `namespace:key`. */
  t: TFunction<AllNamespaces>;
  seed: Seeder;
  /** Drives `page`. */
  phone: Phone;
  /** A phone with storage of its own, for a second account. */
  secondPhone: Phone;
  /** Starts each test on an empty server, and fails it on an uncaught exception in the app. */
  isolation: void;
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  fontScale: [1, { option: true }],
  language: ({ locale }, provide) =>
    provide(resolveLanguage(locale!.split('-')[0])),
  t: ({ language }, provide) =>
    provide(i18next.getFixedT<AllNamespaces>(language)),
  seed: ({ language }, provide) => provide(new Seeder(language)),
  phone: ({ page, fontScale }, provide) =>
    provide(new Phone(page, { fontScale })),
  async secondPhone({ browser, fontScale }, provide) {
    const page = await browser.newPage();
    await provide(new Phone(page, { fontScale }));
    await page.close();
  },
  isolation: [
    async ({ page }, provide) => {
      const uncaughtErrors: Error[] = [];
      page.on('pageerror', error => uncaughtErrors.push(error));
      await anonymousApi.post('/e2e/reset');
      await provide();
      expect(uncaughtErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
