import type { Direction } from '../optotype';
import {
  createPositionCheck,
  type Observation,
  type PositionCheck,
  type PositionFault,
} from './positionCheck';
import {
  type Answer,
  type Eye,
  getStageProgress,
  SYMBOLS_PER_LEVEL,
  type Trial,
} from './procedure';

export type ScreeningPhase =
  /** Distance and Eye Check, before a stage or during a pause. */
  | 'positioning'
  /** Test Run: a symbol, or the blank between two symbols. */
  | 'presenting'
  /** The stage's last answers wait for a green frame. */
  | 'confirming'
  | 'resting'
  | 'finished'
  | 'abandoned';

/** A condition under which no frame can be analysed. */
export type Interruption =
  'background' | 'offline' | 'cameraError' | 'analyzerFailure';

export type PauseReason = Interruption | PositionFault;
export type AbandonReason = 'exit' | 'pauseTimeout' | 'closedByServer';

export interface ScreeningState {
  phase: ScreeningPhase;
  eye: Eye;
  /** Whether a symbol has been shown to this eye. */
  hasStageStarted: boolean;
  check: PositionCheck;
  /** Whole seconds until the stage starts, or null while the check is not green. */
  countdownSeconds: number | null;
  /** The symbol on screen, or null when none is shown. */
  direction: Direction | null;
  /** Whether the check was green for as long as this symbol has been shown. */
  isSymbolScorable: boolean;
  /** Epoch milliseconds at which the blank between symbols ends. */
  blankUntil: number;
  trials: readonly Trial[];
  /** Length of the prefix of `trials` that a later green frame has confirmed. */
  confirmedTrialCount: number;
  /** Whether the last answer was not scored because the check was not green. */
  isLastAnswerRejected: boolean;
  interruptions: readonly Interruption[];
  consecutiveFailureCount: number;
  pause: { reason: PauseReason; startedAt: number } | null;
  abandonReason: AbandonReason | null;
}

export type ScreeningEvent =
  | { type: 'tick' }
  | { type: 'frameAnalyzed'; observation: Observation }
  | { type: 'analysisFailed' }
  | { type: 'answered'; answer: Answer }
  | { type: 'undoRequested' }
  | { type: 'restEnded' }
  | { type: 'interruptionStarted'; interruption: Interruption }
  | { type: 'interruptionEnded'; interruption: Interruption }
  | { type: 'abandoned'; reason: AbandonReason };

/** Every source of nondeterminism that the state machine reads. */
export interface ScreeningEnvironment {
  /** Epoch milliseconds. */
  now(): number;
  /** A number in [0, 1). */
  random(): number;
  createId(): string;
}

export function createScreeningState(now: number): ScreeningState {
  return {
    phase: 'positioning',
    eye: 'R',
    hasStageStarted: false,
    check: createPositionCheck(now),
    countdownSeconds: null,
    direction: null,
    isSymbolScorable: false,
    blankUntil: now,
    trials: [],
    confirmedTrialCount: 0,
    isLastAnswerRejected: false,
    interruptions: [],
    consecutiveFailureCount: 0,
    pause: null,
    abandonReason: null,
  };
}

/** True on Test Run. */
export function isStageRunning({ phase }: ScreeningState): boolean {
  return phase === 'presenting' || phase === 'confirming';
}

export function hasEnded({ phase }: ScreeningState): boolean {
  return phase === 'finished' || phase === 'abandoned';
}

export function isAnalysisActive(state: ScreeningState): boolean {
  return (
    (state.phase === 'positioning' || isStageRunning(state)) &&
    state.interruptions.length === 0
  );
}

export function canUndo(state: ScreeningState): boolean {
  return (
    state.phase === 'presenting' &&
    getStageProgress(state.trials, state.eye).answerCount > 0
  );
}

/** Counts the trials of whole, confirmed levels. No later event changes them. */
export function getFinalTrialCount({
  confirmedTrialCount,
}: ScreeningState): number {
  return confirmedTrialCount - (confirmedTrialCount % SYMBOLS_PER_LEVEL);
}
