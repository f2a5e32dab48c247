import type { Page } from '@playwright/test';
import moment from 'moment';

import { expect, test } from './fixtures';
import { bookSlot, createReferredFamily, getSlotChip } from './support/booking';
import { getButton, getVisibleText } from './support/locators';

async function openBookingForm(page: Page, time: string): Promise<void> {
  await getButton(page, 'Find a clinic').click();
  await getSlotChip(page, time).click();
  await getButton(page, /^Request: /).click();
}

test('Acceptance check 8: Outside Korea', async ({ page, phone, seed }) => {
  await seed.createClinic();
  const guardian = await seed.createGuardian({ region: 'other' });
  const child = await seed.createChild(guardian);
  await seed.createCompletedTest(child.id, { rightAcuity: 0.4, leftAcuity: 1 });
  await phone.launchApp(guardian);

  await getButton(page, 'Find a clinic').click();

  await expect(
    page.getByText('Booking is available in Korea only'),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('Acceptance check 9: Booking round trip', async ({
  page,
  phone,
  secondPhone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  const otherFamily = await createReferredFamily(seed, {
    email: 'other@example.com',
  });
  await secondPhone.launchApp(clinic.coordinator);
  await phone.launchApp(family.guardian);

  await openBookingForm(page, '10:00');
  await getButton(page, 'Agree and send request').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await getButton(page, 'View appointments').click();
  await expect(getVisibleText(page, 'Requested')).toBeVisible();

  await getButton(secondPhone.page, 'Confirm: Harin').click();
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();

  await secondPhone.launchApp(otherFamily.guardian);
  await getButton(secondPhone.page, 'Find a clinic').click();
  await expect(getSlotChip(secondPhone.page, '10:30')).toBeVisible();
  await expect(getSlotChip(secondPhone.page, '10:00')).toBeHidden();
});

test('Acceptance check 10: Late cancel', async ({ page, phone, seed }) => {
  const clinic = await seed.createClinic({
    slotTimes: [moment().add(20, 'hours').toDate()],
  });
  const family = await createReferredFamily(seed);
  const {
    id,
    clinic: { phone: phoneNumber },
  } = await bookSlot(family, clinic.slots[0]);
  await clinic.coordinator.api.post(`/appointments/${id}/confirm`);
  await phone.launchApp(family.guardian);

  await getButton(page, 'Appointments').click();
  await getButton(page, 'Cancel appointment').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('until 24 hours before they start');
  await expect(sheet).toContainText(phoneNumber);
  const { data } = await family.guardian.api.get(`/appointments/${id}`);
  expect(data.status).toBe('confirmed');
});

test('a request from Result takes five taps when no district is set', async ({
  page,
  phone,
  seed,
}) => {
  await seed.createClinic();
  const family = await createReferredFamily(seed, { district: null });
  await phone.launchApp(family.guardian);
  await page.getByTestId('latest-result').click();

  await getButton(page, 'Find a specialist').click();
  await page.getByText('Gangnam-gu').click();
  await getSlotChip(page, '10:00').click();
  await getButton(page, /^Request: /).click();
  await getButton(page, 'Agree and send request').click();

  await expect(page.getByText('Request sent')).toBeVisible();
  const { data } = await family.guardian.api.get('/appointments');
  expect(data.results).toMatchObject([
    { testId: family.test.id, sharePhotos: false },
  ]);
});

test('a lost race keeps the note and offers other times', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  const otherFamily = await createReferredFamily(seed, {
    email: 'other@example.com',
  });
  await phone.launchApp(family.guardian);
  await openBookingForm(page, '10:00');
  await page.getByLabel('Note for the clinic').fill('She squints.');
  await bookSlot(otherFamily, clinic.slots[0]);

  await getButton(page, 'Agree and send request').click();
  await expect(page.getByText('That time was just taken')).toBeVisible();
  await page.getByRole('dialog').getByRole('radio', { name: '14:00' }).click();
  await getButton(page, 'Agree and send request').click();

  await expect(page.getByText('Request sent')).toBeVisible();
  const { data } = await family.guardian.api.get('/appointments');
  expect(data.results).toMatchObject([
    { note: 'She squints.', slotId: clinic.slots[2].id },
  ]);
});

test('changing the time keeps the note', async ({ page, phone, seed }) => {
  await seed.createClinic();
  await phone.launchApp((await createReferredFamily(seed)).guardian);
  await openBookingForm(page, '10:00');
  await page.getByLabel('Note for the clinic').fill('She squints.');

  await getButton(page, 'Change time').click();
  await getSlotChip(page, '14:00').click();
  await getButton(page, /^Request: /).click();

  await expect(getVisibleText(page, /, 14:00$/)).toBeVisible();
  await expect(page.getByLabel('Note for the clinic')).toHaveValue(
    'She squints.',
  );
});

test('cancelling in time moves the appointment to Past', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  await bookSlot(family, clinic.slots[0]);
  await phone.launchApp(family.guardian);

  await getButton(page, 'Appointments').click();
  await getButton(page, 'Cancel appointment').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('No upcoming appointments')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test('a confirmation schedules the reminder on the guardian’s phone', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  const { id } = await bookSlot(family, clinic.slots[0]);
  await phone.launchApp(family.guardian, { notificationPermission: 'granted' });
  await getButton(page, 'Appointments').click();
  await expect(getVisibleText(page, 'Requested')).toBeVisible();

  await clinic.coordinator.api.post(`/appointments/${id}/confirm`);

  const { data } = await family.guardian.api.get('/reminders');
  const reminder = data.results.find(
    ({ kind }: { kind: string }) => kind === 'appt24h',
  );
  await expect
    .poll(async () => JSON.stringify((await phone.getState()).notifications))
    .toContain(reminder.id);
});

test('offline, saved appointments show with their actions disabled', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  const { id } = await bookSlot(family, clinic.slots[0]);
  await phone.launchApp(family.guardian);
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:appointments'] ?? ''))
    .toContain(id);

  await phone.setOffline(true);
  await phone.restartApp();
  await getButton(page, 'Appointments').click();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, clinic.name)).toBeVisible();
  await expect(getButton(page, 'Cancel appointment')).toBeDisabled();

  await clinic.coordinator.api.post(`/appointments/${id}/confirm`);
  await phone.setOffline(false);
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('slot times show in Korea time', async ({ page, phone, seed }) => {
    await seed.createClinic();
    await phone.launchApp((await createReferredFamily(seed)).guardian);

    await openBookingForm(page, '10:00');

    await expect(getVisibleText(page, /, 10:00 KST$/)).toBeVisible();
  });
});
