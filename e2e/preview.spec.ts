import { expect } from './fixtures';
import { test } from './support/screeningFixtures';

test('the controls beside the phone frame reach the app', async ({
  page,
  phone,
  seed,
}) => {
  await phone.launchApp(await seed.createGuardian());
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  await page.getByLabel('Offline').check();

  await expect(
    page.frameLocator('iframe').getByText('Offline', { exact: true }),
  ).toBeVisible();
});

test('the controls open over the app in a phone-sized window', async ({
  page,
  phone,
}) => {
  await phone.launchApp();

  await page.getByRole('button', { name: 'Preview controls' }).click();
  await page.getByLabel('Covered eye').selectOption('R');

  expect(await phone.getState()).toMatchObject({ coveredEye: 'R' });
});

test("the app follows the browser's offline state", async ({
  context,
  page,
  phone,
  seed,
}) => {
  await phone.launchApp(await seed.createGuardian());
  await expect(page.getByText('Add your first child to begin')).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test("the webcam's frames reach the analyzer", async ({
  page,
  phone,
  guardian,
  child,
  flow,
}) => {
  await phone.launchApp(guardian, { cameraSource: 'webcam' });
  const response = page.waitForResponse(/\/analyze$/, { timeout: 60_000 });

  await flow.startTest(child.name);

  expect(await (await response).json()).toMatchObject({ faceFound: false });
});
