import { expect, LONG_NAMES, test } from './fixtures';

test('Home without children', async ({
  page,
  phone,
  seed,
  t,
  captureScreen,
}) => {
  const restoreRequests = await phone.failRequests('/children');
  const releaseRequests = await phone.holdRequests('/children');
  await phone.launchApp(await seed.createGuardian());
  await expect(
    page.getByRole('button', { name: t('common:settings') }),
  ).toBeVisible();
  await captureScreen('home-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('home-error');

  await restoreRequests();
  await page.getByRole('button', { name: t('common:tryAgain') }).click();
  await expect(page.getByText(t('children:home.emptyTitle'))).toBeVisible();
  await captureScreen('home-empty');
});

test('Home with children', async ({
  page,
  phone,
  seed,
  language,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian();
  const olderChild = await seed.createChild(guardian, { ageYears: 7 });
  await seed.createCompletedTest(olderChild.id, {
    rightAcuity: 0.9,
    leftAcuity: 0.9,
    daysAgo: 185,
  });
  await seed.createCompletedTest(olderChild.id, {
    rightAcuity: 0.6,
    leftAcuity: 0.9,
    daysAgo: 4,
  });
  const youngerChild = await seed.createChild(guardian, {
    name: language === 'ko' ? '도윤' : 'Doyun',
    ageYears: 4,
  });
  await seed.createCompletedTest(youngerChild.id, {
    rightAcuity: 0.5,
    leftAcuity: 0.6,
    daysAgo: 2,
  });
  await seed.createChild(guardian, {
    name: LONG_NAMES[language],
    wearsGlasses: true,
  });
  await phone.launchApp(guardian);
  await expect(page.getByTestId('child-card')).toHaveCount(3);
  await captureScreen('home');

  await phone.setOffline(true);
  await captureScreen('home-offline');
});

test('adding a child', async ({ page, phone, seed, t, captureScreen }) => {
  await phone.launchApp(await seed.createGuardian());
  await page.getByRole('button', { name: t('children:addChild') }).click();
  await captureScreen('form-empty');

  await page.getByRole('textbox').fill('a'.repeat(31));
  await page.getByRole('button', { name: t('common:save') }).click();
  await expect(
    page.getByText(t('children:fieldErrors.nameTooLong')),
  ).toBeVisible();
  await captureScreen('form-invalid');

  await page
    .getByRole('button', { name: t('common:back'), exact: true })
    .click();
  await captureScreen('form-discard-sheet');
});

test('editing a child', async ({
  page,
  phone,
  seed,
  language,
  t,
  captureScreen,
}) => {
  const name = LONG_NAMES[language];
  const guardian = await seed.createGuardian();
  await seed.createChild(guardian, { name, sex: 'female', wearsGlasses: true });
  await phone.launchApp(guardian);
  await page
    .getByRole('button', { name: t('children:card.editChild', { name }) })
    .click();
  await captureScreen('form-edit');

  await phone.setOffline(true);
  await page.getByRole('button', { name: t('common:save') }).click();
  await expect(page.getByText(t('errors:network_error'))).toBeVisible();
  await captureScreen('form-offline');

  await page.getByRole('button', { name: t('children:form.delete') }).click();
  await captureScreen('form-delete-sheet');
});
