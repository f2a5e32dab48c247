import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/factories/child';
import { api } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';
import {
  answerCorrectly,
  pressButton,
  waitForSymbol,
} from '../../../test/screeningHelpers';

jest.useFakeTimers();

function renderPractice() {
  return renderApp({
    children: [buildChild()],
    route: { name: 'Practice', params: { childId: 'child-1' } },
  });
}

test('four correct answers finish the practice for this child', async () => {
  const { store } = await renderPractice();

  await answerCorrectly(4);

  expect(screen.getByText('Great pointing!')).toBeOnTheScreen();
  expect(store.getState().guidance.practicedChildIds).toEqual(['child-1']);
});

test('practice sends nothing to the server', async () => {
  await renderPractice();

  await answerCorrectly(4);

  expect(api.history.post).toEqual([]);
});

test('a wrong answer shows the same symbol again with help', async () => {
  await renderPractice();

  pressButton('Down');
  await waitForSymbol();

  expect(screen.getByText('Let’s point together, like this')).toBeOnTheScreen();
  expect(screen.getByTestId('optotype-up')).toBeOnTheScreen();
});

test('three misses in a row bring the advice about clinics', async () => {
  await renderPractice();

  for (let index = 0; index < 3; index++) {
    pressButton('Unsure');
    await waitForSymbol();
  }

  expect(
    screen.getByText('Many young children can’t finish'),
  ).toBeOnTheScreen();
});
