import { act, screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/factories/child';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api, getRequestBodies } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  finishBothEyes,
  getPostCount,
  pressButton,
  renderScreening,
} from '../../../test/screeningHelpers';
import { endSession } from '../../shared/redux/sessionThunks';

jest.useFakeTimers();

const WAITING_TITLE = 'Answers not sent yet';
const REFUSED_TITLE = 'This test couldn’t be scored';

/** Finishes a test of ten trials, none of which reaches the server. */
async function finishUnsentTest() {
  const app = await renderScreening();
  api.onPost('/tests/test-1/trials').networkError();
  await finishBothEyes();
  return app;
}

function acceptTrials() {
  api.onPost('/tests/test-1/trials').reply(204, '');
}

async function goHome() {
  pressButton('Back to Home');
  await advanceTime(500);
}

test('the test is not completed while its trials cannot be saved', async () => {
  await finishUnsentTest();

  expect(screen.getByText(WAITING_TITLE)).toBeOnTheScreen();
  expect(getPostCount('/tests/test-1/complete')).toBe(0);
});

test('"Send now" saves the test and opens Result', async () => {
  await finishUnsentTest();
  acceptTrials();

  pressButton('Send now');
  await advanceTime(4000);

  expect(screen.getByTestId('acuity-R')).toBeOnTheScreen();
});

test('the test is sent when the connection returns', async () => {
  const { device } = await finishUnsentTest();
  act(() => device.connectivity.setOnline(false));
  await advanceTime(250);
  acceptTrials();

  act(() => device.connectivity.setOnline(true));
  await advanceTime(4000);

  expect(screen.getByTestId('acuity-R')).toBeOnTheScreen();
});

test('the test is sent again after a minute', async () => {
  await finishUnsentTest();
  acceptTrials();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(getPostCount('/tests/test-1/complete')).toBe(1);
});

test('leaving does not abandon the test, and Home shows that it is waiting', async () => {
  await finishUnsentTest();

  await goHome();

  expect(screen.getByTestId('child-card')).toHaveTextContent(/not sent yet/);
  expect(getPostCount('/tests/test-1/abandon')).toBe(0);
});

test('the next launch sends every trial and completes the test', async () => {
  const { device, persistor, unmount } = await finishUnsentTest();
  await act(() => persistor.flush());
  unmount();
  api.resetHistory();
  acceptTrials();

  await renderApp({ device, children: [buildChild()] });
  await advanceTime(500);

  const [{ trials }] = getRequestBodies('post', '/tests/test-1/trials');
  expect(trials.map(trial => trial.eye).join('')).toBe('RRRRRLLLLL');
  expect(getPostCount('/tests/test-1/complete')).toBe(1);
  expect(screen.queryByText(WAITING_TITLE)).toBeNull();
});

test("a late test does not replace the child's newer result", async () => {
  const { device, persistor, unmount } = await finishUnsentTest();
  await act(() => persistor.flush());
  unmount();
  const latestCompletedTest = buildVisionTest({
    id: 'test-2',
    finishedAt: '2099-01-01T00:00:00Z',
  });
  const { store } = await renderApp({
    device,
    children: [buildChild({ latestCompletedTest })],
  });
  await advanceTime(500);
  acceptTrials();
  api.onGet('/children').networkError();

  pressButton(/Send now/);
  await advanceTime(500);

  expect(getPostCount('/tests/test-1/complete')).toBe(1);
  expect(store.getState().cache.children[0].latestCompletedTest.id).toBe(
    'test-2',
  );
});

test('a refused test stays on Home until it is dismissed', async () => {
  await renderScreening();
  api
    .onPost('/tests/test-1/complete')
    .reply(409, { code: 'test_not_in_progress' });
  await finishBothEyes();
  await goHome();
  expect(screen.getByText(REFUSED_TITLE)).toBeOnTheScreen();

  pressButton(/Got it/);

  expect(screen.queryByText(REFUSED_TITLE)).toBeNull();
});

test("a proxy's 404 is not taken for a refusal", async () => {
  await renderScreening();
  api.onPost('/tests/test-1/complete').reply(404, '<html>Not found</html>');

  await finishBothEyes();

  expect(screen.getByText(WAITING_TITLE)).toBeOnTheScreen();
});

test('signing out warns that the result would be lost', async () => {
  await finishUnsentTest();
  await goHome();
  pressButton('Settings');
  await advanceTime(500);

  pressButton('Sign out');
  await advanceTime(500);

  expect(screen.getByText(/its result is lost/)).toBeOnTheScreen();
});

test('signing out removes the answers from the phone', async () => {
  const { device, store, persistor } = await finishUnsentTest();

  await act(() => store.dispatch(endSession()));
  await act(() => persistor.flush());

  expect(await device.storage.getItem('persist:unsentTests')).not.toContain(
    'test-1',
  );
});
