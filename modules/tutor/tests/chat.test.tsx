import { expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MessageList } from '@/components/chat/MessageList';
import { tap, type } from '@/tests/app/gestures';
import { refusal } from '@/tests/app/render-app';

import { message, openAsChild, transcript, turn } from './lesson';

jest.mock('@/components/chat/MessageList', () => ({
  MessageList: jest.fn(jest.requireActual('@/components/chat/MessageList').MessageList),
}));

const SEND = 'POST /sessions/one/messages';
const READ = 'GET /sessions/one';
const SLOW = 'The tutor is thinking slowly, try again';

const field = () => screen.getByLabelText('Your message');
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openChat(replies = {}) {
  const app = await openAsChild('/child/chat/one', replies);
  await screen.findByText('What is added to 2x?');
  return app;
}

async function say(text) {
  await type('Your message', text);
  await tap('Send');
}

test('a message shows at once, and the reply is announced and counted', async () => {
  const tutor = Promise.withResolvers();
  const reply = turn('Check it again.', { attemptCount: 1, hintLevel: 1 }, 'incorrect');
  await openChat({ [SEND]: (body) => tutor.promise.then(() => reply(body)) });
  await say('x = 5');

  expect(await screen.findByText('x = 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('The tutor is thinking')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('');

  tutor.resolve();
  expect(await screen.findByText('Attempt 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Show me.*after 1 more try/ })).toBeDisabled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Check it again.');
});

test('typing does not draw the messages again', async () => {
  await openChat();
  await wait(1000);
  const draws = MessageList.mock.calls.length;
  for (const text of ['x', 'x =', 'x = 4', '']) await type('Your message', text);

  expect(draws).toBeGreaterThan(0);
  expect(MessageList).toHaveBeenCalledTimes(draws);
});

test('a retry repeats the id, and an edit takes a new one', async () => {
  const { sent } = await openChat({ [SEND]: refusal('tutor_timeout') });
  await say('x = 5');
  await tap('Try again');
  await screen.findByText(SLOW);
  expect(field()).toHaveDisplayValue('x = 5');
  await say('x = 6');
  await screen.findByText(SLOW);

  const [first, retry, edited] = sent(SEND).map(({ body }) => body.id);
  expect(retry).toBe(first);
  expect(edited).not.toBe(first);
});

test('the app waits 35 seconds for a turn', async () => {
  await openChat();
  fetch.mockImplementationOnce(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
  );
  await say('x = 5');
  await wait(34_000);
  expect(screen.getByLabelText('The tutor is thinking')).toBeOnTheScreen();
  await wait(2000);
  expect(screen.getByText(SLOW)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('x = 5');
});

test('a turn whose reply was lost shows up, and leaves the composer', async () => {
  const { replies } = await openChat();
  replies[SEND] = (body) => {
    replies[READ] = transcript({ attemptCount: 1 }, turn('Check it again.')(body).messages);
    throw new TypeError('Network request failed');
  };
  await say('x = 5');

  expect(await screen.findByText('Attempt 1 of 2')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a limit that the parent lowers unlocks a quiet chat', async () => {
  const { replies } = await openChat({ [READ]: transcript({ attemptCount: 1 }) });
  replies[READ] = transcript({ attemptCount: 1, attemptLimit: 1, canReveal: true });
  await wait(31_000);
  expect(screen.getByText('Attempt 1 of 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show me' })).toBeEnabled();
});

test('a right answer is felt and celebrated', async () => {
  const solved = { status: 'finished', outcome: 'solved_alone' };
  const { services } = await openChat({ [SEND]: turn('Yes!', solved, 'correct') });
  await say('x = 4');
  expect(await screen.findByText('You did it!')).toBeOnTheScreen();
  expect(services.haptics.play).toHaveBeenLastCalledWith('success');
});

test('offline, nothing can be sent', async () => {
  await openChat();
  await type('Your message', 'x = 4');
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('typing ends dictation, so that late words overwrite nothing', async () => {
  const { services } = await openChat();
  const ending = Promise.withResolvers();
  const cancel = () => ending.resolve({ status: 'cancelled' });
  services.speech.listen.mockReturnValue({ result: ending.promise, stop: jest.fn(), cancel });
  await type('Your message', 'x is');
  await tap('Speak');
  await act(() => services.speech.listen.mock.calls[0][0].onPartial('for'));
  expect(field()).toHaveDisplayValue('x is for');

  await type('Your message', 'x is four');
  await screen.findByRole('button', { name: 'Speak' });
  expect(field()).toHaveDisplayValue('x is four');
});

test.each([
  ['denied', /microphone is turned off/, 1],
  ['restricted', /Ask a parent, or type instead/, 0],
  ['unavailable', /Type instead/, 0],
  ['silent', /No words came through/, 0],
])('dictation that is %s explains itself', async (status, words, settingsLinks) => {
  const { services } = await openChat();
  const result = Promise.resolve({ status });
  services.speech.listen.mockReturnValue({ result, stop: jest.fn(), cancel: jest.fn() });
  await tap('Speak');
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(settingsLinks);
});

test('on Ukrainian screens, a French chat is read and prompted in French', async () => {
  const french = {
    ...transcript(),
    messages: [message('tutor', 'Et après ?', { language: 'fr', hintLevel: 0 })],
  };
  const { services } = await openAsChild('/child/chat/one', { [READ]: french }, { locale: 'uk' });
  await tap('Послухати');

  await waitFor(() => expect(services.readAloud.speak).toHaveBeenCalledWith('Et après ?', 'fr'));
  expect(screen.getByRole('button', { name: 'Je ne sais pas' })).toBeOnTheScreen();
  expect(screen.getByText('через 2 спроби')).toBeOnTheScreen();
});

test('a refusal that arrives under an open sheet opens no second modal', async () => {
  const answer = Promise.withResolvers();
  await openAsChild('/child/chat/one', {
    'POST /sessions/one/messages': () => answer.promise.then(refusal('sessions_used_up')),
  });
  await type('Your message', 'The second one');
  await tap('Send');
  await tap('Add a photo');
  await act(() => answer.resolve());

  await screen.findByText(/Ask a parent to unlock more sessions/);
  expect(screen.root.queryAll((node) => node.type === 'Modal')).toHaveLength(1);
});
