import { expect } from './fixtures';
import { test } from './support/screeningFixtures';

const CARD_HEIGHT_MM = 53.98;
const LARGEST_SYMBOL_MM = 43.63;
const MEASUREMENT_TIMEOUT_MS = 60_000;

test('a phone with no known density draws the symbol to the scale of a card', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian, { hasPixelDensity: false });
  await flow.openSetup(child.name);
  await flow.getButton('Measure the screen first').click();

  await flow.getButton('Much smaller').click({ clickCount: 3 });
  const card = await page
    .getByRole('img', { name: 'Card outline' })
    .boundingBox();
  await flow.getButton('It matches').click();
  await flow.completeChecklist();
  await flow.submitSetup();

  await flow.waitForSymbol();
  const symbol = await flow.symbol.locator('path').boundingBox();
  expect((symbol!.height / card!.height) * CARD_HEIGHT_MM).toBeCloseTo(
    LARGEST_SYMBOL_MM,
    0,
  );
});

test('a tape measurement lets a child with a wide face test at a true 3 m', async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian, { ipdMm: 60, coveredEye: 'none' });
  await flow.openSetup(child.name);
  await page.getByRole('button', { name: 'Measure 3 m with a tape' }).click();

  await flow.getButton('Start measuring').click();
  await flow.getButton('Done').click({ timeout: MEASUREMENT_TIMEOUT_MS });
  await phone.updateState({ coveredEye: 'L' });
  await flow.completeChecklist();
  const testId = await flow.submitSetup();

  await expect(flow.symbol).toBeVisible({ timeout: MEASUREMENT_TIMEOUT_MS });
  const { data } = await guardian.api.get(`/tests/${testId}`);
  expect(data.distanceMethod).toBe('calibrated');
});

test('a camera with no focal length needs the tape measurement first', async ({
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian, {
    hasFocalLength: false,
    coveredEye: 'none',
  });
  await flow.openSetup(child.name);
  await flow.completeChecklist();
  await flow.getButton('Continue').click();

  await flow.getButton('Measure 3 m first').click();
  await flow.getButton('Start measuring').click();
  await flow.getButton('Done').click({ timeout: MEASUREMENT_TIMEOUT_MS });
  await phone.updateState({ coveredEye: 'L' });
  await flow.submitSetup();

  await expect(flow.symbol).toBeVisible({ timeout: MEASUREMENT_TIMEOUT_MS });
});
