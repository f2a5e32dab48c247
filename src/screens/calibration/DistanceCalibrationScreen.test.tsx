import { act, screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/factories/child';
import { api } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  setAnalysis,
} from '../../../test/screeningHelpers';
import { endSession } from '../../shared/redux/sessionThunks';

jest.useFakeTimers();

const MEASUREMENT_DURATION_MS = 9000;

function renderCalibration() {
  return renderApp({
    children: [buildChild()],
    route: { name: 'DistanceCalibration', params: { childId: 'child-1' } },
  });
}

async function runMeasurement() {
  const { store } = await renderCalibration();
  pressButton('Start measuring');
  await advanceTime(MEASUREMENT_DURATION_MS);
  return store;
}

test('stores the measured IPD with its frame size', async () => {
  setAnalysis({ ipdPx: 27, eyeCovered: 'none' });

  const store = await runMeasurement();

  expect(screen.getByText('Distance saved')).toBeOnTheScreen();
  expect(store.getState().calibration.distanceByChildId).toMatchObject({
    'child-1': { ipdPx: 27, frameSize: { width: 1080, height: 1920 } },
  });
});

test('refuses a measurement that is far from the formula', async () => {
  setAnalysis({ distanceM: 2 });

  const store = await runMeasurement();

  expect(screen.getByText('That looks closer than 3 m')).toBeOnTheScreen();
  expect(store.getState().calibration.distanceByChildId).toEqual({});
});

test('measures nothing while a second face is in view', async () => {
  setAnalysis({ faceCount: 2 });

  await runMeasurement();

  expect(screen.getByText('One person only')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 5 measurements')).toBeOnTheScreen();
});

test('"Try again" continues after three analyzer failures', async () => {
  api.onPost(/analyze$/).reply(503);
  await runMeasurement();

  setAnalysis();
  pressButton('Try again');
  await advanceTime(MEASUREMENT_DURATION_MS);

  expect(screen.getByText('Distance saved')).toBeOnTheScreen();
});

test('explains a refused camera permission', async () => {
  const { device } = await renderCalibration();
  device.camera.getPermission.mockResolvedValue('denied');
  device.camera.requestPermission.mockResolvedValue('denied');

  pressButton('Start measuring');

  expect(
    await screen.findByText('The test needs the camera'),
  ).toBeOnTheScreen();
});

test("signing out removes the child's measurement", async () => {
  setAnalysis();
  const store = await runMeasurement();

  await act(() => store.dispatch(endSession()));

  expect(store.getState().calibration.distanceByChildId).toEqual({});
});
