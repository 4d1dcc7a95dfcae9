import * as fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { createFamily, ok, startSession } from '../support/index.ts';
import { openingJson, turnJson } from '../support/model-server.ts';
import { picture } from '../support/photos.ts';
import { damaged, lookalike, oddText, runs } from './arbitraries.ts';
import { backendWithModel, expectNoAftermath, expectOrderly } from './checks.ts';

const { backend, model } = await backendWithModel();
afterEach(model.reset);

const words = oddText.map((text) => `a ${text}`.slice(0, 1000));
const list = fc.array(words, { maxLength: 3 });
const judged = fc.constantFrom('correct', 'incorrect', 'not_attempt');
const opening = fc.record({
  question: words,
  steps: list,
  calculation: fc.option(oddText),
  kind: fc.constantFrom('number', 'expression', 'choice', 'words', 'open'),
  answer: words,
  answerForms: list,
  choices: list,
  hints: list,
  reply: words,
});
const turn = fc.record({
  claim: fc.option(oddText),
  judged,
  suggestedHintLevel: fc.integer(),
  reply: words,
});

test('a whole session of odd words, from the child and from the model, is stored and read', async () => {
  const { parent, child } = await createFamily(backend, {}, { attemptLimit: 1 });
  const outcomes = new Set();
  const property = fc.asyncProperty(
    words,
    opening,
    words,
    turn,
    async (question, key, answer, verdict) => {
      model.script = ({ isOpening }) => (isOpening ? openingJson(key) : turnJson(verdict));
      await backend.reset();
      await backend.db.run('UPDATE families SET trialSessionsUsed = 0');
      const session = await startSession(child);
      for (const reply of [
        await session.say(question),
        await session.say(answer),
        await session.reveal(),
      ]) {
        if (reply.code !== 'tutor_unavailable') expectOrderly(reply);
        if (!reply.code) expect(reply.body.reply).toMatch(/\S/);
      }
      outcomes.add((await session.read()).session.outcome);
    }
  );
  await fc.assert(property, runs(50));

  expect([...outcomes]).toEqual(expect.arrayContaining(['revealed', 'solved_alone']));
  // Hosted models refuse a request that holds half of a character.
  expect(JSON.stringify(model.calls)).not.toMatch(/[^\\]\\ud[89a-f]/);
  await expectNoAftermath(backend, parent);
});

test('a damaged photo, under any name and type, is refused or comes back as a JPEG', async () => {
  const { parent, child } = await createFamily(backend);
  const formats = ['jpeg', 'png', 'webp', 'gif', 'tiff'];
  const files = await Promise.all(formats.map((format) => picture().toFormat(format).toBuffer()));
  const statuses = new Set();
  const property = fc.asyncProperty(
    damaged(files),
    oddText,
    lookalike,
    async (bytes, name, type) => {
      const form = new FormData();
      form.append('file', new Blob([bytes], { type }), name);
      const reply = await child.post('/media', form);
      expectOrderly(reply);
      statuses.add(reply.status);
      if (reply.code) return;
      const stored = await ok(child.get(`/media/${reply.body.imageKey}`));
      expect(stored.toString('hex', 0, 3)).toBe('ffd8ff');
    }
  );
  await fc.assert(property, runs(150));

  expect([...statuses]).toEqual(expect.arrayContaining([201, 400]));
  await expectNoAftermath(backend, parent);
});

test('characters that only a broken paste leaves behind change nothing', async () => {
  const { parent, child } = await createFamily(backend, {}, { name: 'M\0ia \ud83d' });
  const session = await startSession(child);
  await ok(session.say('2x+3=11,\tfind x 🙂\ud83d'));
  await ok(session.say('x = \x004'));

  const { session: details, messages } = await ok(parent.get(`/sessions/${session.id}`));
  expect(details).toMatchObject({ childName: 'Mia', outcome: 'solved_alone' });
  expect([messages[0].text, messages[2].text]).toEqual(['2x+3=11,\tfind x 🙂', 'x = 4']);
});
