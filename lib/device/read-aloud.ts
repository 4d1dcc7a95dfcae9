import { getAvailableVoicesAsync, speak, stop as stopVoice } from 'expo-speech';
import { Platform } from 'react-native';

import type { ReadAloud, ReadAloudResult } from '@/lib/services';
import type { LessonLanguage } from '@/schemas/languages';

import { attempt } from './attempt';
import { LANGUAGE_TAGS } from './language-tags';

type Settle = (status: ReadAloudResult['status']) => void;

// Android refuses more than 4,000 characters at once.
const PASSAGE = /\S[^]{0,3000}(?=\s|$)/g;

let settleCurrent: Settle | null = null;

async function hasVoice(language: LessonLanguage) {
  const voices = await getAvailableVoicesAsync().catch(() => []);
  // Some Android engines speak without listing any voice.
  return voices.length === 0 || voices.some((voice) => voice.language.startsWith(language));
}

function read(text: string, language: LessonLanguage, settle: Settle) {
  const passages = text.match(PASSAGE) ?? [];
  if (passages.length === 0) settle('finished');
  passages.forEach((passage, index) => {
    speak(passage, {
      // Given a tag with a region, Android falls back to the device's own language.
      language: Platform.OS === 'android' ? language : LANGUAGE_TAGS[language],
      // On iOS the app's own audio session is quiet after dictation, and muted by the silent switch.
      useApplicationAudioSession: false,
      onDone: index === passages.length - 1 ? () => settle('finished') : undefined,
      onStopped: () => settle('stopped'),
      onError: () => settle('failed'),
    });
  });
}

function stop() {
  if (!settleCurrent) return;
  settleCurrent('stopped');
  settleCurrent = null;
  void attempt(stopVoice);
}

export const readAloud: ReadAloud = {
  speak: (text, language) =>
    new Promise((resolve) => {
      stop();
      const settle: Settle = (status) => resolve({ status });
      settleCurrent = settle;
      hasVoice(language)
        .then((available) => {
          if (!available) settle('unavailable');
          else if (settleCurrent === settle) read(text, language, settle);
        })
        .catch(() => settle('failed'));
    }),
  stop,
};
