import { delMany, get, keys, set } from 'idb-keyval';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function byteSize(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function holdFile(key: string, uri: string): Promise<void> {
  await set(key, await blobAt(uri));
}

export async function heldPart(key: string): Promise<Blob> {
  return (await get<Blob>(key)) ?? new Blob();
}

export async function heldUri(key: string): Promise<string> {
  return URL.createObjectURL(await heldPart(key));
}

export async function dropHeld(shouldDrop: (key: string) => boolean): Promise<void> {
  await delMany((await keys<string>()).filter(shouldDrop));
}
