import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const FOLDER = 'held-photos';

/**
 * iOS backs up an app's documents but not its cache, so unsent photos go in the cache there.
 * On Android the app has no backups, and the documents are the safer place.
 */
function folder(): Directory {
  const inDocuments = new Directory(Paths.document, FOLDER);
  if (Platform.OS !== 'ios') return inDocuments;
  const inCache = new Directory(Paths.cache, FOLDER);
  // Version 1.0.0 kept them in the documents on iOS too.
  if (inDocuments.exists) {
    inCache.create({ idempotent: true });
    for (const file of inDocuments.list()) file.moveSync(new File(inCache, file.name));
    inDocuments.delete();
  }
  return inCache;
}

// A held photo is named by its key and not by its path, because iOS moves the app's folder on update.
const fileOf = (key: string): File => new File(folder(), `${key}.jpg`);

export async function byteSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function holdCopy(key: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(key));
}

/** Moves the file, in place of any that the key held before. */
export async function holdFile(key: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  if (fileOf(key).exists) fileOf(key).delete();
  await new File(uri).move(fileOf(key));
}

export async function heldUri(key: string): Promise<string | undefined> {
  return fileOf(key).uri;
}

/** Gives nothing if the file is gone. React Native's FormData takes this description in place of a Blob. */
export async function heldPart(key: string): Promise<Blob | undefined> {
  const { exists, uri } = fileOf(key);
  return exists ? ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob) : undefined;
}

export async function dropHeld(shouldDrop: (key: string) => boolean): Promise<void> {
  if (!folder().exists) return;
  for (const file of folder().list()) if (shouldDrop(file.name.replace('.jpg', ''))) file.delete();
}
