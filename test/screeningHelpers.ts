import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { buildChild } from './factories/child';
import { buildFrameAnalysis } from './factories/frameAnalysis';
import { buildVisionTest } from './factories/visionTest';
import { api } from './fakes/api';
import { renderApp } from './renderApp';

// These helpers need Jest's fake timers.

const ANSWER_LABELS: Record<string, string> = {
  up: 'Up',
  down: 'Down',
  left: 'Child’s left',
  right: 'Child’s right',
};
const STEP_MS = 250;

/** Advances in steps, so that React renders between the timers as it does on a phone. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function querySymbol() {
  return screen.queryByRole('img', { name: 'Test symbol' });
}

export function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
}

export function setAnalysis(
  overrides: Parameters<typeof buildFrameAnalysis>[0] = {},
) {
  api.onPost(/analyze$/).reply(200, buildFrameAnalysis(overrides));
}

export function getPostCount(url: string) {
  return api.history.post.filter(request => request.url === url).length;
}

/** Opens the screening of `test-1` against a server that accepts every request. */
export function renderScreening(
  analysis: Parameters<typeof setAnalysis>[0] = {},
) {
  setAnalysis(analysis);
  api.onPost('/tests/test-1/frames').reply(201, {});
  api.onPost('/tests/test-1/trials').reply(204, '');
  api
    .onPost('/tests/test-1/abandon')
    .reply(200, buildVisionTest({ status: 'abandoned' }));
  api.onPost('/tests/test-1/complete').reply(200, buildVisionTest());
  api.onGet('/tests/test-1').reply(200, buildVisionTest());
  return renderApp({
    children: [buildChild()],
    route: {
      name: 'Screening',
      params: {
        childId: 'child-1',
        testId: 'test-1',
        distanceModel: { ageYears: 6, calibration: null },
      },
    },
  });
}

export async function waitForSymbol() {
  await screen.findByRole(
    'img',
    { name: 'Test symbol' },
    { interval: STEP_MS },
  );
}

export async function answerCorrectly(answerCount: number) {
  for (let index = 0; index < answerCount; index++) {
    await waitForSymbol();
    pressButton(
      ANSWER_LABELS[querySymbol()?.props.testID.replace('optotype-', '')],
    );
  }
}

/** Ends the current eye's stage with five "Unsure" answers. */
export async function failLevel() {
  for (let index = 0; index < 5; index++) {
    await waitForSymbol();
    pressButton('Unsure');
  }
  await advanceTime(500);
}

export async function finishBothEyes() {
  await failLevel();
  setAnalysis({ eyeCovered: 'R' });
  pressButton('Test the left eye');
  await failLevel();
}
