import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/fakes/device';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screeningHelpers';

async function renderCalibration(device = createFakeDevice()) {
  const app = await renderApp({ device, route: { name: 'ScreenCalibration' } });
  await screen.findByRole('button', { name: 'It matches' });
  return app;
}

function getOutlineHeightPt(name) {
  return screen.getByRole('img', { name }).props.style[1].height;
}

test('saves the density at which the outline is as high as a card', async () => {
  const { store } = await renderCalibration();
  pressButton('Larger');
  const heightPx = getOutlineHeightPt(/Card outline/) * 3;

  pressButton('It matches');

  expect(store.getState().calibration.screen).toEqual({
    pixelsPerInch: expect.closeTo(heightPx / (53.98 / 25.4)),
    shortSidePx: 1170,
  });
});

test("the ruler's scale is 50 mm long", async () => {
  await renderCalibration();

  fireEvent.press(screen.getByRole('tab', { name: 'Ruler' }));

  expect(getOutlineHeightPt(/Scale/)).toBeCloseTo(((50 / 25.4) * 460) / 3);
});

test('a guessed density cannot be saved', async () => {
  const device = createFakeDevice();
  device.display.getMetrics.mockResolvedValue({
    pixelsPerInch: null,
    pixelsPerPoint: 3,
    shortSidePx: 1170,
  });

  await renderCalibration(device);

  expect(screen.getByRole('button', { name: 'It matches' })).toBeDisabled();
});

test("asks before it saves a size far from the phone's own", async () => {
  const { store } = await renderCalibration();
  [1, 2, 3].forEach(() => pressButton('Much larger'));

  pressButton('It matches');

  expect(screen.getByText(/differs from the size/)).toBeOnTheScreen();
  expect(store.getState().calibration.screen).toBeNull();
});

test('a calibration survives a restart, and can then be removed', async () => {
  const { device, persistor, unmount } = await renderCalibration();
  pressButton('It matches');
  await act(() => persistor.flush());
  unmount();
  const { store } = await renderCalibration(device);

  pressButton('Use the phone’s own size');

  expect(store.getState().calibration.screen).toBeNull();
});
