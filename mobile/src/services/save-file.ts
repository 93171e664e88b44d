import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS_FOLDER } from './scratch-files';

/** Hands a text file to the member, through the share sheet. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}
