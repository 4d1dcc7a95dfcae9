import { Asset } from 'expo-asset';

import type { LocalPhoto, PhotoResult, Photos, PhotoSource } from '@/lib/services';
import { PHOTO } from '@/schemas/limits';

import worksheet from '../assets/worksheet.jpg';
import { setSwitches, switches } from './switchboard';

const load = async (uri: string) => (await fetch(uri)).blob();

const photographWorksheet = () => load(Asset.fromModule(worksheet).uri);

function chooseFile() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  document.body.append(input);
  return new Promise<Blob | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

async function resize(picture: Blob): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(picture);
  const scale = Math.min(1, PHOTO.maxSide / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(bitmap.width * scale),
    height: Math.round(bitmap.height * scale),
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // Like a file on a phone, and unlike a blob address, a data address survives a restart.
  return { uri: canvas.toDataURL('image/jpeg', 0.8) };
}

async function pick(source: PhotoSource): Promise<PhotoResult> {
  const status = switches()[source];
  if (status) return { status };
  try {
    const picture = await (source === 'camera' ? photographWorksheet() : chooseFile());
    return picture ? { status: 'picked', photo: await resize(picture) } : { status: 'cancelled' };
  } catch {
    return { status: 'failed' };
  }
}

export const photos: Photos = {
  pick,
  async takePending() {
    if (!switches().pendingPhoto) return null;
    setSwitches({ pendingPhoto: false });
    return resize(await photographWorksheet());
  },
  toFormPart: ({ uri }) => load(uri),
  // A data address leaves no file behind.
  discard: () => undefined,
};
