import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import moment from 'moment';

import type { Appointment } from '../../src/services/api/appointmentsApi';
import type { Child, Schemas, VisionTest } from '../../src/services/api/types';
import type { Account } from './accounts';
import { API_URL } from './environment';
import { getSeoulTime, type Seeder } from './seeder';

/** The server's limit for one child. */
const MAX_OPEN_APPOINTMENT_COUNT = 5;

export interface Family {
  guardian: Account;
  child: Child;
  test: VisionTest;
}

/** Creates a guardian in Mapo-gu whose child's result is Refer, 0.4 and 1.0. */
export async function createReferredFamily(
  seed: Seeder,
  {
    email,
    district,
    ...childFields
  }: { email?: string; district?: null; name?: string } = {},
): Promise<Family> {
  const guardian = await seed.createGuardian({ email, district });
  const child = await seed.createChild(guardian, childFields);
  const test = await seed.createCompletedTest(child.id, {
    rightAcuity: 0.4,
    leftAcuity: 1,
    symptoms: ['squinting'],
  });
  return { guardian, child, test };
}

export async function bookSlot(
  { guardian, child }: Family,
  slot: Schemas['Slot'],
  fields: Partial<Schemas['BookingRequest']> = {},
): Promise<Appointment> {
  const { data } = await guardian.api.post('/appointments', {
    id: randomUUID(),
    childId: child.id,
    slotId: slot.id,
    ...fields,
  });
  return data;
}

/** Creates a clinic with `requestCount` requests, 30 minutes apart from midnight in three days. */
export async function createFullInbox(seed: Seeder, requestCount: number) {
  const slotTimes = Array.from({ length: requestCount }, (_, index) =>
    moment(getSeoulTime(3, '00:00'))
      .add(index * 30, 'minutes')
      .toDate(),
  );
  const clinic = await seed.createClinic({ slotTimes });
  for (
    let start = 0;
    start < requestCount;
    start += MAX_OPEN_APPOINTMENT_COUNT
  ) {
    const family = await createReferredFamily(seed, {
      email: `parent${start}@example.com`,
    });
    for (const slot of clinic.slots.slice(
      start,
      start + MAX_OPEN_APPOINTMENT_COUNT,
    )) {
      await bookSlot(family, slot);
    }
  }
  return clinic;
}

/** Stores one eye-check photo for each eye. `page` encodes the JPEG, so call this before `launchApp`. */
export async function uploadPhotos(
  page: Page,
  { guardian, test }: Family,
): Promise<void> {
  await page.goto(`${API_URL}/dev/face.png`);
  const jpeg = await page.locator('img').screenshot({ type: 'jpeg' });
  for (const eye of ['R', 'L']) {
    const form = new FormData();
    form.append('frame', new Blob([new Uint8Array(jpeg)]), 'frame.jpg');
    form.append('eye', eye);
    form.append('capturedAt', new Date().toISOString());
    await guardian.api.post(`/tests/${test.id}/frames`, form);
  }
}

/** The first slot chip at `time` (HH:mm). */
export function getSlotChip(page: Page, time: string): Locator {
  return page.getByRole('radio', { name: time }).first();
}
