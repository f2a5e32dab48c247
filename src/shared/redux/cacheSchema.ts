import { z } from 'zod';

// `persistValidated` fails to compile when these schemas no longer produce the generated API types.

const instant = z.iso.datetime({ offset: true });
const acuity = z.number().min(0.05).max(1);
const levelResults = z.array(
  z.object({ level: acuity, correctCount: z.number() }),
);

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['guardian', 'coordinator']),
  region: z.enum(['KR', 'other']),
  district: z
    .object({
      code: z.string(),
      provinceKo: z.string(),
      provinceEn: z.string(),
      nameKo: z.string(),
      nameEn: z.string(),
    })
    .nullable(),
  language: z.enum(['en', 'ko']),
  timeZone: z.string(),
  pushToken: z.string().nullable(),
  clinic: z.object({ id: z.string(), name: z.string() }).nullable(),
  deletionStatus: z.enum(['pending', 'done']).nullable(),
  createdAt: instant,
});

const completedTestSchema = z.object({
  id: z.string(),
  childId: z.string(),
  status: z.literal('completed'),
  startedAt: instant,
  finishedAt: instant,
  withGlasses: z.boolean(),
  ageYears: z.number(),
  rightAcuity: acuity,
  leftAcuity: acuity,
  outcome: z.enum(['normal', 'recheck', 'refer']),
  outcomeReasons: z.array(
    z.enum([
      'rightEyeLow',
      'leftEyeLow',
      'gap',
      'rightEyeBorderline',
      'leftEyeBorderline',
    ]),
  ),
  warnings: z.array(z.enum(['drop', 'gap'])),
  warning: z.enum(['none', 'drop', 'gap']),
  droppedEyes: z.array(z.enum(['R', 'L'])),
  previousTest: z
    .object({ finishedAt: instant, rightAcuity: acuity, leftAcuity: acuity })
    .nullable(),
  referralThreshold: acuity,
  minDistanceM: z.number().nullable(),
  maxDistanceM: z.number().nullable(),
  rightLevels: levelResults,
  leftLevels: levelResults,
  symptoms: z.array(z.enum(['eyeTurn', 'whitePupil', 'squinting', 'headTilt'])),
  distanceMethod: z.enum(['formula', 'calibrated']),
  screenMethod: z.enum(['device', 'calibrated']),
  nextDueDate: z.iso.date().nullable(),
});

const childSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  birthDate: z.iso.date(),
  sex: z.enum(['female', 'male']).nullable(),
  wearsGlasses: z.boolean(),
  cycleMonths: z.literal([3, 6, 12]),
  nextDueDate: z.iso.date(),
  latestCompletedTest: completedTestSchema.nullable(),
  createdAt: instant,
});

const reminderSchema = z.object({
  id: z.string(),
  childId: z.string(),
  kind: z.enum(['due7d', 'due0d', 'appt24h']),
  sendAt: instant,
  appointmentId: z.string().nullable(),
});

export const cacheSchema = z.object({
  user: userSchema,
  children: z.array(childSchema).nullable(),
  testsByChildId: z.record(z.string(), z.array(completedTestSchema)),
  reminders: z.array(reminderSchema).nullable(),
});
