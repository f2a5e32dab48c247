import fc from 'fast-check';

import { ScreeningSimulator } from '../../../test/screeningSimulator';
import { getOtherEye, type Trial } from './procedure';
import { getFinalTrialCount } from './state';

type Action = (simulator: ScreeningSimulator) => void;

function defineAction<T>(
  weight: number,
  arbitrary: fc.Arbitrary<T>,
  run: (simulator: ScreeningSimulator, value: T) => void,
) {
  return {
    weight,
    arbitrary: arbitrary.map<Action>(
      value => simulator => run(simulator, value),
    ),
  };
}

const faultyFrame = fc.record({
  distanceM: fc.constantFrom(null, 2, 2.75, 2.9, 3, 3.25, 4),
  eyeCovered: fc.constantFrom('R', 'L', 'none', 'unclear'),
  faceCount: fc.constantFrom(1, 1, 2),
});

const actions = fc.array(
  fc.oneof(
    defineAction(16, fc.nat(9), (simulator, roll) =>
      simulator.answerSymbol(roll < 6),
    ),
    defineAction(10, fc.nat(2000), (simulator, delayMs) => {
      simulator.sendFrame();
      simulator.advanceTime(delayMs);
    }),
    defineAction(2, faultyFrame, (simulator, frame) =>
      simulator.sendFrame(frame),
    ),
    defineAction(1, fc.nat(9000), (simulator, delayMs) =>
      simulator.advanceTime(delayMs),
    ),
    defineAction(
      3,
      fc.constantFrom('undoRequested', 'restEnded', 'analysisFailed'),
      (simulator, type) => simulator.dispatch({ type }),
    ),
    defineAction(
      1,
      fc.constantFrom('background', 'analyzerFailure'),
      (simulator, interruption) => {
        simulator.dispatch({ type: 'interruptionStarted', interruption });
        simulator.dispatch({ type: 'interruptionEnded', interruption });
      },
    ),
  ),
  { minLength: 150, maxLength: 400, size: 'max' },
);

/** Calls the checker that `createChecker` returns after each random action. */
function assertInvariant(createChecker: () => Action) {
  fc.assert(
    fc.property(actions, sequence => {
      const simulator = new ScreeningSimulator();
      const checkInvariant = createChecker();
      for (const action of sequence) {
        action(simulator);
        checkInvariant(simulator);
      }
    }),
    { numRuns: 40 },
  );
}

test('no symbol shows during a pause, or without the other eye covered', () => {
  assertInvariant(() => ({ state }) => {
    if (state.direction !== null) {
      expect(state.pause).toBeNull();
      expect([state.eye, 'none']).not.toContain(
        state.check.observation?.eyeCovered,
      );
    }
  });
});

test('every trial is given within 2.8 to 3.2 m', () => {
  assertInvariant(() => ({ state }) => {
    expect(
      state.trials.filter(
        ({ distanceM }) => distanceM < 2.8 || distanceM > 3.2,
      ),
    ).toEqual([]);
  });
});

test('only a later frame with the right cover and distance confirms a trial', () => {
  assertInvariant(() => {
    let previousCount = 0;
    return ({ state: { trials, confirmedTrialCount, check } }) => {
      if (confirmedTrialCount > previousCount) {
        const trial = trials[confirmedTrialCount - 1];
        const frame = check.observation;
        expect(frame?.eyeCovered).toBe(getOtherEye(trial.eye));
        expect(frame?.capturedAt).toBeGreaterThan(trial.answeredAt);
        expect([2.9, 3]).toContain(frame?.distanceM);
      }
      previousCount = confirmedTrialCount;
    };
  });
});

test('no unconfirmed answer outlasts a frame that is not green', () => {
  assertInvariant(() => ({ state }) => {
    if (state.check.observation !== null && state.check.status !== 'green') {
      expect(state.trials).toHaveLength(state.confirmedTrialCount);
    }
  });
});

test('final trials never change, so an upload is never contradicted', () => {
  assertInvariant(() => {
    let previousIds = '';
    return ({ state }) => {
      const ids = state.trials
        .slice(0, getFinalTrialCount(state))
        .map(trial => `${trial.id},`)
        .join('');
      expect(ids.slice(0, previousIds.length)).toBe(previousIds);
      previousIds = ids;
    };
  });
});

test('an eye is finished only when every one of its trials is confirmed', () => {
  assertInvariant(() => ({ state }) => {
    if (state.phase === 'resting' || state.phase === 'finished') {
      expect(getFinalTrialCount(state)).toBe(state.trials.length);
    }
  });
});

test('each eye ascends five symbols a level and stops at its first failed level', () => {
  const correctCounts = fc
    .tuple(
      fc.array(fc.integer({ min: 3, max: 5 }), { maxLength: 10 }),
      fc.nat(2),
    )
    .map(([passed, failed]) => [...passed, failed].slice(0, 10));
  const getExpectedLevels = (eye: string, counts: number[]) =>
    counts.flatMap((_, index) => Array(5).fill(`${eye} ${(index + 1) / 10}`));
  const formatTrial = ({ eye, level }: Trial) => `${eye} ${level}`;

  fc.assert(
    fc.property(correctCounts, correctCounts, (rightCounts, leftCounts) => {
      const simulator = new ScreeningSimulator();
      simulator.startStage().answerConfirmedLevels(rightCounts);
      simulator.dispatch({ type: 'restEnded' });
      simulator.startStage().answerConfirmedLevels(leftCounts);

      expect(simulator.state.phase).toBe('finished');
      expect(simulator.state.trials.map(formatTrial)).toEqual([
        ...getExpectedLevels('R', rightCounts),
        ...getExpectedLevels('L', leftCounts),
      ]);
    }),
  );
});
