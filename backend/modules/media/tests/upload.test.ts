import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { PHOTO } from '../../../../schemas/limits.ts';
import { atOnce } from '../../../../tests/server/support/at-once.ts';
import {
  addChild,
  backendForFile,
  createFamily,
  ok,
  uploadPhoto,
} from '../../../../tests/server/support/index.ts';
import { picture } from '../../../../tests/server/support/photos.ts';

const backend = await backendForFile();
const { parent, child } = await createFamily(backend);
const jpeg = await picture(600, 400).jpeg().toBuffer();
const paddedTo = (bytes) => Buffer.concat([jpeg], bytes);

async function stored(bytes) {
  const { imageKey } = await ok(uploadPhoto(child, bytes));
  const { body, headers } = await parent.get(`/media/${imageKey}`);
  expect(headers.get('Content-Type')).toBe('image/jpeg');
  expect(headers.get('Cache-Control')).toBe('no-store');
  return body;
}

/** Each channel as on or off, since JPEG shifts exact values. */
async function colourAt(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

test('a sideways photo with GPS tags is stored upright, within 2048 px and clean', async () => {
  const redHalf = await picture(2000, 3000, 'red').png().toBuffer();
  const sideways = await picture(4000, 3000, 'blue')
    .composite([{ input: redHalf, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD0: { Model: 'Family phone' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 27/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Family phone')).toBe(true);

  const photo = await stored(sideways);
  const { width, height, exif, xmp, iptc, icc, orientation } = await sharp(photo).metadata();
  expect([width, height]).toEqual([1536, 2048]);
  expect(await colourAt(photo, 1500, 10)).toEqual([1, 0, 0]);
  expect(await colourAt(photo, 10, 2000)).toEqual([0, 0, 1]);
  expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
});

test.each(['png', 'webp'] as const)(
  'a see-through %s is put on white, and not enlarged',
  async (format) => {
    const photo = await stored(await picture(60, 40, 'transparent').toFormat(format).toBuffer());
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 60, height: 40 });
    expect(await colourAt(photo, 0, 0)).toEqual([1, 1, 1]);
  }
);

test('a photo of exactly 5 MB is taken', async () => {
  expect((await uploadPhoto(child, paddedTo(PHOTO.maxBytes))).status).toBe(201);
});

test.each([
  ['text', 400, 'photo_format', () => 'my homework'],
  [
    'an SVG',
    400,
    'photo_format',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['a GIF', 400, 'photo_format', () => picture().gif().toBuffer()],
  ['a TIFF', 400, 'photo_format', () => picture().tiff().toBuffer()],
  ['an AVIF', 400, 'photo_format', () => picture().avif().toBuffer()],
  ['an empty file', 400, 'photo_damaged', () => ''],
  ['a JPEG cut in its header', 400, 'photo_damaged', () => jpeg.subarray(0, 50)],
  ['half a JPEG', 400, 'photo_damaged', () => jpeg.subarray(0, jpeg.length / 2)],
  ['a byte over 5 MB', 413, 'photo_too_heavy', () => paddedTo(PHOTO.maxBytes + 1)],
  ['56 megapixels', 413, 'photo_too_many_pixels', () => picture(8000, 7000).jpeg().toBuffer()],
])('%s is refused with %i and %s', async (_, status, reason, make) => {
  const reply = await uploadPhoto(child, await make());
  expect([reply.status, reply.body.error?.reason]).toEqual([status, reason]);
});

test('uploads on slow lines hold no other back, and still arrive', async () => {
  const form = new FormData();
  form.append('file', new Blob([jpeg]));
  const encoded = new Response(form);
  const bytes = await encoded.bytes();
  const headers = {
    Authorization: `Bearer ${child.token}`,
    'Content-Type': encoded.headers.get('Content-Type'),
    'Content-Length': bytes.length,
  };
  const slow = [1, 2, 3, 4].map(() => request(`${backend.url}/media`, { method: 'POST', headers }));
  await Promise.all(
    slow.map((upload) => new Promise((sent) => upload.write(bytes.subarray(0, 100), sent)))
  );

  expect((await uploadPhoto(child, jpeg)).status).toBe(201);
  for (const upload of slow) {
    const [response] = await once(upload.end(bytes.subarray(100)), 'response');
    expect(response.resume().statusCode).toBe(201);
  }
});

test('a request without a file names the field', async () => {
  for (const body of [{}, new FormData()]) {
    expect((await child.post('/media', body)).body.error).toMatchObject({ field: 'file' });
  }
});

test('no photo is stored before the parent has agreed', async () => {
  const family = await createFamily(backend, { consent: false });
  expect((await uploadPhoto(family.child, jpeg)).code).toBe('consent_needed');
});

test('a family’s children share two hundred uploads a day', async () => {
  const children = [child, await addChild(parent, { name: 'Leo', pin: '7310' })];
  const tiny = await picture(8, 8).jpeg().toBuffer();
  const replies = await atOnce(204, (n) => uploadPhoto(children[n % 2], tiny));
  expect(replies).toEqual({ ok: 200, daily_limit: 4 });
});

test('a folder that can’t be written says so and leaves no row, and the retry works', async () => {
  const { child: uploader } = await createFamily(backend);
  const folder = backend.deps.settings.MEDIA_DIR;
  // A file in the folder's place stops root too, which permissions would not.
  await rename(folder, `${folder}-away`);
  await writeFile(folder, '');
  const { code } = await uploadPhoto(uploader, jpeg);
  await rm(folder);
  await rename(`${folder}-away`, folder);

  expect(code).toBe('unavailable');
  expect(await backend.db.all('SELECT 1 FROM photos WHERE childId = ?', [uploader.id])).toEqual([]);
  expect((await uploadPhoto(uploader, jpeg)).status).toBe(201);
});
