import { speech as browserRecognizer } from '@/lib/device/speech';
import type { Dictation, DictationResult, SpeechRecognizer } from '@/lib/services';

import { recordCall, switches } from './switchboard';

const FIRST_WORDS_MS = 100;
const UTTERANCE_MS = 1500;

function scripted(outcome: DictationResult, onPartial?: (text: string) => void): Dictation {
  const { promise, resolve } = Promise.withResolvers<DictationResult>();
  if (outcome.status === 'heard') {
    const firstWords = setTimeout(() => onPartial?.(outcome.text), FIRST_WORDS_MS);
    void promise.then(() => clearTimeout(firstWords));
    setTimeout(() => resolve(outcome), UTTERANCE_MS);
  } else {
    resolve(outcome);
  }
  return {
    result: promise,
    stop: () => resolve(outcome),
    cancel: () => resolve({ status: 'cancelled' }),
  };
}

function endless(): Dictation {
  const { promise, resolve } = Promise.withResolvers<DictationResult>();
  const cancel = () => resolve({ status: 'cancelled' });
  return { result: promise, stop: cancel, cancel };
}

export const speech: SpeechRecognizer = {
  listen(options) {
    recordCall({ call: 'listen', language: options.language });
    const { speech: status, phrase } = switches();
    if (status === 'endless') return endless();
    if (status) return scripted({ status });
    if (phrase) return scripted({ status: 'heard', text: phrase }, options.onPartial);
    return browserRecognizer.listen(options);
  },
};
