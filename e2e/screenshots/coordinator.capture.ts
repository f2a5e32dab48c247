import {
  bookSlot,
  createReferredFamily,
  getSlotChip,
  uploadPhotos,
} from '../support/booking';
import { getButton } from '../support/locators';
import { getSeoulTime } from '../support/seeder';
import { expect, LONG_NAMES, test } from './fixtures';

const NOTES = {
  en: 'She squints when watching TV.',
  ko: 'TV를 볼 때 눈을 찡그려요.',
};

function getSlotTimes(dayCounts: number[]): Date[] {
  return dayCounts.flatMap(dayCount =>
    ['09:30', '10:00', '11:30', '14:00', '15:30'].map(time =>
      getSeoulTime(dayCount, time),
    ),
  );
}

test('Inbox without requests', async ({
  page,
  phone,
  seed,
  t,
  captureScreen,
}) => {
  const clinic = await seed.createClinic();
  const restoreRequests = await phone.failRequests('/appointments*');
  const releaseRequests = await phone.holdRequests('/appointments*');
  await phone.launchApp(clinic.coordinator);
  await expect(page.getByText(clinic.name)).toBeVisible();
  await captureScreen('inbox-loading');

  releaseRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('inbox-error');

  await restoreRequests();
  await getButton(page, t('common:tryAgain')).click();
  await expect(
    page.getByText(t('coordinator:inbox.empty.requests.title')),
  ).toBeVisible();
  await captureScreen('inbox-empty');

  await page.getByLabel(t('coordinator:inbox.search')).fill('Doyun');
  await expect(
    page.getByText(t('coordinator:inbox.noMatchMessage')),
  ).toBeVisible();
  await captureScreen('inbox-no-match');
});

test('Answering requests', async ({
  page,
  phone,
  seed,
  t,
  language,
  captureScreen,
}) => {
  const clinic = await seed.createClinic({
    name: '예시 맑은눈안과',
    slotTimes: getSlotTimes([2, 3]),
  });
  const family = await createReferredFamily(seed);
  await uploadPhotos(page, family);
  await bookSlot(family, clinic.slots[0], {
    note: NOTES[language],
    contactPhone: '010-1234-5678',
    sharePhotos: true,
  });
  await bookSlot(
    await createReferredFamily(seed, {
      email: 'other@example.com',
      name: LONG_NAMES[language],
    }),
    clinic.slots[1],
  );
  await phone.launchApp(clinic.coordinator);
  await expect(page.getByText(NOTES[language])).toBeVisible();
  await captureScreen('inbox');

  await getButton(page, `${t('coordinator:actions.decline')}:`).click();
  await getButton(page, t('coordinator:decline.confirm')).click();
  await captureScreen('decline');
  await page.keyboard.press('Escape');

  await getButton(page, family.child.name).click();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
  await captureScreen('detail');
  await page
    .getByText(t('coordinator:detail.symptoms'))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen('detail-result');

  await getButton(page, t('coordinator:actions.propose')).click();
  await getSlotChip(page, '14:00').click();
  await captureScreen('propose');
  await getButton(page, '14:00').click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await getButton(page, t('common:back')).click();

  await phone.setOffline(true);
  await captureScreen('inbox-offline');
  await phone.setOffline(false);

  await getButton(
    page,
    `${t('coordinator:actions.confirm')}: ${LONG_NAMES[language]}`,
  ).click();
  await page
    .getByRole('tab', { name: t('coordinator:inbox.filters.upcoming') })
    .click();
  await expect(page.getByText(NOTES[language])).toBeVisible();
  await captureScreen('inbox-upcoming');
});

test('Slots', async ({ page, phone, seed, t, captureScreen }) => {
  const clinic = await seed.createClinic({ slotTimes: getSlotTimes([7, 8]) });
  await bookSlot(await createReferredFamily(seed), clinic.slots[1]);
  await phone.launchApp(clinic.coordinator);
  await getButton(page, t('coordinator:slots.title')).click();
  await expect(page.getByText(t('coordinator:slots.emptyTitle'))).toBeVisible();
  await captureScreen('slots-empty');

  await getButton(page, t('coordinator:slots.nextWeek')).click();
  await page
    .getByRole('tab', {
      name: t('coordinator:slots.daySummary', { freeCount: 4, takenCount: 1 }),
    })
    .click();
  await page.getByText('09:30 – 10:00').waitFor();
  await captureScreen('slots');

  await getButton(
    page,
    t('coordinator:slots.remove', { time: '09:30' }),
  ).click();
  await captureScreen('slots-remove');
  await page.keyboard.press('Escape');

  await getButton(page, t('coordinator:slots.add')).click();
  await page.getByLabel(t('coordinator:slots.startTime')).fill('0945');
  await getButton(page, t('coordinator:slots.addConfirm')).click();
  await expect(page.getByText(t('errors:slot_overlap'))).toBeVisible();
  await captureScreen('slots-add');
  await page.keyboard.press('Escape');

  await getButton(page, t('coordinator:pattern.title')).click();
  await captureScreen('pattern');
  await getButton(
    page,
    t('coordinator:pattern.submitCount', { count: 260 }),
  ).click();
  await expect(getButton(page, t('common:done'))).toBeVisible();
  await captureScreen('pattern-created');
});
