import { beforeEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { closePopup, useOverlays } from '@/components/overlays/store';
import { heldPart, heldUri } from './held-photos';
import { dropForgottenPhotos, HELD, pickPhotos } from './photos';

/** The phone's files by URI. A saved JPEG takes `density` bytes a pixel at full quality. */
const mockFiles = new Map();

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const editing = (image) => ({
    resize: (size) => editing({ ...image, ...size }),
    renderAsync: async () => ({
      ...image,
      async saveAsync({ compress }) {
        const uri = `cache/${image.width}-${compress}.jpg`;
        mockFiles.set(uri, { ...image, size: image.width * image.height * image.density * compress });
        return { uri };
      },
    }),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: (uri) => editing(mockFiles.get(uri)) } };
});
jest.mock('expo-file-system', () => {
  const file = (uri) => ({
    uri,
    name: uri.split('/').at(-1),
    size: mockFiles.get(uri)?.size,
    move: (to) => mockFiles.set(to.uri, mockFiles.get(uri)).delete(uri),
    delete: () => mockFiles.delete(uri),
  });
  const folder = (uri) => ({
    uri,
    exists: true,
    create: () => undefined,
    list: () => [...mockFiles.keys()].filter((each) => each.startsWith(uri)).map(file),
  });
  const at = (parts) => parts.map((part) => part.uri ?? part).join('/');
  return {
    Paths: { document: 'documents' },
    File: jest.fn((...parts) => file(at(parts))),
    Directory: jest.fn((...parts) => folder(at(parts))),
  };
});

function choose(...images) {
  images.forEach((image, index) => mockFiles.set(`library/${index}`, image));
  const assets = images.map((_image, index) => ({ uri: `library/${index}` }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets });
}
const stored = async (held: string) => mockFiles.get(await heldUri(held.slice(HELD.length)));
const SMALL = { width: 800, height: 600, density: 0.3 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
});

test('a photo comes to at most 1600 px and under 1 MB, and a small one is not enlarged', async () => {
  choose({ width: 3024, height: 4032, density: 0.3 }, { width: 4000, height: 3000, density: 1.2 }, SMALL);
  const [portrait, busy, small] = await Promise.all((await pickPhotos(5)).map(stored));
  expect(portrait).toMatchObject({ width: 1200, height: 1600 });
  expect(busy.size).toBeLessThan(1_000_000);
  expect(small).toMatchObject({ width: 800, height: 600 });
});

test("a picked photo waits in the app's own folder until nothing names it", async () => {
  choose(SMALL);
  const [held] = await pickPhotos(1);
  expect(await heldPart(held.slice(HELD.length))).toMatchObject({
    uri: expect.stringMatching(/^documents\/held-photos\//),
    type: 'image/jpeg',
  });
  await dropForgottenPhotos();
  expect(await stored(held)).toBeUndefined();
});

test('photos past the limit are left out, with a word', async () => {
  choose(SMALL, SMALL, SMALL);
  expect(await pickPhotos(2)).toHaveLength(2);
  expect(useOverlays.getState().toast).toContain('2장까지');
});

test('denied access points to settings and opens no picker', async () => {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const picking = pickPhotos(5);
  await waitFor(() => expect(useOverlays.getState().popup).toMatchObject({ confirmLabel: '설정 열기' }));
  closePopup(true);
  expect(await picking).toEqual([]);
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
