import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { buildUser } from '../../test/factories/account';
import { buildChild } from '../../test/factories/child';
import { buildPage } from '../../test/factories/page';
import { buildReminder } from '../../test/factories/reminder';
import { api } from '../../test/fakes/api';
import { createFakeDevice } from '../../test/fakes/device';
import { renderApp } from '../../test/renderApp';
import { setAppState } from '../../test/screeningHelpers';
import { signOut } from '../shared/redux/sessionThunks';

function serveReminders(reminders) {
  api.onGet('/reminders').reply(200, buildPage(reminders));
}

function renderSettings(options = {}) {
  return renderApp({
    children: [buildChild()],
    route: { name: 'Settings' },
    ...options,
  });
}

function waitForScheduledIds(device, expectedIds) {
  return waitFor(() =>
    expect([...device.pushGateway.scheduled.keys()]).toEqual(expectedIds),
  );
}

async function renderWithScheduledReminder() {
  serveReminders([buildReminder()]);
  const app = await renderSettings();
  await waitForScheduledIds(app.device, ['reminder-1']);
  return app;
}

test('schedules a reminder with the child’s name', async () => {
  const { device } = await renderWithScheduledReminder();

  expect(device.pushGateway.scheduled.get('reminder-1')).toMatchObject({
    childId: 'child-1',
    title: 'Harin’s vision test is due today',
  });
});

test('cancels and re-creates due7d and due0d on a cycle change', async () => {
  serveReminders([
    buildReminder({ id: 'old-7', kind: 'due7d' }),
    buildReminder({ id: 'old-0' }),
  ]);
  const { device } = await renderSettings();
  await waitForScheduledIds(device, ['old-7', 'old-0']);
  api.onPatch('/children/child-1').reply(200, buildChild({ cycleMonths: 3 }));
  serveReminders([
    buildReminder({ id: 'new-7', kind: 'due7d' }),
    buildReminder({ id: 'new-0' }),
  ]);

  fireEvent.press(screen.getByText('3 months'));

  await waitForScheduledIds(device, ['new-7', 'new-0']);
});

test('rewrites the text when the language changes', async () => {
  const { device } = await renderWithScheduledReminder();
  api.onPatch('/me').reply(200, buildUser({ language: 'ko' }));

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(screen.getByText('한국어'));

  await waitFor(() =>
    expect(device.pushGateway.scheduled.get('reminder-1').title).toBe(
      '오늘은 Harin 시력 검사 날이에요',
    ),
  );
});

test('schedules only the nearest 48', async () => {
  const reminders = Array.from({ length: 60 }, (_, index) =>
    buildReminder({
      id: `reminder-${index}`,
      sendAt: moment()
        .add(index + 1, 'days')
        .toISOString(),
    }),
  );
  serveReminders(reminders);

  const { device } = await renderSettings();

  await waitForScheduledIds(
    device,
    reminders.slice(0, 48).map(({ id }) => id),
  );
});

test.each([
  ['in the past', { sendAt: '2020-01-01T01:00:00Z' }],
  ['for a deleted child', { childId: 'child-2' }],
])('skips a reminder %s', async (_description, overrides) => {
  serveReminders([
    buildReminder({ id: 'skipped', ...overrides }),
    buildReminder(),
  ]);

  const { device } = await renderSettings();

  await waitForScheduledIds(device, ['reminder-1']);
});

test('schedules on return from the system settings where permission was given', async () => {
  const device = createFakeDevice();
  device.pushGateway.getPermission.mockResolvedValue('denied');
  serveReminders([buildReminder()]);
  await renderSettings({ device });
  await screen.findByText('Open Settings');

  setAppState('background');
  device.pushGateway.getPermission.mockResolvedValue('granted');
  setAppState('active');

  await waitForScheduledIds(device, ['reminder-1']);
});

test('cancels a reminder that the server removed while the app was in the background', async () => {
  const { device } = await renderWithScheduledReminder();

  setAppState('background');
  serveReminders([]);
  setAppState('active');

  await waitForScheduledIds(device, []);
});

test('cancels everything when reminders are switched off', async () => {
  const { device } = await renderWithScheduledReminder();

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  await waitForScheduledIds(device, []);
});

test('cancels everything on sign-out', async () => {
  const { device, store } = await renderWithScheduledReminder();

  await act(() => store.dispatch(signOut()));

  await waitForScheduledIds(device, []);
});

test('dismisses delivered reminders on sign-out', async () => {
  const { device, store } = await renderWithScheduledReminder();

  await act(() => store.dispatch(signOut()));

  expect(device.pushGateway.dismissDelivered).toHaveBeenCalledTimes(1);
});

test('keeps what is scheduled while the reminders cannot be loaded', async () => {
  const device = createFakeDevice();
  device.pushGateway.scheduled.set('reminder-1', {});
  api.onGet('/reminders').networkError();

  const { store } = await renderSettings({ device });

  await waitFor(() =>
    expect(
      store.getState().api.queries['listReminders(undefined)'].status,
    ).toBe('rejected'),
  );
  expect(device.pushGateway.calls).toEqual([]);
});

test('restores lost notifications from the cache after an offline restart', async () => {
  const { device, persistor, unmount } = await renderWithScheduledReminder();
  await act(() => persistor.flush());
  unmount();
  device.pushGateway.scheduled.clear();
  api.onGet('/reminders').networkError();

  await renderSettings({ device });

  await waitForScheduledIds(device, ['reminder-1']);
});
