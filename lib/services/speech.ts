import type { LessonLanguage } from '@/schemas/languages';

export type DictationResult =
  | { status: 'heard'; text: string }
  /** It listened and made out no words. */
  | { status: 'silent' }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** Blocked by Screen Time or a device policy, which the app's own settings can't lift. */
  | { status: 'restricted' }
  /** The device has no recogniser, or none for this language. */
  | { status: 'unavailable' }
  | { status: 'failed' };

export interface DictationOptions {
  language: LessonLanguage;
  /** Called with everything heard so far, each time that it changes. */
  onPartial?: (text: string) => void;
}

export interface Dictation {
  /** Settles once: after a pause in speech, `stop` or `cancel`. */
  result: Promise<DictationResult>;
  /** Ends listening and keeps what was heard. */
  stop: () => void;
  /** Ends listening and drops what was heard. */
  cancel: () => void;
}

export interface SpeechRecognizer {
  /** Asks for permission if needed, silences read-aloud, and listens to one utterance. */
  listen: (options: DictationOptions) => Dictation;
}
