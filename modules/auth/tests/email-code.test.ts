import { expect, test } from '@jest/globals';

import { findEmailCode } from '../logic/email-code';

test.each([
  ['012345', '012345'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['012345 is your Askling code. It works for 10 minutes.', '012345'],
  ['01234', undefined],
  ['0123456', undefined],
])('%j holds the code %j', (text, code) => {
  expect(findEmailCode(text)).toBe(code);
});
