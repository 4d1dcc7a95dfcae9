import { afterAll, afterEach } from 'vitest';
import {
  backendForFile,
  createFamily,
  ok,
  startSession,
} from '../../../../tests/server/support/index.ts';
import {
  EQUATION,
  openingJson,
  startModelServer,
  turnJson,
} from '../../../../tests/server/support/model-server.ts';
import { addPhoto } from '../../../../tests/server/support/photos.ts';

export * from '../../../../tests/server/support/index.ts';
export * from '../../../../tests/server/support/model-server.ts';

/** A question that the server can't solve by itself. */
export const BUSES = {
  question: '130 pupils go on a trip. A bus seats 40. How many buses do they need?',
  steps: ['130 ÷ 40 = 3.25', 'Round up to 4 buses.'],
  calculation: null,
  answer: '4',
  answerForms: [],
  hints: ['Everyone needs a seat.', 'Divide the pupils by the seats.', '50 at 30 a bus need 2.'],
};

export const CAPITAL = {
  question: 'What is the capital of Australia?',
  steps: ['Its parliament sits in Canberra.'],
  calculation: null,
  kind: 'words',
  answer: 'Canberra',
  answerForms: [],
  hints: ['It is not the largest city.', 'Find where parliament sits.', 'Canada has Ottawa.'],
  reply: 'Which cities do you know?',
};

/** The backend, with its real model client, against a scripted endpoint. */
export async function scriptedBackend(environment = {}) {
  const model = await startModelServer();
  const backend = await backendForFile({ environment: { ...model.environment, ...environment } });
  afterEach(model.reset);
  afterAll(model.close);

  async function emptyChat({ child: childFields = {}, ...sessionFields } = {}) {
    const family = await createFamily(backend, {}, childFields);
    const session = await startSession(family.child, sessionFields);
    return {
      ...family,
      ...session,
      /** The child says `text`, and the model answers with these fields. */
      exchange(text, fields = {}) {
        model.next(turnJson(fields));
        return ok(session.say(text));
      },
      trialUsed: async () => (await ok(family.parent.get('/family'))).trialSessionsUsed,
      async notifications() {
        const rows = await backend.db.all('SELECT target FROM notifications WHERE familyId = ?', [
          family.parent.familyId,
        ]);
        return rows.map(({ target }) => JSON.parse(target).kind).sort();
      },
    };
  }

  /** A chat past its opening, with the record of calls cleared. */
  async function openChat(key = {}, options = {}) {
    const chat = await emptyChat(options);
    model.next(openingJson(key));
    await ok(chat.say(key.question ?? EQUATION));
    model.calls.length = 0;
    return chat;
  }

  return { model, backend, emptyChat, openChat };
}

export const photoOf = async (child) => ({ imageKey: await addPhoto(child), inputMode: 'photo' });
