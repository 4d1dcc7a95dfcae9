import { afterEach, expect, jest, test } from '@jest/globals';

import { fakeServices } from '@/tests/app/fake-services';

import {
  dropDelivered,
  editDraft,
  forgetDraftsOf,
  getDraft,
  noteSession,
  restoreDrafts,
  settleOutgoing,
  takeDraft,
} from '../drafts';

const { photos } = fakeServices();
let chats = 0;
const newPlace = () => ({ childId: 'mia', screen: 'chat', id: `chat-${++chats}` }) as const;

function typed(text) {
  const place = newPlace();
  editDraft(place, { text });
  return { place, id: getDraft(place).id };
}

afterEach(() => jest.useRealTimers());

test('a draft belongs to one child', () => {
  const { place } = typed('x = 5');
  expect(getDraft({ ...place, childId: 'leo' })).toBeUndefined();
});

test('a failed message comes back with its id and session, and an edit drops both', () => {
  const { place, id } = typed('x = 5');
  takeDraft(place);
  noteSession(place, 'session');
  expect(getDraft(place)).toBeUndefined();

  settleOutgoing(place, 'failed');
  expect(getDraft(place)).toMatchObject({ id, text: 'x = 5', sessionId: 'session' });

  editDraft(place, { text: 'x = 6' });
  expect(getDraft(place).id).not.toBe(id);
  expect(getDraft(place).sessionId).toBeUndefined();
});

test('only one message is on its way at a time', () => {
  const { place, id } = typed('x = 5');
  expect(takeDraft(place).id).toBe(id);
  editDraft(place, { text: 'or 6' });
  expect(takeDraft(place)).toBeUndefined();

  settleOutgoing(place, 'delivered');
  expect(takeDraft(place).text).toBe('or 6');
});

test('a failure keeps both the message and what was typed since', () => {
  const { place, id } = typed('x = 5');
  takeDraft(place);
  editDraft(place, { text: 'or 6' });
  settleOutgoing(place, 'failed');
  expect(getDraft(place).text).toBe('x = 5\nor 6');
  expect(getDraft(place).id).not.toBe(id);
});

test('a message that the app was closed on is a draft again after a restart', async () => {
  const { place, id } = typed('x = 5');
  takeDraft(place);
  await restoreDrafts();
  expect(takeDraft(place)).toMatchObject({ id, text: 'x = 5' });
});

test('a draft that the server turns out to have is dropped, and no other', () => {
  const [stored, unsent] = [typed('x = 5'), typed('x = 6')];
  dropDelivered([stored.id], photos);
  expect(getDraft(stored.place)).toBeUndefined();
  expect(getDraft(unsent.place).text).toBe('x = 6');
});

test('a deleted child’s drafts and photos leave the device, and a sibling’s stay', () => {
  const { place } = typed('x = 5');
  const leos = { ...place, childId: 'leo' };
  const photo = { id: 'photo', uri: 'file:///photo.jpg' };
  editDraft(leos, { photo });
  forgetDraftsOf(['leo'], photos);
  expect(getDraft(leos)).toBeUndefined();
  expect(photos.discard.mock.calls).toEqual([[photo]]);
  expect(getDraft(place).text).toBe('x = 5');
});

test('an emptied draft forgets that it was dictated', () => {
  const place = newPlace();
  editDraft(place, { text: 'five', dictated: true });
  editDraft(place, { text: '' });
  editDraft(place, { text: '5' });
  expect(getDraft(place).dictated).toBe(false);
});

test('a draft is kept for 30 days', async () => {
  const { place } = typed('x = 5');
  const day = 24 * 60 * 60 * 1000;
  jest.useFakeTimers({ now: Date.now() + 29 * day });
  await restoreDrafts();
  expect(getDraft(place).text).toBe('x = 5');

  jest.advanceTimersByTime(2 * day);
  await restoreDrafts();
  expect(getDraft(place)).toBeUndefined();
});
