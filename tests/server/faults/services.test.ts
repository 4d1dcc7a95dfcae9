import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { chatOn, deploymentForFile, EQUATION, message, teacher } from '../support/deployment.ts';
import { ok, signInParent, uniqueEmail } from '../support/index.ts';
import { completion, openingJson } from '../support/model-server.ts';
import { addPhoto } from '../support/photos.ts';
import { startProxy } from '../support/tcp-proxy.ts';

const deployment = await deploymentForFile();
const { environment, model, mailbox } = deployment;
const backend = await deployment.start();
const opening = JSON.stringify(openingJson());

const freeSessionsUsed = async ({ parent }) => (await ok(parent.get('/family'))).trialSessionsUsed;

test('a question costs one free session, however often the model fails first', async () => {
  const chat = await chatOn(backend, []);
  const sent = message(EQUATION);
  const faults = [
    new Response('', { status: 429, headers: { 'Retry-After': '3600' } }),
    new Response('', { status: 500 }),
    completion(opening.slice(0, 200), { finish_reason: 'length' }),
    completion(opening.slice(0, 200)),
  ];
  for (const fault of faults) {
    model.next(fault);
    expect(await chat.send(backend, sent)).toMatchObject({
      status: 502,
      code: 'tutor_unavailable',
    });
  }
  expect(await freeSessionsUsed(chat)).toBe(0);

  model.next(completion(`\`\`\`json\n${opening}\n\`\`\``));
  expect((await ok(chat.send(backend, sent))).reply).toBe(openingJson().reply);
  await chat.expectOpenAfter(backend, []);
});

test('a model that hangs is given up at the deadline', async () => {
  await using network = await startProxy(environment.MODEL_URL);
  const impatient = await deployment.start({ MODEL_URL: network.url, MODEL_TIMEOUT_MS: '300' });
  const chat = await chatOn(backend, []);
  network.fallSilent();

  const reply = await chat.send(impatient, message(EQUATION));
  expect(reply).toMatchObject({ status: 504, code: 'tutor_timeout' });
  expect(await freeSessionsUsed(chat)).toBe(0);
  await ok(chat.send(backend, message(EQUATION)));
  await chat.expectOpenAfter(backend, []);
});

test('an answer that the model gives to a broken connection counts nothing', async () => {
  await using network = await startProxy(environment.MODEL_URL);
  const cutOff = await deployment.start({ MODEL_URL: network.url });
  const chat = await chatOn(cutOff);
  model.next((call) => {
    network.drop();
    return teacher(call);
  });
  expect((await chat.send(cutOff, message('x = 5'))).code).toBe('tutor_unavailable');

  network.restore();
  await ok(chat.send(cutOff, message('x = 6')));
  await chat.expectOpenAfter(cutOff, ['x = 6']);
});

test('while the mail server is down, only what needs it is refused', async () => {
  const chat = await chatOn(backend);
  const email = uniqueEmail();
  const askSupport = () => chat.parent.post('/support', { replyTo: email, text: 'Hello' });

  mailbox.isDown = true;
  const signIn = await backend.visitor.post('/auth/email/start', { email, locale: 'en' });
  expect([signIn.code, (await askSupport()).code]).toEqual(['unavailable', 'unavailable']);
  await ok(chat.send(backend, message('x = 5')));

  mailbox.isDown = false;
  await signInParent(backend, { email });
  await ok(askSupport());
  expect(mailbox.received.filter(({ to, replyTo }) => [to, replyTo].includes(email))).toHaveLength(
    2
  );
});

test('a mail server that says nothing is given up while the app still waits', async () => {
  await using network = await startProxy(environment.SMTP_URL);
  const cutOff = await deployment.start({ SMTP_URL: network.url });
  network.fallSilent();

  const response = await fetch(`${cutOff.url}/auth/email/start`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: uniqueEmail(), locale: 'en' }),
    signal: AbortSignal.timeout(30_000),
  });
  expect(response.status).toBe(503);
});

test('while the photo folder is away, photos are refused and typing works', async () => {
  const chat = await chatOn(backend);
  const withPhoto = { ...message('x = 6'), imageKey: await addPhoto(chat.child) };
  const folder = environment.MEDIA_DIR;

  // A file in its place stops root too, which permissions would not.
  renameSync(folder, `${folder}.away`);
  writeFileSync(folder, '');
  await expect(addPhoto(chat.child)).rejects.toThrow('503');
  expect((await chat.send(backend, withPhoto)).code).toBe('unavailable');
  await ok(chat.send(backend, message('x = 5')));

  rmSync(folder);
  renameSync(`${folder}.away`, folder);
  await ok(chat.send(backend, withPhoto));
  await addPhoto(chat.child);
  expect(await deployment.sql('SELECT 1 FROM photos')).toHaveLength(2);
  await chat.expectOpenAfter(backend, ['x = 5', 'x = 6']);
});
