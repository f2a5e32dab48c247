import { FileSystem } from 'react-native-file-access';

import { createCapturedFrame } from './capturedFrame';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { unlink: jest.fn() },
}));

const region = { x: 100, y: 200, width: 300, height: 400 };

function buildFrame() {
  const crop = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
  const image = {
    width: 1080,
    height: 1920,
    cropAsync: jest.fn(async () => crop),
    saveToFileAsync: jest.fn(),
    dispose: jest.fn(),
  };
  return { frame: createCapturedFrame(image, 1400), image, crop };
}

function getDeletedUris() {
  return FileSystem.unlink.mock.calls.map(([path]) => `file://${path}`);
}

beforeEach(() => jest.clearAllMocks());

test('encodes the whole frame as an upload part', async () => {
  const { frame, image } = buildFrame();

  const part = await frame.encodeJpeg(90);

  const [path] = image.saveToFileAsync.mock.lastCall;
  expect(part).toEqual({
    uri: `file://${path}`,
    name: 'frame.jpg',
    type: 'image/jpeg',
  });
});

test('crops by start and end coordinates', async () => {
  const { frame, image, crop } = buildFrame();

  await frame.encodeJpeg(90, region);

  expect(image.cropAsync).toHaveBeenCalledWith(100, 200, 400, 600);
  expect(crop.saveToFileAsync).toHaveBeenCalled();
});

test('rejects a region outside the frame', async () => {
  const { frame } = buildFrame();

  await expect(frame.encodeJpeg(90, { ...region, x: 900 })).rejects.toThrow(
    'exceeds the 1080x1920 frame',
  );
});

test('release deletes every file', async () => {
  const { frame } = buildFrame();
  const parts = [
    await frame.encodeJpeg(90),
    await frame.encodeJpeg(90, region),
  ];

  await frame.release();

  expect(getDeletedUris()).toEqual(parts.map(part => part.uri));
});

test('release waits for an encoding in progress', async () => {
  const { frame } = buildFrame();

  const [part] = await Promise.all([
    frame.encodeJpeg(90, region),
    frame.release(),
  ]);

  expect(getDeletedUris()).toEqual([part.uri]);
});

test('releasing twice disposes of each image once', async () => {
  const { frame, image, crop } = buildFrame();
  await frame.encodeJpeg(90, region);

  await frame.release();
  await frame.release();

  expect(image.dispose).toHaveBeenCalledTimes(1);
  expect(crop.dispose).toHaveBeenCalledTimes(1);
});
