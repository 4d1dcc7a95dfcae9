import { expect, test } from '@jest/globals';

import { nativeHaptics } from './native-modules';
import { haptics } from '../haptics';

test.each([
  ['selection', 'selectionAsync', []],
  ['tap', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
] as const)('%s calls %s, and a device that refuses is no error', (cue, method, args) => {
  nativeHaptics[method].mockRejectedValueOnce(new Error('No vibrator'));

  haptics.play(cue);

  expect(nativeHaptics[method].mock.calls).toEqual([args]);
});
