import { beforeEach, expect, jest, test } from '@jest/globals';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { useOverlays } from '@/components/overlays/store';
import { heldPart } from './held-photos';
import { dropForgottenPhotos, HELD } from './photos';
import { pickPhotos } from './pick-photos';

/** The phone's disk: each file's pixels and bytes. */
const mockDisk = new Map<string, { width: number; height: number; size: number }>();

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
      this.size = mockDisk.get(this.uri)?.size;
      this.exists = true;
    }
    create() {}
    list() {
      return [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
    }
    move(target) {
      mockDisk.set(target.uri, mockDisk.get(this.uri));
      this.delete();
    }
    delete() {
      mockDisk.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});
// A very detailed picture: a byte for each pixel at full quality.
jest.mock('expo-image-manipulator', () => {
  const context = ({ width, height }) => ({
    resize: context,
    renderAsync: async () => ({
      width,
      height,
      async saveAsync({ compress }) {
        const uri = `file:///cache/${mockDisk.size}.jpg`;
        mockDisk.set(uri, { width, height, size: width * height * compress });
        return { uri };
      },
    }),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: (uri) => context(mockDisk.get(uri)) } };
});

const picker = jest.mocked(ImagePicker);

async function pick(width: number, height: number) {
  mockDisk.set('file:///picked.heic', { width, height, size: width * height });
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked.heic' }] });
  const [held] = await pickPhotos(1);
  return (await heldPart(held.slice(HELD.length))).uri;
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test('denied access offers the settings, and opens no picker', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const picking = pickPhotos(5);
  await new Promise((resolve) => setTimeout(resolve));
  expect(useOverlays.getState().popup).toMatchObject({ confirmLabel: '설정 열기' });
  useOverlays.getState().popup.answer(true);
  expect(await picking).toEqual([]);
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  [800, 600, 800],
  [1000, 4000, 1600],
  [4000, 4000, 1200],
])('%i × %i is kept under 1 MB with a longest side of %i', async (width, height, side) => {
  const kept = mockDisk.get(await pick(width, height));
  expect(Math.max(kept.width, kept.height)).toBe(side);
  expect(kept.width / kept.height).toBeCloseTo(width / height);
  expect(kept.size).toBeLessThan(1_000_000);
});

test("a photo is held in the app's documents until no draft names it", async () => {
  const uri = await pick(800, 600);
  expect(uri).toMatch(/^file:\/\/\/documents\//);
  await dropForgottenPhotos();
  expect(mockDisk.has(uri)).toBe(false);
});
