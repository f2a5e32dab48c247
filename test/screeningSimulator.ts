import { BLANK_DURATION_MS } from '../src/domain/screening/answers';
import { reduceScreening } from '../src/domain/screening/machine';
import {
  ANALYSIS_INTERVAL_MS,
  GREEN_DURATION_MS,
  type Observation,
} from '../src/domain/screening/positionCheck';
import { getOtherEye } from '../src/domain/screening/procedure';
import {
  createScreeningState,
  type ScreeningEvent,
} from '../src/domain/screening/state';

const TICK_INTERVAL_MS = 100;

/** Drives the screening state machine with a manual clock. */
export class ScreeningSimulator {
  now = 1_000_000;
  state = createScreeningState(this.now);
  drawCount = 0;
  private idCount = 0;

  dispatch(event: ScreeningEvent) {
    this.state = reduceScreening(this.state, event, {
      now: () => this.now,
      random: () => (this.drawCount++ % 4) / 4,
      createId: () => `trial-${this.idCount++}`,
    });
  }

  advanceTime(durationMs: number) {
    for (let elapsed = 0; elapsed < durationMs; elapsed += TICK_INTERVAL_MS) {
      this.now += TICK_INTERVAL_MS;
      this.dispatch({ type: 'tick' });
    }
  }

  /** Delivers a frame captured now. It is green unless `overrides` says otherwise. */
  sendFrame(overrides: Partial<Observation> = {}) {
    this.dispatch({
      type: 'frameAnalyzed',
      observation: {
        capturedAt: this.now,
        distanceM: 3,
        eyeCovered: getOtherEye(this.state.eye),
        faceCount: 1,
        isUnderexposed: false,
        ...overrides,
      },
    });
  }

  /** Delivers each frame and then waits for one analysis interval. */
  sendFrames(...frames: Partial<Observation>[]) {
    for (const frame of frames) {
      this.sendFrame(frame);
      this.advanceTime(ANALYSIS_INTERVAL_MS);
    }
  }

  /** Holds the green state until the first symbol shows. */
  startStage() {
    this.sendFrames({});
    this.sendFrame();
    this.advanceTime(GREEN_DURATION_MS - ANALYSIS_INTERVAL_MS);
    return this;
  }

  answerSymbol(isCorrect = true) {
    const { direction } = this.state;
    const wrongAnswer = direction === 'up' ? 'down' : 'up';
    this.dispatch({
      type: 'answered',
      answer: isCorrect && direction ? direction : wrongAnswer,
    });
    this.advanceTime(BLANK_DURATION_MS);
  }

  /** Answers one level without any frame after its answers. */
  answerLevel(correctCount: number) {
    for (let index = 0; index < 5; index++) {
      this.answerSymbol(index < correctCount);
    }
  }

  /** Answers each level and confirms it with a green frame. */
  answerConfirmedLevels(correctCounts: number[]) {
    for (const correctCount of correctCounts) {
      this.answerLevel(correctCount);
      this.sendFrame();
    }
  }
}
