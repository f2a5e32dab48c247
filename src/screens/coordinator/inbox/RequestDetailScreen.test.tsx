import { act, screen } from '@testing-library/react-native';

import { buildCoordinator } from '../../../../test/factories/account';
import { buildAppointment } from '../../../../test/factories/booking';
import { buildPage } from '../../../../test/factories/page';
import { buildVisionTest } from '../../../../test/factories/visionTest';
import { api } from '../../../../test/fakes/api';
import { FakeWebSocket } from '../../../../test/fakes/webSocket';
import { renderApp } from '../../../../test/renderApp';
import type { Appointment } from '../../../services/api/appointmentsApi';

const URL = '/appointments/appointment-1';

async function openDetail(overrides: Partial<Appointment> = {}) {
  api.onGet(URL).reply(200, buildAppointment(overrides));
  await renderApp({
    user: buildCoordinator(),
    route: {
      name: 'RequestDetail',
      params: { appointmentId: 'appointment-1' },
    },
  });
  await screen.findByText('parent@example.com');
}

test('shows the answers of each level', async () => {
  await openDetail();

  expect(
    screen.getByLabelText('Right eye, level 0.4: 5 of 5, passed'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Right eye, level 0.5: 2 of 5, not passed'),
  ).toBeOnTheScreen();
});

test('shows the symptoms that the guardian noticed', async () => {
  await openDetail({ test: buildVisionTest({ symptoms: ['whitePupil'] }) });

  expect(screen.getByText('A white pupil or reflection')).toBeOnTheScreen();
});

test('requests no photos that were not shared', async () => {
  await openDetail({ sharePhotos: false });

  expect(
    screen.getByText('The guardian didn’t share photos.'),
  ).toBeOnTheScreen();
  expect(api.history.get.map(({ url }) => url)).not.toContain(`${URL}/photos`);
});

test('fetches a shared photo with the bearer token', async () => {
  api
    .onGet(`${URL}/photos`)
    .reply(200, buildPage([{ id: 'photo-1', eye: 'R' }]));
  api
    .onGet(`${URL}/photos/photo-1`)
    .reply(({ headers }) =>
      headers?.Authorization === 'Bearer access-token'
        ? [200, new Uint8Array([0xff, 0xd8, 0xff]).buffer]
        : [403],
    );
  await openDetail({ sharePhotos: true });

  expect(await screen.findByLabelText('Right eye tested')).toHaveProp(
    'source',
    { uri: 'data:image/jpeg;base64,/9j/' },
  );
});

test('says why a photo cannot be loaded while storage is down', async () => {
  api
    .onGet(`${URL}/photos`)
    .reply(200, buildPage([{ id: 'photo-1', eye: 'R' }]));
  api
    .onGet(`${URL}/photos/photo-1`)
    .reply(503, { code: 'storage_unavailable' });
  await openDetail({ sharePhotos: true });

  expect(
    await screen.findByText('Photos are unavailable for a moment.'),
  ).toBeOnTheScreen();
});

test('a confirmed appointment can only be declined', async () => {
  await openDetail({ status: 'confirmed' });

  expect(screen.getByText('Decline')).toBeOnTheScreen();
  expect(screen.queryByText('Propose time')).toBeNull();
});

test('the child’s data leaves the screen when the guardian deletes it', async () => {
  await openDetail();
  api.onGet(URL).reply(404, { code: 'not_found' });

  act(() =>
    FakeWebSocket.instances[0].emitMessage({ type: 'appointment.changed' }),
  );

  await screen.findByText('This is no longer available.');
  expect(screen.queryByText('Harin')).toBeNull();
});
