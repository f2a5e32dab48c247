import { ScreeningSimulator } from '../../../test/screeningSimulator';
import { isAnalysisActive } from './state';

const INTERRUPTIONS = ['background', 'offline', 'cameraError'] as const;

function failAnalysis(simulator: ScreeningSimulator, failureCount: number) {
  for (let index = 0; index < failureCount; index++) {
    simulator.dispatch({ type: 'analysisFailed' });
  }
}

test.each(INTERRUPTIONS)('%s pauses the test at once', interruption => {
  const simulator = new ScreeningSimulator().startStage();

  simulator.dispatch({ type: 'interruptionStarted', interruption });

  expect(simulator.state).toMatchObject({
    direction: null,
    pause: { reason: interruption },
  });
});

test('analysis stays off until every interruption has ended', () => {
  const simulator = new ScreeningSimulator().startStage();
  INTERRUPTIONS.forEach(interruption =>
    simulator.dispatch({ type: 'interruptionStarted', interruption }),
  );

  simulator.dispatch({ type: 'interruptionEnded', interruption: 'offline' });

  expect(isAnalysisActive(simulator.state)).toBe(false);
});

test('a frame captured before an interruption ended is ignored', () => {
  const simulator = new ScreeningSimulator().startStage();
  const capturedAt = simulator.now;
  simulator.dispatch({ type: 'interruptionStarted', interruption: 'offline' });
  simulator.advanceTime(1000);
  simulator.dispatch({ type: 'interruptionEnded', interruption: 'offline' });

  simulator.sendFrame({ capturedAt });

  expect(simulator.state.check.status).toBe('waiting');
});

describe('analyzer failures', () => {
  test('three in a row pause the test', () => {
    const simulator = new ScreeningSimulator().startStage();

    failAnalysis(simulator, 3);

    expect(simulator.state.pause?.reason).toBe('analyzerFailure');
  });

  test('any result, even "no face", resets the count', () => {
    const simulator = new ScreeningSimulator().startStage();

    failAnalysis(simulator, 2);
    simulator.sendFrame({ distanceM: null, eyeCovered: 'unclear' });
    failAnalysis(simulator, 2);

    expect(simulator.state.interruptions).toEqual([]);
  });
});

describe('abandonment', () => {
  test('a pause longer than 2 minutes abandons the test', () => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.sendFrame({ eyeCovered: 'none' });

    simulator.advanceTime(120_000);
    expect(simulator.state.phase).toBe('positioning');
    simulator.advanceTime(100);
    expect(simulator.state.abandonReason).toBe('pauseTimeout');
  });

  test('the limit holds when timers were suspended in the background', () => {
    const simulator = new ScreeningSimulator().startStage();
    const interruption = 'background';
    simulator.dispatch({ type: 'interruptionStarted', interruption });

    simulator.now += 121_000;
    simulator.dispatch({ type: 'interruptionEnded', interruption });

    expect(simulator.state.phase).toBe('abandoned');
  });

  test('a second reason does not restart the pause timer', () => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.sendFrame({ eyeCovered: 'none' });
    simulator.advanceTime(100_000);

    failAnalysis(simulator, 3);
    simulator.advanceTime(21_000);

    expect(simulator.state.phase).toBe('abandoned');
  });

  test('an interruption before the first symbol leaves no timer running', () => {
    const simulator = new ScreeningSimulator();
    const interruption = 'offline';
    simulator.dispatch({ type: 'interruptionStarted', interruption });

    simulator.dispatch({ type: 'interruptionEnded', interruption });

    expect(simulator.state.pause).toBeNull();
  });

  test('the rest between eyes is not a pause, even in the background', () => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.answerConfirmedLevels([0]);

    simulator.dispatch({
      type: 'interruptionStarted',
      interruption: 'background',
    });
    simulator.advanceTime(300_000);

    expect(simulator.state.phase).toBe('resting');
  });

  test('an abandoned test never restarts', () => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.dispatch({ type: 'abandoned', reason: 'exit' });

    simulator.startStage();

    expect(simulator.state.phase).toBe('abandoned');
  });
});
