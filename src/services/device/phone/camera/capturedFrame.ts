import { FileSystem } from 'react-native-file-access';
import type { Image } from 'react-native-nitro-image';
import { v4 as createUuid } from 'uuid';

import type { Rectangle } from '../../../../domain/geometry';
import type { CapturedFrame } from '../../camera';
import { TEMPORARY_DIRECTORY } from '../temporaryFiles';

/** iOS would clip such a region silently, which would offset every coordinate in it. */
function assertRegionInside(region: Rectangle, image: Image): void {
  const { x, y, width, height } = region;
  if (x < 0 || y < 0 || x + width > image.width || y + height > image.height) {
    throw new RangeError(
      `region ${width}x${height} at (${x}, ${y}) exceeds the ${image.width}x${image.height} frame.`,
    );
  }
}

/** Takes ownership of `image`. */
export function createCapturedFrame(
  image: Image,
  focalLengthPx: number | null,
): CapturedFrame {
  const ownedImages = [image];
  const savedPaths: Promise<string>[] = [];

  async function cropImage(region: Rectangle): Promise<Image> {
    assertRegionInside(region, image);
    const { x, y, width, height } = region;
    const crop = await image.cropAsync(x, y, x + width, y + height);
    // Disposed in release: on Android a full-size crop can share the source's bitmap.
    ownedImages.push(crop);
    return crop;
  }

  async function saveJpeg(
    quality: number,
    region: Rectangle | undefined,
  ): Promise<string> {
    const source = region ? await cropImage(region) : image;
    const path = `${TEMPORARY_DIRECTORY}/${createUuid()}.jpg`;
    await source.saveToFileAsync(path, 'jpg', quality);
    return path;
  }

  return {
    width: image.width,
    height: image.height,
    focalLengthPx,

    async encodeJpeg(quality, region) {
      const path = saveJpeg(quality, region);
      savedPaths.push(path);
      return {
        uri: `file://${await path}`,
        name: 'frame.jpg',
        type: 'image/jpeg',
      };
    },

    async release() {
      const results = await Promise.allSettled(savedPaths.splice(0));
      ownedImages.splice(0).forEach(ownedImage => ownedImage.dispose());
      await Promise.all(
        results
          .filter(result => result.status === 'fulfilled')
          .map(result => FileSystem.unlink(result.value)),
      );
    },
  };
}
