import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeDevice } from '../test/fakes/device';
import { AppProviders } from './AppProviders';
import { createAppStore } from './shared/redux/store';

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = createFakeDevice();
  const getContent = jest.fn(() => {
    throw new Error('Render failed.');
  });
  function FailingScreen() {
    return <Text>{getContent()}</Text>;
  }
  render(
    <AppProviders device={device} {...createAppStore(device, '')}>
      <FailingScreen />
    </AppProviders>,
  );
  return { device, getContent };
}

afterEach(() => {
  jest.mocked(console.error).mockRestore();
});

test('reports a render error', async () => {
  const { device } = renderFailingScreen();

  await screen.findByText('Something went wrong');

  expect(device.crashReporter.recordError).toHaveBeenCalledWith(
    new Error('Render failed.'),
  );
});

test('restarts the app from the recovery screen', async () => {
  const { getContent } = renderFailingScreen();
  const restartButton = await screen.findByText('Restart Chorong');
  getContent.mockReturnValue('Recovered');

  fireEvent.press(restartButton);

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
