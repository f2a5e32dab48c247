import { act, screen, waitFor } from '@testing-library/react-native';

import { createRestoredStore } from '../../../test/createRestoredStore';
import { buildUser } from '../../../test/factories/account';
import { buildAppointment } from '../../../test/factories/booking';
import { buildPage } from '../../../test/factories/page';
import { api } from '../../../test/fakes/api';
import { createFakeDevice } from '../../../test/fakes/device';
import { FakeWebSocket } from '../../../test/fakes/webSocket';
import { renderApp } from '../../../test/renderApp';
import { endSession } from '../../shared/redux/sessionThunks';
import { connectLiveEvents } from './liveEvents';

async function waitForSocket(index: number) {
  await waitFor(() => expect(FakeWebSocket.instances[index]).toBeDefined());
  return FakeWebSocket.instances[index];
}

async function openSocket(index: number) {
  const socket = await waitForSocket(index);
  socket.emitOpen();
  await waitFor(() => expect(socket.send).toHaveBeenCalled());
  return socket;
}

test('authenticates in the first message, not in the URL', async () => {
  await renderApp();

  const socket = await openSocket(0);

  expect(socket.url).toBe('wss://api.test/events');
  expect(socket.send).toHaveBeenCalledWith(
    '{"type":"authenticate","accessToken":"access-token"}',
  );
});

test.each([
  ['ready', socket => socket.emitMessage({ type: 'ready' })],
  [
    'appointment.changed',
    socket => socket.emitMessage({ type: 'appointment.changed' }),
  ],
  ['close code 1011', socket => socket.emitClose(1011)],
])('refetches appointments on %s', async (_name, emitEvent) => {
  let status = 'requested';
  api
    .onGet('/appointments')
    .reply(() => [200, buildPage([buildAppointment({ status })])]);
  await renderApp({ route: { name: 'Appointments' } });
  await screen.findByText('Requested');
  const socket = await openSocket(0);
  status = 'confirmed';

  act(() => emitEvent(socket));

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

describe('the reconnection delay', () => {
  /** Opens and closes the newest socket, and returns the time until the next one is created. */
  async function measureDelayMs({ isReady }) {
    const socket = FakeWebSocket.instances.at(-1);
    socket.emitOpen();
    if (isReady) {
      socket.emitMessage({ type: 'ready' });
    }
    socket.emitClose(1006);
    const closedAt = Date.now();
    while (FakeWebSocket.instances.at(-1) === socket) {
      await jest.advanceTimersToNextTimerAsync();
    }
    return Date.now() - closedAt;
  }

  beforeEach(async () => {
    const { store } = await createRestoredStore(createFakeDevice());
    jest.useFakeTimers();
    store.dispatch(connectLiveEvents());
  });

  afterEach(() => jest.useRealTimers());

  test('doubles while each connection closes before `ready`', async () => {
    const firstDelayMs = await measureDelayMs({ isReady: false });
    await measureDelayMs({ isReady: false });

    expect(await measureDelayMs({ isReady: false })).toBe(firstDelayMs * 4);
  });

  test('resets on `ready`', async () => {
    const firstDelayMs = await measureDelayMs({ isReady: false });

    expect(await measureDelayMs({ isReady: true })).toBe(firstDelayMs);
  });
});

test('reconnects after the connection drops', async () => {
  await renderApp();

  (await openSocket(0)).emitClose(1006);

  expect((await openSocket(1)).send).toHaveBeenCalledTimes(1);
});

test('reconnects with a refreshed token after the token is refused', async () => {
  await renderApp();
  const socket = await openSocket(0);
  api.onGet('/me').replyOnce(401, { code: 'not_authenticated' });
  api.onGet('/me').reply(200, buildUser());
  api
    .onPost('/auth/refresh')
    .reply(200, { accessToken: 'new-token', refreshToken: 'refresh-token' });

  act(() => socket.emitClose(4401));

  expect((await openSocket(1)).send).toHaveBeenCalledWith(
    expect.stringContaining('new-token'),
  );
});

test('signs out when the server ends the session', async () => {
  const { store } = await renderApp();
  const socket = await openSocket(0);
  api.onGet('/me').reply(401, { code: 'not_authenticated' });
  api.onPost('/auth/refresh').reply(401, { code: 'not_authenticated' });

  act(() => socket.emitClose(4403));

  await waitFor(() =>
    expect(store.getState().session.status).toBe('signedOut'),
  );
});

test('disconnects on sign-out', async () => {
  const { store } = await renderApp();
  const socket = await openSocket(0);

  await act(() => store.dispatch(endSession()));

  expect(socket.close).toHaveBeenCalled();
});

test('connects without delay when the phone is online again', async () => {
  const { device } = await renderApp();
  await waitForSocket(0);

  act(() => device.connectivity.setOnline(false));
  act(() => device.connectivity.setOnline(true));

  expect(FakeWebSocket.instances).toHaveLength(2);
});
