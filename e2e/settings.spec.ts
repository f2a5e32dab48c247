import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import moment from 'moment';

import { expect } from './fixtures';
import { receiveMail } from './support/accounts';
import { getButton } from './support/locators';
import type { Phone } from './support/phone';
import { test } from './support/screeningFixtures';
import { signInThroughUi } from './support/signIn';

const NORMAL = { rightAcuity: 0.9, leftAcuity: 0.9 };
const NOTIFICATIONS_GRANTED = { notificationPermission: 'granted' } as const;

async function getNotificationTimes(phone: Phone): Promise<string[]> {
  return (await phone.getState()).notifications.map(({ sendAt }) => sendAt);
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** due7d and due0d, at `utcTime` on their days. */
function getDueReminderTimes(dueDate: string, utcTime: string): string[] {
  return [7, 0].map(
    dayCount =>
      `${moment(dueDate).subtract(dayCount, 'days').format('YYYY-MM-DD')}T${utcTime}:00Z`,
  );
}

test('Acceptance check 12: Deletion request', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  await seed.createCompletedTest(child.id, NORMAL);
  await phone.launchApp(guardian, NOTIFICATIONS_GRANTED);
  await expect.poll(() => getNotificationTimes(phone)).toHaveLength(2);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Request data deletion').click();
  await getButton(page, 'Request deletion').click();
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  // The filter excludes the preview's own controls handle, which has no text or icon.
  await expect(page.getByRole('button').filter({ hasText: /./ })).toHaveText([
    'Sign out',
  ]);
  await expect.poll(() => readStorage(page)).not.toContain(child.id);

  await seed.runScheduledJob('process-deletion-requests');
  await phone.restartApp();
  expect((await receiveMail(guardian.email)).subject).toMatch(/deleted/);
  await signInThroughUi(page, guardian.email);

  await expect(page.getByText('Account not found')).toBeVisible();
});

test('re-creates the reminders when the cycle changes', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  const { finishedAt } = await seed.createCompletedTest(child.id, NORMAL);
  const dueDate = moment(finishedAt).utcOffset('+09:00').add(3, 'months');
  await phone.launchApp(guardian, NOTIFICATIONS_GRANTED);
  await expect.poll(() => getNotificationTimes(phone)).toHaveLength(2);
  await getButton(page, 'Settings').click();

  await page.getByRole('radio', { name: '3 months' }).click();

  await expect(
    page.getByText(`Next test: ${dueDate.format('D MMM YYYY')}`),
  ).toBeVisible();
  await expect
    .poll(() => getNotificationTimes(phone))
    .toEqual(getDueReminderTimes(dueDate.format('YYYY-MM-DD'), '01:00'));
});

test('keeps the one-month date when the cycle changes after a Refer', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  const { finishedAt } = await seed.createCompletedTest(child.id, {
    rightAcuity: 0.4,
    leftAcuity: 1,
  });
  const dueDate = moment(finishedAt).utcOffset('+09:00').add(1, 'month');
  await phone.launchApp(guardian);
  await getButton(page, 'Settings').click();

  const response = page.waitForResponse(`**/children/${child.id}`);
  await page.getByRole('radio', { name: '12 months' }).click();

  expect(await (await response).json()).toMatchObject({
    cycleMonths: 12,
    nextDueDate: dueDate.format('YYYY-MM-DD'),
  });
  await expect(
    page.getByText(`Next test: ${dueDate.format('D MMM YYYY')}`),
  ).toBeVisible();
});

test.describe('on a phone in Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('moves the reminders to 10:00 there', async ({
    phone,
    seed,
    guardian,
    child,
  }) => {
    const { nextDueDate } = await seed.createCompletedTest(child.id, NORMAL);

    await phone.launchApp(guardian, NOTIFICATIONS_GRANTED);

    await expect
      .poll(() => getNotificationTimes(phone))
      .toEqual(getDueReminderTimes(nextDueDate!, '20:00'));
  });
});

test('leaves nothing of the first account to a second one', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  await seed.createCompletedTest(child.id, NORMAL);
  const secondGuardian = await seed.createGuardian({
    email: 'second@example.com',
  });
  await phone.launchApp(guardian, NOTIFICATIONS_GRANTED);
  await expect.poll(() => getNotificationTimes(phone)).toHaveLength(2);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await signInThroughUi(page, secondGuardian.email);

  await expect(page.getByText('Add your first child to begin')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(child.id);
  expect(await readStorage(page)).not.toContain(guardian.email);
});

test('saves a district that is found by its initial consonants', async ({
  page,
  phone,
  guardian,
}) => {
  await phone.launchApp(guardian);
  await getButton(page, 'Settings').click();
  await getButton(page, 'District').click();

  await page.getByRole('textbox', { name: 'Search districts' }).fill('ㅎㅇㄷ');
  await page.getByRole('radio', { name: 'Haeundae-gu' }).click();

  await expect(
    page.getByRole('button', { name: 'Haeundae-gu, Busan' }),
  ).toBeVisible();
  expect((await guardian.api.get('/me')).data.district.code).toBe('26350');
});

test('keeps the chosen language after an offline cold start', async ({
  page,
  phone,
  guardian,
}) => {
  await phone.launchApp(guardian);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await expect.poll(() => readStorage(page)).toMatch(/language\W+ko/);

  await phone.setOffline(true);
  await phone.restartApp();

  await expect(page.getByText('아이를 추가하고 시작해 보세요')).toBeVisible();
});

test('exports the account’s data', async ({
  page,
  phone,
  seed,
  guardian,
  child,
}) => {
  await seed.createCompletedTest(child.id, NORMAL);
  await phone.launchApp(guardian);
  await getButton(page, 'Settings').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save a copy of your data').click(),
  ]);

  expect(
    JSON.parse(await readFile(await download.path(), 'utf8')),
  ).toMatchObject({
    user: { email: guardian.email },
    children: [{ name: 'Harin' }],
    tests: [NORMAL],
  });
});
