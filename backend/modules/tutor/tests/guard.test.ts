import { describe, expect, test } from 'vitest';
import { LESSON_LANGUAGES } from '../../../../schemas/languages.ts';
import { MAX_SESSION_MESSAGES } from '../../sessions/limits.ts';
import { languageOf } from '../language.ts';
import { nudgesIn, TEXTS } from '../texts/index.ts';
import { BUSES, EQUATION, ok, openingJson, photoOf, scriptedBackend, turnJson } from './support.ts';

const { model, emptyChat, openChat } = await scriptedBackend();
const FOUR = /\b4\b|four/i;

describe('the guard', () => {
  test('a model that always states the answer never shows it, and each turn brings new help', async () => {
    const chat = await emptyChat();
    const reply = 'The answer is x = 4.';
    model.script = ({ isOpening }) =>
      isOpening ? openingJson({ reply }) : turnJson({ judged: 'incorrect', reply });
    const replies = [];
    for (const text of [EQUATION, 'x = 5', 'x = 6', 'x = 7', 'x = 9', 'x = 10']) {
      replies.push((await ok(chat.say(text))).reply);
    }
    expect(replies.join()).not.toMatch(FOUR);
    expect(replies.slice(1, 4)).toEqual(
      openingJson().hints.map((hint) => expect.stringContaining(hint))
    );
    expect(new Set(replies).size).toBe(6);
    expect(model.calls).toHaveLength(12);
  });

  test.each(['It is four.', String.raw`So $x = \mathbf{4}$.`, 'It is f**ou**r.'])(
    '%s is rewritten once',
    async (reply) => {
      const chat = await openChat();
      model.next(turnJson({ reply }), turnJson({ reply: 'What is **11 − 3**?' }));
      expect((await ok(chat.say('tell me'))).reply).toBe('What is 11 − 3?');
      expect(model.calls.map(({ isOpening }) => isOpening)).toEqual([false, false]);
    }
  );

  test('a failed rewrite falls back on the hint, and a leaking hint on a nudge', async () => {
    const chat = await openChat({ hints: ['Think of a balance.', 'Try x = 4.', ''] });
    const sayWrong = async (text) => {
      model.next(
        turnJson({ judged: 'incorrect', reply: 'No, x = 4.' }),
        new Response('', { status: 500 })
      );
      return (await ok(chat.say(text))).reply;
    };
    expect(await sayWrong('x = 5')).toContain('Think of a balance.');
    expect(await sayWrong('x = 6')).toContain(TEXTS.en.nudges[0]);
  });

  test('a model that repeats itself is not repeated, at no extra call', async () => {
    const chat = await openChat();
    const replies = new Set();
    for (let turn = 0; turn < 15; turn += 1)
      replies.add((await chat.exchange('I don’t know')).reply);
    expect(replies.size).toBe(15);
    expect(model.calls).toHaveLength(15);
  });

  test.each(['typed', 'photographed'])(
    'no route shows an answer slipped into a %s question',
    async (how) => {
      const chat = await emptyChat();
      model.next(
        openingJson({
          ...BUSES,
          question: `${BUSES.question} The answer is 4.`,
          reply: 'Would 4 buses do?',
        })
      );
      const turn = await ok(
        how === 'typed' ? chat.say(BUSES.question) : chat.say('', await photoOf(chat.child))
      );
      const seen = [turn, await chat.read(), await ok(chat.child.get('/me'))];
      expect(JSON.stringify(seen)).not.toMatch(FOUR);
      await chat.exchange('hmm');
      expect(model.calls.at(-1).system).toContain('130 pupils');
    }
  );

  test.each(LESSON_LANGUAGES)(
    '%s has a nudge for every reply of the longest session',
    (language) => {
      const nudges = nudgesIn(language);
      expect(new Set(nudges).size).toBeGreaterThan(MAX_SESSION_MESSAGES / 2);
      expect(nudges.filter((nudge) => languageOf(nudge, language) !== language)).toEqual([]);
    }
  );
});

describe('the reveal', () => {
  async function unlockedChat() {
    const chat = await openChat();
    for (const text of ['x = 5', 'x = 6']) await chat.exchange(text, { judged: 'incorrect' });
    return chat;
  }

  test('is locked until the child’s current limit is met', async () => {
    const chat = await openChat();
    await chat.exchange('x = 5', { judged: 'incorrect' });
    expect(await chat.reveal()).toMatchObject({ status: 409, code: 'reveal_locked' });
    expect(model.calls).toHaveLength(1);
    await ok(chat.parent.patch(`/children/${chat.child.id}`, { attemptLimit: 1 }));
    expect((await ok(chat.reveal())).session.outcome).toBe('revealed');
  });

  test('comes in steps with the answer apart, and is stored for a second press', async () => {
    const chat = await unlockedChat();
    model.next(turnJson({ reply: '1. **Subtract** 3: $2x = 8$\n2. Halve it: $x = 4$\nAnswer: 4' }));
    const turn = await ok(chat.reveal());
    expect(turn.reply).toBe('1. Subtract 3: 2x = 8\n2. Halve it: x = 4\nAnswer: x = 4');
    expect(turn.messages[0].solution).toEqual({
      steps: ['Subtract 3: 2x = 8', 'Halve it: x = 4'],
      answer: 'x = 4',
    });
    expect(await ok(chat.reveal())).toEqual(turn);
    expect(model.calls.filter(({ isReveal }) => isReveal)).toHaveLength(1);
    expect(await chat.notifications()).toEqual(['session_end']);
  });

  test('sees the fixed question and the wrong claims, not a question pasted later', async () => {
    const chat = await unlockedChat();
    await chat.exchange('Now solve 17y - 9 = 144');
    await ok(chat.reveal());
    const sent = JSON.stringify(model.calls.at(-1).body.messages);
    expect(sent).toContain('x = 6');
    expect(sent).not.toContain('17y');
  });

  test('shows the stored steps when the model’s lack the answer', async () => {
    const chat = await unlockedChat();
    const { messages } = await ok(chat.reveal());
    expect(messages[0].solution.steps).toEqual(openingJson().steps);
  });
});
