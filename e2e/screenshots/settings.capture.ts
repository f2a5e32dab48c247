import { getButton } from '../support/locators';
import { expect, LONG_NAMES, test } from './fixtures';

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
  await getButton(page, t('common:settings')).click();
  await captureScreen('guardian');

  await getButton(page, t('auth:signOut')).click();
  await captureScreen('sign-out-sheet');
  await getButton(page, t('common:cancel')).click();

  await phone.setOffline(true);
  await getButton(page, t('settings:region.label')).click();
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
  await getButton(page, t('common:settings')).click();
  await captureScreen('coordinator');

  await getButton(page, t('settings:licenses.title')).click();
  await captureScreen('licenses');
  await getButton(page, 'Pretendard').click();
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
  await phone.launchApp(await seed.createGuardian());
  const restoreRequests = await phone.failRequests('/districts');
  const releaseRequests = await phone.holdRequests('/districts');
  await getButton(page, t('common:settings')).click();
  await getButton(page, t('settings:district.label')).click();
  await captureScreen('districts-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('districts-error');

  await restoreRequests();
  await getButton(page, t('common:tryAgain')).click();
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
  await getButton(page, t('common:settings')).click();
  await getButton(page, t('settings:deletion.label')).click();
  await captureScreen('deletion');

  await getButton(page, t('settings:deletion.request')).click();
  await captureScreen('deletion-sheet');

  await getButton(page, t('settings:deletion.confirm')).click();
  await expect(page.getByText(t('settings:pending.deadline'))).toBeVisible();
  await captureScreen('deletion-pending');
});
