import { readFile } from 'node:fs/promises';

import { expect } from './fixtures';
import { test } from './support/screeningFixtures';

const NORMAL = { rightAcuity: 0.9, leftAcuity: 0.9 };
const REFER = { rightAcuity: 0.4, leftAcuity: 1 };

test('Acceptance check 7: Drop warning', async ({
  page,
  phone,
  seed,
  guardian,
  child,
  flow,
}) => {
  await seed.createCompletedTest(child.id, { ...NORMAL, daysAgo: 180 });
  await phone.launchApp(guardian);

  await flow.startTest(child.name);
  await flow.testBothEyes(0.6, 0.9);
  await flow.getButton('Done').click();

  const dropWarning = /Right eye dropped 3 levels.*From 0\.9 on .+ to 0\.6/;
  await expect(page.getByTestId('child-card')).toContainText(dropWarning);

  await flow.getButton('History for Harin').click();
  await expect(page.getByTestId('test-row')).toHaveCount(2);
  await expect(
    page.getByTestId('test-warnings').filter({ visible: true }),
  ).toContainText(dropWarning);
});

test('shows Home, History and Result after an offline cold start', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  await seed.createCompletedTest(child.id, {
    rightAcuity: 0.7,
    leftAcuity: 0.8,
    daysAgo: 180,
  });
  const latestTest = await seed.createCompletedTest(child.id, NORMAL);
  await phone.launchApp(guardian);
  // History is never opened online, so only the background load can store the earlier test.
  await expect
    .poll(() =>
      page.evaluate(
        () => JSON.parse(localStorage['persist:cache'] ?? '{}').testsByChildId,
      ),
    )
    .toContain(latestTest.id);

  await phone.setOffline(true);
  await phone.restartApp();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByTestId('child-card')).toContainText('0.9');
  await page.getByRole('button', { name: 'History for Harin' }).click();
  await expect(
    page.getByRole('img', { name: /Chart of 2 tests/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: /Right\s0\.7 · Left\s0\.8/ }).click();
  await expect(page.getByTestId('acuity-R')).toHaveText('0.7');
  await expect(page.getByTestId('acuity-L')).toHaveText('0.8');
});

test('does not compare a test with glasses to one without', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  await seed.createCompletedTest(child.id, {
    ...NORMAL,
    withGlasses: true,
    daysAgo: 30,
  });
  await seed.createCompletedTest(child.id, {
    rightAcuity: 0.7,
    leftAcuity: 0.7,
  });
  await phone.launchApp(guardian);

  await page.getByRole('button', { name: 'History for Harin' }).click();

  await expect(page.getByTestId('test-row')).toHaveText([/Right\s0\.7/]);
  await expect(page.getByTestId('test-warnings')).toHaveCount(0);
  await page.getByRole('tab', { name: 'With glasses' }).click();
  await expect(page.getByTestId('test-row')).toHaveText([/Right\s0\.9/]);
});

for (const [language, label] of [
  ['en', 'English'],
  ['ko', '한국어'],
]) {
  test(`shares the PDF report in ${language}`, async ({
    page,
    phone,
    seed,
    guardian,
    child,
  }) => {
    const { id } = await seed.createCompletedTest(child.id, REFER);
    await phone.launchApp(guardian);
    await page.getByTestId('latest-result').click();
    await page.getByRole('button', { name: 'Share report' }).click();
    await page.getByRole('tab', { name: label }).click();

    const [response, download] = await Promise.all([
      page.waitForResponse(`**/tests/${id}/report?language=${language}`),
      page.waitForEvent('download'),
      page.getByRole('button', { name: 'Share PDF' }).click(),
    ]);

    expect(response.status()).toBe(200);
    expect(download.suggestedFilename()).toMatch(
      new RegExp(`^chorong-report-[\\d-]+-${language}\\.pdf$`),
    );
    expect(await readFile(await download.path(), 'latin1')).toMatch(
      /^%PDF-[^]+%%EOF\s*$/,
    );
  });
}

test('schedules reminders once permission is given after the first result', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  const { nextDueDate } = await seed.createCompletedTest(child.id, NORMAL);
  await phone.launchApp(guardian);
  await page.getByTestId('latest-result').click();
  await expect(page.getByRole('button', { name: 'Remind me' })).toBeVisible();
  expect((await phone.getState()).notificationPermission).toBe('undetermined');

  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await phone.getState()).notifications)
    .toMatchObject([
      { title: 'Harin’s vision test is due in a week' },
      {
        title: 'Harin’s vision test is due today',
        sendAt: `${nextDueDate}T01:00:00Z`,
      },
    ]);
});

test('opens the child from a notification that launches the app', async ({
  page,
  phone,
  guardian,
  child,
}) => {
  await phone.launchApp(guardian, {
    pendingTap: { childId: child.id, appointmentId: null },
  });

  await expect(
    page.getByRole('heading', { name: 'Harin’s history' }),
  ).toBeVisible();
});
