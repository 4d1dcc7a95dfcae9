import { beforeEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';

import { PHOTO } from '@/schemas/limits';

import { codedError, DENIED, nativePicker } from './native-modules';
import { photos } from '../photos';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x80, 0x00, 0xff, 0xd9]);

const mockCompress = jest.fn(async (_uri: string, _options: object) => JPEG.toString('base64'));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      image_compress: (uri: string, options: object) => mockCompress(uri, options),
    }),
  },
}));

const cachedFiles = () => Paths.cache.list().map(({ uri }) => uri);

function pickerResult(width = 4032, height = 3024) {
  const original = new File(Paths.cache, 'original.heic');
  original.writeSync('a full-size picture');
  return { canceled: false, assets: [{ uri: original.uri, width, height }] };
}

async function takePhoto(width?: number, height?: number) {
  nativePicker.launchCameraAsync.mockResolvedValueOnce(pickerResult(width, height));
  const result = await photos.pick('camera');
  if (result.status !== 'picked') throw new Error(`The photo was ${result.status}`);
  return result.photo;
}

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('a photo becomes a JPEG, and the full-size original is deleted', async () => {
  const photo = await takePhoto();

  expect(Buffer.from(await new File(photo.uri).bytes())).toEqual(JPEG);
  expect(cachedFiles()).toEqual([photo.uri]);
  expect(nativePicker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: false,
  });
});

test.each([
  { width: 4032, height: 3024, side: 2048 },
  { width: 1080, height: 2400, side: 2048 },
  { width: 600, height: 800, side: 800 },
  { width: 0, height: 0, side: 2048 },
])('a picture of $width × $height is fitted to $side', async ({ width, height, side }) => {
  await takePhoto(width, height);

  expect(mockCompress.mock.lastCall?.[1]).toMatchObject({
    compressionMethod: 'manual',
    output: 'jpg',
    maxWidth: side,
    maxHeight: side,
  });
});

test("the form part goes through Expo's fetch with its bytes and a file name", async () => {
  const { installFormDataPatch } = jest.requireActual<typeof import('expo/src/winter/FormData')>(
    'expo/src/winter/FormData'
  );
  const form = new (installFormDataPatch(ReactNativeFormData))();
  form.append('file', await photos.toFormPart(await takePhoto()));

  const body = Buffer.from((await convertFormDataAsync(form as FormData)).body);

  expect(body.toString()).toMatch(/name="file"; filename="photo-[\w-]+\.jpg"/);
  expect(body.includes(JPEG)).toBe(true);
});

test('a discarded photo leaves no file, and discarding twice is harmless', async () => {
  const photo = await takePhoto();

  photos.discard(photo);
  photos.discard(photo);

  expect(cachedFiles()).toEqual([]);
});

test('a denied camera is never opened', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);

  expect(await photos.pick('camera')).toEqual({ status: 'denied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the gallery opens without asking for any permission', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce(pickerResult());

  expect(await photos.pick('gallery')).toMatchObject({ status: 'picked' });
  expect(nativePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('closing the picker is a cancellation', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photos.pick('gallery')).toEqual({ status: 'cancelled' });
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
  ['ERR_FAILED_TO_PICK_MEDIA', 'failed'],
])("the picker's %s is reported as %s", async (code, status) => {
  nativePicker.launchCameraAsync.mockRejectedValueOnce(codedError(code));

  expect(await photos.pick('camera')).toEqual({ status });
});

test.each([
  ['throws', () => Promise.reject(new Error('Out of memory'))],
  ['returns nothing', async () => ''],
  ['stays over the limit', async () => Buffer.alloc(PHOTO.maxBytes + 1).toString('base64')],
])('a compressor that %s is a failure that leaves no file', async (_name, compress) => {
  nativePicker.launchCameraAsync.mockResolvedValueOnce(pickerResult());
  mockCompress.mockImplementationOnce(compress);

  expect(await photos.pick('camera')).toEqual({ status: 'failed' });
  expect(cachedFiles()).toEqual([]);
});

test('the photo that was taken while Android closed the app is recovered', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValueOnce(pickerResult());

  expect(await photos.takePending()).toEqual({ uri: expect.stringMatching(/\.jpg$/) });
});

test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'Lost' }])(
  'a pending result of %j gives no photo',
  async (pending) => {
    nativePicker.getPendingResultAsync.mockResolvedValueOnce(pending);

    expect(await photos.takePending()).toBeNull();
  }
);
