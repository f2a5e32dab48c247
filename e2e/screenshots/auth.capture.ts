import { receiveSignInCode } from '../support/accounts';
import { expect, test } from './fixtures';

const EMAIL = 'maximiliana.featherstonehaugh@example.com';

test('sign-in', async ({ page, phone, t, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: t('auth:sendCode') });
  await phone.launchApp();
  await captureScreen('sign-in');

  await page.getByRole('tab', { name: t('auth:createAccount') }).click();
  await captureScreen('create-account');

  await sendButton.click();
  await expect(page.getByText(t('auth:consent.required'))).toBeVisible();
  await captureScreen('create-account-invalid');

  await page.getByText(t('auth:consent.readNotice')).click();
  await captureScreen('privacy-notice');

  await page
    .getByRole('button', { name: t('common:back'), exact: true })
    .click();
  await page.getByRole('tab', { name: t('auth:signIn') }).click();
  await page.getByRole('textbox').fill(EMAIL);
  await phone.setOffline(true);
  await sendButton.click();
  await expect(page.getByText(t('errors:network_error'))).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('code entry', async ({ page, phone, t, captureScreen }) => {
  const codeField = page.getByRole('textbox', { name: t('auth:code.label') });
  await phone.launchApp();
  await page.getByRole('textbox').fill(EMAIL);
  await page.getByRole('button', { name: t('auth:sendCode') }).click();
  const code = await receiveSignInCode(EMAIL);
  await codeField.fill(code.slice(0, 4));
  await captureScreen('code');

  await codeField.fill(code === '482910' ? '482911' : '482910');
  await expect(page.getByText(t('errors:code_invalid'))).toBeVisible();
  await captureScreen('code-wrong');

  await codeField.fill(code);
  await expect(page.getByText(t('auth:code.offerAccount'))).toBeVisible();
  await captureScreen('account-not-found');
});

test('account loading', async ({ page, phone, seed, t, captureScreen }) => {
  await phone.failRequests('/me');
  const releaseRequests = await phone.holdRequests('/me');
  await phone.launchApp(await seed.createGuardian());
  await captureScreen('account-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('account-error');
});
