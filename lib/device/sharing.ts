import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/lib/services';

import { attempt } from './attempt';

export function createSharing(): Sharing {
  const folder = new Directory(Paths.cache, 'shared');
  // The receiving app may read a file after the sheet has closed, so it stays until the next start.
  void attempt(() => folder.delete());

  return {
    shareDownload: ({ url, headers, fileName, mimeType }) =>
      attempt(async () => {
        folder.create({ idempotent: true });
        const file = await File.downloadFileAsync(url, new File(folder, fileName), {
          headers,
          idempotent: true,
        });
        await shareAsync(file.uri, { mimeType });
      }),
  };
}
