import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

import { nativeVoice, settle } from './native-modules';
import { readAloud } from '../read-aloud';

const spokenTexts = () => nativeVoice.speak.mock.calls.map(([, text]) => text);

async function voiceReports(event: 'Done' | 'Stopped' | 'Error') {
  await settle();
  for (const [id] of nativeVoice.speak.mock.calls) {
    nativeVoice.emit(`Exponent.speaking${event}`, { id });
  }
}

test("reads in the reply's language, outside the audio session that dictation leaves quiet", async () => {
  const reading = readAloud.speak('З чого почнемо?', 'uk');
  await voiceReports('Done');

  expect(await reading).toEqual({ status: 'finished' });
  expect(nativeVoice.speak).toHaveBeenCalledWith(
    expect.any(String),
    'З чого почнемо?',
    expect.objectContaining({
      language: Platform.OS === 'android' ? 'uk' : 'uk-UA',
      useApplicationAudioSession: false,
    })
  );
});

test('a language with no voice is not read with the wrong one', async () => {
  expect(await readAloud.speak('Od czego zaczniemy?', 'pl')).toEqual({ status: 'unavailable' });
  expect(spokenTexts()).toEqual([]);
});

test('an engine that cannot list its voices is still tried', async () => {
  nativeVoice.getVoices.mockRejectedValueOnce(new Error('Unable to get voices'));

  const reading = readAloud.speak('Od czego zaczniemy?', 'pl');
  await voiceReports('Done');

  expect(await reading).toEqual({ status: 'finished' });
});

test("a reply over Android's limit is read whole, in passages", async () => {
  const text = Array(1500).fill('seven').join(' ');

  const reading = readAloud.speak(text, 'en');
  await voiceReports('Done');

  expect(await reading).toEqual({ status: 'finished' });
  expect(spokenTexts().join(' ')).toBe(text);
  expect(Math.max(...spokenTexts().map(({ length }) => length))).toBeLessThan(4000);
});

test.each([
  ['Stopped', 'stopped'],
  ['Error', 'failed'],
] as const)("the engine's %s is reported as %s", async (event, status) => {
  const reading = readAloud.speak('Hello', 'en');
  await voiceReports(event);

  expect(await reading).toEqual({ status });
});

test('a second reading replaces one that has not begun', async () => {
  const first = readAloud.speak('First', 'en');
  const second = readAloud.speak('Second', 'en');
  await voiceReports('Done');

  expect([await first, await second]).toEqual([{ status: 'stopped' }, { status: 'finished' }]);
  expect(spokenTexts()).toEqual(['Second']);
});
