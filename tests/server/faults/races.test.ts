import { describe, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../../backend/clock.ts';
import { openDatabase } from '../../../backend/db/database.ts';
import { abandonIdleSessions } from '../../../backend/modules/sessions/abandon-idle.ts';
import { times } from '../support/at-once.ts';
import { chatOn, deploymentForFile, EQUATION, message, teacher } from '../support/deployment.ts';
import { ok } from '../support/index.ts';

const deployment = await deploymentForFile();
const { model, sql } = deployment;
const [one, other] = await Promise.all([deployment.start(), deployment.start()]);

const TWO_WRONG = [EQUATION, 'x = 5', 'x = 6'];
const ROUNDS = 6;

describe('twenty copies at once, over two processes', () => {
  /** The model answers only once both processes have asked, so their commits meet. */
  async function sendCopies(send) {
    const calls = [model.hold(), model.hold()];
    const sending = times(20, (index) => ok(send(index % 2 ? one : other)));
    const [asked] = await Promise.all(calls.map(({ reached }) => reached));
    calls.forEach(({ release }) => release(teacher(asked)));
    const turns = await sending;
    expect(turns).toEqual(Array(20).fill(turns[0]));
  }

  test('of a question, and then of an answer, count once', async () => {
    const chat = await chatOn(one, []);
    for (const sent of [message(EQUATION), message('x = 5')]) {
      await sendCopies((backend) => chat.send(backend, sent));
    }
    await ok(chat.send(other, message('x = 6')));
    await chat.expectOpenAfter(other, ['x = 5', 'x = 6']);
  });

  test('of “Show me” reveal once', async () => {
    const chat = await chatOn(one, TWO_WRONG);
    await sendCopies((backend) => chat.press(backend, 'reveal'));
    expect(await chat.books(one)).toMatchObject({
      replies: 4,
      outcome: 'revealed',
      finishedSessions: 1,
    });
  });
});

/** The rival sets out with the right answer or, in odd rounds, just as that answer is to be stored. */
async function race(round, chat, rival) {
  const call = round % 2 ? model.hold() : undefined;
  const answering = chat.send(one, message('x = 4'));
  call?.release(teacher(await call.reached));
  return Promise.all([answering, rival()]);
}

/** The answer is stored exactly if the child was told so, and the session ended once. */
async function expectOneEnding(chat, answer, rivalsOutcome) {
  const isSolved = answer.status === 200;
  expect([undefined, 'session_finished', 'turn_in_progress']).toContain(answer.code);
  expect(await chat.books(other)).toEqual({
    said: isSolved ? [...TWO_WRONG, 'x = 4'] : TWO_WRONG,
    replies: isSolved || rivalsOutcome === 'revealed' ? 4 : 3,
    attempts: 2,
    outcome: isSolved ? 'solved_with_hints' : rivalsOutcome,
    finishedSessions: 1,
    freeSessionsUsed: 1,
  });
}

describe('the right answer, racing', () => {
  const rounds = async () => (await times(ROUNDS, () => chatOn(other, TWO_WRONG))).entries();

  test('“Show me”', async () => {
    for (const [round, chat] of await rounds()) {
      const [answer, reveal] = await race(round, chat, () => chat.press(other, 'reveal'));
      expect([answer.status, reveal.status].sort()).toEqual([200, 409]);
      await expectOneEnding(chat, answer, 'revealed');
    }
  });

  test('Done', async () => {
    for (const [round, chat] of await rounds()) {
      const [answer, done] = await race(round, chat, () => ok(chat.press(other, 'finish')));
      expect(done.outcome).toBe(answer.code ? 'abandoned' : 'solved_with_hints');
      await expectOneEnding(chat, answer, 'abandoned');
    }
  });

  test('the idle job', async () => {
    const db = await openDatabase(deployment.environment.DATABASE_URL);
    onTestFinished(db.close);
    for (const [round, chat] of await rounds()) {
      const [answer] = await race(round, chat, async () => {
        await db.run(
          'UPDATE sessions SET lastActivityAt = startedAt - INTERVAL 1 HOUR WHERE id = ?',
          [chat.id]
        );
        await abandonIdleSessions({ db, clock: systemClock });
      });
      await expectOneEnding(chat, answer, 'abandoned');
    }
  });

  test('the child’s deletion', async () => {
    for (const [round, chat] of await rounds()) {
      const { parent, child } = chat;
      const [answer] = await race(round, chat, () => ok(parent.delete(`/children/${child.id}`)));
      expect([undefined, 'not_found', 'signed_out']).toContain(answer.code);
      expect(await sql('SELECT 1 FROM messages WHERE sessionId = ?', [chat.id])).toEqual([]);
      expect((await ok(parent.get('/family'))).trialSessionsUsed).toBe(1);
    }
  });
});
