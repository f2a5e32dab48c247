import moment from 'moment';

import {
  bookSlot,
  createReferredFamily,
  getSlotChip,
} from '../support/booking';
import { getButton, getVisibleText } from '../support/locators';
import { getSeoulTime } from '../support/seeder';
import { expect, LONG_NAMES, test } from './fixtures';

const SLOT_TIMES = [2, 3, 4].flatMap(dayCount =>
  ['09:30', '10:00', '11:30', '14:00', '15:30', '16:00'].map(time =>
    getSeoulTime(dayCount, time),
  ),
);

const PEDIATRIC_CLINICS = [
  {
    names: { en: 'Example Clear Eye Clinic', ko: '예시 맑은눈안과' },
    district: '11410',
  },
  {
    names: { en: 'Example Spring Eye Clinic', ko: '예시 새봄안과' },
    district: '11560',
  },
  {
    names: { en: 'Example Star Eye Clinic', ko: '예시 별빛안과' },
    district: '11380',
  },
];

test('Hospital List before it can list clinics', async ({
  page,
  phone,
  seed,
  t,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian({ region: 'other' });
  await seed.createChild(guardian);
  await phone.launchApp(guardian);
  await getButton(page, t('children:home.findClinic')).click();
  await captureScreen('clinics-korea-only');

  await guardian.api.patch('/me', { region: 'KR' });
  await phone.launchApp(guardian);
  await getButton(page, t('children:home.findClinic')).click();
  await expect(
    page.getByText(t('settings:district.title'), { exact: true }),
  ).toBeVisible();
  await getButton(page, t('common:back')).click();
  await captureScreen('clinics-no-district');

  await guardian.api.patch('/me', { district: '11440' });
  await phone.launchApp(guardian);
  const restoreRequests = await phone.failRequests('/clinics*');
  const releaseRequests = await phone.holdRequests('/clinics*');
  await getButton(page, t('children:home.findClinic')).click();
  await captureScreen('clinics-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('clinics-error');

  await restoreRequests();
  await getButton(page, t('common:tryAgain')).click();
  await expect(page.getByText(t('booking:clinics.emptyTitle'))).toBeVisible();
  await captureScreen('clinics-empty');
});

test('Hospital List from a result', async ({
  page,
  phone,
  seed,
  t,
  language,
  captureScreen,
}) => {
  for (const [index, { names, ...clinic }] of PEDIATRIC_CLINICS.entries()) {
    await seed.createClinic({
      ...clinic,
      name: names[language],
      coordinatorEmail: `coordinator${index}@example.com`,
      slotTimes: SLOT_TIMES.slice(index * 4),
    });
  }
  await phone.launchApp((await createReferredFamily(seed)).guardian);
  await page.getByTestId('latest-result').click();
  await getButton(page, t('result:findSpecialist')).click();
  await getSlotChip(page, '10:00').click();
  await captureScreen('clinics-for-result');

  await phone.setOffline(true);
  await captureScreen('clinics-offline');
});

test('Booking a time', async ({
  page,
  phone,
  seed,
  t,
  language,
  captureScreen,
}) => {
  const soonTime = moment()
    .add(20, 'hours')
    .startOf('hour')
    .add(45, 'minutes')
    .toDate();
  const clinic = await seed.createClinic({
    name: '예시 맑은눈안과',
    slotTimes: [soonTime, ...SLOT_TIMES.slice(6)],
  });
  await seed.createClinic({
    name: '예시 새봄연합어린이안과의원 서대문점',
    district: '11410',
    specialties: ['strabismus', 'amblyopia', 'myopiaControl'],
    coordinatorEmail: 'second@example.com',
  });
  await seed.createClinic({
    name: '예시 한빛안과',
    district: '11170',
    pediatric: false,
    coordinatorEmail: 'third@example.com',
    slotTimes: [],
  });
  const family = await createReferredFamily(seed);
  await seed.createChild(family.guardian, { name: LONG_NAMES[language] });
  await phone.launchApp(family.guardian);

  await getButton(page, t('children:home.findClinic')).click();
  await page.getByRole('radio').first().click();
  await captureScreen('clinics');

  await getButton(
    page,
    t('booking:clinics.allTimesAt', { name: clinic.name }),
  ).click();
  await expect(getVisibleText(page, '16:00').first()).toBeVisible();
  await page.getByRole('radio').first().click();
  await captureScreen('times');

  await getButton(
    page,
    moment(soonTime).utcOffset('+09:00').format('HH:mm'),
  ).click();
  await page.getByLabel(t('booking:form.note')).waitFor();
  await captureScreen('form');

  await page.getByLabel(t('booking:form.phone')).fill('12');
  await getButton(page, t('booking:form.submit')).click();
  await captureScreen('form-invalid');

  await page.getByLabel(t('booking:form.phone')).fill('010-1234-5678');
  await bookSlot(
    await createReferredFamily(seed, { email: 'other@example.com' }),
    clinic.slots[0],
  );
  await getButton(page, t('booking:form.submit')).click();
  await expect(page.getByText(t('booking:form.takenTitle'))).toBeVisible();
  await captureScreen('form-slot-taken');

  await getSlotChip(page, '14:00').click();
  await getButton(page, t('booking:form.submit')).click();
  await expect(
    page.getByText(t('booking:success.requested.title')),
  ).toBeVisible();
  await captureScreen('success');
});

test('Appointments', async ({
  page,
  phone,
  seed,
  t,
  language,
  captureScreen,
}) => {
  const clinic = await seed.createClinic({
    name: '예시 맑은눈안과',
    slotTimes: [
      moment().add(5, 'hours').startOf('hour').toDate(),
      ...SLOT_TIMES,
    ],
  });
  const family = await createReferredFamily(seed, {
    name: LONG_NAMES[language],
  });
  const { api } = clinic.coordinator;
  const restoreRequests = await phone.failRequests('/appointments*');
  const releaseRequests = await phone.holdRequests('/appointments*');
  await phone.launchApp(family.guardian);
  await getButton(page, t('children:home.appointments')).click();
  await captureScreen('appointments-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('appointments-error');

  await restoreRequests();
  await getButton(page, t('common:tryAgain')).click();
  await expect(
    page.getByText(t('booking:appointments.empty.upcoming.title')),
  ).toBeVisible();
  await captureScreen('appointments-empty');

  const ids: string[] = [];
  for (const slot of clinic.slots.slice(0, 5)) {
    ids.push((await bookSlot(family, slot)).id);
  }
  await api.post(`/appointments/${ids[0]}/confirm`);
  await api.post(`/appointments/${ids[1]}/decline`, {
    reason: t('coordinator:decline.presets.doctorAway'),
  });
  await api.post(`/appointments/${ids[2]}/propose`, {
    slotId: clinic.slots[1].id,
  });
  await family.guardian.api.post(`/appointments/${ids[4]}/cancel`);
  await expect(
    getVisibleText(page, t('booking:status.confirmed')),
  ).toBeVisible();
  await captureScreen('appointments');

  await getButton(page, t('booking:appointments.cancel')).click();
  await expect(page.getByText(t('booking:blockedSheet.title'))).toBeVisible();
  await captureScreen('cancel-blocked');
  await page.keyboard.press('Escape');

  await getButton(page, `${t('booking:appointments.reject')}:`).click();
  await captureScreen('reject-sheet');
  await page.keyboard.press('Escape');

  const cancelButton = page.getByRole('button', {
    name: new RegExp(`${t('booking:appointments.cancel')}:.*11:30`),
  });
  // The list renders only the cards near the viewport.
  await expect(async () => {
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 400);
    await cancelButton.click({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText(t('booking:cancelSheet.title'))).toBeVisible();
  await captureScreen('cancel-sheet');
  await page.keyboard.press('Escape');

  await phone.setOffline(true);
  await captureScreen('appointments-offline');
  await phone.setOffline(false);

  await page.getByRole('tab', { name: t('booking:appointments.past') }).click();
  await expect(
    getVisibleText(page, t('booking:status.cancelled')),
  ).toBeVisible();
  await captureScreen('appointments-past');
});
