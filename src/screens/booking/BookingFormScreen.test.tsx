import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import {
  buildAppointment,
  buildClinic,
  buildSlot,
} from '../../../test/factories/booking';
import { buildChild } from '../../../test/factories/child';
import { buildPage } from '../../../test/factories/page';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api, getRequestBodies } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';

const SUBMIT_LABEL = 'Agree and send request';
const NOTE_LABEL = 'Note for the clinic (optional)';

async function openForm({
  testId = 'test-1',
  startsAt = buildSlot('10:00').startsAt,
} = {}) {
  api.onGet('/clinics/clinic-1').reply(200, buildClinic());
  const app = await renderApp({
    children: [
      buildChild({ latestCompletedTest: buildVisionTest() }),
      buildChild({
        id: 'child-2',
        name: 'Doyun',
        latestCompletedTest: buildVisionTest({
          id: 'test-2',
          childId: 'child-2',
        }),
      }),
      buildChild({ id: 'child-3', name: 'Jiho' }),
    ],
    route: {
      name: 'BookingForm',
      params: { clinicId: 'clinic-1', slotId: 'slot-10:00', startsAt, testId },
    },
  });
  await screen.findByText(SUBMIT_LABEL);
  return app;
}

async function submitSuccessfully(buttonLabel = SUBMIT_LABEL) {
  api
    .onPost('/appointments')
    .reply(({ data }) => [201, buildAppointment({ id: JSON.parse(data).id })]);
  fireEvent.press(screen.getByText(buttonLabel));
  await screen.findByText('Request sent');
  return getRequestBodies('post', '/appointments');
}

test('shares no photos unless the guardian chooses to', async () => {
  await openForm();

  expect(await submitSuccessfully()).toMatchObject([{ sharePhotos: false }]);
});

test('shares photos when the switch is on', async () => {
  await openForm();

  fireEvent(
    screen.getByLabelText('Share eye-check photos'),
    'valueChange',
    true,
  );

  expect(await submitSuccessfully()).toMatchObject([{ sharePhotos: true }]);
});

test('attaches the result it was started from, not the latest', async () => {
  api
    .onGet('/tests/older-test')
    .reply(200, buildVisionTest({ id: 'older-test', rightAcuity: 0.3 }));
  await openForm({ testId: 'older-test' });
  await screen.findByText('0.3');

  expect(await submitSuccessfully()).toMatchObject([
    { childId: 'child-1', testId: 'older-test' },
  ]);
});

test('choosing another child attaches that child’s latest result', async () => {
  await openForm();

  fireEvent.press(screen.getByRole('radio', { name: /Doyun/ }));

  expect(await submitSuccessfully()).toMatchObject([
    { childId: 'child-2', testId: 'test-2' },
  ]);
});

test('a child without a result cannot be chosen', async () => {
  await openForm();

  expect(screen.getByRole('radio', { name: /Jiho/ })).toBeDisabled();
});

test('refuses a note of 201 characters', async () => {
  await openForm();

  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'a'.repeat(201));
  fireEvent.press(screen.getByText(SUBMIT_LABEL));

  expect(
    await screen.findAllByText('Keep the note to 200 characters or fewer.'),
  ).toHaveLength(2);
  expect(api.history.post).toHaveLength(0);
});

test('counts an emoji as one character', async () => {
  await openForm();

  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), '👀'.repeat(200));

  expect(await submitSuccessfully()).toMatchObject([
    { note: '👀'.repeat(200) },
  ]);
});

test('warns about a slot less than 24 hours away', async () => {
  await openForm({ startsAt: moment().add(20, 'hours').toISOString() });

  expect(screen.getByText('Less than 24 hours away')).toBeOnTheScreen();
});

test('a lost race keeps the note and books another slot', async () => {
  api.onPost('/appointments').replyOnce(409, { code: 'slot_taken' });
  api
    .onGet('/clinics/clinic-1/slots')
    .reply(200, buildPage([buildSlot('14:00')]));
  await openForm();
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'She squints.');

  fireEvent.press(screen.getByText(SUBMIT_LABEL));
  fireEvent.press(
    await screen.findByRole('radio', { name: 'Mon 10 Mar 14:00' }),
  );

  const [, secondRequest] = await submitSuccessfully();
  expect(secondRequest).toMatchObject({
    slotId: 'slot-14:00',
    note: 'She squints.',
  });
});

test('a retry after a timeout repeats the appointment id', async () => {
  api.onPost('/appointments').timeoutOnce();
  await openForm();

  fireEvent.press(screen.getByText(SUBMIT_LABEL));
  await screen.findByText('Try again');

  const [firstRequest, retry] = await submitSuccessfully('Try again');
  expect(retry).toEqual(firstRequest);
});

test('does not offer to discard a request that is being sent', async () => {
  api.onPost('/appointments').reply(() => new Promise(() => {}));
  await openForm();
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'She squints.');
  fireEvent.press(screen.getByText(SUBMIT_LABEL));
  await waitFor(() => expect(api.history.post).toHaveLength(1));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByText('Discard what you entered?')).toBeNull();
});

test('cannot be sent while offline', async () => {
  const { device } = await openForm();

  act(() => device.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});
