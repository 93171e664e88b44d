import { Directory, File, Paths } from 'expo-file-system';

// A held photo is named by its key and not by its path, because iOS moves the app's folder on update.
const folder = (): Directory => new Directory(Paths.document, 'held-photos');
const fileOf = (key: string): File => new File(folder(), `${key}.jpg`);

export async function byteSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function holdFile(key: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(fileOf(key));
}

export async function heldUri(key: string): Promise<string> {
  return fileOf(key).uri;
}

/** React Native's FormData takes a file as this description in place of a Blob. */
export async function heldPart(key: string): Promise<Blob> {
  return { uri: fileOf(key).uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export async function dropHeld(shouldDrop: (key: string) => boolean): Promise<void> {
  if (!folder().exists) return;
  for (const file of folder().list()) if (shouldDrop(file.name.replace('.jpg', ''))) file.delete();
}
