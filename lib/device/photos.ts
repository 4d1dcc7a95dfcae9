import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Image as Compressor } from 'react-native-compressor';

import type { LocalPhoto, PhotoResult, Photos, PhotoSource } from '@/lib/services';
import { PHOTO } from '@/schemas/limits';

import { attempt } from './attempt';

// iOS crops only to a square, which would cut a worksheet.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: false };

function discard({ uri }: LocalPhoto) {
  void attempt(() => new File(uri).delete());
}

async function resize(original: ImagePickerAsset): Promise<LocalPhoto> {
  // The compressor scales a small picture up to its limits. The picker gives 0 for a size unknown.
  const longestSide = Math.max(original.width, original.height) || PHOTO.maxSide;
  const side = Math.min(longestSide, PHOTO.maxSide);
  try {
    const jpeg = await Compressor.compress(original.uri, {
      compressionMethod: 'manual',
      maxWidth: side,
      maxHeight: side,
      quality: 0.8,
      output: 'jpg',
      // Asked for a file, it hands back the original whenever that is smaller, even a HEIC.
      returnableOutputType: 'base64',
    });
    if (!jpeg) throw new Error('The compressor could not read the picture');
    const file = new File(Paths.cache, `photo-${randomUUID()}.jpg`);
    await file.write(jpeg, { encoding: 'base64' });
    if (file.size > PHOTO.maxBytes) {
      discard(file);
      throw new Error('The photo is too large even after resizing');
    }
    return { uri: file.uri };
  } finally {
    discard(original);
  }
}

async function pick(source: PhotoSource): Promise<PhotoResult> {
  // The system's gallery picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const original = (await launch(PICKER_OPTIONS)).assets?.[0];
  return original ? { status: 'picked', photo: await resize(original) } : { status: 'cancelled' };
}

function explain(error: unknown): PhotoResult {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  if (code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
  if (code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT') return { status: 'unavailable' };
  return { status: 'failed' };
}

async function takePending() {
  const pending = await getPendingResultAsync();
  const original = pending && 'assets' in pending ? pending.assets?.[0] : null;
  return original ? resize(original) : null;
}

export const photos: Photos = {
  pick: (source) => pick(source).catch(explain),
  takePending: () => takePending().catch(() => null),
  // Expo's fetch refuses React Native's { uri, name, type } form parts.
  toFormPart: ({ uri }) => Promise.resolve(new File(uri)),
  discard,
};
