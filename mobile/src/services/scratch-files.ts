import { Directory, Paths } from 'expo-file-system';

export const EXPORTS_FOLDER = 'exports';

/** Removes the member's exports, and the copies that the photo libraries leave in the cache. */
export async function clearScratchFiles(): Promise<void> {
  for (const name of [EXPORTS_FOLDER, 'ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
