import { fireEvent, screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/factories/child';
import { buildPage } from '../../../test/factories/page';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';

const TESTS_URL = '/children/child-1/tests';
const EARLIER_TEST = buildVisionTest({
  id: 'test-1',
  finishedAt: '2024-02-29T12:00:00Z',
});
const DROPPED_TEST = buildVisionTest({
  id: 'test-2',
  finishedAt: '2024-08-29T12:00:00Z',
  rightAcuity: 0.6,
  outcome: 'refer',
  outcomeReasons: ['gap'],
  warnings: ['drop', 'gap'],
  droppedEyes: ['R'],
  previousTest: {
    finishedAt: EARLIER_TEST.finishedAt,
    rightAcuity: 0.9,
    leftAcuity: 0.9,
  },
});

function openHistory(latestCompletedTest) {
  return renderApp({
    children: [buildChild({ latestCompletedTest })],
    route: { name: 'History', params: { childId: 'child-1' } },
  });
}

function renderHistory(tests) {
  api.onGet(TESTS_URL).reply(200, buildPage(tests));
  return openHistory(tests[0] ?? null);
}

test('invites a first test when there is none', async () => {
  await renderHistory([]);

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
});

test('gives the values of each warning', async () => {
  await renderHistory([DROPPED_TEST, EARLIER_TEST]);

  const warnings = await screen.findByTestId('test-warnings');

  expect(warnings).toHaveTextContent(
    /Right eye dropped 3 levelsFrom 0\.9 on 29 Feb 2024 to 0\.6\./,
  );
  expect(warnings).toHaveTextContent(
    /The eyes differ by 3 levelsRight 0\.6, left 0\.9\./,
  );
});

test('shows the warnings on the child’s card too', async () => {
  await renderApp({
    children: [buildChild({ latestCompletedTest: DROPPED_TEST })],
  });

  expect(screen.getByTestId('child-card')).toHaveTextContent(
    /Right eye dropped 3 levels/,
  );
});

test('describes the chart for screen readers', async () => {
  await renderHistory([DROPPED_TEST, EARLIER_TEST]);

  expect(
    await screen.findByLabelText(
      'Chart of 2 tests, from 29 Feb 2024 to 29 Aug 2024. Right eye: 0.9 at first, 0.6 most recently. ' +
        'Left eye: 0.9 at first, 0.9 most recently. 0.5 or lower is low for the age.',
    ),
  ).toBeOnTheScreen();
});

test('opens on the tab of the latest test', async () => {
  await renderHistory([{ ...DROPPED_TEST, withGlasses: true }, EARLIER_TEST]);

  expect(
    await screen.findByRole('tab', { name: 'With glasses' }),
  ).toBeSelected();
  expect(screen.getByTestId('test-row')).toHaveTextContent(/29 Aug 2024/);
});

test('keeps tests with and without glasses apart', async () => {
  await renderHistory([{ ...DROPPED_TEST, withGlasses: true }, EARLIER_TEST]);

  fireEvent.press(await screen.findByRole('tab', { name: 'Without glasses' }));

  expect(screen.getByTestId('test-row')).toHaveTextContent(/29 Feb 2024/);
  expect(screen.queryByTestId('test-warnings')).toBeNull();
});

test('opens the Result of a tapped test', async () => {
  await renderHistory([DROPPED_TEST, EARLIER_TEST]);

  fireEvent.press(await screen.findByText('29 Feb 2024'));

  expect(await screen.findByLabelText('Right eye: 0.9')).toBeOnTheScreen();
});

test('loads every page of tests', async () => {
  const nextUrl = `${TESTS_URL}?page=2`;
  api.onGet(TESTS_URL).reply(200, { results: [DROPPED_TEST], next: nextUrl });
  api.onGet(nextUrl).reply(200, buildPage([EARLIER_TEST]));

  await openHistory(DROPPED_TEST);

  expect(await screen.findByText('2 tests')).toBeOnTheScreen();
});

test('offers a retry, not an empty list, when the tests cannot be loaded', async () => {
  api.onGet(TESTS_URL).networkError();
  await openHistory(EARLIER_TEST);
  const retryButton = await screen.findByText('Try again');
  api.onGet(TESTS_URL).reply(200, buildPage([EARLIER_TEST]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('1 test')).toBeOnTheScreen();
});

test('explains that the child was deleted', async () => {
  await renderApp({
    route: { name: 'History', params: { childId: 'child-1' } },
  });

  expect(screen.getByText('This child was removed')).toBeOnTheScreen();
});
