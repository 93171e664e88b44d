import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadFile } from './save-file';
import { SERVER_URL } from './server-url';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: Object.assign(
    jest.fn((...parts) => ({ uri: parts.join('/'), parentDirectory: { create() {} } })),
    { downloadFileAsync: jest.fn() },
  ),
}));

test('a download is offered in the share sheet only once all of it has arrived', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(downloadFile('my-data.zip', 'application/zip', '/file')).rejects.toThrow('Connection lost');
  expect(shareAsync).not.toHaveBeenCalled();

  await downloadFile('my-data.zip', 'application/zip', '/file');
  expect(File.downloadFileAsync.mock.lastCall[0]).toBe(`${SERVER_URL}/file`);
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/my-data.zip', { mimeType: 'application/zip' });
});
