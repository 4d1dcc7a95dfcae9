import type { CallResult } from './call-result';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: ReadableStream<Uint8Array>;
}

export interface Sharing {
  /** Stores the whole file, then opens the system's share sheet, to save or send it. */
  share: (file: SharedFile) => Promise<CallResult>;
}
