import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/factories/account';
import { buildChild } from '../../../../test/factories/child';
import { buildPage } from '../../../../test/factories/page';
import { buildVisionTest } from '../../../../test/factories/visionTest';
import { api } from '../../../../test/fakes/api';
import { createFakeDevice } from '../../../../test/fakes/device';
import { renderApp } from '../../../../test/renderApp';

const RESULT_ROUTE = { name: 'Result', params: { testId: 'test-1' } };
const REFER = {
  rightAcuity: 0.4,
  leftAcuity: 1,
  outcome: 'refer',
  outcomeReasons: ['rightEyeLow', 'gap'],
  warnings: ['gap'],
};
const RECHECK = {
  leftAcuity: 0.6,
  rightAcuity: 0.7,
  outcome: 'recheck',
  outcomeReasons: ['leftEyeBorderline'],
};

function renderResult(testOverrides = {}, options = {}) {
  const latestCompletedTest = buildVisionTest(testOverrides);
  const child = buildChild({ latestCompletedTest, nextDueDate: '2026-09-10' });
  return renderApp({ children: [child], route: RESULT_ROUTE, ...options });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function createDeviceWithoutPermission() {
  const device = createFakeDevice();
  device.pushGateway.getPermission.mockResolvedValue('undetermined');
  return device;
}

test('gives each eye its own acuity', async () => {
  await renderResult(REFER);

  expect(screen.getByLabelText('Right eye: 0.4')).toHaveTextContent(
    'Right eye0.4',
  );
  expect(screen.getByLabelText('Left eye: 1.0')).toHaveTextContent(
    'Left eye1.0',
  );
});

test('shows 0.05 as "<0.1" and reads it as "below 0.1"', async () => {
  await renderResult({ ...REFER, rightAcuity: 0.05 });

  expect(screen.getByLabelText('Right eye: below 0.1')).toHaveTextContent(
    /<0\.1/,
  );
});

test('names the reason for the outcome', async () => {
  await renderResult(REFER);

  expect(screen.getByText('Refer')).toBeOnTheScreen();
  expect(
    screen.getByText(
      /^The right eye sees less clearly than expected at age 6\./,
    ),
  ).toBeOnTheScreen();
});

test('says that a Normal result is no diagnosis and that symptoms need a doctor', async () => {
  await renderResult();

  expect(
    screen.getByText(/This is a screening, not a diagnosis/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/See an eye doctor if you notice/)).toBeOnTheScreen();
});

test('gives the expected range for the age at the test', async () => {
  await renderResult({ ageYears: 4, referralThreshold: 0.4 });

  expect(
    screen.getByText(/Expected at age 4: 0\.6 or higher/),
  ).toBeOnTheScreen();
});

test('shows the next due date', async () => {
  await renderResult();

  expect(screen.getByText('10 Sep 2026')).toBeOnTheScreen();
});

test('lists pediatric clinics for a Refer in Korea', async () => {
  await renderResult(REFER);

  pressButton('Find a specialist');

  await waitFor(() =>
    expect(
      api.history.get.find(({ url }) => url === '/clinics').params,
    ).toMatchObject({ pediatric: true }),
  );
});

test('offers a specialist for a Recheck in Korea', async () => {
  await renderResult(RECHECK);

  expect(screen.getByText('Find a specialist')).toBeOnTheScreen();
});

test('calls the due date routine while a retest is advised', async () => {
  await renderResult(RECHECK);

  expect(screen.getByText('Next routine test')).toBeOnTheScreen();
});

test('offers no specialist for a Normal result', async () => {
  await renderResult();

  expect(screen.queryByText('Find a specialist')).toBeNull();
});

test('advises a local eye doctor outside Korea', async () => {
  await renderResult(REFER, { user: buildUser({ region: 'other' }) });

  expect(screen.getByText('See an eye doctor near you')).toBeOnTheScreen();
  expect(screen.queryByText('Find a specialist')).toBeNull();
});

test('offers a retest after a Refer for the gap alone', async () => {
  await renderResult({ ...REFER, rightAcuity: 0.8, outcomeReasons: ['gap'] });

  expect(screen.getByText(/A lapse of attention/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Test again' })).toBeOnTheScreen();
});

test('adds advice and a clinic link for a symptom, and keeps the outcome', async () => {
  await renderResult({ symptoms: ['squinting'] });

  expect(screen.getByText('Acuity normal')).toBeOnTheScreen();
  expect(screen.getByText('Harin should see an eye doctor')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Find a clinic' }),
  ).toBeOnTheScreen();
});

test('offers a specialist for a symptom, although the acuity is normal', async () => {
  await renderResult({ symptoms: ['eyeTurn'] });

  expect(
    screen.getByRole('button', { name: 'Find a specialist' }),
  ).toBeOnTheScreen();
});

test('treats a white pupil as urgent', async () => {
  await renderResult({ symptoms: ['whitePupil'] });

  expect(
    screen.getByText('See an eye doctor today or tomorrow'),
  ).toBeOnTheScreen();
});

test('points from an earlier result to the latest one', async () => {
  const latestCompletedTest = buildVisionTest({
    ...REFER,
    id: 'test-2',
    finishedAt: '2026-09-12T03:00:00Z',
  });
  api
    .onGet('/children/child-1/tests')
    .reply(200, buildPage([latestCompletedTest, buildVisionTest()]));
  await renderApp({
    children: [buildChild({ latestCompletedTest })],
    route: RESULT_ROUTE,
  });

  fireEvent.press(await screen.findByText('Open the latest result'));

  expect(
    await screen.findByText('Have Harin’s eyes examined'),
  ).toBeOnTheScreen();
});

test('returns to Home on Done', async () => {
  await renderResult();

  pressButton('Done');

  expect(await screen.findByText('Your children')).toBeOnTheScreen();
});

test('loads an uncached test after a failed first attempt', async () => {
  api.onGet('/tests/test-1').networkErrorOnce();
  api.onGet('/tests/test-1').replyOnce(200, buildVisionTest());
  await renderApp({ children: [buildChild()], route: RESULT_ROUTE });

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Harin sees as expected')).toBeOnTheScreen();
});

test('shows no outcome for an abandoned test', async () => {
  api
    .onGet('/tests/test-1')
    .reply(200, buildVisionTest({ status: 'abandoned' }));

  await renderApp({ children: [buildChild()], route: RESULT_ROUTE });

  expect(await screen.findByText('This test has no result')).toBeOnTheScreen();
});

test('labels the simulation as an approximation', async () => {
  await renderResult(REFER);

  pressButton('See how it may look');

  expect(await screen.findByText('Only an approximation')).toBeOnTheScreen();
  expect(screen.getByLabelText(/classroom.*0\.4$/)).toBeOnTheScreen();
});

describe('the notification permission', () => {
  test('is not requested while the result is being read', async () => {
    const { device } = await renderResult(
      {},
      { device: createDeviceWithoutPermission() },
    );

    await screen.findByText('Remind me');

    expect(device.pushGateway.register).not.toHaveBeenCalled();
  });

  test.each(['Remind me', 'Done'])('is requested on "%s"', async label => {
    const { device } = await renderResult(
      {},
      { device: createDeviceWithoutPermission() },
    );
    await screen.findByText('Remind me');

    pressButton(label);

    await waitFor(() =>
      expect(device.pushGateway.register).toHaveBeenCalledTimes(1),
    );
  });
});
