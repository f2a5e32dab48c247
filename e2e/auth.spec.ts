import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { receiveSignInCode } from './support/accounts';
import { enterCode, requestCode, signInThroughUi } from './support/signIn';

const EMAIL = 'parent@example.com';
const EMPTY_HOME_PROMPT = 'Add your first child to begin';

async function grantConsents(page: Page) {
  await page.getByRole('checkbox', { name: /personal data/ }).click();
  await page.getByRole('checkbox', { name: /health data/ }).click();
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

test('Acceptance check 1: Fresh account', async ({ page, phone }) => {
  await phone.launchApp();
  await page.getByRole('tab', { name: 'Create account' }).click();
  await grantConsents(page);

  await signInThroughUi(page, EMAIL);

  await expect(page.getByText(EMPTY_HOME_PROMPT)).toBeVisible();
  await expect(page.getByTestId('child-card')).toHaveCount(0);
});

test('a guardian signs in whatever the case of the e-mail', async ({
  page,
  phone,
  seed,
}) => {
  await seed.createChild(await seed.createGuardian({ email: EMAIL }), {
    name: 'Harin',
  });
  await phone.launchApp();

  await requestCode(page, ' Parent@Example.com ');
  await enterCode(page, await receiveSignInCode(EMAIL));

  await expect(page.getByRole('heading', { name: 'Harin' })).toBeVisible();
});

test('an unknown address can create an account with the same code', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await signInThroughUi(page, EMAIL);
  await expect(page.getByText('Account not found')).toBeVisible();

  await grantConsents(page);
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText(EMPTY_HOME_PROMPT)).toBeVisible();
});

test('a wrong code shows an inline error, and the right one still works', async ({
  page,
  phone,
  seed,
}) => {
  await seed.createGuardian({ email: EMAIL });
  await phone.launchApp();
  await requestCode(page, EMAIL);
  const code = await receiveSignInCode(EMAIL);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await enterCode(page, code);

  await expect(page.getByText(EMPTY_HOME_PROMPT)).toBeVisible();
});

test('a malformed e-mail gets an inline error', async ({ page, phone }) => {
  await phone.launchApp();

  await requestCode(page, 'parent@');

  await expect(page.getByText('Enter an e-mail address like')).toBeVisible();
});

test('an unreachable server keeps the e-mail and offers Try again', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await phone.setServerReachable(false);

  await requestCode(page, EMAIL);
  await expect(page.getByText('We couldn’t reach Chorong.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(
    EMAIL,
  );
  await phone.setServerReachable(true);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Check your e-mail')).toBeVisible();
});

test('the session survives a restart', async ({ page, phone, seed }) => {
  await seed.createGuardian({ email: EMAIL });
  await phone.launchApp();
  await signInThroughUi(page, EMAIL);
  await expect(page.getByText(EMPTY_HOME_PROMPT)).toBeVisible();

  await phone.restartApp();

  await expect(page.getByText(EMPTY_HOME_PROMPT)).toBeVisible();
});

test('a refused access token is refreshed silently', async ({
  page,
  phone,
  seed,
}) => {
  const guardian = await seed.createGuardian();

  await phone.launchApp({
    ...guardian,
    tokens: { ...guardian.tokens, accessToken: 'expired' },
  });

  await expect(page.getByText(EMPTY_HOME_PROMPT)).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page, phone, seed }) => {
  const guardian = await seed.createGuardian();
  await guardian.api.post('/auth/sign-out');

  await phone.launchApp(guardian);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
