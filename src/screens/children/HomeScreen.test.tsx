import { fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

import { buildChild } from '../../../test/factories/child';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';

function getDateFromToday(amount, unit) {
  return moment().add(amount, unit).format('YYYY-MM-DD');
}

test('prompts a new account to add a child', async () => {
  await renderApp();

  expect(screen.getByText('Add your first child to begin')).toBeOnTheScreen();
  expect(screen.queryByTestId('child-card')).toBeNull();
});

test('shows the age of an untested child', async () => {
  await renderApp({ children: [buildChild({ wearsGlasses: true })] });

  expect(screen.getByText('6 years · glasses')).toBeOnTheScreen();
  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

test('shows the last acuity of each eye', async () => {
  const latestCompletedTest = buildVisionTest({
    rightAcuity: 0.05,
    leftAcuity: 1,
    outcome: 'refer',
  });

  await renderApp({ children: [buildChild({ latestCompletedTest })] });

  expect(screen.getByTestId('child-card')).toHaveTextContent(
    /Refer.*Right eye<0\.1Left eye1\.0/,
  );
});

test('does not show a normal acuity with a symptom as an all-clear', async () => {
  const latestCompletedTest = buildVisionTest({ symptoms: ['whitePupil'] });

  await renderApp({ children: [buildChild({ latestCompletedTest })] });

  expect(screen.queryByText('Normal')).toBeNull();
  expect(
    screen.getByText('See an eye doctor about what you noticed'),
  ).toBeOnTheScreen();
});

test('tells a retest after a Recheck from the routine test', async () => {
  const latestCompletedTest = buildVisionTest({ outcome: 'recheck' });

  await renderApp({ children: [buildChild({ latestCompletedTest })] });

  expect(screen.getByTestId('child-card')).toHaveTextContent(
    /Test again soon.*Routine test/,
  );
});

test.each([
  [-3, 'Due now'],
  [0, 'Today'],
  [1, 'Tomorrow'],
  [6, 'In 6 days'],
])('describes a test due in %i days as "%s"', async (dayCount, expected) => {
  const nextDueDate = getDateFromToday(dayCount, 'days');

  await renderApp({ children: [buildChild({ nextDueDate })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows no due date for a child of 13', async () => {
  const birthDate = getDateFromToday(-13, 'years');

  await renderApp({ children: [buildChild({ birthDate })] });

  expect(screen.getByText('At an eye clinic')).toBeOnTheScreen();
});

test('loads the children again after a failure', async () => {
  api.onGet('/children').networkError();
  await renderApp({ children: null });
  const retryButton = await screen.findByText('Try again');

  api.resetHandlers();
  fireEvent.press(retryButton);

  expect(
    await screen.findByText('Add your first child to begin'),
  ).toBeOnTheScreen();
});
