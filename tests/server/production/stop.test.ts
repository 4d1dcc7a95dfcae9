import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { chatOn, deploymentForFile, message, teacher, until } from '../support/deployment.ts';
import { ok } from '../support/index.ts';

const deployment = await deploymentForFile();
const successor = await deployment.start();

async function askToStop(backend) {
  void backend.kill('SIGTERM');
  await until(() => backend.output.some((line) => line.includes('"msg":"stopping"')));
}

async function openSocket({ url }) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  return socket.on('error', () => undefined);
}

test('SIGTERM takes nothing new, finishes the turn under way and then exits', async () => {
  const backend = await deployment.start();
  const chat = await chatOn(backend);
  const call = deployment.model.hold();
  const sending = chat.send(backend, message('x = 5'));
  const asked = await call.reached;

  await askToStop(backend);
  await until(() =>
    openSocket(backend).then(
      () => false,
      ({ code }) => code === 'ECONNREFUSED'
    )
  );
  void backend.kill('SIGTERM');
  call.release(teacher(asked));

  expect((await ok(sending)).judged).toBe('incorrect');
  expect(await backend.exited).toBe(0);
  await chat.expectOpenAfter(successor, ['x = 5']);
});

test('it also finishes a turn whose child has hung up', async () => {
  const backend = await deployment.start();
  const chat = await chatOn(backend);
  const call = deployment.model.hold();
  const sending = request(`${backend.url}/sessions/${chat.id}/messages`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${chat.child.token}`, 'Content-Type': 'application/json' },
  }).end(JSON.stringify(message('x = 5')));
  const asked = await call.reached;
  await once(sending.destroy(), 'error');
  await ok(backend.visitor.get('/health'));

  await askToStop(backend);
  call.release(teacher(asked));

  expect(await backend.exited).toBe(0);
  await chat.expectOpenAfter(successor, ['x = 5']);
});

test('clients that never finish speaking do not keep it alive', async () => {
  const backend = await deployment.start({ MODEL_TIMEOUT_MS: '1', DATABASE_TIMEOUT_MS: '1000' });
  const head = 'POST /child/lookup HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\n';
  for (const words of ['', head, `${head}Content-Length: 50\r\n\r\n{`]) {
    (await openSocket(backend)).write(words);
  }
  await ok(backend.visitor.get('/legal/terms'));

  expect(await backend.kill('SIGINT')).toBe(0);
});
