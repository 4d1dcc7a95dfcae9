import { expect, test } from '@jest/globals';
import { File } from 'expo-file-system';

import { nativeShareSheet } from './native-modules';
import { createSharing } from '../sharing';

const zip = (...chunks) => ({
  name: 'askling.zip',
  mimeType: 'application/zip',
  content: new ReadableStream({
    pull(stream) {
      const chunk = chunks.shift();
      if (chunk instanceof Error) stream.error(chunk);
      else if (chunk) stream.enqueue(Uint8Array.from(chunk));
      else stream.close();
    },
  }),
});

const sharedFile = () => new File(String(nativeShareSheet.shareAsync.mock.lastCall?.[0]));

test('shares the whole file, with nothing left of a longer one before it', async () => {
  const sharing = createSharing();

  expect(await sharing.share(zip([9, 9, 9, 9, 9]))).toEqual({ status: 'done' });
  expect(await sharing.share(zip([1, 2], [3]))).toEqual({ status: 'done' });

  expect([...(await sharedFile().bytes())]).toEqual([1, 2, 3]);
  expect(nativeShareSheet.shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/askling\.zip$/),
    { mimeType: 'application/zip' }
  );
});

test('the file stays for the receiving app, until the next start', async () => {
  await createSharing().share(zip([1]));
  expect(sharedFile().exists).toBe(true);

  createSharing();
  expect(sharedFile().exists).toBe(false);
});

test('a download that breaks off shares nothing', async () => {
  expect(await createSharing().share(zip([1], new Error('Reset')))).toEqual({ status: 'failed' });
  expect(nativeShareSheet.shareAsync).not.toHaveBeenCalled();
});
