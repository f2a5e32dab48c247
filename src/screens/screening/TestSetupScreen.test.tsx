import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

import { buildChild } from '../../../test/factories/child';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api, getRequestBodies } from '../../../test/fakes/api';
import { buildCapturedFrame } from '../../../test/fakes/camera';
import { createFakeDevice } from '../../../test/fakes/device';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  setAnalysis,
  setAppState,
} from '../../../test/screeningHelpers';
import { distanceCalibrated } from '../../shared/redux/calibrationSlice';

jest.useFakeTimers();

async function renderSetup({
  child = buildChild(),
  device = createFakeDevice(),
} = {}) {
  api.onPost('/tests').reply(201, buildVisionTest({ status: 'inProgress' }));
  setAnalysis();
  const app = await renderApp({
    children: [child],
    device,
    route: { name: 'TestSetup', params: { childId: 'child-1' } },
  });
  await advanceTime(250);
  return app;
}

function tickCheckbox(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

async function submitSetup() {
  [/room is bright/, /eye cover/, /Testing with/].forEach(tickCheckbox);
  pressButton('Continue');
  await advanceTime(500);
}

function buildChildAged(years, days) {
  const birthDate = moment().subtract(years, 'years').add(days, 'days');
  return buildChild({ birthDate: birthDate.format('YYYY-MM-DD') });
}

test('the guide plays its steps', async () => {
  await renderSetup();

  await advanceTime(4500);

  expect(screen.getByText('Stand your child 3 metres away')).toBeOnTheScreen();
  expect(screen.queryByText('Prop the phone upright')).toBeNull();
});

test('Continue waits for the checklist', async () => {
  await renderSetup();

  [/room is bright/, /eye cover/].forEach(tickCheckbox);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Continue creates the test and opens Distance and Eye Check', async () => {
  await renderSetup({ child: buildChild({ wearsGlasses: true }) });
  tickCheckbox(/Narrowing/);

  await submitSetup();

  expect(getRequestBodies('post', '/tests')).toEqual([
    {
      id: expect.any(String),
      childId: 'child-1',
      withGlasses: true,
      symptoms: ['squinting'],
      distanceMethod: 'formula',
      screenMethod: 'device',
    },
  ]);
  expect(screen.getByText('Testing the right eye')).toBeOnTheScreen();
});

test.each([
  [11, 'calibrated'],
  [13, 'formula'],
])(
  'a tape measurement %i months old gives the method %s',
  async (monthCount, expected) => {
    const { store } = await renderSetup();
    const calibration = {
      ipdPx: 25,
      frameSize: { width: 1080, height: 1920 },
      measuredAt: moment().subtract(monthCount, 'months').toISOString(),
    };
    act(() => {
      store.dispatch(distanceCalibrated({ childId: 'child-1', calibration }));
    });

    await submitSetup();

    expect(getRequestBodies('post', '/tests')).toMatchObject([
      { distanceMethod: expected },
    ]);
  },
);

test('a retry after a timeout repeats the id', async () => {
  await renderSetup();
  api.onPost('/tests').timeout();
  await submitSetup();

  pressButton('Try again');
  await advanceTime(500);

  const [firstRequest, secondRequest] = getRequestBodies('post', '/tests');
  expect(secondRequest).toEqual(firstRequest);
});

test('a retry does not return to the id of a test that a later request abandoned', async () => {
  await renderSetup();
  api.onPost('/tests').timeout();
  await submitSetup();

  for (const name of ['Glasses on', 'No glasses']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    pressButton('Try again');
    await advanceTime(500);
  }

  const ids = getRequestBodies('post', '/tests').map(request => request.id);
  expect(new Set(ids).size).toBe(3);
});

test('the glasses choice cannot change while the test is being created', async () => {
  await renderSetup();
  api.onPost('/tests').reply(() => new Promise(() => {}));
  await submitSetup();

  fireEvent.press(screen.getByRole('tab', { name: 'Glasses on' }));

  expect(screen.getByText('Testing without glasses')).toBeOnTheScreen();
});

test('a white pupil gets urgent advice before the test', async () => {
  await renderSetup();

  tickCheckbox(/white glow/);

  expect(screen.getByText(/eye doctor right away/)).toBeOnTheScreen();
});

test('practice is not offered first to a child who has been tested', async () => {
  await renderSetup({
    child: buildChild({ latestCompletedTest: buildVisionTest() }),
  });

  expect(screen.queryByText('Practise first')).toBeNull();
});

describe('a test cannot start', () => {
  test.each([
    ['the day before the third birthday', 3, 1, 'This test starts at age 3'],
    ['on the thirteenth birthday', 13, 0, 'This test is for ages 3 to 12'],
  ])('%s', async (_, years, days, explanation) => {
    await renderSetup({ child: buildChildAged(years, days) });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('offline', async () => {
    const { device } = await renderSetup();

    act(() => device.connectivity.setOnline(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test.each([
    ['on a screen too small for the symbol', 700, 'This screen is too small'],
    ['on a guessed pixel density', null, 'Measure the screen first'],
  ])('%s', async (_, pixelsPerInch, explanation) => {
    const device = createFakeDevice();
    device.display.getMetrics.mockResolvedValue({
      pixelsPerInch,
      pixelsPerPoint: 3,
      shortSidePx: 960,
    });

    await renderSetup({ device });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('with no focal length and no tape measurement', async () => {
    const { device } = await renderSetup();
    device.camera.captureFrame.mockResolvedValue(
      buildCapturedFrame({ focalLengthPx: null }),
    );

    await submitSetup();

    expect(screen.getByText('Measure 3 m first')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/tests')).toEqual([]);
  });

  test('with a camera that fails', async () => {
    const { device } = await renderSetup();
    device.camera.captureFrame.mockRejectedValue(new Error('Camera in use.'));

    await submitSetup();

    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/tests')).toEqual([]);
  });
});

describe('a refused camera permission', () => {
  async function refusePermission() {
    const { device } = await renderSetup();
    device.camera.getPermission.mockResolvedValue('undetermined');
    device.camera.requestPermission.mockResolvedValue('denied');
    await submitSetup();
    return device;
  }

  test('creates no test and links to Settings', async () => {
    const device = await refusePermission();

    pressButton('Open Settings');

    expect(device.system.openSettings).toHaveBeenCalled();
    expect(getRequestBodies('post', '/tests')).toEqual([]);
  });

  test('clears once it is granted in Settings, with the checklist kept', async () => {
    const device = await refusePermission();
    setAppState('background');

    device.camera.getPermission.mockResolvedValue('granted');
    setAppState('active');

    expect(
      await screen.findByRole('button', { name: 'Continue' }),
    ).toBeEnabled();
  });
});
