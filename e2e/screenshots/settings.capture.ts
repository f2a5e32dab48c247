import type { Page } from '@playwright/test';

import { expect, LONG_NAMES, test } from './fixtures';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('Settings for a guardian', async ({
  page,
  phone,
  seed,
  language,
  t,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian);
  await seed.createCompletedTest(child.id, { rightAcuity: 0.4, leftAcuity: 1 });
  await seed.createChild(guardian, { name: LONG_NAMES[language] });
  await phone.launchApp(guardian, { notificationPermission: 'denied' });
  await pressButton(page, t('common:settings'));
  await captureScreen('guardian');

  await pressButton(page, t('auth:signOut'));
  await captureScreen('sign-out-sheet');
  await pressButton(page, t('common:cancel'));

  await phone.setOffline(true);
  await pressButton(page, t('settings:region.label'));
  await page.getByRole('radio', { name: t('settings:region.other') }).click();
  await expect(page.getByText(t('errors:network_error'))).toBeVisible();
  await captureScreen('region-sheet-offline');
});

test('Settings for a coordinator, and the licences', async ({
  page,
  phone,
  seed,
  t,
  captureScreen,
}) => {
  const { coordinator } = await seed.createClinic();
  await phone.launchApp(coordinator);
  await pressButton(page, t('common:settings'));
  await captureScreen('coordinator');

  await pressButton(page, t('settings:licenses.title'));
  await captureScreen('licenses');
  await pressButton(page, 'Pretendard');
  await captureScreen('license-sheet');
});

test('the district picker', async ({
  page,
  phone,
  seed,
  language,
  t,
  captureScreen,
}) => {
  await phone.launchApp(await seed.createGuardian({ district: '11140' }));
  const restoreRequests = await phone.failRequests('/districts');
  const releaseRequests = await phone.holdRequests('/districts');
  await pressButton(page, t('common:settings'));
  await pressButton(page, t('settings:district.label'));
  await captureScreen('districts-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('districts-error');

  await restoreRequests();
  await pressButton(page, t('common:tryAgain'));
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen('districts');

  await page
    .getByRole('textbox')
    .fill(language === 'ko' ? '경기 수ㅇ' : 'gyeonggi suw');
  await captureScreen('districts-search');

  await page.getByRole('textbox').fill('Atlantis');
  await captureScreen('districts-empty');
});

test('deletion', async ({ page, phone, seed, t, captureScreen }) => {
  await phone.launchApp(await seed.createGuardian());
  await pressButton(page, t('common:settings'));
  await pressButton(page, t('settings:deletion.label'));
  await captureScreen('deletion');

  await pressButton(page, t('settings:deletion.request'));
  await captureScreen('deletion-sheet');

  await pressButton(page, t('settings:deletion.confirm'));
  await expect(page.getByText(t('settings:pending.deadline'))).toBeVisible();
  await captureScreen('deletion-pending');
});
