import * as v from 'valibot';

import {
  countPatternSlots,
  createSlotSchema,
  maskTimeInput,
  type PatternValues,
  weeklyPatternSchema,
} from './slotForms';

/** Two slots on each of two Mondays. */
const pattern: PatternValues = {
  weekdays: [1],
  timeRanges: [{ startTime: '09:00', endTime: '10:00' }],
  durationMin: 30,
  startDate: '2098-03-10',
  endDate: '2098-03-17',
  excludedDates: [],
};

test.each([
  ['930', '09:30'],
  ['0930', '09:30'],
  ['1:30', '01:30'],
  ['143', '14:3'],
  ['14:', '14'],
  ['14:305', '14:30'],
  ['noon', ''],
])('maskTimeInput turns "%s" into "%s"', (text, expected) => {
  expect(maskTimeInput(text)).toBe(expected);
});

test.each([
  ['2098-03-10', '24:00', 'timeInvalid'],
  ['2020-03-10', '09:30', 'timeInPast'],
])('a slot on %s at %s is refused with %s', (date, time, message) => {
  const { issues } = v.safeParse(
    createSlotSchema(date),
    { time, durationMin: 30 },
    { abortPipeEarly: true },
  );

  expect(issues).toMatchObject([{ message }]);
});

test.each<[string, Partial<PatternValues>, number]>([
  ['includes the first and the last day', {}, 4],
  ['leaves out excluded dates', { excludedDates: ['2098-03-17'] }, 2],
  ['drops a slot that would end after its range', { durationMin: 40 }, 2],
])('the slot count %s', (_description, overrides, expectedCount) => {
  expect(countPatternSlots({ ...pattern, ...overrides })).toBe(expectedCount);
});

test.each<[string, Partial<PatternValues>]>([
  ['weekdayRequired', { weekdays: [] }],
  ['timeInvalid', { timeRanges: [{ startTime: '', endTime: '10:00' }] }],
  ['rangeTooShort', { timeRanges: [{ startTime: '10:00', endTime: '09:00' }] }],
  [
    'rangesOverlap',
    {
      timeRanges: [
        ...pattern.timeRanges,
        { startTime: '09:30', endTime: '11:00' },
      ],
    },
  ],
  ['endBeforeStart', { endDate: '2098-03-09' }],
  ['periodTooLong', { endDate: '2098-09-12' }],
  ['noSlots', { weekdays: [2], endDate: '2098-03-10' }],
  [
    'tooManySlots',
    {
      weekdays: [1, 2, 3, 4, 5],
      timeRanges: [{ startTime: '08:00', endTime: '20:00' }],
      durationMin: 10,
      endDate: '2098-09-11',
    },
  ],
])('a pattern is refused with %s', (message, overrides) => {
  const { issues } = v.safeParse(weeklyPatternSchema, {
    ...pattern,
    ...overrides,
  });

  expect(issues).toMatchObject([{ message }]);
});
