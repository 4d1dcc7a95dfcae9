import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../../clock.ts';
import { spend } from '../../limits/rate-limit.ts';
import {
  CHILD_MESSAGES,
  FAMILY_MESSAGES,
  MAX_SESSION_MESSAGES,
  MODEL_CALLS,
} from '../../sessions/limits.ts';
import { appendMessages, readMessages } from '../../sessions/messages.ts';
import { createTurnTaker } from '../turn/index.ts';
import {
  addChild,
  EQUATION,
  ok,
  openingJson,
  photoOf,
  scriptedBackend,
  startSession,
  turnJson,
} from './support.ts';

const { model, backend, emptyChat, openChat } = await scriptedBackend();
const wrong = turnJson({ judged: 'incorrect', suggestedHintLevel: 1 });

const requestFor = ({ parent, child, id }) => ({
  familyId: parent.familyId,
  childId: child.id,
  sessionId: id,
  message: { id: randomUUID(), text: 'x = 5', imageKey: null, inputMode: 'text' },
});

/** Sends a wrong answer and keeps it with the model until `land` is called. */
async function inFlight(chat, fields = {}) {
  const call = model.hold();
  const sending = chat.say('x = 5', fields);
  await call.reached;
  return {
    land() {
      call.release(wrong);
      return sending;
    },
  };
}

describe('a message counts once', () => {
  test('twenty copies at once share one model call and one result', async () => {
    const chat = await openChat();
    const id = randomUUID();
    model.script = () => wrong;
    const turns = await Promise.all(
      Array.from({ length: 20 }, () => ok(chat.say('x = 5', { id })))
    );
    expect(turns).toEqual(Array(20).fill(turns[0]));
    expect(model.calls).toHaveLength(1);
    expect((await chat.read()).session.attemptCount).toBe(1);
  });

  test('a lost reply is given again, even after it ended the session', async () => {
    const chat = await openChat();
    const id = randomUUID();
    const turn = await ok(chat.say('x = 4', { id }));
    expect(await ok(chat.say('x = 4', { id }))).toEqual(turn);
    expect((await chat.say('x = 4')).code).toBe('session_finished');
    expect(await chat.notifications()).toEqual(['session_end']);
  });

  test('a retry after a dropped connection does not wait for the first model call', async () => {
    const chat = await openChat();
    const request = requestFor(chat);
    const [takeTurn, connection, call] = [
      createTurnTaker(backend.deps),
      new AbortController(),
      model.hold(),
    ];
    const first = takeTurn(request, connection.signal);
    await call.reached;
    connection.abort();
    const retried = await takeTurn(request);
    call.release(wrong);
    expect(await first).toEqual(retried);
  });

  test('a retry in another process takes the lease over', async () => {
    const chat = await openChat();
    const request = requestFor(chat);
    const first = await inFlight(chat, { id: request.message.id });
    model.next(wrong);
    const retried = await createTurnTaker(backend.deps)(request);
    expect(await ok(first.land())).toEqual(retried);
    expect((await chat.read()).messages).toHaveLength(4);
  });
});

describe('while the model thinks', () => {
  test('another message waits, until the lease runs out', async () => {
    const chat = await openChat();
    const first = await inFlight(chat);
    expect(await chat.say('x = 6')).toMatchObject({ status: 409, code: 'turn_in_progress' });
    backend.clock.advance(31 * SECOND);
    await chat.exchange('x = 6', wrong);
    expect((await first.land()).code).toBe('turn_in_progress');
    expect((await chat.read()).session.attemptCount).toBe(1);
  });

  test('Done wins, and the answer stores nothing', async () => {
    const chat = await openChat();
    const turn = await inFlight(chat);
    await ok(chat.finish());
    expect((await turn.land()).code).toBe('session_finished');
    expect(await chat.read()).toMatchObject({
      session: { attemptCount: 0 },
      messages: { length: 2 },
    });
  });

  test('the idle job leaves the session alone', async () => {
    const chat = await openChat();
    backend.clock.advance(30 * MINUTE - 5 * SECOND);
    const turn = await inFlight(chat);
    backend.clock.advance(10 * SECOND);
    await backend.runJobs();
    expect((await ok(turn.land())).session).toMatchObject({ status: 'active', attemptCount: 1 });
  });

  test('the child can be deleted', async () => {
    const chat = await openChat();
    const turn = await inFlight(chat);
    await ok(chat.parent.delete(`/children/${chat.child.id}`));
    expect((await turn.land()).code).toBe('not_found');
    expect(await readMessages(backend.db, chat.id)).toEqual([]);
  });

  test('a limit that the parent raises locks the reveal again', async () => {
    const chat = await openChat({}, { child: { attemptLimit: 1 } });
    await chat.exchange('x = 5', wrong);
    const call = model.hold();
    const revealing = chat.reveal();
    await call.reached;
    await ok(chat.parent.patch(`/children/${chat.child.id}`, { attemptLimit: 5 }));
    call.release(turnJson({ reply: 'x = 4' }));
    expect((await revealing).code).toBe('reveal_locked');
  });

  test('a sibling may take the last free session, and may then finish it', async () => {
    const chat = await emptyChat();
    await backend.db.run('UPDATE families SET trialSessionsUsed = 14 WHERE id = ?', [
      chat.parent.familyId,
    ]);
    const sibling = await startSession(await addChild(chat.parent, { name: 'Leo', pin: '1357' }));
    const call = model.hold();
    const opening = chat.say(EQUATION);
    await call.reached;
    await ok(sibling.say(EQUATION));
    call.release(openingJson());
    expect(await opening).toMatchObject({ status: 402, code: 'sessions_used_up' });
    expect(await chat.trialUsed()).toBe(15);
    expect((await ok(sibling.say('x = 4'))).session.outcome).toBe('solved_alone');
  });
});

test('a sent photo outlives the sweep, and one whose turn failed does not', async () => {
  const chat = await openChat();
  const [sent, failed] = [await photoOf(chat.child), await photoOf(chat.child)];
  await ok(chat.say('', sent));
  model.next(new Response('', { status: 500 }));
  await chat.say('', failed);
  backend.clock.advance(2 * DAY);
  await backend.runJobs();
  expect((await chat.child.get(`/media/${sent.imageKey}`)).status).toBe(200);
  expect((await chat.child.get(`/media/${failed.imageKey}`)).status).toBe(404);
});

describe('limits', () => {
  test.each([
    [CHILD_MESSAGES, ({ child }) => child.id],
    [FAMILY_MESSAGES, ({ parent }) => parent.familyId],
    [MODEL_CALLS, ({ parent }) => parent.familyId],
  ])('$0.name', async (limit, holderOf) => {
    const chat = await openChat();
    await backend.reset();
    await spend(backend.deps, limit, holderOf(chat));
    await backend.db.run('UPDATE rate_limits SET hits = ?', [limit.max - 1]);
    await chat.exchange('the last one');
    expect(await chat.say('one too many')).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(model.calls).toHaveLength(1);
    backend.clock.advance(limit.windowMs);
    await chat.exchange('later');
  });

  test('a full session takes no more messages, but can still be revealed', async () => {
    const chat = await openChat({}, { child: { attemptLimit: 1 } });
    await chat.exchange('x = 5', wrong);
    const stored = await readMessages(backend.db, chat.id);
    const filler = Array.from({ length: MAX_SESSION_MESSAGES - stored.length }, (_, index) => ({
      ...stored[index % 2],
      id: randomUUID(),
    }));
    await appendMessages(backend.db, chat.id, stored.length, filler);
    expect((await chat.say('more')).body.error).toMatchObject({
      code: 'rate_limited',
      reason: 'session_too_long',
    });
    expect((await ok(chat.reveal())).session.outcome).toBe('revealed');
  });
});
