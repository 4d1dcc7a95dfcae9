import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { DictationOptions, DictationResult, SpeechRecognizer } from '@/lib/services';

import { LANGUAGE_TAGS } from './language-tags';

type Wordless = Exclude<DictationResult['status'], 'heard'>;

interface Run extends DictationOptions {
  /** Fires on `stop` and on `cancel`. */
  ended: AbortSignal;
  cancelled: boolean;
}

const STATUS_OF_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, Wordless>> = {
  aborted: 'cancelled',
  interrupted: 'cancelled',
  'no-speech': 'silent',
  'speech-timeout': 'silent',
  'not-allowed': 'denied',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
};

/** How long a recogniser that was told to end may take over its last words. */
const LAST_WORDS_MS = 3000;

function recognize(run: Run, androidService?: string) {
  return new Promise<DictationResult>((resolve) => {
    let settledText = '';
    let text = '';
    let status: Wordless = 'silent';
    let deadline: ReturnType<typeof setTimeout> | undefined;

    function finish() {
      clearTimeout(deadline);
      run.ended.removeEventListener('abort', end);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(text ? { status: 'heard', text } : { status });
    }

    function end() {
      deadline = setTimeout(finish, LAST_WORDS_MS);
      if (run.cancelled) recognizer.abort();
      else recognizer.stop();
    }

    recognizer.start({
      lang: LANGUAGE_TAGS[run.language],
      interimResults: true,
      androidRecognitionServicePackage: androidService,
      // Without these two hints, a one-word answer such as "five" comes back empty.
      iosTaskHint: 'confirmation',
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    });

    run.ended.addEventListener('abort', end);
    const subscriptions = [
      recognizer.addListener('result', ({ results: [best], isFinal }) => {
        const words = best?.transcript.trim();
        if (!words) return;
        text = `${settledText} ${words}`.trimStart();
        if (isFinal) settledText = text;
        if (!run.cancelled) run.onPartial?.(text);
      }),
      recognizer.addListener('error', ({ error }) => {
        status = STATUS_OF_ERROR[error] ?? 'failed';
      }),
      recognizer.addListener('end', finish),
    ];
  });
}

/** Android's default service can lack a language that another installed one knows. */
function* servicesToTry() {
  yield undefined;
  const { packageName } = recognizer.getDefaultRecognitionService();
  yield* recognizer.getSpeechRecognitionServices().filter((service) => service !== packageName);
}

async function dictate(run: Run): Promise<DictationResult> {
  // iOS answers this only for the device's own language, so there the attempt itself decides.
  if (Platform.OS !== 'ios' && !recognizer.isRecognitionAvailable()) {
    return { status: 'unavailable' };
  }
  const permission = await recognizer.requestPermissionsAsync();
  if (permission.restricted) return { status: 'restricted' };
  if (!permission.granted) return { status: 'denied' };

  for (const service of servicesToTry()) {
    if (run.ended.aborted) return { status: 'cancelled' };
    const result = await recognize(run, service);
    if (result.status !== 'unavailable') return result;
  }
  return { status: 'unavailable' };
}

// The recogniser's events don't say which run they belong to, so runs wait in line.
let lastRun: Promise<unknown> = Promise.resolve();

export const speech: SpeechRecognizer = {
  listen(options) {
    const ending = new AbortController();
    const run: Run = { ...options, ended: ending.signal, cancelled: false };
    const result = lastRun
      .then(() => dictate(run))
      .then(
        (heard): DictationResult => (run.cancelled ? { status: 'cancelled' } : heard),
        (): DictationResult => ({ status: 'failed' })
      );
    lastRun = result;

    return {
      result,
      stop: () => ending.abort(),
      cancel() {
        run.cancelled = true;
        ending.abort();
      },
    };
  },
};
