import { afterEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import type { DictationOptions } from '@/lib/services';
import { LESSON_LANGUAGES } from '@/schemas/languages';

import { DENIED, nativeRecognizer, settle } from './native-modules';
import { speech } from '../speech';

async function listen(options: Partial<DictationOptions> = {}) {
  const dictation = speech.listen({ language: 'en', ...options });
  await settle();
  return dictation;
}

function hear(transcript: string, isFinal = false) {
  nativeRecognizer.emit('result', { isFinal, results: [{ transcript }] });
}

function end(error?: string) {
  if (error) nativeRecognizer.emit('error', { error, message: error });
  nativeRecognizer.emit('end');
}

afterEach(() => {
  jest.useRealTimers();
  nativeRecognizer.isRecognitionAvailable.mockReturnValue(true);
  expect(nativeRecognizer.listenerCount('result')).toBe(0);
});

test.each(LESSON_LANGUAGES)('listens in %s, tuned for one-word answers', async (language) => {
  const { result } = await listen({ language });
  hear('5', true);
  end();

  expect(await result).toEqual({ status: 'heard', text: '5' });
  expect(nativeRecognizer.start.mock.lastCall?.[0]).toMatchObject({
    lang: expect.stringMatching(`^${language}-[A-Z]{2}$`),
    iosTaskHint: 'confirmation',
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  });
});

test('partial words are replaced and final ones add up', async () => {
  const onPartial = jest.fn();
  const { result } = await listen({ onPartial });
  hear('ex');
  hear('x equals', true);
  hear(' four');
  hear('', true);
  end();

  expect(onPartial.mock.calls).toEqual([['ex'], ['x equals'], ['x equals four']]);
  expect(await result).toEqual({ status: 'heard', text: 'x equals four' });
});

test.each([
  [DENIED, 'denied'],
  [{ ...DENIED, restricted: true }, 'restricted'],
])('the permission %j is reported as %s', async (permission, status) => {
  nativeRecognizer.requestPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await (await listen()).result).toEqual({ status });
  expect(nativeRecognizer.start).not.toHaveBeenCalled();
});

test.each([
  ['no-speech', 'silent'],
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'unavailable'],
  ['interrupted', 'cancelled'],
  ['network', 'failed'],
])('the error %s is reported as %s', async (error, status) => {
  const { result } = await listen();
  end(error);

  expect(await result).toEqual({ status });
});

test('words that were heard before an error are kept', async () => {
  const { result } = await listen();
  hear('twelve');
  end('network');

  expect(await result).toEqual({ status: 'heard', text: 'twelve' });
});

test('"no recogniser" is believed on Android, while iOS tries the lesson language', async () => {
  nativeRecognizer.isRecognitionAvailable.mockReturnValue(false);

  const { result } = await listen();
  hear('five', true);
  end();

  expect((await result).status).toBe(Platform.OS === 'ios' ? 'heard' : 'unavailable');
});

test('a language that the default service lacks is tried on another', async () => {
  const [onDevice, online] = ['com.google.android.as', 'com.google.android.tts'];
  nativeRecognizer.getDefaultRecognitionService.mockReturnValueOnce({ packageName: onDevice });
  nativeRecognizer.getSpeechRecognitionServices.mockReturnValueOnce([onDevice, online]);

  const { result } = await listen({ language: 'uk' });
  end('language-not-supported');
  await settle();
  hear('сім', true);
  end();

  expect(await result).toEqual({ status: 'heard', text: 'сім' });
  expect(nativeRecognizer.start.mock.lastCall?.[0]).toMatchObject({
    lang: 'uk-UA',
    androidRecognitionServicePackage: online,
  });
});

test('stop keeps the words, even if the recogniser never reports its end', async () => {
  const { result, stop } = await listen();
  hear('forty');
  jest.useFakeTimers();

  stop();
  jest.runAllTimers();

  expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
  expect(await result).toEqual({ status: 'heard', text: 'forty' });
});

test("cancel drops the words, and its late events don't end the next dictation", async () => {
  const first = await listen();
  hear('forty');
  first.cancel();
  const second = await listen();
  end('aborted');
  await settle();
  hear('fifty', true);
  end();

  expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
  expect(await first.result).toEqual({ status: 'cancelled' });
  expect(await second.result).toEqual({ status: 'heard', text: 'fifty' });
});

test('cancelling during the permission prompt never opens the microphone', async () => {
  const { result, cancel } = speech.listen({ language: 'en' });
  cancel();

  expect(await result).toEqual({ status: 'cancelled' });
  expect(nativeRecognizer.start).not.toHaveBeenCalled();
});

test('a recogniser that throws is a failure', async () => {
  nativeRecognizer.start.mockImplementationOnce(() => {
    throw new Error('No audio input');
  });

  expect(await (await listen()).result).toEqual({ status: 'failed' });
});
