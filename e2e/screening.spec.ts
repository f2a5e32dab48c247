import moment from 'moment';

import { expect } from './fixtures';
import { test } from './support/screeningFixtures';

/** Longer than the 3 s of green that start a test, plus one frame interval. */
const START_WINDOW_MS = 6000;
const FULL_TEST_TIMEOUT_MS = 360_000;
const MAX_UPLOAD_BYTES = 5_000_000;
/** 43.63 mm at the preview's 160 points per inch. */
const LARGEST_SYMBOL_PT = 275;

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

for (const viewport of [
  { width: 375, height: 667 },
  { width: 820, height: 1180 },
]) {
  test(`the 0.1 symbol has its true size between the controls at ${viewport.width}x${viewport.height}`, async ({
    page,
    phone,
    guardian,
    child,
    flow,
  }) => {
    await page.setViewportSize(viewport);
    await phone.launchApp(guardian);
    await flow.startTest(child.name);

    await flow.waitForSymbol();

    const symbol = (await flow.symbol.locator('path').boundingBox())!;
    const progress = (await flow.getProgress(1, 1).boundingBox())!;
    const upButton = (await flow.getButton('Up').boundingBox())!;
    expect(symbol.height / LARGEST_SYMBOL_PT).toBeCloseTo(1, 1);
    expect(symbol.y).toBeGreaterThan(progress.y + progress.height);
    expect(symbol.y + symbol.height).toBeLessThan(upButton.y);
    await expect(flow.getButton('Down')).toBeInViewport({ ratio: 1 });
  });
}

test('practice is offered until the child has finished it', async ({
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian);
  await flow.openSetup(child.name);

  await flow.getButton('Practise first').click();
  await flow.answerCorrectly(4);
  await flow.getButton('Get ready for the test').click();

  await expect(flow.getButton('Continue')).toBeVisible();
  await expect(flow.getButton('Practise first')).toBeHidden();
});
