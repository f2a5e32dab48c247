import { ScreeningSimulator } from '../../../test/screeningSimulator';
import { getStageProgress } from './procedure';
import { getFinalTrialCount } from './state';

let simulator: ScreeningSimulator;

beforeEach(() => {
  simulator = new ScreeningSimulator().startStage();
});

function getProgress() {
  return getStageProgress(simulator.state.trials, simulator.state.eye);
}

describe('levels', () => {
  test('three correct answers of five pass a level', () => {
    simulator.answerLevel(3);

    expect(getProgress()).toMatchObject({ levelIndex: 2, isComplete: false });
  });

  test('two correct answers of five end the stage', () => {
    simulator.answerConfirmedLevels([5, 2]);

    expect(simulator.state.phase).toBe('resting');
  });

  test('a level shows five symbols even when three have decided it', () => {
    [false, false, false].forEach(() => simulator.answerSymbol(false));

    expect(simulator.state.direction).not.toBeNull();
  });

  test('Unsure counts as wrong', () => {
    for (let index = 0; index < 5; index++) {
      simulator.dispatch({ type: 'answered', answer: 'unsure' });
      simulator.advanceTime(400);
    }

    expect(getProgress().isComplete).toBe(true);
  });

  test('passing 1.0 ends the stage', () => {
    simulator.answerConfirmedLevels(Array(10).fill(5));

    expect(simulator.state.phase).toBe('resting');
    expect(simulator.state.trials[49].level).toBe(1);
  });

  test('the left eye follows the right, and then the test is finished', () => {
    simulator.answerConfirmedLevels([0]);
    simulator.dispatch({ type: 'restEnded' });
    simulator.startStage().answerConfirmedLevels([0]);

    expect(simulator.state.phase).toBe('finished');
    expect(simulator.state.trials.map(trial => trial.eye).join('')).toBe(
      'RRRRRLLLLL',
    );
  });
});

test('a finished test cannot be abandoned', () => {
  simulator.answerConfirmedLevels([0]);
  simulator.dispatch({ type: 'restEnded' });
  simulator.startStage().answerConfirmedLevels([0]);

  simulator.dispatch({ type: 'abandoned', reason: 'exit' });

  expect(simulator.state.phase).toBe('finished');
});

describe('taps', () => {
  test('a trial stores the distance at that moment', () => {
    simulator.sendFrames({ distanceM: 2.9 }, { distanceM: 2.9 });

    simulator.answerSymbol();

    expect(simulator.state.trials[0].distanceM).toBe(2.9);
  });

  test('a double tap counts once', () => {
    simulator.dispatch({ type: 'answered', answer: 'up' });
    simulator.advanceTime(300);
    simulator.dispatch({ type: 'answered', answer: 'up' });

    expect(simulator.state.trials).toHaveLength(1);
  });

  test.each([{ distanceM: 2 }, { eyeCovered: 'unclear' }] as const)(
    'an answer after the frame %j is not scored',
    frame => {
      simulator.sendFrame(frame);

      simulator.answerSymbol();

      expect(simulator.state).toMatchObject({
        trials: [],
        isLastAnswerRejected: true,
      });
    },
  );

  test.each([{ distanceM: 2 }, { eyeCovered: 'unclear' }] as const)(
    'a symbol shown during the frame %j is not scored once the check is green again',
    frame => {
      simulator.sendFrames(frame);
      simulator.sendFrame();

      simulator.answerSymbol();

      expect(simulator.state).toMatchObject({
        trials: [],
        isLastAnswerRejected: true,
      });
    },
  );

  test('the symbol that replaces a rejected one is scored', () => {
    simulator.sendFrames({ eyeCovered: 'unclear' });
    simulator.sendFrame();
    simulator.answerSymbol();

    simulator.answerSymbol();

    expect(simulator.state.trials).toHaveLength(1);
  });

  test('an answer on a stale frame is not scored', () => {
    simulator.advanceTime(5000);

    simulator.answerSymbol();

    expect(simulator.state.trials).toEqual([]);
  });

  test('Undo takes back the last answer and draws a new direction', () => {
    simulator.answerSymbol();

    simulator.dispatch({ type: 'undoRequested' });
    simulator.advanceTime(400);

    expect(simulator.state.trials).toEqual([]);
    expect(simulator.drawCount).toBe(3);
  });

  test('Undo does not reach into the previous level', () => {
    simulator.answerLevel(5);

    simulator.dispatch({ type: 'undoRequested' });

    expect(simulator.state.trials).toHaveLength(5);
  });

  test('the answer that replaces an undone one needs its own confirmation', () => {
    simulator.answerSymbol();
    simulator.sendFrame();
    simulator.dispatch({ type: 'undoRequested' });
    simulator.advanceTime(400);

    simulator.answerSymbol();

    expect(simulator.state.confirmedTrialCount).toBe(0);
  });
});

describe('confirmation', () => {
  test('a pause discards the answers given since the last green frame', () => {
    simulator.answerSymbol();
    simulator.sendFrame();
    simulator.answerSymbol();

    simulator.sendFrame({ eyeCovered: 'none' });

    expect(simulator.state.trials.map(trial => trial.id)).toEqual(['trial-0']);
  });

  test.each([
    { distanceM: 2 },
    { distanceM: null },
    { eyeCovered: 'unclear' },
  ] as const)(
    'the single frame %j discards the answers before it without a pause',
    frame => {
      simulator.answerSymbol();

      simulator.sendFrames(frame);
      simulator.sendFrame();

      expect(simulator.state).toMatchObject({
        phase: 'presenting',
        trials: [],
      });
    },
  );

  test("an unclear frame after a stage's last answers shows symbols again", () => {
    simulator.answerLevel(0);

    simulator.sendFrames({ eyeCovered: 'unclear' });

    expect(simulator.state.direction).not.toBeNull();
  });

  test('a frame captured before an answer does not confirm it', () => {
    const capturedAt = simulator.now - 100;
    simulator.answerSymbol();

    simulator.sendFrame({ capturedAt });

    expect(simulator.state.confirmedTrialCount).toBe(0);
  });

  test('a frame that only smoothing keeps in range confirms nothing', () => {
    simulator.answerSymbol();

    simulator.sendFrame({ distanceM: 2.75 });

    expect(simulator.state.confirmedTrialCount).toBe(0);
  });

  test('only whole confirmed levels are final', () => {
    simulator.answerLevel(5);
    simulator.answerSymbol();

    simulator.sendFrame();

    expect(getFinalTrialCount(simulator.state)).toBe(5);
  });

  test("a stage's last answers wait for a green frame", () => {
    simulator.answerLevel(0);

    expect(simulator.state.phase).toBe('confirming');
  });

  test('a peek during the last answers makes the level run again', () => {
    simulator.answerConfirmedLevels(Array(9).fill(5));
    simulator.answerLevel(5);

    simulator.sendFrame({ eyeCovered: 'none' });

    expect(getProgress()).toEqual({
      levelIndex: 10,
      answerCount: 0,
      isComplete: false,
    });
  });
});
