const mockStoredItems = new Map();
let mockLanguageCode;

jest.mock('./storage', () => ({
  storage: {
    getItem: async key => mockStoredItems.get(key) ?? null,
    setItem: async (key, value) => mockStoredItems.set(key, value),
  },
}));
jest.mock('./system', () => ({
  system: { getLocale: () => ({ languageCode: mockLanguageCode }) },
}));

const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1 };

const reminder = {
  id: 'reminder-1',
  childId: 'child-1',
  appointmentId: null,
  title: 'Vision test due',
  body: 'Harin’s test is due today.',
  sendAt: '2027-03-01T01:00:00Z',
};

/** Loads Notifee's real JavaScript, validators included, on a stand-in for its native module. */
function loadGateway(platform = 'android', status = AUTHORIZATION.denied) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    cancelNotification: jest.fn(),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    getNotificationSettings: async () => ({ authorizationStatus: status }),
    getTriggerNotificationIds: async () => ['reminder-1'],
    isChannelBlocked: jest.fn(async () => false),
    requestPermission: jest.fn(async () => ({ authorizationStatus: status })),
  };
  NativeModules.NotifeeApiModule = native;
  const { createPushGateway } = require('./pushGateway');
  return { gateway: createPushGateway({ recordError: jest.fn() }), native };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T00:00:00Z') });
  mockStoredItems.clear();
  mockLanguageCode = 'en';
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('register asks for permission and returns no token', async () => {
    const { gateway, native } = loadGateway(platform);

    expect(await gateway.register()).toBeNull();
    expect(native.requestPermission).toHaveBeenCalled();
  });

  test('schedules a reminder under its id at sendAt', async () => {
    const { gateway, native } = loadGateway(platform);

    await gateway.schedule(reminder);

    expect(native.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder-1', title: reminder.title }),
      expect.objectContaining({ timestamp: Date.parse(reminder.sendAt) }),
    );
  });

  test('stores the tap target of an appointment reminder', async () => {
    const { gateway, native } = loadGateway(platform);

    await gateway.schedule({ ...reminder, appointmentId: 'appointment-1' });

    const [{ data }] = native.createTriggerNotification.mock.lastCall;
    expect(data).toEqual({
      childId: 'child-1',
      appointmentId: 'appointment-1',
      sendAt: reminder.sendAt,
    });
  });

  test('does not schedule a past reminder', async () => {
    const { gateway, native } = loadGateway(platform);

    await gateway.schedule({ ...reminder, sendAt: '2027-01-01T00:00:00Z' });

    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });
});

test.each([
  ['android', '&lt;b>A&amp;B'],
  ['ios', '<b>A&B'],
])('markup in a name stays text on %s', async (platform, expectedBody) => {
  const { gateway, native } = loadGateway(platform);

  await gateway.schedule({ ...reminder, body: '<b>A&B' });

  const [{ body }] = native.createTriggerNotification.mock.lastCall;
  expect(body).toBe(expectedBody);
});

test.each([
  ['ko', '검사·예약 알림'],
  ['en', 'Reminders'],
  ['fr', 'Reminders'],
])('names the channel for language %s', async (languageCode, name) => {
  mockLanguageCode = languageCode;
  const { gateway, native } = loadGateway();

  await gateway.schedule(reminder);

  expect(native.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'reminders', name }),
  );
});

test('cancels by id', async () => {
  const { gateway, native } = loadGateway('ios');

  await gateway.cancel('reminder-1');

  expect(native.cancelNotification).toHaveBeenCalledWith('reminder-1');
});

test('lists the scheduled ids', async () => {
  const { gateway } = loadGateway();

  expect(await gateway.getScheduledIds()).toEqual(['reminder-1']);
});

describe('getPermission', () => {
  test.each([
    ['ios', AUTHORIZATION.notDetermined],
    ['android', AUTHORIZATION.denied],
  ])('is undetermined before a request on %s', async (platform, status) => {
    const { gateway } = loadGateway(platform, status);

    expect(await gateway.getPermission()).toBe('undetermined');
  });

  test('is denied after a refused request', async () => {
    const { gateway } = loadGateway('android', AUTHORIZATION.denied);

    await gateway.register();

    expect(await gateway.getPermission()).toBe('denied');
  });

  test('is granted when authorized', async () => {
    const { gateway } = loadGateway('android', AUTHORIZATION.authorized);

    expect(await gateway.getPermission()).toBe('granted');
  });

  test('is denied when only the channel is blocked', async () => {
    const { gateway, native } = loadGateway(
      'android',
      AUTHORIZATION.authorized,
    );
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await gateway.getPermission()).toBe('denied');
  });
});
