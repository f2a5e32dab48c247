import type { Page } from '@playwright/test';

import { expect, LONG_NAMES, test } from './fixtures';

const RESULTS = {
  normal: { rightAcuity: 0.9, leftAcuity: 1 },
  recheck: { rightAcuity: 0.6, leftAcuity: 0.7 },
  refer: { rightAcuity: 0.4, leftAcuity: 1 },
  gap: { rightAcuity: 1, leftAcuity: 0.7 },
};

function openLatestResult(page: Page): Promise<void> {
  return page.getByTestId('latest-result').click();
}

for (const [name, acuities] of Object.entries(RESULTS)) {
  test(`Result: ${name}`, async ({ page, phone, seed, captureScreen }) => {
    const guardian = await seed.createGuardian();
    const child = await seed.createChild(guardian);
    await seed.createCompletedTest(child.id, acuities);
    await phone.launchApp(guardian);
    await openLatestResult(page);
    await captureScreen(`result-${name}`);
  });
}

test('Result with symptoms', async ({ page, phone, seed, captureScreen }) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian);
  await seed.createCompletedTest(child.id, {
    ...RESULTS.normal,
    symptoms: ['whitePupil', 'squinting'],
  });
  await phone.launchApp(guardian);
  await page.getByTestId('latest-result').waitFor();
  await captureScreen('home-symptoms');
  await openLatestResult(page);
  await captureScreen('result-symptoms');
});

test('Result abroad, its report and the simulation', async ({
  page,
  phone,
  seed,
  language,
  t,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian({ region: 'other' });
  const child = await seed.createChild(guardian, {
    name: LONG_NAMES[language],
  });
  await seed.createCompletedTest(child.id, {
    rightAcuity: 0.05,
    leftAcuity: 0.5,
  });
  await phone.launchApp(guardian);
  await openLatestResult(page);
  await captureScreen('result-abroad');

  await page
    .getByRole('button', { name: t('result:simulation.title') })
    .click();
  await captureScreen('simulation');
  await page.getByRole('tab', { name: t('result:simulation.clear') }).click();
  await captureScreen('simulation-clear');
  await page
    .getByRole('button', { name: t('common:back'), exact: true })
    .click();

  await page.getByRole('button', { name: t('result:report.title') }).click();
  await captureScreen('report-sheet');
  await phone.setOffline(true);
  await captureScreen('report-sheet-offline');
});

test('History with a drop', async ({ page, phone, seed, t, captureScreen }) => {
  const guardian = await seed.createGuardian();
  const { id, name } = await seed.createChild(guardian);
  for (const [daysAgo, rightAcuity, leftAcuity] of [
    [550, 0.7, 0.8],
    [365, 0.8, 0.8],
    [185, 0.9, 1],
    [0, 0.6, 0.9],
  ]) {
    await seed.createCompletedTest(id, { daysAgo, rightAcuity, leftAcuity });
  }
  const restoreRequests = await phone.failRequests('/children/*/tests');
  const releaseRequests = await phone.holdRequests('/children/*/tests');
  await phone.launchApp(guardian);
  await page
    .getByRole('button', { name: t('children:card.historyOf', { name }) })
    .click();
  await captureScreen('loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('error');

  await restoreRequests();
  await page.getByRole('button', { name: t('common:tryAgain') }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await captureScreen('filled');

  await page.getByRole('tab', { name: t('history:withGlasses') }).click();
  await phone.setOffline(true);
  await captureScreen('empty-tab-offline');

  await page.getByRole('tab', { name: t('history:withoutGlasses') }).click();
  await page.getByTestId('test-row').nth(1).click();
  await captureScreen('result-earlier-offline');
});

for (const testCount of [0, 1, 200]) {
  test(`History with ${testCount} tests`, async ({
    page,
    phone,
    seed,
    language,
    t,
    captureScreen,
  }) => {
    const guardian = await seed.createGuardian();
    const child = await seed.createChild(guardian, {
      name: LONG_NAMES[language],
      ageYears: 9,
    });
    for (let index = 0; index < testCount; index++) {
      await seed.createCompletedTest(child.id, {
        daysAgo: (testCount - index - 1) * 10,
        rightAcuity:
          Math.round(7 + 2 * Math.sin(index / 25) + 0.6 * Math.sin(index)) / 10,
        leftAcuity: Math.round(7 + index / 80 + 0.5 * Math.sin(index / 3)) / 10,
      });
    }
    await phone.launchApp(guardian, {
      pendingTap: { childId: child.id, appointmentId: null },
    });
    await expect(
      testCount === 0
        ? page.getByText(t('history:empty.message'))
        : page.getByRole('tablist'),
    ).toBeVisible();
    await captureScreen(`${testCount}-tests`);
  });
}
