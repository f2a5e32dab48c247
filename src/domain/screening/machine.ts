import {
  confirmAnswers,
  recordAnswer,
  rejectUnconfirmedAnswers,
  showSymbol,
  undoAnswer,
} from './answers';
import { endInterruption, pauseTest, startInterruption } from './pauses';
import {
  addObservation,
  createPositionCheck,
  expireObservation,
  getCoverFault,
  GREEN_DURATION_MS,
  getPersistentFault,
  isObservationStale,
  isPositionVerified,
  isReadyToStart,
  type Observation,
} from './positionCheck';
import {
  type AbandonReason,
  isAnalysisActive,
  isStageRunning,
  type ScreeningEnvironment,
  type ScreeningEvent,
  type ScreeningState,
} from './state';

const MAX_PAUSE_DURATION_MS = 120_000;
export const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Returns the state after `event`, or `state` itself when nothing changes. */
export function reduceScreening(
  state: ScreeningState,
  event: ScreeningEvent,
  environment: ScreeningEnvironment,
): ScreeningState {
  // Timers stop in the background, so every event checks the deadlines first.
  const current = applyDeadlines(state, environment.now());
  return current.phase === 'abandoned'
    ? current
    : applyEvent(current, event, environment);
}

function applyEvent(
  state: ScreeningState,
  event: ScreeningEvent,
  environment: ScreeningEnvironment,
): ScreeningState {
  const now = environment.now();
  switch (event.type) {
    case 'tick':
      return applyTick(state, environment);
    case 'frameAnalyzed':
      return applyObservation(state, event.observation, now);
    case 'analysisFailed':
      return applyAnalysisFailure(state, now);
    case 'answered':
      return recordAnswer(state, event.answer, environment);
    case 'undoRequested':
      return undoAnswer(state, now);
    case 'restEnded':
      return endRest(state, now);
    case 'interruptionStarted':
      return startInterruption(state, event.interruption, now);
    case 'interruptionEnded':
      return endInterruption(state, event.interruption, now);
    case 'abandoned':
      return state.phase === 'finished'
        ? state
        : abandonTest(state, event.reason);
  }
}

function applyDeadlines(state: ScreeningState, now: number): ScreeningState {
  if (state.pause && now - state.pause.startedAt > MAX_PAUSE_DURATION_MS) {
    return abandonTest(state, 'pauseTimeout');
  }
  if (!isAnalysisActive(state)) {
    return state;
  }
  const check = expireObservation(state.check, now);
  const current = check === state.check ? state : { ...state, check };
  const fault = getPersistentFault(check, now);
  return isStageRunning(current) && fault !== null
    ? pauseTest(current, fault, now)
    : current;
}

/** Only a tick shows a symbol, so no tap can answer one that was never drawn. */
function applyTick(
  state: ScreeningState,
  environment: ScreeningEnvironment,
): ScreeningState {
  const now = environment.now();
  if (state.phase === 'positioning') {
    return isReadyToStart(state.check, now)
      ? startStage(state, environment)
      : updateCountdown(state, now);
  }
  const isBlankOver =
    state.phase === 'presenting' &&
    state.direction === null &&
    now >= state.blankUntil;
  return isBlankOver ? showSymbol(state, environment) : state;
}

function updateCountdown(state: ScreeningState, now: number): ScreeningState {
  const { greenSince } = state.check;
  const countdownSeconds =
    greenSince === null
      ? null
      : Math.max(Math.ceil((greenSince + GREEN_DURATION_MS - now) / 1000), 1);
  return countdownSeconds === state.countdownSeconds
    ? state
    : { ...state, countdownSeconds };
}

function startStage(
  state: ScreeningState,
  environment: ScreeningEnvironment,
): ScreeningState {
  return {
    ...showSymbol(state, environment),
    phase: 'presenting',
    hasStageStarted: true,
    countdownSeconds: null,
    pause: null,
  };
}

function applyObservation(
  state: ScreeningState,
  observation: Observation,
  now: number,
): ScreeningState {
  if (
    !isAnalysisActive(state) ||
    observation.capturedAt < state.check.startedAt
  ) {
    return state;
  }
  if (isObservationStale(observation, now)) {
    return applyAnalysisFailure(state, now);
  }
  const check = addObservation(state.check, observation, state.eye, now);
  const current = { ...state, check, consecutiveFailureCount: 0 };
  if (!isStageRunning(current)) {
    return updateCountdown(current, now);
  }
  const coverFault = getCoverFault(observation, state.eye);
  if (coverFault !== null) {
    return pauseTest(current, coverFault, now);
  }
  if (check.status !== 'green') {
    return rejectUnconfirmedAnswers(current, now);
  }
  return isPositionVerified(check)
    ? confirmAnswers(current, observation.capturedAt)
    : current;
}

function applyAnalysisFailure(
  state: ScreeningState,
  now: number,
): ScreeningState {
  if (!isAnalysisActive(state)) {
    return state;
  }
  const consecutiveFailureCount = state.consecutiveFailureCount + 1;
  return consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT
    ? { ...state, consecutiveFailureCount }
    : startInterruption(state, 'analyzerFailure', now);
}

function endRest(state: ScreeningState, now: number): ScreeningState {
  if (state.phase !== 'resting') {
    return state;
  }
  return {
    ...state,
    phase: 'positioning',
    eye: 'L',
    hasStageStarted: false,
    check: createPositionCheck(now),
  };
}

function abandonTest(
  state: ScreeningState,
  abandonReason: AbandonReason,
): ScreeningState {
  return {
    ...state,
    phase: 'abandoned',
    direction: null,
    pause: null,
    abandonReason,
  };
}
