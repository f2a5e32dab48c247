import fc from 'fast-check';

import {
  convertToFrameBox,
  convertToPreviewBox,
  type FaceTrack,
  getFaceCrop,
  getUploadRegion,
  updateFaceTrack,
} from './faceTracking';

const frameSize = { width: 1080, height: 1920 };
const faceBox = { x: 500, y: 800, width: 60, height: 80 };
const result = { faceBox, faceCount: 1, frameSize, isCropped: false };
const track = { faceBox, frameSize, consecutiveCropCount: 0 };

test("the crop is a square of three times the face's longer side", () => {
  expect(getFaceCrop(faceBox, frameSize)).toEqual({
    x: 410,
    y: 720,
    width: 240,
    height: 240,
  });
});

test('the crop contains the face and lies inside the frame', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 600 }),
      fc.nat(1080),
      fc.nat(1920),
      (side, left, top) => {
        const x = Math.min(left, frameSize.width - side);
        const y = Math.min(top, frameSize.height - side);
        const crop = getFaceCrop(
          { x, y, width: side, height: side },
          frameSize,
        );
        const edgesX = [0, crop.x, x, x + side, crop.x + crop.width, 1080];
        const edgesY = [0, crop.y, y, y + side, crop.y + crop.height, 1920];

        expect([...edgesX].sort((a, b) => a - b)).toEqual(edgesX);
        expect([...edgesY].sort((a, b) => a - b)).toEqual(edgesY);
      },
    ),
  );
});

test("a box in a crop is offset by the crop's origin", () => {
  expect(
    convertToFrameBox(
      { x: 90, y: 80, width: 60, height: 80 },
      getFaceCrop(faceBox, frameSize),
    ),
  ).toEqual(faceBox);
});

test.each([
  ['the face is lost', { faceBox: null, faceCount: 0 }],
  ['a second face is in view', { faceCount: 2 }],
  ['the face is next to the phone', { faceBox: { ...faceBox, width: 300 } }],
])('the whole frame is sent when %s', (_, overrides) => {
  const nextTrack = updateFaceTrack(track, { ...result, ...overrides });

  expect(getUploadRegion(nextTrack, frameSize)).toBeUndefined();
});

test('the whole frame is sent after the frame size changes', () => {
  expect(getUploadRegion(track, { width: 720, height: 1280 })).toBeUndefined();
});

test('a tracked face is sent in a whole frame once after every 20 crops', () => {
  let currentTrack: FaceTrack | null = null;
  const wholeFrameIndices = [];
  for (let index = 0; index < 50; index++) {
    const isCropped: boolean =
      getUploadRegion(currentTrack, frameSize) !== undefined;
    if (!isCropped) {
      wholeFrameIndices.push(index);
    }
    currentTrack = updateFaceTrack(currentTrack, { ...result, isCropped });
  }

  expect(wholeFrameIndices).toEqual([0, 21, 42]);
});

test('the preview box is mirrored, scaled and cropped like the live image', () => {
  expect(
    convertToPreviewBox({ x: 0, y: 960, width: 100, height: 100 }, frameSize, {
      width: 540,
      height: 600,
    }),
  ).toEqual({ x: 490, y: 300, width: 50, height: 50 });
});
