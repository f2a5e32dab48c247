import type { Page } from '@playwright/test';

import { receiveSignInCode } from './accounts';

/** Submits the English sign-in screen. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** The code screen submits itself on the sixth digit. */
export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function signInThroughUi(
  page: Page,
  email: string,
): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, await receiveSignInCode(email));
}
