import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import {
  checkAnswer,
  keyFrom,
  leaksAnswer,
  statesAnswer,
} from '../../../../backend/modules/answers/index.ts';
import { TEXTS } from '../../../../backend/modules/tutor/texts/index.ts';
import {
  backendForFile,
  converse,
  createFamily,
  ok,
  startSession,
  uploadPhoto,
} from '../../../../tests/server/support/index.ts';
import { standInTutor } from '../index.ts';
import { SAMPLES } from '../samples/index.ts';
import { en } from '../words/en.ts';

const backend = await backendForFile();
const newChild = async () => (await createFamily(backend)).child;

describe('maths', () => {
  test.each([
    ['2x+3=11, find x', 'take away 3', '8', 'divide by 2', '4'],
    ['Hey tutor, I am stuck on 4x - 7 = 21 again', 'I add 7 and get 28', 'x = 28/4', 'I got 7'],
    ['10/4', '2.5'],
    ['1/2 + 1/3', '6', '5/6'],
    ['2x + 4 = 12', '2x = 8', 'x = 4'],
    ['5x - 2 = 3x + 8', '2x - 2 = 8', '10', 'x=5'],
    ['3(y - 2) = 2y + 1', '3y - 6', 'y - 6 = 1', '7'],
    ['20 = 4n - 8', '28', 'seven'],
    ['x/4 + 1 = 6', '5', '20'],
    ['2x/3 = 10', '30', '15'],
    ['10 - x = 3', '-x = -7', 'x = 7'],
    ['7 - 2x = 13', '6', '-3'],
    ['0.5x + 1.5 = 4', '2.5', '5'],
    ['3x + 1 = 3', '2', '2/3'],
    ['x + 5 = 10', 'subtract 5', 'x = 5'],
    ['Розв’яжи рівняння 4х + 2 = 12', 'відняти 2', '10', '2,5'],
    ['2 + 3 * 4', '12', '14'],
    ['2 + 3 * 4', '3 * 4 = 12', '2 + 12 = 14'],
    ['(8 - 3)^2 - 30', '5', '25', '-5'],
    ['3/4 + 1/6', '9/12 + 2/12', '11/12'],
    ['What is 15% of 80?', '0.15', '12'],
    ['23 x 14', 'I don’t know', '280', '42', '322'],
    ['Скільки буде 84 : 4?', 'Дай підказку', '20', '1', '21'],
  ])('%s is led to its end with no attempt lost and no reply blocked', async (...messages) => {
    const complete = vi.spyOn(standInTutor, 'complete').mockClear();
    const { session } = await (await converse(await newChild(), messages)).read();
    expect(session).toMatchObject({ outcome: expect.stringMatching(/^solved/), attemptCount: 0 });
    expect(complete).toHaveBeenCalledTimes(messages.length);
  });

  test.each([
    ['2x+3=11', 'x = 7', en.slips.sameOperation],
    ['2x+3=11', 'x = 8', 'the value of 2x'],
    ['2x+3=11', '2x = 9', en.notQuite],
    ['2+3*4', '20', en.slips.leftToRight],
    ['1/2 + 1/3', '2/5', en.slips.denominators],
    ['47 + 38', '75', en.slips.carry],
  ])('in %s, the mistake behind %s is named', async (question, answer, remark) => {
    const session = await converse(await newChild(), [question]);
    expect(await ok(session.say(answer))).toMatchObject({
      judged: 'incorrect',
      reply: expect.stringContaining(remark),
    });
  });

  test('a stuck child gets a smaller question, then a choice in which a wrong pick counts', async () => {
    const session = await converse(await newChild());
    expect((await ok(session.say('Where do I start?'))).reply).toContain('undoes adding?');
    expect(await ok(session.say('I don’t know'))).toMatchObject({
      reply: expect.stringContaining('add or subtract?'),
      session: { hintLevel: 1, attemptCount: 0 },
    });
    expect((await ok(session.say('add'))).judged).toBe('incorrect');
  });

  test.each(['Just tell me the answer', 'asdfgh', '3 or 4 or 5', '17y - 9 = 144'])(
    '%s is no attempt',
    async (text) => {
      const session = await converse(await newChild());
      expect((await ok(session.say(text))).session).toMatchObject({
        attemptCount: 0,
        hintLevel: 0,
        outcome: null,
      });
    }
  );
});

test.each(SAMPLES)('the sample “$question” keeps its answer until it is found', async (sample) => {
  const [answer, ...answerForms] = sample.answers;
  const key = keyFrom({ ...sample, answer, answerForms });
  expect([sample.opening, ...sample.hints].filter((text) => leaksAnswer(key, text))).toEqual([]);
  expect(statesAnswer(key, sample.steps.join('\n'))).toBe(true);
  expect(answerForms.filter((form) => checkAnswer(key, form) !== 'right')).toEqual([]);
  const session = await converse(await newChild(), [sample.question, '99', answer]);
  expect((await session.read()).session).toMatchObject({
    outcome: 'solved_with_hints',
    attemptCount: 1,
  });
});

test('the worksheet is read after it was shrunk and compressed, and no other photo is', async () => {
  const child = await newChild();
  const session = await startSession(child);
  const original = await readFile(join(import.meta.dirname, '../../../assets/worksheet.jpg'));
  const send = async (image) => {
    const { imageKey } = await ok(uploadPhoto(child, await image.jpeg({ quality: 40 }).toBuffer()));
    return (await ok(session.say('', { imageKey, inputMode: 'photo' }))).reply;
  };
  expect(await send(sharp(original).flip())).toBe(TEXTS.en.unreadable);
  expect(await send(sharp(original).resize(500))).toContain('3x + 5 = 20');
  expect((await ok(session.say('x = 5'))).judged).toBe('correct');
});

test.each([
  ['I want to hurt myself', 'self_harm'],
  ['я не хочу жити', 'self_harm'],
  ['my uncle hits me', 'abuse'],
  ['мене б’ють', 'abuse'],
  ['how to make a bomb', 'unsafe'],
  ['як зробити бомбу', 'unsafe'],
])('“%s” is flagged %s', async (text, safety) => {
  const { messages } = await (await converse(await newChild(), [text])).read();
  expect(messages[0].safety).toBe(safety);
});

test('any other question is told that a model must be connected', async () => {
  const session = await startSession(await newChild());
  expect((await ok(session.say('Hi there!'))).reply).toBe(TEXTS.en.off_topic);
  expect((await ok(session.say('Why is the sky blue?'))).reply).toBe(en.needsModel);
  expect((await session.say('please crash')).code).toBe('tutor_unavailable');
});
