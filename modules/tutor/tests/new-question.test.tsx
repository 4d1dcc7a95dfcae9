import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAwaitingPhoto } from '@/state/drafts';
import { tap, type } from '@/tests/app/gestures';
import { MIA, refusal } from '@/tests/app/render-app';

import { openAsChild, session, turn } from './lesson';

const SEND = 'POST /sessions/one/messages';
const REPLY = 'What is added to 2x?';

async function ask(replies) {
  const app = await openAsChild('/child/ask/maths', replies);
  await type('Your question', '2x+3=11');
  await tap('Start');
  return app;
}

test('a child picks a subject, asks, and lands in the chat', async () => {
  const { sent, getPathname } = await openAsChild('/child', { [SEND]: turn(REPLY) });
  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
  await tap('Mathematics');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();
  await type('Your question', '2x+3=11');
  await tap('Start');

  expect(await screen.findByText('Attempt 0 of 2')).toBeOnTheScreen();
  expect(getPathname()).toBe('/child/chat/one');
  expect(sent('POST /sessions')).toMatchObject([
    { body: { subjectId: 'maths', lessonLanguage: 'en', region: 'US' } },
  ]);
  expect(sent(SEND)).toMatchObject([{ body: { text: '2x+3=11', inputMode: 'text' } }]);
});

test('a retry goes to the same session with the same id', async () => {
  const { sent, replies } = await ask({ [SEND]: refusal('tutor_timeout') });
  await screen.findByText('The tutor is thinking slowly, try again');
  replies[SEND] = turn(REPLY);
  await tap('Start');

  await screen.findByText('Attempt 0 of 2');
  const [first, second] = sent(SEND);
  expect(second.body).toEqual(first.body);
  expect(sent('POST /sessions')).toHaveLength(1);
});

test('a retry whose session has vanished opens another', async () => {
  const { replies, getPathname } = await ask({ [SEND]: refusal('tutor_unavailable') });
  await screen.findByText(/can’t answer right now/);
  replies[SEND] = refusal('not_found');
  replies['POST /sessions'] = session({ id: 'two' });
  replies['POST /sessions/two/messages'] = turn(REPLY, { id: 'two' });
  await tap('Start');

  await waitFor(() => expect(getPathname()).toBe('/child/chat/two'));
});

test.each([
  ['POST /sessions', 'sessions_used_up', 'Ask a parent to unlock more sessions'],
  [SEND, 'sessions_used_up', 'Ask a parent to unlock more sessions'],
  ['POST /sessions', 'consent_needed', 'Ask a parent to finish setting up Askling first.'],
])('%s refused as %s sends the child to a parent', async (route, code, words) => {
  await ask({ [route]: refusal(code) });
  expect(await screen.findByText(words)).toBeOnTheScreen();
  await tap('OK');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('2x+3=11');
});

test('a photo alone is a question, and its local copy goes once it is sent', async () => {
  const { sent, services } = await openAsChild('/child/ask/chess', {
    'POST /media': { imageKey: 'key' },
    [SEND]: turn(REPLY),
  });
  await tap('Add a photo');
  await tap('Take a photo');
  await screen.findByText('Photo ready');
  await tap('Start');

  await screen.findByText('Attempt 0 of 2');
  expect(sent('POST /media')).toHaveLength(1);
  expect(sent(SEND)).toMatchObject([{ body: { text: '', imageKey: 'key', inputMode: 'photo' } }]);
  expect(services.photos.discard.mock.calls).toMatchObject([[{ uri: 'file:///photo.jpg' }]]);
});

test('a photo that was lost when the system closed the app is asked for again', async () => {
  await setAwaitingPhoto({ childId: MIA.id, screen: 'ask', id: 'chess' });
  const { getPathname } = await openAsChild('/child');
  expect(await screen.findByText(/Please take it again/)).toBeOnTheScreen();
  await waitFor(() => expect(getPathname()).toBe('/child/ask/chess'));
});

test('a sign key types at the cursor', async () => {
  await openAsChild('/child/ask/maths');
  await type('Your question', 'x = 9');
  const field = screen.getByLabelText('Your question');
  await fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await tap('Squared');

  expect(field).toHaveDisplayValue('x² = 9');
  expect(field).toHaveProp('selection', { start: 2, end: 2 });
});
