import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { fileSharing } from './fileSharing';
import { deleteTemporaryFiles } from './temporaryFiles';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));

const report = {
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
  content: new Uint8Array([0x25, 0x50, 0x44, 0x46, 0xff]).buffer,
};

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test('writes the bytes unchanged', async () => {
  await fileSharing.shareFile(report);

  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/chorong/uuid/report.pdf',
    'JVBERv8=',
    'base64',
  );
});

test('opens the share sheet so that cancelling is not an error', async () => {
  await fileSharing.shareFile(report);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/chorong/uuid/report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test("on iOS, resolves only after the share sheet's dismissal animation", async () => {
  jest.useFakeTimers();
  const onClosed = jest.fn();

  fileSharing.shareFile(report).then(onClosed);

  await jest.advanceTimersByTimeAsync(500);
  expect(onClosed).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onClosed).toHaveBeenCalled();
});

test('replaces reserved characters in the file name', async () => {
  await fileSharing.shareFile({ ...report, fileName: '하린/#1 결과.pdf' });

  const [path] = FileSystem.writeFile.mock.lastCall;
  expect(path).toBe('/cache/chorong/uuid/하린__1_결과.pdf');
});

test.each([
  [true, [['/cache/chorong']]],
  [false, []],
])(
  'deleteTemporaryFiles unlinks the directory only if it exists (%p)',
  async (isPresent, expectedCalls) => {
    FileSystem.exists.mockResolvedValue(isPresent);

    await deleteTemporaryFiles();

    expect(FileSystem.unlink.mock.calls).toEqual(expectedCalls);
  },
);
