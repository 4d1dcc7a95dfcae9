import { attempt } from '@/lib/device/attempt';
import type { Download, Sharing } from '@/lib/services';

import { switches } from './switchboard';

async function saveToDownloads({ url, headers, fileName }: Download) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const sharing: Sharing = {
  shareDownload: (download) =>
    switches().sharing
      ? Promise.resolve({ status: 'failed' })
      : attempt(() => saveToDownloads(download)),
};
