import { expect, test } from '@jest/globals';

import { redirectSystemPath } from '@/app/+native-intent';

const FACEBOOK_RETURN = 'fb1234://authorize/#access_token=EAAB&state=abc';

test("Facebook's return leaves the parent on the sign-in screen", () => {
  expect(redirectSystemPath({ path: FACEBOOK_RETURN, initial: false })).toBeNull();
});

test("Facebook's return to an app that was closed meanwhile starts at the beginning", () => {
  expect(redirectSystemPath({ path: FACEBOOK_RETURN, initial: true })).toBe('/');
});

test('other links reach the router unchanged', () => {
  expect(redirectSystemPath({ path: 'askling://summary', initial: true })).toBe(
    'askling://summary'
  );
});
