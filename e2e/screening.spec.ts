import moment from 'moment';

import { expect } from './fixtures';
import { test } from './support/screeningFixtures';

/** Longer than the 3 s of green that start a test, plus one frame interval. */
const START_WINDOW_MS = 6000;
const FULL_TEST_TIMEOUT_MS = 360_000;
const MAX_UPLOAD_BYTES = 5_000_000;

test('Acceptance check 3: Too close', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian, { distanceM: 2 });

  await flow.startTest(child.name);

  await expect(page.getByRole('heading', { name: 'Move back' })).toBeVisible();
  await page.waitForTimeout(START_WINDOW_MS);
  await expect(flow.symbol).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Move back' })).toBeVisible();
});

test('Acceptance check 4: Wrong eye', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian, { coveredEye: 'R' });

  await flow.startTest(child.name);

  const prompt = page.getByRole('heading', { name: 'Cover the other eye' });
  await expect(prompt).toBeVisible();
  await page.waitForTimeout(START_WINDOW_MS);
  await expect(flow.symbol).toBeHidden();
  await expect(prompt).toBeVisible();
});

test('Acceptance check 5: Scoring', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  test.setTimeout(FULL_TEST_TIMEOUT_MS);
  await phone.launchApp(guardian);
  await flow.startTest(child.name);

  await flow.testBothEyes(0.8, 0.8);

  await expect(page.getByTestId('acuity-R')).toHaveText('0.8');
  await expect(page.getByTestId('acuity-L')).toHaveText('0.8');
  await expect(
    page.getByText('Normal', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('Acceptance check 6: Refer and cycle', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  test.setTimeout(FULL_TEST_TIMEOUT_MS);
  await phone.launchApp(guardian);
  await flow.startTest(child.name);

  await flow.testBothEyes(0.4, 1.0);

  await expect(
    page.getByText('Refer', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(flow.getButton('Find a specialist')).toBeVisible();
  const { data } = await guardian.api.get(`/children/${child.id}`);
  expect(data.latestCompletedTest).toMatchObject({
    rightAcuity: 0.4,
    leftAcuity: 1,
  });
  expect(data.nextDueDate).toBe(
    moment(data.latestCompletedTest.finishedAt)
      .utcOffset('+09:00')
      .add(1, 'month')
      .format('YYYY-MM-DD'),
  );
});

test('Acceptance check 11: Offline test', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await expect(page.getByTestId('child-card')).toBeVisible();
  await phone.setOffline(true);

  await flow.openSetup(child.name);

  await expect(
    page.getByText('A test needs an internet connection'),
  ).toBeVisible();
  await expect(flow.getButton('Continue')).toBeHidden();
  const { data } = await guardian.api.get('/me/export');
  expect(data.tests).toEqual([]);
});

test('the longest test uploads less than 5 MB', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  test.setTimeout(FULL_TEST_TIMEOUT_MS);
  // Chromium does not report the size of a body that holds a Blob, so count it in the page.
  await page.addInitScript(() => {
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name: string, value: string | Blob) {
      const byteCount = value instanceof Blob ? value.size : 0;
      sessionStorage.uploadBytes =
        Number(sessionStorage.uploadBytes ?? 0) + byteCount;
      Reflect.apply(append, this, [name, value]);
    };
  });
  await phone.launchApp(guardian);
  await flow.startTest(child.name);

  await flow.testBothEyes(1.0, 1.0);

  const uploadBytes = await page.evaluate(() =>
    Number(sessionStorage.uploadBytes),
  );
  expect(uploadBytes).toBeLessThan(MAX_UPLOAD_BYTES);
});

test('a step forward pauses the test, and a step back resumes it', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await flow.startTest(child.name);
  const levelUpload = page.waitForResponse(/\/trials$/, { timeout: 60_000 });
  await flow.answerCorrectly(5);
  await levelUpload;

  await phone.updateState({ distanceM: 2.3 });
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await expect(flow.symbol).toBeHidden();

  await phone.updateState({ distanceM: 3 });
  await expect(flow.getProgress(2, 1)).toBeVisible();
});

test('three analyzer failures pause the test until "Try again"', async ({
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await flow.startTest(child.name);
  await flow.readDirection();

  const restoreRequests = await phone.failRequests('/tests/*/analyze');
  await expect(flow.getButton('Try again')).toBeVisible();
  await expect(flow.symbol).toBeHidden();

  await restoreRequests();
  await flow.getButton('Try again').click();
  await expect(flow.symbol).toBeVisible();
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
  await flow.getButton('Try again').click();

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

test('practice is offered until the child has finished it', async ({
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await flow.openSetup(child.name);

  await flow.getButton('Practise pointing first').click();
  await flow.answerCorrectly(4);
  await flow.getButton('Get ready for the test').click();

  await expect(flow.getButton('Continue')).toBeVisible();
  await expect(flow.getButton('Practise pointing first')).toBeHidden();
});
