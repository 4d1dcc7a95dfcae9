import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, vi } from 'vitest';
import { connect } from '../../../backend/db/connection.ts';
import { createClient, ok } from './client.ts';
import { createFamily, startSession } from './factories.ts';
import { EQUATION, openingJson, turnJson } from './model-server.ts';
import { createDeployment } from './production.ts';

export { EQUATION };

/** A model that knows one equation. */
export function teacher({ isOpening, isReveal, text }) {
  if (isOpening) return openingJson();
  if (isReveal) return turnJson({ reply: '1. Take 3 away: 2x = 8.\n2. Halve both sides: x = 4.' });
  if (text === 'x = 4') return turnJson({ claim: text, judged: 'correct', reply: 'Well done!' });
  if (text.startsWith('x = ')) return turnJson({ claim: text, judged: 'incorrect' });
  return turnJson();
}

/** One deployment for a test file, with a connection of the test's own to its database. */
export async function deploymentForFile() {
  const deployment = await createDeployment(teacher);
  const connection = await connect(deployment.environment.DATABASE_URL);
  afterEach(deployment.model.reset);
  afterAll(async () => {
    await connection.end();
    await deployment.close();
  });
  return { ...deployment, sql: async (text, values?) => (await connection.query(text, values))[0] };
}

export const until = (condition) => vi.waitUntil(condition, { timeout: 50_000, interval: 50 });

export const message = (text) => ({ id: randomUUID(), text, inputMode: 'text' });

/** A new family's session, after these texts. Each call names the backend that it goes to. */
export async function chatOn(backend, texts = [EQUATION]) {
  const { parent, child } = await createFamily(backend);
  const { id } = await startSession(child);
  const as = (person, { url }) => createClient(url, person.token);
  const chat = {
    id,
    parent,
    child,
    send: (via, body) => as(child, via).post(`/sessions/${id}/messages`, body),
    press: (via, action) => as(child, via).post(`/sessions/${id}/${action}`),

    /** All that a fault could lose, double or miscount, as the parent reads it. */
    async books(via) {
      const read = (path) => ok(as(parent, via).get(path));
      const { session, messages } = await read(`/sessions/${id}`);
      const [{ aloneCount, helpCount, abandonedCount }] = (await read('/children')).children;
      const said = messages.filter(({ role }) => role === 'child').map(({ text }) => text);
      return {
        said,
        replies: messages.length - said.length,
        attempts: session.attemptCount,
        outcome: session.outcome,
        finishedSessions: aloneCount + helpCount + abandonedCount,
        freeSessionsUsed: (await read('/family')).trialSessionsUsed,
      };
    },

    /** The session is open, and holds its question and these wrong answers, each once. */
    async expectOpenAfter(via, wrongAnswers) {
      expect(await chat.books(via)).toEqual({
        said: [EQUATION, ...wrongAnswers],
        replies: wrongAnswers.length + 1,
        attempts: wrongAnswers.length,
        outcome: null,
        finishedSessions: 0,
        freeSessionsUsed: 1,
      });
    },
  };
  for (const text of texts) await ok(chat.send(backend, message(text)));
  return chat;
}
