import moment from 'moment';

import { expect, test } from './fixtures';
import {
  bookSlot,
  createFullInbox,
  createReferredFamily,
  getSlotChip,
  uploadPhotos,
} from './support/booking';
import { getButton, getVisibleText } from './support/locators';

test('the guardian accepts a proposed time', async ({
  page,
  phone,
  secondPhone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  await bookSlot(family, clinic.slots[0]);
  await phone.launchApp(clinic.coordinator);
  await secondPhone.launchApp(family.guardian);
  await getButton(secondPhone.page, 'Appointments').click();

  await getButton(page, 'Propose time').click();
  await getSlotChip(page, '14:00').click();
  await getButton(page, /^Propose .*14:00$/).click();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(getVisibleText(page, 'New time')).toBeVisible();

  await getButton(secondPhone.page, /^Accept: Harin, .*14:00$/).click();
  await expect(getVisibleText(secondPhone.page, 'Confirmed')).toBeVisible();
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
});

test('the guardian sees the reason for a decline', async ({
  page,
  phone,
  secondPhone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  await bookSlot(family, clinic.slots[0]);
  await phone.launchApp(clinic.coordinator);
  await secondPhone.launchApp(family.guardian);
  await getButton(secondPhone.page, 'Appointments').click();

  await getButton(page, 'Decline: Harin').click();
  await page.getByLabel('Reason').fill('Closed for repairs');
  await getButton(page, 'Decline and tell the guardian').click();

  await expect(page.getByText('No requests to answer')).toBeVisible();
  await expect(secondPhone.page.getByText('Closed for repairs')).toBeVisible();
  await getButton(secondPhone.page, 'Find another clinic').click();
  await expect(getSlotChip(secondPhone.page, '10:00')).toBeVisible();
});

test('search narrows the requests', async ({ page, phone, seed }) => {
  const clinic = await seed.createClinic();
  await bookSlot(await createReferredFamily(seed), clinic.slots[0]);
  await bookSlot(
    await createReferredFamily(seed, {
      email: 'other@example.com',
      name: 'Doyun',
    }),
    clinic.slots[1],
  );
  await phone.launchApp(clinic.coordinator);
  await expect(page.getByText('Harin, 6')).toBeVisible();

  await page.getByLabel('Search name, phone or note').fill('doy');

  await expect(page.getByText('Harin, 6')).toBeHidden();
  await expect(page.getByText('Doyun, 6')).toBeVisible();
});

test('the last of 40 requests is confirmed without losing the scroll position', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await createFullInbox(seed, 40);
  await phone.launchApp(clinic.coordinator);
  await page.getByRole('tab', { name: 'Requests' }).hover();

  const lastConfirmButton = getButton(page, /^Confirm: .*19:30$/);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastConfirmButton).toBeInViewport({ timeout: 500 });
  }).toPass();

  await lastConfirmButton.click();

  await expect(page.getByTestId('toAnswerCount')).toHaveText('39');
  await expect(getButton(page, /^Details: .*19:30$/)).toBeHidden();
  await expect(getButton(page, /^Confirm: .*19:00$/)).toBeInViewport();
});

test('the detail shows the answers, the contact and the shared photos', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic();
  const family = await createReferredFamily(seed);
  await uploadPhotos(page, family);
  await bookSlot(family, clinic.slots[0], {
    sharePhotos: true,
    contactPhone: '010-1234-5678',
  });
  await phone.launchApp(clinic.coordinator);

  await getButton(page, 'Details: Harin').click();

  await expect(page.getByText('010-1234-5678')).toBeVisible();
  await expect(
    page.getByLabel(/^Right eye, level 0.5: . of 5, not passed$/),
  ).toBeVisible();
  const photos = page.locator('img[src^="data:image/jpeg"]');
  await expect(photos).toHaveCount(2);
  await expect(photos.first()).not.toHaveJSProperty('naturalWidth', 0);
});

test('a slot is added, refuses an overlap, and is removed', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic({ slotTimes: [] });
  await phone.launchApp(clinic.coordinator);
  await getButton(page, /^Slots$/).click();
  await getButton(page, 'Next week').click();

  await getButton(page, 'Add slot').click();
  await page.getByLabel('Start time').fill('930');
  await getButton(page, 'Save slot').click();
  await expect(page.getByText('09:30 – 10:00')).toBeVisible();

  await getButton(page, 'Add slot').click();
  await page.getByLabel('Start time').fill('0945');
  await getButton(page, 'Save slot').click();
  await expect(page.getByText('That overlaps another slot.')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Remove the 09:30 slot').click();
  await getButton(page, 'Remove slot').click();
  await expect(page.getByText('No slots on this day')).toBeVisible();
});

test('a weekly pattern fills its days except those left out', async ({
  page,
  phone,
  seed,
}) => {
  const clinic = await seed.createClinic({ slotTimes: [] });
  const holiday = moment()
    .utcOffset('+09:00')
    .add(2, 'weeks')
    .isoWeekday(3)
    .format('YYYY-MM-DD');
  await phone.launchApp(clinic.coordinator);
  await getButton(page, /^Slots$/).click();
  await getButton(page, 'Weekly pattern').click();

  await getButton(page, 'Days to leave out').click();
  await phone.pickDate(holiday);
  // The default pattern has 13 slots on each of 20 weekdays.
  await getButton(page, 'Create 247 slots').click();

  await expect(page.getByText('247 slots added')).toBeVisible();
  const { data } = await clinic.coordinator.api.get(`/slots?date=${holiday}`);
  expect(data.results).toEqual([]);
});
