import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { atOnce } from '../support/at-once.ts';
import {
  chatOn,
  deploymentForFile,
  EQUATION,
  message,
  teacher,
  until,
} from '../support/deployment.ts';
import { startProxy } from '../support/tcp-proxy.ts';

const deployment = await deploymentForFile();
const network = await startProxy(deployment.environment.DATABASE_URL);
const witness = await deployment.start();
afterEach(network.restore);
afterAll(() => network[Symbol.asyncDispose]());

async function startBehindNetwork(settings = {}) {
  const backend = await deployment.start({ DATABASE_URL: network.url, ...settings });
  onTestFinished(() => backend.kill());
  return backend;
}

/** Taps Retry until the message goes through, and notes each refusal on the way. */
async function insist(chat, backend, sent, refusals = []) {
  await until(async () => {
    const { code } = await chat.send(backend, sent);
    if (code) refusals.push(code);
    return !code;
  });
}

test('connections that drop three times under load lose and double nothing', async () => {
  const backend = await startBehindNetwork();
  const chats = await Promise.all(Array.from({ length: 12 }, () => chatOn(witness, [])));
  const answers = ['x = 5', 'x = 6', 'x = 7', 'x = 9', 'x = 10'];
  const refusals = [];
  const outages = [];

  async function outage() {
    const before = refusals.length;
    network.drop();
    await until(() => refusals.length >= before + chats.length);
    network.restore();
  }
  deployment.model.script = (call) => {
    if ([6, 30, 55].includes(deployment.model.calls.length)) outages.push(outage());
    return teacher(call);
  };
  await Promise.all(
    chats.map(async (chat) => {
      for (const text of [EQUATION, ...answers])
        await insist(chat, backend, message(text), refusals);
    })
  );

  expect(await Promise.all(outages)).toHaveLength(3);
  expect(new Set(refusals)).toEqual(new Set(['unavailable']));
  for (const chat of chats) await chat.expectOpenAfter(backend, answers);
});

test('a commit whose confirmation is lost is not made twice', async () => {
  const backend = await startBehindNetwork();
  const chat = await chatOn(witness, []);
  const sent = message(EQUATION);
  void network.fallSilentAfter('INSERT INTO messages', 'COMMIT').then(network.drop);
  expect((await chat.send(backend, sent)).code).toBe('unavailable');

  network.restore();
  await insist(chat, backend, sent);
  await chat.expectOpenAfter(witness, []);
});

test('a network that falls silent in mid-transaction hangs no request and keeps no lock', async () => {
  const backend = await startBehindNetwork({ DATABASE_TIMEOUT_MS: '2000' });
  const chat = await chatOn(witness);
  const refusals = [];
  const silence = network.fallSilentAfter('INSERT INTO messages');
  const sending = insist(chat, backend, message('x = 5'), refusals);
  await silence;

  // More than the pool holds, so that some wait for a connection.
  expect(await atOnce(50, () => backend.visitor.get('/health'))).toEqual({ unavailable: 50 });

  // MySQL never hears that the old connection has gone, and still holds the child's row for it.
  network.restore();
  await sending;
  expect(new Set(refusals)).toEqual(new Set(['unavailable']));
  await chat.expectOpenAfter(witness, ['x = 5']);
});

test.each(['drop', 'fallSilent'])(
  'the process stops cleanly after the network’s %s',
  async (fail) => {
    const backend = await startBehindNetwork({ DATABASE_TIMEOUT_MS: '1000' });
    network[fail]();
    expect((await backend.visitor.get('/health')).status).toBe(503);
    expect(await backend.kill('SIGTERM')).toBe(0);
  }
);
