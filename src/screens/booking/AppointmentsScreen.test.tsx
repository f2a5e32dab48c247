import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

import { buildUser } from '../../../test/factories/account';
import { buildAppointment, buildSlot } from '../../../test/factories/booking';
import { buildPage } from '../../../test/factories/page';
import { api } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';
import type { Appointment } from '../../services/api/appointmentsApi';
import { endSession } from '../../shared/redux/sessionThunks';

const route = { name: 'Appointments' } as const;
const proposal = buildAppointment({
  status: 'proposed',
  slot: buildSlot('14:00'),
});

/** The server then becomes unreachable, so later states come from an action's response or from storage. */
async function openAppointments(appointment: Appointment) {
  api.onGet('/appointments').reply(200, buildPage([appointment]));
  const app = await renderApp({ route });
  await screen.findByText('Example Eye Clinic');
  api.onGet('/appointments').networkError();
  return app;
}

async function closeApp({
  persistor,
  unmount,
}: Awaited<ReturnType<typeof renderApp>>) {
  await act(() => persistor.flush());
  unmount();
}

test('a proposal shows the requested and the proposed time', async () => {
  await openAppointments(proposal);

  expect(screen.getByText(/^Mon 10 Mar, 10:00/)).toBeOnTheScreen();
  expect(screen.getByText(/^Mon 10 Mar, 14:00/)).toBeOnTheScreen();
});

test('accepting a proposal confirms it', async () => {
  api
    .onPost('/appointments/appointment-1/accept')
    .reply(200, buildAppointment({ status: 'confirmed' }));
  await openAppointments(proposal);

  fireEvent.press(screen.getByText('Accept'));

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('accepting an expired proposal says that it has changed', async () => {
  api
    .onPost('/appointments/appointment-1/accept')
    .reply(409, { code: 'invalid_transition' });
  await openAppointments(proposal);

  fireEvent.press(screen.getByText('Accept'));

  expect(
    await screen.findByText('This appointment has already changed.'),
  ).toBeOnTheScreen();
});

test('rejecting a proposal cancels it after a confirmation', async () => {
  api
    .onPost('/appointments/appointment-1/reject')
    .reply(200, buildAppointment({ status: 'cancelled' }));
  await openAppointments(proposal);

  fireEvent.press(screen.getByText('Reject'));
  fireEvent.press(screen.getByText('Reject and cancel'));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a cancellation 20 hours ahead is explained without a confirmation', async () => {
  const cancellationDeadline = moment().subtract(4, 'hours').toISOString();
  await openAppointments(
    buildAppointment({ status: 'confirmed', cancellationDeadline }),
  );

  fireEvent.press(screen.getByText('Cancel appointment'));

  expect(screen.getByText('Call 02-000-0000')).toBeOnTheScreen();
});

test('the server decides a cancellation just after the deadline', async () => {
  api
    .onPost('/appointments/appointment-1/cancel')
    .reply(409, { code: 'cancellation_deadline_passed' });
  const cancellationDeadline = moment().subtract(1, 'minute').toISOString();
  await openAppointments(
    buildAppointment({ status: 'confirmed', cancellationDeadline }),
  );

  fireEvent.press(screen.getByText('Cancel appointment'));
  fireEvent.press(screen.getByText('Yes, cancel it'));

  expect(await screen.findByText('Call 02-000-0000')).toBeOnTheScreen();
});

test('a proposal can be rejected after the cancellation deadline', async () => {
  const cancellationDeadline = moment().subtract(4, 'hours').toISOString();
  await openAppointments({ ...proposal, cancellationDeadline });

  fireEvent.press(screen.getByText('Reject'));

  expect(screen.getByText('Reject and cancel')).toBeOnTheScreen();
});

test('an expired request offers other clinics', async () => {
  await openAppointments(
    buildAppointment({ status: 'declined', closureReason: 'requestExpired' }),
  );

  expect(
    screen.getByText('The clinic didn’t answer in time.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Find another clinic')).toBeOnTheScreen();
});

test('actions are disabled while offline', async () => {
  const { device } = await openAppointments(proposal);

  act(() => device.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Reject/ })).toBeDisabled();
});

test('appointments show after a restart without a server', async () => {
  const app = await openAppointments(proposal);
  await closeApp(app);

  await renderApp({ route, device: app.device });

  expect(await screen.findByText('Example Eye Clinic')).toBeOnTheScreen();
});

test('past appointments show offline although their tab was never opened', async () => {
  const app = await openAppointments(buildAppointment({ status: 'completed' }));
  act(() => app.device.connectivity.setOnline(false));

  fireEvent.press(screen.getByText('Past'));

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('the note is not saved on the phone', async () => {
  const app = await openAppointments(
    buildAppointment({ note: 'She squints.' }),
  );
  await closeApp(app);

  const stored = await app.device.storage.getItem('persist:appointments');

  expect(stored).toContain('appointment-1');
  expect(stored).not.toContain('She squints.');
});

test('another account does not see the saved appointments', async () => {
  const app = await openAppointments(proposal);
  await closeApp(app);

  await renderApp({
    route,
    device: app.device,
    user: buildUser({ id: 'user-2' }),
  });

  expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
});

test('signing out removes the saved appointments', async () => {
  const app = await openAppointments(proposal);

  await act(() => app.store.dispatch(endSession()));
  await closeApp(app);

  expect(
    await app.device.storage.getItem('persist:appointments'),
  ).not.toContain('appointment-1');
});

test('saved appointments of an unknown shape are dropped', async () => {
  const app = await openAppointments(proposal);
  await closeApp(app);
  const { storage } = app.device;
  const stored = await storage.getItem('persist:appointments');
  await storage.setItem(
    'persist:appointments',
    String(stored).replace('proposed', 'unknown'),
  );

  await renderApp({ route, device: app.device });

  expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
});
