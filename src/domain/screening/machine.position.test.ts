import { ScreeningSimulator } from '../../../test/screeningSimulator';

const NO_FACE = {
  distanceM: null,
  faceCount: 0,
  eyeCovered: 'unclear',
} as const;

describe('before a stage', () => {
  test('the first symbol shows after 3 s of green, not sooner', () => {
    const simulator = new ScreeningSimulator();
    simulator.sendFrames({});
    simulator.sendFrame();

    simulator.advanceTime(900);
    expect(simulator.state.direction).toBeNull();
    simulator.advanceTime(100);
    expect(simulator.state.direction).not.toBeNull();
  });

  test('the countdown shows the seconds left', () => {
    const simulator = new ScreeningSimulator();
    simulator.sendFrame();

    simulator.advanceTime(1000);

    expect(simulator.state.countdownSeconds).toBe(2);
  });

  test.each([
    ['tooClose', { distanceM: 2 }],
    ['tooFar', { distanceM: 3.3 }],
    ['wrongEye', { eyeCovered: 'R' }],
    ['noCover', { eyeCovered: 'none' }],
    ['unclear', { eyeCovered: 'unclear' }],
    ['multipleFaces', { faceCount: 2 }],
    ['noFace', NO_FACE],
  ] as const)('%s never starts the test', (expectedStatus, frame) => {
    const simulator = new ScreeningSimulator();

    simulator.sendFrames(frame, frame, frame);

    expect(simulator.state).toMatchObject({
      phase: 'positioning',
      check: { status: expectedStatus },
    });
  });

  test('one green frame does not start the test', () => {
    const simulator = new ScreeningSimulator();

    simulator.sendFrame();
    simulator.advanceTime(10_000);

    expect(simulator.state.phase).toBe('positioning');
  });

  test('one noisy in-range frame does not start the test', () => {
    const simulator = new ScreeningSimulator();

    simulator.sendFrames({ distanceM: 2.9 }, { distanceM: 2.75 });

    expect(simulator.state.phase).toBe('positioning');
  });

  test('a result that arrives more than 5 s after its capture is not green', () => {
    const simulator = new ScreeningSimulator();
    simulator.advanceTime(6000);

    simulator.sendFrame({ capturedAt: simulator.now - 5100 });

    expect(simulator.state.check.status).toBe('waiting');
  });

  test('getting into position has no time limit', () => {
    const simulator = new ScreeningSimulator();

    simulator.advanceTime(300_000);

    expect(simulator.state.phase).toBe('positioning');
  });
});

describe('during a stage', () => {
  test.each([
    ['wrongEye', 'R'],
    ['noCover', 'none'],
  ] as const)('%s pauses at once', (reason, eyeCovered) => {
    const simulator = new ScreeningSimulator().startStage();

    simulator.sendFrame({ eyeCovered });

    expect(simulator.state).toMatchObject({
      direction: null,
      pause: { reason },
    });
  });

  test('a missing cover pauses at once even when the distance is off too', () => {
    const simulator = new ScreeningSimulator().startStage();

    simulator.sendFrame({ eyeCovered: 'none', distanceM: 2 });

    expect(simulator.state.pause?.reason).toBe('noCover');
  });

  test.each([
    ['tooClose', { distanceM: 2 }],
    ['tooClose', { distanceM: 2.75 }],
    ['tooFar', { distanceM: 3.25 }],
    ['unclear', { eyeCovered: 'unclear' }],
    ['multipleFaces', { faceCount: 2 }],
    ['noFace', NO_FACE],
  ] as const)('%s pauses after more than 3 s: %j', (reason, frame) => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.sendFrames(frame);
    simulator.sendFrame(frame);

    simulator.advanceTime(1000);
    expect(simulator.state.pause).toBeNull();
    simulator.advanceTime(100);
    expect(simulator.state.pause?.reason).toBe(reason);
  });

  test('one noisy frame does not pause, even when the next one is late', () => {
    const simulator = new ScreeningSimulator().startStage();

    simulator.sendFrame({ distanceM: 2 });
    simulator.advanceTime(4500);
    simulator.sendFrames({});

    expect(simulator.state.phase).toBe('presenting');
  });

  test('a result that has been stale for more than 3 s pauses', () => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.sendFrame();

    simulator.advanceTime(8000);
    expect(simulator.state.pause).toBeNull();
    simulator.advanceTime(100);
    expect(simulator.state.pause?.reason).toBe('stale');
  });

  test('a clock that is set back makes the last frame stale', () => {
    const simulator = new ScreeningSimulator().startStage();

    simulator.now -= 60_000;
    simulator.advanceTime(100);

    expect(simulator.state.check.status).toBe('stale');
  });

  test('resuming takes 3 s of green and draws a new direction', () => {
    const simulator = new ScreeningSimulator().startStage();
    simulator.sendFrames({ eyeCovered: 'none' });

    simulator.startStage();

    expect(simulator.state).toMatchObject({ phase: 'presenting', pause: null });
    expect(simulator.drawCount).toBe(2);
  });
});
