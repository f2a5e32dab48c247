import type { Page } from '@playwright/test';
import moment from 'moment';

import { expect, test } from './fixtures';
import type { Account } from './support/accounts';
import { API_URL } from './support/environment';
import type { Phone } from './support/phone';
import { getBirthDate } from './support/seeder';

function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name' });
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillNewChild(
  phone: Phone,
  name: string,
  birthDate = getBirthDate(6),
) {
  await clickButton(phone.page, 'Add child');
  await getNameField(phone.page).fill(name);
  await phone.page.getByRole('button', { name: /^Birth date/ }).click();
  await phone.pickDate(birthDate);
}

test.describe('with no children', () => {
  let guardian: Account;

  test.beforeEach(async ({ phone, seed }) => {
    guardian = await seed.createGuardian();
    await phone.launchApp(guardian);
  });

  test('Acceptance check 2: Add a child', async ({ page, phone }) => {
    await fillNewChild(
      phone,
      'Harin',
      moment().subtract(6, 'years').format('YYYY-MM-DD'),
    );

    await clickButton(page, 'Save');

    const card = page.getByTestId('child-card');
    await expect(card).toBeVisible();
    await expect(card).toContainText('Harin');
    await expect(card).toContainText('6 years');
    await expect(card).toContainText('No tests yet');
  });

  test('an empty form names each missing field', async ({ page }) => {
    await clickButton(page, 'Add child');

    await clickButton(page, 'Save');

    await expect(page.getByText('Enter a name.')).toBeVisible();
    await expect(page.getByText('Choose the birth date.')).toBeVisible();
  });

  test('a name of 31 characters is refused and kept', async ({
    page,
    phone,
  }) => {
    const name = 'a'.repeat(31);
    await fillNewChild(phone, name);

    await clickButton(page, 'Save');

    await expect(page.getByText('up to 30 characters')).toBeVisible();
    await expect(getNameField(page)).toHaveValue(name);
  });

  test('markup in a name is shown as text', async ({ page, phone }) => {
    await fillNewChild(phone, '<b>Ha</b> & "rin"');

    await clickButton(page, 'Save');

    await expect(page.getByTestId('child-card')).toContainText(
      '<b>Ha</b> & "rin"',
    );
  });

  test('a retry after a lost response adds the child once', async ({
    page,
    phone,
  }) => {
    await fillNewChild(phone, 'Harin');
    await page.route(
      `${API_URL}/children`,
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );

    await clickButton(page, 'Save');
    await clickButton(page, 'Try again');
    await expect(page.getByRole('heading', { name: 'Harin' })).toBeVisible();

    expect((await guardian.api.get('/children')).data.results).toHaveLength(1);
  });

  test('leaving the form asks before discarding the input', async ({
    page,
    phone,
  }) => {
    await fillNewChild(phone, 'Harin');

    await clickButton(page, 'Back');
    await clickButton(page, 'Keep editing');

    await expect(getNameField(page)).toHaveValue('Harin');
  });
});

test.describe('with a child', () => {
  test.beforeEach(async ({ page, phone, seed }) => {
    const guardian = await seed.createGuardian();
    await seed.createChild(guardian, { name: 'Harin' });
    await phone.launchApp(guardian);
    await clickButton(page, 'Edit Harin');
  });

  test('an edit shows on the card', async ({ page }) => {
    await getNameField(page).fill('Seoyeon');
    await page.getByRole('switch', { name: 'Wears glasses' }).click();

    await clickButton(page, 'Save');

    await expect(page.getByRole('heading', { name: 'Seoyeon' })).toBeVisible();
    await expect(page.getByText('6 years · glasses')).toBeVisible();
  });

  test('a confirmed deletion removes the card', async ({ page }) => {
    await clickButton(page, 'Delete child');

    await clickButton(page, 'Delete');

    await expect(page.getByText('Add your first child to begin')).toBeVisible();
  });

  test('a cancelled deletion keeps the child', async ({ page }) => {
    await clickButton(page, 'Delete child');

    await clickButton(page, 'Cancel');
    await clickButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'Harin' })).toBeVisible();
  });
});
