import { expect, test } from '@jest/globals';

import { nativeRecognizer, nativeVoice, settle } from './native-modules';
import { readAloud as voice } from '../read-aloud';
import { speech as recognizer } from '../speech';
import { takeTurns } from '../take-turns';

const { speech, readAloud } = takeTurns({ speech: recognizer, readAloud: voice });

test('dictation silences the voice before the microphone opens', async () => {
  const reading = readAloud.speak('What is 11 − 3?', 'en');
  await settle();

  speech.listen({ language: 'en' });
  await settle();
  nativeRecognizer.emit('end');

  expect(await reading).toEqual({ status: 'stopped' });
  const [silenced] = nativeVoice.stop.mock.invocationCallOrder;
  const [opened] = nativeRecognizer.start.mock.invocationCallOrder;
  expect(silenced).toBeLessThan(Number(opened));
});

test("the voice waits for the microphone to close, and the child's words are kept", async () => {
  const dictation = speech.listen({ language: 'en' });
  await settle();
  nativeRecognizer.emit('result', { isFinal: false, results: [{ transcript: 'eight' }] });

  void readAloud.speak('What is 11 − 3?', 'en');
  await settle();
  expect(nativeVoice.speak).not.toHaveBeenCalled();

  nativeRecognizer.emit('end');
  await settle();
  expect(nativeVoice.speak).toHaveBeenCalledTimes(1);
  expect(await dictation.result).toEqual({ status: 'heard', text: 'eight' });
});

test('a reading that is stopped while it waits never starts', async () => {
  speech.listen({ language: 'en' });
  await settle();

  const reading = readAloud.speak('What is 11 − 3?', 'en');
  readAloud.stop();
  nativeRecognizer.emit('end');

  expect(await reading).toEqual({ status: 'stopped' });
  expect(nativeVoice.speak).not.toHaveBeenCalled();
});
