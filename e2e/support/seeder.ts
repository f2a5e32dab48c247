import moment from 'moment';

import type { Language } from '../../src/locales/language';
import type { Child, Schemas, VisionTest } from '../../src/services/api/types';
import { type Account, anonymousApi, signInThroughApi } from './accounts';

export const TIME_ZONE = 'Asia/Seoul';
const MAPO_DISTRICT_CODE = '11440';

interface GuardianOptions {
  email?: string;
  region?: 'KR' | 'other';
  /** A district code, Mapo-gu by default in Korea. */
  district?: string | null;
}

interface ChildOptions extends Partial<Schemas['ChildCreateRequest']> {
  ageYears?: number;
}

interface CompletedTestOptions {
  rightAcuity: number;
  leftAcuity: number;
  withGlasses?: boolean;
  symptoms?: Schemas['Symptom'][];
  /** Create a child's tests oldest first, since warnings compare with the previous one. */
  daysAgo?: number;
}

interface ClinicOptions {
  name?: string;
  district?: string;
  pediatric?: boolean;
  specialties?: Schemas['Specialty'][];
  coordinatorEmail?: string;
  /** Start times of free 30-minute slots. */
  slotTimes?: Date[];
}

/** Returns a time in Seoul, `dayCount` days from today. `time` is HH:mm. */
export function getSeoulTime(dayCount: number, time: string): Date {
  const date = moment()
    .utcOffset('+09:00')
    .add(dayCount, 'days')
    .format('YYYY-MM-DD');
  return new Date(`${date}T${time}+09:00`);
}

export function getBirthDate(ageYears: number): string {
  return moment().subtract({ years: ageYears, months: 2 }).format('YYYY-MM-DD');
}

/** Creates data through the app's API, and through the /e2e routes where the app has none. */
export class Seeder {
  constructor(private readonly language: Language) {}

  async createGuardian({
    email = 'parent@example.com',
    region = 'KR',
    district = region === 'KR' ? MAPO_DISTRICT_CODE : null,
  }: GuardianOptions = {}): Promise<Account> {
    const guardian = await signInThroughApi(email, {
      region,
      language: this.language,
      timeZone: TIME_ZONE,
    });
    await guardian.api.patch('/me', { district });
    return guardian;
  }

  async createChild(
    guardian: Account,
    { ageYears = 6, ...fields }: ChildOptions = {},
  ): Promise<Child> {
    const { data } = await guardian.api.post('/children', {
      name: this.language === 'ko' ? '하린' : 'Harin',
      birthDate: getBirthDate(ageYears),
      wearsGlasses: false,
      ...fields,
    });
    return data;
  }

  async createCompletedTest(
    childId: string,
    options: CompletedTestOptions,
  ): Promise<VisionTest> {
    return (await anonymousApi.post('/e2e/tests', { childId, ...options }))
      .data;
  }

  async createClinic({
    name = '초롱예시안과',
    district = MAPO_DISTRICT_CODE,
    pediatric = true,
    specialties = ['general', 'amblyopia'],
    coordinatorEmail = 'coordinator@example.com',
    slotTimes = ['10:00', '10:30', '14:00'].map(time => getSeoulTime(3, time)),
  }: ClinicOptions = {}) {
    const { data } = await anonymousApi.post<{ id: string }>('/e2e/clinics', {
      name,
      district,
      pediatric,
      specialties,
      coordinatorEmail,
      language: this.language,
    });
    const coordinator = await signInThroughApi(coordinatorEmail);
    const slots: Schemas['Slot'][] = [];
    for (const startsAt of slotTimes) {
      slots.push(
        (await coordinator.api.post('/slots', { startsAt, durationMin: 30 }))
          .data,
      );
    }
    return { id: data.id, name, coordinator, slots };
  }

  /** Runs an entry of CELERY_BEAT_SCHEDULE, such as `process-deletion-requests`, to completion. */
  async runScheduledJob(name: string): Promise<void> {
    await anonymousApi.post(`/e2e/jobs/${name}`);
  }
}
