import { readAloud as browserVoice } from '@/lib/device/read-aloud';
import type { ReadAloud, ReadAloudResult } from '@/lib/services';

import { recordCall, switches } from './switchboard';

const SILENT_READING_MS = 3000;

let stopSilentReading: (() => void) | undefined;

// A browser starts loading its voices only once it is asked for them.
speechSynthesis.getVoices();

function readSilently() {
  return new Promise<ReadAloudResult>((resolve) => {
    stopSilentReading = () => resolve({ status: 'stopped' });
    setTimeout(() => resolve({ status: 'finished' }), SILENT_READING_MS);
  });
}

function stop() {
  stopSilentReading?.();
  browserVoice.stop();
}

export const readAloud: ReadAloud = {
  speak(text, language) {
    stop();
    recordCall({ call: 'speak', text, language });
    const status = switches().readAloud;
    if (status) return Promise.resolve({ status });
    const hasVoices = speechSynthesis.getVoices().length > 0;
    return hasVoices ? browserVoice.speak(text, language) : readSilently();
  },
  stop,
};
