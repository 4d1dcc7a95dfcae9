import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/lib/services';

import { attempt } from './attempt';

export function createSharing(): Sharing {
  const folder = new Directory(Paths.cache, 'shared');
  // The receiving app may read a file after the sheet has closed, so it stays until the next start.
  void attempt(() => folder.delete());

  return {
    share: ({ name, mimeType, content }) =>
      attempt(async () => {
        const file = new File(folder, name);
        file.create({ intermediates: true, overwrite: true });
        await content.pipeTo(file.writableStream());
        await shareAsync(file.uri, { mimeType });
      }),
  };
}
