import moment from 'moment';

import type { Reminder } from '../../src/services/api/remindersApi';

/** A due0d reminder, 30 days from now. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    childId: 'child-1',
    kind: 'due0d',
    sendAt: moment().add(30, 'days').toISOString(),
    sent: false,
    appointmentId: null,
    ...overrides,
  };
}
