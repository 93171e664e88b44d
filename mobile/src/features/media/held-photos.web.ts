import { delMany, get, keys, set } from 'idb-keyval';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function byteSize(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function holdFile(key: string, uri: string): Promise<void> {
  await set(key, await blobAt(uri));
}

/** @alias In a browser, holding a file already leaves the original where it is. */
export const holdCopy = holdFile;

export function heldPart(key: string): Promise<Blob | undefined> {
  return get<Blob>(key);
}

export async function heldUri(key: string): Promise<string | undefined> {
  const blob = await heldPart(key);
  return blob && URL.createObjectURL(blob);
}

export async function dropHeld(shouldDrop: (key: string) => boolean): Promise<void> {
  await delMany((await keys<string>()).filter(shouldDrop));
}
