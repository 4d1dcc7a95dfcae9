import type { LessonLanguage } from '@/schemas/languages';

export type ReadAloudResult =
  | { status: 'finished' }
  /** Cut short by `stop`, by another reading or by dictation. */
  | { status: 'stopped' }
  /** The device has no voice for this language. */
  | { status: 'unavailable' }
  | { status: 'failed' };

export interface ReadAloud {
  /** Ends any dictation or earlier reading, then reads. Settles when the voice falls silent. */
  speak: (text: string, language: LessonLanguage) => Promise<ReadAloudResult>;
  stop: () => void;
}
