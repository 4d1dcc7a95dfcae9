import { globSync } from 'node:fs';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { chatOn, deploymentForFile, EQUATION, message, until } from '../support/deployment.ts';
import { ok } from '../support/index.ts';
import { addPhoto } from '../support/photos.ts';
import { startProxy } from '../support/tcp-proxy.ts';

const deployment = await deploymentForFile();
const { model, sql } = deployment;

/** A backend whose way to the database shows, and can freeze, the moment at which to kill it. */
async function startDoomed() {
  const network = await startProxy(deployment.environment.DATABASE_URL);
  const backend = await deployment.start({ DATABASE_URL: network.url });
  return {
    ...backend,
    hasSent: network.fallSilentAfter,
    async killWhen(moment) {
      await moment;
      await backend.kill();
      await network[Symbol.asyncDispose]();
    },
  };
}

describe('killed during a turn', () => {
  let survivor;
  beforeAll(async () => {
    survivor = await deployment.start();
    return () => survivor.kill();
  });

  describe.each([
    ['while the model thinks', () => model.hold().reached, 2],
    ['with half the turn written', (doomed) => doomed.hasSent('INSERT INTO messages'), 2],
    [
      'between its commit and its reply',
      (doomed) => doomed.hasSent('INSERT INTO messages', 'COMMIT'),
      1,
    ],
  ])('%s', (_, momentOf, modelCalls) => {
    test.each([
      ['the question', [], EQUATION, []],
      ['an answer', [EQUATION], 'x = 5', ['x = 5']],
    ])('%s counts once when a second process gets the retry', async (_, earlier, text, wrong) => {
      const [doomed, chat] = await Promise.all([startDoomed(), chatOn(survivor, earlier)]);
      const sent = message(text);
      model.reset();

      await Promise.all([
        doomed.killWhen(momentOf(doomed)),
        expect(chat.send(doomed, sent)).rejects.toThrow('fetch failed'),
      ]);

      await ok(chat.send(survivor, sent));
      expect(model.calls).toHaveLength(modelCalls);
      await ok(chat.send(survivor, message('x = 6')));
      await chat.expectOpenAfter(survivor, [...wrong, 'x = 6']);
    });
  });
});

describe('killed during a job, which the next process does once', () => {
  test('abandoning an idle session', async () => {
    const doomed = await startDoomed();
    const chat = await chatOn(doomed, [EQUATION, 'x = 5']);
    await Promise.all([
      doomed.killWhen(doomed.hasSent('INSERT INTO outcome_counts')),
      sql('UPDATE sessions SET lastActivityAt = startedAt - INTERVAL 1 HOUR WHERE id = ?', [
        chat.id,
      ]),
    ]);

    const next = await deployment.start();
    onTestFinished(() => next.kill());
    await until(async () => (await chat.books(next)).outcome);
    expect(await chat.books(next)).toMatchObject({
      said: [EQUATION, 'x = 5'],
      outcome: 'abandoned',
      finishedSessions: 1,
      freeSessionsUsed: 1,
    });
  });

  test('removing a deleted child’s photo', async () => {
    const doomed = await startDoomed();
    const { parent, child } = await chatOn(doomed);
    const imageKey = await addPhoto(child);
    const files = () => globSync(`**/${imageKey}.jpg`, { cwd: deployment.environment.MEDIA_DIR });
    await Promise.all([
      doomed.killWhen(doomed.hasSent('DELETE FROM children', 'COMMIT')),
      expect(parent.delete(`/children/${child.id}`)).rejects.toThrow('fetch failed'),
    ]);
    expect(files()).toHaveLength(1);

    const next = await deployment.start();
    onTestFinished(() => next.kill());
    await until(async () => (await sql('SELECT 1 FROM photos')).length === 0);
    expect(files()).toEqual([]);
  });
});
