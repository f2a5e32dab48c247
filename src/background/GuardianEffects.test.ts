import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../test/factories/account';
import { buildChild } from '../../test/factories/child';
import { buildPage } from '../../test/factories/page';
import { buildVisionTest } from '../../test/factories/visionTest';
import { api, getRequestBodies } from '../../test/fakes/api';
import { renderApp } from '../../test/renderApp';
import { baseApi } from '../services/api/baseApi';

test('opens the child of a tapped test reminder', async () => {
  const { device } = await renderApp({
    children: [buildChild(), buildChild({ id: 'child-2', name: 'Doyun' })],
  });

  act(() =>
    device.pushGateway.emitTap({ childId: 'child-2', appointmentId: null }),
  );

  expect(await screen.findByText('Doyun’s history')).toBeOnTheScreen();
});

test('opens Appointments for a tapped appointment reminder', async () => {
  const { device } = await renderApp({ children: [buildChild()] });

  act(() =>
    device.pushGateway.emitTap({
      childId: 'child-1',
      appointmentId: 'appointment-1',
    }),
  );

  expect(
    await screen.findByRole('tab', { name: 'Upcoming' }),
  ).toBeOnTheScreen();
});

test('gives the account the device’s time zone', async () => {
  api.onPatch('/me').reply(200, buildUser());

  await renderApp({ user: buildUser({ timeZone: 'America/Toronto' }) });

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me')).toContainEqual({
      timeZone: 'Asia/Seoul',
    }),
  );
});

test('loads the tests of each tested child without opening History', async () => {
  const latestCompletedTest = buildVisionTest();
  api
    .onGet('/children/child-1/tests')
    .reply(200, buildPage([latestCompletedTest]));

  const { store } = await renderApp({
    children: [
      buildChild({ latestCompletedTest }),
      buildChild({ id: 'child-2' }),
    ],
  });

  await waitFor(() =>
    expect(store.getState().cache.testsByChildId).toEqual({
      'child-1': [latestCompletedTest],
    }),
  );
});

test('reloads the tests after the birth date was corrected on another phone', async () => {
  const latestCompletedTest = buildVisionTest();
  const child = buildChild({ latestCompletedTest });
  api
    .onGet('/children/child-1/tests')
    .reply(200, buildPage([latestCompletedTest]));
  const { store } = await renderApp({ children: [child] });
  const getCachedTests = () => store.getState().cache.testsByChildId['child-1'];
  await waitFor(() => expect(getCachedTests()).toHaveLength(1));
  const rescoredTest = buildVisionTest({ ageYears: 4 });
  api.onGet('/children/child-1/tests').reply(200, buildPage([rescoredTest]));
  api
    .onGet('/children')
    .reply(200, buildPage([{ ...child, birthDate: '2022-01-01' }]));

  act(() => {
    store.dispatch(baseApi.util.invalidateTags(['Child']));
  });

  await waitFor(() => expect(getCachedTests()).toEqual([rescoredTest]));
});
