import { createPositionCheck } from './positionCheck';
import type { Interruption, PauseReason, ScreeningState } from './state';

/** Hides the symbol and discards the answers that no green frame has confirmed. */
export function pauseTest(
  state: ScreeningState,
  reason: PauseReason,
  now: number,
): ScreeningState {
  return {
    ...state,
    phase: 'positioning',
    countdownSeconds: null,
    direction: null,
    trials: state.trials.slice(0, state.confirmedTrialCount),
    isLastAnswerRejected: false,
    pause: state.pause ?? { reason, startedAt: now },
  };
}

export function startInterruption(
  state: ScreeningState,
  interruption: Interruption,
  now: number,
): ScreeningState {
  if (state.interruptions.includes(interruption)) {
    return state;
  }
  const interrupted = {
    ...state,
    check: createPositionCheck(now),
    interruptions: [...state.interruptions, interruption],
    consecutiveFailureCount: 0,
  };
  return state.phase === 'resting' || state.phase === 'finished'
    ? interrupted
    : pauseTest(interrupted, interruption, now);
}

export function endInterruption(
  state: ScreeningState,
  interruption: Interruption,
  now: number,
): ScreeningState {
  if (!state.interruptions.includes(interruption)) {
    return state;
  }
  const interruptions = state.interruptions.filter(
    other => other !== interruption,
  );
  // Getting into position for an eye's first symbol has no time limit.
  const isPauseOver = interruptions.length === 0 && !state.hasStageStarted;
  return {
    ...state,
    check: createPositionCheck(now),
    interruptions,
    pause: isPauseOver ? null : state.pause,
  };
}
