import {
  type Answer,
  drawDirection,
  getLevelAcuity,
  getStageProgress,
  type Trial,
} from './procedure';
import {
  canUndo,
  type ScreeningEnvironment,
  type ScreeningState,
} from './state';

/** Makes a repeated direction visible, and absorbs the second tap of a double tap. */
export const BLANK_DURATION_MS = 400;

export function showSymbol(
  state: ScreeningState,
  environment: ScreeningEnvironment,
): ScreeningState {
  return {
    ...state,
    direction: drawDirection(environment.random),
    isSymbolScorable: state.check.status === 'green',
  };
}

export function recordAnswer(
  state: ScreeningState,
  answer: Answer,
  environment: ScreeningEnvironment,
): ScreeningState {
  const { check, direction, eye } = state;
  if (direction === null) {
    return state;
  }
  const now = environment.now();
  const isScorable = state.isSymbolScorable && check.status === 'green';
  if (!isScorable || check.distanceM === null) {
    return { ...startBlank(state, now), isLastAnswerRejected: true };
  }
  const trial: Trial = {
    id: environment.createId(),
    eye,
    level: getLevelAcuity(getStageProgress(state.trials, eye).levelIndex),
    direction,
    answer,
    distanceM: check.distanceM,
    answeredAt: now,
  };
  const trials = [...state.trials, trial];
  const { isComplete } = getStageProgress(trials, eye);
  return {
    ...startBlank(state, now),
    phase: isComplete ? 'confirming' : 'presenting',
    trials,
  };
}

export function undoAnswer(state: ScreeningState, now: number): ScreeningState {
  if (state.direction === null || !canUndo(state)) {
    return state;
  }
  const trials = state.trials.slice(0, -1);
  return {
    ...startBlank(state, now),
    trials,
    confirmedTrialCount: Math.min(state.confirmedTrialCount, trials.length),
  };
}

/** Confirms the answers given before a verified frame was captured. */
export function confirmAnswers(
  state: ScreeningState,
  capturedAt: number,
): ScreeningState {
  const confirmedTrialCount = Math.max(
    state.confirmedTrialCount,
    state.trials.filter(trial => trial.answeredAt < capturedAt).length,
  );
  const isStageConfirmed =
    state.phase === 'confirming' && confirmedTrialCount === state.trials.length;
  if (!isStageConfirmed) {
    return { ...state, confirmedTrialCount };
  }
  const phase = state.eye === 'R' ? 'resting' : 'finished';
  return { ...state, confirmedTrialCount, phase };
}

/**
 * Handles a frame that is not green but does not pause yet. It may show a peek or a
 * step forward, so neither the unconfirmed answers nor the current symbol can count.
 */
export function rejectUnconfirmedAnswers(
  state: ScreeningState,
  now: number,
): ScreeningState {
  if (state.trials.length === state.confirmedTrialCount) {
    return { ...state, isSymbolScorable: false };
  }
  return {
    ...startBlank(state, now),
    phase: 'presenting',
    trials: state.trials.slice(0, state.confirmedTrialCount),
    isLastAnswerRejected: true,
  };
}

function startBlank(state: ScreeningState, now: number): ScreeningState {
  return {
    ...state,
    direction: null,
    blankUntil: now + BLANK_DURATION_MS,
    isLastAnswerRejected: false,
  };
}
