import { expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap } from '@/tests/app/gestures';

import { openAsChild, PROFILE } from './lesson';

test('a language chosen offline is used at once, and saved on reconnecting', async () => {
  const profile = { ...PROFILE };
  const { sent, services } = await openAsChild('/child/ask/maths', {
    'GET /me': () => profile,
    'PATCH /me': (changes) => Object.assign(profile, changes),
  });
  await tap(/Lesson language: English/);
  await act(() => onlineManager.setOnline(false));
  await fireEvent.press(screen.getByRole('radio', { name: 'Polski' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await tap('Speak');
  expect(services.speech.listen.mock.lastCall[0].language).toBe('pl');

  await act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(profile.lessonLanguage).toBe('pl'));
  expect(sent('PATCH /me')).toHaveLength(1);
  expect(screen.getByRole('button', { name: /Lesson language: Polski/ })).toBeOnTheScreen();
});
