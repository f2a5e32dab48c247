import moment from 'moment';
import { z } from 'zod';

import { addDays, buildClinicInstant } from '../../../locales/clinicTime';
import type { CoordinatorErrorKey } from '../fieldErrors';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
export const MAX_DAYS_AHEAD = 365;
export const MAX_TIME_RANGE_COUNT = 6;
export const DEFAULT_DURATION_MIN = 30;
const MAX_PATTERN_DAY_COUNT = 186;
const MAX_PATTERN_SLOT_COUNT = 5000;

/** Turns keypad input into HH:mm as it is typed: "930" and "0930" both give "09:30". */
export function maskTimeInput(text: string): string {
  const digits = text
    .replace(/^(\d):/, '0$1')
    .replace(/\D/g, '')
    .replace(/^[3-9]/, '0$&')
    .slice(0, 4);
  return digits.length > 2
    ? `${digits.slice(0, 2)}:${digits.slice(2)}`
    : digits;
}

function getMinuteOfDay(time: string): number {
  return moment.duration(time).asMinutes();
}

const timeSchema = z.string().regex(TIME_PATTERN, {
  error: 'timeInvalid' satisfies CoordinatorErrorKey,
  abort: true,
});

/** `date` is the slot's day in Asia/Seoul, as YYYY-MM-DD. */
export function createSlotSchema(date: string) {
  return z.object({
    time: timeSchema.refine(
      time => moment().isBefore(buildClinicInstant(date, time)),
      'timeInPast' satisfies CoordinatorErrorKey,
    ),
    durationMin: z.number(),
  });
}

const patternFieldsSchema = z.object({
  weekdays: z
    .array(z.number())
    .min(1, 'weekdayRequired' satisfies CoordinatorErrorKey),
  timeRanges: z.array(z.object({ startTime: timeSchema, endTime: timeSchema })),
  durationMin: z.number(),
  startDate: z.string(),
  endDate: z.string(),
  excludedDates: z.array(z.string()),
});

export type PatternValues = z.infer<typeof patternFieldsSchema>;

function countDays({ startDate, endDate }: PatternValues): number {
  return moment(endDate).diff(startDate, 'days') + 1;
}

/** Includes the slots that the server will skip as past or overlapping. */
export function countPatternSlots(pattern: PatternValues): number {
  const { weekdays, timeRanges, durationMin, startDate, excludedDates } =
    pattern;
  const openDates = Array.from({ length: countDays(pattern) }, (_, index) =>
    addDays(startDate, index),
  ).filter(
    date =>
      weekdays.includes(moment(date).isoWeekday()) &&
      !excludedDates.includes(date),
  );
  const dailySlotCount = timeRanges
    .map(
      ({ startTime, endTime }) =>
        getMinuteOfDay(endTime) - getMinuteOfDay(startTime),
    )
    .reduce((total, minutes) => total + Math.floor(minutes / durationMin), 0);
  return openDates.length * dailySlotCount;
}

function findRangeError(
  { timeRanges, durationMin }: PatternValues,
  index: number,
): CoordinatorErrorKey | undefined {
  const { startTime, endTime } = timeRanges[index];
  if (getMinuteOfDay(endTime) - getMinuteOfDay(startTime) < durationMin) {
    return 'rangeTooShort';
  }
  const overlapsEarlierRange = timeRanges
    .slice(0, index)
    .some(other => startTime < other.endTime && other.startTime < endTime);
  return overlapsEarlierRange ? 'rangesOverlap' : undefined;
}

function findPeriodError(
  pattern: PatternValues,
): CoordinatorErrorKey | undefined {
  const dayCount = countDays(pattern);
  if (dayCount < 1) {
    return 'endBeforeStart';
  }
  if (dayCount > MAX_PATTERN_DAY_COUNT) {
    return 'periodTooLong';
  }
  const slotCount = countPatternSlots(pattern);
  if (slotCount > MAX_PATTERN_SLOT_COUNT) {
    return 'tooManySlots';
  }
  return slotCount === 0 ? 'noSlots' : undefined;
}

export const weeklyPatternSchema = patternFieldsSchema.superRefine(
  (pattern, context) => {
    pattern.timeRanges.forEach((_range, index) => {
      const message = findRangeError(pattern, index);
      if (message) {
        context.addIssue({
          code: 'custom',
          message,
          path: ['timeRanges', index, 'endTime'],
        });
      }
    });
    // The slot count means nothing while the weekdays or hours are invalid.
    const message = context.issues.length === 0 && findPeriodError(pattern);
    if (message) {
      context.addIssue({ code: 'custom', message, path: ['endDate'] });
    }
  },
);
