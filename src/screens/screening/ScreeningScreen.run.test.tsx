import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { api, getRequestBodies } from '../../../test/fakes/api';
import {
  advanceTime,
  answerCorrectly,
  failLevel,
  finishBothEyes,
  getPostCount,
  pressButton,
  querySymbol,
  renderScreening,
  setAnalysis,
  waitForSymbol,
} from '../../../test/screeningHelpers';

jest.useFakeTimers();

function getSentTrials() {
  return getRequestBodies('post', '/tests/test-1/trials').map(
    body => body.trials,
  );
}

describe('Test Run', () => {
  test('draws the 0.1 symbol 43.6 mm high', async () => {
    await renderScreening();
    await waitForSymbol();

    const coordinates = querySymbol()
      .findByType(Path)
      .props.d.match(/[\d.]+/g);

    // The fake display has 460 pixels per inch and 3 pixels per point.
    expect(((Math.max(...coordinates) * 3) / 460) * 25.4).toBeCloseTo(43.6, 1);
  });

  test('keeps the screen awake and bright until the screen closes', async () => {
    const { device, unmount } = await renderScreening();
    await waitForSymbol();
    expect(device.display.setKeepAwake).toHaveBeenLastCalledWith(true);
    expect(device.display.maximizeBrightness).toHaveBeenCalledTimes(1);

    unmount();

    expect(device.display.setKeepAwake).toHaveBeenLastCalledWith(false);
    expect(device.display.restoreBrightness).toHaveBeenCalledTimes(1);
  });

  test('a tap clears the symbol without waiting for anything', async () => {
    await renderScreening();
    await waitForSymbol();

    pressButton('Up');

    expect(querySymbol()).toBeNull();
  });

  test('a tap does not render the camera', async () => {
    const { device } = await renderScreening();
    await waitForSymbol();
    const cameraProps = screen.UNSAFE_getByType(device.camera.CameraView).props;

    pressButton('Up');

    expect(screen.UNSAFE_getByType(device.camera.CameraView).props).toBe(
      cameraProps,
    );
  });

  test('a double tap gives one haptic', async () => {
    const { device } = await renderScreening();
    await waitForSymbol();

    pressButton('Up');
    pressButton('Up');

    expect(device.feedback.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('Undo returns to the previous symbol of the level', async () => {
    await renderScreening();
    await answerCorrectly(2);
    await waitForSymbol();

    pressButton('Undo');

    expect(
      screen.getByLabelText('Size 1 of 10, symbol 2 of 5'),
    ).toBeOnTheScreen();
  });
});

describe('uploads', () => {
  test("a confirmed level's five trials are sent together", async () => {
    await renderScreening();

    await answerCorrectly(5);
    await advanceTime(2250);

    const [trials] = getSentTrials();
    expect(trials).toEqual(
      Array(5).fill(
        expect.objectContaining({ eye: 'R', level: 0.1, distanceM: 3 }),
      ),
    );
    expect(trials.map(trial => trial.answer)).toEqual(
      trials.map(trial => trial.direction),
    );
  });

  test('a level that failed to upload is sent again with the same ids', async () => {
    await renderScreening();
    api.onPost('/tests/test-1/trials').networkError();
    await answerCorrectly(5);
    await advanceTime(2250);

    api.onPost('/tests/test-1/trials').reply(204, '');
    await failLevel();

    const [failedTrials, repeatedTrials] = getSentTrials();
    expect(repeatedTrials).toHaveLength(10);
    expect(repeatedTrials.slice(0, 5)).toEqual(failedTrials);
  });

  test('one photo is stored when a stage starts, and one when it resumes', async () => {
    await renderScreening();
    await advanceTime(9000);
    expect(getPostCount('/tests/test-1/frames')).toBe(1);

    setAnalysis({ eyeCovered: 'none' });
    await advanceTime(2000);
    setAnalysis();
    await advanceTime(8000);

    expect(getPostCount('/tests/test-1/frames')).toBe(2);
  });

  test('a failed photo is retried twice, and the test continues', async () => {
    await renderScreening();
    api.onPost('/tests/test-1/frames').reply(503);

    await advanceTime(12_000);

    expect(getPostCount('/tests/test-1/frames')).toBe(3);
    expect(querySymbol()).toBeOnTheScreen();
  });
});

describe('the end of a stage', () => {
  test('the camera rests between the eyes', async () => {
    const { device } = await renderScreening();
    await failLevel();
    device.camera.captureFrame.mockClear();

    await advanceTime(5000);

    expect(screen.getByText('One eye done!')).toBeOnTheScreen();
    expect(device.camera.captureFrame).not.toHaveBeenCalled();
  });

  test('the left eye does not start until the cover has moved', async () => {
    await renderScreening();
    await failLevel();

    pressButton('Test the left eye');

    expect(await screen.findByText('Cover the other eye')).toBeOnTheScreen();
  });

  test('even the lowest score is celebrated, and then Result opens', async () => {
    await renderScreening();

    await finishBothEyes();

    expect(screen.getByText('All done. Great job!')).toBeOnTheScreen();
    expect(await screen.findByTestId('acuity-R')).toBeOnTheScreen();
  });
});
