import { beforeEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import fc from 'fast-check';
import { Linking, Platform } from 'react-native';
import { useOverlays } from '@/components/overlays/store';
import { heldPart } from './held-photos';
import { planCuts } from './long-pictures';
import { dropForgottenPhotos, HELD, isUnusable, pickedPhotos, uploadPhoto } from './photos';
import { pickPhotos, preparePhotos } from './pick-photos';

/** The phone's disk: each file's pixels and bytes. */
const mockDisk = new Map();
const mockMemory = { open: 0, most: 0 };

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  const under = (prefix) => [...mockDisk.keys()].filter((uri) => uri.startsWith(prefix));
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
      this.size = mockDisk.get(this.uri)?.size;
      this.exists = under(this.uri).length > 0;
    }
    create() {}
    list() {
      return under(this.uri).map((uri) => new Entry(uri));
    }
    async copy(target) {
      mockDisk.set(target.uri, mockDisk.get(this.uri));
    }
    async move(target) {
      this.moveSync(target);
    }
    moveSync(target) {
      mockDisk.set(target.uri, mockDisk.get(this.uri));
      this.delete();
    }
    delete() {
      for (const uri of under(this.uri)) mockDisk.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});
// A very detailed picture: a byte for each pixel at full quality.
jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    const picture = { ...mockDisk.get(source), top: 0 };
    const release = () => (mockMemory.open -= 0.5);
    mockMemory.most = Math.max(mockMemory.most, (mockMemory.open += 1));
    async function saveAsync({ compress, format }) {
      const uri = `file:///cache/ImageManipulator/${mockDisk.size}.${format}`;
      mockDisk.set(uri, { ...picture, format, size: picture.width * picture.height * compress });
      return { uri };
    }
    const context = {
      release,
      crop: ({ originY }) => Object.assign(picture, { top: originY }) && context,
      resize: (size) => Object.assign(picture, size) && context,
      renderAsync: async () => ({ release, saveAsync }),
    };
    return context;
  }
  return { SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' }, ImageManipulator: { manipulate } };
});

const picker = jest.mocked(ImagePicker);
const popup = () => useOverlays.getState().popup;

function picture(width, height, mimeType = 'image/jpeg') {
  const uri = `file:///picked/${width}x${height}`;
  mockDisk.set(uri, { width, height, size: width * height });
  return { uri, width, height, mimeType };
}

async function storedFile(held) {
  await pickedPhotos.get(held)?.prepared;
  const { uri } = await heldPart(held.slice(HELD.length));
  return { uri, ...mockDisk.get(uri) };
}
const prepare = async (sources, max = 1) => Promise.all((await preparePhotos(sources, max)).map(storedFile));

function pickFrom(label) {
  const picking = pickPhotos(5);
  popup()
    .items.find((item) => item.label === label)
    .onPress();
  return picking;
}

beforeEach(() => jest.clearAllMocks());

test('the library opens without a permission, and is asked for a compatible format', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [picture(800, 600)] });
  expect(await pickFrom('앨범에서 고르기')).toHaveLength(1);
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync.mock.calls[0][0].preferredAssetRepresentationMode).toBe('compatible');
});

test('a photo can be taken', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ assets: [picture(800, 600)] });
  expect(await storedFile((await pickFrom('사진 찍기'))[0])).toMatchObject({ width: 800 });
});

test.each([
  ['사진 찍기', '카메라 접근이 꺼져 있어요'],
  ['앨범에서 고르기', '사진 접근이 꺼져 있어요'],
])('a real denial offers the settings: %s', async (label, title) => {
  for (const ask of ['requestCamera', 'getCamera', 'getMediaLibrary'])
    picker[`${ask}PermissionsAsync`].mockResolvedValue({ granted: false, status: 'denied' });
  picker.launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const picking = pickFrom(label);
  await waitFor(() => expect(popup()).toMatchObject({ title, confirmLabel: '설정 열기' }));
  popup().answer(true);
  expect(await picking).toEqual([]);
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [800, 600, 800],
  [1080, 2640, 1600],
  [4000, 4000, 1200],
])('%i × %i is kept under 1 MB with a longest side of %i', async (width, height, side) => {
  const [kept, ...others] = await prepare([picture(width, height)], 10);
  expect(others).toEqual([]);
  expect(Math.max(kept.width, kept.height)).toBe(side);
  expect(kept.width / kept.height).toBeCloseTo(width / height);
  expect(kept.size).toBeLessThan(1_000_000);
});

test('one photo is decoded at a time, and each is released', async () => {
  await prepare([picture(4000, 3000), picture(3000, 4000), picture(4000, 4000)], 3);
  expect(mockMemory).toEqual({ open: 0, most: 1 });
});

test('a picture that may be transparent is sent in a format that keeps it so', async () => {
  const kept = await prepare([picture(80, 60, 'image/png'), picture(90, 60)], 2);
  expect(kept.map(({ format }) => format)).toEqual(['webp', 'jpeg']);
});

test('a long screenshot is cut into pieces at its full width', async () => {
  const pieces = await prepare([picture(1080, 12_000)], 10);
  expect(pieces).toMatchObject(Array.from({ length: 8 }, (_, at) => ({ top: at * 1500, width: 1080, height: 1500 })));
});

test.each([true, false])('with no room to cut it, the member is asked first (answer: %s)', async (answer) => {
  const preparing = prepare([picture(1080, 12_000)], 3);
  expect(popup()).toMatchObject({ title: '사진이 너무 길어요' });
  popup().answer(answer);
  expect(await preparing).toHaveLength(answer ? 1 : 0);
});

test('cuts cover each picture exactly, and never take more than the room', () => {
  const source = fc.record({ width: fc.integer({ min: 1, max: 5000 }), height: fc.integer({ min: 1, max: 30_000 }) });
  fc.assert(
    fc.property(fc.array(source, { maxLength: 6 }), fc.nat(9), (sources, spare) => {
      const plans = planCuts(sources, sources.length + spare);
      expect(plans.flatMap(({ bands }) => bands).length).toBeLessThanOrEqual(sources.length + spare);
      for (const { source, bands } of plans)
        expect([0, ...bands.map(({ top, height }) => top + height)]).toEqual([
          ...bands.map(({ top }) => top),
          source.height,
        ]);
    }),
    { seed: 15 },
  );
});

test('a photo is held outside the backups until no draft names it', async () => {
  const [{ uri }] = await prepare([picture(800, 600)]);
  expect(uri).toContain(Platform.OS === 'ios' ? '/cache/' : '/documents/');
  await dropForgottenPhotos();
  expect(mockDisk.has(uri)).toBe(false);
});

test('a photo that version 1.0.0 held is still there, and leaves the backups on iOS', async () => {
  const before = 'file:///documents/held-photos/old.jpg';
  mockDisk.set(before, { size: 123 });
  expect(await storedFile(`${HELD}old`)).toMatchObject({ size: 123 });
  expect(mockDisk.has(before)).toBe(Platform.OS !== 'ios');
});

test('a photo that the system has removed is reported, and not retried for ever', async () => {
  const error = await uploadPhoto(`${HELD}gone`).catch((reason) => reason);
  expect([isUnusable(error), error.message]).toEqual([true, expect.stringContaining('다시 골라 주세요')]);
});
