import notifee, { EventType } from '@notifee/react-native';

import { listenForTaps } from './notificationTaps';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { PRESS: 1, DELIVERED: 3 },
  default: {
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const notification = {
  id: 'reminder-1',
  data: { childId: 'child-1', sendAt: '2027-03-01T01:00:00Z' },
};
const expectedTarget = { childId: 'child-1', appointmentId: null };

const listener = jest.fn();
let subscribeToTaps;

async function emitEvent(registration, overrides = {}) {
  const [handleEvent] = notifee[registration].mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification },
    ...overrides,
  });
}

async function subscribe() {
  const unsubscribe = subscribeToTaps(listener);
  await jest.runAllTimersAsync();
  return unsubscribe;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  subscribeToTaps = listenForTaps({ recordError: jest.fn() });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a tap from %s',
  async registration => {
    await subscribe();

    await emitEvent(registration);

    expect(listener.mock.calls).toEqual([[expectedTarget]]);
  },
);

test('reports the tap that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  await subscribe();

  expect(listener.mock.calls).toEqual([[expectedTarget]]);
});

test('delivers a tap that arrived before the subscription', async () => {
  await emitEvent('onBackgroundEvent');

  await subscribe();

  expect(listener.mock.calls).toEqual([[expectedTarget]]);
});

test('reports a launch tap once although it arrives twice', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await subscribe();

  await emitEvent('onForegroundEvent');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['a delivery', { type: 3 }],
  ['a notification without a target', { detail: { notification: {} } }],
])('ignores %s', async (_, overrides) => {
  await subscribe();

  await emitEvent('onForegroundEvent', overrides);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = await subscribe();

  unsubscribe();
  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
