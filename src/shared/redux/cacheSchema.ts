import * as v from 'valibot';

// `persistValidated` fails to compile when these schemas no longer produce the generated API types.

const instant = v.pipe(v.string(), v.isoTimestamp());
const acuity = v.pipe(v.number(), v.minValue(0.05), v.maxValue(1));
const levelResults = v.array(
  v.object({ level: acuity, correctCount: v.number() }),
);

const userSchema = v.object({
  id: v.string(),
  email: v.string(),
  role: v.picklist(['guardian', 'coordinator']),
  region: v.picklist(['KR', 'other']),
  district: v.nullable(
    v.object({
      code: v.string(),
      provinceKo: v.string(),
      provinceEn: v.string(),
      nameKo: v.string(),
      nameEn: v.string(),
    }),
  ),
  language: v.picklist(['en', 'ko']),
  timeZone: v.string(),
  pushToken: v.nullable(v.string()),
  clinicId: v.nullable(v.string()),
  clinic: v.nullable(v.object({ id: v.string(), name: v.string() })),
  deletionStatus: v.nullable(v.picklist(['pending', 'done'])),
  createdAt: instant,
});

const completedTestSchema = v.object({
  id: v.string(),
  childId: v.string(),
  status: v.literal('completed'),
  startedAt: instant,
  finishedAt: instant,
  withGlasses: v.boolean(),
  ageYears: v.number(),
  rightAcuity: acuity,
  leftAcuity: acuity,
  outcome: v.picklist(['normal', 'recheck', 'refer']),
  outcomeReasons: v.array(
    v.picklist([
      'rightEyeLow',
      'leftEyeLow',
      'gap',
      'rightEyeBorderline',
      'leftEyeBorderline',
    ]),
  ),
  warnings: v.array(v.picklist(['drop', 'gap'])),
  warning: v.picklist(['none', 'drop', 'gap']),
  droppedEyes: v.array(v.picklist(['R', 'L'])),
  previousTest: v.nullable(
    v.object({ finishedAt: instant, rightAcuity: acuity, leftAcuity: acuity }),
  ),
  referralThreshold: acuity,
  minDistanceM: v.nullable(v.number()),
  maxDistanceM: v.nullable(v.number()),
  rightLevels: levelResults,
  leftLevels: levelResults,
  symptoms: v.array(
    v.picklist(['eyeTurn', 'whitePupil', 'squinting', 'headTilt']),
  ),
  distanceMethod: v.picklist(['formula', 'calibrated']),
  screenMethod: v.picklist(['device', 'calibrated']),
  nextDueDate: v.nullable(v.pipe(v.string(), v.isoDate())),
});

const childSchema = v.object({
  id: v.string(),
  guardianId: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  birthDate: v.pipe(v.string(), v.isoDate()),
  sex: v.nullable(v.picklist(['female', 'male'])),
  wearsGlasses: v.boolean(),
  cycleMonths: v.picklist([3, 6, 12]),
  nextDueDate: v.pipe(v.string(), v.isoDate()),
  latestCompletedTest: v.nullable(completedTestSchema),
  createdAt: instant,
});

const reminderSchema = v.object({
  id: v.string(),
  childId: v.string(),
  kind: v.picklist(['due7d', 'due0d', 'appt24h']),
  sendAt: instant,
  sent: v.boolean(),
  appointmentId: v.nullable(v.string()),
});

export const cacheSchema = v.object({
  user: userSchema,
  children: v.nullable(v.array(childSchema)),
  testsByChildId: v.record(v.string(), v.array(completedTestSchema)),
  reminders: v.nullable(v.array(reminderSchema)),
});
