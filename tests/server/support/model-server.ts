import { serveModel } from '../../../dev/backend/model-endpoint.ts';

export { completion } from '../../../dev/backend/model-endpoint.ts';

export const EQUATION = '2x+3=11, find x';

/** A model's JSON for that equation. */
export const openingJson = (fields = {}) => ({
  safety: 'ok',
  status: 'ready',
  question: 'Solve 2x + 3 = 11',
  language: 'en',
  steps: ['Subtract 3 from both sides: 2x = 8.', 'Divide both sides by 2: x = 4.'],
  calculation: '(11 - 3) / 2',
  kind: 'number',
  answer: '4',
  answerForms: ['x = 4'],
  choices: [],
  hints: [
    'Think of a balance.',
    'Subtract 3 from both sides.',
    'In 5y + 1 = 31, 5y = 30, so y = 6.',
  ],
  judged: 'not_attempt',
  suggestedHintLevel: 0,
  reply: 'What could you do to both sides?',
  ...fields,
});

export const turnJson = (fields = {}) => ({
  safety: 'ok',
  claim: null,
  judged: 'not_attempt',
  suggestedHintLevel: 0,
  reply: 'What would you try next?',
  ...fields,
});

const byDefault = (call) => (call.isOpening ? openingJson() : turnJson());

/**
 * A model endpoint where each call takes the next reply given to `next`, or else `script`. A reply
 * is the model's JSON, a whole Response, or a function of the call that gives either.
 */
export async function startModelServer(script = byDefault) {
  const queued = [];
  const calls = [];
  const endpoint = await serveModel((call) => {
    calls.push(call);
    const scripted = queued.shift() ?? model.script;
    return typeof scripted === 'function' ? scripted(call) : scripted;
  });

  const model = {
    ...endpoint,
    calls,
    script,
    next: (...replies) => queued.push(...replies),
    /** Keeps the next call waiting: `reached` resolves when it arrives, `release` answers it. */
    hold() {
      const [arrival, answer] = [Promise.withResolvers(), Promise.withResolvers()];
      queued.push((call) => {
        arrival.resolve(call);
        return answer.promise;
      });
      return { reached: arrival.promise, release: answer.resolve };
    },
    reset() {
      queued.length = calls.length = 0;
      model.script = script;
    },
  };
  return model;
}
