import { ScreeningFlow } from '../support/screening';
import { expect, LONG_NAMES, test as baseTest } from './fixtures';

const test = baseTest.extend<{ flow: ScreeningFlow }>({
  flow: ({ phone, t }, provide) => provide(new ScreeningFlow(phone, t)),
});

test('Test Setup', async ({
  page,
  phone,
  seed,
  language,
  t,
  flow,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian, {
    name: LONG_NAMES[language],
  });
  await phone.launchApp(guardian, { permissionAnswer: 'denied' });
  await flow.openSetup(child.name);
  for (const index of [0, 2]) {
    await page.getByRole('tab').nth(index).click();
    await page.waitForTimeout(1000);
    await captureScreen(`setup-step-${index + 1}`);
  }

  await flow.completeChecklist();
  await page.getByText(t('screening:symptoms.whitePupil')).click();
  await captureScreen('setup-filled');

  await phone.setOffline(true);
  await captureScreen('setup-offline');
  await phone.setOffline(false);

  await flow.getButton(t('common:continue')).click();
  await expect(flow.getButton(t('common:openSettings'))).toBeVisible();
  await captureScreen('setup-permission');
});

test('children outside the age range', async ({
  phone,
  seed,
  language,
  t,
  flow,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian();
  const toddler = await seed.createChild(guardian, {
    name: LONG_NAMES[language],
    ageYears: 2,
  });
  const teenager = await seed.createChild(guardian, { ageYears: 13 });
  await phone.launchApp(guardian);
  await flow.openSetup(toddler.name);
  await captureScreen('setup-too-young');

  await flow.getButton(t('common:close')).click();
  await flow.openSetup(teenager.name);
  await captureScreen('setup-too-old');
});

test('practice', async ({ page, phone, seed, t, flow, captureScreen }) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian);
  await phone.launchApp(guardian);
  await flow.openSetup(child.name);
  await flow.getButton(t('screening:preparation.practiceFirst')).click();
  await captureScreen('practice');

  await flow.answerCorrectly(4);
  await page.waitForTimeout(1000);
  await captureScreen('practice-done');
});

test('a whole test', async ({ page, phone, seed, t, flow, captureScreen }) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian);
  await phone.launchApp(guardian, { distanceM: 2 });
  await flow.startTest(child.name);
  await page.getByText(t('screening:prompt.tooClose.title')).waitFor();
  await captureScreen('position-too-close');

  await phone.updateState({ distanceM: 3 });
  await page.getByText(t('screening:prompt.green.title')).waitFor();
  await captureScreen('position-green');

  await flow.answerCorrectly(1);
  await flow.waitForSymbol();
  await captureScreen('run');

  await phone.updateState({ coveredEye: 'R' });
  await page.getByText(t('screening:position.pauseNote')).waitFor();
  await captureScreen('paused-wrong-eye');

  await phone.updateState({ coveredEye: 'L' });
  await flow.testEye('R', 0);
  await captureScreen('rest');

  await phone.failRequests('/tests/*/complete');
  await flow.switchEye();
  await flow.testEye('L', 0);
  await flow.getButton(t('screening:unsent.send')).waitFor();
  await captureScreen('finish-save-failed');

  await flow.getButton(t('screening:backToHome')).click();
  await captureScreen('home-result-waiting');
});

test('an interrupted test', async ({
  page,
  phone,
  seed,
  t,
  flow,
  captureScreen,
}) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian);
  await phone.launchApp(guardian, { secondPerson: 'besideChild' });
  await flow.startTest(child.name);
  await page.getByText(t('screening:prompt.multipleFaces.title')).waitFor();
  await captureScreen('position-two-faces');

  await phone.updateState({
    isChildPresent: false,
    secondPerson: 'none',
    lightLevel: 0.05,
  });
  await page.getByText(t('screening:prompt.underexposed.title')).waitFor();
  await captureScreen('position-dark');

  await phone.updateState({ isChildPresent: true, lightLevel: 1 });
  await phone.failRequests('/tests/*/analyze');
  await flow.getButton(t('common:tryAgain')).waitFor();
  await captureScreen('paused-analyzer-failure');

  await flow.getButton(t('common:tryAgain')).click();
  await phone.updateState({ hasCameraFailed: true });
  await page.getByText(t('screening:interruption.cameraError.title')).waitFor();
  await captureScreen('paused-camera-error');

  await flow.getButton(t('common:close')).click();
  await captureScreen('exit-sheet');

  await flow.getButton(t('screening:exit.confirm')).click();
  await captureScreen('abandoned');
});

test('calibration', async ({ page, phone, seed, t, flow, captureScreen }) => {
  const guardian = await seed.createGuardian();
  const child = await seed.createChild(guardian);
  await phone.launchApp(guardian, {
    hasPixelDensity: false,
    coveredEye: 'none',
    distanceM: 2,
  });
  await flow.openSetup(child.name);
  await captureScreen('setup-needs-screen-size');

  await flow.getButton(t('screening:preparation.screenRequired')).click();
  await flow.getButton(t('calibration:screen.smaller')).click();
  await captureScreen('calibration-card');
  await page
    .getByRole('tab', {
      name: t('calibration:screen.reference.ruler'),
      exact: true,
    })
    .click();
  await captureScreen('calibration-ruler');
  await flow.getButton(t('calibration:screen.save')).click();

  await page.getByText(t('screening:preparation.distance')).click();
  await page.waitForTimeout(1000);
  await captureScreen('calibration-distance');
  await flow.getButton(t('calibration:distance.start')).click();
  await page.waitForTimeout(2500);
  await captureScreen('calibration-measuring');
  await flow.getButton(t('calibration:distance.again')).waitFor();
  await captureScreen('calibration-refused');

  await phone.updateState({ distanceM: 3 });
  await flow.getButton(t('calibration:distance.again')).click();
  await flow.getButton(t('common:done')).waitFor();
  await captureScreen('calibration-saved');
});
