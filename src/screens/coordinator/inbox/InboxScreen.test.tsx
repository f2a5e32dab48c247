import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCoordinator } from '../../../../test/factories/account';
import {
  buildAppointment,
  buildSlot,
} from '../../../../test/factories/booking';
import { buildPage } from '../../../../test/factories/page';
import { api, getRequestBodies } from '../../../../test/fakes/api';
import { renderApp } from '../../../../test/renderApp';

const DECLINE_LABEL = 'Decline and tell the guardian';

async function openInbox() {
  api
    .onGet('/appointments')
    .reply(({ params }) => [
      200,
      buildPage(params.search === '' ? [buildAppointment()] : []),
    ]);
  const app = await renderApp({ user: buildCoordinator() });
  await screen.findByText('Harin, 6');
  return app;
}

test('shows the clinic’s statistics', async () => {
  api
    .onGet('/coordinator/statistics')
    .reply(200, { toAnswerCount: 4, todayCount: 7, openSlotCount: 23 });
  await openInbox();

  await waitFor(() =>
    expect(screen.getByTestId('openSlotCount')).toHaveTextContent('23'),
  );
});

test('a confirmed request loses its buttons before the list is refetched', async () => {
  api.onPost('/appointments/appointment-1/confirm').reply(
    200,
    buildAppointment({
      status: 'confirmed',
      updatedAt: '2098-03-02T01:00:00Z',
    }),
  );
  await openInbox();

  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('confirming a cancelled request says that it has changed', async () => {
  api
    .onPost('/appointments/appointment-1/confirm')
    .reply(409, { code: 'invalid_transition' });
  await openInbox();

  fireEvent.press(screen.getByText('Confirm'));

  expect(
    await screen.findByText('This appointment has already changed.'),
  ).toBeOnTheScreen();
});

test('declining needs a reason', async () => {
  await openInbox();

  fireEvent.press(screen.getByText('Decline'));
  fireEvent.press(screen.getByText(DECLINE_LABEL));

  expect(
    await screen.findByText('Choose or write a reason.'),
  ).toBeOnTheScreen();
});

test('declining sends the chosen reason', async () => {
  const url = '/appointments/appointment-1/decline';
  api.onPost(url).reply(200, buildAppointment({ status: 'declined' }));
  await openInbox();

  fireEvent.press(screen.getByText('Decline'));
  fireEvent.press(screen.getByText('The doctor is away'));
  fireEvent.press(screen.getByText(DECLINE_LABEL));

  await screen.findByText('Declined Harin’s appointment.');
  expect(getRequestBodies('post', url)).toEqual([
    { reason: 'The doctor is away' },
  ]);
});

test('a dismissed decline sheet keeps the typed reason', async () => {
  await openInbox();
  fireEvent.press(screen.getByText('Decline'));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Closed for repairs');

  fireEvent.press(screen.getByText('Cancel'));
  fireEvent.press(screen.getByText('Decline'));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Closed for repairs',
  );
});

test('proposing a slot that was just taken keeps the other times on screen', async () => {
  api
    .onGet('/clinics/clinic-1/slots')
    .replyOnce(200, buildPage([buildSlot('14:00'), buildSlot('15:00')]));
  api
    .onGet('/clinics/clinic-1/slots')
    .reply(200, buildPage([buildSlot('15:00')]));
  api
    .onPost('/appointments/appointment-1/propose')
    .reply(409, { code: 'slot_taken' });
  await openInbox();

  fireEvent.press(screen.getByText('Propose time'));
  fireEvent.press(await screen.findByText('14:00'));
  fireEvent.press(screen.getByText('Propose 10 Mar 14:00'));

  expect(
    await screen.findByText('That time was just taken.'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('14:00')).toBeNull());
  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('a search without matches names the search', async () => {
  await openInbox();

  fireEvent.changeText(
    screen.getByLabelText('Search name, phone or note'),
    'Doyun',
  );

  expect(await screen.findByText('Nothing matches “Doyun”')).toBeOnTheScreen();
});

test('answers are disabled while offline', async () => {
  const { device } = await openInbox();

  act(() => device.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
});

test('requests are not saved on the coordinator’s phone', async () => {
  const { device, persistor } = await openInbox();

  await act(() => persistor.flush());

  expect(await device.storage.getItem('persist:appointments')).not.toContain(
    'appointment-1',
  );
});
