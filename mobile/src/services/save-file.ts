import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS_FOLDER } from './scratch-files';
import { SERVER_URL } from './server-url';

/** Hands a text file to the member, through the share sheet. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Streams a file from our server to the disk, however large it is, and then offers it in the share sheet. */
export async function downloadFile(name: string, mimeType: string, path: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS_FOLDER, name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await File.downloadFileAsync(SERVER_URL + path, file, { idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
