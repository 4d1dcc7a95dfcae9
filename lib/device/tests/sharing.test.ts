import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';

import { nativeShareSheet } from './native-modules';
import { createSharing } from '../sharing';

const download = {
  url: 'http://127.0.0.1/family/export',
  headers: { Authorization: 'Bearer parent' },
  fileName: 'askling.zip',
  mimeType: 'application/zip',
};

const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const sharedFile = () => new File(String(nativeShareSheet.shareAsync.mock.lastCall?.[0]));

test('downloads with the token and shares the file, as often as asked', async () => {
  const sharing = createSharing();

  expect(await sharing.shareDownload(download)).toEqual({ status: 'done' });
  expect(await sharing.shareDownload(download)).toEqual({ status: 'done' });

  expect(downloadFile.mock.lastCall?.[2]).toEqual({ headers: download.headers, idempotent: true });
  expect(nativeShareSheet.shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/askling\.zip$/),
    { mimeType: 'application/zip' }
  );
});

test('the file stays for the receiving app, until the next start', async () => {
  await createSharing().shareDownload(download);
  expect(sharedFile().exists).toBe(true);

  createSharing();
  expect(sharedFile().exists).toBe(false);
});

test('a failed download shares nothing', async () => {
  downloadFile.mockRejectedValueOnce(new Error('response has status 503'));

  expect(await createSharing().shareDownload(download)).toEqual({ status: 'failed' });
  expect(nativeShareSheet.shareAsync).not.toHaveBeenCalled();
});
