import { type Direction, DIRECTIONS } from '../optotype';

export const EYES = ['R', 'L'] as const;
export const ANSWERS = [...DIRECTIONS, 'unsure'] as const;

export type Eye = (typeof EYES)[number];
export type Answer = (typeof ANSWERS)[number];

export const SYMBOLS_PER_LEVEL = 5;
export const LEVEL_COUNT = 10;

const MIN_CORRECT_COUNT = 3;

export interface Trial {
  id: string;
  eye: Eye;
  /** Decimal acuity of the symbol, 0.1 to 1.0. */
  level: number;
  direction: Direction;
  answer: Answer;
  distanceM: number;
  /** Epoch milliseconds. */
  answeredAt: number;
}

export interface StageProgress {
  /** 1 for acuity 0.1, up to 10 for acuity 1.0. */
  levelIndex: number;
  /** Answers given at that level. */
  answerCount: number;
  /** True once a level is failed or the last level is passed. */
  isComplete: boolean;
}

export function getOtherEye(eye: Eye): Eye {
  return eye === 'R' ? 'L' : 'R';
}

export function getLevelAcuity(levelIndex: number): number {
  return levelIndex / LEVEL_COUNT;
}

/** Draws a direction from `random`, which returns a number in [0, 1). */
export function drawDirection(random: () => number): Direction {
  return DIRECTIONS[Math.floor(random() * DIRECTIONS.length)];
}

export function getStageProgress(
  trials: readonly Trial[],
  eye: Eye,
): StageProgress {
  const eyeTrials = trials.filter(trial => trial.eye === eye);
  const finishedLevelCount = Math.floor(eyeTrials.length / SYMBOLS_PER_LEVEL);
  const answerCount = eyeTrials.length % SYMBOLS_PER_LEVEL;
  const isComplete =
    finishedLevelCount > 0 &&
    answerCount === 0 &&
    (finishedLevelCount === LEVEL_COUNT ||
      !isLevelPassed(eyeTrials.slice(-SYMBOLS_PER_LEVEL)));
  return isComplete
    ? {
        levelIndex: finishedLevelCount,
        answerCount: SYMBOLS_PER_LEVEL,
        isComplete,
      }
    : { levelIndex: finishedLevelCount + 1, answerCount, isComplete };
}

function isLevelPassed(levelTrials: readonly Trial[]): boolean {
  const correctCount = levelTrials.filter(
    trial => trial.answer === trial.direction,
  ).length;
  return correctCount >= MIN_CORRECT_COUNT;
}
