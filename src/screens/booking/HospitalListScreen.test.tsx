import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { buildUser } from '../../../test/factories/account';
import { buildClinic } from '../../../test/factories/booking';
import { buildChild } from '../../../test/factories/child';
import { buildPage } from '../../../test/factories/page';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';

function openFromResult(outcome: 'refer' | 'recheck') {
  return renderApp({
    children: [
      buildChild({ latestCompletedTest: buildVisionTest({ outcome }) }),
    ],
    route: { name: 'HospitalList', params: { testId: 'test-1' } },
  });
}

function replyByPediatricFilter() {
  api
    .onGet('/clinics')
    .reply(({ params }) => [
      200,
      buildPage([buildClinic({ name: `pediatric=${params.pediatric}` })]),
    ]);
}

test('outside Korea, explains that booking is unavailable', async () => {
  await renderApp({
    user: buildUser({ region: 'other' }),
    route: { name: 'HospitalList' },
  });

  expect(
    screen.getByText('Booking is available in Korea only'),
  ).toBeOnTheScreen();
});

test('opens the district picker when no district is set', async () => {
  await renderApp({
    user: buildUser({ district: null }),
    route: { name: 'HospitalList' },
  });

  expect(await screen.findByText('Your district')).toBeOnTheScreen();
});

test('a Refer result lists pediatric clinics', async () => {
  replyByPediatricFilter();
  await openFromResult('refer');

  expect(await screen.findByText('pediatric=true')).toBeOnTheScreen();
});

test('a Recheck result lists all clinics', async () => {
  replyByPediatricFilter();
  await openFromResult('recheck');

  expect(await screen.findByText('pediatric=undefined')).toBeOnTheScreen();
});

test('a Refer result without pediatric clinics offers the others', async () => {
  api
    .onGet('/clinics')
    .reply(({ params }) => [
      200,
      buildPage(params.pediatric ? [] : [buildClinic()]),
    ]);
  await openFromResult('refer');

  fireEvent.press(await screen.findByText('Show other eye clinics'));

  expect(await screen.findByText('Example Eye Clinic')).toBeOnTheScreen();
});

test('a clinic without free slots can be called', async () => {
  api.onGet('/clinics').reply(200, buildPage([buildClinic({ nextSlots: [] })]));
  const { device } = await openFromResult('refer');

  fireEvent.press(await screen.findByText('Call 02-000-0000'));

  expect(device.system.dialPhoneNumber).toHaveBeenCalledWith('02-000-0000');
});

test('a device without a dialler shows the number', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  api.onGet('/clinics').reply(200, buildPage([buildClinic({ nextSlots: [] })]));
  const { device } = await openFromResult('refer');
  device.system.dialPhoneNumber.mockRejectedValue(new Error('No handler'));

  fireEvent.press(await screen.findByText('Call 02-000-0000'));

  await waitFor(() =>
    expect(alert).toHaveBeenCalledWith(
      'This device can’t make calls',
      'Dial 02-000-0000 on a phone.',
    ),
  );
});

test('offers no slots while no child has a result', async () => {
  api.onGet('/clinics').reply(200, buildPage([buildClinic()]));
  await renderApp({
    children: [buildChild()],
    route: { name: 'HospitalList' },
  });

  expect(await screen.findByText('Call 02-000-0000')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  api.onGet('/clinics').reply(({ params: { page } }) => [
    200,
    {
      results: [buildClinic({ id: `clinic-${page}`, name: `Page ${page}` })],
      next: page === 1 ? '/clinics?page=2' : null,
    },
  ]);
  await openFromResult('refer');

  expect(await screen.findByText('Page 2')).toBeOnTheScreen();
  expect(screen.getByText('Page 1')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  api.onGet('/clinics').networkErrorOnce();
  api.onGet('/clinics').reply(200, buildPage([buildClinic()]));
  await openFromResult('refer');

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Example Eye Clinic')).toBeOnTheScreen();
});
