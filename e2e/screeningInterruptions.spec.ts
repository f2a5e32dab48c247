import { expect } from './fixtures';
import { test } from './support/screeningFixtures';

test('a step forward pauses the test, and a step back resumes it', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await flow.startTest(child.name);
  let isLevelUploaded = false;
  page.on('response', response => {
    isLevelUploaded ||= response.url().endsWith('/trials');
  });
  while (!isLevelUploaded) {
    await flow.answerCorrectly(1);
  }

  await phone.updateState({ distanceM: 2.3 });
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await expect(flow.symbol).toBeHidden();

  await phone.updateState({ distanceM: 3 });
  await flow.waitForSymbol();
  await expect(page.getByLabel('Size 1 of 10')).toBeHidden();
});

test('three analyzer failures pause the test until "Try again"', async ({
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await flow.startTest(child.name);
  await flow.waitForSymbol();

  const restoreRequests = await phone.failRequests('/tests/*/analyze');
  await expect(flow.getButton('Try again')).toBeVisible();
  await expect(flow.symbol).toBeHidden();

  await restoreRequests();
  await flow.getButton('Try again').click();
  await flow.waitForSymbol();
  await expect(flow.getButton('Try again')).toBeHidden();
});

test('an API outage and lost responses lose and double no answer', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  const testId = await flow.startTest(child.name);
  // The server stores each of these requests once without the app hearing of it.
  for (const pattern of [/\/trials$/, /\/complete$/]) {
    await page.route(
      pattern,
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
  }
  await flow.answerCorrectly(7);
  await phone.setServerReachable(false);
  await flow.getButton('Try again').waitFor();
  await phone.setServerReachable(true);
  await flow.getButton('Try again').click();

  await flow.testEye('R', 0.2);
  await flow.switchEye();
  await flow.testEye('L', 0.1);
  await flow.getButton('Send now').click();

  await expect(page.getByTestId('acuity-R')).toHaveText('0.2');
  const { data } = await guardian.api.get(`/tests/${testId}`);
  expect(data.rightLevels).toEqual([
    { level: 0.1, correctCount: 5 },
    { level: 0.2, correctCount: 5 },
    { level: 0.3, correctCount: 2 },
  ]);
});

test('stopping abandons the test and gives advice', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  const testId = await flow.startTest(child.name);
  await flow.answerCorrectly(2);

  await flow.getButton('Close').click();
  await flow.getButton('Stop the test').click();

  await expect(
    page.getByText('Many young children can’t finish'),
  ).toBeVisible();
  await expect
    .poll(async () => (await guardian.api.get(`/tests/${testId}`)).data)
    .toMatchObject({ status: 'abandoned', outcome: null });
});

test('a finished test is scored after a restart, although a newer test closed it', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  const restoreRequests = await phone.failRequests('/tests/*/trials');
  await flow.startTest(child.name);
  await flow.testEye('R', 0.1);
  await flow.switchEye();
  await flow.testEye('L', 0);
  await expect(page.getByRole('alert')).toContainText('Answers not sent yet');
  await phone.restartApp();
  const card = page.getByTestId('child-card');
  await expect(card).toContainText('Answers not sent yet');
  await guardian.api.post('/tests', { childId: child.id, withGlasses: false });

  await restoreRequests();
  await phone.restartApp();

  await expect(card).toContainText('Refer');
  await expect(card).not.toContainText('Answers not sent yet');
});
