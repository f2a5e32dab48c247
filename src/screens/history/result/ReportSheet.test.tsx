import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChild } from '../../../../test/factories/child';
import { buildVisionTest } from '../../../../test/factories/visionTest';
import { api } from '../../../../test/fakes/api';
import { renderApp } from '../../../../test/renderApp';

const pdf = new ArrayBuffer(4);

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openReportSheet() {
  const app = await renderApp({
    children: [buildChild({ latestCompletedTest: buildVisionTest() })],
    route: { name: 'Result', params: { testId: 'test-1' } },
  });
  pressButton('Share report');
  return app;
}

test('the report is shared in the chosen language', async () => {
  api
    .onGet('/tests/test-1/report', { params: { language: 'ko' } })
    .reply(200, pdf);
  const { device } = await openReportSheet();

  fireEvent.press(screen.getByRole('tab', { name: '한국어' }));
  pressButton('Share PDF');

  await waitFor(() => expect(screen.queryByText('Share PDF')).toBeNull());
  expect(device.fileSharing.shareFile).toHaveBeenCalledWith({
    fileName: 'chorong-report-2026-03-10-ko.pdf',
    mimeType: 'application/pdf',
    content: pdf,
  });
});

test('shows a failed download', async () => {
  api.onGet('/tests/test-1/report').networkError();
  await openReportSheet();

  pressButton('Share PDF');

  expect(
    await screen.findByText(/We couldn’t reach Chorong/),
  ).toBeOnTheScreen();
});

test('shows a failure of the share sheet', async () => {
  api.onGet('/tests/test-1/report').reply(200, pdf);
  const { device } = await openReportSheet();
  device.fileSharing.shareFile.mockRejectedValue(new Error('No space left.'));

  pressButton('Share PDF');

  expect(
    await screen.findByText(/We couldn’t open the share sheet/),
  ).toBeOnTheScreen();
});

test('the report is unavailable offline', async () => {
  const { device } = await openReportSheet();

  act(() => device.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});
