import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { buildCoordinator, buildUser } from '../../../test/factories/account';
import { buildChild } from '../../../test/factories/child';
import { buildPage } from '../../../test/factories/page';
import { buildVisionTest } from '../../../test/factories/visionTest';
import { api, getRequestBodies } from '../../../test/fakes/api';
import { createFakeDevice } from '../../../test/fakes/device';
import { renderApp } from '../../../test/renderApp';

function renderSettings(options = {}) {
  return renderApp({
    children: [buildChild()],
    route: { name: 'Settings' },
    ...options,
  });
}

function renderWithPermission(permission) {
  const device = createFakeDevice();
  device.pushGateway.getPermission.mockResolvedValue(permission);
  return renderSettings({ device });
}

test('saves a cycle and shows the new due date', async () => {
  await renderSettings();
  const updatedChild = buildChild({
    cycleMonths: 3,
    nextDueDate: '2028-02-29',
  });
  api.onPatch('/children/child-1').reply(200, updatedChild);
  api.onGet('/children').reply(200, buildPage([updatedChild]));

  fireEvent.press(screen.getByRole('radio', { name: '3 months' }));

  expect(await screen.findByText('Next test: 29 Feb 2028')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/children/child-1')).toEqual([
    { cycleMonths: 3 },
  ]);
});

test('returns to the saved cycle when saving fails', async () => {
  api.onPatch('/children/child-1').networkError();
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: '3 months' }));

  expect(
    await screen.findByText(/We couldn’t reach Chorong/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '6 months' })).toBeChecked();
});

test('explains that no cycle postpones the test after a Refer', async () => {
  const latestCompletedTest = buildVisionTest({ outcome: 'refer' });

  await renderSettings({ children: [buildChild({ latestCompletedTest })] });

  expect(screen.getByText(/due after one month/)).toBeOnTheScreen();
});

test('links to the system settings when notifications were refused', async () => {
  const { device } = await renderWithPermission('denied');

  fireEvent.press(await screen.findByText('Open Settings'));

  expect(device.system.openSettings).toHaveBeenCalled();
});

test('requests the permission when reminders are switched on', async () => {
  const { device } = await renderWithPermission('undetermined');

  fireEvent(
    await screen.findByRole('switch', { checked: false }),
    'valueChange',
    true,
  );

  await waitFor(() => expect(device.pushGateway.register).toHaveBeenCalled());
});

test('changes the language', async () => {
  api.onPatch('/me').reply(200, buildUser({ language: 'ko' }));
  await renderSettings();

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));

  expect(await screen.findByText('검사 주기')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toEqual([{ language: 'ko' }]);
});

test('hides the district once the region is outside Korea', async () => {
  api.onPatch('/me').reply(200, buildUser({ region: 'other' }));
  await renderSettings();

  fireEvent.press(screen.getByText('Region'));
  fireEvent.press(screen.getByRole('radio', { name: 'Outside Korea' }));

  await waitFor(() => expect(screen.queryByText('District')).toBeNull());
});

test('shares the export as a JSON file', async () => {
  const content = new ArrayBuffer(2);
  api.onGet('/me/export').reply(200, content);
  const { device } = await renderSettings();

  fireEvent.press(screen.getByText('Save a copy of your data'));

  await waitFor(() =>
    expect(device.fileSharing.shareFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^chorong-data-[\d-]+\.json$/),
      mimeType: 'application/json',
      content,
    }),
  );
});

test('shows a coordinator only the rows that apply', async () => {
  await renderSettings({ user: buildCoordinator(), children: null });

  expect(
    screen.getByText('Coordinator · Example Eye Clinic'),
  ).toBeOnTheScreen();
  expect(
    screen.queryAllByText(
      /^(Region|District|Reminders|Test cycle|Save a copy)/,
    ),
  ).toEqual([]);
});

test('lists every dependency among the licences', async () => {
  await renderSettings();

  fireEvent.press(screen.getByText('Open-source licences'));

  await screen.findByText('Pretendard');
  expect(
    Object.keys(dependencies).filter(name => !screen.queryByText(name)),
  ).toEqual([]);
});

test('signs out after a confirmation', async () => {
  const { device } = await renderSettings();

  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(screen.getAllByText('Sign out')[1]);

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(await device.tokenStorage.loadTokens()).toBeNull();
});
