import type { Outcome } from './outcome';

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Downloads a file and opens the system's share sheet, to save or send it. */
  shareDownload: (download: Download) => Promise<Outcome>;
}
