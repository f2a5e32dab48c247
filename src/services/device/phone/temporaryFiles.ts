import { Dirs, FileSystem } from 'react-native-file-access';

/** Holds camera frames and shared files. Neither platform backs up the cache directory. */
export const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/chorong`;

/** Deletes shared files, and frames that a terminated process left behind. */
export async function deleteTemporaryFiles(): Promise<void> {
  if (await FileSystem.exists(TEMPORARY_DIRECTORY)) {
    await FileSystem.unlink(TEMPORARY_DIRECTORY);
  }
}
