import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import type { FileSharingService } from '../fileSharing';
import { TEMPORARY_DIRECTORY } from './temporaryFiles';

/** Path separators, and the characters that a file URL or a receiving app rejects. */
const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|#%]/g;

/**
 * After a cancelled activity, such as Mail, react-native-share starts dismissing the share
 * sheet and resolves at once. UIKit ignores the dismissal of a Modal under the sheet until
 * that animation ends, which would leave the Modal on screen with no way to close it.
 */
const IOS_DISMISSAL_DURATION_MS = 600;

export const fileSharing: FileSharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
    const safeFileName = fileName.replace(RESERVED_CHARACTER_PATTERN, '_');
    const path = `${directory}/${safeFileName}`;
    await FileSystem.mkdir(directory);
    await FileSystem.writeFile(
      path,
      fromByteArray(new Uint8Array(content)),
      'base64',
    );
    // On Android this resolves before the receiving app has read the file, so
    // the file stays until the next launch.
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
    if (Platform.OS === 'ios') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
      );
    }
  },
};
