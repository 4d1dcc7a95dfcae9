import { afterEach, expect, jest, test } from '@jest/globals';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { fakeApi, refusal } from '@/tests/app/fake-api';

import { send } from '../api/transport';
import { isOnline, watchConnection } from '../connection';

jest.useFakeTimers();
afterEach(() => onlineManager.setOnline(true));

test('a refusal keeps its code and details', async () => {
  fakeApi({ 'POST /child/signin': refusal('wrong_pin', { triesLeft: 2 }) });
  await expect(send('/child/signin', { method: 'POST' })).rejects.toMatchObject({
    code: 'wrong_pin',
    details: { triesLeft: 2 },
  });
});

test.each([
  ['/children', 30_000],
  ['/sessions/1/messages', 35_000],
  ['/sessions/1/reveal', 35_000],
])('%s is given up after %i ms', async (path, wait) => {
  globalThis.fetch = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const failed = jest.fn();
  send(path).catch(({ code }) => failed(code));

  await jest.advanceTimersByTimeAsync(wait - 1);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith('timeout');
});

test('offline, a request fails at once', async () => {
  fakeApi({});
  onlineManager.setOnline(false);
  await expect(send('/children')).rejects.toMatchObject({ code: 'offline' });
  expect(fetch).not.toHaveBeenCalled();
});

test('only a lasting, certain loss counts as offline, and no outside host is probed', () => {
  const stop = watchConnection();
  const [report] = addEventListener.mock.lastCall;
  const onlineAfter = (...states) => {
    states.forEach((isConnected) => report({ isConnected }));
    jest.advanceTimersByTime(1000);
    return isOnline();
  };

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(onlineAfter(null)).toBe(true);
  expect(onlineAfter(false, true)).toBe(true);
  expect(onlineAfter(false)).toBe(false);
  stop();
});
