import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCoordinator } from '../../../../test/factories/account';
import { buildSlot } from '../../../../test/factories/booking';
import { buildPage } from '../../../../test/factories/page';
import { api, getRequestBodies } from '../../../../test/fakes/api';
import { renderApp } from '../../../../test/renderApp';

async function openSlots() {
  api.onGet('/slots').reply(
    200,
    buildPage([
      { ...buildSlot('10:00'), appointmentId: null },
      {
        ...buildSlot('11:00', { taken: true }),
        appointmentId: 'appointment-1',
      },
    ]),
  );
  await renderApp({ user: buildCoordinator(), route: { name: 'Slots' } });
  await screen.findByText('10:00 – 10:30');
}

test('only a free slot can be removed', async () => {
  await openSlots();

  expect(screen.getByLabelText('Remove the 10:00 slot')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove the 11:00 slot')).toBeNull();
});

test('removing a slot that was just booked explains the refusal', async () => {
  api.onDelete('/slots/slot-10:00').reply(409, { code: 'slot_taken' });
  await openSlots();

  fireEvent.press(screen.getByLabelText('Remove the 10:00 slot'));
  fireEvent.press(screen.getByText('Remove slot'));

  expect(
    await screen.findByText('That time was just taken.'),
  ).toBeOnTheScreen();
});

test('a new slot is sent in Korea time', async () => {
  api.onPost('/slots').reply(201, buildSlot('09:30'));
  await openSlots();
  fireEvent.press(screen.getByLabelText('Next week'));

  fireEvent.press(screen.getByText('Add slot'));
  fireEvent.changeText(screen.getByLabelText('Start time'), '930');
  fireEvent.press(screen.getByLabelText('20 min'));
  fireEvent.press(screen.getByText('Save slot'));

  await waitFor(() => expect(screen.queryByText('Save slot')).toBeNull());
  expect(getRequestBodies('post', '/slots')).toMatchObject([
    { startsAt: expect.stringMatching(/T09:30:00\+09:00$/), durationMin: 20 },
  ]);
});

test('a weekly pattern reports the slots that the server left out', async () => {
  api
    .onPost('/slots/weekly-pattern')
    .reply(201, { createdCount: 258, skippedCount: 2 });
  await openSlots();

  fireEvent.press(screen.getByText('Weekly pattern'));
  fireEvent.press(await screen.findByText('Create 260 slots'));

  expect(await screen.findByText('258 slots added')).toBeOnTheScreen();
  expect(screen.getByText(/^2 were left out/)).toBeOnTheScreen();
});

test('a weekly pattern shows an error beside its field', async () => {
  await openSlots();
  fireEvent.press(screen.getByText('Weekly pattern'));

  fireEvent.changeText(await screen.findByLabelText('From, hours 2'), '1200');
  fireEvent.press(screen.getByText('Create slots'));

  expect(
    await screen.findByText('These hours overlap others.'),
  ).toBeOnTheScreen();
});
