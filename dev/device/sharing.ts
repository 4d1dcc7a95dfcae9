import { attempt } from '@/lib/device/attempt';
import type { SharedFile, Sharing } from '@/lib/services';

import { switches } from './switchboard';

async function saveToDownloads({ name, content }: SharedFile) {
  const href = URL.createObjectURL(await new Response(content).blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const sharing: Sharing = {
  share: (file) =>
    switches().sharing
      ? Promise.resolve({ status: 'failed' })
      : attempt(() => saveToDownloads(file)),
};
