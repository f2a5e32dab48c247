import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { NO_FACE } from '../../../test/factories/frameAnalysis';
import { api } from '../../../test/fakes/api';
import {
  advanceTime,
  answerCorrectly,
  getPostCount,
  pressButton,
  querySymbol,
  renderScreening,
  setAnalysis,
  setAppState,
  waitForSymbol,
} from '../../../test/screeningHelpers';

jest.useFakeTimers();

describe('Distance and Eye Check', () => {
  test.each([
    ['Move back', { distanceM: 2 }],
    ['Come closer', { distanceM: 3.6 }],
    ['Cover the other eye', { eyeCovered: 'R' }],
    ['Cover one eye', { eyeCovered: 'none' }],
    ['Look straight ahead', { eyeCovered: 'unclear' }],
    ['One person only', { faceCount: 2 }],
    ['Where are you?', NO_FACE],
    ['Turn on more light', { ...NO_FACE, isUnderexposed: true }],
  ] as const)('shows "%s" and no symbol', async (prompt, analysis) => {
    await renderScreening(analysis);

    await advanceTime(6000);

    expect(screen.getByRole('heading', { name: prompt })).toBeOnTheScreen();
    expect(querySymbol()).toBeNull();
  });

  test('reports the wrong eye while the distance is wrong too', async () => {
    await renderScreening({ distanceM: 2, eyeCovered: 'R' });

    expect(await screen.findByText('Cover the other eye')).toBeOnTheScreen();
  });

  test('asks for more light when a dark frame is still readable', async () => {
    await renderScreening({ isUnderexposed: true });

    expect(await screen.findByText(/It’s quite dark/)).toBeOnTheScreen();
  });

  test('speaks the prompt', async () => {
    const { device } = await renderScreening({ distanceM: 2 });

    await advanceTime(500);

    expect(device.feedback.speakText).toHaveBeenLastCalledWith(
      'Move back',
      'en',
    );
  });

  test('speaks nothing once muted', async () => {
    const { device } = await renderScreening({ distanceM: 2 });
    pressButton('Turn voice guidance off');
    device.feedback.speakText.mockClear();

    setAnalysis({ distanceM: 4 });
    await advanceTime(3000);

    expect(device.feedback.speakText).not.toHaveBeenCalled();
  });
});

describe('pauses', () => {
  test('a lowered cover hides the symbol', async () => {
    await renderScreening();
    await waitForSymbol();

    setAnalysis({ eyeCovered: 'none' });
    await advanceTime(2000);

    expect(
      screen.getByText('Paused because the eye cover moved'),
    ).toBeOnTheScreen();
    expect(querySymbol()).toBeNull();
  });

  test('an incoming call hides the symbol and restores the brightness', async () => {
    const { device } = await renderScreening();
    await waitForSymbol();

    setAppState('inactive');

    expect(querySymbol()).toBeNull();
    expect(device.display.restoreBrightness).toHaveBeenCalled();
  });

  test('the test resumes after the app returns', async () => {
    await renderScreening();
    await waitForSymbol();
    setAppState('background');

    setAppState('active');
    await advanceTime(4000);

    expect(querySymbol()).toBeOnTheScreen();
  });

  test('a lost connection pauses the test', async () => {
    const { device } = await renderScreening();
    await waitForSymbol();

    act(() => device.connectivity.setOnline(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('"Try again" restarts a failed camera', async () => {
    const { device } = await renderScreening();
    await waitForSymbol();
    act(() => device.camera.emitError(new Error('Camera in use.')));
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();

    pressButton('Try again');
    await advanceTime(4000);

    expect(querySymbol()).toBeOnTheScreen();
  });

  test('requests stop after three analyzer timeouts, until "Try again"', async () => {
    await renderScreening();
    api.onPost(/analyze$/).timeout();

    await advanceTime(12_000);

    expect(getPostCount('/tests/test-1/analyze')).toBe(3);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('more than 2 minutes in the background abandon the test', async () => {
    await renderScreening();
    await waitForSymbol();
    setAppState('background');

    jest.setSystemTime(Date.now() + 121_000);
    setAppState('active');

    expect(await screen.findByText(/more than 2 minutes/)).toBeOnTheScreen();
    await advanceTime(250);
    expect(getPostCount('/tests/test-1/abandon')).toBe(1);
  });
});

describe('leaving', () => {
  test("Android's back button asks before it abandons the test", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreening();

    act(() => addListener.mock.calls.forEach(([, listener]) => listener()));

    expect(screen.getByText('Stop the test?')).toBeOnTheScreen();
    expect(getPostCount('/tests/test-1/abandon')).toBe(0);
  });

  test('"Keep going" returns to the test', async () => {
    await renderScreening();
    await answerCorrectly(1);
    pressButton('Close');

    pressButton('Keep going');
    await waitForSymbol();

    expect(
      screen.getByLabelText('Size 1 of 10, symbol 2 of 5'),
    ).toBeOnTheScreen();
  });

  test('stopping offers a clinic for a child who cannot finish', async () => {
    await renderScreening();
    pressButton('Close');

    pressButton('Stop the test');
    await advanceTime(250);

    expect(
      screen.getByText('Many young children can’t finish'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Find a clinic' }),
    ).toBeOnTheScreen();
  });

  test('a test that the server has closed ends with an explanation', async () => {
    await renderScreening();

    api.onPost(/analyze$/).reply(409, { code: 'test_not_in_progress' });

    expect(
      await screen.findByText(/started again elsewhere/),
    ).toBeOnTheScreen();
  });
});
