import moment from 'moment';

import type { Child } from '../../src/services/api/types';

/** A child of 6 years with no test. */
export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: 'child-1',
    guardianId: 'user-1',
    name: 'Harin',
    birthDate: moment().subtract({ years: 6, months: 2 }).format('YYYY-MM-DD'),
    sex: null,
    wearsGlasses: false,
    cycleMonths: 6,
    nextDueDate: moment().format('YYYY-MM-DD'),
    latestCompletedTest: null,
    createdAt: '2025-01-01T00:00:00Z',
    ...overrides,
  };
}
