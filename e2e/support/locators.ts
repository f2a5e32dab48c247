import type { Locator, Page } from '@playwright/test';

/** The first button whose accessible name contains `name`. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).first();
}

/** Screens under the top one stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
