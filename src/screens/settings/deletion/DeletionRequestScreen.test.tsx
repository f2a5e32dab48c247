import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/factories/account';
import { buildChild } from '../../../../test/factories/child';
import { buildVisionTest } from '../../../../test/factories/visionTest';
import { api } from '../../../../test/fakes/api';
import { renderApp } from '../../../../test/renderApp';

const PENDING_DELETION = {
  status: 'pending',
  requestedAt: '2026-01-31T12:00:00Z',
};

async function confirmDeletion() {
  const app = await renderApp({
    children: [buildChild({ latestCompletedTest: buildVisionTest() })],
    route: { name: 'DeletionRequest' },
  });
  fireEvent.press(screen.getByText('Request deletion'));
  fireEvent.press(screen.getByText('Delete my account'));
  return app;
}

beforeEach(() => {
  api.onGet('/me/deletion').reply(200, PENDING_DELETION);
  api.onPost('/me/deletion').reply(202, PENDING_DELETION);
});

test('sends nothing before the confirmation', async () => {
  await renderApp({ route: { name: 'DeletionRequest' } });

  fireEvent.press(screen.getByText('Request deletion'));
  fireEvent.press(screen.getByText('Keep my account'));

  expect(api.history.post).toEqual([]);
});

test('shows the pending status and its deadline', async () => {
  await confirmDeletion();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await screen.findByText('2 Mar 2026')).toBeOnTheScreen();
});

test('removes the health data from the phone', async () => {
  const { device, persistor } = await confirmDeletion();
  await screen.findByText('Pending');

  await act(() => persistor.flush());

  expect([...device.storage.items.values()].join()).not.toMatch(/Harin|test-1/);
});

test('keeps the account open when the request fails', async () => {
  api.onPost('/me/deletion').timeout();

  await confirmDeletion();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('offers a pending account only sign-out', async () => {
  await renderApp({
    user: buildUser({ deletionStatus: 'pending' }),
    children: null,
  });

  await screen.findByText('Done by');

  expect(screen.getByRole('button')).toHaveTextContent('Sign out');
});

test('detects a deletion that was requested on another phone', async () => {
  await renderApp({ route: { name: 'Settings' } });
  api.onPatch('/me').reply(403, { code: 'deletion_pending' });

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(screen.getByText('한국어'));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
