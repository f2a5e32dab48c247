import moment from 'moment';
import * as v from 'valibot';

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

const timeSchema = v.pipe(
  v.string(),
  v.regex(TIME_PATTERN, 'timeInvalid' satisfies CoordinatorErrorKey),
);

/** `date` is the slot's day in Asia/Seoul, as YYYY-MM-DD. */
export function createSlotSchema(date: string) {
  return v.object({
    time: v.pipe(
      timeSchema,
      v.check(
        time => moment().isBefore(buildClinicInstant(date, time)),
        'timeInPast' satisfies CoordinatorErrorKey,
      ),
    ),
    durationMin: v.number(),
  });
}

const patternFieldsSchema = v.object({
  weekdays: v.pipe(
    v.array(v.number()),
    v.nonEmpty('weekdayRequired' satisfies CoordinatorErrorKey),
  ),
  timeRanges: v.array(v.object({ startTime: timeSchema, endTime: timeSchema })),
  durationMin: v.number(),
  startDate: v.string(),
  endDate: v.string(),
  excludedDates: v.array(v.string()),
});

export type PatternValues = v.InferOutput<typeof patternFieldsSchema>;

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

/** The issue path that the form maps to the field at `keys`. */
function buildIssuePath(...keys: (string | number)[]) {
  return keys.map(key => ({ key })) as [v.IssuePathItem, ...v.IssuePathItem[]];
}

export const weeklyPatternSchema = v.pipe(
  patternFieldsSchema,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.issues) {
      return;
    }
    const pattern = dataset.value;
    const rangeErrors = pattern.timeRanges.map((_range, index) =>
      findRangeError(pattern, index),
    );
    rangeErrors.forEach((message, index) => {
      if (message) {
        addIssue({
          message,
          path: buildIssuePath('timeRanges', index, 'endTime'),
        });
      }
    });
    // The slot count means nothing while the hours are invalid.
    const message = !rangeErrors.some(Boolean) && findPeriodError(pattern);
    if (message) {
      addIssue({ message, path: buildIssuePath('endDate') });
    }
  }),
);
